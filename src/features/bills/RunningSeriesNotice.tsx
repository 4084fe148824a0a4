import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRunningNamesake } from '../../context/series';
import { formatMoney } from '../../i18n/format';
import type { BillControl } from './billFormValues';

/** Points out that a series with this title is running. It is only a suggestion: the new bill never joins it. */
export function RunningSeriesNotice({ control }: { control: BillControl }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const series = useRunningNamesake(useWatch({ control, name: 'title' }));
  if (!series) return null;
  return (
    <Notice
      tone="soon"
      text={t('billForm.running', { title: series.title, amount: formatMoney(series.amount, series.currency) })}
      detail={t('billForm.runningHint')}
      action={{ label: t('billForm.openSeries'), onPress: () => navigation.navigate('Series', { id: series.id }) }}
    />
  );
}
