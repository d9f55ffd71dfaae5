import { unwrapLongitude } from '@ridgelink/protocol';

import type { GeoBounds } from '@/core/services/map-view';

function createBounds(
  south: number,
  west: number,
  north: number,
  east: number
): GeoBounds {
  return {
    southWest: { lat: south, lon: west },
    northEast: { lat: north, lon: east },
  };
}

export const UNBOUNDED = createBounds(-Infinity, -Infinity, Infinity, Infinity);

export function getCenterLon({ southWest, northEast }: GeoBounds): number {
  return (southWest.lon + northEast.lon) / 2;
}

/** The same bounds, moved by whole turns to lie nearest to `referenceLon`. */
export function unwrapBounds(
  bounds: GeoBounds,
  referenceLon: number
): GeoBounds {
  const { southWest, northEast } = bounds;
  const centerLon = getCenterLon(bounds);
  const shiftDeg = unwrapLongitude(centerLon, referenceLon) - centerLon;
  return createBounds(
    southWest.lat,
    southWest.lon + shiftDeg,
    northEast.lat,
    northEast.lon + shiftDeg
  );
}

export function hasOverlap(first: GeoBounds, second: GeoBounds): boolean {
  return (
    first.southWest.lat < second.northEast.lat &&
    second.southWest.lat < first.northEast.lat &&
    first.southWest.lon < second.northEast.lon &&
    second.southWest.lon < first.northEast.lon
  );
}

export function containsBounds(outer: GeoBounds, inner: GeoBounds): boolean {
  return (
    outer.southWest.lat <= inner.southWest.lat &&
    outer.southWest.lon <= inner.southWest.lon &&
    outer.northEast.lat >= inner.northEast.lat &&
    outer.northEast.lon >= inner.northEast.lon
  );
}

export function mergeBounds(first: GeoBounds, second: GeoBounds): GeoBounds {
  return createBounds(
    Math.min(first.southWest.lat, second.southWest.lat),
    Math.min(first.southWest.lon, second.southWest.lon),
    Math.max(first.northEast.lat, second.northEast.lat),
    Math.max(first.northEast.lon, second.northEast.lon)
  );
}

/** Four bounds that cover everything but `window`: south, north, west and east of it. */
export function listBoundsAround({
  southWest,
  northEast,
}: GeoBounds): GeoBounds[] {
  return [
    createBounds(-Infinity, -Infinity, southWest.lat, Infinity),
    createBounds(northEast.lat, -Infinity, Infinity, Infinity),
    createBounds(southWest.lat, -Infinity, northEast.lat, southWest.lon),
    createBounds(southWest.lat, northEast.lon, northEast.lat, Infinity),
  ];
}
