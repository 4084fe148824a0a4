import { createContext, useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../design/theme';
import { layout } from '../layout';
import { Field, useFieldStyles, type FieldProps, type ValueProps } from './Field';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet provides its own input, which lifts the sheet above the keyboard. */
export const InputContext = createContext<{ Input: InputComponent }>({ Input: TextInput });

type TextFieldProps = FieldProps & ValueProps<string> & Omit<TextInputProps, 'value' | 'onChange'>;

export function TextField({
  label,
  optional,
  hint,
  error,
  disabled,
  onChange,
  focusRef,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  const { Input } = useContext(InputContext);
  return (
    <Field label={label} optional={optional} hint={hint} error={error} disabled={disabled}>
      <Input
        ref={focusRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        aria-disabled={disabled}
        readOnly={disabled}
        onChangeText={onChange}
        placeholderTextColor={palette.muted}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          disabled && layout.disabled,
        ]}
        {...input}
      />
    </Field>
  );
}
