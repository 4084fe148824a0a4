import { coverParts } from '../bill/instalments';
import type { DayRange } from '../calendar/days';
import { compareText, sumOf } from '../collections';
import type { Bill, Cents, Day, Series } from '../records';
import { expectedPeriods } from '../series/periods';
import { daysUntil } from '../series/schedule';

interface DueFigures {
  day: Day;
  amount: Cents;
  remaining: Cents;
  isEstimate: boolean;
  /** Autopay takes it once its day is over. */
  byAutopay: boolean;
}

/** A plain bill, or one instalment. */
export interface BillDue extends DueFigures {
  isExpected: false;
  source: Bill;
  /** Counted from 1. Null for a plain bill. */
  part: number | null;
}

/** A period that has no bill yet. */
export interface ExpectedDue extends DueFigures {
  isExpected: true;
  source: Series;
}

/** An amount that falls due on a day. Every total is a sum over these. */
export type Due = BillDue | ExpectedDue;

export function seriesIdOf(due: Due): string | null {
  return due.isExpected ? due.source.id : due.source.seriesId;
}

/** Autopay has one turn at each due. */
export function awaitsAutopay({ autopay, autopaid, instalments }: Bill, day: Day): boolean {
  return autopay && (instalments.length > 0 ? !autopaid.includes(day) : autopaid.length === 0);
}

export function duesOfBill(bill: Bill, today: Day): BillDue[] {
  const hasPlan = bill.instalments.length > 0;
  const parts = hasPlan
    ? coverParts(bill.instalments, bill.paidAmount)
    : [{ day: bill.dueDate, amount: bill.amount, remaining: bill.remaining }];
  return parts.map(({ day, amount, remaining }, index) => ({
    day,
    amount,
    remaining,
    isEstimate: bill.isEstimate,
    byAutopay: remaining > 0 && day >= today && awaitsAutopay(bill, day),
    isExpected: false,
    source: bill,
    part: hasPlan ? index + 1 : null,
  }));
}

export function duesOfSeries(series: Series, { from, to }: DayRange, today: Day, most?: number): ExpectedDue[] {
  const { amount, amountVaries, autopay } = series;
  if (series.nextPeriod > to || series.unreviewed) return [];
  return daysUntil(expectedPeriods(series, from), to, most).map((day) => ({
    day,
    amount,
    remaining: amount,
    isEstimate: amountVaries,
    byAutopay: autopay && day >= today,
    isExpected: true,
    source: series,
  }));
}

/** The one source of dues, in no particular order. `most` caps the expected periods of each series. */
export function duesBetween(
  { bills, series }: { bills: readonly Bill[]; series: readonly Series[] },
  range: DayRange,
  today: Day,
  most?: number,
): Due[] {
  return [
    ...bills.flatMap((bill) => duesOfBill(bill, today)).filter(({ day }) => day >= range.from && day <= range.to),
    ...series.flatMap((each) => duesOfSeries(each, range, today, most)),
  ];
}

export function inDueOrder(a: Due, b: Due): number {
  return (
    compareText(a.day, b.day) || compareText(a.source.title, b.source.title) || compareText(a.source.id, b.source.id)
  );
}

/** How much of a bill is late: with instalments, only the parts whose day is over. */
export function overdueAmount(bill: Bill, today: Day): Cents {
  return sumOf(duesOfBill(bill, today), ({ day, remaining }) => (day < today ? remaining : 0));
}

/** What to pay now: the balance or, with instalments, the parts due by today and failing those the next one. */
export function duesNow(bill: Bill, today: Day): BillDue[] {
  return duesOfBill(bill, today).filter(
    ({ day, remaining }) => remaining > 0 && (day <= today || day === bill.dueDate),
  );
}

export function amountDueNow(bill: Bill, today: Day): Cents {
  return sumOf(duesNow(bill, today), ({ remaining }) => remaining);
}
