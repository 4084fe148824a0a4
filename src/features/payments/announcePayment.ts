import { showToast } from '../../components/Toasts';
import { formatDay, formatMoney } from '../../i18n/format';
import { t } from '../../i18n/t';
import { feelSuccess } from '../../native/feedback';
import type { SavedPayment } from '../../services/payments';
import { todayOf, type Ports } from '../../services/ports';
import { undoPayment } from '../../services/undo';

export function nextBillNote(ports: Ports, { successor }: Pick<SavedPayment, 'successor'>): string {
  return successor ? t('bill.nextDue', { day: formatDay(successor.bill.dueDate, todayOf(ports)) }) : '';
}

/** The toast, with Undo, that follows every recorded payment. */
export function announcePayment(ports: Ports, saved: SavedPayment): void {
  const { title, currency } = saved.after;
  feelSuccess();
  showToast({
    text: `${t('payment.recorded', { amount: formatMoney(saved.payment.amount, currency), title })} ${nextBillNote(ports, saved)}`.trim(),
    async undo() {
      await undoPayment(ports, saved);
      showToast({ text: t('payment.undone') });
    },
  });
}
