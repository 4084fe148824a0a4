import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useServices } from '../../context/Services';
import { useRecords } from '../../context/queries';
import { monthOf } from '../../domain/calendar/days';
import type { Month } from '../../domain/records';
import { t } from '../../i18n/t';
import { loadStatistics } from '../../services/statistics';
import { NoBills } from '../bills/NoBills';
import { StatisticsScreen } from './StatisticsScreen';

export function StatisticsContainer(): ReactElement {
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
