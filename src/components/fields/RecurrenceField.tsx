import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayOfMonth, isDay, LAST_DAY } from '../../domain/calendar/days';
import { REPEAT_UNITS, type Day } from '../../domain/records';
import { asRepeat, USUAL_RECURRENCES } from '../../domain/series/repeat';
import { datesFrom, daysUntil, scheduleFrom } from '../../domain/series/schedule';
import { formatDay } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import { Card, Inline, layout, Stack } from '../layout';
import { Txt } from '../Txt';
import { bindToForm } from './bound';
import { OneOf } from './choices';
import type { FieldProps, ValueProps } from './Field';
import { optionsOf } from './SelectField';
import { TextField } from './TextField';

const CUSTOM = 'custom';
const TWICE = 'twice';

interface RecurrenceFieldProps extends FieldProps, ValueProps<string> {
  /** The first date, as typed. */
  start: string;
  today: Day;
  /** The dates to show after it, where they do not simply follow from it. */
  nextDates?: readonly Day[];
  /** Offers None as well. */
  canBeNone?: boolean;
}

/** Two days half a month apart, one of them that of the first date. */
function twiceAround(start: string): string {
  const day = isDay(start) ? dayOfMonth(start) : 1;
  return day < 15 ? `monthly on ${day} and ${day + 14}` : `monthly on ${Math.min(day - 14, 15)} and ${day}`;
}

function CustomRule({ value, onChange, start, error, focusRef }: Omit<RecurrenceFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  // The value is the recurrence's own spelling, with the numbers as they are being typed.
  const words = value.split(' ');
  const unit = words[0] === 'every' ? words[2] : TWICE;
  const number = (label: string, at: number, isLast: boolean): ReactElement => (
    <View style={layout.grow}>
      <TextField
        label={label}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        value={words[at] ?? ''}
        onChange={(typed) =>
          onChange(words.map((word, index) => (index === at ? typed.replace(/\s/g, '') : word)).join(' '))
        }
        {...(isLast && { error, focusRef })}
      />
    </View>
  );
  return (
    <Card>
      <Inline style={{ alignItems: 'flex-start' }}>
        {unit === TWICE && number(t('recurrence.firstDay'), 2, false)}
        {unit === TWICE ? number(t('recurrence.secondDay'), 4, true) : number(t('recurrence.every'), 1, true)}
      </Inline>
      <OneOf
        label={t('recurrence.unit')}
        options={optionsOf([...REPEAT_UNITS, TWICE] as const, (each) => t(`recurrence.units.${each}`))}
        value={unit}
        onChange={(picked) =>
          onChange(picked === TWICE ? twiceAround(start) : `every ${unit === TWICE ? 2 : words[1]} ${picked}`)
        }
      />
    </Card>
  );
}

/** Any schedule, with its next three dates. `readRepeat` checks the value. */
export function RecurrenceField({ label, canBeNone, nextDates, ...rule }: RecurrenceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, start, today } = rule;
  const usual = USUAL_RECURRENCES.filter((each) => canBeNone || each !== 'none');
  const [choseCustom, setChoseCustom] = useState(false);
  const isCustom = !usual.some((each) => each === value) || (choseCustom && value.includes(' '));
  const repeat = asRepeat(value);
  const dates =
    nextDates ??
    (repeat && isDay(start) ? daysUntil(datesFrom(scheduleFrom(start, repeat)), LAST_DAY, 4).slice(1) : []);

  return (
    <Stack gap={8}>
      <OneOf<string>
        label={label}
        options={[...optionsOf(usual, formatRecurrence), { value: CUSTOM, label: t('recurrence.custom') }]}
        value={isCustom ? CUSTOM : value}
        onChange={(picked) => {
          setChoseCustom(picked === CUSTOM);
          onChange(picked !== CUSTOM ? picked : value.includes(' ') ? value : 'every 2 months');
        }}
      />
      {isCustom && (
        <CustomRule
          {...rule}
          onChange={(typed) => {
            setChoseCustom(true);
            onChange(typed);
          }}
        />
      )}
      {dates.length > 0 && (
        <Txt variant="caption" color="muted" aria-live="polite">
          {t('recurrence.next', { dates: dates.map((day) => formatDay(day, today)).join(' · ') })}
        </Txt>
      )}
    </Stack>
  );
}

export const FormRecurrence = bindToForm(RecurrenceField);
