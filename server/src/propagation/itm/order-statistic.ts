/**
 * Returns the value that `values[0..count)` would hold at index `rank` if sorted in ascending
 * order, by quickselect. Reorders those values.
 */
export function selectOrderStatistic(
  values: Float64Array,
  count: number,
  rank: number
): number {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const pivot = values[rank]!;
    values[rank] = values[high]!;
    // Lomuto's partition. It adds each comparison as a number, because a branch on it would be unpredictable.
    let pivotIndex = low;
    let duplicateCount = 0;
    for (let index = low; index < high; index++) {
      const value = values[index]!;
      values[index] = values[pivotIndex]!;
      values[pivotIndex] = value;
      pivotIndex += +(value < pivot);
      duplicateCount += +(value === pivot);
    }
    values[high] = values[pivotIndex]!;
    values[pivotIndex] = pivot;
    if (rank < pivotIndex) high = pivotIndex - 1;
    else if (rank > pivotIndex + duplicateCount) low = pivotIndex + 1;
    else return pivot;
  }
  return values[rank]!;
}
