import { getCellCenter, roundToDecimals } from '@ridgelink/protocol';

import { type ComputedArea, countCoordinateDecimals } from './grid';
import { joinJson, type JsonBytes } from './join-json';

/** Keeps a value that is a whole number of tenths, apart from floating-point error, from being rounded down. */
const ROUNDING_TOLERANCE_DB = 1e-9;

/** The JSON of `gridCells`. Formatting each coordinate once is several times faster than `JSON.stringify`. */
export function serializeCells({ area, rxDbmByCell }: ComputedArea): JsonBytes {
  const { grid } = area;
  const decimalCount = countCoordinateDecimals(grid.cellSizeDeg);
  const columnTexts = Array.from({ length: grid.columnCount }, (_, column) => {
    const lon = roundToDecimals(getCellCenter(grid, column).lon, decimalCount);
    return `"lon":${lon},"rxDbm":`;
  });
  const rowTexts: string[] = [];
  for (let row = 0; row < grid.rowCount; row++) {
    const firstCellIndex = row * grid.columnCount;
    const { lat } = getCellCenter(grid, firstCellIndex);
    const cellTexts: string[] = [];
    const latText = `{"lat":${roundToDecimals(lat, decimalCount)},`;
    columnTexts.forEach((columnText, column) => {
      const rxDbm = rxDbmByCell[firstCellIndex + column]!;
      if (!Number.isNaN(rxDbm))
        cellTexts.push(`${latText}${columnText}${rxDbm}}`);
    });
    if (cellTexts.length > 0) rowTexts.push(cellTexts.join(','));
  }
  return Buffer.from(`[${rowTexts.join(',')}]`);
}

/** The JSON of `raster`. It has few distinct values, and formatting each once is several times faster. */
export function serializeRaster({
  area,
  rxDbmByCell,
}: ComputedArea): JsonBytes {
  const textByTenths = new Map<number, string>();
  function formatValue(rxDbm: number): string {
    if (Number.isNaN(rxDbm)) return 'null';
    const tenths = Math.floor((rxDbm + ROUNDING_TOLERANCE_DB) * 10);
    let text = textByTenths.get(tenths);
    if (text === undefined)
      textByTenths.set(tenths, (text = String(tenths / 10)));
    return text;
  }

  const texts = new Array<string>(rxDbmByCell.length);
  for (let index = 0; index < texts.length; index++)
    texts[index] = formatValue(rxDbmByCell[index]!);
  return joinJson(area.grid, { rxDbm: Buffer.from(`[${texts.join(',')}]`) });
}
