import { checkInstalments, inDateOrder } from '../bill/instalments';
import { differences, differs } from '../collections';
import { newBill, templateOf } from '../newRecords';
import { Refusal } from '../problems';
import type { Bill, BillFields, BillTemplate, Day, Instalment, Series, SeriesTerms } from '../records';
import { isRunning, periodOf } from '../series/periods';
import { repriceLater, setAmount } from './amounts';
import type { Ledger } from './ledger';
import { askAboutPassed, restartSchedule, setEnd, startSeries } from './scheduling';

/** Everything that the bill form holds. */
export type BillEntry = BillFields & SeriesTerms;

/** What the form shows for a stored bill. An edit is whatever differs from this. */
export function entryOf(bill: Bill, series: Series | null | undefined): BillEntry {
  const own = bill.recurrence === 'none' ? undefined : series;
  return {
    ...templateOf(bill),
    dueDate: bill.dueDate,
    recurrence: own?.recurrence ?? 'none',
    endDate: own?.endDate ?? null,
    endCount: own?.endCount ?? null,
    amountVaries: series?.amountVaries ?? false,
  };
}

/** Replaces the bill's plan. No parts at all removes it, and the bill stays due on the day of the first open one. */
export function setInstalments(ledger: Ledger, id: string, parts: readonly Instalment[]): void {
  const checked = checkInstalments(parts, ledger.bill(id));
  if (!checked.ok) throw new Refusal(checked.problem);
  ledger.updateBill(id, { instalments: checked.value });
}

export function addBill(ledger: Ledger, id: string, entry: BillEntry): void {
  ledger.addBill(newBill(id, entry, ledger.stamp));
  if (entry.recurrence === 'none') return;
  const seriesId = startSeries(ledger, id, entry.recurrence, entry);
  if (!askAboutPassed(ledger, seriesId, entry.dueDate)) return;
  const series = ledger.seriesById(seriesId);
  if (!isRunning(series)) throw new Refusal('rules.nothingLeft');
  ledger.updateSeries(seriesId, { endCount: series.endCount === null ? null : series.endCount - 1 });
  ledger.updateBill(id, { dueDate: series.anchor, period: series.anchor });
}

/** With instalments the due date is that of a part, so the part moves. */
function moveDueDate(ledger: Ledger, { id, dueDate: from, instalments }: Bill, dueDate: Day): void {
  const moved = instalments.map((part) => (part.day === from ? { ...part, day: dueDate } : part));
  ledger.updateBill(id, { dueDate, instalments: inDateOrder(moved) });
}

function carryToLater(
  ledger: Ledger,
  bill: Bill,
  series: Series,
  { amount, currency, ...others }: Partial<BillTemplate>,
): void {
  // An amount means nothing in another currency, so it takes its own along.
  const carried =
    currency !== undefined || (amount !== undefined && series.currency !== bill.currency)
      ? { ...others, currency: bill.currency }
      : others;
  ledger.updateSeries(series.id, carried);
  for (const later of ledger.billsAfter(bill)) ledger.updateBill(later.id, later.paidAmount > 0 ? others : carried);
  if (amount !== undefined && !series.amountVaries) repriceLater(ledger, bill, amount);
}

function setAmountVaries(ledger: Ledger, bill: Bill, series: Series, amountVaries: boolean): void {
  ledger.updateSeries(series.id, { amountVaries });
  if (!amountVaries) ledger.updateBill(bill.id, { isEstimate: false });
  for (const { id, amount, paidAmount } of ledger.billsAfter(bill)) {
    if (!amountVaries || (paidAmount === 0 && amount === series.amount))
      ledger.updateBill(id, { isEstimate: amountVaries });
  }
}

/** Asks "This bill only" or "This and later bills" where the answer makes a difference. */
function reachesLater(ledger: Ledger, bill: Bill, series: Series, entry: BillEntry, edit: Partial<BillEntry>): boolean {
  const resumes = 'recurrence' in edit || 'endDate' in edit || 'endCount' in edit;
  const hasLater = entry.recurrence !== 'none' && (resumes || isRunning(series) || bill.nextBillId !== null);
  // Estimates follow a varying amount by themselves.
  const handedOn = { ...templateOf(entry), dueDate: entry.dueDate, ...(entry.amountVaries && { amount: bill.amount }) };
  if (!hasLater || !differs<Bill>(bill, handedOn)) return false;
  return ledger.ask({ kind: 'scope', title: bill.title, dueDate: bill.dueDate }) === 'later';
}

function editSchedule(
  ledger: Ledger,
  bill: Bill,
  series: Series,
  entry: BillEntry,
  edit: Partial<BillEntry>,
  anchor: Day,
): void {
  if (entry.recurrence === 'none') {
    if (!edit.recurrence) return;
    setEnd(ledger, series.id, { endDate: periodOf(bill), endCount: null });
    ledger.updateBill(bill.id, { recurrence: 'none' });
    return;
  }
  const restarts = entry.recurrence !== series.recurrence || anchor !== periodOf(bill);
  const endMoves = entry.endDate !== series.endDate || entry.endCount !== series.endCount;
  if (restarts) restartSchedule(ledger, bill, series.id, anchor, entry.recurrence);
  if (endMoves) setEnd(ledger, series.id, entry);
  if (!ledger.bills.find(bill.id)) throw new Refusal('rules.endBeforeBill');
  if (edit.recurrence) ledger.updateBill(bill.id, { recurrence: edit.recurrence });
  if (restarts || endMoves) askAboutPassed(ledger, series.id);
}

export function editBill(ledger: Ledger, id: string, entry: BillEntry): void {
  const bill = ledger.bill(id);
  const series = ledger.series.find(bill.seriesId);
  const edit = differences(entryOf(bill, series), entry);
  const changed = differences(templateOf(bill), templateOf(entry));
  if (edit.currency && bill.paidAmount > 0) {
    ledger.ask({
      kind: 'currency',
      paid: { amount: bill.paidAmount, currency: bill.currency },
      currency: edit.currency,
    });
  }
  const alsoLater = series !== undefined && reachesLater(ledger, bill, series, entry, edit);

  const { amount, ...others } = changed;
  if (edit.dueDate) moveDueDate(ledger, bill, edit.dueDate);
  ledger.updateBill(id, others);
  if (series && entry.recurrence !== 'none' && 'amountVaries' in edit)
    setAmountVaries(ledger, bill, series, entry.amountVaries);
  if (alsoLater) carryToLater(ledger, ledger.bill(id), ledger.seriesById(series.id), changed);
  if (amount !== undefined) setAmount(ledger, id, amount);

  if (series) editSchedule(ledger, bill, series, entry, edit, (alsoLater && edit.dueDate) || periodOf(bill));
  else if (entry.recurrence !== 'none') askAboutPassed(ledger, startSeries(ledger, id, entry.recurrence, entry));
}
