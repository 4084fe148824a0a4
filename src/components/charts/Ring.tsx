import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sumOf } from '../../domain/collections';

interface RingProps {
  slices: readonly { amount: number; color: string }[];
  size: number;
}

/** Parts of a whole, clockwise from the top. Decoration only: the text beside it says the same. */
export function Ring({ slices, size }: RingProps): ReactElement {
  const thickness = size / 6;
  const [centre, radius] = [size / 2, (size - thickness) / 2];
  const around = 2 * Math.PI * radius;
  const gap = slices.length > 1 ? 1.5 : 0;
  const lengthOf = (some: RingProps['slices']): number =>
    (around * sumOf(some, ({ amount }) => amount)) / sumOf(slices, ({ amount }) => amount);
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        {slices.map((slice, index) => (
          <Circle
            key={index}
            cx={centre}
            cy={centre}
            r={radius}
            fill="none"
            stroke={slice.color}
            strokeWidth={thickness}
            strokeDasharray={`${Math.max(lengthOf([slice]) - gap, 0.5)} ${around}`}
            transform={`rotate(${(360 * lengthOf(slices.slice(0, index))) / around - 90} ${centre} ${centre})`}
          />
        ))}
      </Svg>
    </View>
  );
}
