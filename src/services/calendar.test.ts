import { beforeEach, describe, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { ENTERED_ON, enterHousehold, PAYDAY } from '../../test/support/household';
import { markDays, weeksOf } from '../domain/calendar/monthGrid';
import { loadDues, loadMonth, loadPayPeriods } from './calendar';
import { deletePayday, savePayday } from './paydays';

let home, ids;
beforeEach(async () => {
  home = await openHome({ today: ENTERED_ON });
  ids = await enterHousehold(home);
  await savePayday(home.ports, PAYDAY);
});

const month = (which, day = null) => loadMonth(home.ports, which, day, home.today());
const periods = (count) => loadPayPeriods(home.ports, count, home.today());
const dues = (query, limit = 500) => loadDues(home.ports, query, limit, home.today());
const titles = (page) => page.dues.map(({ source }) => source.title);

describe('a month', () => {
  it('totals bills, instalments and expected periods', async () => {
    expect((await month('2027-01')).totals).toMatchObject([{ count: 15, amount: 247068 }]);
    expect((await month('2027-02')).totals).toMatchObject([{ count: 17, amount: 383462 }]);
  });

  it('keeps its total as its bills are made and paid', async () => {
    await home.travelTo('2027-03-20');
    expect((await month('2027-02')).totals).toMatchObject([{ count: 17, amount: 383462, expected: 0 }]);
  });

  it('shows today, the chosen day, or the first day with a bill', async () => {
    expect((await month('2027-01')).chosen).toMatchObject({ day: ENTERED_ON, dues: [] });
    expect((await month('2026-12')).chosen).toMatchObject({ day: '2026-12-01', dues: [] });
    expect((await month('2027-02')).chosen).toMatchObject({ day: '2027-02-01', count: 2 });
    const { chosen } = await month('2027-01', '2027-01-15');
    expect([titles(chosen), chosen.paydays]).toEqual([['Rent'], [PAYDAY]]);
  });

  it('marks what is paid, open, overdue and expected, and paydays', async () => {
    await home.travelTo('2027-01-19');
    const { byDay, payDates } = await month('2027-01');
    const marks = (day) => markDays(byDay, payDates, home.today()).get(day)?.marks;
    expect(['14', '15', '18', '22', '29'].map((date) => marks(`2027-01-${date}`))).toEqual([
      undefined,
      ['overdue', 'payday'],
      ['overdue', 'paid'],
      ['open'],
      ['payday'],
    ]);
    expect(markDays((await month('2027-02')).byDay, [], home.today()).get('2027-02-15')).toEqual({
      count: 2,
      marks: ['expected'],
    });
  });

  it("starts its weeks on the locale's first weekday", () => {
    expect([0, 1, 6].map((first) => weeksOf('2027-02', first)[0][0])).toEqual([
      '2027-01-31',
      '2027-02-01',
      '2027-01-30',
    ]);
    expect([weeksOf('2027-02', 1).length, weeksOf('2027-01', 0).length]).toEqual([4, 6]);
    expect(weeksOf('1969-07', 0)[3][0]).toBe('1969-07-20');
  });
});

describe('the dues behind a total', () => {
  it('counts them all, and hands over only the first', async () => {
    const year = await dues({ from: '2027-01-01', to: '2027-12-31' }, 3);
    expect(year.totals).toMatchObject([{ count: 200, amount: 3829184 }]);
    expect(titles(year)).toEqual(['Gym', 'Car loan', 'Dentist']);
    const upcoming = await dues({ from: ENTERED_ON, to: '2027-02-06', openOnly: true });
    expect(upcoming.totals).toMatchObject([{ count: 19, remaining: 344067 }]);
  });

  it('narrows to a currency, a category or a series', async () => {
    await home.add({ title: 'Holiday flat', currency: 'EUR', category: 'Rent' });
    const january = { from: '2027-01-01', to: '2027-01-31' };
    expect(titles(await dues({ ...january, currency: 'EUR' }))).toEqual(['Holiday flat']);
    expect(titles(await dues({ ...january, currency: 'USD', categoryId: 'rent' }))).toEqual(['Rent']);
    expect(titles(await dues({ ...january, seriesId: (await home.bill(ids.Gym)).seriesId }))).toEqual(['Gym', 'Gym']);
  });
});

describe('pay periods', () => {
  it('run from one payday to the day before the next, with what is left of the pay', async () => {
    expect((await periods(2)).periods).toMatchObject([
      { from: ENTERED_ON, to: '2027-01-14', totals: [{ amount: 76154 }], pay: [] },
      { from: '2027-01-15', to: '2027-01-28', count: 9, totals: [{ amount: 156639 }], pay: [{ left: 53361 }] },
    ]);
  });

  it('start with the one that holds today, and name what is owed from before it', async () => {
    await home.travelTo('2027-01-26');
    await home.pay(ids.Rent, 72500);
    expect(await periods(1)).toMatchObject({
      periods: [{ from: '2027-01-15', pay: [{ left: 53361 }] }],
      earlier: { totals: [{ remaining: 15000 }] },
    });
  });

  it('add up pay that comes on one day, and split at every payday', async () => {
    await savePayday(home.ports, { ...PAYDAY, id: 'benefit', amount: 10000, recurrence: 'weekly' });
    expect((await periods(3)).periods.slice(1)).toMatchObject([
      { from: '2027-01-15', to: '2027-01-21', pay: [{ pay: 220000, left: 116860 }] },
      { from: '2027-01-22', to: '2027-01-28', pay: [{ pay: 10000, left: -43499 }] },
    ]);
  });

  it('take only bills in its currency from the pay, and nothing from pay that is not all known', async () => {
    await home.add({ currency: 'EUR', dueDate: '2027-01-20' });
    expect((await periods(2)).periods[1].pay).toMatchObject([{ currency: 'USD', left: 53361 }]);
    await savePayday(home.ports, { ...PAYDAY, id: 'tips', amount: null });
    expect((await periods(2)).periods[1].pay).toEqual([]);
  });

  it('show what is still to pay when their bills do not all fit', async () => {
    for (let count = 0; count < 12; count += 1) await home.pay(await home.add({ dueDate: ENTERED_ON }), 12000);
    const [first] = (await periods(1)).periods;
    expect([first.count, ...titles(first)]).toEqual([17, 'Gym', 'Car loan', 'Dentist', 'Daycare', 'Internet']);
  });

  it('need a payday', async () => {
    await deletePayday(home.ports, PAYDAY.id);
    expect((await periods(3)).periods).toEqual([]);
  });
});
