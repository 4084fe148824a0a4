import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, monthSpan, type DayRange } from '../calendar/days';
import type { Cents, Day, Month, Recurrence, Status } from '../records';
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

export type FilterName = keyof BillFilter;

export function activeFilters(filter: BillFilter): FilterName[] {
  return (Object.keys(filter) as FilterName[]).filter((name) => {
    const value = filter[name];
    return Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false;
  });
}

export function isOverdueOnly({ dueWindow, statuses }: BillFilter): boolean {
  return dueWindow === 'overdue' || statuses?.join() === 'overdue';
}

export function isOpenOnly({ dueWindow, partialOnly, statuses = [] }: BillFilter): boolean {
  return dueWindow !== undefined || partialOnly === true || (statuses.length > 0 && !statuses.includes('paid'));
}

/** The days on which a due must fall. Without a date filter, that is every day. */
export function filterRange(filter: BillFilter, today: Day): DayRange {
  const ranges: DayRange[] = [];
  if (filter.month !== undefined) ranges.push(monthSpan(filter.month));
  if (isOverdueOnly(filter)) ranges.push({ from: FIRST_DAY, to: addDays(today, -1) });
  if (typeof filter.dueWindow === 'number') ranges.push({ from: today, to: addDays(today, filter.dueWindow) });
  return ranges.reduce(overlapOf, { from: FIRST_DAY, to: LAST_DAY });
}

/** Ends before it starts when the two share no day. */
export function overlapOf(a: DayRange, b: DayRange): DayRange {
  return { from: laterOf(a.from, b.from), to: earlierOf(a.to, b.to) };
}

export function hasEnd({ to }: DayRange): boolean {
  return to < LAST_DAY;
}

/** A word that a bill's text must hold, or the bills that hold a spelling of it. A bill must match every term. */
export type SearchTerm = string | { billIds: string[] };

/** Text as search compares it: without case, accents or hyphens. */
export function searchForm(text: string): string {
  return fold(text).replace(/[-\u00ad\u2010-\u2013\u2212]/g, '');
}

const MOST_WORDS = 12;

export function searchWords(typed: string): string[] {
  return [...new Set(searchForm(typed).split(/[\s\0]+/))].filter(Boolean).slice(0, MOST_WORDS);
}

export function searchableText(bill: { title: string; company: string | null; notes: string | null }): string {
  return searchForm(`${bill.title}\n${bill.company ?? ''}\n${bill.notes ?? ''}`);
}

export function searchableReference({ reference }: { reference: string | null }): string | null {
  return reference && searchForm(reference);
}
