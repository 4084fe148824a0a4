import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Bar } from '../../components/Bar';
import { Inline } from '../../components/layout';
import { Txt } from '../../components/Txt';
import type { CategoriesById } from '../../context/settings';
import { usePalette } from '../../design/theme';
import { GUTTER, TOUCH } from '../../design/tokens';
import type { Cents, Method } from '../../domain/records';
import type { PaymentGrouping } from '../../domain/search/paymentFilter';
import { breakDown, type Part } from '../../domain/statistics/shares';
import { categoryLabel } from '../../i18n/categories';
import { formatMoney } from '../../i18n/format';
import { t } from '../../i18n/t';

/** Room for every built-in category. */
export const FIRST_LINES = 8;
const MORE_LINES = 20;

interface Look {
  label: string;
  color?: string;
}

export function lookOf(by: PaymentGrouping, key: string, categories: CategoriesById): Look {
  if (by === 'method') return { label: t(`method.${key as Method}`) };
  const category = by === 'categoryId' ? categories.get(key) : undefined;
  return category
    ? { label: categoryLabel(category, [...categories.values()]), color: category.color }
    : { label: key };
}

interface ShareBarsProps {
  by: PaymentGrouping;
  parts: readonly Part[];
  currency: string;
  categories: CategoriesById;
  onOpen: (key: string, label: string) => void;
}

/** The largest parts of a total as bars. The others share the last line, which unfolds some more. */
export function ShareBars({ by, parts, currency, categories, onOpen }: ShareBarsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [lines, setLines] = useState(FIRST_LINES);
  const { largest, rest } = breakDown(parts, lines);
  return (
    <View style={styles.bars}>
      {largest.map(({ key, ...share }, place) => {
        const look = lookOf(by, key, categories);
        return (
          <ShareBar key={place} {...share} {...look} currency={currency} onPress={() => onOpen(key, look.label)} />
        );
      })}
      {rest && (
        <ShareBar
          {...rest}
          label={t('statistics.rest', { count: rest.parts })}
          color={palette.outline}
          currency={currency}
          unfolds
          onPress={() => setLines(lines + MORE_LINES)}
        />
      )}
    </View>
  );
}

interface ShareBarProps extends Look {
  amount: Cents;
  percent: number;
  currency: string;
  unfolds?: boolean;
  onPress: () => void;
}

function ShareBar({ label, color, amount, percent, currency, unfolds, onPress }: ShareBarProps): ReactElement {
  const palette = usePalette();
  const [money, share] = [formatMoney(amount, currency), t('statistics.percent', { percent })];
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${money} · ${share}`}
      aria-expanded={unfolds ? false : undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.bar, pressed && { backgroundColor: palette.fill }]}
    >
      <Inline spread>
        <Txt variant="label" color={unfolds ? 'primary' : 'text'}>
          {label}
        </Txt>
        <Txt variant="caption" color="muted">
          <Txt variant="label">{money}</Txt>
          {` · ${share}`}
        </Txt>
      </Inline>
      <Bar percent={percent} color={color} height={8} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bars: { paddingVertical: 8 },
  bar: { minHeight: TOUCH, gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
