import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { LIST_ROW } from '../../components/readingOrder';
import { Txt } from '../../components/Txt';
import { themedStyles, usePalette } from '../../design/theme';
import { GUTTER, TOUCH } from '../../design/tokens';
import { monthOf, monthSpan } from '../../domain/calendar/days';
import type { Money } from '../../domain/money/amounts';
import type { Day } from '../../domain/records';
import { formatMoney, formatMonth } from '../../i18n/format';
import { t } from '../../i18n/t';
import type { MonthRest } from './listItems';

function figures(totals: readonly Money[]): string[] {
  return totals.map(({ amount, currency }) => formatMoney(amount, currency));
}

export function GroupHeading({
  title,
  totals = [],
  left = [],
}: {
  title: string;
  totals?: Money[];
  left?: Money[];
}): ReactElement {
  const styles = useStyles();
  const remains = figures(left).map((amount) => t('dues.left', { amount }));
  return (
    <Inline
      spread
      gap={8}
      accessible
      role="heading"
      aria-level={2}
      aria-label={[title, ...figures(totals), ...remains].join(', ')}
      testID={LIST_ROW}
      style={styles.heading}
    >
      <Txt variant="section">{title}</Txt>
      <View style={[layout.trailing, styles.figures]}>
        {figures(totals).map((figure) => (
          <Txt key={figure} variant="money">
            {figure}
          </Txt>
        ))}
        {remains.length > 0 && (
          <Txt variant="caption" color="muted">
            {remains.join(' · ')}
          </Txt>
        )}
      </View>
    </Inline>
  );
}

/** Makes a month's rows add up to its heading, and leads to Calendar, which shows each of them. */
export function RestRow({ rest, today }: { rest: MonthRest; today: Day }): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const palette = usePalette();
  const { of, month, count, totals } = rest;
  const label = t(`list.rest.${of}`, { count });
  const day = month === monthOf(today) ? today : monthSpan(month).from;
  return (
    <Pressable
      role="button"
      aria-label={[label, ...figures(totals), t('list.inCalendar', { month: formatMonth(month) })].join(', ')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Calendar', params: { day } })}
      style={({ pressed }) => [styles.rest, pressed && styles.pressed]}
    >
      <Icon name={of === 'expected' ? 'calendar' : 'layers'} color={palette.muted} size={18} style={styles.icon} />
      <Inline spread gap={8} style={layout.grow}>
        <Txt variant="label" color="primary">
          {label}
        </Txt>
        <Txt variant="label" color="muted">
          {figures(totals).join(' · ')}
        </Txt>
      </Inline>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { paddingTop: 22, paddingBottom: 10, paddingRight: GUTTER + 1 },
  figures: { alignItems: 'flex-end', maxWidth: '100%' },
  rest: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER, paddingVertical: 8 },
  pressed: { backgroundColor: palette.fill },
  icon: { width: 40, marginRight: 12 },
}));
