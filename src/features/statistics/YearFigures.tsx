import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { optionsOf } from '../../components/fields/SelectField';
import type { IconName } from '../../components/Icon';
import { RowGroup, Section } from '../../components/layout';
import { LinkRow, Tile } from '../../components/Row';
import { Segments } from '../../components/Segments';
import { Loaded } from '../../components/states';
import type { CategoriesById } from '../../context/settings';
import { usePaymentTotals, type PaymentTotals } from '../../context/statistics';
import { usePalette } from '../../design/theme';
import { GUTTER } from '../../design/tokens';
import { sumOf } from '../../domain/collections';
import type { DueTotal } from '../../domain/dues/totals';
import type { PaymentGrouping } from '../../domain/search/paymentFilter';
import { yearOf, yearSpan } from '../../domain/statistics/months';
import { formatMoney } from '../../i18n/format';
import { ShareBars } from './ShareBars';
import { countWords } from './words';

const GROUPINGS: PaymentGrouping[] = ['categoryId', 'company'];

interface YearProps {
  year: number;
  categories: CategoriesById;
}

/** What falls due in the year, and what was paid in it. */
export const YearFigures = memo(function YearFigures({
  year,
  total,
  categories,
}: YearProps & { total: DueTotal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = total;
  const title = t('statistics.yearTotal', { year });
  return (
    <Section title={t('statistics.year', { year })}>
      <RowGroup>
        <TotalRow
          icon="calendar"
          title={title}
          amount={formatMoney(total.amount, currency)}
          caption={countWords(total)}
          onPress={() => navigation.navigate('Dues', { ...yearSpan(year), title, currency })}
        />
      </RowGroup>
      <YearPayments year={year} currency={currency} categories={categories} />
    </Section>
  );
});

const YearPayments = memo(function YearPayments({
  year: wanted,
  currency,
  categories,
}: YearProps & { currency: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [grouping, setGrouping] = useState<PaymentGrouping>('categoryId');

  function card({ filter: span, by = grouping, totals }: PaymentTotals): ReactElement {
    const year = yearOf(span.from);
    const parts = totals.filter((total) => total.currency === currency);
    const filter = parts.length < totals.length ? { ...span, currency } : span;
    return (
      <RowGroup>
        <TotalRow
          icon="check-circle"
          title={t('statistics.yearPaid', { year })}
          amount={formatMoney(
            sumOf(parts, ({ amount }) => amount),
            currency,
          )}
          caption={t('counts.payments', { count: sumOf(parts, ({ count }) => count) })}
          onPress={() => navigation.navigate('Payments', { filter })}
        />
        {parts.length > 0 && (
          <>
            <View style={styles.choice}>
              <Segments
                label={t('paymentList.groupBy')}
                options={optionsOf(GROUPINGS, (each) => t(`paymentList.views.${each}`))}
                value={grouping}
                onChange={setGrouping}
              />
            </View>
            <ShareBars
              by={by}
              parts={parts}
              currency={currency}
              categories={categories}
              onOpen={(key) => navigation.navigate('Payments', { filter: { ...filter, [by]: key } })}
            />
          </>
        )}
        {parts.length > 0 && (
          <LinkRow
            icon="file-text"
            title={t('statistics.yearStatement', { year })}
            caption={t('statistics.yearStatementHint')}
            onPress={() => navigation.navigate('Statement', { filter })}
          />
        )}
      </RowGroup>
    );
  }
  return <Loaded query={usePaymentTotals(yearSpan(wanted), grouping)}>{card}</Loaded>;
});

interface TotalRowProps {
  icon: IconName;
  title: string;
  amount: string;
  caption: string;
  onPress: () => void;
}

function TotalRow({ icon, caption, ...row }: TotalRowProps): ReactElement {
  const leading = <Tile icon={icon} color={usePalette().primary} />;
  return <AmountRow {...row} spokenAmount={row.amount} state={caption} tone="muted" details={[]} leading={leading} />;
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: GUTTER, paddingTop: 12 } });
