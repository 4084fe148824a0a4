import * as fc from 'fast-check';
import { RRule } from 'rrule';
import { describe, expect, it } from 'vitest';
import { enterZone, ZONES } from '../../../test/support/home';
import { addDays, LAST_DAY } from '../calendar/days';
import { asRepeat, repeatOf } from './repeat';
import { datesFrom, daysUntil, scheduleFrom } from './schedule';

const FREQUENCIES = { days: RRule.DAILY, weeks: RRule.WEEKLY, months: RRule.MONTHLY, years: RRule.YEARLY };

/** rrule passes over a short month, unless it is asked for the last of several days. */
function clamped(day) {
  return { bymonthday: day <= 28 ? [day] : [28, 29, 30, 31].filter((each) => each <= day), bysetpos: -1 };
}

function byRrule(anchor, rule, count) {
  const dtstart = new Date(`${anchor}T00:00:00Z`);
  const days = (options) => new RRule({ dtstart, count, ...options }).all().map((date) => date.toJSON().slice(0, 10));
  if (rule.unit === 'twiceMonthly') {
    const both = [rule.first, rule.second].flatMap((day) => days({ freq: RRule.MONTHLY, ...clamped(day) }));
    return [...new Set([anchor, ...both])].sort().slice(0, count);
  }
  return days({
    freq: FREQUENCIES[rule.unit],
    interval: rule.every,
    ...(['months', 'years'].includes(rule.unit) && clamped(dtstart.getUTCDate())),
    ...(rule.unit === 'years' && { bymonth: dtstart.getUTCMonth() + 1 }),
  });
}

const anchors = fc.oneof(
  fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2026-01-01', days)),
  fc.constantFrom('2027-01-29', '2027-01-30', '2027-01-31', '2027-08-31', '2028-02-29', '2011-12-29'),
);
const rules = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      unit: fc.constantFrom(...Object.keys(FREQUENCIES)),
      every: fc.integer({ min: 1, max: 24 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc
      .record({
        unit: fc.constant('twiceMonthly'),
        first: fc.integer({ min: 1, max: 27 }),
        second: fc.integer({ min: 2, max: 31 }),
      })
      .filter(({ first, second }) => first < second),
  },
);

// Samoa had no 30 December 2011, and Chile changes its clocks at midnight.
describe.each([...ZONES, 'Pacific/Apia', 'America/Santiago'])('schedules in %s', (zone) => {
  it('agree with rrule, from the anchor and from any later day', () => {
    enterZone(zone);
    fc.assert(
      fc.property(anchors, rules, fc.nat(28), (anchor, rule, index) => {
        const expected = byRrule(anchor, rule, 30);
        const schedule = scheduleFrom(anchor, repeatOf(rule));
        expect(daysUntil(datesFrom(schedule), LAST_DAY, 30)).toEqual(expected);
        expect(daysUntil(datesFrom(schedule, expected[index]), expected[29])).toEqual(expected.slice(index));
        expect(daysUntil(datesFrom(schedule, addDays(expected[index], 1)), expected[29])).toEqual(
          expected.slice(index + 1),
        );
      }),
      { numRuns: 150 },
    );
  });
});

it.each(['weekly', 'monthly', 'every 999 years'])('ends a schedule that is %s with the calendar', (recurrence) => {
  expect([...datesFrom(scheduleFrom('9999-12-28', recurrence))]).toEqual(['9999-12-28']);
});

it.each([
  ['every 14 days', 'every 2 weeks'],
  ['every 12 months', 'yearly'],
  ['every 1 weeks', 'weekly'],
  ['monthly on 15 and 1', 'monthly on 1 and 15'],
  ['monthly on 30 and 31', null],
  ['monthly on 5 and 5', null],
  ['every 0 days', null],
  ['every 1000 days', null],
])('spells "%s" as %j', (text, spelling) => {
  expect(asRepeat(text)).toBe(spelling);
});
