import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { openHome } from '../../test/support/home';
import { ENTERED_ON, enterHousehold } from '../../test/support/household';
import { wholeList } from '../../test/support/listShortcuts';
import { driverOf, openMemory, rowsOf } from '../../test/support/sqlite';
import { dueReader } from '../data/dues';
import { addDays, atLocalTime, monthSpan } from '../domain/calendar/days';
import { sumOf } from '../domain/collections';
import { STATUSES } from '../domain/records';
import { costOf } from '../domain/search/listing';
import { listItems } from '../features/list/listItems';
import { loadListPage, loadOpenUntil } from './billList';
import { setSeriesEnd } from './series';

async function household() {
  const home = await openHome({ today: ENTERED_ON });
  return { home, ids: await enterHousehold(home) };
}

/** Each heading and row with its amounts. */
async function lines(home, asked) {
  const { pages, request } = await wholeList(home, asked);
  return listItems(pages, request, home.today()).map((item) =>
    item.kind === 'bill'
      ? `${item.row.source.title} ${item.row.remaining || item.row.amount}`
      : `${item.kind === 'rest' ? `${item.count} ${item.of}` : item.month} ${item.totals.map(({ amount }) => amount)}`,
  );
}

describe('a household of 15 bills', () => {
  it('has month totals that count instalments and expected periods, and rows that add up to them', async () => {
    const shown = await lines((await household()).home, { view: 'open', pageSize: 4 });
    expect(shown.slice(0, 4)).toEqual(['2027-01 247068', 'Gym 2400', 'Car loan 31255', 'Dentist 15000']);
    expect(shown.slice(13, 19)).toEqual([
      '3 expected 44400',
      '2027-02 383462',
      'Music 1099',
      'Car insurance 61800',
      '1 instalments 15000',
      '14 expected 305563',
    ]);
  });

  it('ends a date filter with what is only expected, and shows the instalment of those days', async () => {
    const { home } = await household();
    expect(await lines(home, { filter: { month: '2027-02' } })).toEqual([
      '2027-02 383462',
      'Music 1099',
      'Dentist 15000',
      'Car insurance 61800',
      '14 expected 305563',
    ]);
    expect(await lines(home, { filter: { month: '2028-02', categoryId: 'rent' } })).toEqual([
      '2028-02 145000',
      '2 expected 145000',
    ]);
    expect(await lines(home, { filter: { month: '2027-04' }, typed: 'water' })).toEqual([
      '2027-04 14275',
      '1 expected 14275',
    ]);
    expect((await wholeList(home, { filter: { dueWindow: 30 } })).summary).toMatchObject({
      kind: 'toPay',
      count: 13,
      totals: [{ count: 19, remaining: 344067, overdue: 0 }],
    });
  });

  it.each([{ dueWindow: 'overdue' }, { statuses: ['overdue'] }])(
    'gives only the late instalments for %j',
    async (filter) => {
      const { home } = await household();
      await home.travelTo('2027-03-20');
      expect((await wholeList(home, { filter })).summary).toMatchObject({
        kind: 'overdue',
        count: 14,
        totals: [{ count: 16, remaining: 546225, overdue: 546225 }],
      });
      expect(await lines(home, { filter, typed: 'dentist' })).toEqual([
        '2027-01 15000',
        'Dentist 15000',
        '2027-02 15000',
        '1 instalments 15000',
        '2027-03 15000',
        '1 instalments 15000',
      ]);
      expect((await wholeList(home, { filter, typed: 'dentist' })).rows).toMatchObject([{ overdue: 45000 }]);
      const open = await wholeList(home, { view: 'open' });
      expect(open.summary.totals[0].overdue).toBe(546225);
      expect(await loadOpenUntil(home.ports, open.request, '2027-03-19', home.today())).toHaveLength(14);
    },
  );

  it('filters by every kind of schedule, and by series', async () => {
    const { home, ids } = await household();
    const titles = async (filter) => (await wholeList(home, { filter })).titles;
    expect(await titles({ recurrence: 'weekly' })).toEqual(['Daycare']);
    expect(await titles({ recurrence: 'every 2 weeks' })).toEqual(['Gym']);
    expect(await titles({ recurrence: 'every 3 months' })).toEqual(['Water']);
    expect(await titles({ recurrence: 'custom' })).toEqual(['Rent', 'Bins', 'Car insurance']);
    expect(await titles({ recurrence: 'none' })).toEqual(['Dentist']);
    await home.pay(ids.Rent, 72500);
    const { seriesId } = await home.bill(ids.Rent);
    expect(await lines(home, { filter: { seriesId } })).toEqual([
      '2027-01 72500',
      'Rent 72500',
      '2027-02 145000',
      'Rent 72500',
      '1 expected 72500',
    ]);
  });

  it('lists each series once, ended ones last and in no total', async () => {
    const { home, ids } = await household();
    const before = await wholeList(home, { view: 'recurring', pageSize: 3 });
    expect(before.titles).toEqual(
      Object.keys(ids)
        .filter((title) => title !== 'Dentist')
        .sort(),
    );
    expect(before.summary).toMatchObject({ count: 14, totals: [{ perYear: 3993823, perMonth: 332818 }] });
    await setSeriesEnd(home.ports, (await home.bill(ids.Bins)).seriesId, { endDate: '2027-01-28', endCount: null });
    expect((await wholeList(home, { view: 'recurring' })).summary).toEqual(before.summary);
    await home.travelTo('2027-01-28');
    const after = await wholeList(home, { view: 'recurring', pageSize: 3 });
    expect(after.titles).toEqual([...before.titles.slice(1), 'Bins']);
    expect(after.summary.totals[0].perYear).toBe(3993823 - 6 * 5730);
    expect(
      (await wholeList(home, { view: 'recurring', typed: 'car', filter: { categoryId: 'insurance' } })).titles,
    ).toEqual(['Car insurance']);
  });
});

it.each([
  ['weekly', 21000, 91000, 1092000],
  ['every 2 weeks', 2400, 5200, 62400],
  ['monthly on 1 and 15', 72500, 145000, 1740000],
  ['every 3 months', 14275, 4758, 57100],
  ['every 2 years', 9999, 417, 5000],
])('a %s bill of %i costs %i a month and %i a year', (recurrence, amount, perMonth, perYear) => {
  expect(costOf({ recurrence, amount })).toMatchObject({ perMonth, perYear });
});

const HISTORY = backupOf(
  Array.from({ length: 200 }, (_, index) => ({
    title: `Bill ${index}`,
    amount: 1,
    dueDate: addDays('2027-01-06', index - 198),
    paid: index > 0 && index < 198 ? [[1, addDays('2027-01-06', index - 198)]] : [],
  })),
);

it('keeps paid history out of Open however old an open bill is, and starts Paid at the newest', async () => {
  const home = await openHome();
  await home.restore(HISTORY);
  expect((await wholeList(home, { view: 'open' })).titles).toEqual(['Bill 0', 'Bill 198', 'Bill 199']);
  const paid = await wholeList(home, { view: 'paid' });
  expect(paid.titles).toEqual(Array.from({ length: 197 }, (_, index) => `Bill ${197 - index}`));
  expect(paid.summary).toMatchObject({ kind: 'recentlyPaid', count: 197, totals: [{ amount: 3000 }] });
});

it.each(['open', 'paid', 'all'])(
  'reads the pages of "%s" from an index, without sorting or scanning the bills',
  async (view) => {
    const statements = [];
    const sqlite = await openMemory();
    const driver = driverOf(sqlite);
    const all = (source, params) => statements.push([source, params]) && driver.all(source, params);
    const home = await openHome({ driver: { ...driver, all } });
    await home.restore(HISTORY);
    statements.length = 0;
    const request = { view, filter: {}, words: [], forgiving: false };
    const size = view === 'open' ? 2 : undefined;
    const { next } = await loadListPage(home.ports, request, home.today(), null, size);
    await loadListPage(home.ports, request, home.today(), next, size);
    const steps = statements.flatMap(([source, params]) =>
      rowsOf(sqlite, `EXPLAIN QUERY PLAN ${source}`, params).map(({ detail }) => detail),
    );
    expect(steps.filter((step) => /^SCAN bills$|FOR .*ORDER BY/.test(step))).toEqual([]);
    if (view === 'open') expect(steps.filter((step) => /bills_in_order/.test(step))).toEqual([]);
  },
);

it('judges overdue by the date when the stored status is out of date', async () => {
  const home = await openHome();
  await home.add({ title: 'Late', dueDate: '2027-01-08' });
  await home.add({ title: 'Coming', dueDate: '2027-01-20' });
  home.ports.clock = atLocalTime('2027-01-10', '10:00');
  const titles = async (filter) => (await wholeList(home, { filter })).titles;
  expect((await home.bills()).map(({ status }) => status)).toEqual(['unpaid', 'unpaid']);
  expect(await titles({ dueWindow: 'overdue' })).toEqual(['Late']);
  expect(await titles({ statuses: ['paid', 'overdue'] })).toEqual(['Late']);
  expect(await titles({ statuses: ['unpaid'] })).toEqual(['Coming']);
});

describe('against a naive reference', () => {
  const TODAY = '2027-01-06';
  const category = fc.constantFrom('rent', 'utilities', 'other');
  const currency = fc.constantFrom('USD', 'EUR');
  const day = fc.oneof(fc.integer({ min: -45, max: 45 }), fc.constantFrom(-1, 0, 7, 8, 14, 30, 31));
  const bills = fc.array(
    fc.record({
      days: fc.oneof(fc.tuple(day), fc.uniqueArray(day, { minLength: 1, maxLength: 3 })),
      each: fc.integer({ min: 1, max: 6 }),
      paid: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 9 })),
      categoryId: category,
      currency,
    }),
    { maxLength: 30, size: 'max' },
  );
  const sometimes = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, arbitrary);
  const asked = fc.record({
    view: fc.constantFrom('open', 'paid', 'all'),
    typed: fc.constantFrom('', '', 'rent'),
    pageSize: fc.constantFrom(1, 3, 50),
    filter: fc.record({
      statuses: sometimes(fc.subarray([...STATUSES])),
      categoryId: sometimes(category),
      currency: sometimes(currency),
      month: sometimes(fc.constantFrom('2026-12', '2027-01', '2027-02')),
      minAmount: sometimes(fc.constantFrom(200, 500)),
      maxAmount: sometimes(fc.constantFrom(500, 800)),
      partialOnly: sometimes(fc.boolean()),
      dueWindow: sometimes(fc.constantFrom('overdue', 7, 14, 30)),
    }),
  });

  async function load(generated) {
    const home = await openHome();
    const naive = [];
    for (const { days, each, paid, ...bill } of generated) {
      const parts = [...days]
        .sort((a, b) => a - b)
        .map((offset, index) => ({
          day: addDays(TODAY, offset),
          amount: each * 100,
          left: Math.min(each, Math.max(0, each * (index + 1) - paid)) * 100,
        }));
      const amount = each * 100 * parts.length;
      const instalments = parts.length > 1 ? parts : [];
      const id = await home.add({
        amount,
        instalments,
        dueDate: parts[0].day,
        currency: bill.currency,
        category: bill.categoryId,
      });
      if (paid > 0) await home.pay(id, paid * 100, { surplus: 'overpay' });
      const next = parts.find(({ left }) => left > 0);
      const status = !next ? 'paid' : next.day < TODAY ? 'overdue' : paid > 0 ? 'partial' : 'unpaid';
      naive.push({ ...bill, id, amount, paid, parts, status });
    }
    return { home, naive };
  }

  /** The parts of a bill that count. */
  function counted(bill, { view, filter }) {
    const { statuses = [], month = '', minAmount = 0, maxAmount = Infinity, partialOnly, dueWindow } = filter;
    const isOpen = view === 'open' || partialOnly || dueWindow || (statuses.length > 0 && !statuses.includes('paid'));
    const passes =
      (view !== 'paid' || bill.status === 'paid') &&
      (statuses.length === 0 || statuses.includes(bill.status)) &&
      ['categoryId', 'currency'].every((name) => bill[name] === (filter[name] ?? bill[name])) &&
      bill.amount >= minAmount &&
      bill.amount <= maxAmount &&
      (!partialOnly || bill.paid > 0);
    return bill.parts.filter(
      (part) =>
        passes &&
        (!isOpen || part.left > 0) &&
        part.day.startsWith(month) &&
        ((dueWindow !== 'overdue' && String(statuses) !== 'overdue') || part.day < TODAY) &&
        (typeof dueWindow !== 'number' || (part.day >= TODAY && part.day <= addDays(TODAY, dueWindow))),
    );
  }

  it(
    'every view and filter gives each bill once, in order, with the right totals, at any page size',
    () =>
      fc.assert(
        fc.asyncProperty(bills, fc.array(asked, { minLength: 12, maxLength: 12 }), async (generated, requests) => {
          const { home, naive } = await load(generated);
          for (const request of requests) {
            const { rows, pages, summary } = await wholeList(home, request);
            const wanted = naive.filter((bill) => counted(bill, request).length > 0);
            expect(rows.map(({ source }) => source.id).sort()).toEqual(wanted.map(({ id }) => id).sort());
            expect(summary.count).toBe(wanted.length);
            const days = rows.map((row) => row.day);
            expect(request.view === 'paid' ? [...days].reverse() : days).toEqual([...days].sort());
            for (const total of pages.flatMap(({ months }) => months)) {
              const parts = wanted
                .filter((bill) => bill.currency === total.currency)
                .flatMap((bill) => counted(bill, request))
                .filter((part) => part.day.startsWith(total.key));
              expect([total.amount, total.remaining]).toEqual([
                sumOf(parts, ({ amount }) => amount),
                sumOf(parts, ({ left }) => left),
              ]);
              const isOwn = (month, currency) => month === total.key && currency === total.currency;
              const under = [
                ...rows.filter(({ day, source }) => isOwn(day.slice(0, 7), source.currency)),
                pages.flatMap(({ otherParts }) => otherParts).find(({ key, currency }) => isOwn(key, currency)),
              ];
              expect(sumOf(under, (line) => line?.amount ?? 0)).toBe(total.amount);
              expect(sumOf(under, (line) => line?.remaining ?? 0)).toBe(total.remaining);
            }
          }
          for (const total of (await wholeList(home, { pageSize: 3 })).pages.flatMap(({ months }) => months)) {
            const span = monthSpan(total.key);
            expect(await home.ports.db.read((sql) => dueReader(sql, span, TODAY).totals(span, 'month'))).toContainEqual(
              total,
            );
          }
        }),
        { numRuns: 20 },
      ),
    60_000,
  );
});
