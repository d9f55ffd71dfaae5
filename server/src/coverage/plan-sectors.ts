import type { GeoPoint } from '@ridgelink/protocol';

import { MIN_LINK_DISTANCE_M } from '../link/link-budget';
import { MAX_LINK_DISTANCE_M } from '../link/path-budget';
import { CellLocator } from './cell-locator';
import { computeCellSizeM, type SweepArea } from './grid';

/** Of the longest path. Smaller cells share points, which bounds the number of radials in a tiny or narrow window. */
const MIN_RELATIVE_RESOLUTION = 1 / 10_000;

/** Small enough that an abort or another request waits only tens of milliseconds. */
const MAX_CELLS_PER_SECTOR = 4096;

export interface SectorPlanTask {
  readonly origin: GeoPoint;
  readonly area: SweepArea;
  /** Smaller sweeps are still split this many ways. */
  readonly minSectorCount: number;
}

/** The cells that are computed along one bearing. */
export interface BearingCells {
  readonly bearingDeg: number;
  readonly cellIndices: readonly number[];
}

/** Adjacent bearings, whose terrain therefore stays in the processor's cache. */
export interface Sector {
  readonly bearings: readonly BearingCells[];
  /** The size of a cell, and the gap between adjacent bearings at the farthest one. */
  readonly resolutionM: number;
  /** The length of the longest path in the whole sweep. */
  readonly maxDistanceM: number;
}

/** Assigns each cell of `area` to the nearest of a set of evenly spaced bearings from `origin`. */
export function planSectors({
  origin,
  area,
  minSectorCount,
}: SectorPlanTask): Sector[] {
  const locator = new CellLocator(origin, area.grid);
  const { cellIndices, maxDistanceM } = listCells(area, locator);
  const resolutionM = Math.max(
    computeCellSizeM(area.grid),
    MIN_RELATIVE_RESOLUTION * maxDistanceM
  );
  const bearingCount = Math.ceil((2 * Math.PI * maxDistanceM) / resolutionM);
  const bearingStepDeg = 360 / bearingCount;

  const bearings = Array.from({ length: bearingCount }, (_, index) => ({
    bearingDeg: index * bearingStepDeg,
    cellIndices: new Array<number>(),
  }));
  for (const cellIndex of cellIndices) {
    const stepCount = Math.round(
      locator.computeBearingDeg(cellIndex) / bearingStepDeg
    );
    bearings[(stepCount + bearingCount) % bearingCount]!.cellIndices.push(
      cellIndex
    );
  }

  const cellsPerSector = Math.min(
    MAX_CELLS_PER_SECTOR,
    cellIndices.length / minSectorCount
  );
  return groupBearings(bearings, cellsPerSector).map((bearings) => ({
    bearings,
    resolutionM,
    maxDistanceM,
  }));
}

/** The cells of `area` to which a link from the origin of `locator` has a valid length. */
function listCells({ grid, center, rangeM }: SweepArea, locator: CellLocator) {
  const isInRange = new CellLocator(center, grid).createRangeTest(rangeM);
  const cellIndices: number[] = [];
  let maxDistanceM = 0;
  for (let index = 0; index < grid.rowCount * grid.columnCount; index++) {
    if (!isInRange(index)) continue;
    const distanceM = locator.computeDistanceM(index);
    if (distanceM < MIN_LINK_DISTANCE_M || distanceM > MAX_LINK_DISTANCE_M) {
      continue;
    }
    cellIndices.push(index);
    maxDistanceM = Math.max(maxDistanceM, distanceM);
  }
  return { cellIndices, maxDistanceM };
}

function groupBearings(
  bearings: readonly BearingCells[],
  cellsPerGroup: number
): BearingCells[][] {
  const groups: BearingCells[][] = [];
  let cellCount = Infinity;
  for (const bearing of bearings) {
    if (bearing.cellIndices.length === 0) continue;
    if (cellCount >= cellsPerGroup) {
      groups.push([]);
      cellCount = 0;
    }
    groups.at(-1)!.push(bearing);
    cellCount += bearing.cellIndices.length;
  }
  return groups;
}
