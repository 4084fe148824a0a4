import { useImperativeHandle, type ReactElement, type ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { themedStyles } from '../../design/theme';
import { RADIUS, TOUCH } from '../../design/tokens';
import { TYPE } from '../../design/typography';
import { Stack } from '../layout';
import { Txt } from '../Txt';
import { useErrorSpot } from './FirstError';

export interface FieldProps {
  /** Shown above the control, and its accessible name. */
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Dims the control. The hint should say why. */
  disabled?: boolean;
}

export interface ValueProps<T> {
  value: T;
  onChange: (value: T) => void;
  /** Lets the form move to the first field with an error. */
  focusRef?: RefCallBack;
}

export function FieldNote({ hint, error }: Pick<FieldProps, 'hint' | 'error'>): ReactNode {
  if (error) {
    return (
      <Txt variant="label" color="overdue" role="alert" aria-live="polite">
        {error}
      </Txt>
    );
  }
  return hint ? (
    <Txt variant="caption" color="muted">
      {hint}
    </Txt>
  ) : null;
}

export function Field({
  label,
  optional,
  hint,
  error,
  disabled,
  focusRef,
  children,
}: FieldProps & { focusRef?: RefCallBack; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const spot = useErrorSpot(error);
  // A field with nothing to type in stops the form from opening the keyboard on a later error.
  useImperativeHandle(focusRef, () => ({ focus: () => Keyboard.dismiss() }), []);
  return (
    <Stack ref={spot} gap={6}>
      <Txt variant="label" color={disabled ? 'muted' : 'text'}>
        {label}
        {optional && <Txt variant="caption" color="muted">{` (${t('optional')})`}</Txt>}
      </Txt>
      {children}
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

export const useFieldStyles = themedStyles((palette) => ({
  box: {
    minHeight: TOUCH,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    outlineColor: palette.primary,
  },
  text: { ...TYPE.body, color: palette.text },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  invalid: { borderColor: palette.overdue, outlineColor: palette.overdue },
}));
