import type { GeoPoint } from '@ridgelink/protocol';

import type { TerrainSnapshot } from '../cache/layer';
import {
  getTileBounds,
  getTileId,
  listTilesInDisc,
  type TileId,
} from '../tile';
import type { Span } from './great-circle';
import { TileSampler } from './tile-sampler';
import { forEachTileSpan } from './tile-spans';

/** A point on a tile's edge or corner takes its elevation from any tile within this distance. */
const TILE_EDGE_TOLERANCE_M = 0.001;

/** Beyond this distance from a whole degree, a point is in one tile. */
const TILE_INTERIOR_MARGIN_DEG = 0.001;

export interface TerrainPoint {
  /** NaN if the terrain is missing. */
  readonly elevationM: number;
  /** Infinite where no file has the point. */
  readonly resolutionM: number;
}

export function listTilesAtPoint(point: GeoPoint): TileId[] {
  return isNearWholeDegree(point.lat) || isNearWholeDegree(point.lon)
    ? listTilesInDisc(point, TILE_EDGE_TOLERANCE_M).map((tile) => tile.id)
    : [getTileId(point.lat, point.lon)];
}

function isNearWholeDegree(valueDeg: number): boolean {
  return Math.abs(valueDeg - Math.round(valueDeg)) < TILE_INTERIOR_MARGIN_DEG;
}

/** Samples all tiles of a snapshot. */
export class TerrainSampler {
  readonly #samplerByTile = new Map<TileId, TileSampler>();

  constructor({ buffer, tiles }: TerrainSnapshot) {
    for (const tile of tiles) {
      this.#samplerByTile.set(tile.id, new TileSampler(buffer, tile));
    }
  }

  samplePoint({ lat, lon }: GeoPoint): TerrainPoint {
    let isSea = false;
    for (const id of listTilesAtPoint({ lat, lon })) {
      const sampler = this.#samplerByTile.get(id);
      const lonShift = 360 * Math.round((getTileBounds(id).west - lon) / 360);
      const sample = sampler?.samplePoint({
        startIndex: 0,
        endIndex: 1,
        lat,
        lon: lon + lonShift,
        latStep: 0,
        lonStep: 0,
      });
      if (sample) return sample;
      isSea ||= sampler?.isSea === true;
    }
    return { elevationM: isSea ? 0 : NaN, resolutionM: Infinity };
  }

  /** Writes the elevations of `spans`, with NaN for missing terrain, and returns the tiles in which some is missing. */
  fillSpans(spans: readonly Span[], elevationsM: Float64Array): TileId[] {
    const missingTileIds: TileId[] = [];
    forEachTileSpan(spans, (id, span) => {
      const sampler = this.#samplerByTile.get(id);
      if (!sampler) elevationsM.fill(NaN, span.startIndex, span.endIndex);
      if (!sampler?.fillSpan(span, elevationsM)) missingTileIds.push(id);
    });
    return missingTileIds;
  }
}
