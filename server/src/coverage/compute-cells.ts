import {
  computeBearingDeg,
  computeDistanceM,
  type CoverageRequest,
} from '@ridgelink/protocol';

import { LinkBudgetCalculator, MIN_LINK_DISTANCE_M } from '../link/link-budget';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { ProfileSampler } from '../terrain/sampling/profile-sampler';
import type { TileId } from '../terrain/tile';
import { type CoverageGrid, getCellCentre } from './grid';

export interface CellsTask {
  readonly request: CoverageRequest;
  readonly snapshot: TerrainSnapshot;
  readonly grid: CoverageGrid;
  readonly cellIndices: Uint32Array;
}

export interface CellsResult {
  /** In the order of `cellIndices`. NaN for an omitted cell. */
  readonly rxDbms: Float64Array;
  readonly warnings: ReadonlySet<string>;
  readonly missingTileIds: ReadonlySet<TileId>;
  /** The distance up to which no path met missing terrain. */
  readonly availableRangeM: number;
}

export function computeCells({
  request,
  snapshot,
  grid,
  cellIndices,
}: CellsTask): CellsResult {
  const calculator = new LinkBudgetCalculator(request);
  const sampler = new ProfileSampler(snapshot, grid.centre);
  const rxDbms = new Float64Array(cellIndices.length).fill(NaN);
  const missingTileIds = new Set<TileId>();
  let availableRangeM = Infinity;

  for (let index = 0; index < cellIndices.length; index++) {
    const cellCentre = getCellCentre(grid, cellIndices[index]!);
    const distanceM = computeDistanceM(grid.centre, cellCentre);
    if (distanceM < MIN_LINK_DISTANCE_M || distanceM > grid.rangeM) continue;

    const profile = sampler.sampleProfile(cellCentre, distanceM);
    if (profile.kind === 'missing-terrain') {
      for (const id of profile.tileIds) missingTileIds.add(id);
      availableRangeM = Math.min(availableRangeM, profile.availableDistanceM);
      continue;
    }
    calculator.loadRadial({
      bearingDeg: computeBearingDeg(grid.centre, cellCentre),
      spacingM: distanceM / (profile.elevationsM.length - 1),
      elevationsM: profile.elevationsM,
    });
    rxDbms[index] = calculator.computeRxDbm(profile.elevationsM.length - 1);
  }
  return {
    rxDbms,
    warnings: calculator.warnings,
    missingTileIds,
    availableRangeM,
  };
}
