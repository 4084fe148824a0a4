import { monthOf, type DayRange } from '../domain/calendar/days';
import type { Category } from '../domain/records';
import { ALL_TIME, isSameRange, unitOf, type PaymentFilter } from '../domain/search/paymentFilter';
import { yearOf } from '../domain/statistics/months';
import { categoryLabel } from './categories';
import { formatDay, formatMonth, sentence } from './format';
import { t } from './t';

/** "2027", "March 2027", "All time", or both days with their years. */
export function formatPeriod(range: DayRange): string {
  const unit = unitOf(range);
  if (unit) return unit === 'year' ? String(yearOf(range.from)) : sentence(formatMonth(monthOf(range.from)));
  return isSameRange(range, ALL_TIME)
    ? t('paymentList.ranges.allTime')
    : t('paymentList.between', { from: formatDay(range.from), to: formatDay(range.to) });
}

export interface Narrowing {
  field: Exclude<keyof PaymentFilter, keyof DayRange>;
  label: string;
}

/** What a filter selects by, apart from its dates. */
export function narrowingsOf(
  { company, method, currency }: PaymentFilter,
  category: Category | undefined,
): Narrowing[] {
  const all: [Narrowing['field'], string | undefined][] = [
    ['categoryId', category && categoryLabel(category)],
    ['company', company],
    ['method', method && t(`method.${method}`)],
    ['currency', currency],
  ];
  return all.flatMap(([field, label]) => (label ? [{ field, label }] : []));
}
