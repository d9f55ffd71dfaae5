/** The upper median. NaN if there are no values. */
export function computeMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1] ?? NaN;
}
