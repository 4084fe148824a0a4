import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '../../components/BelowFold';
import { Screen, Scroll } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { useSeries } from '../../context/series';
import type { RouteProps } from '../routes';
import { AmountsChart } from './AmountsChart';
import { ComingDates } from './ComingDates';
import { SeriesActions } from './SeriesActions';
import { SeriesBills } from './SeriesBills';
import { SeriesSummary } from './SeriesSummary';
import { SkippedDates } from './SkippedDates';

export function SeriesContainer({ route }: RouteProps<'Series'>): ReactElement {
  const { t } = useTranslation();
  const query = useSeries(route.params.id);
  return (
    <Screen title={t('series.title')}>
      <Loaded query={query}>
        {(details) =>
          details ? (
            <Scroll>
              <SeriesSummary details={details} />
              <AmountsChart details={details} />
              <ComingDates details={details} />
              <BelowFold>
                <SeriesActions details={details} />
                <SkippedDates series={details.series} />
                <SeriesBills bills={details.bills} />
              </BelowFold>
            </Scroll>
          ) : (
            <EmptyState icon="repeat" title={t('rules.seriesGone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
