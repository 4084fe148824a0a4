import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, dayOfMonth, daysBetween } from './calendar/days';
import { nextDueDate } from './recurrence';
import { uncreatedBetween } from './uncreated';

const day = fc.integer({ min: 0, max: 1200 }).map((offset) => addDays('2027-01-01', offset));

it('counts what walking the series period by period counts', () => {
  fc.assert(
    fc.property(
      day,
      fc.constantFrom('monthly', 'yearly'),
      fc.uniqueArray(day, { maxLength: 3 }),
      fc.option(day, { nil: undefined }),
      day,
      (dueDate, recurrence, twins, from, to) => {
        const tail = {
          dueDate,
          recurrence,
          seriesDay: dayOfMonth(dueDate),
          amount: 900,
          currency: 'USD',
          twinDays: twins.sort(),
        };
        let count = 0;
        for (let due = nextDueDate(tail); due <= to; due = nextDueDate({ ...tail, dueDate: due })) {
          if (twins.some((twin) => Math.abs(daysBetween(due, twin)) <= 10)) break;
          if (!from || due >= from) count += 1;
        }
        expect(uncreatedBetween([tail], { from, to })).toEqual({
          count,
          totals: count > 0 ? [{ currency: 'USD', amount: 900 * count }] : [],
        });
      },
    ),
    { numRuns: 2000 },
  );
});
