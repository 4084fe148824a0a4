import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useRecords } from '../../context/queries';
import { useServices } from '../../context/Services';
import { monthOf } from '../../domain/calendar/days';
import type { Month } from '../../domain/records';
import { loadStatistics } from '../../services/statistics';
import { NoBills } from '../bills/NoBills';
import { StatisticsScreen } from './StatisticsScreen';

export function StatisticsContainer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useServices();
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? monthOf(today);
  const query = useRecords(['statistics', month], (ports) => loadStatistics(ports, month, today));

  return (
    <Screen isTab title={t('tabs.Statistics')}>
      <Loaded query={query}>
        {(statistics) =>
          statistics.isEmpty ? (
            <NoBills text={t('statistics.empty')} onAddBill={() => navigation.navigate('BillForm')} />
          ) : (
            <StatisticsScreen
              statistics={statistics}
              month={month}
              today={today}
              onMonth={setChosen}
              onOpenBill={(id) => navigation.navigate('Bill', { id })}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
