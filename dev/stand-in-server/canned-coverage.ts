import { randomUUID } from 'node:crypto';

import {
  computeDestination,
  computeDistanceM,
  type CoverageRequest,
  type CoverageResponse,
  EARTH_RADIUS_M,
  type GeoPoint,
  type GridCell,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@ridgelink/protocol';
import type { Position } from 'geojson';

import type { StandInBehaviour } from './behaviour';

const CELLS_PER_RADIUS = 10;
const OUTLINE_VERTEX_COUNT = 36;
const DEFAULT_PEAK_MARGIN_DB = 45;
const FALL_OFF_OVER_RANGE_DB = 60;

/** A `/coverage` response whose power falls linearly from the transmitter, so that it covers a disc. */
export function createCannedCoverage(
  { transmitter, receiver }: CoverageRequest,
  behaviour: StandInBehaviour
): CoverageResponse {
  const { rangeM } = transmitter;
  const peakDbm =
    behaviour.rxDbm ?? receiver.sensitivityDbm + DEFAULT_PEAK_MARGIN_DB;
  const fallOffDbPerM = FALL_OFF_OVER_RANGE_DB / rangeM;
  const cellHeightDeg =
    rangeM / CELLS_PER_RADIUS / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const cellSizeDeg = {
    lat: cellHeightDeg,
    lon: cellHeightDeg / Math.cos(transmitter.lat * RADIANS_PER_DEGREE),
  };

  const gridCells: GridCell[] = [];
  for (let row = -CELLS_PER_RADIUS; row <= CELLS_PER_RADIUS; row++) {
    for (let column = -CELLS_PER_RADIUS; column <= CELLS_PER_RADIUS; column++) {
      const center = {
        lat: transmitter.lat + row * cellSizeDeg.lat,
        lon: wrapLongitude(transmitter.lon + column * cellSizeDeg.lon),
      };
      const distanceM = computeDistanceM(transmitter, center);
      if (distanceM <= rangeM && Math.abs(center.lat) <= 90) {
        gridCells.push({
          ...center,
          rxDbm: peakDbm - fallOffDbPerM * distanceM,
        });
      }
    }
  }

  const coveredRadiusM = Math.min(
    rangeM,
    (peakDbm - receiver.sensitivityDbm) / fallOffDbPerM
  );
  return {
    id: randomUUID(),
    rangeRingM: rangeM,
    gridCells,
    cellSizeDeg,
    outline: {
      type: 'MultiPolygon',
      coordinates:
        coveredRadiusM > 0 ? [[createRing(transmitter, coveredRadiusM)]] : [],
    },
    warnings: behaviour.warnings,
  };
}

/** A closed, counter-clockwise ring. */
function createRing(center: GeoPoint, radiusM: number): Position[] {
  return Array.from({ length: OUTLINE_VERTEX_COUNT + 1 }, (_, index) => {
    const bearingDeg = ((-360 * index) / OUTLINE_VERTEX_COUNT) % 360;
    const { lat, lon } = computeDestination(center, bearingDeg, radiusM);
    return [lon, lat];
  });
}
