import { getLocales } from 'expo-localization';

import type { DecimalSeparator } from '@/core/units/parse-number';

export function getDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}
