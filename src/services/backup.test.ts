import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import { livedIn, liveIn, withReceipts } from '../../test/support/arbitraries';
import { backupOf, SAMPLE_BILLS } from '../../test/support/backups';
import { fileOf } from '../../test/support/device';
import { openHome, RECEIPT } from '../../test/support/home';
import { readEndpoint } from '../formats/ai/endpoint';
import { logFailure, readLog } from '../log/log';
import { loadAiSetup, saveAiSetup } from './aiEntry';
import { confirmBackupSaved, createBackup, exportSpreadsheets, loadDataStatus } from './backup';
import { deleteBill } from './bills';
import { appliedDisplay, chooseDisplay } from './display';
import { eraseAllData } from './erase';
import { tidyUp } from './housekeeping';
import { editPayment } from './payments';
import { readBackupFile } from './restoreFile';
import { updateSettings } from './settings';
import { letUndoPass, undo } from './undo';

let home;
beforeEach(async () => {
  home = await openHome();
});

const KEY = 'sk-secret-91b2';
const storeKey = () =>
  saveAiSetup(home.ports, {
    provider: 'custom',
    endpoint: readEndpoint('https://one.example/v1').value,
    model: 'm',
    apiKey: KEY,
  });

it.each([
  ['a backup', async (old, fresh) => fresh.restore(await old.backUp()), { receipts: [] }],
  ['an archive', async (old, fresh) => fresh.restore(await old.archive()), {}],
])('%s returns every field of every record on another device', (_, move, leftOut) =>
  fc.assert(
    fc.asyncProperty(livedIn, async (life) => {
      const old = await openHome();
      await liveIn(old, life);
      const fresh = await openHome({ today: old.today() });
      expect(await move(old, fresh)).toMatchObject({ addedBills: 0, automaticPayments: 0 });
      expect(await fresh.everything()).toEqual({ ...(await old.everything()), ...leftOut });
      expect(fresh.dump().bills).toEqual(old.dump().bills);
    }),
    { numRuns: 25 },
  ),
);

it('catches up from the day of the backup, and counts what that adds', async () => {
  await home.add({ recurrence: 'monthly', autopay: true });
  const later = await openHome({ today: '2027-04-02' });
  const added = await later.restore(await home.backUp());
  expect(added).toMatchObject({ automaticPayments: 3, addedBills: (await later.bills()).length - 1 });
});

it('notes a change that is in no backup, and none for a question left unanswered', async () => {
  const id = await home.add();
  await confirmBackupSaved(home.ports);
  expect((await home.pay(id, 99999)).question.kind).toBe('surplus');
  expect((await loadDataStatus(home.ports)).changedSince).toBeNull();
  await home.pay(id, 100);
  expect((await loadDataStatus(home.ports)).changedSince).not.toBeNull();
});

it('does not count a change made while it was being written as backed up', async () => {
  const begun = home.ports.now();
  await home.travelTo(home.today(), '10:01');
  await home.add();
  await confirmBackupSaved(home.ports, begun);
  expect((await loadDataStatus(home.ports)).changedSince).not.toBeNull();
});

it('counts as the last backup on the device that restores it, until something changes there', async () => {
  const id = await home.add();
  const moved = await openHome({ today: '2027-04-02' });
  await moved.add();
  await moved.restore(await home.backUp());
  const lastBackupAt = home.ports.now().toISOString();
  expect(await loadDataStatus(moved.ports)).toMatchObject({ lastBackupAt, changedSince: null });
  await moved.pay(id, 100);
  expect(await loadDataStatus(moved.ports)).toMatchObject({
    lastBackupAt,
    changedSince: moved.ports.now().toISOString(),
  });
});

it('is made when the database cannot be written', async () => {
  await home.add();
  home.sqlite.exec('PRAGMA query_only = ON');
  expect([await createBackup(home.ports), await confirmBackupSaved(home.ports)]).toEqual(['saved', false]);
});

it('writes the spec’s fields, with amounts in major units', async () => {
  await home.pay(await home.add({ amount: 12050 }), 1010);
  const backup = JSON.parse(await home.backUp());
  expect(Object.keys(backup).slice(0, 6)).toEqual([
    'version',
    'exportedAt',
    'bills',
    'payments',
    'categories',
    'settings',
  ]);
  expect(backup).toMatchObject({
    version: 1,
    bills: [{ amount: 120.5, paidAmount: 10.1, status: 'partial' }],
    payments: [{ amount: 10.1 }],
  });
});

it('works derived values out again, and creates no bill', async () => {
  await home.restore(
    `\ufeff${backupOf([{ title: 'Rent', amount: 9, dueDate: '2027-01-31', recurrence: 'monthly', status: 'unpaid', paidAmount: 1, paid: [[9, '2027-01-01', { method: 'Bank transfer' }]] }])}`,
  );
  expect(await home.household()).toMatchObject({
    bills: [{ status: 'paid', paidAmount: 900, nextBillId: null }],
    series: [{ monthDay: 31 }],
    payments: [{ method: 'bank_transfer' }],
  });
});

it('reads a backup that an editor saved as UTF-16', async () => {
  await home.restore(
    Buffer.from(`\ufeff${backupOf([{ title: 'Müll 🏠', amount: 9, dueDate: '2027-01-31' }])}`, 'utf16le'),
  );
  expect(await home.bills()).toMatchObject([{ title: 'Müll 🏠' }]);
});

describe('a file that cannot be restored', () => {
  const good = backupOf(SAMPLE_BILLS);
  const spoilt = (spoil) => {
    const backup = JSON.parse(good);
    spoil(backup);
    return JSON.stringify(backup);
  };

  it.each([
    ['empty', '', /is empty/],
    ['truncated', good.slice(0, 900), /incomplete or damaged/],
    ['a CSV', 'id,title,amount\n1,Rent,5', /looks like a CSV/],
    ['with a note above it', `// mine\n${good}`, /other text before/],
    ['binary', Uint8Array.of(0xff, 0xd8, 0xff), /not UTF-8/],
    ['other JSON', '{"name":"x"}', /not a backup/],
    ['null', 'null', /not a backup/],
    ['of an unknown version', spoilt((b) => (b.version = 2)), /unknown version 2/],
    ['without its payments', spoilt((b) => delete b.payments), /payments: This value is missing/],
    ['with duplicate bill ids', spoilt((b) => b.bills.push(b.bills[2])), /two bills with the duplicate id “power”/],
    ['with duplicate payment ids', spoilt((b) => b.payments.push(b.payments[0])), /two payments with the duplicate id/],
    ['with a payment without its bill', spoilt((b) => b.bills.shift()), /bill “rent-feb”, which is not in the backup/],
    ['with an unknown category', spoilt((b) => (b.bills[0].categoryId = 'gone')), /category of “Rent”/],
    ['with two categories of one name', spoilt((b) => (b.categories[1].name = 'RENT')), /two categories named/],
    ['one part of an archive', spoilt((b) => (b.parts = 2)), /whole zip file/],
    ['with three decimals', spoilt((b) => (b.bills[1].amount = 1.005)), /bills › #2 › amount: Use at most 2 decimal/],
    ['with 30 February', spoilt((b) => (b.bills[0].dueDate = '2027-02-30')), /dueDate: It must be a real date/],
    ['with too many rows', spoilt((b) => (b.payments = Array(200_001).fill(0))), /200,000 rows/],
    [
      'with too many reminder offsets',
      spoilt((b) => (b.settings.reminderOffsets = Array(5e6).fill(1))),
      /200,000 rows/,
    ],
    ['with 200,000 empty categories', spoilt((b) => (b.categories = Array(200_000).fill({}))), /categories › #1/],
    [
      'with millions of empty records',
      spoilt((b) => (b.extra = Array(9).fill(Array(150_000).fill({})))),
      /1,000,000 values/,
    ],
    ['with one huge value', spoilt((b) => (b.bills[0].dueDate = '-'.repeat(200_000))), /20,000 characters/],
    ['nested too deep', '['.repeat(1e6), /16 levels/],
  ])('%s names the cause and changes nothing', async (_, content, cause) => {
    await home.add();
    const before = home.dump();
    await expect(home.restore(content)).rejects.toRefuse(cause);
    expect(home.dump()).toEqual(before);
  });

  it('over 50 MB is refused before it is read', async () => {
    const file = { ...fileOf('big.json', good), sizeBytes: 50 * 2 ** 20 + 1, bytes: null };
    await expect(readBackupFile(file)).rejects.toRefuse(/limit of 50 MB/);
  });

  it('is not one whose text only looks like brackets', async () => {
    const notes = `\\"${'[{'.repeat(50)}\\`;
    await home.restore(spoilt((b) => b.bills.forEach((bill) => (bill.notes = notes))));
    expect((await home.bill('power')).notes).toBe(notes);
  });
});

describe('receipts', () => {
  it('are at most five, 20 MB each, and photos or PDFs', async () => {
    const billId = await home.add();
    await home.pay(billId, 100, { id: 'p', ...withReceipts(5) });
    await expect(
      editPayment(home.ports, { id: 'p', billId, input: home.paymentInput(200), ...withReceipts(1) }),
    ).rejects.toRefuse(/at most 5/);
    for (const [odd, cause] of [
      [{ sizeBytes: 20 * 2 ** 20 + 1 }, /limit of 20 MB/],
      [{ mimeType: 'image/svg+xml' }, /not a photo or a PDF/],
      [{ sizeBytes: 0 }, /is empty/],
    ]) {
      await expect(
        home.pay(billId, 100, { receipts: { added: [RECEIPT, { ...RECEIPT, ...odd }], removedIds: [] } }),
      ).rejects.toRefuse(cause);
    }
    expect([home.ports.files.size, (await home.bill(billId)).paidAmount]).toEqual([5, 100]);
  });

  it('go once Undo has passed, and spare files go at launch', async () => {
    const [gone, kept] = [await home.add(), await home.add()];
    await home.pay(gone, 100, withReceipts(2));
    await home.pay(kept, 100, withReceipts(1));
    const undone = await deleteBill(home.ports, gone);
    await undo(home.ports, undone);
    await letUndoPass(home.ports, undone);
    const deleted = await deleteBill(home.ports, gone);
    expect(home.ports.files.size).toBe(3);
    await letUndoPass(home.ports, deleted);
    expect(home.ports.files.size).toBe(1);
    home.ports.files.add('orphan.jpg');
    await tidyUp(home.ports);
    expect([...home.ports.files]).toEqual([home.dump().attachments[0].local_uri]);
  });
});

describe('the API key', () => {
  it('is in no database, backup, archive or CSV, and outlives a restore', async () => {
    await storeKey();
    await home.add();
    await home.restore(await home.backUp());
    await exportSpreadsheets(home.ports);
    for (const entry of Object.values(unzipSync(await home.archive())))
      expect(Buffer.from(entry).includes(KEY)).toBe(false);
    await tidyUp(home.ports);
    expect(home.ports.key.key).toBe(KEY);
    for (const file of home.ports.shared) expect(file.text()).not.toContain(KEY);
    expect(Buffer.from(home.sqlite.export()).includes(KEY)).toBe(false);
  });

  it('left by an earlier install is never used, and is cleared', async () => {
    home.ports.key = { origin: 'https://one.example', key: KEY };
    expect((await loadAiSetup(home.ports)).keyOrigin).toBeNull();
    await tidyUp(home.ports);
    expect(home.ports.key).toBeNull();
  });
});

describe('a restore', () => {
  const elsewhere = backupOf([], { aiEnabled: true, aiBaseUrl: 'https://two.example/v1', aiModel: 'other' });

  it('never switches AI Entry on', async () => {
    await home.restore(elsewhere);
    expect((await home.household()).settings).toMatchObject({ aiEnabled: false, aiModel: 'other' });
  });

  it('never points AI Entry elsewhere while it is on, nor changes a preference', async () => {
    await storeKey();
    await updateSettings(home.ports, { aiEnabled: true });
    await chooseDisplay(home.ports, { appearance: 'dark' });
    const { settings, preferences } = home.dump();
    await home.restore(elsewhere);
    expect(home.dump()).toMatchObject({ settings, preferences });
  });
});

it('erases everything, down to the bytes of the file', async () => {
  await home.travelTo(home.today());
  const fresh = home.dump();
  await chooseDisplay(home.ports, { appearance: 'dark' });
  logFailure('save', new Error());
  await storeKey();
  await home.pay(await home.add({ title: 'Private clinic', category: 'Pets' }), 100, withReceipts(1));
  await home.restore(await home.backUp());
  await eraseAllData(home.ports);
  expect([home.dump(), home.ports.key, home.ports.files.size]).toEqual([fresh, null, 0]);
  expect([readLog(), home.ports.notes.read('receipts'), appliedDisplay().appearance]).toEqual([[], null, 'system']);
  expect(Buffer.from(home.sqlite.export()).includes('Private clinic')).toBe(false);
});
