import { wrapLongitude } from '@ridgelink/protocol';

import type { Failure } from '@/core/errors/failure';
import { hasCapability } from '@/features/project/domain/plan';

import type { CoverageResult } from '../domain/coverage-result';
import {
  type DetailWindow,
  refinesLayout,
  WINDOW_GRID_SIZE,
} from '../domain/detail-window';
import type { Raster } from '../domain/raster';
import type { RequestSweep } from './request-sweep';

/** Where more sites than this overlap the window, sweeping it for each would cost too much for a pan. */
const MAX_SWEEP_COUNT = 8;

export interface WindowGrids {
  /** Empty after a failure. */
  readonly gridsByResult: ReadonlyMap<CoverageResult, Raster>;
  readonly failure: Failure | null;
}

/** Sweeps `window` for each of `results` that it refines, one after the other. */
export async function requestWindowGrids(
  requestSweep: RequestSweep,
  results: readonly CoverageResult[],
  window: DetailWindow,
  signal: AbortSignal
): Promise<WindowGrids> {
  const { southWest, northEast } = window.bounds;
  const gridOptions = {
    gridSize: WINDOW_GRID_SIZE,
    bounds: {
      south: southWest.lat,
      west: wrapLongitude(southWest.lon),
      north: northEast.lat,
      east: wrapLongitude(northEast.lon),
    },
  };
  const refinedResults = results.filter(
    ({ plan, grid }) =>
      hasCapability(plan.server, 'raster') && refinesLayout(window, grid)
  );
  const gridsByResult = new Map<CoverageResult, Raster>();
  if (refinedResults.length > MAX_SWEEP_COUNT)
    return { gridsByResult, failure: null };

  for (const result of refinedResults) {
    const response = await requestSweep(result.plan, gridOptions, signal);
    if (response.isErr())
      return { gridsByResult: new Map(), failure: response.error };
    gridsByResult.set(result, response.value.grid);
  }
  return { gridsByResult, failure: null };
}
