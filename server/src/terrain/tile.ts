import {
  clampToRange,
  computeDiscBounds,
  computeDistanceM,
  type GeoPoint,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '@ridgelink/protocol';

import type { Bounds } from './bounds';

/** Identifies a one-degree tile: 0 at 90° S, 180° W, increasing eastward and then northward. */
export type TileId = number;

export interface TileAtDistance {
  readonly id: TileId;
  /** From the centre of the disc to the tile's nearest point. */
  readonly distanceM: number;
}

const TILES_PER_ROW = 360;

/** `lon` may pass ±180. */
export function getTileId(lat: number, lon: number): TileId {
  const row = Math.max(0, Math.min(Math.floor(lat) + 90, 179));
  const column = (Math.floor(lon) + 180 + 2 * TILES_PER_ROW) % TILES_PER_ROW;
  return row * TILES_PER_ROW + column;
}

export function getTileBounds(id: TileId): Bounds {
  const south = Math.floor(id / TILES_PER_ROW) - 90;
  const west = (id % TILES_PER_ROW) - 180;
  return { south, north: south + 1, west, east: west + 1 };
}

/** The SRTM name, which is that of the south-west corner: `N37W106`. */
export function formatTileName(id: TileId): string {
  const { south, west } = getTileBounds(id);
  const lat = String(Math.abs(south)).padStart(2, '0');
  const lon = String(Math.abs(west)).padStart(3, '0');
  return `${south < 0 ? 'S' : 'N'}${lat}${west < 0 ? 'W' : 'E'}${lon}`;
}

/** Finds an SRTM tile name, in any letter case, anywhere in `text`. */
export function parseTileName(text: string): TileId | undefined {
  const match = /([NS])(\d{2})([EW])(\d{3})/.exec(text.toUpperCase());
  if (!match) return undefined;
  const south = Number(match[2]) * (match[1] === 'S' ? -1 : 1);
  const west = Number(match[4]) * (match[3] === 'W' ? -1 : 1);
  const isOnEarth = south >= -90 && south < 90 && west >= -180 && west < 180;
  return isOnEarth ? getTileId(south, west) : undefined;
}

/** The tiles whose interior overlaps `bounds`. */
export function listTilesInBounds(bounds: Bounds): TileId[] {
  const ids = new Set<TileId>();
  for (let lat = Math.floor(bounds.south); lat < bounds.north; lat++) {
    for (let lon = Math.floor(bounds.west); lon < bounds.east; lon++) {
      ids.add(getTileId(lat, lon));
    }
  }
  return [...ids];
}

/** The tiles that a disc overlaps, nearest first. */
export function listTilesInDisc(
  center: GeoPoint,
  radiusM: number
): TileAtDistance[] {
  return listTilesInBounds(computeDiscBounds(center, radiusM))
    .map((id) => ({ id, distanceM: computeTileDistanceM(center, id) }))
    .filter((tile) => tile.distanceM < radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);
}

function computeTileDistanceM(point: GeoPoint, id: TileId): number {
  const { south, north, west, east } = getTileBounds(id);
  const pointLon = unwrapLongitude(point.lon, west);
  const lon = clampToRange(pointLon, { min: west, max: east });
  // The point of a meridian nearest to `point` lies poleward of `point`.
  const latRad = point.lat * RADIANS_PER_DEGREE;
  const nearestLatRad = Math.atan2(
    Math.sin(latRad),
    Math.cos(latRad) * Math.cos((lon - pointLon) * RADIANS_PER_DEGREE)
  );
  const lat = clampToRange(nearestLatRad / RADIANS_PER_DEGREE, {
    min: south,
    max: north,
  });
  return computeDistanceM(point, { lat, lon });
}
