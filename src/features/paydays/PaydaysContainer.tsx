import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/layout';
import { Screen, Scroll } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { usePaydays } from '../../context/calendar';
import { useServices } from '../../context/Services';
import { firstDateFrom } from '../../domain/series/schedule';
import { formatDay } from '../../i18n/format';
import type { RouteProps } from '../routes';
import { NoPaydays } from './NoPaydays';
import { PaydayRow } from './PaydayRow';

export function PaydaysContainer({ navigation }: RouteProps<'Paydays'>): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  return (
    <Screen title={t('paydays.title')}>
      <Loaded query={usePaydays()}>
        {(paydays) => (
          <Scroll>
            {paydays.length === 0 ? (
              <NoPaydays title={t('paydays.emptyTitle')} />
            ) : (
              <>
                <RowGroup>
                  {paydays.map((payday) => (
                    <PaydayRow
                      key={payday.id}
                      payday={payday}
                      state={t('paydays.nextOn', { day: formatDay(firstDateFrom(payday, today), today) })}
                    />
                  ))}
                </RowGroup>
                <Button
                  kind="tonal"
                  icon="plus"
                  label={t('paydays.add')}
                  onPress={() => navigation.navigate('PaydayForm')}
                />
              </>
            )}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
