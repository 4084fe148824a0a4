import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bar } from '../../components/Bar';
import { BelowFold } from '../../components/BelowFold';
import { Button } from '../../components/Button';
import { Inline, Section, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Loaded } from '../../components/states';
import { Txt } from '../../components/Txt';
import { usePayPeriods } from '../../context/calendar';
import { usePalette } from '../../design/theme';
import { GUTTER } from '../../design/tokens';
import { percentOf } from '../../domain/money/amounts';
import type { PayLeft } from '../../domain/paydays/payPeriods';
import { formatDay, formatMoney } from '../../i18n/format';
import type { PeriodPage, PeriodsOverview } from '../../services/calendar';
import type { RowContext } from '../../services/rowContext';
import { NoPaydays } from '../paydays/NoPaydays';
import { DueGroup, TotalRow } from './DueGroup';

const AT_A_TIME = 3;

export function PeriodsView(): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(AT_A_TIME);
  const query = usePayPeriods(count);
  return (
    <Loaded query={query}>
      {(overview) =>
        overview.periods.length === 0 ? (
          <NoPaydays title={t('paydays.noneAhead')} />
        ) : (
          <>
            {overview.earlier.totals.length > 0 && <OwedFromEarlier {...overview.earlier} />}
            {overview.periods[0] && <Period period={overview.periods[0]} context={overview} />}
            <BelowFold>
              {overview.periods.slice(1).map((period) => (
                <Period key={period.from} period={period} context={overview} />
              ))}
              {(overview.periods.length === count || query.isPlaceholderData) && (
                <Button
                  kind="tonal"
                  icon="chevron-down"
                  label={t('calendar.later')}
                  onPress={() => setCount(count + AT_A_TIME)}
                />
              )}
            </BelowFold>
          </>
        )
      }
    </Loaded>
  );
}

function OwedFromEarlier({ query, totals }: PeriodsOverview['earlier']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = totals.map(({ remaining, currency }) => formatMoney(remaining, currency)).join(' · ');
  return (
    <Notice
      tone="overdue"
      text={t('calendar.earlier', { amount })}
      action={{
        label: t('home.seeAll'),
        onPress: () => navigation.navigate('Dues', { title: t('calendar.earlierTitle'), ...query }),
      }}
    />
  );
}

function Period({ period, context }: { period: PeriodPage; context: RowContext }): ReactElement {
  const { t } = useTranslation();
  const range = { from: period.from, to: period.to };
  const [from, to] = [formatDay(range.from, context.today), formatDay(range.to, context.today)];
  const title = from === to ? from : t('calendar.range', { from, to });
  const label = t(period.paydays.length > 0 ? 'calendar.periodTotal' : 'calendar.untilPayday');
  return (
    <Section title={title}>
      <DueGroup title={title} range={range} page={period} context={context}>
        {period.pay.map((pay) => (
          <PayFigures key={pay.currency} {...pay} />
        ))}
        {period.totals.map((total) => (
          <TotalRow key={total.currency} label={label} title={title} range={range} total={total} />
        ))}
        {period.count === 0 && (
          <Txt color="muted" style={styles.padded}>
            {t('calendar.emptyPeriod')}
          </Txt>
        )}
      </DueGroup>
    </Section>
  );
}

function PayFigures({ names, currency, pay, left }: PayLeft): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t(left < 0 ? 'calendar.payShort' : 'calendar.payLeft');
  const amount = formatMoney(Math.abs(left), currency);
  const source = `${names.join(', ')} · ${formatMoney(pay, currency)}`;
  const color = left < 0 ? 'overdue' : 'primary';
  return (
    <Stack gap={8} accessible role="group" aria-label={`${label}: ${amount}, ${source}`} style={styles.padded}>
      <Inline spread gap={8}>
        <Txt variant="strong">{label}</Txt>
        <Txt variant="figure" color={color}>
          {amount}
        </Txt>
      </Inline>
      <Bar height={8} percent={left < 0 ? 100 : percentOf(left, pay)} color={palette[color]} />
      <Txt variant="caption" color="muted">
        {source}
      </Txt>
    </Stack>
  );
}

const styles = StyleSheet.create({ padded: { padding: GUTTER } });
