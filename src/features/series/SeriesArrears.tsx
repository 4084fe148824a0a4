import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { RowGroup } from '../../components/layout';
import { Tile } from '../../components/Row';
import { useServices } from '../../context/Services';
import { usePalette } from '../../design/theme';
import { daysBefore } from '../../domain/calendar/days';
import type { DueTotal } from '../../domain/dues/totals';
import type { Series } from '../../domain/records';
import { formatAmount } from '../../i18n/format';

/** How far behind the household is on this series. It opens those bills. */
export function SeriesArrears({ series: { id, title }, total }: { series: Series; total: DueTotal }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const navigation = useNavigation();
  const { currency, remaining, estimated, openCount } = total;
  const amount = formatAmount(remaining, { currency, isEstimate: estimated > 0 });
  return (
    <RowGroup>
      <AmountRow
        title={t('status.overdue')}
        amount={amount}
        spokenAmount={amount}
        state={t('counts.bills', { count: openCount })}
        tone="overdue"
        details={[]}
        leading={<Tile icon="alert-circle" color={usePalette().overdue} />}
        onPress={() =>
          navigation.navigate('Dues', {
            title,
            seriesId: id,
            currency,
            ...daysBefore(today),
            openOnly: true,
          })
        }
      />
    </RowGroup>
  );
}
