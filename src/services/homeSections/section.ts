import type { CountedMoney } from '../../data/billQueries';
import { sumOf } from '../../domain/collections';
import type { Due } from '../../domain/dues/dues';
import type { Money } from '../../domain/money/amounts';
import type { Bill } from '../../domain/records';
import type { BillFilter } from '../../domain/search/filters';

export interface Tally {
  count: number;
  totals: Money[];
}

export type SectionName = 'overdue' | 'dueSoon' | 'partial' | 'recentlyPaid';

export interface HomeSection extends Tally {
  name: SectionName;
  /** Selects the same bills in the list. */
  filter: BillFilter;
  /** More than `count` when a bill has several instalments here. */
  dueCount?: number;
  /** How many of its bills have a more urgent place. */
  shownAbove: number;
  /** The dues that share a row, or a paid bill. */
  rows: (Due[] | Bill)[];
}

export function tally(totals: CountedMoney[]): Tally {
  return { totals, count: sumOf(totals, ({ count }) => count) };
}
