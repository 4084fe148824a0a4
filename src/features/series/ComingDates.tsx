import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedSection } from '../../components/Paged';
import { useServices } from '../../context/Services';
import { periodOf } from '../../domain/series/periods';
import { formatAmount, formatDay } from '../../i18n/format';
import { skipPeriod } from '../../services/series';
import type { SeriesDetails } from '../../services/seriesDetail';
import { DateRow } from './DateRow';
import { useSeriesAction } from './useSeriesAction';

/** Every date that can still be skipped: unpaid bills from today on, and then the expected periods. */
export function ComingDates({ details: { series, bills, coming } }: { details: SeriesDetails }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const run = useSeriesAction();
  const dates = [
    ...bills
      .filter(({ dueDate, paidAmount }) => dueDate >= today && paidAmount === 0)
      .map((bill) => ({ period: periodOf(bill), day: bill.dueDate, caption: formatAmount(bill.amount, bill) })),
    ...coming.map(({ day, isEstimate }) => ({
      period: day,
      day,
      caption: `${formatAmount(series.amount, { ...series, isEstimate })} · ${t('series.expected')}`,
    })),
  ];
  return (
    <PagedSection title={t('series.coming')} items={dates} atFirst={3}>
      {({ period, caption, ...date }) => {
        const day = formatDay(date.day, today);
        const skip = (): void =>
          run(t('series.skippedDay', { title: series.title, day }), (ports) => skipPeriod(ports, series.id, period));
        return (
          <DateRow key={period} day={day} caption={caption}>
            <Button kind="text" label={t('series.skip')} name={t('series.skipDay', { day })} onPress={skip} />
          </DateRow>
        );
      }}
    </PagedSection>
  );
}
