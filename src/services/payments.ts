import { attachmentsOfPayment } from '../data/attachments';
import type { Sql } from '../data/database';
import { findPayment, paymentsOf, putPayments, removePayment } from '../data/payments';
import { balanceAfter } from '../domain/bill/balance';
import type { PaymentInput } from '../domain/bill/paymentForm';
import { readPaymentDay } from '../domain/fields';
import { LIMITS } from '../domain/limits';
import { Refusal } from '../domain/problems';
import type { Bill, Cents, Method, Payment, Stamp } from '../domain/records';
import { change, type Ports } from './ports';
import { discardReceiptFiles, withReceiptChanges, type ReceiptChanges } from './receipts';
import { requireBill, reviseBill, type Revision } from './revise';

export interface SavedPayment extends Revision {
  outcome: 'saved';
  payment: Payment;
}

/** Nothing was written in the last two cases. */
export type PaymentResult = SavedPayment | { outcome: 'overpays'; by: Cents } | { outcome: 'alreadySaved' };

export interface PaymentRequest {
  /** Minted when the form opens, so that a double tap saves once. */
  id: string;
  billId: string;
  input: PaymentInput;
  receipts?: ReceiptChanges;
  overpaymentConfirmed?: boolean;
}

async function store(sql: Sql, bill: Bill, payment: Payment, billAmount: Cents, stamp: Stamp): Promise<SavedPayment> {
  await putPayments(sql, [payment]);
  const revision = await reviseBill(sql, bill, { ...bill, amount: billAmount, updatedAt: stamp.at }, stamp);
  return { outcome: 'saved', payment, ...revision };
}

function savePayment(ports: Ports, request: PaymentRequest, mode: 'record' | 'edit'): Promise<PaymentResult> {
  const {
    id,
    billId,
    input: { isFinal, ...fields },
  } = request;
  return withReceiptChanges(ports, id, request.receipts, (storeReceipts) =>
    change(ports, async (sql, stamp): Promise<PaymentResult> => {
      const bill = await requireBill(sql, billId);
      const old = await findPayment(sql, id);
      if (mode === 'record' && old) return { outcome: 'alreadySaved' };
      if (mode === 'edit' && old?.billId !== billId) throw new Refusal('payment.gone');
      const day = readPaymentDay(fields.paidOn, stamp.today, old?.paidOn);
      if (!day.ok) throw new Refusal(day.problem);

      const after = balanceAfter(bill, bill.paidAmount - (old?.amount ?? 0), fields.amount, isFinal, stamp.today);
      if (isFinal && after.paidAmount >= LIMITS.amountCents) throw new Refusal('input.amountTooLarge');
      if (after.overpaid > 0 && after.paidAmount > bill.paidAmount && !request.overpaymentConfirmed) {
        return { outcome: 'overpays', by: after.overpaid };
      }
      const payment = { id, billId, ...fields, createdAt: old?.createdAt ?? stamp.at };
      const saved = await store(sql, bill, payment, isFinal ? after.paidAmount : bill.amount, stamp);
      await storeReceipts(sql);
      return saved;
    }),
  );
}

export function recordPayment(ports: Ports, request: PaymentRequest): Promise<PaymentResult> {
  return savePayment(ports, request, 'record');
}

export function editPayment(ports: Ports, request: PaymentRequest): Promise<PaymentResult> {
  return savePayment(ports, request, 'edit');
}

/** The method of the bill's latest payment, as the likeliest for its next. */
export function usualMethod(payments: readonly Payment[]): Method {
  return payments[payments.length - 1]?.method ?? 'other';
}

/** Reads the balance inside the transaction, so a second tap finds nothing left and returns null. */
export function markPaidInFull(ports: Ports, billId: string): Promise<SavedPayment | null> {
  return change(ports, async (sql, stamp) => {
    const bill = await requireBill(sql, billId);
    if (bill.remaining === 0) return null;
    const method = usualMethod(await paymentsOf(sql, billId));
    const payment = {
      id: stamp.newId(),
      billId,
      amount: bill.remaining,
      paidOn: stamp.today,
      method,
      reference: null,
      notes: null,
      createdAt: stamp.at,
    };
    return store(sql, bill, payment, bill.amount, stamp);
  });
}

/** A successor that the payment brought about stays. */
export async function deletePayment(ports: Ports, id: string): Promise<void> {
  const receipts = await change(ports, async (sql, stamp) => {
    const payment = await findPayment(sql, id);
    if (!payment) return [];
    const bill = await requireBill(sql, payment.billId);
    const attachments = await attachmentsOfPayment(sql, id);
    await removePayment(sql, id);
    await reviseBill(sql, bill, { ...bill, updatedAt: stamp.at }, stamp);
    return attachments;
  });
  await discardReceiptFiles(ports, receipts);
}
