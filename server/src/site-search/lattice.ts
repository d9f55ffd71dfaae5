import {
  computeDiscBounds,
  EARTH_RADIUS_M,
  type GeoPoint,
  RADIANS_PER_DEGREE,
  roundToDecimals,
  wrapLongitude,
} from '@ridgelink/protocol';

import type { Disc } from '../coverage/grid';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import type { Span } from '../terrain/sampling/great-circle';
import { hasFineTerrain } from '../terrain/sampling/profile-sampler';
import type { TerrainSampler } from '../terrain/sampling/terrain-sampler';

export const ARC_SECOND_DEG = 1 / 3600;

/** About 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;

/** A span must be short for a projected file to be sampled along it as a straight line. */
const MAX_SPAN_LENGTH_DEG = 0.02;

/** The nodes at whole multiples of each step. With steps of whole arc-seconds, they are the terrain's own samples. */
export interface Lattice {
  readonly latStepDeg: number;
  readonly lonStepDeg: number;
}

/** The longitude step grows toward the poles, in whole multiples of `stepDeg`. */
export function createLattice(
  { center, rangeM }: Disc,
  stepDeg: number
): Lattice {
  const { south, north, west, east } = computeDiscBounds(center, rangeM);
  const aspectRatio = Math.max(Math.floor((east - west) / (north - south)), 1);
  return { latStepDeg: stepDeg, lonStepDeg: stepDeg * aspectRatio };
}

export function getTerrainStepDeg(snapshot: TerrainSnapshot): number {
  return hasFineTerrain(snapshot) ? ARC_SECOND_DEG : 3 * ARC_SECOND_DEG;
}

/** A position as it is sent to the client. Everything reported about it is computed after this rounding. */
export function createPosition(lat: number, lon: number): GeoPoint {
  return {
    lat: roundToDecimals(lat, COORDINATE_DECIMAL_COUNT),
    lon: roundToDecimals(wrapLongitude(lon), COORDINATE_DECIMAL_COUNT),
  };
}

/** A key for a map or a set. */
export function formatPosition({ lat, lon }: GeoPoint): string {
  return `${lat},${lon}`;
}

/** The node nearest to `point`, or the one that many rows and columns from it. */
export function findNode(
  { latStepDeg, lonStepDeg }: Lattice,
  { lat, lon }: GeoPoint,
  rowOffset = 0,
  columnOffset = 0
): GeoPoint {
  return createPosition(
    (Math.round(lat / latStepDeg) + rowOffset) * latStepDeg,
    (Math.round(lon / lonStepDeg) + columnOffset) * lonStepDeg
  );
}

/** Visits the nodes in `disc` that have terrain. Longitudes are continuous with the disc's centre. */
export function forEachNode(
  terrain: TerrainSampler,
  disc: Disc,
  { latStepDeg, lonStepDeg }: Lattice,
  visitNode: (lat: number, lon: number, elevationM: number) => void
): void {
  const { south, north, west, east } = computeDiscBounds(
    disc.center,
    disc.rangeM
  );
  const elevationsM = new Float64Array(
    Math.ceil((east - west) / lonStepDeg) + 2
  );
  for (
    let row = Math.ceil(south / latStepDeg);
    row * latStepDeg <= north;
    row++
  ) {
    const lat = row * latStepDeg;
    const halfWidthDeg = computeHalfWidthDeg(disc, lat);
    const firstColumn = Math.ceil(
      (disc.center.lon - halfWidthDeg) / lonStepDeg
    );
    const lastColumn = Math.floor(
      (disc.center.lon + halfWidthDeg) / lonStepDeg
    );
    const nodeCount = lastColumn - firstColumn + 1;
    const firstLon = firstColumn * lonStepDeg;
    terrain.fillSpans(
      createRowSpans(lat, firstLon, lonStepDeg, nodeCount),
      elevationsM
    );
    for (let index = 0; index < nodeCount; index++) {
      const elevationM = elevationsM[index]!;
      if (Number.isNaN(elevationM)) continue;
      visitNode(lat, firstLon + index * lonStepDeg, elevationM);
    }
  }
}

/** Approximately, whether or not they have terrain. */
export function countNodes(
  { center, rangeM }: Disc,
  { latStepDeg, lonStepDeg }: Lattice
): number {
  const { south, north, west, east } = computeDiscBounds(center, rangeM);
  const rowCount = (north - south) / latStepDeg;
  const columnCount = (east - west) / lonStepDeg;
  return (Math.PI / 4) * rowCount * columnCount;
}

/** The haversine formula, solved for the difference in longitude. */
function computeHalfWidthDeg({ center, rangeM }: Disc, lat: number): number {
  const latDeltaRad = (lat - center.lat) * RADIANS_PER_DEGREE;
  const haversine =
    (Math.sin(rangeM / EARTH_RADIUS_M / 2) ** 2 -
      Math.sin(latDeltaRad / 2) ** 2) /
    (Math.cos(center.lat * RADIANS_PER_DEGREE) *
      Math.cos(lat * RADIANS_PER_DEGREE));
  const sine = Math.sqrt(Math.min(Math.max(haversine, 0), 1));
  return (2 * Math.asin(sine)) / RADIANS_PER_DEGREE;
}

function createRowSpans(
  lat: number,
  firstLon: number,
  lonStep: number,
  nodeCount: number
): Span[] {
  const nodesPerSpan = Math.ceil(MAX_SPAN_LENGTH_DEG / lonStep);
  const spans: Span[] = [];
  for (let startIndex = 0; startIndex < nodeCount; startIndex += nodesPerSpan) {
    spans.push({
      startIndex,
      endIndex: Math.min(startIndex + nodesPerSpan, nodeCount),
      lat,
      lon: firstLon + startIndex * lonStep,
      latStep: 0,
      lonStep,
    });
  }
  return spans;
}
