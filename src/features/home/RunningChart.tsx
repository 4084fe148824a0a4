import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePatternId } from '../../components/charts/Hatch';
import { Inline } from '../../components/layout';
import { InBar, Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { CONTENT_WIDTH, GUTTER } from '../../design/tokens';
import { addDays, daysBetween, earlierOf } from '../../domain/calendar/days';
import type { Horizon, RunningTotal } from '../../domain/paydays/outlook';
import type { Cents, Day } from '../../domain/records';
import { formatDay, formatMoney } from '../../i18n/format';

const HEIGHT = 96;
/** Room for the dots at the edges. */
const INSET = 6;
const FLOOR = HEIGHT - INSET;

interface RunningChartProps {
  running: RunningTotal;
  horizon: Horizon;
  today: Day;
}

/** Climbs from what is overdue with each coming bill: solid up to the headline's figure, and dashed after it. */
export const RunningChart = memo(function RunningChart({ running, horizon, today }: RunningChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const fade = usePatternId();
  // Reckoned rather than measured, so that it is drawn in the first pass.
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - 4 * GUTTER - 2;
  const { currency, overdue, steps } = running;
  const { payday, chartUntil, chartPaydays } = horizon;
  const until = earlierOf(horizon.until, chartUntil);

  const totalBy = (day: Day): Cents => steps.filter((step) => step.day <= day).at(-1)?.total ?? overdue;
  const wordsBy = (day: Day): string =>
    t('home.chart.totalBy', { amount: formatMoney(totalBy(day), currency), day: formatDay(day, today) });
  const highest = totalBy(chartUntil);
  const dayWidth = (width - INSET) / (daysBetween(today, chartUntil) + 1);
  const startOf = (day: Day): number => daysBetween(today, day) * dayWidth;
  const endOf = (day: Day): number => startOf(day) + dayWidth;
  const heightOf = (total: Cents): number => FLOOR - (total / highest) * (FLOOR - INSET);

  function line(from: Day, to: Day): string {
    let y = heightOf(totalBy(addDays(from, -1)));
    let path = `M${startOf(from)} ${y}`;
    for (const { day, total } of steps.filter((step) => step.day >= from && step.day <= to)) {
      const middle = startOf(day) + dayWidth / 2;
      path += `H${startOf(day)}C${middle} ${y} ${middle} ${heightOf(total)} ${endOf(day)} ${heightOf(total)}`;
      y = heightOf(total);
    }
    return `${path}H${endOf(to)}`;
  }
  const area = (to: Day): string => `${line(today, to)}V${FLOOR}H0Z`;
  const posts = (payday ? chartPaydays.map(startOf) : [endOf(until)]).map((x) => `M${x} 0V${FLOOR}`).join('');

  const weekEnds = [6, 13, 20].map((days) => addDays(today, days));
  const points = [
    ...(overdue > 0 ? [t('home.chart.overdue', { amount: formatMoney(overdue, currency) })] : []),
    ...[...weekEnds, chartUntil].map(wordsBy),
    ...chartPaydays.map((day) => t('home.chart.payday', { day: formatDay(day, today) })),
  ];
  const cut = endOf(until);
  const mark = payday ? t('home.chart.payday', { day: formatDay(payday, today) }) : formatDay(until, today);

  return (
    <View accessible role="img" aria-label={t('home.chart.name', { points: points.join('; ') })}>
      <InBar>
        <Inline gap={0}>
          <View style={{ flexGrow: cut }} />
          <Txt variant="label" color="primary">
            {mark}
          </Txt>
          <View style={{ flexGrow: width - cut }} />
        </Inline>
        <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`} preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={palette.primary} stopOpacity={0.28} />
              <Stop offset="1" stopColor={palette.primary} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={area(chartUntil)} fill={`url(#${fade})`} />
          <Path d={area(until)} fill={palette.primary} opacity={0.35} />
          {overdue > 0 && (
            <Path d={`M0 ${heightOf(overdue)}H${width - INSET}`} stroke={palette.overdue} strokeWidth={1.5} />
          )}
          <Path d={`M0 ${FLOOR}H${width - INSET}${posts}`} stroke={palette.border} fill="none" />
          <Path
            d={line(addDays(until, 1), chartUntil)}
            stroke={palette.primary}
            strokeWidth={1.5}
            strokeDasharray="3 3"
            fill="none"
          />
          <Path d={line(today, until)} stroke={palette.primary} strokeWidth={2.5} fill="none" />
          <Circle cx={width - INSET} cy={INSET} r={3} fill={palette.card} stroke={palette.primary} strokeWidth={1.5} />
          <Circle
            cx={cut}
            cy={heightOf(totalBy(until))}
            r={5}
            fill={palette.primary}
            stroke={palette.card}
            strokeWidth={2}
          />
        </Svg>
        <Inline spread>
          <Txt variant="caption" color="muted">
            {t('calendar.today')}
          </Txt>
          <Txt variant="caption" color="muted">
            {wordsBy(chartUntil)}
          </Txt>
        </Inline>
      </InBar>
    </View>
  );
});
