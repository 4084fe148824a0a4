import type { DueTotal } from '../../domain/dues/totals';
import type { Day, Month } from '../../domain/records';
import { yearOf } from '../../domain/statistics/months';
import { formatMoney, formatMonth, formatMonthName } from '../../i18n/format';
import { t } from '../../i18n/t';

/** With its year, unless that is the year of `today`. Every line here names a month through this. */
export function monthWords(month: Month, today: Day): string {
  return yearOf(month) === yearOf(today) ? formatMonthName(month) : formatMonth(month);
}

/** How many dues a total holds, and how much of it has no bill yet. */
export function countWords({ count, expected, currency }: DueTotal): string {
  return expected > 0
    ? t('statistics.withExpected', { count, amount: formatMoney(expected, currency) })
    : t('counts.bills', { count });
}
