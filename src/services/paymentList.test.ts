import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { openHome } from '../../test/support/home';
import { sumOf } from '../domain/collections';
import { ALL_TIME, PAYMENT_GROUPINGS, stepRange, usualRanges } from '../domain/search/paymentFilter';
import { paymentFilterSchema, paymentFilterValues } from '../domain/search/paymentFilterForm';
import { formatPeriod } from '../i18n/paymentFilter';
import { loadPaymentPage, loadPaymentTotals, loadRecentPayments } from './paymentList';

async function restored(bills) {
  const home = await openHome();
  await home.restore(backupOf(bills.map((bill) => ({ title: 'Gas', amount: 50, dueDate: '2026-06-01', ...bill }))));
  return home;
}

const day = fc.constantFrom('2025-12-31', '2026-01-01', '2026-06-15', '2026-12-31', '2027-01-01');
const categoryId = fc.constantFrom('rent', 'other');
const method = fc.constantFrom('card', 'cash');
const currency = fc.constantFrom('USD', 'EUR');
const company = fc.constantFrom('Müller', 'MÜLLER', `100% "O'Neil"`, 'gas');
const payment = fc.tuple(fc.integer({ min: 1, max: 40 }), day, fc.record({ method }));
const bill = fc.record({
  categoryId,
  currency,
  company: fc.option(company),
  paid: fc.array(payment, { maxLength: 5 }),
});
const filter = fc.record({ from: day, to: day, categoryId, method, currency, company }, { requiredKeys: [] });

it('pages through exactly the payments that a filter selects, and every grouping adds up to them', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(bill, { minLength: 8, maxLength: 20 }),
      fc.array(filter, { minLength: 5 }),
      async (bills, filters) => {
        const home = await restored(bills);
        const { payments } = await home.household();
        for (const wanted of [{}, ...filters].map((each) => ({ ...ALL_TIME, ...each }))) {
          const same = (field, value) => !wanted[field] || wanted[field].toLowerCase() === value.toLowerCase();
          const expected = payments
            .map((each) => ({ ...bills[Number(each.billId.slice(5))], ...each }))
            .filter((each) => each.paidOn >= wanted.from && each.paidOn <= wanted.to)
            .filter((each) =>
              ['categoryId', 'method', 'currency', 'company'].every((field) => same(field, each[field] ?? 'Gas')),
            )
            .sort((a, b) => a.paidOn.localeCompare(b.paidOn))
            .reverse();

          const listed = [];
          let page;
          do {
            page = await loadPaymentPage(home.ports, wanted, page?.next, 3);
            listed.push(...page.lines);
          } while (page.next);
          expect(listed.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));

          for (const by of [undefined, ...PAYMENT_GROUPINGS]) {
            const totals = await loadPaymentTotals(home.ports, wanted, by);
            const sums = (items) =>
              ['USD', 'EUR'].map((code) => sumOf(items, (each) => (each.currency === code ? each.amount : 0)));
            expect(sums(totals)).toEqual(sums(expected));
            expect(sumOf(totals, ({ count }) => count)).toBe(expected.length);
          }
        }
      },
    ),
    { numRuns: 10 },
  ));

it('joins the spellings of a company, and lets a bill without one go by its title', async () => {
  const home = await restored([
    { company: 'MÜLLER', paid: [[5, '2026-06-01']] },
    { company: 'Müller', paid: [[20, '2026-06-01']] },
    { company: 'Müller', currency: 'EUR', paid: [[90, '2026-06-01']] },
    { paid: [[7, '2026-06-01']] },
  ]);
  expect(await loadPaymentTotals(home.ports, ALL_TIME, 'company')).toEqual([
    { key: 'Müller', currency: 'USD', amount: 2500, count: 2 },
    { key: 'Gas', currency: 'USD', amount: 700, count: 1 },
    { key: 'Müller', currency: 'EUR', amount: 9000, count: 1 },
  ]);
});

it('gives the last ten payments by the day they were paid', async () => {
  const days = Array.from({ length: 12 }, (_, index) => `2026-06-${22 - index}`);
  const home = await restored([{ paid: days.map((each) => [1, each]) }]);
  expect((await loadRecentPayments(home.ports)).map(({ paidOn }) => paidOn)).toEqual(days.slice(0, 10));
});

describe('a period', () => {
  const TODAY = '2028-02-29';
  const typed = (changes) =>
    paymentFilterSchema(TODAY).safeParse({ ...paymentFilterValues(ALL_TIME, TODAY), ...changes });

  it('is named with its year, and steps by its own length', () => {
    const { thisMonth, lastYear, twelveMonths } = usualRanges(TODAY);
    expect([stepRange(thisMonth, -2), stepRange(lastYear, -1), twelveMonths, ALL_TIME].map(formatPeriod)).toEqual([
      'December 2027',
      '2026',
      'Mar 1, 2027 to Feb 29, 2028',
      'All time',
    ]);
  });

  it('comes through the filter form unchanged', () => {
    for (const range of [...Object.values(usualRanges(TODAY)), { from: '2026-04-06', to: '2027-04-05' }]) {
      const given = { ...range, company: 'Acme', method: 'cash' };
      expect(typed(paymentFilterValues(given, TODAY)).data).toEqual(given);
    }
  });

  it.each([
    [{ from: '2027-05-02', to: '2027-05-01' }, 'to', 'paymentList.endsEarly'],
    [{ from: '' }, 'from', 'input.dateInvalid'],
    [{ to: '2027-02-30' }, 'to', 'input.dateInvalid'],
  ])('of %o is refused beside its field', (days, name, code) => {
    expect(typed({ period: 'custom', ...days }).error.issues).toMatchObject([{ path: [name], params: { code } }]);
  });
});
