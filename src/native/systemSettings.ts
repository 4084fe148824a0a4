import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { excursion } from './excursion';

export { openSettings as openSystemSettings } from 'expo-linking';

const ANDROID_12 = 31;

export function asksForExactAlarms(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12;
}

/** Android's "Alarms & reminders" page. Resolves when the user comes back. */
export function openAlarmSettings(): Promise<unknown> {
  return excursion(() => startActivityAsync('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'));
}
