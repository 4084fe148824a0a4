import type { CSSProperties, ReactElement } from 'react';
import { usePalette } from '../../design/theme';
import { RADIUS, TOUCH } from '../../design/tokens';
import { TYPE } from '../../design/typography';
import { LIMITS } from '../../domain/limits';
import { layout } from '../layout';
import type { CalendarFieldProps } from './CalendarField';
import { Field } from './Field';

export function CalendarField({ mode, value, onChange, focusRef, ...field }: CalendarFieldProps): ReactElement {
  const palette = usePalette();
  const style: CSSProperties = {
    ...(TYPE.body as CSSProperties),
    boxSizing: 'border-box',
    width: '100%',
    minHeight: TOUCH,
    padding: '10px 12px',
    border: `1px solid ${field.error ? palette.overdue : palette.outline}`,
    borderRadius: RADIUS.control,
    outlineColor: palette.primary,
    background: palette.card,
    color: palette.text,
    ...(field.disabled && layout.disabled),
  };
  return (
    <Field {...field}>
      <input
        ref={focusRef}
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        max={mode === 'date' ? LIMITS.latestEntryDay : undefined}
        value={value}
        disabled={field.disabled}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Field>
  );
}
