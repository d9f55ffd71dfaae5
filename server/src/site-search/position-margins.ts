import {
  clampToRange,
  computeDestination,
  computeMarginDb,
  type GeoPoint,
  LIMITS,
  type MarginSummary,
  type SiteSearchRequest,
  summarizeMargins,
} from '@ridgelink/protocol';

import { ModelCache } from '../link/model-cache';
import { preparePathBudget } from '../link/path-budget';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { TerrainSampler } from '../terrain/sampling/terrain-sampler';
import { catchUncomputable, UncomputableError } from '../uncomputable-error';
import { createPosition } from './lattice';
import { type Score, scoreMargins } from './score';

const SPIKE_DISTANCE_M = 30;
const SPIKE_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** A margin that falls by more than this has collapsed. */
const COLLAPSE_DB = 10;

interface SearchTask {
  readonly request: SiteSearchRequest;
  readonly snapshot: TerrainSnapshot;
}

export interface PositionTask extends SearchTask {
  readonly position: GeoPoint;
}

export interface PositionsTask extends SearchTask {
  readonly positions: readonly GeoPoint[];
}

/** The margins of the radio at `position`, each from the function behind `/link`, and those links' warnings. */
export function summarizePosition(
  { request, snapshot, position }: PositionTask,
  cache = new ModelCache()
): MarginSummary & { readonly warnings: string[] } {
  const warnings: string[] = [];
  const summary = summarizeMargins(request, position, (link) => {
    const result = catchUncomputable(() =>
      preparePathBudget(link, cache)(snapshot)
    );
    if (result instanceof UncomputableError) return null;
    const isTalkOut =
      link.transmitter.lat === position.lat &&
      link.transmitter.lon === position.lon;
    if (isTalkOut) warnings.push(...result.budget.warnings);
    return computeMarginDb(result.budget.rxDbm, link.receiver.sensitivityDbm);
  });
  return { ...summary, warnings };
}

export function scorePositions({ positions, ...task }: PositionsTask): Score[] {
  const cache = new ModelCache();
  return positions.map((position) =>
    scoreMargins(summarizePosition({ ...task, position }, cache).groupMarginsDb)
  );
}

/**
 * Whether the margin at `position` collapses on at least half of the bearings, 30 m away. Where the ground
 * there is lower the antenna keeps its altitude, so that a narrow summit is not taken for a spike.
 */
export function detectSpike(task: PositionTask): boolean {
  const { request, snapshot, position } = task;
  const cache = new ModelCache();
  const { groupMarginsDb, reachedGroupCount } = summarizePosition(task, cache);
  const limitIndex = Math.max(reachedGroupCount - 1, 0);
  const terrain = new TerrainSampler(snapshot);
  const { elevationM } = terrain.samplePoint(position);

  const collapsedBearingsDeg = SPIKE_BEARINGS_DEG.filter((bearingDeg) => {
    const { lat, lon } = computeDestination(
      position,
      bearingDeg,
      SPIKE_DISTANCE_M
    );
    const neighbor = createPosition(lat, lon);
    const descentM = elevationM - terrain.samplePoint(neighbor).elevationM;
    const neighborMarginDb = summarizePosition(
      {
        request: descentM > 0 ? raiseMast(request, descentM) : request,
        snapshot,
        position: neighbor,
      },
      cache
    ).groupMarginsDb[limitIndex]!;
    // A neighbour without a link, at the edge of the terrain, says nothing about the model.
    return (
      Number.isFinite(neighborMarginDb) &&
      neighborMarginDb < groupMarginsDb[limitIndex]! - COLLAPSE_DB
    );
  });
  return collapsedBearingsDeg.length >= SPIKE_BEARINGS_DEG.length / 2;
}

function raiseMast(
  request: SiteSearchRequest,
  riseM: number
): SiteSearchRequest {
  const { transmitter } = request;
  if (transmitter.heightRef === 'AMSL') return request;
  const heightM = clampToRange(transmitter.heightM + riseM, LIMITS.heightM);
  return { ...request, transmitter: { ...transmitter, heightM } };
}
