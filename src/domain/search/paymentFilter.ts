import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  FIRST_DAY,
  LAST_DAY,
  monthOf,
  monthSpan,
  type DayRange,
} from '../calendar/days';
import type { Money } from '../money/amounts';
import type { Bill, Cents, Day, Method, Payment } from '../records';
import { yearOf, yearSpan } from '../statistics/months';
import { largestFirst } from '../statistics/shares';
import { nameKey } from '../text';

/** The range is of payment dates. */
export interface PaymentFilter extends DayRange {
  categoryId?: string;
  /** In any case or spacing. A bill without a company goes by its title. */
  company?: string;
  method?: Method;
  currency?: string;
}

export const PAYMENT_GROUPINGS = ['categoryId', 'company', 'method'] as const;
export type PaymentGrouping = (typeof PAYMENT_GROUPINGS)[number];

export interface PaymentTotal extends Money {
  /** The category id, company or method. Empty when grouped by currency alone. */
  key: string;
  count: number;
}

/** A payment with what a list or a statement says about its bill. */
export interface PaymentLine
  extends
    Pick<Payment, 'id' | 'billId' | 'amount' | 'paidOn' | 'method' | 'reference' | 'automatic' | 'createdAt'>,
    Pick<Bill, 'title' | 'company' | 'currency' | 'categoryId'> {
  /** Null for a bill in instalments, whose due date moves on as it is paid. */
  dueDate: Day | null;
  /** The payment is the bill's estimate, so what was really paid is not known yet. */
  isEstimate: boolean;
  /** The bill's amount less its payments up to this one. Negative once it is overpaid. */
  balance: Cents;
  /** Orders payments that were recorded in the same instant. */
  sequence: number;
}

export const ALL_TIME: DayRange = { from: FIRST_DAY, to: LAST_DAY };

export const USUAL_RANGES = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'twelveMonths', 'allTime'] as const;

export function yearBefore(day: Day): Day {
  return dayInMonth(addMonths(monthOf(day), -12), dayOfMonth(day));
}

export function usualRanges(today: Day): Record<(typeof USUAL_RANGES)[number], DayRange> {
  return {
    thisMonth: monthSpan(monthOf(today)),
    lastMonth: monthSpan(addMonths(monthOf(today), -1)),
    thisYear: yearSpan(yearOf(today)),
    lastYear: yearSpan(yearOf(today) - 1),
    twelveMonths: { from: addDays(yearBefore(today), 1), to: today },
    allTime: ALL_TIME,
  };
}

export function isSameRange(a: DayRange, b: DayRange): boolean {
  return a.from === b.from && a.to === b.to;
}

export function selectsEveryPayment({ from, to, ...choices }: PaymentFilter): boolean {
  return isSameRange({ from, to }, ALL_TIME) && !Object.values(choices).some(Boolean);
}

/** Whether the range is exactly one calendar year or month. */
export function unitOf(range: DayRange): 'year' | 'month' | null {
  if (isSameRange(range, yearSpan(yearOf(range.from)))) return 'year';
  return isSameRange(range, monthSpan(monthOf(range.from))) ? 'month' : null;
}

/** The year or month that many on from a range that is one. */
export function stepRange(range: DayRange, count: number): DayRange {
  return unitOf(range) === 'year'
    ? yearSpan(yearOf(range.from) + count)
    : monthSpan(addMonths(monthOf(range.from), count));
}

/** "ACME" and "Acme" are one company, under the spelling that was paid the most. */
export function mergeSpellings(totals: readonly PaymentTotal[]): PaymentTotal[] {
  const merged = new Map<string, PaymentTotal>();
  for (const total of [...totals].sort(largestFirst)) {
    const name = total.currency + nameKey(total.key);
    const sum = merged.get(name);
    merged.set(name, sum ? { ...sum, amount: sum.amount + total.amount, count: sum.count + total.count } : total);
  }
  return [...merged.values()];
}
