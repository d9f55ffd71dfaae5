import { type GeoPoint, unwrapLongitude } from '@ridgelink/protocol';
import proj4 from 'proj4';

import { type Bounds, computePointBounds, doBoundsContain } from '../bounds';
import type { ProjectionLattice } from './projection-lattice';

/** Bilinear interpolation between nodes this far apart is within 0.1 m of UTM. */
const LATTICE_STEP_DEG = 1 / 64;

const EDGE_INTERVAL_COUNT = 32;

/** The projections in which a raster can surround a pole. */
const POLAR_PROJECTION_PATTERN = /\+proj=(stere|laea) .*\+lat_0=-?90\b/;

/** The box in the coordinates of `projection` around a box in degrees. */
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

/** The box in degrees around a box in the coordinates of `projection`. Longitudes are continuous across 180°. */
export function unprojectBounds(projection: string, bounds: Bounds): Bounds {
  const converter = proj4(projection);
  const points = listEdgePoints(bounds).map((point) =>
    converter.inverse(point)
  );
  const [firstLon] = points[0]!;
  const edgeBounds = computePointBounds(
    points.map(([lon]) => unwrapLongitude(lon, firstLon)),
    points.map(([, lat]) => lat)
  );
  const poleLat = edgeBounds.north > 0 ? 90 : -90;
  const [poleX, poleY] = POLAR_PROJECTION_PATTERN.test(projection)
    ? converter.forward([0, poleLat])
    : [NaN, NaN];
  return doBoundsContain(bounds, computePointBounds([poleX!], [poleY!]))
    ? {
        south: Math.min(edgeBounds.south, poleLat),
        north: Math.max(edgeBounds.north, poleLat),
        west: -180,
        east: 180,
      }
    : edgeBounds;
}

/** Returns the function that gives a position in a file's coordinates. */
export function createProjector(
  projection: string | undefined
): (point: GeoPoint) => [x: number, y: number] {
  if (!projection) return ({ lat, lon }) => [lon, lat];
  const converter = proj4(projection);
  return ({ lat, lon }) => converter.forward([lon, lat]);
}

/** Returns the function that gives the position of a point in a file's coordinates. */
export function createUnprojector(
  projection: string | undefined
): (x: number, y: number) => GeoPoint {
  if (!projection) return (lon, lat) => ({ lat, lon });
  const converter = proj4(projection);
  return (x, y) => {
    const [lon, lat] = converter.inverse<[number, number]>([x, y]);
    return { lat, lon };
  };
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
