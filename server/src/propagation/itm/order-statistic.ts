/**
 * Returns the value that `values[0..count)` would hold at index `rank` if sorted in ascending
 * order, by Hoare's selection. Reorders those values.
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
    let left = low;
    let right = high;
    while (left <= right) {
      while (values[left]! < pivot) left++;
      while (values[right]! > pivot) right--;
      if (left <= right) {
        const leftValue = values[left]!;
        values[left++] = values[right]!;
        values[right--] = leftValue;
      }
    }
    if (right < rank) low = left;
    if (left > rank) high = right;
  }
  return values[rank]!;
}
