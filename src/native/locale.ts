import { getLocales } from 'expo-localization';
import { currencyOfRegion, isCurrency } from '../domain/money/currencies';
import type { DeviceLocale } from './contracts/locale';

export function readLocale(): DeviceLocale {
  const [{ languageTag, currencyCode, regionCode, decimalSeparator, digitGroupingSeparator: grouping }] = getLocales();
  return {
    tag: languageTag,
    currency: currencyCode && isCurrency(currencyCode) ? currencyCode : currencyOfRegion(regionCode),
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    grouping: grouping === ',' || grouping === '.' ? grouping : null,
  };
}
