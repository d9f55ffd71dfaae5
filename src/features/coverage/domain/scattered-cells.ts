import {
  clampToRange,
  type GridCell,
  unwrapLongitude,
} from '@ridgelink/protocol';

import type { GeoBounds } from '@/core/services/map-view';

import { createEmptyRaster, createLayout, type Raster } from './raster';

const RASTER_SIZE_RANGE = { min: 128, max: 512 };
/**
 * How far a value spreads, in raster cells. It closes the gaps between the radials of a polar
 * sweep, and leaves a large region without samples empty.
 */
const MAX_FILL_DISTANCE = 24;

/** Resamples cells in any layout to a square raster over `bounds`, by nearest neighbour. */
export function rasterizeScatteredCells(
  cells: readonly GridCell[],
  bounds: GeoBounds
): Raster {
  // The inscribed circle holds π/4 of the raster: about one raster cell for each sample.
  const size = clampToRange(
    Math.round(Math.sqrt((cells.length * 4) / Math.PI)),
    RASTER_SIZE_RANGE
  );
  const raster = createEmptyRaster(createLayout(bounds, size, size));
  binCells(cells, raster);
  fillGaps(raster);
  return raster;
}

/** Gives each raster cell the value of the sample inside it that is nearest to its centre. */
function binCells(cells: readonly GridCell[], raster: Raster): void {
  const { rowCount, columnCount, rxDbm } = raster;
  const { lat: southLat, lon: westLon } = raster.southWest;
  const { lat: heightDeg, lon: widthDeg } = raster.cellSizeDeg;
  const centerLon = westLon + (columnCount * widthDeg) / 2;
  const squaredOffsets = new Float64Array(rxDbm.length).fill(Infinity);
  for (const cell of cells) {
    const x = (unwrapLongitude(cell.lon, centerLon) - westLon) / widthDeg;
    const y = (cell.lat - southLat) / heightDeg;
    if (!(x >= 0 && x < columnCount && y >= 0 && y < rowCount)) continue;
    const column = x | 0;
    const row = y | 0;
    const index = row * columnCount + column;
    const xOffset = x - column - 0.5;
    const yOffset = y - row - 0.5;
    const squaredOffset = xOffset * xOffset + yOffset * yOffset;
    if (squaredOffset < squaredOffsets[index]!) {
      squaredOffsets[index] = squaredOffset;
      rxDbm[index] = cell.rxDbm;
    }
  }
}

/** Spreads the values into empty cells by breadth-first search. */
function fillGaps({ columnCount, rxDbm }: Raster): void {
  const cellCount = rxDbm.length;
  const isFilled = new Uint8Array(cellCount);
  let frontier: number[] = [];
  for (let index = 0; index < cellCount; index++) {
    if (Number.isNaN(rxDbm[index])) continue;
    isFilled[index] = 1;
    frontier.push(index);
  }

  for (let distance = 0; distance < MAX_FILL_DISTANCE; distance++) {
    const nextFrontier: number[] = [];
    const fillCell = (index: number, sourceIndex: number): void => {
      isFilled[index] = 1;
      rxDbm[index] = rxDbm[sourceIndex]!;
      nextFrontier.push(index);
    };
    for (const index of frontier) {
      const column = index % columnCount;
      // Beyond the first and the last row, `isFilled` reads undefined.
      const south = index - columnCount;
      const north = index + columnCount;
      if (isFilled[south] === 0) fillCell(south, index);
      if (isFilled[north] === 0) fillCell(north, index);
      if (column > 0 && !isFilled[index - 1]) fillCell(index - 1, index);
      if (column < columnCount - 1 && !isFilled[index + 1]) {
        fillCell(index + 1, index);
      }
    }
    frontier = nextFrontier;
  }
}
