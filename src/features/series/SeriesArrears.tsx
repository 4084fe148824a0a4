import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { RowGroup } from '../../components/layout';
import { Tile } from '../../components/Row';
import { useServices } from '../../context/Services';
import { usePalette } from '../../design/theme';
import { daysBefore } from '../../domain/calendar/days';
import type { Due } from '../../domain/dues/dues';
import { totalDues } from '../../domain/dues/totals';
import type { Series } from '../../domain/records';
import { formatAmount, formatDay } from '../../i18n/format';

/** How far behind the household is on this series. It opens those bills. */
export function SeriesArrears({ series: { id, title }, dues }: { series: Series; dues: Due[] }): ReactElement | null {
  const { t } = useTranslation();
  const { today } = useServices();
  const navigation = useNavigation();
  const palette = usePalette();
  const [[first], [total]] = [dues, totalDues(dues)];
  if (!first || !total) return null;
  const { currency, remaining, estimated, count } = total;
  const amount = formatAmount(remaining, { currency, isEstimate: estimated > 0 });
  return (
    <RowGroup>
      <AmountRow
        title={t('status.overdue')}
        amount={amount}
        spokenAmount={amount}
        state={t('home.overdueSince', { count, day: formatDay(first.day, today) })}
        tone="overdue"
        details={[]}
        leading={<Tile icon="alert-circle" color={palette.overdue} />}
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
