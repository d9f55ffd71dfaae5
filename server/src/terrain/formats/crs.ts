import { toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4 from 'proj4';

import { findDatumShift } from '../world/datum-shifts';
import { isEpsgCode, readEpsgEntry } from './epsg';
import {
  findMissingParameters,
  isBuiltByLibrary,
  type ProjectionKeys,
} from './projection-parameters';
import { findVerticalUnitM, findWktVerticalUnitM } from './vertical-crs';

/** A coordinate reference system, as a file declares it. */
export interface Crs {
  readonly name: string;
  /** A proj4 string or WKT. */
  readonly definition: string;
  /** Converts the file's coordinates to those of `definition`. */
  readonly coordinateScale: number;
  /** The keys of `findDatumShift`. Empty if the file gives its own shift. */
  readonly datumIdentifiers: readonly string[];
  /** Metres in one vertical unit, if the CRS has a vertical part. */
  readonly verticalUnitM: number | undefined;
}

type GeoKeys = ProjectionKeys & { readonly GTModelTypeGeoKey?: number };

type HorizontalCrs = Omit<Crs, 'verticalUnitM'>;

// Values of GeoTIFF 1.1 keys.
const MODEL_TYPE_PROJECTED = 1;
const MODEL_TYPE_GEOGRAPHIC = 2;
const SOUTH_ORIENTED_METHOD = 27;
const GRAD_UNIT = 9105;

const WEB_MERCATOR_CODE = 3857;
const WEB_MERCATOR_NAME_PATTERN =
  /(Web|Pseudo|Google.Maps.Global).Mercator|Auxiliary_Sphere|Popular.Visualisation/i;

const ESRI_CITATION_PREFIX = 'ESRI PE String = ';

/** The methods that proj4 reads from WKT as GDAL does. */
const WKT_PROJECTION_PATTERN =
  /^(Transverse_Mercator$|Hotine_|Krovak|Gauss_Kruger|Lambert_|Albers|Mercator|(Double|Oblique)_Stereographic|Sinusoidal|Cassini|Azimuthal_Equidistant|Mollweide|Polyconic)/i;

/** Axes that point south or west, and a Mercator's standard parallel, which proj4 ignores in WKT. */
const IGNORED_WKT_PATTERN =
  /"Scale_Factor",-|AXIS\["[^"]*",(SOUTH|WEST)\]|"Krovak".*"XY_Plane_Rotation",0|PROJECTION\["Mercator.*"Standard_Parallel_1",(?!0(\.0*)?\])/is;

/** A datum on such an ellipsoid that has no published shift is taken as WGS 84. */
const GEOCENTRIC_SEMI_MAJOR_AXIS_M = 6_378_137;

/** A shift this small is within the accuracy of WGS 84 itself and of the elevation data. */
const NEGLIGIBLE_SHIFT_M = 5;

/** @throws {Error} The CRS is missing or unsupported. */
export function parseGeoKeys(keys: GeoKeys): Crs {
  return {
    ...parseHorizontalKeys(keys),
    verticalUnitM:
      findVerticalUnitM(keys) ?? findWktVerticalUnitM(findEsriWkt(keys) ?? ''),
  };
}

/** Reads WKT 1 in the OGC or ESRI dialect, or WKT 2 with an EPSG code. @throws {Error} The CRS is unsupported. */
export function parseWkt(wkt: string): Crs {
  const [horizontalWkt = ''] = wkt.split(/,\s*VERT_?CS\[/);
  return {
    ...parseHorizontalWkt(horizontalWkt.replace(/^COMPD_CS\["[^"]*",/, '')),
    verticalUnitM: findWktVerticalUnitM(wkt),
  };
}

/** Metres in one unit of the file's coordinates. Undefined for longitude and latitude. */
export function getHorizontalUnitM(crs: Crs): number | undefined {
  const { isGeographic, unitM } = inspectDefinition(crs.definition);
  return isGeographic ? undefined : unitM * Math.abs(crs.coordinateScale);
}

/**
 * The definition of `crs` with the datum shift that holds at `center`, which is in the definition's
 * coordinates. Undefined if they are WGS 84 longitude and latitude.
 *
 * @throws {Error} The datum needs a shift, and none is known.
 */
export function resolveProjection(
  crs: Crs,
  center: [x: number, y: number]
): string | undefined {
  const { definition, datumIdentifiers } = crs;
  if (datumIdentifiers.length === 0) return definition;
  const { isGeographic, isGeocentric } = inspectDefinition(definition);
  const [lon, lat] = proj4(definition).inverse(center);
  const toWgs84 = findDatumShift(datumIdentifiers, { lat, lon });
  if (toWgs84 === undefined && !isGeocentric) {
    throw new Error(`no shift to WGS 84 is known for the datum of ${crs.name}`);
  }
  const translationM = (toWgs84?.split(',', 3) ?? []).map(Number);
  if (isGeocentric && Math.hypot(...translationM) < NEGLIGIBLE_SHIFT_M) {
    return isGeographic ? undefined : definition;
  }
  return definition.startsWith('+')
    ? `${definition} +towgs84=${toWgs84}`
    : definition.replace(
        /SPHEROID\[[^[\]]*(\[[^\]]*\])?\]/,
        `$&,TOWGS84[${toWgs84}]`
      );
}

function parseHorizontalKeys(keys: GeoKeys): HorizontalCrs {
  const { ProjectedCSTypeGeoKey: projectedCode, ...otherKeys } = keys;
  if (isEpsgCode(projectedCode)) {
    // The library would let a geographic code override the projected one.
    const { GeographicTypeGeoKey, ...projectedKeys } = keys;
    const crs = findEpsgCrs(projectedCode) ?? buildCrs(projectedKeys);
    return applyLinearUnit(crs, keys);
  }
  const wkt = findEsriWkt(keys);
  // Only its name tells Web Mercator from the ellipsoid's own, which lies up to 40 km away.
  if (
    keys.GTModelTypeGeoKey !== MODEL_TYPE_GEOGRAPHIC &&
    WEB_MERCATOR_NAME_PATTERN.test(Object.values(keys).join())
  ) {
    return wkt ? parseWkt(wkt) : findEpsgCrs(WEB_MERCATOR_CODE)!;
  }
  // WKT gives a Mercator no scale factor, and proj4 lacks ESRI's names of the other methods.
  if (findMissingParameters(keys) !== undefined) return buildCrs(otherKeys);
  const isGeographicCode =
    !wkt?.startsWith('PROJCS') && isEpsgCode(keys.GeographicTypeGeoKey);
  return wkt && !isGeographicCode ? parseWkt(wkt) : buildCrs(otherKeys);
}

/** ArcGIS writes the whole CRS into a citation key. */
function findEsriWkt(keys: GeoKeys): string | undefined {
  return Object.values(keys)
    .map((value) => String(value).split(ESRI_CITATION_PREFIX)[1])
    .find((wkt) => wkt !== undefined);
}

function parseHorizontalWkt(wkt: string): HorizontalCrs {
  const code = /^PROJCR?S.*(?:AUTHORITY|ID)\["EPSG","?(\d+)"?\]\]$/s.exec(
    wkt
  )?.[1];
  const epsgCrs = code && findEpsgCrs(Number(code));
  if (epsgCrs) return epsgCrs;

  const name = /^(?:PROJCS|GEOGCS)\["([^"]*)"/.exec(wkt)?.[1];
  const method = /PROJECTION\["([^"]*)"/.exec(wkt)?.[1];
  if (
    name === undefined ||
    (method && !WKT_PROJECTION_PATTERN.test(method)) ||
    IGNORED_WKT_PATTERN.test(wkt)
  ) {
    throw new Error(`the CRS ${name ?? wkt.slice(0, 40)} is not supported`);
  }
  const [, datumName, datumCode] =
    /DATUM\["([^"]*)"(?:.*?AUTHORITY\["EPSG","(6\d{3}|1\d{3})"\])?/s.exec(
      wkt
    ) ?? [];
  const unitDeg =
    Number(/UNIT\["[^"]*",([\d.]+)/.exec(wkt)?.[1]) * (180 / Math.PI);
  if (Math.abs(unitDeg - 1) > 1e-6) {
    throw new Error(`the CRS ${name} has angles that are not in degrees`);
  }
  return {
    name,
    definition: wkt,
    coordinateScale: 1,
    datumIdentifiers: wkt.includes('TOWGS84')
      ? []
      : [`datum:${datumName}`, `datum:${datumCode}`],
  };
}

/** PROJ's own definition of a projected CRS. */
function findEpsgCrs(code: number): HorizontalCrs | undefined {
  const entry = readEpsgEntry(code);
  if (!entry) return undefined;
  const axes = /\+axis=(\w+)/.exec(entry.proj4 ?? '')?.[1];
  if (
    !entry.proj4 ||
    (axes !== undefined && axes !== 'wsu') ||
    // Tools disagree by 20 km on whether this projection is spherical.
    entry.proj4.startsWith('+proj=eqc ')
  ) {
    throw new Error(`EPSG:${code} (${entry.name}) is not supported`);
  }
  return {
    name: `EPSG:${code} ${entry.name}`,
    definition: removeParameters(entry.proj4, 'towgs84|nadgrids|axis').replace(
      '+datum=NAD27',
      '+ellps=clrk66'
    ),
    // South Africa's coordinates increase westward and southward.
    coordinateScale: axes ? -1 : 1,
    datumIdentifiers: [String(code)],
  };
}

/** A CRS from a geographic code, from parameters, or from a code that is newer than `epsg-index`. */
function buildCrs(keys: GeoKeys): HorizontalCrs {
  const {
    proj4: definition,
    conversionParameters,
    errors,
    isGCS: isLongLat,
  } = toProj4(keys);
  const missingParameters = findMissingParameters(keys);
  const isGCS = isLongLat && missingParameters === undefined;
  const code = [keys.ProjectedCSTypeGeoKey, keys.GeographicTypeGeoKey].find(
    isEpsgCode
  );
  const hasOwnProjection =
    (!isGCS || keys.GTModelTypeGeoKey === MODEL_TYPE_PROJECTED) &&
    !isEpsgCode(keys.ProjectedCSTypeGeoKey);
  const baseName = code ? `EPSG:${code}` : 'a user-defined datum';
  const name = hasOwnProjection
    ? `a user-defined projection on ${baseName}`
    : baseName;
  if (
    errors.CRSNotSupported ||
    errors.conversionNotSupported ||
    (missingParameters === undefined &&
      (errors.coordinateTransformationNotSupported ||
        !isBuiltByLibrary(definition))) ||
    (hasOwnProjection &&
      (keys.ProjCoordTransGeoKey === SOUTH_ORIENTED_METHOD ||
        keys.GeogAngularUnitsGeoKey === GRAD_UNIT))
  ) {
    throw new Error(`the CRS (${name}) is not supported`);
  }
  if (isGCS && keys.GTModelTypeGeoKey === MODEL_TYPE_PROJECTED) {
    throw new Error('the file is projected, but does not say how');
  }
  const hasOwnShift = keys.GeogTOWGS84GeoKey?.some((value) => value !== 0);
  const crs = {
    name,
    definition: removeParameters(
      `${definition} ${missingParameters ?? ''}`,
      hasOwnShift ? 'axis' : 'axis|towgs84'
    ),
    coordinateScale: isGCS ? conversionParameters.x : 1,
    datumIdentifiers: hasOwnShift
      ? []
      : [String(code), `datum:${keys.GeogGeodeticDatumGeoKey}`],
  };
  return isGCS ? crs : applyLinearUnit(crs, keys);
}

/** A file may state a unit that differs from that of its CRS, such as UTM in feet. */
function applyLinearUnit(crs: HorizontalCrs, keys: GeoKeys): HorizontalCrs {
  const { ProjLinearUnitsGeoKey, ProjLinearUnitSizeGeoKey } = keys;
  if (ProjLinearUnitsGeoKey === undefined) return crs;
  const fileUnitM =
    ProjLinearUnitSizeGeoKey ??
    toProj4({ ProjCoordTransGeoKey: 1, ProjLinearUnitsGeoKey })
      .conversionParameters.x;
  const scale = fileUnitM / inspectDefinition(crs.definition).unitM;
  return { ...crs, coordinateScale: Math.sign(crs.coordinateScale) * scale };
}

function inspectDefinition(definition: string) {
  const parsed = new proj4.Proj(definition) as {
    projName?: string;
    to_meter?: number;
    a?: number;
    b?: number;
  };
  const { a = GEOCENTRIC_SEMI_MAJOR_AXIS_M, b } = parsed;
  return {
    isGeographic: parsed.projName === 'longlat',
    unitM: parsed.to_meter ?? 1,
    // Latitudes on a sphere are by convention those of WGS 84.
    isGeocentric: Math.abs(a - GEOCENTRIC_SEMI_MAJOR_AXIS_M) < 1.5 || a === b,
  };
}

function removeParameters(definition: string, namePattern: string): string {
  return definition.replaceAll(
    new RegExp(` \\+(${namePattern})=("[^"]*"|\\S+)`, 'g'),
    ''
  );
}
