// Modules run at first use, and this one installs the loader with which the launch fetches a language.
import 'expo';
import { getLocales } from 'expo-localization';
import { currencyOfRegion, isCurrency } from '../domain/money/currencies';
import type { DeviceLocale } from './contracts/locale';
import { readFirstWeekday } from './firstWeekday';
import { followTimeZone } from './timeZone';

const MONDAY = 1;

export function readLocale(): DeviceLocale {
  followTimeZone();
  const [{ languageTag, currencyCode, regionCode, decimalSeparator, digitGroupingSeparator: grouping }] = getLocales();
  return {
    tag: languageTag,
    languages: () => getLocales().map((each) => each.languageTag),
    currency: currencyCode && isCurrency(currencyCode) ? currencyCode : currencyOfRegion(regionCode),
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    grouping: grouping === ',' || grouping === '.' ? grouping : null,
    firstWeekday: readFirstWeekday(languageTag) ?? MONDAY,
  };
}
