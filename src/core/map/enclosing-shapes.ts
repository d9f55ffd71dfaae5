import {
  computeDistanceM,
  type GeoPoint,
  unwrapLongitude,
} from '@ridgelink/protocol';

import type { GeoBounds } from '../services/map-view';

/** A disc around the middle of the positions' extent. Null for no positions. */
export function findEnclosingDisc(
  positions: readonly GeoPoint[]
): { readonly center: GeoPoint; readonly radiusM: number } | null {
  const [first] = positions;
  if (!first) return null;
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => unwrapLongitude(lon, first.lon));
  const center = { lat: findMidrange(lats), lon: findMidrange(lons) };
  const distancesM = positions.map((position) =>
    computeDistanceM(center, position)
  );
  return { center, radiusM: findMaximum(distancesM) };
}

/** The extent of the positions, also across 180°. Null for no positions. */
export function findEnclosingBounds(
  positions: readonly GeoPoint[]
): GeoBounds | null {
  const [first] = positions;
  if (!first) return null;
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => unwrapLongitude(lon, first.lon));
  return {
    southWest: { lat: findMinimum(lats), lon: findMinimum(lons) },
    northEast: { lat: findMaximum(lats), lon: findMaximum(lons) },
  };
}

/** A route has more points than `Math.max` accepts as arguments. */
function findMaximum(values: readonly number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value));
}

function findMinimum(values: readonly number[]): number {
  return values.reduce((minimum, value) => Math.min(minimum, value));
}

function findMidrange(values: readonly number[]): number {
  return (findMaximum(values) + findMinimum(values)) / 2;
}
