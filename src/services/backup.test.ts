import * as fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { billWithPayments, enter } from '../../test/support/arbitraries';
import { backupOf, SAMPLE_BILLS } from '../../test/support/backups';
import { fileOf } from '../../test/support/device';
import { openHome, RECEIPT } from '../../test/support/home';
import { readEndpoint } from '../formats/ai/endpoint';
import { loadAiSetup, saveAiSetup } from './aiEntry';
import { createBackup, eraseAllData, previewRestore, readBackupFile, readSafetyBackup, restoreBackup } from './backup';
import { deleteBill } from './bills';
import { exportCsv } from './csv';
import { tidyUp } from './housekeeping';
import { editPayment } from './payments';
import { updateSettings } from './settings';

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
const withReceipts = (count) => ({ receipts: { added: Array(count).fill(RECEIPT), removedIds: [] } });

async function backUp(from = home) {
  await createBackup(from.ports);
  return from.ports.shared.at(-1).text();
}

it('returns every field of every record on another device', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(billWithPayments, { maxLength: 8 }),
      fc.record({
        dueSoonDays: fc.integer({ min: 1, max: 60 }),
        overdueNudge: fc.boolean(),
        remindersEnabled: fc.boolean(),
        aiEnabled: fc.boolean(),
        reminderOffsets: fc.subarray([0, 7]),
        currency: fc.constantFrom('RON', 'CHF'),
      }),
      async (entries, settings) => {
        const [old, fresh] = [await openHome(), await openHome()];
        await enter(old, entries);
        await updateSettings(old.ports, settings);
        await fresh.restore(await backUp(old));
        expect(await fresh.household()).toEqual(await old.household());
        expect(fresh.dump().bills).toEqual(old.dump().bills);
      },
    ),
    { numRuns: 60 },
  ));

it('writes the spec’s fields, with amounts in major units', async () => {
  await home.pay(await home.add({ amount: 12050 }), 1010);
  const backup = JSON.parse(await backUp());
  expect(Object.keys(backup)).toEqual(['version', 'exportedAt', 'bills', 'payments', 'categories', 'settings']);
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
    bills: [{ status: 'paid', paidAmount: 900, nextBillId: null, seriesDay: 31 }],
    payments: [{ method: 'bank_transfer' }],
  });
});

it('keeps a safety copy that undoes a restore', async () => {
  await home.pay(await home.add({ category: 'Pets' }), 500);
  const before = await home.household();
  await home.restore(backupOf([]));
  expect(await home.bills()).toEqual([]);
  await home.restore(backupOf(SAMPLE_BILLS));
  await restoreBackup(home.ports, await readSafetyBackup(home.ports));
  expect(await home.household()).toEqual(before);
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
    ['with a shared successor', spoilt((b) => (b.bills[2].nextBillId = 'rent-mar')), /same next bill/],
    ['with three decimals', spoilt((b) => (b.bills[1].amount = 1.005)), /bills › #2 › amount: Use at most 2 decimal/],
    ['with 30 February', spoilt((b) => (b.bills[0].dueDate = '2027-02-30')), /dueDate: Enter a real date/],
    ['with too many rows', spoilt((b) => (b.payments = Array(200_001).fill(0))), /200,000 rows/],
  ])('%s names the cause and changes nothing', async (_, content, cause) => {
    await home.add();
    const before = home.dump();
    await expect(home.restore(content)).rejects.toRefuse(cause);
    expect(home.dump()).toEqual(before);
  });

  it('over 50 MB is refused before it is read', async () => {
    await expect(readBackupFile({ name: 'big.json', sizeBytes: 50 * 2 ** 20 + 1 })).rejects.toRefuse(/limit of 50 MB/);
  });
});

describe('receipts', () => {
  it('survive a restore with their payment, and are counted when they will not', async () => {
    const id = await home.add();
    await home.pay(id, 100, { id: 'kept', ...withReceipts(1) });
    const backup = await readBackupFile(fileOf('b.json', await backUp()));
    await home.pay(id, 100, withReceipts(2));
    expect(await previewRestore(home.ports, backup)).toMatchObject({ bills: 1, receiptsLost: 2 });
    await restoreBackup(home.ports, backup);
    expect(home.dump().attachments).toMatchObject([{ payment_id: 'kept', local_uri: [...home.ports.files].join() }]);
  });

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

  it('go with their bill, and spare files go at launch', async () => {
    const [gone, kept] = [await home.add(), await home.add()];
    await home.pay(gone, 100, withReceipts(2));
    await home.pay(kept, 100, withReceipts(1));
    await deleteBill(home.ports, gone);
    expect(home.ports.files.size).toBe(1);
    home.ports.files.add('orphan.jpg');
    await tidyUp(home.ports);
    expect([...home.ports.files]).toEqual([home.dump().attachments[0].local_uri]);
  });
});

describe('the API key', () => {
  it('is in no database, backup or CSV, and outlives a restore', async () => {
    await storeKey();
    await home.add();
    await home.restore(await backUp());
    await exportCsv(home.ports);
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

it('erases everything, down to the bytes of the file', async () => {
  const fresh = home.dump();
  await storeKey();
  await home.pay(await home.add({ title: 'Private clinic', category: 'Pets' }), 100, withReceipts(1));
  await home.restore(await backUp());
  await eraseAllData(home.ports);
  expect([home.dump(), home.ports.key, home.ports.files.size]).toEqual([fresh, null, 0]);
  expect(Buffer.from(home.sqlite.export()).includes('Private clinic')).toBe(false);
});
