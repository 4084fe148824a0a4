import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { themedStyles } from '../design/theme';
import { TOUCH } from '../design/tokens';
import { chunks } from '../domain/collections';
import type { Option } from './fields/SelectField';
import { layout } from './layout';
import { pressOnSpace } from './pressOnSpace';
import { Txt } from './Txt';

interface SegmentsProps<T> {
  /** Names the group for a screen reader. It is not drawn. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Chooses one of a few views. Segments wrap in pairs, so four that do not fit become two rows of two. */
export function Segments<T>({ label, options, value, onChange }: SegmentsProps<T>): ReactElement {
  const styles = useStyles();
  const pairs = chunks(options, 2);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.wrap, styles.track]}>
      {pairs.map((pair, index) => (
        <View key={index} style={[styles.wrap, { flexGrow: pair.length }]}>
          {pair.map((option) => {
            const checked = option.value === value;
            return (
              <Pressable
                key={option.label}
                role="radio"
                aria-label={option.label}
                aria-checked={checked}
                {...pressOnSpace(() => onChange(option.value))}
                style={({ pressed }) => [styles.segment, pressed && layout.pressed]}
              >
                {checked && <View style={styles.thumb} />}
                <Txt variant="label" color={checked ? 'primary' : 'muted'} style={layout.centered}>
                  {option.label}
                </Txt>
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const INSET = 4;

const useStyles = themedStyles((palette) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  track: { borderRadius: TOUCH / 2, backgroundColor: palette.fill },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: INSET * 2,
    borderRadius: TOUCH / 2,
  },
  // Its edge marks the choice without relying on colour.
  thumb: {
    position: 'absolute',
    inset: INSET,
    borderRadius: TOUCH / 2 - INSET,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
