import { CLOSING_MARGIN_DB } from '@ridgelink/protocol';

import type { MarginRaster } from './combine-sweeps';
import { TOP_BAND_MARGIN_DB } from './heat-scale';
import { computeCellAreaM2 } from './raster';

/** Overlap is counted as one site, two sites, or this many and more. */
export const MAX_OVERLAP_COUNT = 3;

export interface CoverageAreas {
  readonly coveredM2: number;
  readonly closingM2: number;
  /** Above `TOP_BAND_MARGIN_DB`. */
  readonly strongM2: number;
  /** Where each sweep is the strongest. */
  readonly bySweepM2: readonly number[];
  /** Element `n` is covered by `n + 1` sweeps. */
  readonly byOverlapM2: readonly number[];
}

export function measureAreas(
  rasters: readonly MarginRaster[],
  sweepCount: number
): CoverageAreas {
  const bySweepM2 = new Array<number>(sweepCount).fill(0);
  const byOverlapM2 = new Array<number>(MAX_OVERLAP_COUNT).fill(0);
  let closingM2 = 0;
  let strongM2 = 0;
  for (const raster of rasters) {
    const { rowCount, columnCount, marginDb, sweepIndices, sweepCounts } =
      raster;
    for (let row = 0; row < rowCount; row++) {
      const cellAreaM2 = computeCellAreaM2(raster, row);
      const endIndex = (row + 1) * columnCount;
      for (let index = row * columnCount; index < endIndex; index++) {
        const count = sweepCounts[index]!;
        if (!count) continue;
        bySweepM2[sweepIndices[index]!]! += cellAreaM2;
        byOverlapM2[
          (count < MAX_OVERLAP_COUNT ? count : MAX_OVERLAP_COUNT) - 1
        ]! += cellAreaM2;
        if (marginDb[index]! >= CLOSING_MARGIN_DB) closingM2 += cellAreaM2;
        if (marginDb[index]! > TOP_BAND_MARGIN_DB) strongM2 += cellAreaM2;
      }
    }
  }
  const coveredM2 = byOverlapM2.reduce((sum, areaM2) => sum + areaM2);
  return { coveredM2, closingM2, strongM2, bySweepM2, byOverlapM2 };
}
