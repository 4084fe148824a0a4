// Launching, migrating, recovering and erasing, through the phone's own adapters over the stand-in file system.
import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { describeError } from '../src/i18n/problems';
import { chooseDisplay } from '../src/services/display';
import { eraseAllData } from '../src/services/erase';
import { intactRecords, recoverFrom } from '../src/services/recovery';
import { disk } from './phone/os/fileSystem';
import { DATABASE_URI, engine } from './phone/os/sqlite';
import { withReceipts } from './support/arbitraries';
import { backupOf } from './support/backups';
import { homeOnPhoneFiles } from './support/phoneFiles';
import { rowsOf } from './support/sqlite';

vi.mock('expo', () => ({ requireOptionalNativeModule: () => null }));
vi.mock('expo-file-system', () => import('./phone/os/fileSystem'));
vi.mock('expo-sqlite', () => import('./phone/os/sqlite'));

const filesIn = (folder) => [...disk.keys()].filter((uri) => uri.startsWith(`file:///documents/${folder}/`));

async function installed() {
  engine.quit();
  disk.clear();
  const home = await homeOnPhoneFiles();
  await home.launch();
  return home;
}

function relaunch(home, change = (bytes) => bytes) {
  disk.before = () => undefined;
  engine.quit();
  if (disk.has(DATABASE_URI)) disk.set(DATABASE_URI, change(disk.get(DATABASE_URI)));
  return home.launch();
}

/** Two receipts are in its files, and a third came later. */
async function furnished() {
  const home = await installed();
  await home.pay(await home.add({ id: 'rent' }), 100, withReceipts(2));
  const saved = { backup: await home.backUp(), archive: await home.archive(), state: await home.everything() };
  await home.pay('rent', 200, withReceipts(1));
  return { home, ...saved, latest: await home.backUp() };
}

async function unreadable() {
  const run = await furnished();
  expect(await relaunch(run.home, (bytes) => bytes.fill(7, 0, 100))).toBe('unreadable');
  return run;
}

/** Changes the first page of a table. */
function damage(home, table, change = (page) => page.fill(7)) {
  const [{ rootpage }] = rowsOf(engine.db, 'SELECT rootpage FROM sqlite_master WHERE name = ?', [table]);
  return relaunch(home, (bytes) => change(bytes.subarray((rootpage - 1) * 16384, rootpage * 16384)) && bytes);
}

describe('restoring from the recovery screen', () => {
  it('keeps the receipts of the backup’s payments, and the others for a later backup', async () => {
    const { home, backup, state, latest } = await unreadable();
    const troubled = Buffer.from(disk.get(DATABASE_URI));
    await home.recover(backup);
    await relaunch(home);
    expect(await home.everything()).toEqual(state);
    expect(filesIn('set-aside').map((uri) => troubled.equals(disk.get(uri)))).toEqual([true]);
    await home.restore(latest);
    expect(await home.receipts()).toHaveLength(3);
  });

  it('removes no receipt file when nothing says whose they are', async () => {
    const { home, backup } = await unreadable();
    home.ports.notes.write('receipts', '[{"cut');
    await home.recover(backup);
    await relaunch(home);
    expect(filesIn('receipts')).toHaveLength(3);
  });

  it('is an ordinary restore, with a restore point, when the file is sound', async () => {
    const { home } = await furnished();
    expect(await intactRecords(home.ports)).toBeNull();
    await home.recover(backupOf([]));
    await relaunch(home);
    expect([await home.points(), filesIn('set-aside')]).toMatchObject([[{ receipts: 3 }], []]);
  });
});

it('keeps the receipts of a database that was lost', async () => {
  const { home, backup, state } = await furnished();
  await relaunch(home, () => new Uint8Array());
  await relaunch(home);
  await home.restore(backup);
  expect(await home.everything()).toEqual(state);
});

describe('one damaged table', () => {
  it('is called damage, and offers no repair if it holds records', async () => {
    const { home } = await furnished();
    await damage(home, 'payments');
    expect(await home.pay('rent', 1).catch(describeError)).toMatch(/stored data is damaged/);
    await home.ports.db.damaged;
    expect(await intactRecords(home.ports)).toBeNull();
  });

  it.each(['attachments', 'scheduled_reminders', 'restore_points'])(
    'is repaired with no loss if it is %s',
    async (table) => {
      const { home } = await furnished();
      await chooseDisplay(home.ports, { appearance: 'dark' });
      const stateNow = async () => [await home.everything(), rowsOf(engine.db, 'SELECT * FROM preferences')];
      const before = await stateNow();
      await damage(home, table);
      await (
        await recoverFrom(home.ports, await intactRecords(home.ports))
      )();
      await relaunch(home);
      expect(await stateNow()).toEqual(before);
    },
  );

  it('that reads as empty sets off no sweep', async () => {
    const { home } = await furnished();
    await damage(home, 'sqlite_autoindex_attachments_2', (page) => page.fill(0, 3, 5));
    expect(filesIn('receipts')).toHaveLength(3);
  });

  it('does not stop an erase', async () => {
    const { home } = await furnished();
    await damage(home, 'bills');
    await eraseAllData(home.ports);
    expect([await home.bills(), filesIn('receipts'), filesIn('notes')]).toEqual([[], [], []]);
  });
});

async function version1() {
  const home = await installed();
  engine.quit();
  disk.set(DATABASE_URI, new Uint8Array(readFileSync('test/fixtures/v1/bills.db')));
  await home.ports.receipts.write('id-000002.jpg', Buffer.from('pixels'));
  return { home };
}

async function withoutFiles() {
  const run = await unreadable();
  filesIn('receipts').forEach((uri) => disk.delete(uri));
  return run;
}

describe.each([
  ['migration', version1, ({ home }) => home.launch()],
  ['recovery from a backup', unreadable, ({ home, backup }) => home.recover(backup).then(home.launch)],
  ['recovery from an archive', withoutFiles, ({ home, archive }) => home.recover(archive).then(home.launch)],
  ['an erase', furnished, ({ home }) => eraseAllData(home.ports)],
])('%s', (_, prepare, act) => {
  /** What the user finds at the next launch. While the records will not open, no file that was there may change. */
  async function stateOf({ home }, earlierFiles) {
    const problem = await relaunch(home);
    const contents = (uris) => uris.map((uri) => [uri, Buffer.from(disk.get(uri)).toString('base64')]);
    if (problem) return { problem, files: contents([DATABASE_URI, ...earlierFiles]) };
    const points = (await home.points()).map(({ takenAt, ...point }) => point);
    return {
      ...(await home.everything()),
      points,
      files: contents(filesIn('receipts').sort()),
      setAside: filesIn('set-aside').length,
    };
  }

  it.each([
    ['one failure', false],
    ['a kill', true],
  ])('is whole or absent after %s at each operation in turn', async (_, kill) => {
    const run = await prepare();
    const [earlierFiles, wasOpen] = [filesIn('receipts'), engine.db !== null];
    engine.quit();
    const image = [...disk];
    async function rewind() {
      engine.quit();
      disk.clear();
      for (const entry of image) disk.set(...entry);
      delete run.home.ports.db;
      if (wasOpen) await run.home.launch();
    }

    const before = await stateOf(run, earlierFiles);
    await rewind();
    await act(run);
    const after = await stateOf(run, earlierFiles);

    for (let nth = 1; ; nth += 1) {
      await rewind();
      let count = 0;
      disk.before = () => {
        if ((count += 1) === nth || (kill && count > nth)) throw new Error('database or disk is full');
      };
      const failed = await act(run).then(
        () => false,
        () => true,
      );
      if (count < nth) return expect(nth).toBeGreaterThan(20);
      expect(await stateOf(run, earlierFiles), `operation ${nth}`).toEqual(failed ? before : after);
    }
  });
});
