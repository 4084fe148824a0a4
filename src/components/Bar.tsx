import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../design/theme';

interface BarProps {
  percent: number;
  /** Without a name the bar is decoration, and the text beside it says the same. */
  name?: string;
  color?: string;
  height?: number;
}

export function Bar({ percent, name, color, height = 10 }: BarProps): ReactElement {
  const palette = usePalette();
  const meaning = name
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': name,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      } as const)
    : { 'aria-hidden': true };
  return (
    <View
      {...meaning}
      style={{ height, borderRadius: height / 2, overflow: 'hidden', backgroundColor: palette.border }}
    >
      <Svg width="100%" height={height}>
        <Rect width={`${percent}%`} height={height} rx={height / 2} fill={color ?? palette.primary} />
      </Svg>
    </View>
  );
}
