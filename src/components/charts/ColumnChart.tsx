import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../../design/theme';
import { RADIUS } from '../../design/tokens';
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
            <Target
              key={column.key}
              columnKey={column.key}
              name={hasButtons ? column.name : undefined}
              onSelect={onSelect}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface TargetProps {
  columnKey: string;
  /** Without one it is only a shortcut for the finger. */
  name: string | undefined;
  onSelect: (key: string) => void;
}

const Target = memo(function Target({ columnKey, name, onSelect }: TargetProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      {...(name ? { role: 'button', 'aria-label': name } : { accessible: false, tabIndex: -1 })}
      onPress={() => onSelect(columnKey)}
      style={({ pressed }) => [styles.target, pressed && { backgroundColor: `${palette.primary}29` }]}
    />
  );
});

/** A label wider than this many columns would hang too far over the chart's edge, and is set flush with it. */
const MOST_CENTRED = 3;

function Axis({ columns }: { columns: readonly Column[] }): ReactElement {
  const count = columns.length;
  const places = columns.flatMap(({ label }, index) => (label ? [index] : []));
  const room = Math.min(count, ...places.slice(1).map((place, at) => place - (places[at] ?? 0)));
  const boxes = places.map((place) => {
    const [start, end] = [place + (1 - room) / 2, place + (1 + room) / 2];
    if (room > MOST_CENTRED && place === 0) return { place, start: 0, end, textAlign: 'left' } as const;
    if (room > MOST_CENTRED && place === count - 1) return { place, start, end: count, textAlign: 'right' } as const;
    return { place, start, end, textAlign: 'center' } as const;
  });
  const across = (span: number): `${number}%` => `${(100 * span) / count}%`;
  return (
    <View style={[styles.row, styles.axis]}>
      <InBar>
        {boxes.map(({ place, start, end, textAlign }, at) => (
          <Txt
            key={place}
            variant="caption"
            color="muted"
            style={[
              styles.label,
              { textAlign, width: across(end - start), marginLeft: across(start - (boxes[at - 1]?.end ?? 0)) },
            ]}
          >
            {columns[place]?.label}
          </Txt>
        ))}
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
