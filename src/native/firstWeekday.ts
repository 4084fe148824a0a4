import { getCalendars } from 'expo-localization';

/** 0 is Sunday, which the system counts as 1. */
export function readFirstWeekday(_tag: string): number | null {
  const [{ firstWeekday }] = getCalendars();
  return firstWeekday === null ? null : firstWeekday - 1;
}
