import { getCellCenter, roundToDecimals } from '@ridgelink/protocol';

import { type ComputedArea, countCoordinateDecimals } from './grid';

/** Keeps a value that is a whole number of tenths, apart from floating-point error, from being rounded down. */
const ROUNDING_TOLERANCE_DB = 1e-9;

/** The JSON of `gridCells`. Formatting each coordinate once is several times faster than `JSON.stringify`. */
export function serializeCells({ area, rxDbmByCell }: ComputedArea): string {
  const { grid } = area;
  const decimalCount = countCoordinateDecimals(grid.cellSizeDeg);
  const columnTexts = Array.from({ length: grid.columnCount }, (_, column) => {
    const lon = roundToDecimals(getCellCenter(grid, column).lon, decimalCount);
    return `"lon":${lon},"rxDbm":`;
  });
  const cellTexts: string[] = [];
  for (let row = 0; row < grid.rowCount; row++) {
    const firstCellIndex = row * grid.columnCount;
    const { lat } = getCellCenter(grid, firstCellIndex);
    const rowText = `{"lat":${roundToDecimals(lat, decimalCount)},`;
    columnTexts.forEach((columnText, column) => {
      const rxDbm = rxDbmByCell[firstCellIndex + column]!;
      if (!Number.isNaN(rxDbm))
        cellTexts.push(`${rowText}${columnText}${rxDbm}}`);
    });
  }
  return `[${cellTexts.join(',')}]`;
}

/** The JSON of `raster`, in which NaN becomes null. */
export function serializeRaster({ area, rxDbmByCell }: ComputedArea): string {
  const rxDbm: number[] = [];
  for (const value of rxDbmByCell) {
    rxDbm.push(Math.floor((value + ROUNDING_TOLERANCE_DB) * 10) / 10);
  }
  return JSON.stringify({ ...area.grid, rxDbm });
}
