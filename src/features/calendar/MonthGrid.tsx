import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { pressOnSpace } from '../../components/pressOnSpace';
import { InBar, Txt } from '../../components/Txt';
import { useServices } from '../../context/Services';
import { themedStyles, usePalette } from '../../design/theme';
import { RADIUS, type Tone } from '../../design/tokens';
import { dayOfMonth, monthOf } from '../../domain/calendar/days';
import { DAY_MARKS, markDays, weeksOf, type DayMark } from '../../domain/calendar/monthGrid';
import type { Day, Month } from '../../domain/records';
import { formatFullDay, formatWeekday } from '../../i18n/format';
import type { MonthOverview } from '../../services/calendar';

const EDGE = 3;
/** The least that gives every day 44 points, with the card's border. */
export const GRID_WIDTH = 7 * 44 + 2 * (EDGE + 1);

// Each differs in shape as well as in colour. Those without an icon are a dot and a ring.
const LOOKS: Record<DayMark, { tone: Tone; icon?: IconName }> = {
  overdue: { tone: 'overdue', icon: 'alert-triangle' },
  open: { tone: 'soon' },
  expected: { tone: 'muted' },
  paid: { tone: 'primary', icon: 'check' },
  payday: { tone: 'primary', icon: 'briefcase' },
};

function Mark({ mark, isOnFill }: { mark: DayMark; isOnFill?: boolean }): ReactElement {
  const styles = useStyles();
  const { tone, icon } = LOOKS[mark];
  const color = usePalette()[isOnFill ? 'onPrimary' : tone];
  if (icon) return <Icon name={icon} color={color} size={12} />;
  return <View style={[styles.ring, { borderColor: color }, mark === 'open' && { backgroundColor: color }]} />;
}

interface MonthGridProps {
  overview: MonthOverview;
  onMove: (place: { month: Month; day: Day }) => void;
}

export const MonthGrid = memo(function MonthGrid({ overview, onMove }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { month, byDay, payDates, today, chosen } = overview;
  const weeks = weeksOf(month, useServices().ports.locale.firstWeekday);
  const marked = markDays(byDay, payDates, today);

  function cell(day: Day, column: number): ReactElement {
    if (monthOf(day) !== month) return <View key={column} style={styles.cell} />;
    const { count = 0, marks = [] } = marked.get(day) ?? {};
    const isChosen = day === chosen.day;
    const name = [
      formatFullDay(day, today),
      day === today && t('calendar.today'),
      count > 0 && t('counts.bills', { count }),
      ...marks.map((mark) => t(`calendar.marks.${mark}`)),
    ];
    return (
      <Pressable
        key={column}
        role="radio"
        aria-label={name.filter(Boolean).join(', ')}
        aria-checked={isChosen}
        {...pressOnSpace(() => onMove({ month, day }))}
        style={({ pressed }) => [
          styles.cell,
          count > 0 && styles.busy,
          marks.includes('payday') && styles.payday,
          marks.includes('overdue') && styles.overdue,
          isChosen && styles.chosen,
          pressed && layout.pressed,
        ]}
      >
        {day === today && <View style={styles.today} />}
        <Txt
          variant={marks.length > 0 || isChosen ? 'strong' : 'body'}
          color={isChosen ? 'onPrimary' : marks.length > 0 ? 'text' : 'muted'}
        >
          {dayOfMonth(day)}
        </Txt>
        {marks.length > 0 && (
          <View style={styles.marks}>
            {marks.map((mark) => (
              <Mark key={mark} mark={mark} isOnFill={isChosen} />
            ))}
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <InBar>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day, column) => (
          <Txt key={column} variant="caption" color="muted" numberOfLines={1} style={styles.weekday}>
            {formatWeekday(day)}
          </Txt>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('calendar.day')}>
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map(cell)}
          </View>
        ))}
      </View>
      <Inline wrap aria-hidden gap={10} style={styles.legend}>
        {DAY_MARKS.map((mark) => (
          <Inline key={mark} gap={4}>
            <Mark mark={mark} />
            <Txt variant="caption" color="muted">
              {t(`calendar.marks.${mark}`)}
            </Txt>
          </Inline>
        ))}
      </Inline>
    </InBar>
  );
});

const useStyles = themedStyles((palette) => ({
  week: { flexDirection: 'row', paddingHorizontal: EDGE },
  weekday: { flex: 1, marginBottom: 2, textAlign: 'center' },
  // The gap between days is a border in the card's colour, so that a tap on it still counts.
  cell: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: 16,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: RADIUS.control + 2,
  },
  busy: { backgroundColor: palette.fill },
  payday: { backgroundColor: palette.primaryTint },
  overdue: { backgroundColor: palette.overdueTint },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
  today: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderColor: palette.primary,
    borderRadius: RADIUS.control,
  },
  marks: { position: 'absolute', bottom: 5, height: 12, flexDirection: 'row', alignItems: 'center', gap: 1 },
  ring: { width: 8, height: 8, borderWidth: 1.5, borderRadius: 4 },
  legend: { justifyContent: 'center', rowGap: 2, paddingHorizontal: EDGE, paddingTop: 4, paddingBottom: 12 },
}));
