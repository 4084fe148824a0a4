import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, Pressable, StyleSheet, View } from 'react-native';
import { themedStyles, usePalette } from '../design/theme';
import { RADIUS, TOUCH, type Tone } from '../design/tokens';
import { scaled } from '../design/typography';
import { Icon, type IconName } from './Icon';
import { Inline, layout } from './layout';
import { PressRow } from './Row';
import { InBar, Txt } from './Txt';

/** What a row says about an amount. */
export interface RowWords {
  title: string;
  amount: string;
  /** The amount as it is read out, where the figure alone would not say what it is. */
  spokenAmount: string;
  /** When it is due, or what became of it. The only part in colour. */
  state: string;
  tone: Tone;
  icon?: IconName;
  details: string[];
}

export interface RowAction {
  label: string;
  name: string;
  /** For what is seldom needed. */
  isQuiet?: boolean;
  onPress: () => void;
}

interface AmountRowProps extends RowWords {
  leading: ReactNode;
  onPress: () => void;
  action?: RowAction;
}

export function rowName({ title, spokenAmount, state, details }: RowWords): string {
  return [title, spokenAmount, state, ...details].filter(Boolean).join(', ');
}

export function AmountLines({ title, amount, state, tone, icon, details }: RowWords): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Inline spread gap={8}>
        <Txt variant="strong" numberOfLines={2}>
          {title}
        </Txt>
        <Txt variant="money" style={layout.trailing}>
          {amount}
        </Txt>
      </Inline>
      <Txt variant="caption" color="muted">
        {icon && <Icon name={icon} color={palette[tone]} size={12} />}
        <Txt variant="caption" color={tone}>
          {icon ? ` ${state}` : state}
        </Txt>
        {details.map((detail) => ` · ${detail}`).join('')}
      </Txt>
    </>
  );
}

/** A row that opens its record, with at most one button beside it. */
export function AmountRow({ leading, onPress, action, ...words }: AmountRowProps): ReactElement {
  const styles = useStyles();
  const row = (
    <PressRow name={rowName(words)} onPress={onPress} leading={leading}>
      <AmountLines {...words} />
    </PressRow>
  );
  if (!action) return row;
  return (
    <View style={styles.pair}>
      <View style={roomForWords}>{row}</View>
      <ActionPill {...action} />
    </View>
  );
}

function ActionPill({ label, name, isQuiet, onPress }: RowAction): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.action, pressed && layout.pressed]}
    >
      <View style={[styles.pill, isQuiet && styles.quiet]}>
        <InBar>
          <Txt variant="label" color={isQuiet ? 'text' : 'primary'} style={layout.centered}>
            {label}
          </Txt>
        </InBar>
      </View>
    </Pressable>
  );
}

/** For words beside a button in a wrapping row. With less room than this, as with large text, the button goes under them. */
export const { roomForWords } = StyleSheet.create({
  roomForWords: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(190 * PixelRatio.getFontScale()), minWidth: 0 },
});

const useStyles = themedStyles((palette) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: { minHeight: TOUCH, justifyContent: 'center', marginLeft: -4, paddingRight: 12, paddingVertical: 8 },
  pill: {
    minWidth: TOUCH,
    maxWidth: scaled(88, 1.25),
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    backgroundColor: palette.primaryTint,
  },
  quiet: { backgroundColor: palette.fill },
}));
