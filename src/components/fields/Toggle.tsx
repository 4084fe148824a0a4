import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { TOUCH } from '../../design/tokens';
import { layout, Stack } from '../layout';
import { Txt } from '../Txt';
import type { FieldProps, ValueProps } from './Field';

/** A switch whose whole row can be tapped. */
export function Toggle({ label, hint, value, onChange }: FieldProps & ValueProps<boolean>): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [layout.grow, styles.text, pressed && layout.pressed]}
      >
        <Stack gap={2}>
          <Txt variant="strong">{label}</Txt>
          {hint ? (
            <Txt variant="caption" color="muted">
              {hint}
            </Txt>
          ) : null}
        </Stack>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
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
