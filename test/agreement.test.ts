import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, addMonths, FIRST_DAY, monthOf, monthSpan } from '../src/domain/calendar/days';
import { datesBetween, scheduleFrom } from '../src/domain/series/schedule';
import { loadDues, loadMonth, loadPayPeriods } from '../src/services/calendar';
import { savePayday } from '../src/services/paydays';
import { loadStatistics } from '../src/services/statistics';
import { openHome } from './support/home';
import { wholeList } from './support/listShortcuts';

const START = '2027-01-07';
const CURRENCIES = ['USD', 'EUR'];
const REPEATS = ['weekly', 'every 2 weeks', 'every 10 days', 'monthly', 'every 3 months', 'monthly on 1 and 15'];

const dayWithin = (days) => fc.nat(days).map((count) => addDays(START, count));

const bill = fc
  .record({
    amount: fc.integer({ min: 1, max: 500 }).map((units) => units * 60),
    currency: fc.constantFrom(...CURRENCIES),
    dueDate: dayWithin(60),
    recurrence: fc.constantFrom('none', 'none', 'none', ...REPEATS),
    autopay: fc.boolean(),
    parts: fc.constantFrom(0, 0, 3, 6),
  })
  .map(({ parts, ...fields }) => ({
    ...fields,
    instalments: Array.from({ length: fields.recurrence === 'none' ? parts : 0 }, (_, index) => ({
      day: addDays(fields.dueDate, index * 6),
      amount: fields.amount / parts,
    })),
  }));

const story = fc.record({
  bills: fc.array(bill, { minLength: 3, maxLength: 10 }),
  paydays: fc.array(fc.tuple(dayWithin(30), fc.constantFrom(...REPEATS)), { maxLength: 2 }),
  today: dayWithin(150),
  payments: fc.array(fc.tuple(fc.nat(), fc.constantFrom(0.3, 1)), { maxLength: 6 }),
  monthsOn: fc.integer({ min: -2, max: 4 }),
  ends: fc.tuple(dayWithin(300), dayWithin(300)),
});

function byCurrency(items, figure) {
  const sum = (currency) => items.reduce((total, item) => total + (item.currency === currency ? item[figure] : 0), 0);
  return Object.fromEntries(CURRENCIES.map((currency) => [currency, sum(currency)]));
}

/** Every due, from what was typed and what was paid, without the app's own source of dues. */
async function play({ bills, paydays, today, payments }) {
  const home = await openHome({ today: START });
  for (const [index, fields] of bills.entries()) await home.add({ ...fields, title: `Bill ${index}` });
  for (const [index, [anchor, repeat]] of paydays.entries())
    await savePayday(home.ports, {
      id: `pay-${index}`,
      name: 'Pay',
      amount: 100000,
      currency: 'USD',
      ...scheduleFrom(anchor, repeat),
    });
  await home.travelTo(today);
  for (const [which, share] of payments) {
    const open = (await home.bills()).filter(({ remaining }) => remaining > 0);
    const chosen = open[which % open.length];
    if (chosen) await home.pay(chosen.id, Math.ceil(chosen.remaining * share));
  }

  const stored = await home.bills();
  const dues = bills.flatMap(({ amount, currency, dueDate, recurrence, instalments }, index) => {
    const own = stored.filter(({ title }) => title === `Bill ${index}`);
    const due = (day, whole, paid) => ({
      day,
      currency,
      amount: whole,
      remaining: whole - Math.min(whole, Math.max(paid, 0)),
    });
    if (instalments.length > 0)
      return instalments.map((part, at) => due(part.day, part.amount, own[0].paidAmount - at * part.amount));
    const days =
      recurrence === 'none'
        ? [dueDate]
        : datesBetween(scheduleFrom(dueDate, recurrence), { from: START, to: '2028-12-31' });
    return days.map((day) => due(day, amount, own.find((each) => each.dueDate === day)?.paidAmount ?? 0));
  });
  const truth = ({ from, to }, figure) =>
    byCurrency(
      dues.filter(({ day }) => day >= from && day <= to),
      figure,
    );
  return { home, truth };
}

it('Home, Calendar, pay periods, the list and Statistics agree on any range, per currency', async () => {
  await fc.assert(
    fc.asyncProperty(story, async (told) => {
      const { home, truth } = await play(told);
      const { ports } = home;
      const { today } = told;
      function check(screen, range, totals, figures = ['amount', 'remaining']) {
        for (const figure of figures)
          expect(byCurrency(totals, figure), `${screen}: ${figure}`).toEqual(truth(range, figure));
      }
      const checkOpen = (screen, range, totals) => check(screen, range, totals, ['remaining']);
      const listed = async (filter) => (await wholeList(home, { filter })).summary.totals;

      const month = addMonths(monthOf(today), told.monthsOn);
      const { currencies } = await loadStatistics(ports, month, today);
      const statistics = (name) => currencies.flatMap((figures) => figures[name]);
      const { outlook, sections, nextUp, toConfirm, autopaid } = await home.overview();
      const section = (index) =>
        sections[index].totals.map(({ currency, amount }) => ({ currency, remaining: amount }));

      const past = { from: FIRST_DAY, to: addDays(today, -1) };
      checkOpen('Home, overdue', past, section(0));
      checkOpen('list, overdue', past, await listed({ dueWindow: 'overdue' }));
      checkOpen('Statistics, overdue', past, statistics('overdue'));

      const week = { from: today, to: addDays(today, 7) };
      checkOpen('Home, due soon', week, section(1));
      checkOpen('list, due soon', week, await listed({ dueWindow: 7 }));
      checkOpen('Statistics, upcoming', { from: today, to: addDays(today, 30) }, statistics('upcoming'));
      checkOpen('Home, headline', { from: FIRST_DAY, to: outlook.until }, outlook.needed);
      for (const { day, total } of outlook.running?.steps ?? [])
        expect(total, 'Home, chart').toBe(truth({ from: FIRST_DAY, to: day }, 'remaining')[outlook.running.currency]);

      const calendar = await loadMonth(ports, month, null, today);
      check('Calendar', monthSpan(month), calendar.totals);
      check('Calendar, day', { from: calendar.chosen.day, to: calendar.chosen.day }, calendar.chosen.totals);
      check('list, month', monthSpan(month), await listed({ month }));
      check('Statistics, month', monthSpan(month), statistics('total'));

      const { periods, earlier } = await loadPayPeriods(ports, 3, today);
      expect(periods.length).toBe(told.paydays.length > 0 ? 3 : 0);
      for (const period of periods) check('pay period', period, period.totals);
      if (periods.length > 0) {
        expect([periods[0].to, addDays(periods[0].to, 1)]).toEqual([outlook.until, periods[1].from]);
        checkOpen('pay periods, to payday', { from: FIRST_DAY, to: outlook.until }, [
          ...earlier.totals,
          ...periods[0].totals,
        ]);
      }

      const [from, to] = [...told.ends].sort();
      const page = await loadDues(ports, { from, to }, 5000, today);
      checkOpen('any range, overdue', { from, to: to < past.to ? to : past.to }, page.overdue);
      check('any range', { from, to }, page.totals);
      check(
        'its rows',
        { from, to },
        page.dues.map((due) => ({ ...due, currency: due.source.currency })),
      );

      const idsOf = (row) =>
        Array.isArray(row) ? [...new Set(row.flatMap((due) => (due.isExpected ? [] : due.source.id)))] : row.id;
      const shown = [
        ...(nextUp ? [nextUp] : []),
        ...toConfirm.rows,
        ...autopaid.rows.map((row) => row.bill),
        ...sections.flatMap(({ rows }) => rows),
      ].flatMap(idsOf);
      expect(shown, 'each bill once on Home').toEqual([...new Set(shown)]);
      home.sqlite.close();
    }),
    { numRuns: 60 },
  );
});
