import type { SweepRequest } from '@ridgelink/protocol';
import type { Result } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import { hasCapability, type Plan } from '@/features/project/domain/plan';
import { buildCoverageRequest } from '@/features/project/domain/plan-request';

import {
  type CoverageResult,
  createCoverageResult,
} from '../domain/coverage-result';

/** Sent only to a server with the `raster` capability. */
export type GridOptions = Pick<SweepRequest, 'gridSize' | 'bounds'>;

export type RequestSweep = (
  plan: Plan,
  gridOptions: GridOptions,
  signal: AbortSignal
) => Promise<Result<CoverageResult, Failure>>;

/** Uses the `raster` format where the plan's server lists it, and `gridCells` elsewhere. */
export function createSweepRequester(client: PropagationClient): RequestSweep {
  return async (plan, gridOptions, signal) => {
    const { server } = plan;
    const request = buildCoverageRequest(plan);
    const response = hasCapability(server, 'raster')
      ? await client.postRaster(
          server.url,
          { ...request, ...gridOptions },
          signal
        )
      : await client.postCoverage(server.url, request, signal);
    return response.map((body) => createCoverageResult(plan, body));
  };
}
