import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '../../components/charts/ColumnChart';
import { Legend } from '../../components/charts/Legend';
import { Card, Section } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { useServices } from '../../context/Services';
import { formatAmount, formatDay, formatMoney } from '../../i18n/format';
import type { SeriesDetails } from '../../services/seriesDetail';

const PAST_COLUMNS = 12;
const COMING_COLUMNS = 3;

export function AmountsChart({ details: { series, bills, coming } }: { details: SeriesDetails }): ReactElement | null {
  const { t } = useTranslation();
  const { today } = useServices();
  const { currency } = series;
  const stored = bills.filter((bill) => bill.currency === currency).slice(-PAST_COLUMNS);
  const points = [
    ...stored.map(({ id, dueDate, amount, isEstimate }) => ({
      key: id,
      day: dueDate,
      amount,
      isEstimate,
      unsure: isEstimate,
    })),
    ...coming
      .slice(0, Math.max(COMING_COLUMNS, 6 - stored.length))
      .map(({ day, amount, isEstimate }) => ({ key: day, day, amount, isEstimate, unsure: true })),
  ];
  if (points.length < 2) return null;

  const labelEvery = Math.ceil(points.length / 3);
  const columns = points.map(({ key, day, amount, isEstimate, unsure }, index) => ({
    key,
    amount,
    hatched: unsure ? amount : 0,
    name: `${formatDay(day)}: ${formatAmount(amount, { currency, isEstimate })}`,
    label: index % labelEvery === 0 ? formatDay(day, today) : undefined,
  }));
  const amounts = points.map(({ amount }) => amount);
  const least = formatMoney(Math.min(...amounts), currency);
  const most = formatMoney(Math.max(...amounts), currency);
  return (
    <Section title={t('series.amounts')}>
      <Card>
        <Txt color="muted">
          {least === most ? t('series.steady', { amount: most }) : t('series.range', { least, most })}
        </Txt>
        <ColumnChart name={t('series.amounts')} columns={columns} height={96} />
        <Legend
          entries={[
            { label: t('series.billed'), mark: 'solid' },
            { label: t('series.unsure'), mark: 'hatched' },
          ]}
        />
      </Card>
    </Section>
  );
}
