import {
  getCellCenter,
  type RasterGrid,
  roundToDecimals,
} from '@ridgelink/protocol';

import { type ComputedArea, countCoordinateDecimals } from './grid';
import { joinJson, type JsonBytes } from './join-json';

// A sweep has few distinct coordinates and levels. Formatting each once is several times faster than `JSON.stringify`.

/** Keeps a value that is a whole number of tenths, apart from floating-point error, from being rounded down. */
const ROUNDING_TOLERANCE_DB = 1e-9;

/** The JSON of `gridCells`. */
export function serializeCells({ area, rxDbmByCell }: ComputedArea): JsonBytes {
  const { grid } = area;
  const decimalCount = countCoordinateDecimals(grid.cellSizeDeg);
  const lonTexts = Array.from({ length: grid.columnCount }, (_, column) => {
    const { lon } = getCellCenter(grid, column);
    return `"lon":${roundToDecimals(lon, decimalCount)},`;
  });
  const formatLevel = memoizeFormat((rxDbm) => `"rxDbm":${rxDbm}}`);
  return serializeRows(grid, (firstCellIndex) => {
    const { lat } = getCellCenter(grid, firstCellIndex);
    const latText = `,{"lat":${roundToDecimals(lat, decimalCount)},`;
    let text = '';
    for (let column = 0; column < grid.columnCount; column++) {
      const rxDbm = rxDbmByCell[firstCellIndex + column]!;
      if (!Number.isNaN(rxDbm))
        text += latText + lonTexts[column]! + formatLevel(rxDbm);
    }
    return text;
  });
}

/** The JSON of `raster`. */
export function serializeRaster({
  area: { grid },
  rxDbmByCell,
}: ComputedArea): JsonBytes {
  const formatTenths = memoizeFormat((tenths) => `,${tenths / 10}`);
  const rxDbm = serializeRows(grid, (firstCellIndex) => {
    let text = '';
    for (let column = 0; column < grid.columnCount; column++) {
      const rxDbm = rxDbmByCell[firstCellIndex + column]!;
      text += Number.isNaN(rxDbm)
        ? ',null'
        : formatTenths(Math.floor((rxDbm + ROUNDING_TOLERANCE_DB) * 10));
    }
    return text;
  });
  return joinJson(grid, { rxDbm });
}

/**
 * A JSON array of the elements that `formatRow` returns, in ASCII and each with a comma before it.
 * Encoding each row at once keeps the heap small.
 */
function serializeRows(
  { rowCount, columnCount }: RasterGrid,
  formatRow: (firstCellIndex: number) => string
): JsonBytes {
  const rows = Array.from({ length: rowCount }, (_, row) =>
    Buffer.from(formatRow(row * columnCount), 'ascii')
  );
  const [firstRow, ...laterRows] = rows.filter(({ length }) => length > 0);
  if (!firstRow) return Buffer.from('[]');
  return Buffer.concat([
    Buffer.from('['),
    firstRow.subarray(1),
    ...laterRows,
    Buffer.from(']'),
  ]);
}

function memoizeFormat(
  formatValue: (value: number) => string
): (value: number) => string {
  const textByValue = new Map<number, string>();
  return (value) => {
    let text = textByValue.get(value);
    if (text === undefined) textByValue.set(value, (text = formatValue(value)));
    return text;
  };
}
