import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ColumnChart, type Column } from '../../components/charts/ColumnChart';
import { Legend, type LegendEntry } from '../../components/charts/Legend';
import { Stack } from '../../components/layout';
import type { DueTotal } from '../../domain/dues/totals';
import type { Month } from '../../domain/records';
import { averageMonth } from '../../domain/statistics/months';
import { formatMoney, formatMonth, formatShortMonth } from '../../i18n/format';
import { t } from '../../i18n/t';

/** Below this width, large text leaves room to name only every sixth month. */
const ROOMY = 360;

function columnOf({ key, amount, expected, currency }: DueTotal, isLabelled: boolean): Column {
  const words = { month: formatMonth(key), amount: formatMoney(amount, currency) };
  return {
    key,
    amount,
    hatched: expected,
    name:
      expected > 0
        ? t('statistics.columnExpected', { ...words, expected: formatMoney(expected, currency) })
        : t('statistics.column', words),
    label: isLabelled ? formatShortMonth(key).replace(/\s/, '\n') : undefined,
  };
}

interface TrendChartProps {
  months: DueTotal[];
  chosen: Month;
  onMonth: (month: Month) => void;
}

export function TrendChart({ months, chosen, onMonth }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const monthsPerLabel = useWindowDimensions().width < ROOMY ? 6 : 3;
  const average = averageMonth(months);
  const entries: LegendEntry[] = [];
  if (months.some(({ amount, expected }) => amount > expected))
    entries.push({ label: t('statistics.billed'), mark: 'solid' });
  if (months.some(({ expected }) => expected > 0)) entries.push({ label: t('statistics.expected'), mark: 'hatched' });
  if (average) {
    entries.push({
      label: t('statistics.average', { amount: formatMoney(average.amount, average.currency) }),
      mark: 'level',
    });
  }
  return (
    <Stack gap={8}>
      <ColumnChart
        name={t('statistics.trend')}
        columns={months.map((month, index) => columnOf(month, index % monthsPerLabel === 0))}
        height={104}
        selectedKey={chosen}
        level={average?.amount}
        onSelect={onMonth}
      />
      <Legend entries={entries} />
    </Stack>
  );
}
