import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bar } from '../../components/Bar';
import { Icon, type IconName } from '../../components/Icon';
import { Card, Inline, Stack } from '../../components/layout';
import { Heading, Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { tintOf, type Tone } from '../../design/tokens';
import { scaled } from '../../design/typography';
import type { Category } from '../../domain/records';
import type { CurrencyStatistics } from '../../domain/statistics';
import { formatMoney } from '../../i18n/format';

interface CurrencyFiguresProps {
  figures: CurrencyStatistics;
  categories: Category[];
  /** Set when there is more than one currency. */
  titled: boolean;
}

export function CurrencyFigures({ figures, categories, titled }: CurrencyFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { currency, overdue, upcoming, pressure, paymentRate } = figures;
  const money = (cents: number): string => formatMoney(cents, currency);
  const bills = (count: number): string => t('counts.bills', { count });
  const none = { value: t('statistics.dash'), caption: t('statistics.noneDue') };

  return (
    <Stack role="region" aria-label={currency}>
      {titled && <Heading>{currency}</Heading>}
      <Inline wrap style={styles.grid}>
        <Figure
          tone={overdue.count > 0 ? 'overdue' : undefined}
          icon="alert-circle"
          label={t('statistics.overdue')}
          value={money(overdue.amount)}
          caption={t('statistics.asOfToday', { bills: bills(overdue.count) })}
        />
        <Figure
          tone={upcoming.count > 0 ? 'soon' : undefined}
          icon="clock"
          label={t('statistics.upcoming')}
          value={money(upcoming.amount)}
          caption={t('statistics.next30', { bills: bills(upcoming.count) })}
        />
        <Figure
          icon="activity"
          label={t('statistics.pressure')}
          {...(pressure
            ? {
                value: money(pressure.remaining),
                caption: t('statistics.pressureOf', { percent: pressure.percent, amount: money(pressure.billed) }),
              }
            : none)}
        />
        <Figure
          icon="check-circle"
          label={t('statistics.rate')}
          {...(paymentRate
            ? {
                value: t('statistics.percent', { percent: paymentRate.percent }),
                caption: t('statistics.rateOf', { paid: paymentRate.paid, bills: bills(paymentRate.count) }),
              }
            : none)}
        />
      </Inline>
      <Card gap={14}>
        <Heading level={titled ? 3 : 2} variant="strong">
          {t('statistics.categories')}
        </Heading>
        {figures.categories.length === 0 && (
          <Txt variant="caption" color="muted">
            {none.caption}
          </Txt>
        )}
        {figures.categories.map(({ categoryId, amount, percent }) => {
          const category = categories.find(({ id }) => id === categoryId);
          const value = `${money(amount)} · ${t('statistics.percent', { percent })}`;
          return (
            <Stack key={categoryId} gap={4} accessible role="group" aria-label={`${category?.name}: ${value}`}>
              <Inline spread>
                <Txt variant="label">{category?.name}</Txt>
                <Txt variant="caption" color="muted">
                  {value}
                </Txt>
              </Inline>
              <Bar percent={percent} color={category?.color} />
            </Stack>
          );
        })}
      </Card>
    </Stack>
  );
}

interface FigureProps {
  tone?: Tone;
  icon: IconName;
  label: string;
  value: string;
  caption: string;
}

function Figure({ tone, icon, label, value, caption }: FigureProps): ReactElement {
  const palette = usePalette();
  // A long amount takes the whole row instead of breaking in two.
  const flexBasis = scaled(value.length > 10 ? 200 : 136);
  return (
    <Card
      gap={4}
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${caption}`}
      style={[styles.figure, { flexBasis }, tone && { backgroundColor: tintOf(palette, tone) }]}
    >
      <Inline gap={6}>
        <Icon name={icon} color={palette[tone ?? 'primary']} size={15} />
        <Txt variant="label" color={tone ?? 'primary'}>
          {label}
        </Txt>
      </Inline>
      <Txt variant="figure">{value}</Txt>
      <Txt variant="caption" color={tone ? 'text' : 'muted'}>
        {caption}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  figure: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', padding: 14 },
});
