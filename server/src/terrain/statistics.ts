/** The upper median. NaN if there are no values. */
export function computeMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1] ?? NaN;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The share of `items`, from 0 to 1, for which `predicate` holds. 0 if there are none. */
export function computeShare<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean
): number {
  return items.filter(predicate).length / Math.max(items.length, 1);
}
