import { unwrapLongitude } from '@ridgelink/protocol';
import proj4 from 'proj4';

import { type Bounds, computePointBounds } from '../bounds';
import type { ProjectionLattice } from './projection-lattice';

/** EPSG code ranges of UTM zones on datums within about 2 m of WGS 84. */
const UTM_CODE_RANGES = [
  { firstCode: 32601, firstZone: 1, lastZone: 60, isSouth: false }, // WGS 84
  { firstCode: 32701, firstZone: 1, lastZone: 60, isSouth: true }, // WGS 84
  { firstCode: 26901, firstZone: 1, lastZone: 23, isSouth: false }, // NAD83
  { firstCode: 6330, firstZone: 1, lastZone: 19, isSouth: false }, // NAD83(2011)
  { firstCode: 25828, firstZone: 28, lastZone: 38, isSouth: false }, // ETRS89
  { firstCode: 28348, firstZone: 48, lastZone: 58, isSouth: true }, // GDA94
  { firstCode: 7846, firstZone: 46, lastZone: 59, isSouth: true }, // GDA2020
  { firstCode: 31977, firstZone: 17, lastZone: 25, isSouth: true }, // SIRGAS 2000
];

/** Bilinear interpolation between nodes this far apart is within 0.1 m of UTM. */
const LATTICE_STEP_DEG = 1 / 64;

const EDGE_INTERVAL_COUNT = 32;

/** The proj4 definition of `epsgCode`, or undefined if it is not a supported UTM zone. */
export function findUtmProjection(epsgCode: number): string | undefined {
  for (const { firstCode, firstZone, lastZone, isSouth } of UTM_CODE_RANGES) {
    const zone = firstZone + epsgCode - firstCode;
    if (zone >= firstZone && zone <= lastZone) {
      return `+proj=utm +zone=${zone} ${isSouth ? '+south ' : ''}+datum=WGS84`;
    }
  }
  return undefined;
}

/** The box in metres around a box in degrees. */
export function projectBounds(projection: string, bounds: Bounds): Bounds {
  const converter = proj4(projection);
  const points = listEdgePoints(bounds).map((point) =>
    converter.forward(point)
  );
  return computePointBounds(
    points.map(([x]) => x),
    points.map(([, y]) => y)
  );
}

/** The box in degrees around a box in metres. Longitudes are continuous across 180°. */
export function unprojectBounds(projection: string, bounds: Bounds): Bounds {
  const converter = proj4(projection);
  const points = listEdgePoints(bounds).map((point) =>
    converter.inverse(point)
  );
  const [firstLon] = points[0]!;
  return computePointBounds(
    points.map(([lon]) => unwrapLongitude(lon, firstLon)),
    points.map(([, lat]) => lat)
  );
}

export function createProjectionLattice(
  projection: string,
  { south, north, west, east }: Bounds
): ProjectionLattice {
  const converter = proj4(projection);
  const columnCount = Math.floor((east - west) / LATTICE_STEP_DEG) + 2;
  const rowCount = Math.floor((north - south) / LATTICE_STEP_DEG) + 2;
  const eastingsM = new Float64Array(columnCount * rowCount);
  const northingsM = new Float64Array(columnCount * rowCount);
  for (let index = 0; index < eastingsM.length; index++) {
    [eastingsM[index], northingsM[index]] = converter.forward<[number, number]>(
      [
        west + (index % columnCount) * LATTICE_STEP_DEG,
        south + Math.floor(index / columnCount) * LATTICE_STEP_DEG,
      ]
    );
  }
  return {
    south,
    west,
    stepDeg: LATTICE_STEP_DEG,
    columnCount,
    rowCount,
    eastingsM,
    northingsM,
  };
}

/** Points along all four edges, since a straight edge is curved in the other coordinate system. */
function listEdgePoints({ south, north, west, east }: Bounds) {
  const points: [x: number, y: number][] = [];
  for (let index = 0; index <= EDGE_INTERVAL_COUNT; index++) {
    const x = west + ((east - west) * index) / EDGE_INTERVAL_COUNT;
    const y = south + ((north - south) * index) / EDGE_INTERVAL_COUNT;
    points.push([x, south], [x, north], [west, y], [east, y]);
  }
  return points;
}
