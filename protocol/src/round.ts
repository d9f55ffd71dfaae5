/** Rounds so that the result prints with at most `decimalCount` decimals. Never returns −0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor + 0;
}
