import { monthOf, type DayRange } from '../calendar/days';
import { sumOf } from '../collections';
import { duesOfBill, overdueAmount, type BillDue } from '../dues/dues';
import type { Bill, Cents, Day, Series } from '../records';
import { timesPerYear } from '../series/repeat';

export const LIST_VIEWS = ['open', 'paid', 'recurring', 'all'] as const;
export type ListView = (typeof LIST_VIEWS)[number];

/** What a bill's row says. For several instalments, their sum. */
export interface ListedRow extends BillDue {
  dueCount: number;
  /** What is late on the whole bill, in this month and others. */
  overdue: Cents;
}

export interface ListedBill {
  row: ListedRow;
  /** All that it adds to the list's totals. */
  dues: BillDue[];
  /** Instalments that count in a month's total, but are not in a row of that month. */
  others: BillDue[];
}

/**
 * A bill has one row, however many instalments it has: those that are late, or else the next, or else those paid.
 * It holds one month's only, so that a month's rows add up to its heading. Null when none of its dues is in the range.
 */
export function listBill(bill: Bill, range: DayRange & { openOnly?: boolean }, today: Day): ListedBill | null {
  const inRange = duesOfBill(bill, today).filter(({ day }) => day >= range.from && day <= range.to);
  const open = inRange.filter(({ remaining }) => remaining > 0);
  const late = open.filter(({ day }) => day < today);
  const dues = range.openOnly ? open : inRange;
  const lead = open[0] ?? dues.at(-1);
  if (!lead) return null;
  const urgent = late.length > 0 ? late : open.length > 0 ? open.filter(({ day }) => day === lead.day) : dues;
  const shown = urgent.filter(({ day }) => monthOf(day) === monthOf(lead.day));
  return {
    row: {
      ...lead,
      amount: sumOf(shown, ({ amount }) => amount),
      remaining: sumOf(shown, ({ remaining }) => remaining),
      part: shown.length === 1 ? lead.part : null,
      dueCount: shown.length,
      overdue: overdueAmount(bill, today),
    },
    dues,
    others: dues.filter((due) => !shown.includes(due)),
  };
}

/** A series whose last bill is made already still costs something until its end has come. */
export function hasEnded({ createOn, endDate, nextPeriod }: Series, today: Day): boolean {
  return createOn === null && (endDate ?? nextPeriod) <= today;
}

export interface Cost {
  currency: string;
  perMonth: Cents;
  perYear: Cents;
}

/** At its present amount, to the nearest cent. */
export function costOf({ amount, currency, recurrence }: Pick<Series, 'amount' | 'currency' | 'recurrence'>): Cost {
  const { times, years } = timesPerYear(recurrence);
  return {
    currency,
    perMonth: Math.round((amount * times) / (12 * years)),
    perYear: Math.round((amount * times) / years),
  };
}
