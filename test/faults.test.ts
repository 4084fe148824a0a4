import { describe, expect, it } from 'vitest';
import { MIGRATIONS } from '../src/data/migrations';
import { NewerDatabaseError, openDatabase } from '../src/data/open';
import { readEndpoint } from '../src/formats/ai/endpoint';
import { describeError } from '../src/i18n/problems';
import { loadAiSetup, saveAiSetup } from '../src/services/aiEntry';
import { removeApiKey } from '../src/services/apiKey';
import { deleteBill, setInstalments } from '../src/services/bills';
import { eraseAllData } from '../src/services/erase';
import { tidyUp } from '../src/services/housekeeping';
import { savePayday } from '../src/services/paydays';
import { deletePayment, deleteReceipt, editPayment, payBills, recordPayment } from '../src/services/payments';
import { createNextBill, skipBills } from '../src/services/series';
import { deleteCategory, saveCategory, updateSettings } from '../src/services/settings';
import { letUndoPass, undo } from '../src/services/undo';
import { withReceipts } from './support/arbitraries';
import { backupOf, SAMPLE_BILLS } from './support/backups';
import { openHome, RECEIPT } from './support/home';
import { PAYDAY } from './support/household';
import { driverOf, dump, openMemory } from './support/sqlite';

const aiSetup = (url, apiKey) => ({ provider: 'custom', endpoint: readEndpoint(url).value, model: 'm', apiKey });

/** A household in which every action has something to do. */
const MODEL = await openHome().then(async (home) => {
  await home.add({ id: 'rent', recurrence: 'monthly', category: 'Housing' });
  await home.pay('rent', 5000, { id: 'part', receipts: { added: [RECEIPT, RECEIPT], removedIds: [] } });
  await home.restore(await home.backUp());
  await home.add({ id: 'gym', title: 'Gym', recurrence: 'monthly', autopay: true });
  const saved = await home.pay(await home.add({ title: 'Water', recurrence: 'yearly' }), 700, {
    isFinal: true,
    receipts: { added: [RECEIPT], removedIds: [] },
  });
  const spare = await home.bill(await home.add({ title: 'Spare', category: 'Spare' }));
  await saveAiSetup(home.ports, aiSetup('https://one.example', 'first-key'));
  const [[receipt], [point]] = [await home.receipts(), await home.points()];
  return { ports: home.ports, bytes: home.sqlite.export(), saved, spare, receipt, point };
});

/** A copy of it. Once `fault.countdown` is set, that operation fails. */
async function furnished() {
  const fault = { countdown: Infinity, kill: false, fired: false };
  const home = await openHome({
    bytes: MODEL.bytes.slice(),
    before() {
      if ((fault.countdown -= 1) > 0 || (fault.fired && !fault.kill)) return;
      fault.fired = true;
      throw new Error('database or disk is full');
    },
  });
  let ids = 0;
  const ports = Object.assign(home.ports, { key: MODEL.ports.key, newId: () => `later-${(ids += 1)}` });
  for (const name of MODEL.ports.files) await ports.receipts.write(name, await MODEL.ports.receipts.read(name));
  await home.travelTo(home.today());
  return { ...MODEL, home, ports, fault };
}

/** Its receipts have the names of the furnished home's, and other bytes. */
const ARCHIVE = await openHome().then(async (other) => {
  await other.add({ id: 'vet', title: 'Vet' });
  await other.pay('vet', 100, {
    id: 'fee',
    receipts: { added: Array(5).fill({ ...RECEIPT, uri: 'other' }), removedIds: [] },
  });
  return other.archive();
});

const forGood = (act) => (run) => act(run).then((done) => letUndoPass(run.ports, done));

const ACTIONS = {
  'add a bill in a new category': ({ home }) => home.add({ category: 'Pets' }),
  'edit a bill down to paid': ({ home }) => home.edit('rent', { amount: 5000, category: 'Flat' }, { scope: 'later' }),
  'delete a bill': forGood(({ ports }) => deleteBill(ports, 'rent')),
  'create the next bill': ({ ports }) => createNextBill(ports, 'gym'),
  'skip a bill': ({ ports }) => skipBills(ports, ['gym']),
  'plan instalments': ({ ports, spare }) =>
    setInstalments(ports, spare.id, [
      { day: '2027-01-31', amount: 6000 },
      { day: '2027-02-28', amount: 6000 },
    ]),
  'save a payday': ({ ports }) => savePayday(ports, PAYDAY),
  'record a final payment with receipts': ({ home, ports }) =>
    recordPayment(ports, {
      id: 'last',
      billId: 'rent',
      input: home.paymentInput(100, { isFinal: true }),
      ...withReceipts(2),
    }),
  'edit a payment and swap a receipt': ({ home, ports, receipt }) =>
    editPayment(ports, {
      id: 'part',
      billId: 'rent',
      input: home.paymentInput(12000),
      receipts: { added: [RECEIPT], removedIds: [receipt.id] },
    }),
  'mark paid in full': ({ ports }) => payBills(ports, ['rent', 'gym']),
  'delete a payment': forGood(({ ports }) => deletePayment(ports, 'part')),
  'remove a receipt': forGood(({ ports, receipt }) => deleteReceipt(ports, receipt)),
  'undo a payment': ({ ports, saved }) => undo(ports, saved),
  'pass midnight': async ({ home }) => {
    if ((await home.travelTo('2027-02-01')).failed) throw new Error('database or disk is full');
  },
  'change settings': ({ ports }) => updateSettings(ports, { dueSoonDays: 14 }),
  'save a category': ({ ports }) => saveCategory(ports, { id: 'new', name: 'Pets', color: '#123456' }),
  'delete a category': ({ ports, spare }) => deleteCategory(ports, spare.categoryId, 'other'),
  restore: ({ home }) => home.restore(backupOf(SAMPLE_BILLS)),
  'restore an archive': ({ home }) => home.restore(ARCHIVE),
  'go back to a restore point': ({ home, point }) => home.goBack(point),
  import: ({ home }) =>
    home.importCsv([
      'title,amount,dueDate,category\nVet,5,2027-02-01,Pets',
      'billId,amount,paidOn\nrent,70,2027-01-05',
    ]),
  erase: ({ ports }) => eraseAllData(ports),
  'save AI settings with a new key': ({ ports }) => saveAiSetup(ports, aiSetup('https://two.example', 'second-key')),
  'remove the key': ({ ports }) => removeApiKey(ports),
};

/** What the user finds at the next launch. */
async function stateOf({ home, ports, fault }) {
  Object.assign(fault, { countdown: Infinity, kill: false });
  // The catch-up that follows a restore or an erase is a step of its own, which a launch runs again.
  if (home.today() === '2027-01-06') await home.travelTo(home.today());
  const { keyOrigin } = await loadAiSetup(ports);
  await tidyUp(ports);
  const files = await Promise.all(
    [...ports.files].sort().map(async (name) => [name, Buffer.from(await ports.receipts.read(name)).toString()]),
  );
  const tables = home.dump();
  for (const { local_uri: name } of tables.attachments) expect(ports.files).toContain(name);
  return { tables, files, key: ports.key, keyOrigin };
}

describe.each(Object.entries(ACTIONS))('%s', (name, act) => {
  // A kill lets nothing more run: every later operation fails too, the rollback and the tidying included.
  it.each([
    ['one failure', false],
    ['a kill', true],
  ])('is whole or absent after %s at each operation in turn', async (_, kill) => {
    const before = await stateOf(await furnished());
    const clean = await furnished();
    await act(clean);
    const after = await stateOf(clean);
    expect(after).not.toEqual(before);

    for (let nth = 1; ; nth += 1) {
      const run = await furnished();
      Object.assign(run.fault, { countdown: nth, kill });
      const error = await act(run).then(
        () => null,
        (thrown) => thrown,
      );
      if (!run.fault.fired) return expect(nth).toBeGreaterThan(3);
      if (error) expect(describeError(error)).toMatch(/out of storage/);

      const state = await stateOf(run);
      // The keychain has no transactions: a kill can leave the new key there, bound to its own origin and so unsent.
      if (kill && name.includes('new key') && state.key.key === 'second-key') {
        expect(state.keyOrigin).toBe('https://two.example');
        Object.assign(state, { key: before.key, keyOrigin: before.keyOrigin });
      }
      expect(state, `operation ${nth}`).toEqual(error ? before : after);
      run.home.sqlite.close();
    }
  });
});

it('recovers when SQLite itself runs out of space in the middle of a restore', async () => {
  const { home } = await furnished();
  const before = home.dump();
  const large = backupOf(
    Array.from({ length: 300 }, () => ({ title: 'Bill', amount: 1, dueDate: '2027-01-01', notes: 'n'.repeat(2000) })),
  );
  home.sqlite.exec(`PRAGMA max_page_count = ${home.sqlite.exec('PRAGMA page_count')[0].values[0][0] + 20}`);
  await expect(home.restore(large)).rejects.toThrow(/disk is full/);
  expect(home.dump()).toEqual(before);

  home.sqlite.exec('PRAGMA max_page_count = 100000');
  await home.restore(large);
  expect(await home.bills()).toHaveLength(300);
});

describe('opening the database', () => {
  it('creates all of the schema or none', async () => {
    for (let nth = 1; nth <= 7; nth += 1) {
      const sqlite = await openMemory();
      let count = 0;
      const failing = driverOf(sqlite, () => {
        if ((count += 1) === nth) throw new Error('disk I/O error');
      });
      await expect(openDatabase(failing, 'USD')).rejects.toThrow(/disk/);
      expect(dump(sqlite)).toEqual({});
      await openDatabase(driverOf(sqlite), 'USD');
      expect(dump(sqlite).categories).toHaveLength(8);
    }
  });

  it('keeps every payment and receipt through a migration that rebuilds bills, after a restore point', async () => {
    const { home, ports } = await furnished();
    const before = await home.everything();
    async function rebuildBills(sql) {
      const [table, ...indexes] = await sql.all(
        `SELECT sql FROM sqlite_master WHERE tbl_name = 'bills' AND sql NOT NULL ORDER BY type DESC`,
      );
      await sql.exec(`${table.sql.replace('bills', 'rebuilt')}; INSERT INTO rebuilt SELECT * FROM bills;
        DROP TABLE bills; ALTER TABLE rebuilt RENAME TO bills; ${indexes.map((index) => index.sql).join(';')}`);
    }
    ports.db = await openDatabase(driverOf(home.sqlite), 'USD', [...MIGRATIONS, rebuildBills]);
    await tidyUp(ports);
    expect(await home.everything()).toEqual(before);
    expect(() => home.sqlite.exec(`UPDATE payments SET bill_id = 'none'`)).toThrow(/FOREIGN KEY/);

    const [point] = await home.points();
    expect(point).toMatchObject({ cause: 'migration', payments: 2, receipts: 3 });
    await home.add();
    await home.goBack(point);
    expect(await home.everything()).toEqual(before);
  });

  it('changes nothing when a migration would break a link', async () => {
    const { home } = await furnished();
    const before = home.dump();
    const migrations = [...MIGRATIONS, (sql) => sql.run('DELETE FROM bills')];
    await expect(openDatabase(driverOf(home.sqlite), 'USD', migrations)).rejects.toThrow(/broke a link/);
    expect(home.dump()).toEqual(before);
  });

  it('leaves a newer file byte for byte as it was', async () => {
    const { sqlite } = await openHome();
    sqlite.exec('PRAGMA journal_mode = DELETE; PRAGMA user_version = 99');
    const bytes = sqlite.export();
    const newer = await openMemory(bytes);
    await expect(openDatabase(driverOf(newer), 'USD')).rejects.toThrow(NewerDatabaseError);
    expect(Buffer.from(newer.export()).equals(bytes)).toBe(true);
  });

  it('enforces its own constraints', async () => {
    const { home } = await furnished();
    for (const statement of [
      `UPDATE bills SET amount = 1.5`,
      `UPDATE bills SET amount = 0`,
      `UPDATE bills SET title = ''`,
      `UPDATE bills SET next_bill_id = id`,
      `UPDATE payments SET bill_id = 'none'`,
      `DELETE FROM categories`,
      `UPDATE attachments SET local_uri = '/' || local_uri`,
    ]) {
      expect(() => home.sqlite.exec(statement), statement).toThrow(/constraint|cannot store/i);
    }
  });
});
