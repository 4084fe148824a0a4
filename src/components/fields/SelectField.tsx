import { Picker } from '@react-native-picker/picker';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { usePalette } from '../../design/theme';
import { CURRENCIES } from '../../domain/money/currencies';
import { useHasDrawn } from '../BelowFold';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Disclosure } from './Disclosure';
import { Field, useFieldStyles, type FieldProps, type ValueProps } from './Field';

export interface Option<T> {
  value: T;
  label: string;
}

export function optionsOf<T>(values: readonly T[], label: (value: T) => string): Option<T>[] {
  return values.map((value) => ({ value, label: label(value) }));
}

export const CURRENCY_OPTIONS = optionsOf(CURRENCIES, (code) => code);

type SelectFieldProps<T> = FieldProps & ValueProps<T> & { options: readonly Option<T>[] };

export function SelectField<T extends string>({
  value,
  onChange,
  options,
  ...field
}: SelectFieldProps<T>): ReactElement {
  const box = useFieldStyles();
  const palette = usePalette();
  const [expanded, setExpanded] = useState(false);
  const invalid = Boolean(field.error) && box.invalid;
  // A browser builds an element for each option, though it shows only the chosen one until it is opened.
  const listsAll = useHasDrawn() || Platform.OS !== 'web';
  const items = useMemo(
    () =>
      options
        .filter((option) => listsAll || option.value === value)
        .map((option) => <Picker.Item key={option.value} {...option} />),
    [options, listsAll, value],
  );

  const picker = (
    <Picker
      aria-label={field.label}
      accessibilityLabel={field.label}
      selectedValue={value}
      enabled={!field.disabled}
      onValueChange={(picked) => onChange(picked)}
      dropdownIconColor={palette.muted}
      itemStyle={{ color: palette.text }}
      style={Platform.select({ web: [box.box, box.text, WEB_SELECT, invalid], android: { color: palette.text } })}
    >
      {items}
    </Picker>
  );

  // The iOS picker is a tall wheel, so it stays folded away until asked for.
  if (Platform.OS === 'ios') {
    const shown = options.find((option) => option.value === value)?.label ?? '';
    return (
      <Field {...field}>
        <Disclosure
          label={field.label}
          shown={shown}
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          invalid={Boolean(invalid)}
          expanded={expanded}
          disabled={field.disabled}
          onPress={() => setExpanded(!expanded)}
        />
        {expanded && !field.disabled && picker}
      </Field>
    );
  }
  return (
    <Field {...field}>
      <View
        style={[
          Platform.OS === 'android' ? [box.box, styles.flush, invalid] : styles.centred,
          field.disabled && layout.disabled,
        ]}
      >
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" color={palette.muted} />
          </View>
        )}
      </View>
    </Field>
  );
}

// The browser's own arrow touches the rounded edge.
const WEB_SELECT = { appearance: 'none', paddingRight: 36, textOverflow: 'ellipsis' } as TextStyle;

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
  centred: { justifyContent: 'center' },
  arrow: { position: 'absolute', right: 12, pointerEvents: 'none' },
});
