import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BillTile } from '../../components/BillTile';
import { Card, Inline, layout, Stack } from '../../components/layout';
import { Chip } from '../../components/StatusChip';
import { Heading, Txt } from '../../components/Txt';
import { useServices } from '../../context/Services';
import { groupBy } from '../../domain/collections';
import { isRunning } from '../../domain/series/periods';
import { formatAmount, formatDay, formatMoney } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import type { SeriesDetails } from '../../services/seriesDetail';
import { SeriesArrears } from './SeriesArrears';

export function SeriesSummary({
  details: { series, category, year, overdue },
}: {
  details: SeriesDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const { endDate, endCount } = series;
  const ending = !isRunning(series)
    ? t('series.ended')
    : endDate !== null
      ? t('series.endsOn', { day: formatDay(endDate, today) })
      : endCount !== null && t('series.endsAfter', { count: endCount });
  const yearLabel = t('series.yearTotal', { year: today.slice(0, 4) });

  return (
    <Stack>
      <Inline>
        <BillTile bill={series} category={category} />
        <Stack gap={0} style={layout.grow}>
          <Heading variant="title">{series.title}</Heading>
          <Txt color="muted">{`${formatRecurrence(series.recurrence)} · ${formatAmount(series.amount, { ...series, isEstimate: series.amountVaries })}`}</Txt>
        </Stack>
      </Inline>
      {(series.autopay || series.amountVaries || ending !== false) && (
        <Inline wrap gap={8}>
          {series.autopay && <Chip tone="primary" icon="refresh-cw" label={t('series.autopay')} />}
          {series.amountVaries && <Chip tone="muted" icon="activity" label={t('series.varies')} />}
          {ending !== false && <Chip tone="muted" icon="flag" label={ending} />}
        </Inline>
      )}
      {[...groupBy(overdue, ({ source }) => source.currency)].map(([currency, dues]) => (
        <SeriesArrears key={currency} series={series} dues={dues} />
      ))}
      {year.map(({ currency, amount, remaining, expected }) => (
        <Card key={currency} gap={2} role="group" aria-label={`${yearLabel}: ${formatMoney(amount, currency)}`}>
          <Txt variant="label" color="muted">
            {yearLabel}
          </Txt>
          <Txt variant="amount">{formatMoney(amount, currency)}</Txt>
          <Txt variant="caption" color="muted">
            {t('series.yearPaid', { amount: formatMoney(amount - remaining, currency) })}
            {expected > 0 && ` · ${t('series.yearExpected', { amount: formatMoney(expected, currency) })}`}
          </Txt>
        </Card>
      ))}
    </Stack>
  );
}
