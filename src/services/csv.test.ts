import * as fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { billWithPayments, enter } from '../../test/support/arbitraries';
import { openHome, RECEIPT } from '../../test/support/home';
import { eraseAllData } from './backup';
import { commitImport, exportCsv } from './csv';
import { markPaidInFull } from './payments';

let home;
beforeEach(async () => {
  home = await openHome();
});

async function exported(from = home) {
  await exportCsv(from.ports);
  return from.ports.shared.slice(-2);
}

it('exports exactly the spec’s columns', async () => {
  await home.add({ id: 'b', title: '=Rent', company: 'Alder, Ltd', category: 'Rent', recurrence: 'monthly' });
  await home.pay('b', 5050, { id: 'p', method: 'bank_transfer', reference: '007' });
  const [bills, payments] = await Promise.all(
    (await exported()).map(async (file) => Buffer.from(await file.bytes()).toString()),
  );
  expect(bills).toBe(
    `\ufeffid,title,amount,currency,dueDate,category,company,notes,recurrence\r\nb,'=Rent,120.00,USD,2027-01-31,Rent,"Alder, Ltd",,monthly\r\n`,
  );
  expect(payments).toBe(
    '\ufeffid,billId,amount,paidOn,method,reference,notes\r\np,b,50.50,2027-01-06,bank_transfer,007,\r\n',
  );
});

it('keeps every exported field and the number of bills through export, erase and import', () =>
  fc.assert(
    fc.asyncProperty(fc.array(billWithPayments, { maxLength: 8 }), async (entries) => {
      const own = await openHome();
      await enter(own, entries);
      const files = await exported(own);
      const balance = async () => (await own.bills()).map(({ id, paidAmount, status }) => [id, paidAmount, status]);
      const before = await balance();
      await eraseAllData(own.ports);
      expect((await own.importCsv([...files].reverse())).skipped).toEqual([]);
      expect(await balance()).toEqual(before);
      expect((await exported(own)).map((file) => file.text())).toEqual(files.map((file) => file.text()));
    }),
    { numRuns: 80 },
  ));

it.each(['together', 'one after the other'])(
  'gives 25 bills for 24 paid rents and one open, imported %s',
  async (how) => {
    let id = await home.add({ recurrence: 'monthly', dueDate: '2025-02-28' });
    await home.edit(id, { dueDate: '2024-12-31' });
    for (let month = 0; month < 24; month += 1) id = (await markPaidInFull(home.ports, id)).successor.bill.id;
    const links = async () =>
      (await home.bills()).map(({ nextBillId, seriesId, seriesDay }) => [nextBillId, seriesId, seriesDay]);
    const before = await links();
    const files = await exported();
    await eraseAllData(home.ports);
    for (const picked of how === 'together' ? [files] : files) await home.importCsv(picked);
    expect(before).toHaveLength(25);
    expect(await links()).toEqual(before);
  },
);

it('creates a next bill only for the last period, and only as previewed', async () => {
  const files = [
    'id,title,amount,dueDate,recurrence\na,Rent,9,2026-08-01,monthly\nb,Rent,9,2026-12-01,monthly',
    'billId,amount,paidOn\na,9,2026-08-01\nb,9,2026-12-01',
  ];
  const before = home.dump();
  expect((await home.preview(files)).outcome.report.nextBills).toEqual([{ title: 'Rent', dueDate: '2027-01-01' }]);
  expect((await home.preview(files, { createNextBills: false })).outcome.writes.bills).toHaveLength(2);
  expect(home.dump()).toEqual(before);

  await home.importCsv(files);
  await home.edit('a', { notes: 'Checked' });
  expect((await home.bills()).map(({ dueDate, status }) => `${dueDate} ${status}`)).toEqual([
    '2026-08-01 paid',
    '2026-12-01 paid',
    '2027-01-01 overdue',
  ]);
});

it('updates by id in place, keeping payments, receipts, links and absent columns', async () => {
  await home.add({
    id: 'b',
    recurrence: 'monthly',
    currency: 'EUR',
    category: 'Rent',
    company: 'Alder',
    notes: 'Old',
    reminderMode: 'off',
  });
  const { after } = await home.pay('b', 12000, {
    id: 'p',
    reference: 'R1',
    receipts: { added: [RECEIPT], removedIds: [] },
  });
  const report = await home.importCsv([
    'id,title,amount,dueDate,notes\nb,Flat,150,2027-01-31,',
    'id,billId,amount,paidOn\np,b,100,2027-01-05',
  ]);
  expect(report).toMatchObject({ billTally: { created: 0, updated: 1 }, paymentTally: { created: 0, updated: 1 } });
  expect(await home.bill('b')).toMatchObject({
    title: 'Flat',
    notes: null,
    company: 'Alder',
    currency: 'EUR',
    categoryId: 'rent',
    reminderMode: 'off',
    nextBillId: after.nextBillId,
    remaining: 5000,
    status: 'partial',
  });
  expect(home.dump()).toMatchObject({
    payments: [{ reference: 'R1', method: 'card' }],
    attachments: [{ payment_id: 'p' }],
  });
});

it('recalculates both bills when a payment moves, and points out a changed currency', async () => {
  await home.pay(await home.add({ id: 'a' }), 500, { id: 'p' });
  const report = await home.importCsv([
    'id,title,amount,dueDate,currency\na,A,5,2027-02-01,EUR\nb,B,5,2027-02-02,USD',
    'id,billId,amount,paidOn\np,b,5,2027-01-05',
  ]);
  expect(report.currencyChanges).toBe(1);
  expect((await home.bills()).map(({ paidAmount }) => paidAmount)).toEqual([0, 500]);
});

it('flags rows without an id that are already stored, and can leave them out or not', async () => {
  const file = 'title,amount,dueDate\nGym,25,2027-02-01\nGym,25,2027-02-01';
  await home.add({ title: 'Gym', amount: 2500, dueDate: '2027-02-01' });
  expect(await home.importCsv(file)).toMatchObject({ duplicates: 1, billTally: { created: 1 }, skipped: [{ row: 2 }] });
  expect(await home.importCsv(file, { leaveOutDuplicates: false })).toMatchObject({
    duplicates: 2,
    billTally: { created: 2 },
  });
});

it('creates each unknown category once, and none for a skipped row', async () => {
  const report = await home.importCsv(
    'title,amount,dueDate,category\nA,1,2027-02-01,Pets\nB,1,2027-02-01,PETS \nC,1,2027-02-01,utilities\nD,x,2027-02-01,Boats',
  );
  expect(report.newCategories).toEqual(['Pets']);
  expect((await home.household()).categories).toHaveLength(9);
});

it('skips a payment with no bill, a future date or another currency', async () => {
  await home.add({ id: 'b' });
  const { skipped } = await home.importCsv(
    'Bill ID,Amount,Paid On,Method\nx,5,2027-01-01,\nb,5,2027-01-08,\nb,€5,2027-01-01,\nb,5,2027-01-01,Direct Debit',
  );
  expect(skipped.map(({ reason }) => reason)).toEqual(
    [/no bill with the id “x”/, /at most 1 day/, /currency, USD/].map((reason) => expect.stringMatching(reason)),
  );
  expect((await home.household()).payments).toMatchObject([{ method: 'direct_debit' }]);
});

it('does not overwrite a payment made after the preview', async () => {
  await home.add({ id: 'b' });
  const preview = await home.preview('id,title,amount,dueDate\nb,Flat,120,2027-01-31');
  await home.pay('b', 5000);
  await commitImport(home.ports, preview);
  expect(await home.bill('b')).toMatchObject({ title: 'Flat', paidAmount: 5000 });
});
