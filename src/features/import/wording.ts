import { BUILT_IN_CATEGORIES } from '../../domain/defaults';
import type { Method, Recurrence } from '../../domain/records';
import { excerpt } from '../../domain/text';
import type { Column } from '../../formats/csv/columns';
import type { ShownValue, Update } from '../../formats/csv/questions';
import { categoryLabel } from '../../i18n/categories';
import { formatDay, formatMoney } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import { t } from '../../i18n/t';

const NAMES_SHOWN = 8;

export function listed(names: readonly string[]): string {
  const more = names.length > NAMES_SHOWN ? [t('csv.andMore', { count: names.length - NAMES_SHOWN })] : [];
  return [...names.slice(0, NAMES_SHOWN), ...more].join(', ');
}

export function columnLabel(column: Column): string {
  return t(`csv.columns.${column}`);
}

export function headingLabel(headings: readonly string[] | undefined, position: number): string {
  return excerpt(headings?.[position] ?? '') || t('csv.columnNumber', { number: position + 1 });
}

function valueLabel(column: Column, value: ShownValue): string {
  if (value === null) return t('csv.values.empty');
  if (typeof value === 'boolean') return t(value ? 'csv.values.on' : 'csv.values.off');
  if (typeof value === 'object') return formatMoney(value.amount, value.currency);
  if (column === 'dueDate' || column === 'endDate' || column === 'paidOn') return formatDay(String(value));
  if (column === 'recurrence') return formatRecurrence(value as Recurrence);
  const builtIn = column === 'category' && BUILT_IN_CATEGORIES.find(({ name }) => name === value);
  if (builtIn) return categoryLabel(builtIn);
  return column === 'method' ? t(`method.${value as Method}`) : String(value);
}

export function updateTitle({ record, title, day }: Update): string {
  return t(record === 'bill' ? 'csv.nextBill' : 'csv.paymentOf', { title, day: formatDay(day) });
}

/** One line for each value: old → new. */
export function changeLines({ changes }: Update): string {
  return changes
    .map(({ column, from, to }) =>
      t('csv.change', { column: columnLabel(column), from: valueLabel(column, from), to: valueLabel(column, to) }),
    )
    .join('\n');
}
