import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Inline, layout, useCardStyles } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Txt } from '../../components/Txt';
import { useServices } from '../../context/Services';
import { usePalette } from '../../design/theme';
import { tintOf, type Tone } from '../../design/tokens';
import { scaled } from '../../design/typography';
import { monthSpan } from '../../domain/calendar/days';
import type { DueTotal } from '../../domain/dues/totals';
import type { Cents, Month } from '../../domain/records';
import { UPCOMING_DAYS } from '../../domain/search/filters';
import { overdueDues, upcomingDues, type CurrencyStatistics } from '../../domain/statistics/byCurrency';
import { formatMoney } from '../../i18n/format';
import type { Routes } from '../routes';
import { monthWords } from './words';

export function FigureCards({ figures, month }: { figures: CurrencyStatistics; month: Month }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const { currency, total, overdue, upcoming, pressure, paymentRate } = figures;
  const money = (cents: Cents): string => formatMoney(cents, currency);
  const named = { month: monthWords(month, today) };
  const none = t(total.count > 0 ? 'statistics.noneBilled' : 'statistics.noneDue', named);
  const billed = { ...monthSpan(month), currency, storedOnly: true };

  return (
    <Inline wrap style={styles.grid}>
      <Figure
        tone={overdue.count > 0 ? 'overdue' : undefined}
        icon="alert-circle"
        label={t('statistics.overdue')}
        value={money(overdue.remaining)}
        caption={t('statistics.overdueCount', { count: overdue.count })}
        opens={{ ...overdueDues(today), currency, title: t('statistics.overdue') }}
      />
      <Figure
        icon="clock"
        label={t('statistics.upcoming')}
        value={money(upcoming.remaining)}
        caption={t('statistics.upcomingCount', { count: upcoming.count, days: UPCOMING_DAYS })}
        opens={{ ...upcomingDues(today), currency, title: t('statistics.upcoming') }}
      />
      <Figure
        icon="activity"
        label={t('statistics.pressure')}
        value={pressure ? money(pressure.remaining) : t('statistics.dash')}
        caption={
          pressure ? t('statistics.pressureOf', { percent: pressure.percent, amount: money(pressure.billed) }) : none
        }
        opens={{ ...billed, openOnly: true, title: t('statistics.pressureTitle', named) }}
      />
      <Figure
        icon="check-circle"
        label={t('statistics.rate')}
        value={paymentRate ? t('statistics.percent', { percent: paymentRate.percent }) : t('statistics.dash')}
        caption={paymentRate ? t('statistics.rateOf', { paid: paymentRate.paid, count: paymentRate.count }) : none}
        opens={{ ...billed, title: t('statistics.rateTitle', named) }}
      />
    </Inline>
  );
}

/** One currency shows at a time, which must not hide a debt in another. */
export function OverdueElsewhere({ totals }: { totals: DueTotal[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useServices();
  const owed = totals.filter(({ count }) => count > 0);
  if (owed.length === 0) return null;
  const amounts = owed.map(({ remaining, currency }) => formatMoney(remaining, currency)).join(' · ');
  const onPress = (): void => navigation.navigate('Dues', { ...overdueDues(today), title: t('statistics.overdue') });
  return (
    <Notice
      tone="overdue"
      text={t('statistics.overdueElsewhere', { amounts })}
      action={{ label: t('statistics.showOverdue'), onPress }}
    />
  );
}

interface FigureProps {
  tone?: Tone;
  icon: IconName;
  label: string;
  value: string;
  caption: string;
  opens: Routes['Dues'];
}

function Figure({ tone, icon, label, value, caption, opens }: FigureProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const { card } = useCardStyles();
  // Room for each character, so that a long amount takes the whole row instead of breaking in two.
  const flexBasis = scaled(Math.max(136, 30 + 12 * value.length) * PixelRatio.getFontScale());
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}, ${caption}`}
      onPress={() => navigation.navigate('Dues', opens)}
      style={({ pressed }) => [
        card,
        styles.figure,
        { flexBasis },
        tone && { backgroundColor: tintOf(palette, tone) },
        pressed && layout.pressed,
      ]}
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
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  figure: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', gap: 4, padding: 14 },
});
