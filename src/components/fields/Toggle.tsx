import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { TOUCH } from '../../design/tokens';
import { layout, Stack } from '../layout';
import { Switch } from '../paper';
import { Txt } from '../Txt';
import { FieldNote, type FieldProps, type ValueProps } from './Field';
import { useErrorSpot } from './FirstError';

/** A switch whose whole row can be tapped. */
export function Toggle({
  label,
  hint,
  error,
  disabled,
  value,
  onChange,
}: FieldProps & ValueProps<boolean>): ReactElement {
  const spot = useErrorSpot(error);
  return (
    <View ref={spot} style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [layout.grow, styles.text, pressed && layout.pressed]}
      >
        <Stack gap={2}>
          <Txt variant="strong" color={disabled ? 'muted' : 'text'}>
            {label}
          </Txt>
          <FieldNote hint={hint} error={error} />
        </Stack>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        style={Platform.OS === 'web' && styles.webSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { minHeight: TOUCH, justifyContent: 'center' },
  webSize: { width: 50, height: 26 },
});
