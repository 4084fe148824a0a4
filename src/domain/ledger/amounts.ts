import { fitToTotal } from '../bill/instalments';
import { compareText, differs, sumOf } from '../collections';
import { LIMITS } from '../limits';
import { NOTHING_REPLACED } from '../newRecords';
import { Refusal } from '../problems';
import type { Bill, Cents, Payment } from '../records';
import type { Ledger } from './ledger';

export function hasOwnPayment(ledger: Ledger, { id }: Bill): boolean {
  return ledger.payments.of(id).some(({ automatic }) => !automatic);
}

function storeAmount(ledger: Ledger, id: string, amount: Cents, isEstimate: boolean): Bill {
  return ledger.updateBill(id, { amount, isEstimate, instalments: fitToTotal(ledger.bill(id).instalments, amount) });
}

function untie(ledger: Ledger, payments: readonly Payment[]): void {
  for (const payment of payments)
    if (payment.replacedAmount !== null) ledger.putPayment({ ...payment, ...NOTHING_REPLACED });
}

/** Nobody gave the payment's amount, so it changes with that of the bill that it settled. */
export function followsAmount(payment: Payment, bill: Bill): boolean {
  return bill.status === 'paid' && (payment.automatic || (payment.amountAssumed && bill.isEstimate));
}

/** A new amount that no payment brought about. */
export function reprice(ledger: Ledger, bill: Bill, amount: Cents, isEstimate: boolean): Bill {
  if (amount !== bill.amount) {
    untie(ledger, ledger.payments.of(bill.id));
    const following = ledger.payments.of(bill.id).filter((payment) => followsAmount(payment, bill));
    following.sort((a, b) => compareText(a.paidOn, b.paidOn));
    const taken = sumOf(following, (payment) => payment.amount) + amount - bill.amount;
    const fitted = fitToTotal(following, Math.max(Math.min(taken, amount), 0));
    for (const payment of fitted) ledger.putPayment(payment);
    for (const { id } of following.slice(fitted.length)) ledger.removePayment(id);
  }
  return storeAmount(ledger, bill.id, amount, isEstimate);
}

/** Sets the template's amount, and that of later bills which are open or which only autopay has paid. */
export function repriceLater(
  ledger: Ledger,
  bill: Bill,
  amount: Cents,
  only: (later: Bill) => boolean = () => true,
): void {
  const series = ledger.series.find(bill.seriesId);
  if (series?.currency === bill.currency) ledger.updateSeries(series.id, { amount });
  for (const later of ledger.billsAfter(bill)) {
    const settledByHand = later.status === 'paid' && hasOwnPayment(ledger, later);
    if (later.currency === bill.currency && !settledByHand && only(later))
      reprice(ledger, later, amount, later.isEstimate);
  }
}

/** Estimates stand at the latest confirmed amount. A guess never turns a part payment into a full one. */
function followWithEstimates(ledger: Ledger, bill: Bill): void {
  if (
    !ledger.series.find(bill.seriesId)?.amountVaries ||
    !ledger.billsAfter(bill).every(({ isEstimate }) => isEstimate)
  )
    return;
  repriceLater(ledger, bill, bill.amount, (later) => later.status === 'paid' || later.paidAmount < bill.amount);
}

/** The amount as typed by the user, which confirms an estimate. */
export function setAmount(ledger: Ledger, id: string, amount: Cents): void {
  followWithEstimates(ledger, reprice(ledger, ledger.bill(id), amount, false));
}

/** Puts back what a final amount replaced. Later bills follow, unless the template has changed since. */
export function releaseFinalAmount(ledger: Ledger, payment: Payment): void {
  const { billId, replacedAmount, replacedEstimate, replacedInstalments, replacedSeriesAmount } = payment;
  if (replacedAmount === null) return;
  const bill = ledger.bill(billId);
  if (replacedSeriesAmount !== null && ledger.series.find(bill.seriesId)?.amount === bill.amount) {
    repriceLater(ledger, bill, replacedSeriesAmount, (later) => later.amount === bill.amount);
  }
  // A later final payment replaced an amount that no longer stands.
  const payments = ledger.payments.of(billId);
  untie(ledger, payments.slice(payments.findIndex(({ id }) => id === payment.id)));
  // The parts that it cut off come back, unless the plan has been changed since.
  if (!differs(bill, { instalments: fitToTotal(replacedInstalments, bill.amount) }))
    ledger.updateBill(billId, { instalments: replacedInstalments });
  followWithEstimates(ledger, storeAmount(ledger, billId, replacedAmount, replacedEstimate));
}

/** Makes the bill's amount what has been paid, and has the payment remember the amount that it replaced. */
export function applyFinalAmount(ledger: Ledger, payment: Payment, alsoLater: boolean): void {
  const { id, seriesId, currency, amount, isEstimate, instalments, paidAmount } = ledger.bill(payment.billId);
  if (paidAmount >= LIMITS.amountCents) throw new Refusal('input.amountTooLarge');
  const series = ledger.series.find(seriesId);
  const replacedSeriesAmount =
    alsoLater && series?.currency === currency && !series.amountVaries ? series.amount : null;
  ledger.putPayment({
    ...payment,
    replacedAmount: amount,
    replacedEstimate: isEstimate,
    replacedInstalments: instalments,
    replacedSeriesAmount,
  });
  const bill = storeAmount(ledger, id, paidAmount, false);
  if (replacedSeriesAmount !== null) repriceLater(ledger, bill, paidAmount);
  followWithEstimates(ledger, bill);
}
