import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Inline, RowGroup, Stack } from '../../components/layout';
import { Loaded } from '../../components/states';
import { Heading, Txt } from '../../components/Txt';
import type { CategoriesById } from '../../context/settings';
import { usePaymentTotals } from '../../context/statistics';
import { scaled } from '../../design/typography';
import { groupBy } from '../../domain/collections';
import type { PaymentFilter, PaymentGrouping } from '../../domain/search/paymentFilter';
import { formatMoney } from '../../i18n/format';
import { ShareBars } from './ShareBars';

export function TotalPaid({ filter }: { filter: PaymentFilter }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap={0}>
      <Txt variant="label" color="muted">
        {t('paymentList.total')}
      </Txt>
      <Stack gap={6} style={styles.figures}>
        <Loaded query={usePaymentTotals(filter)}>
          {({ totals }) =>
            totals.map(({ amount: cents, currency, count }) => {
              const [amount, payments] = [formatMoney(cents, currency), t('counts.payments', { count })];
              const name = t('paymentList.totalName', { amount, payments });
              return (
                <Inline key={currency} spread accessible role="group" aria-label={name}>
                  <Txt variant="amount">{amount}</Txt>
                  <Txt color="muted">{payments}</Txt>
                </Inline>
              );
            })
          }
        </Loaded>
      </Stack>
    </Card>
  );
}

interface PaymentSharesProps {
  filter: PaymentFilter;
  by: PaymentGrouping;
  categories: CategoriesById;
  onOpen: (narrower: PaymentFilter) => void;
}

export function PaymentShares({ categories, onOpen, ...wanted }: PaymentSharesProps): ReactElement {
  return (
    <Loaded query={usePaymentTotals(wanted.filter, wanted.by)}>
      {({ filter, by = wanted.by, totals }) => {
        const currencies = [...groupBy(totals, ({ currency }) => currency)];
        const isMixed = currencies.length > 1;
        return currencies.map(([currency, parts]) => (
          <Stack key={currency} gap={8}>
            {isMixed && <Heading variant="strong">{currency}</Heading>}
            <RowGroup>
              <ShareBars
                by={by}
                parts={parts}
                currency={currency}
                categories={categories}
                onOpen={(key) => onOpen({ ...filter, [by]: key, ...(isMixed && { currency }) })}
              />
            </RowGroup>
          </Stack>
        ));
      }}
    </Loaded>
  );
}

// The rows show before a long history is added up, and must not move when it is.
const styles = StyleSheet.create({ figures: { minHeight: scaled(40, 1.25) } });
