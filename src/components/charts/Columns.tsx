import { memo, type ReactElement } from 'react';
import Svg, { Defs, G, Line, Rect } from 'react-native-svg';
import { usePalette } from '../../design/theme';
import type { Tone } from '../../design/tokens';
import { Hatch, usePatternId } from './Hatch';

export interface Column {
  key: string;
  /** The whole column, in any unit that the columns share. */
  amount: number;
  /** The part of `amount` that is expected or estimated, drawn hatched at the top. */
  hatched?: number;
  /** The column in words, such as "March 2027: $120.00, expected". */
  name: string;
  /** Shown under the column. It may spread over neighbours that have none. */
  label?: string;
  tone?: Tone;
}

interface ColumnsProps {
  columns: readonly Column[];
  height: number;
  selectedKey?: string;
  level?: number;
}

const HEADROOM = 6;
const SHORTEST = 3;
const CORNER = 3;
/** In percent of the chart's width. */
const WIDEST = 11;

/** The drawing alone. It is laid out in percentages, so it needs no measuring and paints in the first frame. */
export function Columns({ columns, height, selectedKey, level }: ColumnsProps): ReactElement {
  const palette = usePalette();
  const hatch = usePatternId();
  const largest = Math.max(1, level ?? 0, ...columns.map(({ amount }) => amount));
  const topOf = (amount: number): number => height - Math.max(SHORTEST, (amount / largest) * (height - HEADROOM));
  const slot = 100 / columns.length;
  const width = Math.min(slot * 0.62, WIDEST);
  const hatchedTones = new Set(columns.filter(({ hatched }) => hatched).map(({ tone = 'primary' }) => tone));
  const selected = columns.findIndex(({ key }) => key === selectedKey);

  return (
    <Svg width="100%" height={height}>
      <Defs>
        {[...hatchedTones].map((tone) => (
          <Hatch key={tone} id={hatch + tone} color={palette[tone]} />
        ))}
      </Defs>
      {selected >= 0 && (
        <Rect x={`${selected * slot}%`} width={`${slot}%`} height={height + 6} rx={6} fill={palette.fill} />
      )}
      {columns.map(({ key, amount, hatched = 0, tone = 'primary' }, index) => (
        <ColumnBar
          key={key}
          left={index * slot + (slot - width) / 2}
          width={width}
          height={height}
          color={amount > 0 ? palette[tone] : palette.border}
          opacity={selected < 0 || index === selected ? 1 : 0.68}
          hatch={hatch + tone}
          hatchedTop={hatched > 0 ? topOf(amount) : undefined}
          solidTop={hatched === 0 || amount > hatched ? topOf(amount - hatched) : undefined}
        />
      ))}
      {level ? (
        <Line x2="100%" y1={topOf(level)} y2={topOf(level)} stroke={palette.muted} strokeDasharray="4 4" />
      ) : null}
      <Line x2="100%" y1={height - 0.5} y2={height - 0.5} stroke={palette.outline} />
    </Svg>
  );
}

interface ColumnBarProps {
  left: number;
  width: number;
  height: number;
  color: string;
  opacity: number;
  hatch: string;
  hatchedTop: number | undefined;
  solidTop: number | undefined;
}

const ColumnBar = memo(function ColumnBar({
  left,
  width,
  color,
  hatch,
  hatchedTop,
  solidTop,
  height,
  opacity,
}: ColumnBarProps): ReactElement {
  // It runs on below the drawing, which cuts off its lower corners.
  const bar = { height, x: `${left}%`, width: `${width}%`, rx: CORNER };
  return (
    <G opacity={opacity}>
      {hatchedTop !== undefined && <Rect {...bar} y={hatchedTop} fill={`url(#${hatch})`} stroke={color} />}
      {solidTop !== undefined && <Rect {...bar} y={solidTop} fill={color} />}
    </G>
  );
});
