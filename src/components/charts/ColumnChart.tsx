import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../../design/theme';
import { RADIUS } from '../../design/tokens';
import { layout } from '../layout';
import { InBar, Txt } from '../Txt';
import { Columns, type Column } from './Columns';

export type { Column };

interface ColumnChartProps {
  /** What the chart shows. With the columns' names, it is the chart's text equivalent. */
  name: string;
  columns: readonly Column[];
  height?: number;
  selectedKey?: string;
  /** An amount to mark with a dashed line, such as an average. */
  level?: number;
  /** With more columns than a thumb can tell apart, a tap is only a shortcut: offer another way as well. */
  onSelect?: (key: string) => void;
}

/** As many as are 44 points wide inside a card on the narrowest phone. */
const MOST_BUTTONS = 5;

export function ColumnChart({ name, height = 120, onSelect, ...drawn }: ColumnChartProps): ReactElement {
  const palette = usePalette();
  const { columns } = drawn;
  const hasButtons = onSelect && columns.length <= MOST_BUTTONS;
  const meaning = hasButtons
    ? ({ role: 'group', 'aria-label': name } as const)
    : ({
        accessible: true,
        role: 'img',
        'aria-label': [name, ...columns.map((column) => column.name)].join('. '),
      } as const);

  return (
    <View {...meaning}>
      <View aria-hidden>
        <Columns {...drawn} height={height} />
        <Axis columns={columns} />
      </View>
      {onSelect && (
        <View style={[StyleSheet.absoluteFill, styles.row]}>
          {columns.map((column) => (
            <Pressable
              key={column.key}
              {...(hasButtons ? { role: 'button', 'aria-label': column.name } : { accessible: false, tabIndex: -1 })}
              onPress={() => onSelect(column.key)}
              style={({ pressed }) => [styles.target, pressed && { backgroundColor: `${palette.primary}29` }]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function Axis({ columns }: { columns: readonly Column[] }): ReactElement {
  const places = columns.flatMap(({ label }, index) => (label ? [index] : []));
  const room = Math.min(columns.length, ...places.slice(1).map((place, at) => place - (places[at] ?? 0)));
  const slot = 100 / columns.length;
  return (
    <View style={[styles.row, styles.axis]}>
      <InBar>
        {places.map((place, at) => {
          const previousEnd = at === 0 ? 0 : (places[at - 1] ?? 0) + (1 + room) / 2;
          const gap = place + (1 - room) / 2 - previousEnd;
          return (
            <Txt
              key={place}
              variant="caption"
              color="muted"
              style={[layout.centered, styles.label, { width: `${room * slot}%`, marginLeft: `${gap * slot}%` }]}
            >
              {columns[place]?.label}
            </Txt>
          );
        })}
      </InBar>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  axis: { paddingTop: 6 },
  label: { flexShrink: 0 },
  target: { flex: 1, borderRadius: RADIUS.control / 2 },
});
