import { chunks, groupBy, sumOf } from '../collections';
import type { DueTotal } from '../dues/totals';
import type { Day, Month } from '../records';
import { addDays, dayNumber, dayOfMonth, monthSpan } from './days';

/** 1 January 1970, day number zero, was a Thursday. Sunday is 0. */
const WEEKDAY_OF_DAY_ZERO = 4;

/** Whole weeks, so the first and last may hold days of the months around it. */
export function weeksOf(month: Month, firstWeekday: number): Day[][] {
  const { from, to } = monthSpan(month);
  const before = (((dayNumber(from) + WEEKDAY_OF_DAY_ZERO - firstWeekday) % 7) + 7) % 7;
  const length = Math.ceil((before + dayOfMonth(to)) / 7) * 7;
  return chunks(
    Array.from({ length }, (_, index) => addDays(from, index - before)),
    7,
  );
}

/** Most urgent first. */
export const DAY_MARKS = ['overdue', 'open', 'expected', 'paid', 'payday'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

export interface MarkedDay {
  /** How many dues fall on it. */
  count: number;
  marks: DayMark[];
}

/** Only days that have something on them. */
export function markDays(byDay: readonly DueTotal[], payDates: readonly Day[], today: Day): Map<Day, MarkedDay> {
  const totalsOn = groupBy(byDay, ({ key }) => key);
  return new Map(
    [...totalsOn.keys(), ...payDates].map((day) => {
      const sum = (figure: 'count' | 'openCount' | 'expectedCount'): number =>
        sumOf(totalsOn.get(day) ?? [], (total) => total[figure]);
      const has: Record<DayMark, boolean> = {
        overdue: day < today && sum('openCount') > 0,
        open: day >= today && sum('openCount') > sum('expectedCount'),
        expected: day >= today && sum('expectedCount') > 0,
        paid: sum('count') > sum('openCount'),
        payday: payDates.includes(day),
      };
      return [day, { count: sum('count'), marks: DAY_MARKS.filter((mark) => has[mark]) }];
    }),
  );
}
