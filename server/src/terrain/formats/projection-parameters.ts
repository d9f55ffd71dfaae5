// For a projection that a GeoTIFF gives by its parameters instead of an EPSG code.

import type { GeoKeys } from 'geotiff-geokeys-to-proj4';

export type ProjectionKeys = GeoKeys & {
  readonly ProjRectifiedGridAngleGeoKey?: number;
};

// Values of ProjCoordTransGeoKey.
const OBLIQUE_MERCATOR = 3;
const MERCATOR = 7;
const POLAR_STEREOGRAPHIC = 15;
const NEW_ZEALAND_MAP_GRID = 26;
const CYLINDRICAL_EQUAL_AREA = 28;
const OBLIQUE_MERCATOR_FROM_CENTER = 9815;

/** The projections that `geotiff-geokeys-to-proj4` builds as GDAL does. */
const LIBRARY_PROJECTION_PATTERN =
  /\+proj=(longlat|tmerc|utm|lcc|aea|laea|sterea|sinu|cass|aeqd|eqdc|poly) /;

export function isBuiltByLibrary(definition: string): boolean {
  return LIBRARY_PROJECTION_PATTERN.test(definition);
}

/** The proj4 parameters to append to the library's definition, for the methods that it builds only in part. */
export function findMissingParameters(
  keys: ProjectionKeys
): string | undefined {
  switch (keys.ProjCoordTransGeoKey) {
    case MERCATOR:
      return `+lat_ts=${keys.ProjStdParallel1GeoKey ?? keys.ProjNatOriginLatGeoKey ?? 0}`;
    case POLAR_STEREOGRAPHIC: {
      const trueScaleLat = keys.ProjNatOriginLatGeoKey ?? 90;
      const lon =
        keys.ProjStraightVertPoleLongGeoKey ?? keys.ProjNatOriginLongGeoKey;
      return `+lat_0=${Math.sign(trueScaleLat) * 90} +lat_ts=${trueScaleLat} +lon_0=${lon ?? 0}`;
    }
    case OBLIQUE_MERCATOR:
      return `${formatObliqueMercator(keys)} +no_uoff`;
    case OBLIQUE_MERCATOR_FROM_CENTER:
      return formatObliqueMercator(keys);
    case NEW_ZEALAND_MAP_GRID:
    case CYLINDRICAL_EQUAL_AREA:
      return '';
    default:
      return undefined;
  }
}

function formatObliqueMercator(keys: ProjectionKeys): string {
  const azimuthDeg = keys.ProjAzimuthAngleGeoKey;
  const gridAngleDeg = keys.ProjRectifiedGridAngleGeoKey ?? azimuthDeg;
  return `+proj=omerc +lonc=${keys.ProjCenterLongGeoKey} +alpha=${azimuthDeg} +gamma=${gridAngleDeg}`;
}
