import { monthOf } from '../calendar/days';
import { compareText } from '../collections';
import type { Cents } from '../records';
import type { Due } from './dues';

export type DueGrouping = 'currency' | 'day' | 'month' | 'category';

/** Dues in one currency, added up. Expected periods are inside every figure, and are also given apart. */
export interface DueTotal {
  /** The day, month or category id. Empty when grouped by currency alone. */
  key: string;
  currency: string;
  count: number;
  amount: Cents;
  /** How many have something left to pay. */
  openCount: number;
  remaining: Cents;
  /** The part of `remaining` that autopay will take. */
  byAutopay: Cents;
  /** The part of `remaining` that is an estimate. */
  estimated: Cents;
  expectedCount: number;
  expected: Cents;
}

const FIGURES = [
  'count',
  'amount',
  'openCount',
  'remaining',
  'byAutopay',
  'estimated',
  'expectedCount',
  'expected',
] as const;

const KEYS: Record<DueGrouping, (due: Due) => string> = {
  currency: () => '',
  day: ({ day }) => day,
  month: ({ day }) => monthOf(day),
  category: ({ source }) => source.categoryId,
};

/** One total for each key and currency, in that order. `keyOf` can gather them under wider keys. */
export function mergeTotals(totals: readonly DueTotal[], keyOf = (total: DueTotal): string => total.key): DueTotal[] {
  const merged = new Map<string, DueTotal>();
  for (const total of totals) {
    const key = keyOf(total);
    const sum = merged.get(total.currency + key);
    if (sum) for (const figure of FIGURES) sum[figure] += total[figure];
    else merged.set(total.currency + key, { ...total, key });
  }
  return [...merged.values()].sort((a, b) => compareText(a.key, b.key) || compareText(a.currency, b.currency));
}

export function totalDues(dues: readonly Due[], by: DueGrouping = 'currency'): DueTotal[] {
  return mergeTotals(
    dues.map((due) => ({
      key: KEYS[by](due),
      currency: due.source.currency,
      count: 1,
      amount: due.amount,
      openCount: Number(due.remaining > 0),
      remaining: due.remaining,
      byAutopay: due.byAutopay ? due.remaining : 0,
      estimated: due.isEstimate ? due.remaining : 0,
      expectedCount: Number(due.isExpected),
      expected: due.isExpected ? due.amount : 0,
    })),
  );
}
