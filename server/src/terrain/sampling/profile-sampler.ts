import {
  computeDestination,
  computeDistanceM,
  type GeoPoint,
} from '@ridgelink/protocol';

import { ARC_SECOND_M, type TerrainSnapshot } from '../cache/layer';
import type { TileId } from '../tile';
import { traceGreatCircle } from './great-circle';
import { listTilesAtPoint, TerrainSampler } from './terrain-sampler';
import { forEachTileSpan } from './tile-spans';

export const MIN_INTERVAL_COUNT = 16;
export const MAX_INTERVAL_COUNT = 4000;
const COARSE_SPACING_M = 90;
const FINE_SPACING_M = 30;

/** The coarsest data that counts as 1 arc-second, allowing for a rounded cell size in a header. */
const MAX_FINE_RESOLUTION_M = ARC_SECOND_M * 1.01;

export interface SampledProfile {
  readonly kind: 'profile';
  /** At equal intervals, including both ends. */
  readonly elevationsM: Float64Array;
  readonly distanceM: number;
}

export interface MissingTerrain {
  readonly kind: 'missing-terrain';
  readonly tileIds: readonly TileId[];
}

export interface SampledRadial {
  /** Ends before the first sample whose terrain is missing. */
  readonly elevationsM: Float64Array;
  readonly missingTileIds: readonly TileId[];
}

/** The tiles that the profile from `start` to `end` needs, at either spacing. */
export function listTilesOnPath(start: GeoPoint, end: GeoPoint): TileId[] {
  const distanceM = computeDistanceM(start, end);
  const ids = new Set(listTilesAtPoint(start));
  for (const spacingM of [COARSE_SPACING_M, FINE_SPACING_M]) {
    const intervalCount = countIntervals(distanceM, spacingM);
    const spans = traceGreatCircle(start, end, distanceM, intervalCount);
    forEachTileSpan(spans, (id) => ids.add(id));
  }
  for (const id of listTilesAtPoint(end)) ids.add(id);
  return [...ids];
}

export function hasFineTerrain({ tiles }: TerrainSnapshot): boolean {
  return tiles.some(({ layers }) => layers.some(isFine));
}

function isFine({ resolutionM }: { readonly resolutionM: number }): boolean {
  return resolutionM <= MAX_FINE_RESOLUTION_M;
}

/** Samples terrain profiles that start at one point. */
export class ProfileSampler {
  /** NaN if the terrain at the origin is missing. */
  readonly originElevationM: number;
  /** The result of {@link selectSpacingM} if that is the same for every end. */
  readonly uniformSpacingM: number | undefined;
  readonly #origin: GeoPoint;
  readonly #terrain: TerrainSampler;
  #radialBuffer = new Float64Array(0);

  constructor(snapshot: TerrainSnapshot, { lat, lon }: GeoPoint) {
    this.#terrain = new TerrainSampler(snapshot);
    this.#origin = { lat, lon };
    const originPoint = this.#terrain.samplePoint(this.#origin);
    this.originElevationM = originPoint.elevationM;
    if (isFine(originPoint)) this.uniformSpacingM = FINE_SPACING_M;
    else if (!hasFineTerrain(snapshot)) this.uniformSpacingM = COARSE_SPACING_M;
  }

  /** The finer end sets the spacing, so that it is the same in both directions. */
  selectSpacingM(end: GeoPoint): number {
    if (this.uniformSpacingM !== undefined) return this.uniformSpacingM;
    return isFine(this.#terrain.samplePoint(end))
      ? FINE_SPACING_M
      : COARSE_SPACING_M;
  }

  sampleProfile(
    end: GeoPoint,
    distanceM: number,
    intervalCount = countIntervals(distanceM, this.selectSpacingM(end))
  ): SampledProfile | MissingTerrain {
    const elevationsM = new Float64Array(intervalCount + 1);
    const tileIds = this.#terrain.fillSpans(
      traceGreatCircle(this.#origin, end, distanceM, intervalCount),
      elevationsM
    );
    return tileIds.length > 0
      ? { kind: 'missing-terrain', tileIds }
      : { kind: 'profile', elevationsM, distanceM };
  }

  /** The next call on this sampler overwrites the radial's `elevationsM`. */
  sampleRadial(
    bearingDeg: number,
    spacingM: number,
    intervalCount: number
  ): SampledRadial {
    if (this.#radialBuffer.length <= intervalCount) {
      this.#radialBuffer = new Float64Array(2 * intervalCount);
    }
    const elevationsM = this.#radialBuffer.subarray(0, intervalCount + 1);
    const distanceM = spacingM * intervalCount;
    const end = computeDestination(this.#origin, bearingDeg, distanceM);
    const missingTileIds = this.#terrain.fillSpans(
      traceGreatCircle(this.#origin, end, distanceM, intervalCount),
      elevationsM
    );
    if (missingTileIds.length === 0) return { elevationsM, missingTileIds };
    const knownCount = elevationsM.findIndex(Number.isNaN);
    return { elevationsM: elevationsM.subarray(0, knownCount), missingTileIds };
  }
}

function countIntervals(distanceM: number, spacingM: number): number {
  const intervalCount = Math.ceil(distanceM / spacingM);
  return Math.min(
    Math.max(intervalCount, MIN_INTERVAL_COUNT),
    MAX_INTERVAL_COUNT
  );
}
