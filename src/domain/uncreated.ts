import { totalsByCurrency, type Money } from './money';
import type { Day } from './records';
import { uncreatedDueDates, type SeriesTail } from './recurrence';

/** Periods that fall due but have no bill yet. Shown beside totals, never inside them. */
export interface Uncreated {
  count: number;
  totals: Money[];
}

export function uncreatedBetween(tails: readonly SeriesTail[], span: { from?: Day; to: Day }): Uncreated {
  const owed: Money[] = [];
  let count = 0;
  for (const tail of tails) {
    const periods = uncreatedDueDates(tail, span.to).filter((day) => day >= (span.from ?? '')).length;
    if (periods > 0) owed.push({ currency: tail.currency, amount: periods * tail.amount });
    count += periods;
  }
  return { count, totals: totalsByCurrency(owed) };
}
