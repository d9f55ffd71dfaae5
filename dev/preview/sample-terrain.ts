import type { GeoPoint } from '@ridgelink/protocol';

/** A summit near La Veta Pass, Colorado. */
export const DEMONSTRATION_SITE: GeoPoint = { lat: 37.5842, lon: -105.2217 };

/** The tiles of `dev/terrain/` as one grid, whose rows run from north to south. */
export const SAMPLE_TERRAIN = {
  tileNames: ['N37W106', 'N37W105'],
  west: -106,
  south: 37,
  east: -104,
  north: 38,
  intervalsPerDegree: 1200,
  columnCount: 2401,
  rowCount: 1201,
} as const;
