import { balanceAfter, type Balance } from '../../domain/bill/balance';
import type { PaymentFormValues } from '../../domain/bill/paymentForm';
import { decimalText, readAmount, type GroupingMark } from '../../domain/money/amounts';
import type { Bill, Cents, Day, Payment, PaymentFields } from '../../domain/records';
import type { BillDetails } from '../../services/billDetail';

/** What the form starts with: a stored payment, a draft or nothing, with defaults for the rest. */
export function paymentFormValues(
  payment: Partial<PaymentFields>,
  details: BillDetails | null,
  today: Day,
  decimalMark: string,
): PaymentFormValues {
  const amount = payment.amount ?? details?.bill.remaining;
  return {
    amount: amount ? decimalText(amount, decimalMark) : '',
    paidOn: payment.paidOn ?? today,
    method: payment.method ?? details?.usualMethod ?? 'other',
    reference: payment.reference ?? '',
    notes: payment.notes ?? '',
    isFinal: false,
  };
}

export interface LiveResult {
  amount: Cents;
  after: Balance;
  /** True when the amount differs from the balance, so that "final amount" would change the bill. */
  canBeFinal: boolean;
}

/** Null until the typed amount can be read. */
export function liveResult(
  bill: Bill,
  editing: Payment | undefined,
  typed: Pick<PaymentFormValues, 'amount' | 'isFinal'>,
  grouping: GroupingMark,
  today: Day,
): LiveResult | null {
  const amount = readAmount(typed.amount, grouping);
  if (!amount.ok) return null;
  const after = balanceAfter(bill, bill.paidAmount - (editing?.amount ?? 0), amount.value, typed.isFinal, today);
  return { amount: amount.value, after, canBeFinal: after.paidAmount !== bill.amount };
}
