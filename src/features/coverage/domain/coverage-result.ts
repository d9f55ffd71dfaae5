import type { MultiPolygon, Polygon } from 'geojson';
import { shallow } from 'zustand/vanilla/shallow';

import {
  createSitePlan,
  type Plan,
  type PropagationServer,
} from '@/features/project/domain/plan';
import { createPlanKey } from '@/features/project/domain/plan-request';
import type { Project, Site } from '@/features/project/domain/project';

import {
  type CoverageGrid,
  createCoverageGrid,
  type SweepResponse,
} from './coverage-grid';

export interface CoverageResult {
  readonly plan: Plan;
  /** `createPlanKey(plan)`. */
  readonly planKey: string;
  readonly grid: CoverageGrid;
  /** The server's outline. Null once the grid has been reduced to save memory. */
  readonly outline: Polygon | MultiPolygon | null;
  /** The area in range that has no values for lack of terrain. */
  readonly missingTerrain: Polygon | MultiPolygon | null;
  readonly rangeRingM: number;
  readonly warnings: readonly string[];
  /** The ISO 8601 time of a result from a project file, whose plan names no real server. */
  readonly savedAt?: string;
}

export type ResultsBySiteId = Readonly<Partial<Record<string, CoverageResult>>>;

export function createCoverageResult(
  plan: Plan,
  response: SweepResponse
): CoverageResult {
  const grid = createCoverageGrid(response, plan.transmitterPosition);
  return {
    plan,
    planKey: createPlanKey(plan),
    grid,
    outline: response.outline,
    missingTerrain: response.missingTerrain ?? null,
    rangeRingM: response.rangeRingM,
    warnings: response.warnings ?? [],
  };
}

/** Whether the site's current `plan` would give this result again. */
function isResultCurrent(
  result: CoverageResult | undefined,
  plan: Plan | null
): boolean {
  if (!result || !plan) return false;
  // A key holds every obstacle and pattern, so an edit builds it only for the sites that it changed.
  return shallow(result.plan, plan) || result.planKey === createPlanKey(plan);
}

/** A result from a project file stays current with any server, or none, until the site's values change. */
export function isSiteResultCurrent(
  result: CoverageResult | undefined,
  project: Project,
  site: Site,
  server: PropagationServer | null
): boolean {
  const planServer = result?.savedAt ? result.plan.server : server;
  return isResultCurrent(result, createSitePlan(project, site, planServer));
}

/** Whether the sweep has no value because its receiver, given above sea level, is underground at every cell. */
export function isReceiverUnderground({
  plan,
  grid,
  missingTerrain,
}: CoverageResult): boolean {
  return (
    plan.receiver.heightRef === 'AMSL' &&
    missingTerrain === null &&
    grid.rxDbm.every(Number.isNaN)
  );
}
