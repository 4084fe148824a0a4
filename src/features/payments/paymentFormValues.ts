import { balanceAfter, type Balance } from '../../domain/bill/balance';
import type { PaymentFormValues } from '../../domain/bill/paymentForm';
import { decimalText, readAmount, type GroupingMark } from '../../domain/money/amounts';
import type { Bill, Cents, Day, Payment } from '../../domain/records';
import type { BillDetails } from '../../services/billDetail';

/** What the form starts with: a stored payment, a draft or nothing, with defaults for the rest. */
export function paymentFormValues(
  payment: Partial<Payment>,
  details: BillDetails | null,
  today: Day,
  decimalMark: string,
): PaymentFormValues {
  const amount = payment.amount ?? details?.bill.remaining;
  // Correcting what settled an estimate gives the real amount, and not a new debt.
  const settledEstimate = payment.id !== undefined && details?.bill.isEstimate === true && details.bill.remaining === 0;
  return {
    amount: amount ? decimalText(amount, decimalMark) : '',
    paidOn: payment.paidOn ?? today,
    method: payment.method ?? details?.usualMethod ?? 'other',
    reference: payment.reference ?? '',
    notes: payment.notes ?? '',
    isFinal: Boolean(payment.replacedAmount) || settledEstimate,
    alsoLater: Boolean(payment.replacedSeriesAmount),
  };
}

export interface LiveResult {
  amount: Cents;
  after: Balance;
  /** True when the amount differs from the balance, so that "final amount" would change the bill. */
  canBeFinal: boolean;
  isFinal: boolean;
  /** The bill's amount unless this payment is the final one. */
  billAmount: Cents;
}

/** Null until the typed amount can be read. */
export function liveResult(
  bill: Bill,
  editing: Payment | undefined,
  typed: Pick<PaymentFormValues, 'amount' | 'isFinal'>,
  grouping: GroupingMark,
  today: Day,
): LiveResult | null {
  const amount = readAmount(typed.amount, grouping, bill);
  if (!amount.ok) return null;
  const billAmount = editing?.replacedAmount ?? bill.amount;
  const paidByOthers = Math.max(bill.paidAmount - (editing?.amount ?? 0), 0);
  const after = balanceAfter({ ...bill, amount: billAmount }, paidByOthers, amount.value, typed.isFinal, today);
  const canBeFinal = after.paidAmount !== billAmount;
  return { amount: amount.value, after, canBeFinal, isFinal: canBeFinal && typed.isFinal, billAmount };
}
