import { computeDistanceM, type GeoPoint } from '@ridgelink/protocol';

import type { TerrainProfile } from '../../propagation/model';
import { BOUNDS_TOLERANCE_DEG } from '../bounds';
import { ARC_SECOND_M, type TerrainSnapshot } from '../cache/layer';
import {
  getTileBounds,
  getTileId,
  listTilesInDisc,
  type TileId,
} from '../tile';
import {
  countStepsInRange,
  sliceSpan,
  type Span,
  traceGreatCircle,
} from './great-circle';
import { TileSampler } from './tile-sampler';

const MIN_INTERVAL_COUNT = 16;
const MAX_INTERVAL_COUNT = 4000;
const COARSE_SPACING_M = 90;
const FINE_SPACING_M = 30;

/** The coarsest data that counts as 1 arc-second, allowing for a rounded cell size in a header. */
const MAX_FINE_RESOLUTION_M = ARC_SECOND_M * 1.01;

/** A point on a tile's edge or corner takes its elevation from any tile within this distance. */
const TILE_EDGE_TOLERANCE_M = 0.001;

/** The fraction of a step by which a sample on a tile's edge is moved to the side that the path continues on. */
const EDGE_NUDGE = 1e-6;

export interface SampledProfile extends TerrainProfile {
  readonly kind: 'profile';
  readonly centreLatDeg: number;
}

export interface MissingTerrain {
  readonly kind: 'missing-terrain';
  readonly tileIds: readonly TileId[];
  /** From the origin to the last sample before the first missing one. */
  readonly availableDistanceM: number;
}

// Sampling is synchronous, so all samplers of a thread share this buffer.
const elevationsM = new Float64Array(MAX_INTERVAL_COUNT + 1);

export function listTilesAtPoint(point: GeoPoint): TileId[] {
  return listTilesInDisc(point, TILE_EDGE_TOLERANCE_M).map((tile) => tile.id);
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
  return [...ids];
}

/** Samples terrain profiles that start at one point. */
export class ProfileSampler {
  /** NaN if the terrain at the origin is missing. */
  readonly originElevationM: number;
  readonly #origin: GeoPoint;
  readonly #spacingM: number;
  readonly #samplerByTile: ReadonlyMap<TileId, TileSampler>;

  constructor({ buffer, tiles }: TerrainSnapshot, origin: GeoPoint) {
    this.#samplerByTile = new Map(
      tiles.map((tile) => [tile.id, new TileSampler(buffer, tile)])
    );
    this.#origin = { lat: origin.lat, lon: origin.lon };
    const { elevationM, resolutionM } = this.#samplePoint(this.#origin);
    this.originElevationM = elevationM;
    this.#spacingM =
      resolutionM <= MAX_FINE_RESOLUTION_M ? FINE_SPACING_M : COARSE_SPACING_M;
  }

  /** The next call on this thread overwrites the profile's `elevationsM`. */
  sampleProfile(
    end: GeoPoint,
    distanceM: number
  ): SampledProfile | MissingTerrain {
    const intervalCount = countIntervals(distanceM, this.#spacingM);
    const spans = traceGreatCircle(this.#origin, end, distanceM, intervalCount);
    const missingTileIds: TileId[] = [];
    forEachTileSpan(spans, (id, span) => {
      const sampler = this.#samplerByTile.get(id);
      if (!sampler) elevationsM.fill(NaN, span.startIndex, span.endIndex);
      if (!sampler?.fillSpan(span, elevationsM)) missingTileIds.push(id);
    });

    if (missingTileIds.length > 0) {
      const lastIndex = Math.max(elevationsM.findIndex(Number.isNaN) - 1, 0);
      return {
        kind: 'missing-terrain',
        tileIds: missingTileIds,
        availableDistanceM: (distanceM * lastIndex) / intervalCount,
      };
    }
    return {
      kind: 'profile',
      elevationsM: elevationsM.subarray(0, intervalCount + 1),
      distanceM,
      centreLatDeg: interpolateLat(spans, intervalCount / 2),
    };
  }

  #samplePoint({ lat, lon }: GeoPoint) {
    const point = {
      startIndex: 0,
      endIndex: 1,
      lat,
      lon,
      latStep: 0,
      lonStep: 0,
    };
    let isSea = false;
    for (const id of listTilesAtPoint({ lat, lon })) {
      const sampler = this.#samplerByTile.get(id);
      const lonShift = 360 * Math.round((getTileBounds(id).west - lon) / 360);
      const sample = sampler?.samplePoint(sliceSpan(point, 0, 1, lonShift));
      if (sample) return sample;
      isSea ||= sampler?.isSea === true;
    }
    return { elevationM: isSea ? 0 : NaN, resolutionM: Infinity };
  }
}

function countIntervals(distanceM: number, spacingM: number): number {
  const intervalCount = Math.ceil(distanceM / spacingM);
  return Math.min(
    Math.max(intervalCount, MIN_INTERVAL_COUNT),
    MAX_INTERVAL_COUNT
  );
}

function interpolateLat(spans: readonly Span[], index: number): number {
  const span = spans.find(({ endIndex }) => index < endIndex)!;
  return span.lat + (index - span.startIndex) * span.latStep;
}

/** Cuts `spans` at tile edges. Each piece has the longitudes of its tile, within ±180. */
function forEachTileSpan(
  spans: readonly Span[],
  visitSpan: (id: TileId, span: Span) => void
): void {
  for (const span of spans) {
    const { latStep, lonStep } = span;
    if (isInsideOneTile(span)) {
      visitSpan(getTileId(Math.floor(span.lat), Math.floor(span.lon)), span);
      continue;
    }
    for (let index = span.startIndex; index < span.endIndex;) {
      const lat = span.lat + (index - span.startIndex) * latStep;
      const lon = span.lon + (index - span.startIndex) * lonStep;
      const south = Math.floor(lat + EDGE_NUDGE * latStep);
      const west = Math.floor(lon + EDGE_NUDGE * lonStep);
      const count = Math.min(
        span.endIndex - index,
        countStepsInDegree(lat, latStep, south),
        countStepsInDegree(lon, lonStep, west)
      );
      const endIndex = (index + Math.max(count, 1)) | 0;
      const lonShift = -360 * Math.floor((west + 180) / 360);
      visitSpan(
        getTileId(south, west),
        sliceSpan(span, index, endIndex, lonShift)
      );
      index = endIndex;
    }
  }
}

/** A sample on the far edge still counts, so that a path can end there without needing the next tile. */
function countStepsInDegree(startDeg: number, stepDeg: number, minDeg: number) {
  return countStepsInRange(
    startDeg,
    stepDeg,
    minDeg - BOUNDS_TOLERANCE_DEG,
    minDeg + 1 + BOUNDS_TOLERANCE_DEG
  );
}

/** True for most spans, which then need no cutting. It counts the step after the last sample too. */
function isInsideOneTile({
  startIndex,
  endIndex,
  lat,
  lon,
  latStep,
  lonStep,
}: Span): boolean {
  const stepCount = endIndex - startIndex;
  return (
    Math.floor(lat) === Math.floor(lat + stepCount * latStep) &&
    Math.floor(lon) === Math.floor(lon + stepCount * lonStep) &&
    lon >= -180 &&
    lon < 180
  );
}
