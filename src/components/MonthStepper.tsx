import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, dayInMonth, isDay } from '../domain/calendar/days';
import type { Month } from '../domain/records';
import { formatMonth, sentence } from '../i18n/format';
import { IconButton } from './Button';
import { Inline, layout } from './layout';
import { InBar, Txt } from './Txt';

export function MonthStepper({ month, onChange }: { month: Month; onChange: (month: Month) => void }): ReactElement {
  const { t } = useTranslation();
  const step = (count: number) => (): void => {
    const next = addMonths(month, count);
    if (isDay(dayInMonth(next, 1))) onChange(next);
  };
  return (
    <Inline gap={0} role="group" aria-label={t('calendar.month')}>
      <IconButton icon="chevrons-left" name={t('calendar.previousYear')} color="muted" onPress={step(-12)} />
      <IconButton icon="chevron-left" name={t('calendar.previousMonth')} onPress={step(-1)} />
      <InBar>
        <Txt variant="strong" aria-live="polite" style={[layout.grow, layout.centered]}>
          {sentence(formatMonth(month))}
        </Txt>
      </InBar>
      <IconButton icon="chevron-right" name={t('calendar.nextMonth')} onPress={step(1)} />
      <IconButton icon="chevrons-right" name={t('calendar.nextYear')} color="muted" onPress={step(12)} />
    </Inline>
  );
}
