import * as fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { ENTERED_ON, enterHousehold } from '../../test/support/household';
import { addMonths } from '../domain/calendar/days';
import { sumOf } from '../domain/collections';
import { averageMonth, chartedMonths } from '../domain/statistics/months';
import { breakDown, percentShares } from '../domain/statistics/shares';
import { loadPriceRises, loadStatistics } from './statistics';

let home;
beforeEach(async () => {
  home = await openHome({ today: ENTERED_ON });
});

const currenciesOf = async (month) => (await loadStatistics(home.ports, month, home.today())).currencies;
const figuresOf = async (month) => (await currenciesOf(month))[0];

describe('the sample household', () => {
  it('has the figures that were worked out apart from the app', async () => {
    await enterHousehold(home);
    expect(await figuresOf('2027-01')).toMatchObject({
      overdue: { count: 0, remaining: 0 },
      upcoming: { count: 19, remaining: 344067 },
      total: { count: 15, amount: 247068 },
      year: { count: 200, amount: 3829184 },
      comparisons: [{ month: '2027-02', difference: 247068 - 383462 }],
    });
    expect(await figuresOf('2027-02')).toMatchObject({
      total: { count: 17, amount: 383462 },
      year: { count: 200, amount: 3829184 },
      comparisons: [{ month: '2027-01', difference: 383462 - 247068 }],
    });

    await home.travelTo('2027-03-20');
    expect(await figuresOf('2027-02')).toMatchObject({
      overdue: { count: 16, remaining: 546225 },
      total: { count: 17, amount: 383462, expected: 0 },
      year: { count: 200, amount: 3829184 },
    });
  });

  it('splits a month into categories that add up to it, expected periods included', async () => {
    await enterHousehold(home);
    const { categories } = await figuresOf('2027-02');
    expect(sumOf(categories, ({ amount }) => amount)).toBe(383462);
    expect(categories.find(({ key }) => key === 'rent').amount).toBe(145000);
    expect(categories.find(({ key }) => key === 'medical').amount).toBe(15000);
  });
});

describe('monthly pressure and payment rate', () => {
  it('leave out expected periods, which stand beside them in the total', async () => {
    await home.pay(await home.add({ amount: 10000, dueDate: '2027-01-10', recurrence: 'weekly' }), 10000);
    await home.pay(await home.add({ amount: 20000 }), 5000);
    expect(await figuresOf('2027-01')).toMatchObject({
      pressure: { remaining: 25000, billed: 40000, percent: 63 },
      paymentRate: { paid: 1, count: 3, percent: 33 },
      total: { count: 5, amount: 60000, expected: 20000 },
    });
    expect(await figuresOf('2027-02')).toMatchObject({ pressure: null, paymentRate: null, total: { amount: 40000 } });
  });

  it('are missing for a month without bills, and go by balances while the chart goes by amounts', async () => {
    await home.pay(await home.add({ amount: 12000, category: 'Rent' }), 3000);
    expect(await figuresOf('2027-02')).toMatchObject({ pressure: null, paymentRate: null, categories: [] });
    expect(await figuresOf('2027-01')).toMatchObject({
      pressure: { remaining: 9000, percent: 75 },
      paymentRate: { percent: 0 },
      categories: [{ key: 'rent', amount: 12000 }],
    });
  });

  it('are given for 100 EUR and for 5 RON, and never for both together', async () => {
    await home.add({ amount: 10000, currency: 'EUR' });
    await home.add({ amount: 500, currency: 'RON' });
    expect((await currenciesOf('2027-01')).map(({ pressure }) => pressure.remaining)).toEqual([10000, 500]);
  });

  it('count an instalment in its own month', async () => {
    const instalments = ['2027-01-10', '2027-02-10', '2027-03-10'].map((day) => ({ day, amount: 10000 }));
    await home.pay(await home.add({ amount: 30000, dueDate: '2027-01-10', instalments }), 12500);
    expect(await figuresOf('2027-01')).toMatchObject({ pressure: { remaining: 0 }, paymentRate: { percent: 100 } });
    expect(await figuresOf('2027-02')).toMatchObject({
      pressure: { remaining: 7500, billed: 10000, percent: 75 },
      paymentRate: { percent: 0 },
    });
  });
});

describe('the figures', () => {
  it('keep currencies apart, with the household’s own first, however old a debt is', async () => {
    await home.add({ amount: 500, currency: 'EUR', dueDate: '2019-05-01' });
    await home.add({ amount: 700 });
    expect(await currenciesOf('2027-01')).toMatchObject([
      { currency: 'USD', total: { amount: 700 }, overdue: { remaining: 0 } },
      { currency: 'EUR', total: { amount: 0 }, overdue: { remaining: 500 }, categories: [] },
    ]);
  });

  it('follow a change to a month that was added up already', async () => {
    const id = await home.add({ amount: 700, dueDate: '2026-12-05' });
    await figuresOf('2027-01');
    await home.edit(id, { amount: 900 });
    expect((await figuresOf('2027-01')).trend[11]).toMatchObject({ key: '2026-12', amount: 900 });
  });

  it('compare a month with the one before and with a year earlier, also off the chart', async () => {
    await home.add({ amount: 500, dueDate: '2025-01-05' });
    await home.add({ amount: 900, dueDate: '2025-12-05' });
    await home.add({ amount: 700, dueDate: '2026-01-05' });
    expect((await figuresOf('2026-01')).comparisons).toEqual([
      { month: '2025-12', difference: -200 },
      { month: '2025-01', difference: 200 },
    ]);
  });

  it('average the months from the first bill to the last', async () => {
    await home.add({ amount: 600, dueDate: '2026-11-05' });
    expect(averageMonth((await figuresOf('2027-01')).trend)).toBeNull();
    await home.add({ amount: 300 });
    expect(averageMonth((await figuresOf('2027-01')).trend)).toEqual({ amount: 300, currency: 'USD' });
    expect(averageMonth((await figuresOf('2040-01')).trend)).toBeNull();
  });
});

it('charts twelve months back and six ahead, and always the chosen one', () => {
  for (let away = -60; away <= 60; away += 1) {
    const months = chartedMonths(addMonths('2027-03', away), '2027-03');
    expect(months).toHaveLength(19);
    expect(months).toContain(addMonths('2027-03', away));
    expect(months[0] === '2026-03').toBe(away >= -12 && away <= 6);
  }
});

describe('shares', () => {
  it('add up to 100% where rounding each would give more or less', () => {
    expect(percentShares([100, 100, 100, 100, 100, 100])).toEqual([17, 17, 17, 17, 16, 16]);
    expect(percentShares([1000000, 1, 1, 1])).toEqual([100, 0, 0, 0]);
    expect(percentShares([333, 333, 334])).toEqual([33, 33, 34]);
  });

  it('add up to 100% and to the total on any number of lines, each within a point of the truth', () => {
    const amounts = fc.array(fc.integer({ min: 1, max: 999_999_999_000 }), { minLength: 1, maxLength: 40 });
    fc.assert(
      fc.property(amounts, fc.integer({ min: 2, max: 12 }), (given, most) => {
        const { largest, rest } = breakDown(
          given.map((amount, key) => ({ key: String(key), amount })),
          most,
        );
        const [lines, total] = [rest ? [...largest, rest] : largest, sumOf(given, (amount) => amount)];
        expect(lines).toHaveLength(Math.min(most, given.length));
        expect(sumOf(lines, ({ percent }) => percent)).toBe(100);
        expect(sumOf(lines, ({ amount }) => amount)).toBe(total);
        for (const { amount, percent } of lines) expect(Math.abs(percent - (100 * amount) / total)).toBeLessThan(1);
      }),
    );
  });
});

describe('price rises', () => {
  const rises = () => loadPriceRises(home.ports, home.today());

  /** A monthly series from January 2027, paid on the 10th. `changes` edits the bill of that index first. */
  async function liveThrough(months, fields, changes = {}) {
    let id = await home.add({ amount: 90000, dueDate: '2027-01-10', recurrence: 'monthly', ...fields });
    for (let index = 0; index < months; index += 1) {
      await home.travelTo(`${addMonths('2027-01', index)}-10`);
      if (changes[index]) await home.edit(id, changes[index][0], { scope: changes[index][1], removal: true });
      await home.pay(id, (await home.bill(id)).amount);
      id = (await home.bill(id)).nextBillId;
    }
    return id;
  }

  it('give the old and new price, since when, and the cost over a year', async () => {
    await liveThrough(6, {}, { 3: [{ amount: 94500 }, 'later'] });
    expect(await rises()).toMatchObject([{ from: 90000, to: 94500, since: '2027-04-10', percent: 5, perYear: 54000 }]);
  });

  it('are not hidden by a late fee just a year ago', async () => {
    await liveThrough(15, {}, { 2: [{ amount: 95000 }, 'this'], 9: [{ amount: 94500 }, 'later'] });
    expect(await rises()).toMatchObject([{ from: 90000, to: 94500, since: '2027-10-10' }]);
  });

  it('include one that starts with the next bill', async () => {
    await home.edit(await liveThrough(2), { amount: 91000 }, { scope: 'later' });
    expect(await rises()).toMatchObject([{ from: 90000, to: 91000, since: '2027-03-10' }]);
  });

  it.each([
    ['a late fee', 4, { 3: [{ amount: 95000 }, 'this'] }],
    ['one cheap bill', 6, { 2: [{ amount: 30000 }, 'this'] }],
    ['one cheap bill just a year ago', 15, { 2: [{ amount: 30000 }, 'this'] }],
    ['a cut', 4, { 2: [{ amount: 80000 }, 'later'] }],
    ['a rise more than a year old', 16, { 2: [{ amount: 95000 }, 'later'] }],
    ['a move to another currency', 4, { 2: [{ amount: 990000, currency: 'SEK' }, 'later'] }],
    ['a move to paying yearly', 3, { 2: [{ amount: 990000, recurrence: 'yearly' }, 'later'] }],
  ])('leave out %s', async (_, months, changes) => {
    await liveThrough(months, {}, changes);
    expect(new Set((await home.bills()).map(({ amount }) => amount)).size).toBe(2);
    expect(await rises()).toEqual([]);
  });

  it.each([
    [100, []],
    [103, []],
    [110, [{ from: 16000, to: 17600, percent: 10, since: null }]],
  ])('hold a varying amount at %i%% against the same months a year before', async (level, found) => {
    const seasons = [180, 160, 140, 100, 80, 60, 60, 60, 80, 100, 140, 170];
    const amountAt = (index) => seasons[index % 12] * (index < 12 ? 100 : level);
    await liveThrough(
      15,
      { amountVaries: true },
      Array.from({ length: 15 }, (_, index) => [{ amount: amountAt(index) }, 'this']),
    );
    expect(await rises()).toMatchObject(found);
  });
});
