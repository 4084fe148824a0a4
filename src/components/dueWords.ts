import { daysBetween } from '../domain/calendar/days';
import type { Due } from '../domain/dues/dues';
import type { DueTotal } from '../domain/dues/totals';
import type { Day } from '../domain/records';
import { formatAmount, formatBillTiming, formatDay, formatMoney, sentence } from '../i18n/format';
import { t } from '../i18n/t';
import type { RowWords } from './AmountRow';

/** Goes by the date, since a stored status is out of date when catch-up could not write. */
function stateOf(due: Due, today: Day, dueSoonDays: number): Pick<RowWords, 'state' | 'tone' | 'icon'> {
  if (due.remaining === 0) return { state: t('status.paid'), tone: 'primary', icon: 'check-circle' };
  const state = sentence(formatBillTiming({ status: 'unpaid', dueDate: due.day }, today));
  if (due.day < today) return { state, tone: 'overdue', icon: 'alert-circle' };
  if (due.isExpected) return { state: t('dues.expectedOn', { day: formatDay(due.day, today) }), tone: 'muted' };
  return { state, tone: !due.byAutopay && daysBetween(today, due.day) <= dueSoonDays ? 'soon' : 'muted' };
}

function detailsOf(due: Due, today: Day): string[] {
  const { day, amount, remaining, source } = due;
  const details: string[] = [];
  if (remaining === 0) details.push(t('due.on', { day: formatDay(day, today) }));
  else if (remaining < amount)
    details.push(t('dues.partPaid', { amount: formatMoney(amount - remaining, source.currency) }));
  if (due.isExpected && day < today) details.push(t('dues.expected'));
  if (!due.isExpected && due.part)
    details.push(t('dues.part', { part: due.part, parts: due.source.instalments.length }));
  if (due.byAutopay) details.push(t('dues.autopay'));
  return details;
}

/** Says which bill was paid, since a series' bills share their title and several may be paid on one day. */
export function paidFor(dueDate: Day | null, paidOn: Day, today: Day): string[] {
  return dueDate === null || dueDate === paidOn ? [] : [t('due.on', { day: formatDay(dueDate, today) })];
}

export function dueWords(due: Due, today: Day, dueSoonDays: number): RowWords {
  const amount = formatAmount(due.remaining || due.amount, {
    currency: due.source.currency,
    isEstimate: due.isEstimate,
  });
  return {
    title: due.source.title,
    amount,
    spokenAmount: due.remaining === 0 || due.isExpected ? amount : t('dues.left', { amount }),
    details: detailsOf(due, today),
    ...stateOf(due, today, dueSoonDays),
  };
}

/** How much of a total is expected or estimated. Empty when all of it is certain. */
export function uncertaintyWords({ expected, estimated, currency }: DueTotal): string {
  return [
    expected > 0 && t('dues.ofItExpected', { amount: formatMoney(expected, currency) }),
    estimated > 0 && t('dues.ofItEstimated', { amount: formatMoney(estimated, currency) }),
  ]
    .filter(Boolean)
    .join(' ');
}
