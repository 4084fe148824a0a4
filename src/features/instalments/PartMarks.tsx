import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../design/theme';
import type { Bill } from '../../domain/records';

function marksOf({ instalments, amount }: Bill): string {
  let sum = 0;
  return instalments
    .slice(0, -1)
    .map((part) => `M${((100 * (sum += part.amount)) / amount).toFixed(2)} 0v100`)
    .join('');
}

/** Lies over the progress bar, and cuts it where each instalment ends. */
export function PartMarks({ bill }: { bill: Bill }): ReactElement {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      testID="part-marks"
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={marksOf(bill)}
        stroke={palette.card}
        strokeWidth={bill.instalments.length > 36 ? 1 : 3}
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
