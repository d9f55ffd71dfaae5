import type { CoverageResponse } from '@ridgelink/protocol';
import type { MultiPolygon, Polygon } from 'geojson';

import type { Plan } from '@/features/project/domain/plan';

import {
  computeCoveredAreaM2,
  type CoverageGrid,
  createCoverageGrid,
} from './coverage-grid';

export interface CoverageResult {
  readonly plan: Plan;
  readonly grid: CoverageGrid;
  readonly outline: Polygon | MultiPolygon;
  readonly rangeRingM: number;
  readonly coveredAreaM2: number;
  readonly warnings: readonly string[];
}

export function createCoverageResult(
  plan: Plan,
  response: CoverageResponse
): CoverageResult {
  const grid = createCoverageGrid(response, plan.transmitterPosition);
  return {
    plan,
    grid,
    outline: response.outline,
    rangeRingM: response.rangeRingM,
    coveredAreaM2: computeCoveredAreaM2(grid, plan.receiver.sensitivityDbm),
    warnings: response.warnings ?? [],
  };
}
