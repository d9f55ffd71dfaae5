import { type GeoPoint, roundToDecimals } from '@ridgelink/protocol';

import { getNumberFormat } from './number-format';

const MINUS_SIGN = '−';

/** Rounds toward −∞ to 0.1, so that a level never reads higher than it is. */
export function floorToTenth(value: number): number {
  return Math.floor(roundToDecimals(value * 10, 8)) / 10;
}

/** Fixed decimals, the locale's separators and a true minus sign: `−1,234.50`. */
export function formatNumber(value: number, decimalCount: number): string {
  return localizeDecimal(
    value.toFixed(decimalCount),
    getNumberFormat().groupSeparator
  );
}

/** As {@link formatNumber}, with a plus sign on positive values. */
export function formatSigned(value: number, decimalCount: number): string {
  const sign = roundToDecimals(value, decimalCount) > 0 ? '+' : '';
  return sign + formatNumber(value, decimalCount);
}

/** As {@link formatNumber}, without trailing zeros. */
export function formatTrimmed(value: number, maxDecimalCount: number): string {
  return localizeDecimal(
    formatInvariant(value, maxDecimalCount),
    getNumberFormat().groupSeparator
  );
}

/** As {@link formatTrimmed}, without group separators: the text of an input field. */
export function formatEditable(value: number, maxDecimalCount: number): string {
  return localizeDecimal(formatInvariant(value, maxDecimalCount), '');
}

/** The same in every locale, for files that programs read: `-1234.5`. */
export function formatInvariant(
  value: number,
  maxDecimalCount: number
): string {
  const text = roundToDecimals(value, maxDecimalCount).toFixed(maxDecimalCount);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

/** Decimal degrees to about 1 m: `37.5842, −105.2217`, or `37,5842; −105,2217` with a decimal comma. */
export function formatPosition({ lat, lon }: GeoPoint): string {
  const separator = getNumberFormat().decimalSeparator === ',' ? ';' : ',';
  return `${formatTrimmed(lat, 5)}${separator} ${formatTrimmed(lon, 5)}`;
}

/** Rewrites `decimalText`, the output of `toFixed`, in the locale's notation. */
function localizeDecimal(decimalText: string, groupSeparator: string): string {
  const [integerPart = '', fractionPart] = decimalText
    .replace('-', '')
    .split('.');
  const sign = Number(decimalText) < 0 ? MINUS_SIGN : '';
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return fractionPart
    ? sign + grouped + getNumberFormat().decimalSeparator + fractionPart
    : sign + grouped;
}
