import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Inline, RowGroup, Section } from '../../components/layout';
import { MonthStepper } from '../../components/MonthStepper';
import { PressRow, Tile } from '../../components/Row';
import { Scroll } from '../../components/Screen';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import type { Day, Month } from '../../domain/records';
import { formatDay, formatMoney } from '../../i18n/format';
import type { Statistics } from '../../services/statistics';
import { METHOD_ICONS } from '../payments/methodIcons';
import { CurrencyFigures } from './CurrencyFigures';

interface StatisticsScreenProps {
  statistics: Statistics;
  month: Month;
  today: Day;
  onMonth: (month: Month) => void;
  onOpenBill: (id: string) => void;
}

export function StatisticsScreen({
  statistics,
  month,
  today,
  onMonth,
  onOpenBill,
}: StatisticsScreenProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { currencies, categories, recent } = statistics;

  const rows = recent.map(({ payment, bill }) => {
    const amount = formatMoney(payment.amount, bill.currency);
    const caption = `${formatDay(payment.paidOn, today)} · ${t(`method.${payment.method}`)}`;
    return (
      <PressRow
        key={payment.id}
        name={`${bill.title}, ${amount}, ${caption}`}
        onPress={() => onOpenBill(bill.id)}
        leading={<Tile icon={METHOD_ICONS[payment.method]} color={palette.primary} />}
      >
        <Inline spread gap={8}>
          <Txt variant="strong" numberOfLines={2}>
            {bill.title}
          </Txt>
          <Txt variant="money" color="primary">
            {amount}
          </Txt>
        </Inline>
        <Txt variant="caption" color="muted">
          {caption}
        </Txt>
      </PressRow>
    );
  });

  return (
    <Scroll>
      <RowGroup>
        <MonthStepper month={month} onChange={onMonth} />
      </RowGroup>
      {currencies.map((figures) => (
        <CurrencyFigures
          key={figures.currency}
          figures={figures}
          categories={categories}
          titled={currencies.length > 1}
        />
      ))}
      <Section title={t('statistics.recent')}>
        {rows.length > 0 ? (
          <RowGroup>{rows}</RowGroup>
        ) : (
          <Card>
            <Txt variant="caption" color="muted">
              {t('statistics.noPayments')}
            </Txt>
          </Card>
        )}
      </Section>
    </Scroll>
  );
}
