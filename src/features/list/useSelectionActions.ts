import { useChoice, useConfirm } from '../../components/Confirm';
import { toastProblem, useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { amountDueNow } from '../../domain/dues/dues';
import { totalsByCurrency } from '../../domain/money/amounts';
import type { Bill, Cents, Day } from '../../domain/records';
import { formatAmount, formatDay } from '../../i18n/format';
import { t } from '../../i18n/t';
import { feelSuccess } from '../../native/feedback';
import { loadStillOpen } from '../../services/billList';
import { payBills, type PayOptions } from '../../services/payments';
import { skipBills } from '../../services/series';
import { announce } from '../announce';

/** One figure for each currency. */
function figuresOf(bills: readonly Bill[], amountOf: (bill: Bill) => Cents): string[] {
  const totals = totalsByCurrency(bills.map((bill) => ({ amount: amountOf(bill), currency: bill.currency })));
  return totals.map(({ amount, currency }) =>
    formatAmount(amount, { currency, isEstimate: bills.some((bill) => bill.isEstimate && bill.currency === currency) }),
  );
}

/** Of a bill in instalments, only what is due now is paid. */
export function figuresToPay(bills: readonly Bill[], today: Day): string[] {
  return figuresOf(bills, (bill) => amountDueNow(bill, today));
}

const MOST_NAMED = 5;

function named(bills: readonly Bill[], today: Day): string {
  const shown = bills.length > MOST_NAMED ? bills.slice(0, MOST_NAMED - 1) : bills;
  const lines: string[] = shown.map(({ title, dueDate }) =>
    t('list.select.line', { title, day: formatDay(dueDate, today) }),
  );
  if (shown.length < bills.length) lines.push(t('list.select.more', { count: bills.length - shown.length }));
  return lines.join('\n');
}

function paragraphs(...texts: (string | false)[]): string {
  return texts.filter(Boolean).join('\n\n');
}

/** Each asks with the total first, and is then one transaction with one Undo. */
export function useSelectionActions(ids: readonly string[], onDone: () => void): { pay: () => void; skip: () => void } {
  const { ports, today } = useServices();
  const choose = useChoice();
  const confirm = useConfirm();
  const action = useAction(toastProblem);

  async function pay(): Promise<void> {
    const bills = await loadStillOpen(ports, ids);
    const total = figuresToPay(bills, today).join(t('and'));
    const estimates = bills.filter(({ isEstimate }) => isEstimate).length;
    const hasPast = bills.some(({ dueDate }) => dueDate < today);
    const on = await choose<NonNullable<PayOptions['on']>>({
      title: t('list.select.payTitle', { count: bills.length, total }),
      message: paragraphs(
        named(bills, today),
        bills.some(({ instalments }) => instalments.length > 0) && t('list.select.partsOnly'),
        estimates > 0 && t('list.select.estimates', { count: estimates }),
        hasPast && bills.some(({ dueDate }) => dueDate > today) && t('list.select.notYetDue'),
      ),
      options: [
        { label: t('list.select.payToday'), value: 'today' },
        ...(hasPast
          ? [{ label: t('list.select.payWhenDue', { count: bills.length }), value: 'dueDate' as const }]
          : []),
      ],
    });
    if (!on) return;
    const done = await payBills(
      ports,
      bills.map(({ id }) => id),
      { extent: 'due', on, shown: bills },
    );
    feelSuccess();
    onDone();
    announce(ports, done, t('list.select.paid', { count: bills.length, total }));
  }

  async function skip(): Promise<void> {
    const chosen = await loadStillOpen(ports, ids);
    const bills = chosen.filter(({ seriesId, paidAmount }) => seriesId !== null && paidAmount === 0);
    if (bills.length === 0) return toastProblem(t('list.select.skipRule'));
    const total = figuresOf(bills, ({ remaining }) => remaining).join(t('and'));
    const kept = chosen.length - bills.length;
    const agreed = await confirm({
      title: t('list.select.skipTitle', { count: bills.length, total }),
      message: paragraphs(
        named(bills, today),
        t('list.select.skipEffect'),
        kept > 0 && `${t('list.select.skipRule')} ${t('list.select.kept', { count: kept })}`,
      ),
      confirm: t('list.select.skip'),
    });
    if (!agreed) return;
    const done = await skipBills(
      ports,
      bills.map(({ id }) => id),
    );
    onDone();
    announce(ports, done, t('list.select.skipped', { count: bills.length }));
  }

  return { pay: () => action.run(pay), skip: () => action.run(skip) };
}
