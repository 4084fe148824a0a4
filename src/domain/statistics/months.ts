import { addMonths, earlierOf, laterOf, monthsBetween, monthSpan, type DayRange } from '../calendar/days';
import type { DueTotal } from '../dues/totals';
import { percentOf, type Money } from '../money/amounts';
import type { Cents, Day, Month } from '../records';
import { averageOf } from './shares';

const MONTHS_BACK = 12;
const MONTHS_AHEAD = 6;

export function yearOf(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 4));
}

export function yearSpan(year: number): DayRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

function monthsFrom(first: Month, length: number): Month[] {
  return Array.from({ length }, (_, index) => addMonths(first, index));
}

export function monthsOfYear(month: Month): Month[] {
  return monthsFrom(`${yearOf(month)}-01`, 12);
}

/** Twelve back and six ahead of this month. They hold still as the choice steps, and move by whole years to follow it. */
export function chartedMonths(chosen: Month, current: Month): Month[] {
  const away = monthsBetween(current, chosen);
  const years = away > 0 ? Math.ceil((away - MONTHS_AHEAD) / 12) : Math.min(0, Math.floor((away + MONTHS_BACK) / 12));
  return monthsFrom(addMonths(current, 12 * years - MONTHS_BACK), MONTHS_BACK + 1 + MONTHS_AHEAD);
}

/** Months, given in order, as the fewest ranges that hold just them. */
export function spansOf(months: readonly Month[]): DayRange[] {
  const spans: DayRange[] = [];
  for (const span of months.map(monthSpan)) {
    const last = spans.at(-1);
    if (last && monthsBetween(last.to, span.from) === 1) last.to = span.to;
    else spans.push(span);
  }
  return spans;
}

export function covering(a: DayRange, b: DayRange): DayRange {
  return { from: earlierOf(a.from, b.from), to: laterOf(a.to, b.to) };
}

/** From the first month with dues to the last, so that the time before the household began does not lower it. */
export function averageMonth(months: readonly DueTotal[]): Money | null {
  const hasDues = months.map(({ count }) => count > 0);
  const used = months.slice(hasDues.indexOf(true), hasDues.lastIndexOf(true) + 1);
  return used[1] ? { currency: used[1].currency, amount: averageOf(used.map(({ amount }) => amount)) } : null;
}

export interface MonthProgress {
  /** Null when no stored bill is due in the month. */
  pressure: { remaining: Cents; billed: Cents; percent: number } | null;
  paymentRate: { paid: number; count: number; percent: number } | null;
}

/** The only figures that leave out expected periods: what has no bill yet cannot have been paid. */
export function monthProgress(total: DueTotal): MonthProgress {
  const count = total.count - total.expectedCount;
  if (count === 0) return { pressure: null, paymentRate: null };
  const [billed, remaining] = [total.amount - total.expected, total.remaining - total.expected];
  const paid = total.count - total.openCount;
  return {
    pressure: { remaining, billed, percent: percentOf(remaining, billed) },
    paymentRate: { paid, count, percent: percentOf(paid, count) },
  };
}

export interface MonthComparison {
  month: Month;
  /** Positive when the chosen month is the dearer. */
  difference: Cents;
}

/** The month before, the same month a year earlier, and the month after. */
export function neighboursOf(month: Month): Month[] {
  return [-1, -12, 1].map((step) => addMonths(month, step));
}

/** Against the earlier neighbours that have bills or, for a household with no past yet, against the month after. */
export function compareMonths(chosen: DueTotal, neighbours: readonly DueTotal[]): MonthComparison[] {
  const known = chosen.count > 0 ? neighbours.filter(({ count }) => count > 0) : [];
  const earlier = known.filter(({ key }) => key < chosen.key);
  return (earlier.length > 0 ? earlier : known).map(({ key, amount }) => ({
    month: key,
    difference: chosen.amount - amount,
  }));
}
