import type { Cents, Month, Recurrence, Status } from '../records';
import { fold } from '../text';

export const DUE_WINDOWS = [7, 14, 30] as const;
export const RECENTLY_PAID_DAYS = 30;
export const UPCOMING_DAYS = 30;

/** Home, the list and Statistics all select bills with this, so they always agree. */
export interface BillFilter {
  statuses?: Status[];
  categoryId?: string;
  month?: Month;
  minAmount?: Cents;
  maxAmount?: Cents;
  /** "custom" is any schedule without a name of its own. */
  recurrence?: Recurrence | 'custom';
  currency?: string;
  seriesId?: string;
  /** Some but not all of it is paid, overdue or not. */
  partialOnly?: boolean;
  /** Open bills that are overdue, or due from today to that many days on, both included. */
  dueWindow?: 'overdue' | number;
  recentlyPaid?: boolean;
}

/** A bill matches when, for every word, its text holds one of that word's spellings. */
export type SearchWords = string[][];

export const OPEN_STATUSES: Status[] = ['unpaid', 'partial', 'overdue'];

export function activeFilterCount(filter: BillFilter): number {
  return Object.values(filter).filter((value) =>
    Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false,
  ).length;
}

export function selectsEveryBill({ filter, words }: { filter: BillFilter; words: SearchWords }): boolean {
  return words.length + activeFilterCount(filter) === 0;
}

/** Text as search compares it: without case, accents or hyphens. */
export function searchForm(text: string): string {
  return fold(text).replace(/[-\u00ad\u2010-\u2013\u2212]/g, '');
}

const MOST_WORDS = 12;

export function searchWords(typed: string): SearchWords {
  return [...new Set(searchForm(typed).split(/[\s\0]+/))]
    .filter(Boolean)
    .slice(0, MOST_WORDS)
    .map((word) => [word]);
}

export function searchableText(bill: { title: string; company: string | null; notes: string | null }): string {
  return searchForm(`${bill.title}\n${bill.company ?? ''}\n${bill.notes ?? ''}`);
}

export function searchableReference({ reference }: { reference: string | null }): string | null {
  return reference && searchForm(reference);
}
