import { timeOf } from '../../domain/calendar/zone';
import type { Instant } from '../../domain/records';
import { formatInstantDay, formatTime } from '../../i18n/format';
import { t } from '../../i18n/t';

/** The day and time on this device's clock. */
export function formatMoment(instant: Instant): string {
  const time = formatTime(timeOf(new Date(instant)));
  return t('data.moment', { day: formatInstantDay(instant), time });
}
