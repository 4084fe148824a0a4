import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { themedStyles, usePalette } from '../../design/theme';
import { RADIUS, TOUCH } from '../../design/tokens';
import { REMINDER_OFFSETS } from '../../domain/defaults';
import { formatOffset } from '../../i18n/format';
import { Icon } from '../Icon';
import { Inline, layout } from '../layout';
import { pressOnSpace } from '../pressOnSpace';
import { Txt } from '../Txt';
import { Field, type FieldProps, type ValueProps } from './Field';
import type { Option } from './SelectField';

interface ChoiceProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  swatch?: string;
  disabled?: boolean;
  onPress: () => void;
}

function Choice({ role, label, checked, swatch, disabled, onPress }: ChoiceProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      {...(!disabled && pressOnSpace(onPress))}
      style={({ pressed }) => [
        styles.choice,
        checked && styles.checked,
        pressed && layout.pressed,
        disabled && layout.disabled,
      ]}
    >
      {checked && <Icon name="check" color={palette.primary} size={16} />}
      {swatch ? <Icon name="tag" color={swatch} size={16} /> : null}
      <Txt variant="label" color={checked ? 'primary' : 'text'}>
        {label}
      </Txt>
    </Pressable>
  );
}

type Options<T> = { options: readonly (Option<T> & { swatch?: string })[] };

export function OneOf<T>({
  value,
  onChange,
  options,
  ...field
}: FieldProps & ValueProps<T> & Options<T>): ReactElement {
  return (
    <Field {...field}>
      <Inline wrap gap={8} role="radiogroup" aria-label={field.label}>
        {options.map(({ value: own, ...option }) => (
          <Choice
            key={option.label}
            role="radio"
            {...option}
            checked={own === value}
            disabled={field.disabled}
            onPress={() => onChange(own)}
          />
        ))}
      </Inline>
    </Field>
  );
}

export function ManyOf<T>({
  value,
  onChange,
  options,
  ...field
}: FieldProps & ValueProps<T[]> & Options<T>): ReactElement {
  const toggle = (own: T): void =>
    onChange(options.map((option) => option.value).filter((each) => value.includes(each) !== (each === own)));
  return (
    <Field {...field}>
      <Inline wrap gap={8} role="group" aria-label={field.label}>
        {options.map(({ value: own, label }) => (
          <Choice
            key={label}
            role="checkbox"
            label={label}
            checked={value.includes(own)}
            disabled={field.disabled}
            onPress={() => toggle(own)}
          />
        ))}
      </Inline>
    </Field>
  );
}

/** The reminder days on offer, and any other that a backup brought. */
export function OffsetsField({
  offered = REMINDER_OFFSETS,
  ...props
}: FieldProps & ValueProps<number[]> & { offered?: readonly number[] }): ReactElement {
  const days = [...new Set([...offered, ...props.value])].sort((a, b) => a - b);
  return <ManyOf {...props} options={days.map((value) => ({ value, label: formatOffset(value) }))} />;
}

const useStyles = themedStyles((palette) => ({
  choice: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
