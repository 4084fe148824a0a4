import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BillTile } from '../../components/BillTile';
import { Inline, layout } from '../../components/layout';
import { PressRow } from '../../components/Row';
import { Txt } from '../../components/Txt';
import type { Category, Cents, Day, Series } from '../../domain/records';
import { costOf } from '../../domain/search/listing';
import { formatAmount, formatDay } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import { t } from '../../i18n/t';

function termsOf(series: Series, today: Day): string[] {
  const { amount, currency, recurrence, amountVaries, autopay, endDate, endCount, createOn } = series;
  const schedule = formatRecurrence(recurrence);
  const priced = t('list.priced', { schedule, amount: formatAmount(amount, { currency, isEstimate: amountVaries }) });
  if (createOn === null) return [priced];
  return [
    // These two have their price in the row already.
    recurrence === 'monthly' || recurrence === 'yearly' ? schedule : priced,
    autopay && t('dues.autopay'),
    endDate !== null && t('series.endsOn', { day: formatDay(endDate, today) }),
    endCount !== null && t('series.endsAfter', { count: endCount }),
  ].filter((term) => term !== false);
}

interface SeriesRowProps {
  series: Series;
  category: Category | undefined;
  today: Day;
}

export const SeriesRow = memo(function SeriesRow({ series, category, today }: SeriesRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, title, currency, amountVaries } = series;
  const isRunning = series.createOn !== null;
  const figure = (cents: Cents): string => formatAmount(cents, { currency, isEstimate: amountVaries });
  const cost = costOf(series);
  const perYear = t('list.aYear', { amount: figure(cost.perYear) });
  const terms = termsOf(series, today);
  const state = isRunning ? [t('list.aMonth', { amount: figure(cost.perMonth) }), perYear] : [t('series.ended')];
  return (
    <PressRow
      name={[title, ...state, ...terms].join(', ')}
      onPress={() => navigation.navigate('Series', { id })}
      leading={<BillTile bill={series} category={category} />}
    >
      <Inline spread gap={8}>
        <Txt variant="strong" numberOfLines={2}>
          {title}
        </Txt>
        {isRunning && (
          <Inline wrap gap={2} style={[layout.trailing, styles.cost]}>
            <Txt variant="money">{figure(cost.perMonth)}</Txt>
            <Txt variant="caption" color="muted">
              {t('list.perMonth')}
            </Txt>
          </Inline>
        )}
      </Inline>
      <Inline spread gap={8} style={styles.below}>
        <Txt variant="caption" color="muted" style={styles.terms}>
          {terms.join(' · ')}
        </Txt>
        {isRunning && (
          <Txt variant="caption" color="muted" style={layout.trailing}>
            {perYear}
          </Txt>
        )}
      </Inline>
    </PressRow>
  );
});

const styles = StyleSheet.create({
  cost: { alignItems: 'baseline', justifyContent: 'flex-end', maxWidth: '100%' },
  below: { alignItems: 'flex-start' },
  terms: { flexGrow: 1, flexBasis: '40%' },
});
