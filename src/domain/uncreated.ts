import { addDays, dayNumber } from './calendar/days';
import { totalsByCurrency, type Money } from './money/amounts';
import type { Day } from './records';
import { dueDateAfter, periodsThrough, SAME_PERIOD_DAYS, type Schedule } from './recurrence';

/** An open recurring bill without a successor. */
export interface SeriesTail extends Schedule, Money {
  /** The due dates, in order, of bills like it that are nobody's successor. */
  twinDays: readonly Day[];
}

/** Periods that fall due but have no bill yet. Shown beside totals, never inside them. */
export interface Uncreated {
  count: number;
  totals: Money[];
}

function firstIndexAfter(sorted: readonly Day[], day: Day): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? '') > day) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** How many periods come before one that a twin stands for. That twin carries the series on by itself. */
function periodsBeforeTwin(tail: SeriesTail): number {
  const { twinDays } = tail;
  for (let index = firstIndexAfter(twinDays, tail.dueDate); index < twinDays.length; index += 1) {
    const twin = twinDays[index] ?? '';
    const passed = periodsThrough(tail, twin);
    for (const period of [passed, passed + 1]) {
      const gap = Math.abs(dayNumber(dueDateAfter(tail, period)) - dayNumber(twin));
      if (period > 0 && gap <= SAME_PERIOD_DAYS) return period - 1;
    }
  }
  return Infinity;
}

export function uncreatedBetween(tails: readonly SeriesTail[], { from, to }: { from?: Day; to: Day }): Uncreated {
  const dayBefore = from && addDays(from, -1);
  const owed: Money[] = [];
  let count = 0;
  for (const tail of tails) {
    const periods =
      Math.min(periodsThrough(tail, to), periodsBeforeTwin(tail)) - (dayBefore ? periodsThrough(tail, dayBefore) : 0);
    if (periods <= 0) continue;
    owed.push({ currency: tail.currency, amount: periods * tail.amount });
    count += periods;
  }
  return { count, totals: totalsByCurrency(owed) };
}
