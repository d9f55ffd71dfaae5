import type { GeoPoint } from '@ridgelink/protocol';

import { MIN_LINK_DISTANCE_M } from '../link/link-budget';
import { MAX_LINK_DISTANCE_M } from '../link/path-budget';
import { CellLocator } from './cell-locator';
import { computeCellSizeM, type SweepArea } from './grid';

/** A cell is computed at a point within this fraction of its size from its centre, along and across the path. */
const CELL_TOLERANCE = 1 / 3;

/** Of the longest path. It bounds the number of radials in a very small or narrow window. */
const MIN_RELATIVE_TOLERANCE = 1 / 20_000;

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
  readonly toleranceM: number;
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
  const toleranceM = Math.max(
    CELL_TOLERANCE * computeCellSizeM(area.grid),
    MIN_RELATIVE_TOLERANCE * maxDistanceM
  );
  // The circumference, over twice the tolerance.
  const bearingCount = Math.ceil((Math.PI * maxDistanceM) / toleranceM);
  const bearingStepDeg = 360 / bearingCount;

  const cellIndicesByBearing = new Map<number, number[]>();
  for (const cellIndex of cellIndices) {
    const stepCount = Math.round(
      locator.computeBearingDeg(cellIndex) / bearingStepDeg
    );
    const bearingIndex = (stepCount + bearingCount) % bearingCount;
    const bearingCellIndices = cellIndicesByBearing.get(bearingIndex);
    if (bearingCellIndices) bearingCellIndices.push(cellIndex);
    else cellIndicesByBearing.set(bearingIndex, [cellIndex]);
  }

  const cellsPerSector = Math.min(
    MAX_CELLS_PER_SECTOR,
    cellIndices.length / minSectorCount
  );
  const bearings = [...cellIndicesByBearing]
    .map(([index, cellIndices]) => ({
      bearingDeg: index * bearingStepDeg,
      cellIndices,
    }))
    .sort((a, b) => a.bearingDeg - b.bearingDeg);
  return groupBearings(bearings, cellsPerSector).map((bearings) => ({
    bearings,
    toleranceM,
    maxDistanceM,
  }));
}

/** The cells of `area` to which a link from the origin of `locator` has a valid length. */
function listCells({ grid, center, rangeM }: SweepArea, locator: CellLocator) {
  const rangeLocator = new CellLocator(center, grid);
  const cellIndices: number[] = [];
  let maxDistanceM = 0;
  for (let index = 0; index < grid.rowCount * grid.columnCount; index++) {
    if (rangeLocator.computeDistanceM(index) > rangeM) continue;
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
    if (cellCount >= cellsPerGroup) {
      groups.push([]);
      cellCount = 0;
    }
    groups.at(-1)!.push(bearing);
    cellCount += bearing.cellIndices.length;
  }
  return groups;
}
