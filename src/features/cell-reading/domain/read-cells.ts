import { computeMarginDb, type GeoPoint } from '@ridgelink/protocol';

import type { CoverageResult } from '@/features/coverage/domain/coverage-result';
import { type Raster, readCellDbm } from '@/features/coverage/domain/raster';
import type { SiteSweep } from '@/features/coverage/domain/site-sweeps';

export interface CellReading {
  readonly sweep: SiteSweep;
  /** In the direction that the sweep is read in. */
  readonly rxDbm: number;
  readonly marginDb: number;
}

/** What each sweep has at `position`, best margin first. A finer grid is drawn over its result's own, so it wins. */
export function readCells(
  sweeps: readonly SiteSweep[],
  finerGrids: ReadonlyMap<CoverageResult, Raster> | undefined,
  position: GeoPoint
): CellReading[] {
  return sweeps
    .flatMap((sweep) => {
      const finerGrid = finerGrids?.get(sweep.result);
      const cellDbm =
        (finerGrid && readCellDbm(finerGrid, position)) ??
        readCellDbm(sweep.grid, position);
      if (cellDbm === null) return [];
      const rxDbm = cellDbm + sweep.powerOffsetDb;
      const marginDb = computeMarginDb(rxDbm, sweep.sensitivityDbm);
      return { sweep, rxDbm, marginDb };
    })
    .sort((reading, other) => other.marginDb - reading.marginDb);
}
