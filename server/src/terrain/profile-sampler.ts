import {
  computeDistanceM,
  type GeoPoint,
  unwrapLongitude,
} from '@ridgelink/protocol';

import type { TerrainProfile } from '../propagation/model';
import { computePointBounds, doBoundsOverlap, shiftBounds } from './bounds';
import { GreatCirclePath, MAX_SAMPLE_COUNT } from './great-circle';
import { ARC_SECOND_M, type TerrainSnapshot } from './layer';
import { LayerSampler, type SampleRun } from './layer-sampler';
import { getTileBounds, listTilesInDisc, type TileId } from './tile';

const COARSE_SPACING_M = 90;
const FINE_SPACING_M = 30;

/** The coarsest data that counts as 1 arc-second, allowing for a rounded cell size in a header. */
const MAX_FINE_RESOLUTION_M = ARC_SECOND_M * 1.01;

/** A point on a tile's edge or corner takes its elevation from any tile within this distance. */
const TILE_EDGE_TOLERANCE_M = 0.01;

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

interface SampledTile {
  readonly samplers: readonly LayerSampler[];
  readonly isSea: boolean;
}

// Sampling is synchronous, so all samplers of a thread share these buffers.
const path = new GreatCirclePath();
const elevationsM = new Float64Array(MAX_SAMPLE_COUNT);

export function listTilesAtPoint(point: GeoPoint): TileId[] {
  return listTilesInDisc(point, TILE_EDGE_TOLERANCE_M).map((tile) => tile.id);
}

/** The tiles that the profile from `start` to `end` needs, at either spacing. */
export function listTilesOnPath(start: GeoPoint, end: GeoPoint): TileId[] {
  const ids = new Set(listTilesAtPoint(start));
  for (const spacingM of [COARSE_SPACING_M, FINE_SPACING_M]) {
    path.trace(start, end, computeDistanceM(start, end), spacingM);
    for (let index = 0; index < path.sampleCount; index++) {
      ids.add(path.getSampleTileId(index));
    }
  }
  return [...ids];
}

/** Samples terrain profiles that start at one point. */
export class ProfileSampler {
  /** NaN if the terrain at the origin is missing. */
  readonly originElevationM: number;
  readonly #origin: GeoPoint;
  readonly #spacingM: number;
  readonly #tileById = new Map<TileId, SampledTile>();

  constructor({ buffer, tiles }: TerrainSnapshot, origin: GeoPoint) {
    for (const { id, layers, isSea } of tiles) {
      const samplers = layers.map((layer) => new LayerSampler(buffer, layer));
      this.#tileById.set(id, { samplers, isSea });
    }
    this.#origin = { lat: origin.lat, lon: origin.lon };
    const { elevationM, resolutionM } = this.#samplePoint(origin);
    this.originElevationM = elevationM;
    this.#spacingM =
      resolutionM <= MAX_FINE_RESOLUTION_M ? FINE_SPACING_M : COARSE_SPACING_M;
  }

  /** The next call on this thread overwrites the profile's `elevationsM`. */
  sampleProfile(
    end: GeoPoint,
    distanceM: number
  ): SampledProfile | MissingTerrain {
    path.trace(this.#origin, end, distanceM, this.#spacingM);
    const { sampleCount, lats } = path;
    elevationsM.fill(NaN, 0, sampleCount);

    let isComplete = true;
    for (let startIndex = 0; startIndex < sampleCount;) {
      const id = path.getSampleTileId(startIndex);
      const run = findRun(id, startIndex);
      const tile = this.#tileById.get(id);
      if (!tile || !fillRun(tile, run)) isComplete = false;
      startIndex = run.endIndex;
    }
    if (!isComplete) return describeMissingTerrain(distanceM);

    return {
      kind: 'profile',
      elevationsM: elevationsM.subarray(0, sampleCount),
      distanceM,
      centreLatDeg:
        (lats[(sampleCount - 1) >> 1]! + lats[sampleCount >> 1]!) / 2,
    };
  }

  #samplePoint({ lat, lon }: GeoPoint) {
    const result = Float64Array.of(NaN);
    const ids = listTilesAtPoint({ lat, lon });
    for (const id of ids) {
      const run = {
        lats: Float64Array.of(lat),
        lons: Float64Array.of(lon),
        lonShift: computeLonShift(lon, getTileBounds(id).west),
        startIndex: 0,
        endIndex: 1,
      };
      for (const sampler of this.#tileById.get(id)?.samplers ?? []) {
        if (sampler.fillRun(run, result) === 0) continue;
        return {
          elevationM: result[0]!,
          resolutionM: sampler.layer.resolutionM,
        };
      }
    }
    const isSea = ids.some((id) => this.#tileById.get(id)?.isSea);
    return { elevationM: isSea ? 0 : NaN, resolutionM: Infinity };
  }
}

function computeLonShift(lon: number, tileWest: number): number {
  return Math.round(unwrapLongitude(lon, tileWest) - lon);
}

/** The samples from `startIndex` that lie in tile `id` or on its edge. */
function findRun(id: TileId, startIndex: number): SampleRun {
  const { lats, lons, sampleCount } = path;
  const tileBounds = getTileBounds(id);
  const lonShift = computeLonShift(lons[startIndex]!, tileBounds.west);
  const { south, north, west, east } = shiftBounds(tileBounds, -lonShift);
  let endIndex = startIndex + 1;
  for (; endIndex < sampleCount; endIndex++) {
    const lat = lats[endIndex]!;
    const lon = lons[endIndex]!;
    if (lat < south || lat > north || lon < west || lon > east) break;
  }
  return { lats, lons, lonShift, startIndex, endIndex };
}

/** Returns whether every sample of the run has an elevation. */
function fillRun(tile: SampledTile, run: SampleRun): boolean {
  const { startIndex, endIndex } = run;
  let missingCount = endIndex - startIndex;
  for (const sampler of selectSamplers(tile, run)) {
    missingCount -= sampler.fillRun(run, elevationsM);
    if (missingCount === 0) return true;
  }
  if (!tile.isSea) return false;
  for (let index = startIndex; index < endIndex; index++) {
    if (Number.isNaN(elevationsM[index])) elevationsM[index] = 0;
  }
  return true;
}

/** Skips the layers that the run cannot touch, since a tile may consist of hundreds of small files. */
function selectSamplers({ samplers }: SampledTile, run: SampleRun) {
  if (samplers.length <= 1) return samplers;
  const runBounds = shiftBounds(
    computePointBounds(
      run.lons.subarray(run.startIndex, run.endIndex),
      run.lats.subarray(run.startIndex, run.endIndex)
    ),
    run.lonShift
  );
  return samplers.filter(({ layer }) =>
    doBoundsOverlap(layer.bounds, runBounds)
  );
}

function describeMissingTerrain(distanceM: number): MissingTerrain {
  const tileIds = new Set<TileId>();
  for (let index = 0; index < path.sampleCount; index++) {
    if (Number.isNaN(elevationsM[index]))
      tileIds.add(path.getSampleTileId(index));
  }
  const availableIntervalCount = Math.max(
    0,
    elevationsM.findIndex(Number.isNaN) - 1
  );
  return {
    kind: 'missing-terrain',
    tileIds: [...tileIds],
    availableDistanceM:
      (distanceM * availableIntervalCount) / (path.sampleCount - 1),
  };
}
