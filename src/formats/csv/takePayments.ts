import { differences, pick } from '../../domain/collections';
import { readPaymentDay } from '../../domain/fields';
import { savePayment } from '../../domain/ledger/paying';
import { newPayment } from '../../domain/newRecords';
import { problem } from '../../domain/problems';
import type { BillFacts, Payment, PaymentFields } from '../../domain/records';
import { excerpt } from '../../domain/text';
import { keptText } from './billEdits';
import type { MatchAnswer } from './choices';
import type { Draft } from './draft';
import { isMinted } from './export';
import { lookalikes } from './lookalikes';
import type { PaymentRow } from './paymentRows';
import type { ShownValue, Update } from './questions';
import { skip, valueOf, withoutRepeats } from './rows';
import { eachInSteps, mapInSteps, stretch, type Steps } from './steps';

type Editable = PaymentFields & Pick<Payment, 'billId'>;

interface Match {
  by: 'id' | 'look' | 'number';
  payment: Payment;
}

/** A payment follows the bill that has its id in the same import, and otherwise goes to the stored one. */
export function billNamed(draft: Draft, id: string): BillFacts {
  const taken = draft.billIds.get(id);
  if (taken === null) skip(problem('csv.billNotTaken', { id: excerpt(id) }));
  return draft.bill(taken ?? id) ?? skip(problem('csv.unknownBill', { id: excerpt(id) }));
}

export function addPayment(draft: Draft, payment: Payment): void {
  const { ledger, report, stamp } = draft;
  report.paymentTally.created += 1;
  if (draft.newBills.has(payment.billId)) return void draft.newPayments.set(payment.id, payment);
  // Its day has been checked already, and an exported one may lie ahead.
  savePayment(ledger, payment.id, payment.billId, { ...payment, paidOn: stamp.today, isFinal: false });
  ledger.putPayment({ ...ledger.payment(payment.id), ...pick(payment, ['paidOn', 'methodAssumed', 'amountAssumed']) });
  report.laterPayments.push({ payment, bill: ledger.bill(payment.billId) });
}

function addRow(draft: Draft, row: PaymentRow): void {
  const { source, amount, paidOn, method, reference = null, notes = null } = row;
  if (paidOn > draft.stamp.today && !source.isExported) valueOf(readPaymentDay(paidOn, draft.stamp.today), 'paidOn');
  const isTaken = source.id === null || draft.newPayments.has(source.id) || draft.ledger.payments.find(source.id);
  const fields = { amount, paidOn, method: method ?? 'other', reference, notes };
  const payment = newPayment((!isTaken && source.id) || draft.stamp.newId(), row.billId, fields, draft.stamp);
  payment.methodAssumed = !method;
  addPayment(draft, payment);
}

function takeMatched(draft: Draft, row: PaymentRow, { by, payment }: Match): void {
  const { ledger, report } = draft;
  const edit = differences<Editable>(payment, {
    billId: row.billId,
    amount: row.amount,
    paidOn: row.paidOn,
    method: row.method ?? payment.method,
    reference: keptText(row.reference, payment.reference, by === 'id'),
    notes: keptText(row.notes, payment.notes, by === 'id'),
  });
  const columns = Object.keys(edit) as (keyof Editable)[];
  if (columns.length === 0) {
    if (by !== 'id' && draft.answerToDuplicate() === 'add') return addRow(draft, row);
    return void (report.paymentTally.unchanged += 1);
  }

  // Its bill's new amount may have changed an automatic payment, or removed it.
  const next = { ...(ledger.payments.find(payment.id) ?? payment), ...edit };
  function shown(side: Editable, column: keyof Editable): ShownValue {
    const { title = '', currency = '' } = draft.bill(side.billId) ?? ledger.bills.asLoaded(side.billId) ?? {};
    return column === 'amount' ? { amount: side.amount, currency } : column === 'billId' ? title : side[column];
  }
  const changes = columns.map((column) => ({ column, from: shown(payment, column), to: shown(next, column) }));
  const update: Update = {
    key: row.source.key,
    record: 'payment',
    title: String(shown(payment, 'billId')),
    day: payment.paidOn,
    changes,
  };
  const followsNewBill = next.billId !== row.source.text('billId').trim() && draft.newBills.has(next.billId);
  const answer: MatchAnswer | undefined = by === 'id' ? 'update' : followsNewBill ? 'add' : draft.answerTo(update);
  if (answer !== 'update') return answer && addRow(draft, row);

  valueOf(readPaymentDay(next.paidOn, draft.stamp.today, payment.paidOn), 'paidOn');
  draft.moveToLedger(next.billId);
  const isFinal = next.replacedAmount !== null && !edit.billId;
  savePayment(ledger, payment.id, next.billId, { ...next, isFinal, alsoLater: next.replacedSeriesAmount !== null });
  report.updates.push(update);
  report.paymentTally.updated += 1;
}

function* matchPayments(rows: readonly PaymentRow[], draft: Draft): Steps<Map<PaymentRow, Match>> {
  const matches = new Map<PaymentRow, Match>();
  const { payments } = draft.stored;
  if (payments.length === 0) return matches;
  const claimed = new Set<string>();
  const lookOf = ({ paidOn, billId }: Payment | PaymentRow): string => paidOn + billId;
  const takeEqual = lookalikes(payments, claimed, (payment) => `${payment.amount} ${lookOf(payment)}`);
  const takeAlike = lookalikes(payments, claimed, lookOf);

  function withId(row: PaymentRow, isEnough: boolean): Payment | undefined {
    const payment = draft.ledger.payments.asLoaded(row.source.id ?? '');
    if (!payment || claimed.has(payment.id)) return undefined;
    if (!isEnough && lookOf(payment) !== lookOf(row)) return undefined;
    claimed.add(payment.id);
    return payment;
  }

  const rounds: [Match['by'], (row: PaymentRow) => Payment | undefined][] = [
    ['id', (row) => withId(row, isMinted(row.source.id))],
    [
      'look',
      (row) =>
        takeEqual(
          `${row.amount} ${lookOf(row)}`,
          ({ reference, notes }) => reference === (row.reference ?? reference) && notes === (row.notes ?? notes),
        ),
    ],
    ['look', (row) => (row.source.id === null ? takeAlike(lookOf(row)) : undefined)],
    ['number', (row) => withId(row, true)],
  ];
  yield* mapInSteps(rounds, ([by, find]) =>
    eachInSteps(rows, (row) => {
      const payment = matches.has(row) ? undefined : find(row);
      if (payment) matches.set(row, { by, payment });
    }),
  );
  return matches;
}

/** Adds each row as a payment, or updates the stored one that it stands for. */
export function* takePayments(draft: Draft, bySheet: readonly PaymentRow[][]): Steps<void> {
  const rows = withoutRepeats(bySheet, draft.report.skipped, (row) => [
    row.billId,
    row.amount,
    row.paidOn,
    row.reference,
  ]);
  const matches = yield* stretch(0, 0.3, matchPayments(rows, draft));
  const take = (row: PaymentRow, match = matches.get(row)): void =>
    draft.attempt(row.source, () => (match ? takeMatched(draft, row, match) : addRow(draft, row)));
  yield* stretch(0.3, 1, eachInSteps(rows, take));
}
