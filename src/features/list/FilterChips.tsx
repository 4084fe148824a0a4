import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Inline, layout } from '../../components/layout';
import { useSeriesTitle } from '../../context/billList';
import { useServices } from '../../context/Services';
import { decimalText } from '../../domain/money/amounts';
import type { Category } from '../../domain/records';
import { activeFilters, type BillFilter, type FilterName } from '../../domain/search/filters';
import { categoryLabel } from '../../i18n/categories';
import { formatMonth } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import { Pill } from './Pill';

type Values = Required<BillFilter>;

interface FilterChipsProps {
  filter: BillFilter;
  category: Category | undefined;
  onChange: (filter: BillFilter) => void;
}

/** Every active filter, each of which a tap removes. */
export function FilterChips({ filter, category, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useServices().ports.locale;
  const seriesTitle = useSeriesTitle(filter.seriesId);
  const labels: { [Name in FilterName]: (value: Values[Name]) => string } = {
    statuses: (statuses) => statuses.map((status) => t(`status.${status}`)).join(', '),
    categoryId: () => (category ? categoryLabel(category) : t('list.category')),
    month: formatMonth,
    minAmount: (cents) => t('list.atLeast', { amount: decimalText(cents, decimalMark) }),
    maxAmount: (cents) => t('list.atMost', { amount: decimalText(cents, decimalMark) }),
    recurrence: (value) =>
      value === 'none'
        ? t('list.notRecurring')
        : value === 'custom'
          ? t('list.customSchedule')
          : formatRecurrence(value),
    currency: (code) => code,
    seriesId: () => t('list.ofSeries', { title: seriesTitle ?? '' }),
    partialOnly: () => t('list.partialOnly'),
    dueWindow: (window) => (window === 'overdue' ? t('status.overdue') : t('list.dueWithin', { count: window })),
    recentlyPaid: () => t('list.headline.recentlyPaid'),
  };
  const labelOf = <Name extends FilterName>(name: Name): string => labels[name](filter[name] as Values[Name]);

  return (
    <Inline wrap gap={8} role="group" aria-label={t('list.activeFilters')} style={styles.chips}>
      {activeFilters(filter).map((name) => (
        <Pill
          key={name}
          icon="x"
          label={labelOf(name)}
          name={t('list.removeFilter', { filter: labelOf(name) })}
          onPress={() => onChange({ ...filter, [name]: undefined })}
        />
      ))}
      <Button kind="text" label={t('list.clear')} onPress={() => onChange({})} style={layout.trailing} />
    </Inline>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
