import { NOTHING_PAID, withBalance } from '../../domain/bill/balance';
import { fallbackCategoryName } from '../../domain/categories';
import { billForPeriod, newBill } from '../../domain/newRecords';
import type { Bill } from '../../domain/records';
import { isRunning } from '../../domain/series/periods';
import { applyEdit, compareRow } from './billEdits';
import type { BillRow } from './billRows';
import { chosen } from './choices';
import type { Draft } from './draft';
import { isMinted } from './export';
import { matchBills, type Match } from './matching';
import { withoutRepeats } from './rows';
import { eachInSteps, stretch, type Steps } from './steps';

function addBill(draft: Draft, row: BillRow): string {
  const { title, amount, currency, dueDate, source } = row;
  const id =
    source.id !== null && !draft.bill(source.id) && !draft.ledger.bills.asLoaded(source.id)
      ? source.id
      : draft.stamp.newId();
  const bill = newBill(
    id,
    {
      title,
      amount,
      currency,
      dueDate,
      categoryId: draft.categories.idOf(row.category ?? fallbackCategoryName(draft.stored.categories)),
      company: row.company ?? null,
      notes: row.notes ?? null,
      recurrence: row.recurrence ?? 'none',
      autopay: row.autopay ?? false,
      icon: null,
      reminderMode: 'global',
      reminderOffsets: [],
    },
    draft.stamp,
  );
  bill.isEstimate = row.isEstimate;
  draft.newBills.set(id, bill);
  draft.report.billTally.created += 1;
  return id;
}

/** The bill that the row would update. For a period that has none yet, it is the one that the series would make. */
function billMatched(match: Match, { stamp }: Draft): Bill {
  if (match.by !== 'period') return match.bill;
  return match.bill ?? withBalance(billForPeriod(match.series, match.period, stamp), NOTHING_PAID, stamp.today);
}

/** Returns the id of the row's bill, or null while its question is open. */
function takeMatched(draft: Draft, row: BillRow, match: Match): string | null {
  const { ledger, report } = draft;
  const bill = billMatched(match, draft);
  const { edit, update } = compareRow(draft, row, bill, match.by);
  const isEqual = update.changes.length === 0 && match.bill !== undefined;
  const answer = match.by === 'id' ? 'update' : isEqual ? draft.answerToDuplicate() : draft.answerTo(update);
  if (answer !== 'update') return answer ? addBill(draft, row) : null;

  const series = ledger.series.find(bill.seriesId);
  if (series && !match.bill) {
    ledger.updateSeries(series.id, { skips: series.skips.filter((day) => day !== bill.period) });
    ledger.addBill(bill);
  }
  const isEdited = Object.keys(edit).length > 0;
  const offersLater = isEdited && series && isRunning(series) && !edit.recurrence && bill.nextBillId === null;
  const alsoLater = offersLater ? (chosen(draft.choices, 'alsoLater', update.key) ?? match.by === 'series') : undefined;
  if (isEdited) applyEdit(draft, bill.id, edit, update.key, alsoLater ?? false);

  if (update.changes.length > 0) report.updates.push({ ...update, alsoLater });
  if (edit.currency && bill.paidAmount > 0) report.currencyChanges += 1;
  report.billTally[isEqual ? 'unchanged' : match.bill ? 'updated' : 'created'] += 1;
  return bill.id;
}

/** Adds each row as a bill, or updates the stored one that it stands for. */
export function* takeBills(draft: Draft, bySheet: readonly BillRow[][]): Steps<void> {
  const { billIds, report } = draft;
  // A payment for a skipped row's id must not go to another bill that has the same number.
  const unreadIds = report.skipped.map(({ source }) => source.id);
  const rows = withoutRepeats(bySheet, report.skipped, (row) => [
    row.title,
    row.company,
    row.amount,
    row.currency,
    row.dueDate,
  ]);
  const matches = yield* stretch(0, 0.3, matchBills(rows, draft));

  function take(row: BillRow): void {
    const match = matches.get(row);
    let id: string | null = match?.by === 'id' ? match.bill.id : null;
    draft.attempt(row.source, () => {
      id = match ? takeMatched(draft, row, match) : addBill(draft, row);
      if (id !== null) draft.rows.set(id, row);
    });
    if (row.source.id !== null) billIds.set(row.source.id, billIds.has(row.source.id) ? null : id);
  }
  yield* stretch(0.3, 1, eachInSteps(rows, take));
  for (const id of unreadIds) if (id !== null && !isMinted(id) && !billIds.has(id)) billIds.set(id, null);
}
