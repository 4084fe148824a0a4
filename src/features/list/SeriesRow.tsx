import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AmountRow, type RowWords } from '../../components/AmountRow';
import { BillTile } from '../../components/BillTile';
import type { Category, Cents, Day, Series } from '../../domain/records';
import { costOf, hasEnded } from '../../domain/search/listing';
import { formatAmount, formatDay } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import { t } from '../../i18n/t';

function seriesWords(series: Series, today: Day): RowWords {
  const { title, currency, recurrence, amountVaries, autopay, endDate, endCount } = series;
  const figure = (cents: Cents): string => formatAmount(cents, { currency, isEstimate: amountVaries });
  const [schedule, amount] = [formatRecurrence(recurrence), figure(series.amount)];
  const plain: RowWords = { title, amount, spokenAmount: amount, state: schedule, tone: 'muted', details: [] };
  if (hasEnded(series, today)) return { ...plain, details: [t('series.ended')] };
  const { perMonth, perYear } = costOf(series);
  return {
    ...plain,
    amount: t('list.perMonth', { amount: figure(perMonth) }),
    spokenAmount: t('list.aMonth', { amount: figure(perMonth) }),
    // These two have their price in the row already.
    state: recurrence === 'monthly' || recurrence === 'yearly' ? schedule : t('list.priced', { schedule, amount }),
    details: [
      t('list.aYear', { amount: figure(perYear) }),
      autopay && t('dues.autopay'),
      endDate !== null && t('series.endsOn', { day: formatDay(endDate, today) }),
      endCount !== null && t('series.endsAfter', { count: endCount }),
    ].filter((detail) => detail !== false),
  };
}

interface SeriesRowProps {
  series: Series;
  category: Category | undefined;
  today: Day;
}

export const SeriesRow = memo(function SeriesRow({ series, category, today }: SeriesRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <AmountRow
      {...seriesWords(series, today)}
      leading={<BillTile bill={series} category={category} />}
      onPress={() => navigation.navigate('Series', { id: series.id })}
    />
  );
});
