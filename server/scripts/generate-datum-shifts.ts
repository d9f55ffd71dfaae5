// Writes src/terrain/world/datum-shifts.json.br from the EPSG data set in PROJ's database. Needs `sqlite3`.
// Usage: tsx scripts/generate-datum-shifts.ts /usr/share/proj/proj.db

import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';

import {
  type Datum,
  DATUM_SHIFTS_URL,
  type DatumShift,
} from '../src/terrain/world/datum-shifts';

const databasePath = process.argv[2]!;

function queryRows<Row>(sql: string): Row[] {
  const args = ['-readonly', '-json', databasePath, sql];
  return JSON.parse(
    execFileSync('sqlite3', args, { encoding: 'utf8', maxBuffer: 1 << 26 })
  );
}

const VIEWS = `
  WITH crs AS (
    SELECT code, datum_code FROM geodetic_crs WHERE auth_name = 'EPSG'
  ), unit AS (
    SELECT code, conv_factor AS size FROM unit_of_measure WHERE auth_name = 'EPSG'
  ), helmert AS (
    -- Methods: geocentric translation, position vector, coordinate frame.
    SELECT *, IIF(method_code = 9607, -1, 1) AS rotation_sign FROM helmert_transformation_table
    WHERE auth_name = 'EPSG' AND NOT deprecated AND method_code IN (9603, 9606, 9607)
  ), wgs84_equivalent AS (
    SELECT 4326 AS code UNION SELECT source_crs_code FROM helmert
    WHERE target_crs_code = 4326 AND method_code = 9603 AND tx = 0 AND ty = 0 AND tz = 0
  ), greenwich_datum AS (
    -- A datum with another prime meridian shares the shifts of its Greenwich twin (method 9601).
    SELECT datum_code AS code, COALESCE((
      SELECT target.datum_code FROM other_transformation
      JOIN crs source ON source.code = source_crs_code JOIN crs target ON target.code = target_crs_code
      WHERE method_code = 9601 AND NOT deprecated AND source.datum_code = crs.datum_code
    ), datum_code) AS greenwich_code FROM crs GROUP BY datum_code
  )`;

const identifierRows = queryRows<{
  datum: number;
  identifier: string;
}>(`${VIEWS}
  SELECT greenwich_code AS datum, CAST(identifier AS TEXT) AS identifier FROM greenwich_datum JOIN (
    SELECT datum_code, code AS identifier FROM crs
    UNION SELECT datum_code, 'datum:' || datum_code FROM crs
    UNION SELECT datum_code, projected_crs.code FROM projected_crs
      JOIN crs ON crs.code = geodetic_crs_code WHERE auth_name = 'EPSG'
    UNION SELECT code, 'datum:' || alt_name FROM alias_name
      WHERE table_name = 'geodetic_datum' AND auth_name = 'EPSG' AND source = 'ESRI'
  ) ON datum_code = code`);

const ARC_SECOND_RAD = Math.PI / 180 / 3600;
const selectRotation = (column: string) =>
  `ROUND(IFNULL(${column} * rotation_sign * rotation.size / ${ARC_SECOND_RAD}, 0), 6)`;

const shiftRows = queryRows<DatumShift & { datum: number }>(`${VIEWS}
  SELECT greenwich_code AS datum,
    south_lat AS south, north_lat AS north, west_lon AS west,
    IIF(east_lon < west_lon, east_lon + 360, east_lon) AS east,
    (tx * translation.size) || ',' || (ty * translation.size) || ',' || (tz * translation.size) || ',' ||
      ${['rx', 'ry', 'rz'].map(selectRotation).join(" || ',' || ")} || ',' ||
      ROUND(IFNULL(scale_difference * scale.size * 1e6, 0), 6) AS toWgs84
  FROM helmert
  JOIN crs ON crs.code = source_crs_code
  JOIN greenwich_datum ON greenwich_datum.code = datum_code
  JOIN usage ON object_table_name = 'helmert_transformation' AND object_auth_name = 'EPSG' AND object_code = helmert.code
  JOIN extent ON extent.auth_name = extent_auth_name AND extent.code = extent_code
  JOIN unit translation ON translation.code = translation_uom_code
  LEFT JOIN unit rotation ON rotation.code = rotation_uom_code
  LEFT JOIN unit scale ON scale.code = scale_difference_uom_code
  WHERE target_crs_code IN wgs84_equivalent AND source_crs_code != 4326
  -- As PROJ ranks them: a direct shift, then the most accurate, then the most local.
  ORDER BY target_crs_code != 4326, IFNULL(accuracy, 999), (north - south) * (east - west), helmert.code`);

const datums: Datum[] = [...new Set(shiftRows.map((row) => row.datum))].map(
  (code) => ({
    identifiers: identifierRows
      .filter((row) => row.datum === code)
      .map((row) => row.identifier),
    shifts: shiftRows
      .filter((row) => row.datum === code)
      .map(({ datum, ...shift }) => shift),
  })
);
writeFileSync(DATUM_SHIFTS_URL, brotliCompressSync(JSON.stringify(datums)));
console.log(`${shiftRows.length} shifts of ${datums.length} datums`);
