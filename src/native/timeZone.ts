import { getCalendars } from 'expo-localization';
import { keepTimeIn } from '../domain/calendar/zone';
import { logFailure } from '../log/log';

let known: string | null = null;

/** Hermes keeps the zone that it started in, so the system is asked instead. True if the zone has changed. */
export function followTimeZone(): boolean {
  try {
    const [{ timeZone }] = getCalendars();
    const hasChanged = known !== null && timeZone !== known;
    known = timeZone;
    if (hasChanged) keepTimeIn(timeZone);
    return hasChanged;
  } catch (error) {
    logFailure('follow the time zone', error);
    return false;
  }
}
