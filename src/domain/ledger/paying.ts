import { sumOf } from '../collections';
import { amountDueNow, duesOfBill } from '../dues/dues';
import { readPaymentDay } from '../fields';
import { LIMITS } from '../limits';
import { newPayment } from '../newRecords';
import { Refusal } from '../problems';
import type { Bill, Cents, Day, Payment, PaymentFields } from '../records';
import { advanceAll } from './advance';
import { applyFinalAmount, releaseFinalAmount } from './amounts';
import type { Ledger } from './ledger';
import { usualMethod } from './methods';

export interface PaymentEntry extends PaymentFields {
  /** Sets the bill's amount to the total paid. */
  isFinal: boolean;
  /** Hands that final amount on to the series. */
  alsoLater?: boolean;
}

/** Moves a payment's surplus on to the following open bills, and those that paying brings about. Returns every share. */
function spreadSurplus(ledger: Ledger, payment: Payment, surplus: Cents): Payment[] {
  const shares: Payment[] = [];
  let share = { ...payment, amount: payment.amount - surplus };
  let left = surplus;
  while (left > 0 && shares.length + 1 < LIMITS.billsPerPayment) {
    advanceAll(ledger);
    const bill = ledger.bill(share.billId);
    const next = ledger.billsAfter(bill).find((later) => later.remaining > 0 && later.currency === bill.currency);
    if (!next) break;
    // On a bill that was paid already, the payment itself moves on, and its receipts with it.
    if (share.amount > 0) shares.push(ledger.putPayment(share));
    const amount = Math.min(left, next.remaining);
    share = ledger.putPayment({
      ...payment,
      id: share.amount > 0 ? ledger.stamp.newId() : payment.id,
      billId: next.id,
      amount,
    });
    left -= amount;
  }
  return [...shares, ledger.putPayment({ ...share, amount: share.amount + left })];
}

function settleSurplus(ledger: Ledger, payment: Payment, isNew: boolean): void {
  const { amount, paidAmount, currency } = ledger.bill(payment.billId);
  if (ledger.answers.surplus === 'overpay') return;
  // Unanswered, the action stores nothing, so the split that is shown can be worked out by making it.
  const shares = isNew ? spreadSurplus(ledger, payment, Math.min(paidAmount - amount, payment.amount)) : [];
  const reachesLater = shares.some(({ billId }) => billId !== payment.billId);
  const split = reachesLater
    ? shares.map((share) => ({ dueDate: ledger.bill(share.billId).dueDate, amount: share.amount }))
    : [];
  ledger.ask({ kind: 'surplus', by: { amount: paidAmount - amount, currency }, split });
}

/** Records a payment, or replaces the one with that id. An automatic one becomes the user's own. */
export function savePayment(ledger: Ledger, id: string, billId: string, entry: PaymentEntry): void {
  const old = ledger.payments.find(id);
  const day = readPaymentDay(entry.paidOn, ledger.stamp.today, old?.paidOn);
  if (!day.ok) throw new Refusal(day.problem);
  const before = ledger.bill(billId);
  const templateMovedOn =
    old !== undefined &&
    old.replacedSeriesAmount !== null &&
    ledger.series.find(before.seriesId)?.amount !== before.amount;
  if (old) releaseFinalAmount(ledger, old);

  const payment = ledger.putPayment(newPayment(id, billId, entry, { at: old?.createdAt ?? ledger.stamp.at }));
  const { amount, paidAmount, isEstimate } = ledger.bill(billId);
  if (entry.isFinal || (isEstimate && paidAmount === amount)) {
    applyFinalAmount(ledger, payment, entry.alsoLater === true && !templateMovedOn);
  } else if (paidAmount - amount > Math.max(before.paidAmount - before.amount, 0)) {
    settleSurplus(ledger, payment, !old);
  }
}

/** A successor that it brought about stays, and autopay does not try that due again. */
export function deletePayment(ledger: Ledger, id: string): void {
  releaseFinalAmount(ledger, ledger.payment(id));
  ledger.removePayment(id);
}

/** The whole balance, or with instalments only what is due now. */
export type PayExtent = 'balance' | 'due';

/** "dueDate" dates each bill or instalment on its own day, or today where that is still ahead. */
export type PayDating = 'today' | 'dueDate';

function amountToPay(bill: Bill, extent: PayExtent, today: Day): Cents {
  return extent === 'balance' ? bill.remaining : amountDueNow(bill, today);
}

/** Pays without a form, by the usual method. An estimate stays one, and waits to be confirmed. */
export function payOff(ledger: Ledger, billId: string, extent: PayExtent, on: PayDating): void {
  const { today, newId } = ledger.stamp;
  const bill = ledger.bill(billId);
  // An instalment is a figure that the user chose.
  const amountAssumed = bill.isEstimate && bill.instalments.length === 0;
  const how = { ...usualMethod(bill, ledger.payments.of(billId), ledger.methods), amountAssumed };
  const late = on === 'dueDate' ? duesOfBill(bill, today).filter(({ day }) => day < today) : [];
  const rest = { day: today, remaining: amountToPay(bill, extent, today) - sumOf(late, (due) => due.remaining) };
  for (const { day, remaining } of [...late, rest]) {
    const fields = { amount: remaining, paidOn: day, method: how.method, reference: null, notes: null };
    if (remaining > 0) ledger.putPayment({ ...newPayment(newId(), billId, fields, ledger.stamp), ...how });
  }
}
