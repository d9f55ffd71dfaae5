import { getLocales } from 'expo-localization';

import {
  createNumberFormat,
  type NumberFormat,
} from '@/core/units/number-format';

export function getDeviceNumberFormat(): NumberFormat {
  const { decimalSeparator, digitGroupingSeparator } = getLocales()[0];
  return createNumberFormat(decimalSeparator, digitGroupingSeparator);
}
