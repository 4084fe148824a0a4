import { markPaymentsSeen, prematurePayments } from '../data/payments';
import { addDays } from '../domain/calendar/days';
import { takeBackAutomatic } from '../domain/ledger/autopay';
import * as paying from '../domain/ledger/paying';
import type { Answers } from '../domain/ledger/questions';
import { requireAsShown, type ShownFigures } from '../domain/ledger/shown';
import { Refusal } from '../domain/problems';
import type { Attachment } from '../domain/records';
import { act, actOrAsk, type Done, type Outcome } from './act';
import { todayOf, transact, type Ports } from './ports';
import { withReceiptChanges, type ReceiptChanges } from './receipts';

export interface PaymentRequest {
  /** Minted when the form opens, so that a double tap saves once. */
  id: string;
  billId: string;
  input: paying.PaymentEntry;
  receipts?: ReceiptChanges;
  /** The bill as the form last showed it. */
  shown?: ShownFigures;
}

function savePayment(
  ports: Ports,
  { id, billId, input, receipts, shown }: PaymentRequest,
  answers: Answers,
  mode: 'record' | 'edit',
): Promise<Outcome> {
  return withReceiptChanges(ports, id, receipts, (storeReceipts) =>
    actOrAsk(ports, { billIds: [billId], paymentIds: [id] }, answers, async (ledger) => {
      const bill = ledger.bill(billId);
      const old = ledger.payments.find(id);
      if (mode === 'record' && old) return;
      if (mode === 'edit' && old?.billId !== billId) throw new Refusal('rules.paymentGone');
      requireAsShown(bill, shown);
      paying.savePayment(ledger, id, billId, input);
      await storeReceipts(ledger);
    }),
  );
}

export function recordPayment(ports: Ports, request: PaymentRequest, answers: Answers = {}): Promise<Outcome> {
  return savePayment(ports, request, answers, 'record');
}

export function editPayment(ports: Ports, request: PaymentRequest, answers: Answers = {}): Promise<Outcome> {
  return savePayment(ports, request, answers, 'edit');
}

export interface PayOptions {
  extent?: paying.PayExtent;
  on?: paying.PayDating;
  /** The bills as the screen showed them. */
  shown?: readonly (ShownFigures & { id: string })[];
}

/** One transaction with one Undo. Balances are read inside it, so a second tap finds nothing left to pay. */
export function payBills(
  ports: Ports,
  billIds: readonly string[],
  { extent = 'balance', on = 'today', shown = [] }: PayOptions = {},
): Promise<Done> {
  return act(ports, { billIds }, (ledger) => {
    for (const figures of shown)
      if (ledger.bill(figures.id).remaining > 0) requireAsShown(ledger.bill(figures.id), figures);
    for (const id of billIds) paying.payOff(ledger, id, extent, on);
  });
}

/** On an automatic payment, this is "Didn't go through". */
export function deletePayment(ports: Ports, id: string): Promise<Done> {
  return act(ports, { paymentIds: [id] }, (ledger) => ledger.payments.find(id) && paying.deletePayment(ledger, id));
}

export function deleteReceipt(ports: Ports, { id, paymentId }: Attachment): Promise<Done> {
  return act(ports, { paymentIds: [paymentId] }, (ledger) => ledger.attachments.remove(id));
}

/** Clears Home's list of what autopay recorded. */
export function dismissAutopayList(ports: Ports): Promise<void> {
  return transact(ports, markPaymentsSeen);
}

export async function takeBackPrematurePayments(ports: Ports): Promise<Done> {
  const paymentIds = (await ports.db.read((sql) => prematurePayments(sql, todayOf(ports)))).map(({ id }) => id);
  return act(ports, { paymentIds }, (ledger) => takeBackAutomatic(ledger, addDays(ledger.stamp.today, 1)));
}
