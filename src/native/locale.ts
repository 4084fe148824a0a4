import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { currencyOfRegion, isCurrency } from '../domain/money/currencies';
import type { DeviceLocale } from './contracts/locale';
import { followTimeZone } from './timeZone';

const MONDAY = 1;

/** A phone counts from Sunday as 1, and a browser from Monday as 1. */
function readFirstWeekday(): number {
  const [{ firstWeekday }] = getCalendars();
  if (!firstWeekday) return MONDAY;
  return Platform.OS === 'web' ? firstWeekday % 7 : firstWeekday - 1;
}

export function readLocale(): DeviceLocale {
  followTimeZone();
  const [{ languageTag, currencyCode, regionCode, decimalSeparator, digitGroupingSeparator: grouping }] = getLocales();
  return {
    tag: languageTag,
    currency: currencyCode && isCurrency(currencyCode) ? currencyCode : currencyOfRegion(regionCode),
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    grouping: grouping === ',' || grouping === '.' ? grouping : null,
    firstWeekday: readFirstWeekday(),
  };
}
