import { randomUUID } from 'node:crypto';

import {
  computeDestination,
  computeDiscBounds,
  computeDistanceM,
  type CoverageResponse,
  createRasterGrid,
  type GeoPoint,
  getCellCenter,
  type RasterResponse,
  type SweepRequest,
  unwrapLongitude,
} from '@ridgelink/protocol';
import type { MultiPolygon, Position } from 'geojson';

import type { StandInBehavior } from './behavior';

const CELLS_PER_RADIUS = 10;
const DEFAULT_GRID_SIZE = 2 * CELLS_PER_RADIUS + 1;
const OUTLINE_VERTEX_COUNT = 36;
const DEFAULT_PEAK_MARGIN_DB = 45;
const FALL_OFF_OVER_RANGE_DB = 60;
const MISSING_TERRAIN_WARNING =
  'Part of this range has no terrain data, and is left out.';

/** A `/coverage` response in the format that `request` asks for. */
export function createCannedCoverage(
  request: SweepRequest,
  behavior: StandInBehavior
): CoverageResponse | RasterResponse {
  const { raster, ...summary } = createCannedSweep(request, behavior);
  if (request.format === 'raster') {
    const rxDbm = raster.rxDbm.map((value) =>
      value === null ? null : Math.floor(value * 10) / 10
    );
    return { ...summary, raster: { ...raster, rxDbm } };
  }
  const gridCells = raster.rxDbm.flatMap((rxDbm, cellIndex) =>
    rxDbm === null ? [] : [{ ...getCellCenter(raster, cellIndex), rxDbm }]
  );
  return { ...summary, gridCells, cellSizeDeg: raster.cellSizeDeg };
}

/** A sweep whose power falls linearly from the transmitter, so that it covers a disc. */
export function createCannedSweep(
  { transmitter, receiver, bounds, gridSize }: SweepRequest,
  behavior: StandInBehavior
): RasterResponse {
  const { rangeM } = transmitter;
  const peakDbm =
    behavior.rxDbm ?? receiver.sensitivityDbm + DEFAULT_PEAK_MARGIN_DB;
  const fallOffDbPerM = FALL_OFF_OVER_RANGE_DB / rangeM;
  const discBounds = computeDiscBounds(
    transmitter,
    (rangeM * DEFAULT_GRID_SIZE) / (2 * CELLS_PER_RADIUS)
  );
  const grid = createRasterGrid(
    bounds ?? discBounds,
    gridSize ?? DEFAULT_GRID_SIZE
  );
  const terrainEastLon = behavior.hasMissingTerrain
    ? computeDiscBounds(transmitter, rangeM / 2).east
    : Infinity;

  const rxDbm = Array.from(
    { length: grid.rowCount * grid.columnCount },
    (_, cellIndex) => {
      const center = getCellCenter(grid, cellIndex);
      const distanceM = computeDistanceM(transmitter, center);
      const hasValue =
        distanceM <= rangeM &&
        Math.abs(center.lat) <= 90 &&
        unwrapLongitude(center.lon, transmitter.lon) <= terrainEastLon;
      return hasValue ? peakDbm - fallOffDbPerM * distanceM : null;
    }
  );

  const coveredRadiusM = Math.min(
    rangeM,
    (peakDbm - receiver.sensitivityDbm) / fallOffDbPerM
  );
  const coveredRing = createRing(transmitter, coveredRadiusM).map(
    ([lon, lat]) => [Math.min(lon!, terrainEastLon), lat!]
  );
  const sweep: RasterResponse = {
    id: randomUUID(),
    rangeRingM: rangeM,
    raster: { ...grid, rxDbm },
    outline: {
      type: 'MultiPolygon',
      coordinates: coveredRadiusM > 0 ? [[coveredRing]] : [],
    },
    warnings: behavior.warnings,
  };
  if (!behavior.hasMissingTerrain) return sweep;
  return {
    ...sweep,
    missingTerrain: createEasternSegment(transmitter, rangeM, terrainEastLon),
    warnings: [...(behavior.warnings ?? []), MISSING_TERRAIN_WARNING],
  };
}

/** The part of a disc that lies east of `westLon`. */
function createEasternSegment(
  center: GeoPoint,
  radiusM: number,
  westLon: number
): MultiPolygon {
  const arc = createRing(center, radiusM).filter(([lon]) => lon! > westLon);
  const northEnd = [westLon, arc.at(-1)![1]!];
  const southEnd = [westLon, arc[0]![1]!];
  return {
    type: 'MultiPolygon',
    coordinates: [[[southEnd, ...arc, northEnd, southEnd]]],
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
