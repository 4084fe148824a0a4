import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '../../design/theme';
import { atLocalTime, dayOf, isDay } from '../../domain/calendar/days';
import { timeOf } from '../../domain/calendar/zone';
import { formatDay, formatTime } from '../../i18n/format';
import { Disclosure } from './Disclosure';
import { Field, type FieldProps, type ValueProps } from './Field';

/** The value is YYYY-MM-DD for a date, HH:mm for a time. */
export type CalendarFieldProps = FieldProps & ValueProps<string> & { mode: 'date' | 'time' };

export function CalendarField({ mode, value, onChange, ...field }: CalendarFieldProps): ReactElement {
  const palette = usePalette();
  const [expanded, setExpanded] = useState(false);
  const isDate = mode === 'date';
  const shown = !isDate ? formatTime(value) : isDay(value) ? formatDay(value) : '';
  // Noon, and a day in mid-January, keep clear of daylight-saving changes.
  const moment = !isDate ? atLocalTime('2020-01-15', value) : shown ? atLocalTime(value, '12:00') : new Date();

  return (
    <Field {...field}>
      <Disclosure
        label={field.label}
        shown={shown}
        icon={isDate ? 'calendar' : 'clock'}
        invalid={Boolean(field.error)}
        expanded={expanded}
        disabled={field.disabled}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && !field.disabled && (
        <DateTimePicker
          mode={mode}
          value={moment}
          display={Platform.OS !== 'ios' ? 'default' : isDate ? 'inline' : 'spinner'}
          accentColor={palette.primary}
          onDismiss={() => setExpanded(false)}
          onValueChange={(_event, picked) => {
            // Android's dialog has closed by now; the iOS picker reports every turn and stays.
            if (Platform.OS === 'android') setExpanded(false);
            onChange(isDate ? dayOf(picked) : timeOf(picked));
          }}
        />
      )}
    </Field>
  );
}
