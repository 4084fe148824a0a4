import { dayInMonth, dayOfMonth, monthOf } from '../calendar/days';
import { newSeries } from '../newRecords';
import { Refusal } from '../problems';
import type { Bill, Day, Repeat, SeriesEnd, SeriesTerms } from '../records';
import { answerPassed, passedOf } from '../series/passed';
import { byPeriod, isRunning, NO_END, periodOf, withProgress } from '../series/periods';
import { firstDateFrom, scheduleFrom } from '../series/schedule';
import { addPeriod, advanceSeries } from './advance';
import { hasOwnPayment } from './amounts';
import type { Ledger } from './ledger';

/** Asks once about periods that have passed without a bill. True when they are left out. */
export function askAboutPassed(ledger: Ledger, seriesId: string, firstDay?: Day): boolean {
  const { today } = ledger.stamp;
  const stored = ledger.seriesById(seriesId);
  // After a stop, periods that the user paid ahead still have their bills.
  const series = { ...stored, skips: [...stored.skips, ...ledger.billsOf(seriesId).map(periodOf)] };
  const passed = passedOf(series, today);
  if (passed.count === 0) return false;
  const answer = ledger.ask({ kind: 'passed', ...passed, nextDay: firstDateFrom(series, today), firstDay });
  ledger.series.put({ ...answerPassed(series, answer, today), skips: stored.skips });
  return answer === 'next';
}

/** Makes a series of which this bill is the first. Returns its id. */
export function startSeries(ledger: Ledger, billId: string, recurrence: Repeat, terms: SeriesTerms): string {
  const { dueDate } = ledger.bill(billId);
  if (terms.endDate !== null && terms.endDate < dueDate) throw new Refusal('rules.endBeforeBill');
  const seriesId = ledger.stamp.newId();
  const bill = ledger.updateBill(billId, { seriesId, period: dueDate, recurrence });
  const facts = newSeries(seriesId, bill, scheduleFrom(dueDate, recurrence), terms, ledger.stamp);
  for (const series of withProgress([facts], [bill])) ledger.series.put(series);
  return seriesId;
}

/** Starts the schedule again at this bill, which takes `anchor` as its period. Catch-up makes the later bills afresh. */
export function restartSchedule(ledger: Ledger, bill: Bill, seriesId: string, anchor: Day, recurrence: Repeat): void {
  const series = ledger.seriesById(seriesId);
  const skips = series.skips.filter((day) => day < periodOf(bill));
  const earlier = ledger.billsOf(seriesId).filter((other) => byPeriod(other, bill) < 0);
  const previous = [...skips, ...earlier.map(periodOf)].sort().at(-1);
  if (previous !== undefined && anchor <= previous)
    throw new Refusal('rules.anchorTooEarly', { day: { day: previous } });

  const later = ledger.billsAfter(bill);
  const paid = later.find(({ paidAmount }) => paidAmount > 0);
  if (paid) throw new Refusal('rules.laterBillPaid', { title: paid.title, day: { day: paid.dueDate } });
  const removal = { bills: later.length, payments: 0, skips: series.skips.length - skips.length };
  if (removal.bills + removal.skips > 0) ledger.ask({ kind: 'removal', ...removal });
  for (const { id } of later) ledger.removeBill(id);

  const keepsDay = anchor === periodOf(bill) && anchor === dayInMonth(monthOf(anchor), series.monthDay);
  const monthDay = keepsDay ? series.monthDay : dayOfMonth(anchor);
  ledger.updateSeries(seriesId, { recurrence, anchor, monthDay, skips, nextPeriod: anchor });
  ledger.updateBill(bill.id, { period: anchor, recurrence });
}

/** Stops or resumes a series. Bills past the end go, unless the user recorded a payment on them. */
export function setEnd(ledger: Ledger, seriesId: string, { endDate, endCount }: SeriesEnd): void {
  const { billCount } = ledger.updateSeries(seriesId, { endDate, endCount });
  const bills = ledger.billsOf(seriesId);
  const earlierCount = billCount - bills.length;
  const unwanted = bills.filter((bill, index) => {
    const isPastEnd =
      (endDate !== null && periodOf(bill) > endDate) || (endCount !== null && earlierCount + index >= endCount);
    return isPastEnd && !hasOwnPayment(ledger, bill);
  });
  const payments = unwanted.flatMap(({ id }) => ledger.payments.of(id)).length;
  if (unwanted.length > 0) ledger.ask({ kind: 'removal', bills: unwanted.length, payments, skips: 0 });
  for (const { id } of unwanted) ledger.removeBill(id);

  const series = ledger.seriesById(seriesId);
  if (!isRunning(series)) return;
  for (const { id, recurrence } of ledger.billsOf(seriesId)) {
    if (recurrence === 'none') ledger.updateBill(id, { recurrence: series.recurrence });
  }
}

/** Makes the period after the latest bill, to pay ahead. Asked twice, it gives the same bill. */
export function createNextBill(ledger: Ledger, billId: string): Bill {
  const bill = ledger.bill(billId);
  const { seriesId } = bill;
  if (seriesId === null) throw new Refusal('rules.notRecurring');
  if (bill.nextBillId === null && !isRunning(ledger.seriesById(seriesId))) {
    setEnd(ledger, seriesId, NO_END);
    askAboutPassed(ledger, seriesId);
    advanceSeries(ledger, seriesId);
  }
  return ledger.billsAfter(bill)[0] ?? addPeriod(ledger, seriesId, ledger.seriesById(seriesId).nextPeriod);
}
