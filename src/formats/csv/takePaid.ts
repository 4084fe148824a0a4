import { pick, sumOf } from '../../domain/collections';
import { newPayment } from '../../domain/newRecords';
import type { BillRow } from './billRows';
import { chosen, FOR_ALL } from './choices';
import type { Draft } from './draft';
import { eachInSteps, groupInSteps, stretch, type Steps } from './steps';
import { addPayment } from './takePayments';

/** A list of past spending looks just like a list of overdue bills. */
function mayBePaid(draft: Draft, id: string, row: BillRow): boolean {
  const { source, dueDate } = row;
  const { status, paidOn, amountPaid } = source.sheet.positions;
  const isSilent = !source.isExported && (status ?? paidOn ?? amountPaid) === undefined;
  return isSilent && dueDate < draft.stamp.today && draft.newBills.has(id) && !draft.startsFromNext(row);
}

function paidOnTime({ amount, isEstimate, dueDate }: BillRow): BillRow['paid'] {
  return {
    amount,
    paidOn: dueDate,
    method: 'other',
    methodAssumed: true,
    amountAssumed: isEstimate,
    reference: null,
    notes: null,
  };
}

/** Makes up what bill rows, or the user, say was paid. Payments that the bill has count first, so none is added twice. */
export function* takePaid(draft: Draft): Steps<void> {
  const { ledger, report, stamp } = draft;
  const paying = [...draft.rows].filter(([id, row]) => row.paid ?? mayBePaid(draft, id, row));
  if (paying.length === 0) return;
  const added = yield* stretch(
    0,
    0.2,
    groupInSteps([...draft.newPayments.values()], ({ billId }) => billId),
  );

  function take([id, row]: [string, BillRow]): void {
    const already = ledger.bills.find(id)?.paidAmount ?? sumOf(added.get(id) ?? [], ({ amount }) => amount);
    const isInDoubt = !row.paid && already === 0;
    if (isInDoubt) report.maybePaid += 1;
    const paid = isInDoubt && chosen(draft.choices, 'pastPaid', FOR_ALL) ? paidOnTime(row) : row.paid;
    if (!paid || paid.amount <= already || !draft.bill(id)) return;
    const payment = newPayment(stamp.newId(), id, { ...paid, amount: paid.amount - already }, stamp);
    addPayment(draft, Object.assign(payment, pick(paid, ['methodAssumed', 'amountAssumed'])));
  }
  yield* stretch(0.2, 1, eachInSteps(paying, take));
}
