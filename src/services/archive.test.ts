import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { withReceipts } from '../../test/support/arbitraries';
import { backupOf } from '../../test/support/backups';
import { openHome } from '../../test/support/home';
import { Refusal } from '../domain/problems';
import { createArchive } from './backup';

let home, fresh, archive;
beforeEach(async () => {
  [home, fresh] = [await openHome(), await openHome()];
  await home.pay(await home.add({ title: '../Strom Müller' }), 500, withReceipts(2));
  archive = await home.archive();
});

const FIRST_RECEIPT = 'receipts/2027-01-06-strom-muller_1.jpg';

function rezipped(change) {
  const entries = unzipSync(archive);
  change(entries);
  return zipSync(entries);
}

const relisted = (change) =>
  rezipped((entries) => {
    const list = JSON.parse(strFromU8(entries['receipts.json']));
    change(list.receipts);
    entries['receipts.json'] = strToU8(JSON.stringify(list));
  });

/** Makes every entry of the zip's directory claim that size. */
function claiming(size, zip = archive) {
  const bytes = Buffer.from(zip);
  for (let at = -1; (at = bytes.indexOf('PK\x01\x02', at + 1)) >= 0;) bytes.writeUInt32LE(size, at + 24);
  return bytes;
}

// Not every developer's machine has it. CI must.
it.runIf(process.env.CI || !spawnSync('unzip').error)('opens with unzip', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'bills-archive-'));
  const path = join(folder, 'archive.zip');
  writeFileSync(path, archive);
  expect(String(execFileSync('unzip', ['-t', path]))).toContain('No errors detected');
  expect(
    String(execFileSync('unzip', ['-Z1', path]))
      .trim()
      .split('\n'),
  ).toEqual([
    'backup.json',
    'bills-2027-01-06.csv',
    'payments-2027-01-06.csv',
    FIRST_RECEIPT,
    'receipts/2027-01-06-strom-muller_2.jpg',
    'receipts.json',
  ]);
  expect(String(execFileSync('unzip', ['-p', path, 'backup.json']))).toBe(await home.backUp());
  expect(execFileSync('unzip', ['-p', path, FIRST_RECEIPT]).toString('base64')).toBe((await home.receipts())[0].bytes);
  rmSync(folder, { recursive: true });
});

it('returns a receipt byte for byte, though it holds a zip of its own', async () => {
  await home.ports.receipts.write([...home.ports.files][0], archive);
  await fresh.restore(await home.archive());
  expect((await fresh.receipts())[0].bytes).toBe(Buffer.from(archive).toString('base64'));
});

it.each([
  ['on a Mac', (name) => `bills archive/${name}`, { '__MACOSX/bills archive/._backup.json': strToU8('x') }],
  ['on Windows', (name) => name.replace('/', '\\'), {}],
])('restores after it was unpacked and zipped again %s', async (_, rename, extra) => {
  const entries = Object.entries(unzipSync(archive)).map(([name, bytes]) => [rename(name), bytes]);
  await fresh.restore(zipSync({ ...extra, ...Object.fromEntries(entries.reverse()) }));
  expect(await fresh.everything()).toEqual(await home.everything());
});

it('stores no second copy of a receipt that is already there', async () => {
  await home.restore(archive);
  expect([home.ports.files.size, (await home.receipts()).length]).toEqual([2, 2]);
});

it('leaves out a receipt whose file is gone, and says so', async () => {
  home.ports.files.delete([...home.ports.files][0]);
  expect(await createArchive(home.ports)).toEqual({ delivery: 'saved', receipts: 1, missing: 1 });
  await fresh.restore(await home.archive());
  expect(await fresh.receipts()).toHaveLength(1);
});

it('saves nothing and changes nothing when stopped at any step', async () => {
  const before = fresh.dump();
  const stopAt = (nth) => () => {
    if ((nth -= 1) === 0) throw new Error('stop');
  };
  for (let nth = 1; nth <= 4; nth += 1) {
    await expect(createArchive(home.ports, 'folder', stopAt(nth + 2))).rejects.toThrow('stop');
    await expect(fresh.restore(archive, stopAt(nth))).rejects.toThrow('stop');
    expect([home.ports.shared.length, fresh.dump(), fresh.ports.files.size]).toEqual([1, before, 0]);
  }
});

describe('one that cannot be restored', () => {
  it.each([
    ['cut short', () => archive.subarray(0, archive.length - 30), /incomplete or damaged/],
    ['with ../ in a name', () => rezipped((all) => (all['receipts/../../x'] = strToU8('x'))), /points outside/],
    ['with an absolute name', () => rezipped((all) => (all['C:\\x'] = strToU8('x'))), /points outside/],
    ['of something else', () => zipSync({ 'a.txt': strToU8('x') }), /no backup.json/],
    ['of nothing', () => zipSync({}), /no backup.json/],
    ['without one of its receipts', () => rezipped((all) => delete all[FIRST_RECEIPT]), /is missing from/],
    ['with an edited receipt', () => rezipped((all) => (all[FIRST_RECEIPT] = strToU8('x'))), /has been changed/],
    ['that unpacks past the limit', () => claiming(2 ** 30), /limit of 4 GB/],
    ['with an entry past the limit', () => claiming(2 ** 26), /limit of 50 MB/],
    ['that hides its size', () => claiming(99, zipSync({ 'backup.json': new Uint8Array(2 ** 22) })), /damaged/],
    ['with a receipt of no payment', () => relisted((list) => (list[0].paymentId = 'x')), /payment “x”/],
    ['with a receipt that is a page', () => relisted((list) => (list[0].mimeType = 'text/html')), /mimeType/],
    ['with a path for a file name', () => relisted((list) => (list[0].localUri = '../bills.db')), /localUri/],
    ['that lists one file twice', () => relisted((list) => (list[1].path = list[0].path)), /has been changed/],
  ])('%s names the cause and changes nothing', async (_, content, cause) => {
    const before = [home.dump(), [...home.ports.files]];
    await expect(home.restore(content())).rejects.toRefuse(cause);
    expect([home.dump(), [...home.ports.files]]).toEqual(before);
  });

  it('is refused or restored whole, whichever byte is changed', async () => {
    const whole = await home.everything();
    for (let at = 0; at < archive.length; at += 13) {
      const spoilt = archive.map((byte, index) => (index === at ? byte ^ 0x55 : byte));
      await fresh.restore(spoilt).then(
        async () => expect(await fresh.everything()).toEqual(whole),
        (error) => expect(error, `byte ${at}`).toBeInstanceOf(Refusal),
      );
    }
  });
});

it('holds records that are past the limit of a JSON backup, as a restore point does', async () => {
  const bill = { title: 'Bill', amount: 1, dueDate: '2027-06-01' };
  await home.restore(backupOf(Array(1800).fill(bill)));
  // JSON takes six bytes for each of these.
  home.sqlite.run('UPDATE bills SET notes = ?', [`a${'\x01'.repeat(4999)}`]);
  const whole = JSON.stringify(await home.bills());
  await expect(home.backUp()).rejects.toRefuse(/limit of 50 MB. Use Create archive/);
  await fresh.restore(await home.archive());
  await fresh.restore(backupOf([]));
  await fresh.goBack((await fresh.points())[0]);
  expect(JSON.stringify(await fresh.bills()) === whole).toBe(true);
});
