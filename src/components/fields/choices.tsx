import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { themedStyles, usePalette } from '../../design/theme';
import { RADIUS, TOUCH } from '../../design/tokens';
import { REMINDER_OFFSETS } from '../../domain/defaults';
import { formatOffset } from '../../i18n/format';
import { Icon } from '../Icon';
import { Inline, layout } from '../layout';
import { Txt } from '../Txt';
import { Field, type FieldProps, type ValueProps } from './Field';
import { optionsOf, type Option } from './SelectField';

/** In a browser, Space works only on buttons unless it is handled. */
function pressOnSpace(onPress: () => void): PressableProps {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return Platform.OS === 'web' ? ({ onPress, onKeyDown } as PressableProps) : { onPress };
}

interface ChoiceProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  swatch?: string;
  onPress: () => void;
}

function Choice({ role, label, checked, swatch, onPress }: ChoiceProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      {...pressOnSpace(onPress)}
      style={({ pressed }) => [styles.choice, checked && styles.checked, pressed && layout.pressed]}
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
  focusRef: _,
  ...field
}: FieldProps & ValueProps<T> & Options<T>): ReactElement {
  return (
    <Field {...field}>
      <Inline wrap gap={8} role="radiogroup" aria-label={field.label}>
        {options.map(({ value: own, ...option }) => (
          <Choice key={option.label} role="radio" {...option} checked={own === value} onPress={() => onChange(own)} />
        ))}
      </Inline>
    </Field>
  );
}

export function ManyOf<T>({
  value,
  onChange,
  options,
  focusRef: _,
  ...field
}: FieldProps & ValueProps<T[]> & Options<T>): ReactElement {
  const toggle = (own: T): void =>
    onChange(options.map((option) => option.value).filter((each) => value.includes(each) !== (each === own)));
  return (
    <Field {...field}>
      <Inline wrap gap={8} role="group" aria-label={field.label}>
        {options.map(({ value: own, label }) => (
          <Choice key={label} role="checkbox" label={label} checked={value.includes(own)} onPress={() => toggle(own)} />
        ))}
      </Inline>
    </Field>
  );
}

/** The usual reminder days, and any other that a backup brought. */
export function OffsetsField(props: FieldProps & ValueProps<number[]>): ReactElement {
  const days = [...new Set([...REMINDER_OFFSETS, ...props.value])].sort((a, b) => a - b);
  return <ManyOf {...props} options={optionsOf(days, formatOffset)} />;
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
