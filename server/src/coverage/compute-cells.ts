import { computeDistanceM, type CoverageRequest } from '@ridgelink/protocol';

import {
  createLinkBudgetFunction,
  MIN_LINK_DISTANCE_M,
} from '../link/link-budget';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { ProfileSampler } from '../terrain/sampling/profile-sampler';
import type { TileId } from '../terrain/tile';
import { type CoverageGrid, getCellCentre } from './grid';

/** No model raises a receiver that is at least this high above the ground. */
const MIN_WARNING_HEIGHT_M = 1;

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
  const computeBudget = createLinkBudgetFunction(request);
  const sampler = new ProfileSampler(snapshot, grid.centre);
  const rxDbms = new Float64Array(cellIndices.length).fill(NaN);
  const warnings = new Set<string>();
  const missingTileIds = new Set<TileId>();
  const isReceiverAmsl = request.receiver.altitudeRef === 'AMSL';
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
    const budget = computeBudget(profile);
    if (!budget) continue;
    rxDbms[index] = budget.rxDbm;
    // Ground that rises almost to a sea-level altitude says nothing about the antenna that the user entered.
    if (isReceiverAmsl && budget.rxHeightM < MIN_WARNING_HEIGHT_M) continue;
    for (const warning of budget.warnings) warnings.add(warning);
  }
  return { rxDbms, warnings, missingTileIds, availableRangeM };
}
