import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Ring } from '../../components/charts/Ring';
import { Icon, type IconName } from '../../components/Icon';
import { Card, Inline, layout, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { useServices } from '../../context/Services';
import type { CategoriesById } from '../../context/settings';
import { usePalette } from '../../design/theme';
import { RADIUS } from '../../design/tokens';
import { monthSpan } from '../../domain/calendar/days';
import type { Month } from '../../domain/records';
import type { CurrencyStatistics } from '../../domain/statistics/byCurrency';
import type { MonthComparison } from '../../domain/statistics/months';
import { breakDown } from '../../domain/statistics/shares';
import { formatMoney } from '../../i18n/format';
import { FIRST_LINES, lookOf } from './ShareBars';
import { TrendChart } from './TrendChart';
import { countWords, monthWords } from './words';

interface MonthCardProps {
  figures: CurrencyStatistics;
  categories: CategoriesById;
  onMonth: (month: Month) => void;
}

interface Finding {
  icon: IconName;
  color: string;
  text: string;
}

/** What the month comes to, where most of it goes and whether it is rising. */
export function MonthCard({ figures, categories, onMonth }: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { today } = useServices();
  const { total, currency } = figures;
  const title = t('statistics.monthTotal', { month: monthWords(total.key, today) });
  const [amount, count] = [formatMoney(total.amount, currency), countWords(total)];

  const { largest, rest } = breakDown(figures.categories, FIRST_LINES);
  const slices = largest.map((share) => ({
    ...share,
    color: palette.primary,
    ...lookOf('categoryId', share.key, categories),
  }));

  function compared({ month, difference }: MonthComparison): Finding {
    const words = { amount: formatMoney(Math.abs(difference), currency), month: monthWords(month, today) };
    if (difference === 0) return { icon: 'minus', color: palette.muted, text: t('statistics.sameAs', words) };
    return difference > 0
      ? { icon: 'trending-up', color: palette.soon, text: t('statistics.moreThan', words) }
      : { icon: 'trending-down', color: palette.primary, text: t('statistics.lessThan', words) };
  }
  const findings = [
    ...slices.slice(0, 1).map(({ label, color, percent }): Finding => {
      return { icon: 'pie-chart', color, text: t('statistics.largest', { category: label, percent }) };
    }),
    ...figures.comparisons.map(compared),
  ];

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`${title}: ${amount}, ${count}`}
        onPress={() => navigation.navigate('Dues', { title, currency, ...monthSpan(total.key) })}
        style={({ pressed }) => [styles.headline, pressed && layout.pressed]}
      >
        <Stack gap={0} style={styles.figure}>
          <Inline gap={2}>
            <Txt variant="label" color="muted">
              {title}
            </Txt>
            <Icon name="chevron-right" color={palette.muted} size={14} />
          </Inline>
          <Txt variant="amount">{amount}</Txt>
          <Txt variant="caption" color="muted" style={styles.count}>
            {count}
          </Txt>
        </Stack>
        {slices.length > 0 && (
          <Ring size={76} slices={rest ? [...slices, { ...rest, color: palette.border }] : slices} />
        )}
      </Pressable>
      <TrendChart months={figures.trend} chosen={total.key} onMonth={onMonth} />
      {findings.length > 0 && (
        <Stack gap={4} style={[styles.findings, { backgroundColor: palette.fill }]}>
          {findings.map(({ icon, color, text }, index) => (
            <Inline key={index} gap={8}>
              <Icon name={icon} color={color} size={15} />
              <Txt variant="caption" style={layout.grow}>
                {text}
              </Txt>
            </Inline>
          ))}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  findings: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS.control },
  figure: { flexGrow: 1, maxWidth: '100%' },
  // Wraps under the amount, so that only the amount's own width can push the ring to the next line.
  count: { width: 0, minWidth: '100%' },
});
