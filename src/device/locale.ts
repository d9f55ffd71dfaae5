import { getLocales } from 'expo-localization';

export function getDecimalSeparator(): '.' | ',' {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}
