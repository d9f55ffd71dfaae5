import { type GeoKeys, toProj4 } from 'geotiff-geokeys-to-proj4';

import { isEpsgCode, readEpsgEntry } from './epsg';

/**
 * Metres in one unit of the vertical CRS, if the keys name one.
 *
 * @throws {Error} The heights are above the ellipsoid, which is up to 100 m from sea level.
 */
export function findVerticalUnitM({
  VerticalUnitsGeoKey,
  VerticalCSTypeGeoKey,
}: GeoKeys): number | undefined {
  const hasCode = isEpsgCode(VerticalCSTypeGeoKey);
  if (
    hasCode &&
    readEpsgEntry(VerticalCSTypeGeoKey)?.kind === 'CRS-GEOG3DCRS'
  ) {
    throw new Error(
      'the heights are above the ellipsoid, not sea level; convert them with `gdalwarp -t_srs EPSG:4326+5773`'
    );
  }
  // The unit key comes first: GeoTIFF 1.0 files pair a vertical CRS in metres with a unit of feet.
  if (isEpsgCode(VerticalUnitsGeoKey)) {
    return toProj4({ VerticalUnitsGeoKey }).conversionParameters.z;
  }
  const { conversionParameters, errors } = toProj4({ VerticalCSTypeGeoKey });
  return hasCode && !errors.verticalCsNotSupported
    ? conversionParameters.z
    : undefined;
}

export function findWktVerticalUnitM(wkt: string): number | undefined {
  const size = /VERT_?CS\[.*UNIT\["[^"]*",([\d.]+)/s.exec(wkt)?.[1];
  return size === undefined ? undefined : Number(size);
}
