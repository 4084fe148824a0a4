import type { ReactElement, ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../design/theme';
import { RADIUS, TOUCH } from '../../design/tokens';
import { TYPE } from '../../design/typography';
import { Stack } from '../layout';
import { Txt } from '../Txt';

export interface FieldProps {
  /** Shown above the control, and its accessible name. */
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

export interface ValueProps<T> {
  value: T;
  onChange: (value: T) => void;
  /** Lets the form move to the first field with an error. */
  focusRef?: RefCallBack;
}

export function Field({ label, optional, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      <Txt variant="label">
        {label}
        {optional && <Txt variant="caption" color="muted">{` (${t('optional')})`}</Txt>}
      </Txt>
      {children}
      {error ? (
        <Txt variant="label" color="overdue" role="alert" aria-live="polite">
          {error}
        </Txt>
      ) : hint ? (
        <Txt variant="caption" color="muted">
          {hint}
        </Txt>
      ) : null}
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
