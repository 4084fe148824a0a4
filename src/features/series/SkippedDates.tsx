import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedSection } from '../../components/Paged';
import { useServices } from '../../context/Services';
import type { Day, Series } from '../../domain/records';
import { formatDay } from '../../i18n/format';
import { bringBack } from '../../services/series';
import { DateRow } from './DateRow';
import { useSeriesAction } from './useSeriesAction';

export function SkippedDates({ series: { id, title, skips } }: { series: Series }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const run = useSeriesAction();
  const ahead = skips.filter((day) => day >= today);
  const takeBack = (periods: Day[]): void =>
    run(t('series.broughtBack', { title, count: periods.length }), (ports, answers) =>
      bringBack(ports, id, periods, answers),
    );

  return (
    <PagedSection
      title={t('series.skipped')}
      items={[...ahead, ...skips.filter((day) => day < today).reverse()]}
      atFirst={4}
      footer={
        ahead.length > 1 && (
          <Button kind="tonal" icon="play" label={t('series.bringBackAll')} onPress={() => takeBack(ahead)} />
        )
      }
    >
      {(period) => {
        const day = formatDay(period, today);
        return (
          <DateRow key={period} day={day}>
            <Button
              kind="text"
              label={t('series.bringBack')}
              name={t('series.bringBackDay', { day })}
              onPress={() => takeBack([period])}
            />
          </DateRow>
        );
      }}
    </PagedSection>
  );
}
