import * as fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { openHome } from '../../test/support/home';
import { addDays } from '../domain/calendar/days';
import { searchWords } from '../domain/search/filters';
import { RECURRENCES, STATUSES } from '../domain/records';
import { loadBillPage } from './billList';
import { respell } from './respell';
import { loadStatistics } from './statistics';

const TODAY = '2027-01-06';
const list = (home, request) =>
  loadBillPage(home.ports, { filter: {}, words: [], limit: 1000, earlier: 1000, ...request }, TODAY);

describe('search', () => {
  let home;
  beforeAll(async () => {
    home = await openHome();
    await home.add({ title: 'Dentist', dueDate: '2027-01-01' });
    await home.add({ title: 'Rent', dueDate: '2027-03-01' });
    await home.add({ title: 'Garage rent', dueDate: '2027-02-01', notes: '50% of it_all' });
    await home.add({ title: 'Electricity', company: 'Énergie Müller', notes: `${'padding '.repeat(300)}meter` });
    await home.add({ title: 'Вода', company: 'Straße 5' });
  });
  const titles = async (words) => (await list(home, { words })).bills.map(({ title }) => title);
  const near = async (typed) => titles(await respell(home.ports, searchWords(typed), new AbortController().signal));

  it.each([
    ['rent', ['Garage rent', 'Rent']],
    ['ENERGIE muller', ['Electricity']],
    ['meter', ['Electricity']],
    ['вОДа', ['Вода']],
    ['strasse', ['Вода']],
    ['%', ['Garage rent']],
    ['_', ['Garage rent']],
    ["' OR 1=1 --", []],
    ['electrcity', []],
  ])('finds "%s" as written, in due order', async (typed, found) => {
    expect(await titles(searchWords(typed))).toEqual(found);
  });

  it('finds a misspelt word, and not a merely similar one', async () => {
    expect(await near('electrcity')).toEqual(['Electricity']);
    expect(await near('garadge rent')).toEqual(['Garage rent']);
    expect(await near('rental')).toEqual([]);
  });

  it('knows the words of a bill that was just added', async () => {
    await home.add({ title: 'Broadband' });
    expect(await near('brodband')).toEqual(['Broadband']);
  });

  it('gives up when the search has moved on', async () => {
    await expect(respell(home.ports, [['electrcity']], AbortSignal.abort())).rejects.toThrow();
  });
});

it('opens at the first open bill, with history within reach', async () => {
  const home = await openHome();
  await home.restore(
    backupOf(
      Array.from({ length: 60 }, (_, index) => ({
        title: `Bill ${index}`,
        amount: 1,
        dueDate: addDays(TODAY, index - 40),
        paid: index < 40 ? [[1, TODAY]] : [],
      })),
    ),
  );
  const page = await list(home, { limit: 5, earlier: 3 });
  expect(page).toMatchObject({ total: 60, openAt: 3, hasEarlier: true, hasLater: true });
  expect(page.bills.map(({ title }) => title)).toEqual(
    [37, 38, 39, 40, 41, 42, 43, 44].map((index) => `Bill ${index}`),
  );
  expect(await list(home, { limit: 20, earlier: 40 })).toMatchObject({
    bills: { length: 60 },
    hasEarlier: false,
    hasLater: false,
  });
});

describe('against a naive reference', () => {
  const CATEGORIES = ['rent', 'utilities', 'other'];
  const bills = fc.array(
    fc.record({
      amount: fc.integer({ min: 1, max: 9 }),
      currency: fc.constantFrom('USD', 'EUR'),
      days: fc.oneof(fc.integer({ min: -45, max: 45 }), fc.constantFrom(-1, 0, 7, 8, 14, 30, 31)),
      categoryId: fc.constantFrom(...CATEGORIES),
      recurrence: fc.constantFrom(...RECURRENCES),
      paid: fc.array(fc.tuple(fc.integer({ min: 1, max: 5 }), fc.integer({ min: -35, max: 0 })), { maxLength: 3 }),
    }),
    { maxLength: 40, size: 'max' },
  );
  const sometimes = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, arbitrary);
  const month = fc.constantFrom('2026-12', '2027-01', '2027-02');
  const filter = fc.record({
    statuses: sometimes(fc.subarray([...STATUSES])),
    categoryId: sometimes(fc.constantFrom(...CATEGORIES)),
    month: sometimes(month),
    minAmount: sometimes(fc.constantFrom(200, 500)),
    maxAmount: sometimes(fc.constantFrom(500, 800)),
    recurrence: sometimes(fc.constantFrom(...RECURRENCES)),
    partialOnly: sometimes(fc.boolean()),
    dueWindow: sometimes(fc.constantFrom('overdue', 7, 14, 30)),
  });
  const sum = (items, pick) => items.reduce((total, item) => total + pick(item), 0);

  async function load(generated) {
    const home = await openHome();
    const plain = generated.map(({ days, paid, ...bill }, index) => ({
      ...bill,
      id: `b${index}`,
      title: 'Bill',
      dueDate: addDays(TODAY, days),
      paid: paid.map(([amount, ago]) => [amount, addDays(TODAY, ago)]),
    }));
    await home.restore(backupOf(plain));
    const naive = plain.map((bill, index) => {
      const [amount, paid, { days }] = [bill.amount * 100, sum(bill.paid, ([part]) => part * 100), generated[index]];
      const status = paid >= amount ? 'paid' : days < 0 ? 'overdue' : paid > 0 ? 'partial' : 'unpaid';
      return {
        ...bill,
        amount,
        paid,
        days,
        status,
        left: Math.max(amount - paid, 0),
        recent: generated[index].paid.some(([, ago]) => ago >= -30),
      };
    });
    return { home, naive };
  }

  const passes = (
    bill,
    {
      statuses = [],
      categoryId = bill.categoryId,
      month: only = '',
      minAmount = 0,
      maxAmount = Infinity,
      recurrence = bill.recurrence,
      partialOnly,
      dueWindow,
    },
  ) =>
    (statuses.length === 0 || statuses.includes(bill.status)) &&
    bill.categoryId === categoryId &&
    bill.dueDate.startsWith(only) &&
    bill.amount >= minAmount &&
    bill.amount <= maxAmount &&
    bill.recurrence === recurrence &&
    (!partialOnly || (bill.paid > 0 && bill.left > 0)) &&
    (!dueWindow ||
      (bill.left > 0 && (dueWindow === 'overdue' ? bill.days < 0 : bill.days >= 0 && bill.days <= dueWindow)));

  it('filters select the same bills, in due order', () =>
    fc.assert(
      fc.asyncProperty(bills, fc.array(filter, { minLength: 12 }), async (generated, filters) => {
        const { home, naive } = await load(generated);
        for (const chosen of filters) {
          const page = await list(home, { filter: chosen });
          const expected = naive
            .filter((bill) => passes(bill, chosen))
            .sort((a, b) => a.days - b.days || (a.id < b.id ? -1 : 1));
          expect(page.bills.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
          expect(page.total).toBe(expected.length);
        }
      }),
      { numRuns: 40 },
    ));

  it('Statistics, Home and the list agree with it and with each other', () =>
    fc.assert(
      fc.asyncProperty(bills, month, async (generated, chosen) => {
        const { home, naive } = await load(generated);
        const statistics = await loadStatistics(home.ports, chosen, TODAY);
        const { sections } = await home.overview();
        for (const currency of ['USD', 'EUR']) {
          const own = (test) => naive.filter((bill) => bill.currency === currency && passes(bill, test));
          const left = (test) => sum(own(test), (bill) => bill.left);
          const figures = statistics.currencies.find((each) => each.currency === currency);
          const inMonth = own({ month: chosen });
          expect([figures?.overdue.amount ?? 0, figures?.upcoming.amount ?? 0]).toEqual([
            left({ dueWindow: 'overdue' }),
            left({ dueWindow: 30 }),
          ]);
          expect([figures?.pressure?.remaining ?? 0, figures?.pressure?.billed ?? 0]).toEqual([
            left({ month: chosen }),
            sum(inMonth, (bill) => bill.amount),
          ]);
          expect(figures?.paymentRate?.percent ?? NaN).toBe(
            Math.round((100 * inMonth.filter((bill) => bill.left === 0).length) / inMonth.length),
          );
          for (const categoryId of CATEGORIES) {
            expect(figures?.categories.find((each) => each.categoryId === categoryId)?.amount ?? 0).toBe(
              sum(own({ month: chosen, categoryId }), (bill) => bill.amount),
            );
          }
          expect(
            sections.map(({ totals }) => totals.find((total) => total.currency === currency)?.amount ?? 0),
          ).toEqual([
            left({ dueWindow: 'overdue' }),
            left({ dueWindow: 7 }),
            left({ partialOnly: true }),
            sum(
              own({ statuses: ['paid'] }).filter((bill) => bill.recent),
              (bill) => bill.paid,
            ),
          ]);
        }
        for (const section of sections)
          expect((await list(home, { filter: section.filter })).total).toBe(section.count);
        const days = (await home.household()).payments
          .map(({ paidOn }) => paidOn)
          .sort()
          .reverse();
        expect(statistics.recent.map(({ payment }) => payment.paidOn)).toEqual(days.slice(0, 10));
      }),
      { numRuns: 40 },
    ));
});
