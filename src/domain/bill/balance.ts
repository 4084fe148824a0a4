import { percentOf } from '../money/amounts';
import type { Bill, BillFacts, Cents, Day, Payment, PaymentTally, Status } from '../records';
import { coverParts } from './instalments';

export interface Balance {
  paidAmount: Cents;
  remaining: Cents;
  overpaid: Cents;
  /** A whole percent. */
  progress: number;
  status: Status;
}

type Owed = Pick<BillFacts, 'amount' | 'dueDate'> & Partial<Pick<BillFacts, 'instalments'>>;

export const NOTHING_PAID: PaymentTally = { paidAmount: 0, lastPaidOn: null };

/** A bill in instalments is due with its first part that is not fully covered. */
function dueDateAt({ dueDate, instalments }: Owed, paidAmount: Cents): Day {
  if (!instalments?.length) return dueDate;
  const parts = coverParts(instalments, paidAmount);
  return (parts.find(({ remaining }) => remaining > 0) ?? parts.at(-1))?.day ?? dueDate;
}

/** The one place that decides what is paid, what remains, the progress and the status. */
export function balanceOf(bill: Owed, paidAmount: Cents, today: Day): Balance {
  const { amount } = bill;
  const dueDate = dueDateAt(bill, paidAmount);
  if (!Number.isSafeInteger(amount) || !Number.isSafeInteger(paidAmount)) {
    throw new RangeError('Amounts must be whole hundredths');
  }
  return {
    paidAmount,
    remaining: Math.max(amount - paidAmount, 0),
    overpaid: Math.max(paidAmount - amount, 0),
    progress: percentOf(paidAmount, amount),
    status: paidAmount >= amount ? 'paid' : dueDate < today ? 'overdue' : paidAmount > 0 ? 'partial' : 'unpaid',
  };
}

export function tallyPayments(payments: readonly Pick<Payment, 'amount' | 'paidOn'>[]): PaymentTally {
  const tally = { ...NOTHING_PAID };
  for (const { amount, paidOn } of payments) {
    tally.paidAmount += amount;
    if (tally.lastPaidOn === null || paidOn > tally.lastPaidOn) tally.lastPaidOn = paidOn;
  }
  return tally;
}

/** The bill as it is stored: its facts, and what follows from its payments and today. */
export function withBalance<Facts extends BillFacts>(
  facts: Facts,
  { paidAmount, lastPaidOn }: PaymentTally,
  today: Day,
): Facts & Bill {
  const dueDate = dueDateAt(facts, paidAmount);
  const { remaining, status } = balanceOf(facts, paidAmount, today);
  // Keys added after a spread would give each bill a shape of its own, which slows every later read.
  return Object.assign(
    { paidAmount, lastPaidOn, remaining, status, ...facts },
    { dueDate, paidAmount, lastPaidOn, remaining, status },
  );
}

/** Where the bill would stand after a payment, given what its other payments come to. */
export function balanceAfter(bill: Owed, paidByOthers: Cents, amount: Cents, isFinal: boolean, today: Day): Balance {
  const total = paidByOthers + amount;
  return balanceOf(isFinal ? { ...bill, amount: total } : bill, total, today);
}

/** Pairs payments, given oldest first, with the balance that each one left. Newest first. */
export function runningBalances<P extends Pick<Payment, 'amount'>>(
  bill: Owed,
  payments: readonly P[],
  today: Day,
): { payment: P; after: Balance }[] {
  let paid = 0;
  return payments.map((payment) => ({ payment, after: balanceOf(bill, (paid += payment.amount), today) })).reverse();
}
