/** Consecutive cells of one row. */
export interface CellRun {
  readonly startIndex: number;
  readonly endIndex: number;
}

/**
 * Writes `value` to the cells that connect to `seedIndex` through their sides and satisfy `isInside`, and
 * returns them. `isInside` must be false for a cell that holds `value`.
 */
export function floodFill(
  samples: Int16Array,
  columnCount: number,
  seedIndex: number,
  value: number,
  isInside: (index: number) => boolean
): CellRun[] {
  const runs: CellRun[] = [];

  /** Returns the end of the run. */
  function fillRunAt(index: number): number {
    const rowStart = index - (index % columnCount);
    let startIndex = index;
    let endIndex = index + 1;
    while (startIndex > rowStart && isInside(startIndex - 1)) startIndex--;
    while (endIndex < rowStart + columnCount && isInside(endIndex)) endIndex++;
    samples.fill(value, startIndex, endIndex);
    runs.push({ startIndex, endIndex });
    return endIndex;
  }

  fillRunAt(seedIndex);
  // The loop also visits the runs that it appends.
  for (const { startIndex, endIndex } of runs) {
    for (const rowOffset of [-columnCount, columnCount]) {
      const lastIndex = Math.min(endIndex + rowOffset, samples.length) - 1;
      for (
        let index = Math.max(startIndex + rowOffset, 0);
        index <= lastIndex;
        index++
      ) {
        if (isInside(index)) index = fillRunAt(index) - 1;
      }
    }
  }
  return runs;
}
