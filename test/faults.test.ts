import { describe, expect, it } from 'vitest';
import { NewerDatabaseError, openDatabase } from '../src/data/open';
import { readEndpoint } from '../src/formats/ai/endpoint';
import { describeError } from '../src/i18n/problems';
import { loadAiSetup, saveAiSetup } from '../src/services/aiEntry';
import { removeApiKey } from '../src/services/apiKey';
import { confirmBackupSaved, createBackup, eraseAllData } from '../src/services/backup';
import { createNextBill, deleteBill } from '../src/services/bills';
import { tidyUp } from '../src/services/housekeeping';
import { deletePayment, editPayment, markPaidInFull } from '../src/services/payments';
import { deleteReceipt } from '../src/services/receipts';
import { deleteCategory, saveCategory, updateSettings } from '../src/services/settings';
import { undoAddBill, undoPayment } from '../src/services/undo';
import { backupOf, SAMPLE_BILLS } from './support/backups';
import { openHome, RECEIPT } from './support/home';
import { driverOf, dump, openMemory } from './support/sqlite';

const aiSetup = (url, apiKey) => ({ provider: 'custom', endpoint: readEndpoint(url).value, model: 'm', apiKey });

/** A household in which every action has something to do. Once `fault.countdown` is set, that operation fails. */
async function furnished() {
  const fault = { countdown: Infinity, kill: false, fired: false };
  const home = await openHome({
    before() {
      if ((fault.countdown -= 1) > 0 || (fault.fired && !fault.kill)) return;
      fault.fired = true;
      throw new Error('database or disk is full');
    },
  });
  await home.add({ id: 'rent', recurrence: 'monthly', category: 'Housing' });
  await home.pay('rent', 5000, { id: 'part', receipts: { added: [RECEIPT, RECEIPT], removedIds: [] } });
  await home.add({ id: 'gym', title: 'Gym', recurrence: 'monthly' });
  await deleteBill(home.ports, (await markPaidInFull(home.ports, 'gym')).successor.bill.id);
  const saved = await home.pay(await home.add({ title: 'Water', recurrence: 'yearly' }), 700, {
    isFinal: true,
    receipts: { added: [RECEIPT], removedIds: [] },
  });
  const spare = await home.bill(await home.add({ title: 'Spare', category: 'Spare' }));
  await saveAiSetup(home.ports, aiSetup('https://one.example', 'first-key'));
  const { id, local_uri: localUri } = home.dump().attachments[0];
  return { home, ports: home.ports, fault, saved, spare, receipt: { id, localUri } };
}

const ACTIONS = {
  'add a bill in a new category': ({ home }) => home.add({ category: 'Pets' }),
  'edit a bill down to paid': ({ home }) => home.edit('rent', { amount: 5000, category: 'Flat' }),
  'delete a bill': ({ ports }) => deleteBill(ports, 'rent'),
  'create the next bill': ({ ports }) => createNextBill(ports, 'gym'),
  'record a final payment with receipts': ({ home }) =>
    home.pay('rent', 100, { isFinal: true, receipts: { added: [RECEIPT, RECEIPT], removedIds: [] } }),
  'edit a payment and swap a receipt': ({ home, ports, receipt }) =>
    editPayment(ports, {
      id: 'part',
      billId: 'rent',
      input: home.paymentInput(12000),
      receipts: { added: [RECEIPT], removedIds: [receipt.id] },
    }),
  'mark paid in full': ({ ports }) => markPaidInFull(ports, 'rent'),
  'delete a payment': ({ ports }) => deletePayment(ports, 'part'),
  'remove a receipt': ({ ports, receipt }) => deleteReceipt(ports, receipt),
  'undo a payment': ({ ports, saved }) => undoPayment(ports, saved),
  'undo a bill': ({ ports, spare }) => undoAddBill(ports, { bill: spare, createdCategoryId: spare.categoryId }),
  'pass midnight': ({ home }) => home.travelTo('2027-02-01'),
  'change settings': ({ ports }) => updateSettings(ports, { dueSoonDays: 14 }),
  'save a category': ({ ports }) => saveCategory(ports, { id: 'new', name: 'Pets', color: '#123456' }),
  'delete a category': ({ ports, spare }) => deleteCategory(ports, spare.categoryId, 'other'),
  'back up': ({ ports }) => createBackup(ports).then(() => confirmBackupSaved(ports)),
  restore: ({ home }) => home.restore(backupOf(SAMPLE_BILLS)),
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
  const { keyOrigin } = await loadAiSetup(ports);
  const tables = home.dump();
  for (const { local_uri: name } of tables.attachments) expect(ports.files).toContain(name);
  await tidyUp(ports);
  return { tables, files: [...ports.files].sort(), key: ports.key, keyOrigin };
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
      `UPDATE bills SET next_bill_id = 'same'`,
      `UPDATE payments SET bill_id = 'none'`,
      `DELETE FROM categories`,
      `UPDATE attachments SET local_uri = '/' || local_uri`,
    ]) {
      expect(() => home.sqlite.exec(statement), statement).toThrow(/constraint|cannot store/i);
    }
  });
});
