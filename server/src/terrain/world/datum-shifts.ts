import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { type GeoPoint, unwrapLongitude } from '@ridgelink/protocol';

import type { Bounds } from '../bounds';

/** A Helmert transformation to WGS 84, and the box in which it holds. */
export interface DatumShift extends Bounds {
  /** The seven values of proj4's `+towgs84`. */
  readonly toWgs84: string;
}

export interface Datum {
  /** The EPSG codes of the CRSs on the datum, and `datum:` before its own EPSG code and its ESRI name. */
  readonly identifiers: readonly string[];
  /** In order of preference. */
  readonly shifts: readonly DatumShift[];
}

/**
 * Written by `scripts/generate-datum-shifts.ts`. The CRS libraries give no shift for NAD27, OSGB36, DHDN and
 * many other datums, and at most one for a datum whose shift differs by region.
 */
export const DATUM_SHIFTS_URL = new URL(
  'datum-shifts.json.br',
  import.meta.url
);

let datums: readonly Datum[] | undefined;

/** The preferred shift that holds at `point`, or else the nearest. Undefined if the datum has none. */
export function findDatumShift(
  identifiers: readonly string[],
  point: GeoPoint
): string | undefined {
  datums ??= JSON.parse(
    brotliDecompressSync(readFileSync(DATUM_SHIFTS_URL)).toString()
  ) as Datum[];
  const datum = datums.find((candidate) =>
    identifiers.some((identifier) => candidate.identifiers.includes(identifier))
  );
  return datum?.shifts.toSorted(
    (a, b) => computeGapDeg(a, point) - computeGapDeg(b, point)
  )[0]?.toWgs84;
}

/** Zero inside `bounds`. */
function computeGapDeg({ south, north, west, east }: Bounds, point: GeoPoint) {
  const lon = unwrapLongitude(point.lon, (west + east) / 2);
  return Math.max(
    south - point.lat,
    point.lat - north,
    west - lon,
    lon - east,
    0
  );
}
