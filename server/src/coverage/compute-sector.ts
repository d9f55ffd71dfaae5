import {
  type CoverageRequest,
  getCellCenter,
  type RasterGrid,
} from '@ridgelink/protocol';

import { LinkBudgetCalculator } from '../link/link-budget';
import type { ModelCache } from '../link/model-cache';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { ProfileSampler } from '../terrain/sampling/profile-sampler';
import type { TileId } from '../terrain/tile';
import { computeCellSizeM } from './grid';
import type { BearingCells, Sector } from './plan-sectors';
import { snapToSample } from './snap-to-sample';

/** Cells this close along a radial may share a statistic of their paths. It moves 9 cells in 10 by under 0.5 dB. */
const STATISTICS_TOLERANCE_CELL_COUNT = 12;

export interface SectorTask {
  readonly request: CoverageRequest;
  readonly snapshot: TerrainSnapshot;
  readonly grid: RasterGrid;
  readonly sector: Sector;
}

export interface SectorResult {
  /** In the order of the sector's cells. NaN where terrain is missing or the receiver is below the ground. */
  readonly rxDbms: Float64Array;
  /** The lowest ground among the cells whose paths have terrain. */
  readonly lowestElevationM: number;
  readonly missingCellIndices: readonly number[];
  readonly missingTileIds: ReadonlySet<TileId>;
  readonly warnings: ReadonlySet<string>;
}

interface CellOnRadial {
  /** In the sector's lists. */
  readonly offset: number;
  readonly sampleIndex: number;
}

/** Samples each radial of `sector` once, and computes each of its cells on a prefix of it. */
export function computeSector(
  { request, snapshot, grid, sector }: SectorTask,
  cache?: ModelCache
): SectorResult {
  const calculator = new LinkBudgetCalculator(request, cache);
  const sampler = new ProfileSampler(snapshot, request.transmitter);
  const { cellIndices, distancesM } = sector;
  const rxDbms = new Float64Array(cellIndices.length).fill(NaN);
  const missingCellIndices: number[] = [];
  const missingTileIds = new Set<TileId>();
  const statisticsToleranceM =
    STATISTICS_TOLERANCE_CELL_COUNT * computeCellSizeM(grid);
  let lowestElevationM = Infinity;

  function groupBySpacing({ startOffset, endOffset }: BearingCells) {
    const cellsBySpacingM = new Map<number, CellOnRadial[]>();
    for (let offset = startOffset; offset < endOffset; offset++) {
      const { spacingM, sampleIndex } = snapToSample(
        distancesM[offset]!,
        sampler.uniformSpacingM ??
          sampler.selectSpacingM(getCellCenter(grid, cellIndices[offset]!)),
        sector
      );
      const cells = cellsBySpacingM.get(spacingM);
      if (cells) cells.push({ offset, sampleIndex });
      else cellsBySpacingM.set(spacingM, [{ offset, sampleIndex }]);
    }
    return cellsBySpacingM;
  }

  function computeRadial(
    bearingDeg: number,
    spacingM: number,
    cells: CellOnRadial[]
  ): void {
    cells.sort((a, b) => a.sampleIndex - b.sampleIndex);
    const radial = sampler.sampleRadial(
      bearingDeg,
      spacingM,
      cells.at(-1)!.sampleIndex
    );
    const { elevationsM } = radial;
    for (const id of radial.missingTileIds) missingTileIds.add(id);
    if (cells[0]!.sampleIndex < elevationsM.length) {
      calculator.loadRadial({
        bearingDeg,
        spacingM,
        elevationsM,
        statisticsToleranceM,
      });
    }
    for (const { offset, sampleIndex } of cells) {
      if (sampleIndex >= elevationsM.length) {
        missingCellIndices.push(cellIndices[offset]!);
        continue;
      }
      rxDbms[offset] = calculator.computeRxDbm(sampleIndex);
      lowestElevationM = Math.min(lowestElevationM, elevationsM[sampleIndex]!);
    }
  }

  for (const bearing of sector.bearings) {
    for (const [spacingM, cells] of groupBySpacing(bearing)) {
      computeRadial(bearing.bearingDeg, spacingM, cells);
    }
  }
  return {
    rxDbms,
    lowestElevationM,
    missingCellIndices,
    missingTileIds,
    warnings: calculator.warnings,
  };
}
