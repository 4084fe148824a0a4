import { useNavigation } from '@react-navigation/native';
import { memo, startTransition, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { optionsOf, SelectField } from '../../components/fields/SelectField';
import { Stack } from '../../components/layout';
import { MonthStepper } from '../../components/MonthStepper';
import { Scroll } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import type { CategoriesById } from '../../context/settings';
import type { Month } from '../../domain/records';
import type { CurrencyStatistics } from '../../domain/statistics/byCurrency';
import { yearOf } from '../../domain/statistics/months';
import type { Statistics } from '../../services/statistics';
import { CategoryBreakdown } from './CategoryBreakdown';
import { FigureCards, OverdueElsewhere } from './FigureCards';
import { MonthCard } from './MonthCard';
import { PriceRises } from './PriceRises';
import { RecentPayments } from './RecentPayments';
import { YearFigures } from './YearFigures';

const MOST_SEGMENTS = 4;

interface StatisticsScreenProps {
  statistics: Statistics;
  categories: CategoriesById;
  /** Ahead of the figures' own month while they load. */
  chosen: Month;
  onMonth: (month: Month) => void;
}

export function StatisticsScreen({ chosen, ...shown }: StatisticsScreenProps): ReactElement {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<string>();
  const { currencies } = shown.statistics;
  const figures = currencies.find(({ currency }) => currency === wanted) ?? currencies[0];
  const codes = currencies.map(({ currency }) => currency);
  const CurrencyChoice = codes.length > MOST_SEGMENTS ? SelectField<string> : Segments<string>;

  return (
    <Scroll>
      <Stack gap={8} style={{ marginTop: -8 }}>
        <MonthStepper month={chosen} onChange={shown.onMonth} />
        {figures && codes.length > 1 && (
          <CurrencyChoice
            label={t('statistics.currency')}
            options={optionsOf(codes, String)}
            value={figures.currency}
            onChange={setWanted}
          />
        )}
        {figures && <Figures {...shown} figures={figures} />}
      </Stack>
    </Scroll>
  );
}

/** False while the tab is only being built ahead of use. */
function useWasShown(): boolean {
  const navigation = useNavigation();
  const [wasShown, setWasShown] = useState(navigation.isFocused);
  useEffect(() => navigation.addListener('focus', () => startTransition(() => setWasShown(true))), [navigation]);
  return wasShown;
}

const Figures = memo(function Figures({
  statistics: { month, currencies },
  figures,
  categories,
  onMonth,
}: Omit<StatisticsScreenProps, 'chosen'> & { figures: CurrencyStatistics }): ReactElement {
  const { currency } = figures;
  // What lies below the first screenful waits until that has been shown, and so do the queries that read payments.
  const later = useDeferredValue(useWasShown() ? figures : null, null);
  return (
    <Stack gap={24}>
      <Stack role="region" aria-label={currency}>
        <MonthCard figures={figures} categories={categories} onMonth={onMonth} />
        <OverdueElsewhere totals={currencies.filter((each) => each !== figures).map(({ overdue }) => overdue)} />
        <FigureCards figures={figures} month={month} />
      </Stack>
      {later && (
        <>
          <CategoryBreakdown figures={later} categories={categories} />
          <PriceRises currency={later.currency} categories={categories} />
          <YearFigures year={yearOf(later.total.key)} total={later.year} categories={categories} />
          <RecentPayments />
        </>
      )}
    </Stack>
  );
});
