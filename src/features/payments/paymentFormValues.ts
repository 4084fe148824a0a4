import { decimalText, readAmount, type GroupingMark } from '../../domain/money';
import type { PaymentFormValues } from '../../domain/paymentForm';
import type { Bill, Cents, Day, Payment, PaymentFields } from '../../domain/records';
import { standingAfter, type Standing } from '../../domain/standing';
import type { BillDossier } from '../../services/billDetail';
import { usualMethod } from '../../services/payments';

/** What the form starts with: a stored payment, a draft or nothing, with defaults for the rest. */
export function paymentFormValues(
  payment: Partial<PaymentFields>,
  dossier: BillDossier | null,
  today: Day,
  decimalMark: string,
): PaymentFormValues {
  const amount = payment.amount ?? dossier?.bill.remaining;
  return {
    amount: amount ? decimalText(amount, decimalMark) : '',
    paidOn: payment.paidOn ?? today,
    method: payment.method ?? usualMethod(dossier?.payments ?? []),
    reference: payment.reference ?? '',
    notes: payment.notes ?? '',
    isFinal: false,
  };
}

export interface LiveResult {
  amount: Cents;
  after: Standing;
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
  const after = standingAfter(bill, bill.paidAmount - (editing?.amount ?? 0), amount.value, typed.isFinal, today);
  return { amount: amount.value, after, canBeFinal: after.paidAmount !== bill.amount };
}
