import type { GeoPoint } from '@ridgelink/protocol';

const MINUS_SIGN = '−';

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Rounds toward −∞ to 0.1, so that a level never reads higher than it is. */
export function floorToTenth(value: number): number {
  return Math.floor(roundToDecimals(value * 10, 8)) / 10;
}

/** Fixed decimals, grouped thousands and a true minus sign: `−1,234.50`. */
export function formatNumber(value: number, decimalCount: number): string {
  const [integerPart = '', fractionPart] = Math.abs(value)
    .toFixed(decimalCount)
    .split('.');
  const sign = roundToDecimals(value, decimalCount) < 0 ? MINUS_SIGN : '';
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart
    ? `${sign}${grouped}.${fractionPart}`
    : `${sign}${grouped}`;
}

/** As {@link formatNumber}, with a plus sign on positive values. */
export function formatSigned(value: number, decimalCount: number): string {
  const sign = roundToDecimals(value, decimalCount) > 0 ? '+' : '';
  return sign + formatNumber(value, decimalCount);
}

/** As {@link formatNumber}, without trailing zeros. */
export function formatTrimmed(value: number, maxDecimalCount: number): string {
  const text = formatNumber(value, maxDecimalCount);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

/** Decimal degrees to about 1 m: `37.5842, −105.2217`. */
export function formatPosition({ lat, lon }: GeoPoint): string {
  return `${formatTrimmed(lat, 5)}, ${formatTrimmed(lon, 5)}`;
}
