import type { ReactElement } from 'react';
import Svg, { Defs, Line, Rect } from 'react-native-svg';
import { usePalette } from '../../design/theme';
import type { Tone } from '../../design/tokens';
import { Inline } from '../layout';
import { InBar, Txt } from '../Txt';
import { Hatch, usePatternId } from './Hatch';

export interface LegendEntry {
  label: string;
  mark: 'solid' | 'hatched' | 'level';
  tone?: Tone;
}

/** For the eye only: a chart's own text equivalent says the same. */
export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  return (
    <Inline wrap aria-hidden style={{ rowGap: 4 }}>
      <InBar>
        {entries.map((entry) => (
          <Inline key={entry.label} gap={6} style={{ maxWidth: '100%' }}>
            <Mark {...entry} />
            <Txt variant="caption" color="muted">
              {entry.label}
            </Txt>
          </Inline>
        ))}
      </InBar>
    </Inline>
  );
}

function Mark({ mark, tone = 'primary' }: LegendEntry): ReactElement {
  const palette = usePalette();
  const hatch = usePatternId();
  const color = palette[tone];
  return (
    <Svg width={12} height={12}>
      {mark === 'hatched' && (
        <Defs>
          <Hatch id={hatch} color={color} />
        </Defs>
      )}
      {mark === 'level' ? (
        <Line x2={12} y1={6} y2={6} stroke={palette.muted} strokeDasharray="4 4" />
      ) : (
        <Rect
          x={0.5}
          y={0.5}
          width={11}
          height={11}
          rx={3}
          stroke={color}
          fill={mark === 'solid' ? color : `url(#${hatch})`}
        />
      )}
    </Svg>
  );
}
