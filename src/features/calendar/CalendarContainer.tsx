import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { optionsOf } from '../../components/fields/SelectField';
import { Screen, Scroll } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useServices } from '../../context/Services';
import { monthOf } from '../../domain/calendar/days';
import type { Day } from '../../domain/records';
import type { TabRoutes } from '../routes';
import { MonthView, type Place } from './MonthView';
import { PeriodsView } from './PeriodsView';

const VIEWS = ['month', 'periods'] as const;

export function CalendarContainer({ route }: BottomTabScreenProps<TabRoutes, 'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  // Null follows today, past midnight too.
  const [place, setPlace] = useState<Place | null>(null);
  const [followed, setFollowed] = useState<{ day: Day }>();
  if (route.params && route.params !== followed) {
    setFollowed(route.params);
    setPlace({ month: monthOf(route.params.day), day: route.params.day });
    setView('month');
  }

  const todayButton = view === 'month' && (
    <Button kind="band" label={t('calendar.today')} onPress={() => setPlace(null)} />
  );
  return (
    <Screen isTab title={t('tabs.Calendar')} action={todayButton}>
      <Scroll>
        <Segments
          label={t('calendar.view')}
          options={optionsOf(VIEWS, (each) => t(`calendar.views.${each}`))}
          value={view}
          onChange={setView}
        />
        {view === 'month' ? (
          <MonthView place={place ?? { month: monthOf(today), day: null }} onMove={setPlace} />
        ) : (
          <PeriodsView />
        )}
      </Scroll>
    </Screen>
  );
}
