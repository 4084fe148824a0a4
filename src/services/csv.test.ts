import * as fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { billWithPayments, enter } from '../../test/support/arbitraries';
import { backupOf } from '../../test/support/backups';
import { fileOf } from '../../test/support/device';
import { openHome, RECEIPT } from '../../test/support/home';
import { sumOf } from '../domain/collections';
import { withLinks, withProgress } from '../domain/series/periods';
import { withColumn } from '../formats/csv/columns';
import { csvExports } from '../formats/csv/export';
import { commitImport, previewImport, undoImport } from './csv';
import { eraseAllData } from './erase';

let home;
beforeEach(async () => {
  home = await openHome({ today: '2027-01-07' });
  home.ports.newId = () => crypto.randomUUID();
});

const lines = async () =>
  (await home.bills()).map(({ title, amount, dueDate, status }) => `${title} ${amount / 100} ${dueDate} ${status}`);
const edited = async (from, to) =>
  (await home.exportCsv()).map((file) => fileOf(file.name, file.text().replace(from, to)));
const latest = async () => (await home.bills()).at(-1);
const payLatest = async () => home.pay((await latest()).id, (await latest()).amount);
const monthly = (...rows) => `Name,Monthly Cost,Due,Paid\n${rows.join('\n')}`;

describe('export', () => {
  it('has exactly the spec’s columns', async () => {
    await home.add({ id: 'b', title: '=Rent', company: 'Alder, Ltd', category: 'Rent', recurrence: 'every 3 months' });
    await home.pay('b', 5050, { id: 'p', method: 'bank_transfer', reference: '007' });
    const [bills, payments] = await Promise.all(
      (await home.exportCsv()).map(async (file) => Buffer.from(await file.bytes()).toString()),
    );
    expect(bills).toBe(
      `\ufeffid,title,amount,currency,dueDate,category,company,notes,recurrence\r\nb,'=Rent,120.00,USD,2027-01-31,Rent,"Alder, Ltd",,every 3 months\r\n`,
    );
    expect(payments).toBe(
      `\ufeffid,billId,amount,paidOn,method,reference,notes\r\np,b,50.50,2027-01-07,bank_transfer,'007,\r\n`,
    );
  });

  it('is split where one file would have too many rows', () => {
    const payments = Array(200_001).fill({ amount: 1 });
    expect(
      csvExports({ series: [], bills: [], categories: [], payments }, '2027-01-07').map(({ name }) => name),
    ).toEqual(['bills-2027-01-07.csv', 'payments-2027-01-07-part-1.csv', 'payments-2027-01-07-part-2.csv']);
  });

  it('imported as it is, or as a spreadsheet saves it, changes nothing', async () => {
    await home.pay(await home.add({ recurrence: 'monthly', notes: 'a\r\nb \ufffd' }), 12000, { reference: '000123' });
    const before = await home.household();
    const saved = (await edited(/\.00|'000|\r|\ufeff/g, '')).map((file) => file.text());
    for (const files of [await home.exportCsv(), saved]) {
      expect(await home.importCsv(files)).toMatchObject({
        billTally: { unchanged: 2 },
        paymentTally: { unchanged: 1 },
        updates: [],
      });
    }
    expect(await home.household()).toEqual(before);
  });
});

describe('export, erase and import', () => {
  it('keeps every exported field and the number of bills', () =>
    fc.assert(
      fc.asyncProperty(fc.array(billWithPayments, { maxLength: 8 }), async (entries) => {
        const own = await openHome();
        await enter(own, entries);
        const files = await own.exportCsv();
        const balance = async () => (await own.bills()).map(({ id, paidAmount, status }) => [id, paidAmount, status]);
        const before = await balance();
        await eraseAllData(own.ports);
        expect((await own.importCsv([...files].reverse())).skipped).toEqual([]);
        expect(await balance()).toEqual(before);
        expect((await own.exportCsv()).map((file) => file.text())).toEqual(files.map((file) => file.text()));
      }),
      { numRuns: 30, seed: 7 },
    ));

  const editLatest = async (changes, scope = 'later') =>
    home.edit((await latest()).id, changes, { scope, removal: true });
  const HISTORIES = {
    'a new company while the bill before is open': async () => {
      await home.travelTo('2027-02-25');
      await editLatest({ company: 'Birch' });
    },
    'a new company and amount after paying': async () => {
      await payLatest();
      await editLatest({ company: 'Birch', amount: 500 });
    },
    'another title on one bill': async () => {
      await home.travelTo('2027-02-25');
      await editLatest({ title: 'Flat' }, 'this');
      await home.travelTo('2027-03-28');
    },
    'one moved date': async () => {
      await payLatest();
      await editLatest({ dueDate: '2027-03-10' }, 'this');
      await home.travelTo('2027-03-28');
    },
    'a moved date while the bill before is open': async () => {
      await home.travelTo('2027-02-25');
      await editLatest({ dueDate: '2027-03-02' });
    },

    'a new schedule': async () => {
      await payLatest();
      await editLatest({ recurrence: 'every 2 weeks' });
    },
    'a stop with open bills': async () => {
      await home.travelTo('2027-02-25');
      await editLatest({ recurrence: 'none' });
    },
    'an end': async () => {
      await editLatest({ endCount: 1 });
      await payLatest();
    },
    'an end on its open last bill': async () => {
      await payLatest();
      await editLatest({ endDate: '2027-02-28' });
    },
    'an end after two open bills, the last one moved': async () => {
      await editLatest({ endCount: 2 });
      await home.travelTo('2027-02-25');
      await editLatest({ dueDate: '2027-03-10', amount: 500 }, 'this');
    },
    'the 31st seen last in February': payLatest,
    'a payment dated ahead': async () => {
      await home.travelTo('2027-01-20');
      await home.pay((await latest()).id, 100);
      await home.travelTo('2027-01-07');
    },
  };

  it.each(Object.keys(HISTORIES))('gives the same bills, payments and future for a series with %s', async (name) => {
    await home.add({ recurrence: 'monthly', company: 'Alder' });
    await HISTORIES[name]();
    const state = async () => ({
      files: (await home.exportCsv()).map((file) => file.text()),
      coming: (await home.series()).flatMap(({ createOn, nextPeriod, amount }) =>
        createOn ? [nextPeriod, amount] : [],
      ),
    });
    const before = await state();
    expect(await home.importCsv(await home.exportCsv())).toMatchObject({ updates: [], newBills: [], nextBills: [] });
    for (const files of [await home.exportCsv(), before.files]) {
      await eraseAllData(home.ports);
      await home.importCsv(files);
      expect(await state()).toEqual(before);
    }
  });

  it('ends a weekly series whose next bill would have been made by the day in the file’s name', async () => {
    await home.add({ recurrence: 'weekly', dueDate: '2027-01-06', endCount: 1 });
    const files = await edited('none', 'weekly');
    await eraseAllData(home.ports);
    expect(await home.importCsv(files)).toMatchObject({ series: [{ goesOn: false }], nextBills: [] });
  });

  it('lets a series go on whose overdue bill had no successor in version 1', async () => {
    await home.add({ recurrence: 'monthly' });
    const files = await edited('2027-01-31', '2026-12-10');
    await eraseAllData(home.ports);
    await home.importCsv(files);
    expect(await lines()).toEqual(['Rent 120 2026-12-10 overdue', 'Rent 120 2027-01-10 unpaid']);
  });

  it.each(['together', 'one after the other'])(
    'gives 25 bills for 24 paid rents and one open, imported %s',
    async (how) => {
      await home.add({ recurrence: 'monthly', dueDate: '2024-12-31' }, { passed: 'owed' });
      for (const { id } of (await home.bills()).slice(0, 24)) await home.pay(id, 12000);
      const links = async () => (await home.bills()).map(({ nextBillId, status }) => [nextBillId, status]);
      const [before, files] = [await links(), await home.exportCsv()];
      await eraseAllData(home.ports);
      for (const picked of how === 'together' ? [files] : files) await home.importCsv(picked);
      expect(before).toHaveLength(25);
      expect(await links()).toEqual(before);
    },
  );
});

describe('a row with the app’s id', () => {
  it('updates in place, keeping payments, receipts, series and absent columns', async () => {
    const id = await home.add({
      recurrence: 'monthly',
      currency: 'EUR',
      category: 'Rent',
      company: 'Alder',
      notes: 'Old',
      reminderMode: 'off',
    });
    const paymentId = crypto.randomUUID();
    await home.pay(id, 12000, { id: paymentId, reference: 'R1', receipts: { added: [RECEIPT], removedIds: [] } });
    const next = await latest();
    const { updates } = await home.importCsv([
      `id,title,amount,dueDate,notes\n${id},Flat,150,2027-01-31,`,
      `id,billId,amount,paidOn\n${paymentId},${id},100,2027-01-07`,
    ]);
    expect(
      updates.flatMap(({ changes }) => changes.map(({ from, to }) => [from?.amount ?? from, to?.amount ?? to])),
    ).toEqual([
      ['Rent', 'Flat'],
      [12000, 15000],
      ['Old', null],
      [12000, 10000],
    ]);
    expect(await home.bills()).toMatchObject([
      {
        title: 'Flat',
        notes: null,
        company: 'Alder',
        currency: 'EUR',
        categoryId: 'rent',
        reminderMode: 'off',
        nextBillId: next.id,
        remaining: 5000,
      },
      next,
    ]);
    expect(home.dump()).toMatchObject({
      payments: [{ reference: 'R1', method: 'card' }],
      attachments: [{ payment_id: paymentId }],
    });
  });

  it.each([
    [undefined, { amount: 12000, nextPeriod: '2027-02-28' }],
    [true, { amount: 13000, nextPeriod: '2027-02-20' }],
  ])('on a series’ latest bill reaches later bills only if asked to (%s)', async (alsoLater, series) => {
    await home.add({ recurrence: 'monthly' });
    const { updates } = await home.importCsv(await edited('120.00,USD,2027-01-31', '130,USD,2027-01-20'), {
      alsoLater,
    });
    expect(updates).toMatchObject([{ alsoLater: alsoLater ?? false }]);
    expect([await lines(), await home.series()]).toMatchObject([['Rent 130 2027-01-20 unpaid'], [series]]);
  });

  it('changes what autopay took along with the amount', async () => {
    await home.add({ autopay: true });
    await home.travelTo('2027-02-02');
    await home.importCsv(await edited('120.00,USD', '130.00,USD'));
    expect((await home.household()).payments).toMatchObject([{ amount: 13000, automatic: true }]);
  });

  it('is skipped whole when the same edit would be refused', async () => {
    await home.add({ recurrence: 'monthly' });
    await payLatest();
    await payLatest();
    const before = await home.household();
    const { skipped } = await home.importCsv(await edited(/Rent(.*)monthly/, 'Flat$1weekly'));
    expect(skipped).toMatchObject([{ row: 2, reason: expect.stringMatching(/Feb 28/) }]);
    expect(await home.household()).toEqual(before);
  });

  it('makes one series of stored bills that start to recur', async () => {
    for (const dueDate of ['2027-02-01', '2027-03-01']) await home.add({ dueDate });
    await home.importCsv(await edited(/none/g, 'monthly'));
    expect(await home.series()).toMatchObject([{ billCount: 2, nextPeriod: '2027-04-01' }]);
  });

  it('recalculates both bills when a payment moves, and points out a changed currency', async () => {
    const [id, paymentId] = [await home.add(), crypto.randomUUID()];
    await home.pay(id, 500, { id: paymentId });
    const report = await home.importCsv([
      `id,title,amount,dueDate,currency\n${id},A,5,2027-02-01,EUR\nb,B,5,2027-02-02,USD`,
      `id,billId,amount,paidOn\n${paymentId},b,5,2027-01-05`,
    ]);
    expect(report.currencyChanges).toBe(1);
    expect((await home.bills()).map(({ paidAmount }) => paidAmount)).toEqual([0, 500]);
  });

  it('does not overwrite a payment made after the preview', async () => {
    const id = await home.add();
    const preview = await home.preview(await edited('Rent', 'Flat'));
    await home.pay(id, 5000);
    await commitImport(home.ports, preview);
    expect(await home.bill(id)).toMatchObject({ title: 'Flat', paidAmount: 5000 });
  });
});

describe('numbered rows', () => {
  const numbered = (bill, payment) => [`ID,Name,Cost,Due\n1,${bill}`, `ID,Bill ID,Amount,Date\n1,1,${payment}`];
  beforeEach(() => home.importCsv(numbered('Flat,700,2027-02-01', '700,2027-01-02')));

  it('update by themselves while title and date still match', async () => {
    await home.importCsv(numbered('Flat,710,2027-02-01', '710,2027-01-02'));
    expect(await lines()).toEqual(['Flat 710 2027-02-01 paid']);
  });

  it.each([
    ['add', ['Flat 700 2027-02-01 paid', 'Vet 60 2027-03-01 partial']],
    ['update', ['Vet 60 2027-03-01 partial']],
  ])('from another sheet are asked about, and payments follow the answer "%s"', async (match, bills) => {
    const files = numbered('Vet,60,2027-03-01', '10,2027-01-05');
    const { outcome } = await home.preview(files);
    expect(outcome).toMatchObject({ kind: 'match', items: [{ title: 'Flat' }] });
    await home.importCsv(files, { match: match === 'add' ? { [outcome.items[0].key]: match } : match });
    await home.importCsv(files);
    expect(await lines()).toEqual(bills);
    expect((await latest()).paidAmount).toBe(1000);
  });

  it('never pay another sheet’s bill when their own was skipped', async () => {
    const { skipped } = await home.importCsv(numbered('Vet,lots,2027-03-01', '10,2027-01-05'));
    expect(skipped[1].reason).toMatch(/“1” was skipped/);
  });
});

describe('rows without an id', () => {
  it('go to "Other" without a category, whatever id a backup gave that', async () => {
    const categories = [{ id: 'misc', name: 'Other', color: '#6B7A80', builtIn: true }];
    await home.restore(JSON.stringify({ ...JSON.parse(backupOf([])), categories }));
    await home.importCsv('Name,Amount,Due\nPlumber,80,2027-02-01');
    expect(await home.bills()).toMatchObject([{ title: 'Plumber', categoryId: 'misc' }]);
  });

  it('that are already stored are left out, unless the user says otherwise', async () => {
    const file = 'title,amount,dueDate\nGym,25,2027-02-01\nGym,25,2027-02-01';
    await home.add({ title: 'Gym', amount: 2500, dueDate: '2027-02-01' });
    expect(await home.importCsv(file)).toMatchObject({ duplicates: 1, billTally: { created: 1, unchanged: 1 } });
    expect(await home.importCsv(file, { addDuplicates: true })).toMatchObject({
      duplicates: 2,
      billTally: { created: 2 },
    });
  });

  it('are taken once from a file that is picked twice', async () => {
    await home.importCsv([monthly('Gym,25,2027-02-01,'), monthly('Gym,25,2027-02-01,')]);
    expect(await lines()).toEqual(['Gym 25 2027-02-01 unpaid']);
  });

  it('offer an update when a value was corrected, and an empty cell clears nothing', async () => {
    await home.add({ title: 'Gym', amount: 2500, dueDate: '2027-02-01', notes: 'Mine' });
    const file = 'title,amount,dueDate,notes\nGym,26,2027-02-01,';
    expect((await home.preview(file)).outcome.items).toMatchObject([{ changes: [{ column: 'amount' }] }]);
    await home.importCsv(file, { match: 'update' });
    expect(await home.bills()).toMatchObject([{ amount: 2600, notes: 'Mine' }]);
  });

  it.each([
    ['Gym,26,2027-03-01,', ['Gym 25 2027-02-01 unpaid', 'Gym 26 2027-03-01 unpaid']],
    ['Gym,25,2027-02-03,', ['Gym 25 2027-02-03 unpaid']],
    ['Gym,24,2026-11-01,yes', ['Gym 24 2026-11-01 paid', 'Gym 25 2027-02-01 unpaid']],
    ['Gym,26,2025-06-01,', ['Gym 26 2027-02-01 unpaid']],
  ])('with the title and schedule of a running series are asked about: %s', async (row, bills) => {
    await home.importCsv(monthly('Gym,25,2027-02-01,'));
    await expect(home.importCsv(monthly(row))).rejects.toRefuse(/Update it, or add/);
    await home.importCsv(monthly(row), { match: 'update' });
    expect([await lines(), await home.series()]).toMatchObject([bills, [{ billCount: bills.length }]]);
  });

  it('with only a due day add nothing when imported again a month later', async () => {
    await home.importCsv(monthly('Gym,25,10th,'));
    await home.travelTo('2027-02-12');
    expect((await home.importCsv(monthly('Gym,25,10th,'))).billTally).toEqual({ created: 0, updated: 0, unchanged: 1 });
  });
});

describe('new recurring rows', () => {
  it.each([
    ['on one schedule', ['A,9,2027-02-28,', 'A,9,2027-01-31,', 'A,8,2027-03-31,'], ['3 bills, then 8 on 2027-04-30']],
    [
      'with equal amounts',
      ['A,9,2027-02-01,', 'A,5,2027-02-01,', 'A,9,2027-03-01,'],
      ['1 bills, then 5 on 2027-03-01', '2 bills, then 9 on 2027-04-01'],
    ],
    [
      'paid on drifting dates',
      ['A,9,2026-11-15,x', 'A,8,2026-12-17,x', 'A,7,2027-01-16,'],
      ['3 bills, then 7 on 2027-02-16'],
    ],
    [
      'open and off each other’s schedule',
      ['A,3,2027-01-25,', 'A,5,2027-02-20,'],
      ['1 bills, then 3 on 2027-02-25', '1 bills, then 5 on 2027-03-20'],
    ],
    [
      'of two amounts in one month',
      ['A,3,2027-01-05,x', 'A,5,2027-01-15,'],
      ['1 bills, then 5 on 2027-02-15', '2 bills, then 3 on 2027-03-05'],
    ],
    ['with a coming month missing', ['A,9,2027-02-01,', 'A,9,2027-04-01,'], ['3 bills, then 9 on 2027-05-01']],
  ])('%s form the right series', async (_, rows, expected) => {
    await home.importCsv(monthly(...rows));
    const series = (await home.series()).map(
      ({ billCount, amount, nextPeriod }) => `${billCount} bills, then ${amount / 100} on ${nextPeriod}`,
    );
    expect(series.sort()).toEqual(expected);
  });

  it('that end paid go on as previewed, unless that is switched off', async () => {
    const file = monthly('Rent,9,2026-08-10,yes', 'Rent,9,2026-12-10,yes');
    expect((await home.preview(file, { goesOn: false })).outcome.report.nextBills).toEqual([]);
    expect((await home.preview(file)).outcome.report.nextBills).toMatchObject([{ dueDate: '2027-01-10' }]);
    expect(await lines()).toEqual([]);
    await home.importCsv(file);
    expect(await lines()).toEqual(['Rent 9 2026-08-10 paid', 'Rent 9 2026-12-10 paid', 'Rent 9 2027-01-10 unpaid']);
  });

  it.each([
    ['owed', ['2026-11-20 overdue', '2026-12-20 overdue']],
    ['next', ['2027-01-20 unpaid']],
    ['ended', ['2026-11-20 overdue']],
  ])('with periods that have passed ask, and "%s" sets off no autopay', async (passed, bills) => {
    const file = 'Name,Cost,Due,Repeats,Autopay\nTV,9,2026-11-20,monthly,yes';
    expect((await home.preview(file)).outcome).toMatchObject({
      kind: 'passed',
      items: [{ count: 1, total: { amount: 900 } }],
    });
    await home.importCsv(file, { passed });
    await home.travelTo('2027-01-08');
    expect(await lines()).toEqual(bills.map((bill) => `TV 9 ${bill}`));
  });
});

it('remembers the columns and words chosen for a header', async () => {
  const file = (title) => `Ding,Knete,Wann,Repeats\n${title},5,2027-02-01,bimonthly`;
  const { layout } = (await home.preview(file('A'))).outcome;
  const words = [{ column: 'recurrence', key: 'bimonthly', meaning: 'every 2 months' }];
  await expect(home.importCsv(file('A'), { layout: { 0: layout } })).rejects.toRefuse(/“bimonthly”/);
  await home.importCsv(file('A'), { layout: { 0: { ...withColumn(layout, 0, 'title'), words } } });
  await home.importCsv(file('B'));
  expect(await home.series()).toMatchObject(['A', 'B'].map((title) => ({ title, recurrence: 'every 2 months' })));
});

it('takes a skipped row once it is corrected', async () => {
  const file = 'Name,Cost,Due\nPower,varies,2027-02-01\nTotal,40,2027-02-02';
  await home.importCsv(file, { cells: { '0:2': ['Power', '90', '2027-02-01'], '0:3': ['Total', '40', '2027-02-02'] } });
  expect(await home.bills()).toMatchObject([
    { amount: 9000, isEstimate: true },
    { title: 'Total', isEstimate: false },
  ]);
});

it('offers to mark past bills as paid where the sheet does not say', async () => {
  const file =
    'Date,Bill,Direction,Amount\n2026-12-01,Gas,expense,5\n2026-12-02,Acme,deposit,9\n2027-02-01,Gas,expense,5';
  expect((await home.preview(file)).outcome.report).toMatchObject({ maybePaid: 1, paymentTally: { created: 0 } });
  await home.importCsv(file, { pastPaid: true });
  expect(await lines()).toEqual(['Gas 5 2026-12-01 paid', 'Gas 5 2027-02-01 unpaid']);
});

it('leaves sound series and every payment, with nothing for catch-up to add, whatever sheets follow each other', () => {
  const ids = [1, 2, 3].map((digit) => '00000000-0000-4000-8000-00000000000' + digit);
  const row = fc.tuple(
    fc.constantFrom('', '', 1, 2, ...ids),
    fc.constantFrom('A', 'A', 'B'),
    fc.constantFrom(5, 6),
    fc.constantFrom(
      '2026-10-31',
      '2026-11-30',
      '2026-12-10',
      '2026-12-31',
      '2027-01-07',
      '2027-01-10',
      '2027-02-28',
      '10th',
    ),
    fc.constantFrom('', 'monthly', 'monthly', 'weekly'),
    fc.constantFrom('', '', 'paid', 'unpaid'),
    fc.constantFrom('', '', '', '2027-01-31'),
  );
  const answers = fc.record({
    match: fc.constantFrom('update', 'update', 'add'),
    passed: fc.constantFrom('owed', 'next', 'ended'),
    alsoLater: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.array(row, { minLength: 1, maxLength: 5 }), answers), { minLength: 3, maxLength: 4 }),
      async (imports) => {
        const own = await openHome({ today: '2027-01-07' });
        let paid = [];
        for (const [rows, given] of imports) {
          await own.importCsv(`ID,Name,Cost,Due,Repeats,Status,End Date\n${rows.join('\n')}`, given);
          const { series, bills, payments } = await own.household();
          expect([series, bills]).toEqual([withProgress(series, bills), withLinks(bills)]);
          expect(bills.filter(({ recurrence, seriesId }) => recurrence !== 'none' && !seriesId)).toEqual([]);
          expect(payments).toEqual(expect.arrayContaining(paid));
          expect(sumOf(bills, ({ paidAmount }) => paidAmount)).toBe(sumOf(payments, ({ amount }) => amount));
          expect(await own.travelTo('2027-01-07')).toMatchObject({ addedBills: 0, failed: false });
          paid = payments;
        }
      },
    ),
    { numRuns: 40, seed: 7 },
  );
});

it('creates each unknown category once, and none for a skipped row', async () => {
  const report = await home.importCsv(
    'title,amount,dueDate,category\nA,1,2027-02-01,Pets\nB,1,2027-02-01,PETS \nC,1,2027-02-01,utilities\nD,x,2027-02-01,Boats',
  );
  expect(report.newCategories).toMatchObject([{ name: 'Pets' }]);
  expect((await home.household()).categories).toHaveLength(9);
});

it('skips a payment with no bill, a future date or another currency', async () => {
  await home.add({ id: 'b' });
  const { skipped } = await home.importCsv(
    'Bill ID,Amount,Paid On,Method\nx,5,2027-01-01,\nb,5,2027-01-09,\nb,€5,2027-01-01,\nb,$5,2027-01-01,Direct Debit',
  );
  expect(skipped.map(({ reason }) => reason)).toEqual(
    [/no bill with the id “x”/, /at most 1 day/, /currency, USD/].map((reason) => expect.stringMatching(reason)),
  );
  expect((await home.household()).payments).toMatchObject([{ method: 'direct_debit' }]);
});

it('can be undone, unless that would take a later change along', async () => {
  const id = await home.add();
  const before = await home.household();
  const files = [...(await edited('Rent', 'Flat')), 'Name,Cost,Due,Category\nVet,5,2027-02-01,Pets'];
  await undoImport(home.ports, await commitImport(home.ports, await home.preview(files)));
  expect(await home.household()).toEqual(before);

  const imported = await commitImport(home.ports, await home.preview(files));
  await home.pay(id, 100);
  await expect(undoImport(home.ports, imported)).rejects.toRefuse(/changed since/);
});

it('reports progress on a large file, and stops when cancelled', async () => {
  const bytes = new TextEncoder().encode(`title,amount,dueDate\n${'A,1,2027-02-01\n'.repeat(200_000)}`);
  const cancel = new AbortController();
  const watch = { signal: cancel.signal, onProgress: () => cancel.abort() };
  expect(await previewImport(home.ports, [{ name: 'big.csv', bytes }], {}, watch)).toBeNull();
});
