import type { CoverageResponse } from '@ridgelink/protocol';
import type { MultiPolygon, Polygon } from 'geojson';

import type { Plan } from '@/features/preferences/domain/plan';

import {
  computeCoveredAreaM2,
  type CoverageGrid,
  createCoverageGrid,
} from './coverage-grid';

export const COMPARISON_SLOTS = [1, 2, 3] as const;
export type ComparisonSlot = (typeof COMPARISON_SLOTS)[number];

export interface CoverageResult {
  readonly plan: Plan;
  readonly grid: CoverageGrid;
  readonly outline: Polygon | MultiPolygon;
  readonly rangeRingM: number;
  readonly coveredAreaM2: number;
  readonly warnings: readonly string[];
}

/** A coverage outline that stays on the map while other sites are computed. */
export interface Comparison extends Pick<
  CoverageResult,
  'plan' | 'outline' | 'coveredAreaM2'
> {
  /** Unique among the comparisons. It selects the colour. */
  readonly slot: ComparisonSlot;
  readonly name: string;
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
    coveredAreaM2: computeCoveredAreaM2(
      grid,
      plan.radio.receiver.sensitivityDbm
    ),
    warnings: response.warnings ?? [],
  };
}

export function findFreeSlot(
  comparisons: readonly Comparison[]
): ComparisonSlot | undefined {
  return COMPARISON_SLOTS.find((slot) =>
    comparisons.every((comparison) => comparison.slot !== slot)
  );
}
