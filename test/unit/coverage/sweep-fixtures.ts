import {
  computeDestination,
  computeDistanceM,
  wrapLongitude,
} from '@ridgelink/protocol';

import { createCoverageGrid } from '@/features/coverage/domain/coverage-grid';
import { createHeatScale } from '@/features/coverage/domain/heat-scale';
import { buildHeatShapes } from '@/features/coverage/domain/heat-shapes';

export const SENSITIVITY_DBM = -110;
export const MARGIN_SCALE = createHeatScale('margin', SENSITIVITY_DBM);
const METERS_PER_DEGREE = 111_195;

export function createResponse(fields) {
  return {
    id: 'sweep',
    outline: { type: 'MultiPolygon', coordinates: [] },
    ...fields,
  };
}

/** A regular grid of 41 cells across the ring, with the cells outside it omitted. */
export function createRegularSweep(center, rangeRingM, computeRxDbm) {
  const heightDeg = rangeRingM / METERS_PER_DEGREE / 20.5;
  const widthDeg = heightDeg / Math.cos((center.lat * Math.PI) / 180);
  const gridCells = [];
  for (let row = -25; row <= 25; row++) {
    for (let column = -25; column <= 25; column++) {
      const cell = {
        lat: Number((center.lat + row * heightDeg).toFixed(6)),
        lon: Number(wrapLongitude(center.lon + column * widthDeg).toFixed(6)),
      };
      if (computeDistanceM(center, cell) > rangeRingM) continue;
      gridCells.push({ ...cell, rxDbm: computeRxDbm(cell, row, column) });
    }
  }
  const cellSizeDeg = { lat: heightDeg, lon: widthDeg };
  return createResponse({ rangeRingM, gridCells, cellSizeDeg });
}

/** Radials of 40 cells each, shuffled. */
export function createPolarSweep(
  center,
  rangeRingM,
  radialCount,
  computeRxDbm
) {
  const cells = [];
  for (let radial = 0; radial < radialCount; radial++) {
    for (let step = 1; step <= 40; step++) {
      const bearingDeg = (360 * radial) / radialCount;
      const distanceM = (rangeRingM * step) / 40;
      const { lat, lon } = computeDestination(center, bearingDeg, distanceM);
      const rxDbm = computeRxDbm(bearingDeg, distanceM);
      cells.push({ lat, lon: wrapLongitude(lon), rxDbm });
    }
  }
  return createResponse({ rangeRingM, gridCells: shuffleItems(cells) });
}

/** A fixed permutation: the stride is a prime above any item count here. */
export function shuffleItems(items) {
  return items.map((_, index) => items[(index * 104_729) % items.length]);
}

export function buildMarginShapes(response, center) {
  return buildHeatShapes(createCoverageGrid(response, center), MARGIN_SCALE);
}

export function listPolygons(shapes) {
  return shapes.features.flatMap(({ geometry }) => geometry.coordinates);
}

/** The band of every polygon that contains the point. */
export function findBandsAt(shapes, point) {
  const containsPoint = (rings) =>
    isInsideRing(point, rings[0]) &&
    !rings.slice(1).some((hole) => isInsideRing(point, hole));
  return shapes.features.flatMap(({ geometry, properties }) =>
    geometry.coordinates.filter(containsPoint).map(() => properties.band)
  );
}

/** Ray casting, for a ring whose edges follow meridians and parallels. */
function isInsideRing({ lat, lon }, ring) {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const crossesRay =
      ring[index][0] > lon && ring[index - 1][1] > lat !== ring[index][1] > lat;
    if (crossesRay) isInside = !isInside;
  }
  return isInside;
}

/** The shoelace formula: positive for a counterclockwise ring. */
export function computeSignedArea(ring) {
  return ring
    .slice(1)
    .reduce(
      (sum, [x, y], index) =>
        sum + (ring[index][0] * y - x * ring[index][1]) / 2,
      0
    );
}
