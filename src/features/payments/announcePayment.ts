import { sumOf } from '../../domain/collections';
import { added } from '../../domain/ledger/tracked';
import { formatDay, formatMoney } from '../../i18n/format';
import { t } from '../../i18n/t';
import { feelSuccess } from '../../native/feedback';
import type { Done } from '../../services/act';
import type { Ports } from '../../services/ports';
import { announce } from '../announce';

export function nextBillNote({ changes, day }: Done): string {
  const next = added(changes.bills).find(({ remaining }) => remaining > 0);
  return next ? t('bill.nextDue', { day: formatDay(next.dueDate, day) }) : '';
}

/** The toast, with Undo, that follows a payment on one bill or series. */
export function announcePayment(ports: Ports, done: Done): void {
  const payments = added(done.changes.payments);
  const bill = done.changes.bills.after.find(({ id }) => id === payments[0]?.billId);
  if (!bill) return;
  feelSuccess();
  const amount = formatMoney(
    sumOf(payments, (payment) => payment.amount),
    bill.currency,
  );
  announce(ports, done, `${t('payment.recorded', { amount, title: bill.title })} ${nextBillNote(done)}`.trim());
}
