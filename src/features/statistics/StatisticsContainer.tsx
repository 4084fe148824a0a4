import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useServices } from '../../context/Services';
import { useCategoriesById } from '../../context/settings';
import { useStatistics } from '../../context/statistics';
import { monthOf } from '../../domain/calendar/days';
import type { Month } from '../../domain/records';
import { yearOf, yearSpan } from '../../domain/statistics/months';
import { NoBills } from '../bills/NoBills';
import { StatisticsScreen } from './StatisticsScreen';

export function StatisticsContainer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useServices();
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? monthOf(today);
  const categories = useCategoriesById();
  const query = useStatistics(month);
  const openPayments = (): void => navigation.navigate('Payments', { filter: yearSpan(yearOf(month)) });

  return (
    <Screen
      isTab
      title={t('tabs.Statistics')}
      action={<Button kind="band" icon="list" label={t('paymentList.title')} onPress={openPayments} />}
    >
      <Loaded query={query}>
        {(statistics) =>
          statistics.isEmpty ? (
            <NoBills text={t('statistics.empty')} onAddBill={() => navigation.navigate('BillForm')} />
          ) : (
            categories && (
              <StatisticsScreen statistics={statistics} categories={categories} chosen={month} onMonth={setChosen} />
            )
          )
        }
      </Loaded>
    </Screen>
  );
}
