import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../design/theme';
import { RADIUS, TOUCH, type Palette } from '../design/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Txt } from './Txt';

type Color = keyof Palette;

const KINDS = {
  filled: { text: 'onPrimary', fill: 'primary' },
  tonal: { text: 'primary', fill: 'primaryTint' },
  outlined: { text: 'primary', edge: 'outline' },
  danger: { text: 'overdue', edge: 'outline' },
  text: { text: 'primary' },
  dangerText: { text: 'overdue' },
  band: { text: 'onBand' },
} satisfies Record<string, { text: Color; fill?: Color; edge?: Color }>;

interface ButtonProps {
  label: string;
  /** The accessible name, when the label alone would be ambiguous. */
  name?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  name = label,
  onPress,
  kind = 'filled',
  icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { text, fill, edge }: { text: Color; fill?: Color; edge?: Color } = KINDS[kind];
  const colors = { backgroundColor: fill && palette[fill], borderColor: edge ? palette[edge] : 'transparent' };
  return (
    <Pressable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        !fill && !edge && styles.bare,
        colors,
        pressed && layout.pressed,
        disabled && layout.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={palette[text]} size={18} />}
      <Txt variant="strong" color={text} style={layout.centered}>
        {label}
      </Txt>
    </Pressable>
  );
}

export function IconButton({
  icon,
  name,
  onPress,
  color = 'primary',
}: {
  icon: IconName;
  name: string;
  onPress: () => void;
  color?: Color;
}): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.icon, pressed && layout.pressed]}
    >
      <Icon name={icon} color={palette[color]} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  bare: { paddingHorizontal: 8 },
  icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
