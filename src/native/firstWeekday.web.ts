import { logFailure } from '../log/log';

interface Week {
  firstDay: number;
}

/** 0 is Sunday, which Intl counts as 7. expo-localization never finds it in a browser. */
export function readFirstWeekday(tag: string): number | null {
  try {
    // eslint-disable-next-line no-restricted-properties -- This file never runs on Hermes.
    const locale = new Intl.Locale(tag) as { getWeekInfo?(): Week; weekInfo?: Week };
    const week = locale.getWeekInfo?.() ?? locale.weekInfo;
    return week ? week.firstDay % 7 : null;
  } catch (error) {
    logFailure('read the first weekday', error);
    return null;
  }
}
