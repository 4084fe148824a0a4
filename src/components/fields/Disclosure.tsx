import type { ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { usePalette } from '../../design/theme';
import { Icon, type IconName } from '../Icon';
import { layout } from '../layout';
import { Txt } from '../Txt';
import { useFieldStyles } from './Field';

interface DisclosureProps {
  label: string;
  shown: string;
  icon: IconName;
  invalid: boolean;
  expanded: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens one of the system's pickers. */
export function Disclosure({
  label,
  shown,
  icon,
  invalid,
  expanded,
  disabled,
  onPress,
}: DisclosureProps): ReactElement {
  const field = useFieldStyles();
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => [
        field.box,
        styles.row,
        invalid && field.invalid,
        pressed && layout.pressed,
        disabled && layout.disabled,
      ]}
    >
      <Txt style={layout.grow}>{shown}</Txt>
      <Icon name={icon} color={palette.muted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
