import { addDays, earlierOf, LAST_DAY } from '../calendar/days';
import { LIMITS } from '../limits';
import { Refusal } from '../problems';
import type { Day } from '../records';
import { expectedPeriods, periodOf } from '../series/periods';
import { daysUntil } from '../series/schedule';
import { addPeriod } from './advance';
import type { Ledger } from './ledger';

function addSkips(ledger: Ledger, seriesId: string, periods: readonly Day[]): void {
  ledger.updateSeries(seriesId, { skips: [...new Set([...ledger.seriesById(seriesId).skips, ...periods])].sort() });
}

/** Without this, a series that ends by count would replace the bill with one more at its end. */
function countOneLess(ledger: Ledger, seriesId: string): void {
  const { endCount } = ledger.seriesById(seriesId);
  if (endCount !== null) ledger.updateSeries(seriesId, { endCount: Math.max(endCount - 1, 0) });
}

export function skipBill(ledger: Ledger, id: string): void {
  const bill = ledger.bill(id);
  if (bill.seriesId === null) throw new Refusal('rules.notRecurring');
  if (bill.paidAmount > 0) throw new Refusal('rules.skipPaid', { title: bill.title, day: { day: bill.dueDate } });
  // The bill that would take its place is in the past, and must not turn up as overdue.
  if ((ledger.series.asLoaded(bill.seriesId)?.nextPeriod ?? LAST_DAY) < ledger.stamp.today)
    countOneLess(ledger, bill.seriesId);
  ledger.removeBill(id);
  addSkips(ledger, bill.seriesId, [periodOf(bill)]);
}

/** Passes over a period, whether it is still expected or has got its bill meanwhile. */
export function skipPeriod(ledger: Ledger, seriesId: string, period: Day): void {
  const series = ledger.seriesById(seriesId);
  const bill = ledger.billsOf(seriesId).find((each) => each.period === period);
  if (bill) skipBill(ledger, bill.id);
  else if (expectedPeriods(series, period).next().value === period) addSkips(ledger, seriesId, [period]);
  else if (!series.skips.includes(period)) throw new Refusal('rules.notScheduled', { day: { day: period } });
}

/** Skips every period from today to that day. Bills with payments stay. */
export function pauseUntil(ledger: Ledger, seriesId: string, until: Day): void {
  const { today } = ledger.stamp;
  const periods = daysUntil(
    expectedPeriods({ ...ledger.seriesById(seriesId), endCount: null }, today),
    until,
    LIMITS.periodsAtOnce + 1,
  );
  if (periods.length > LIMITS.periodsAtOnce) throw new Refusal('rules.tooManyPeriods', { limit: LIMITS.periodsAtOnce });
  const bills = ledger
    .billsOf(seriesId)
    .filter((bill) => periodOf(bill) >= today && periodOf(bill) <= until && bill.paidAmount === 0);
  if (periods.length + bills.length === 0) throw new Refusal('rules.nothingToPause', { day: { day: until } });
  for (const { id } of bills) skipBill(ledger, id);
  addSkips(ledger, seriesId, periods);
}

export function bringBack(ledger: Ledger, seriesId: string, period: Day): void {
  const { skips, anchor, nextPeriod, endDate, endCount, billCount } = ledger.seriesById(seriesId);
  if (!skips.includes(period)) return;
  if (endDate !== null && period > endDate) throw new Refusal('rules.skipPastEnd');
  const isAmongBills = period < anchor || ledger.billsOf(seriesId).some((bill) => periodOf(bill) > period);
  ledger.updateSeries(seriesId, {
    nextPeriod: isAmongBills ? nextPeriod : earlierOf(nextPeriod, period),
    skips: skips.filter((day) => day !== period),
    endCount: endCount === null ? null : Math.max(endCount, billCount + Number(isAmongBills)),
  });
  // Among the bills it may belong to an earlier schedule, where catch-up does not look.
  if (isAmongBills) addPeriod(ledger, seriesId, period);
}

/** The latest bill takes the rest of the series with it. An earlier one leaves a skip. */
export function deleteBill(ledger: Ledger, id: string): void {
  const bill = ledger.bill(id);
  const series = ledger.series.find(bill.seriesId);
  const isLatest = ledger.billsAfter(bill).length === 0;
  ledger.removeBill(id);
  if (!series) return;
  if (isLatest) {
    ledger.updateSeries(series.id, {
      endDate: earlierOf(series.endDate ?? LAST_DAY, addDays(periodOf(bill), -1)),
      endCount: null,
    });
  } else {
    countOneLess(ledger, series.id);
    addSkips(ledger, series.id, [periodOf(bill)]);
  }
}
