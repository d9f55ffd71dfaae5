import type { ComputedGrid } from './grid';

/** The JSON of `gridCells`. Formatting each coordinate once is several times faster than `JSON.stringify`. */
export function serializeCells({ grid, rxDbmByCell }: ComputedGrid): string {
  const columnTexts = grid.lons.map((lon) => `"lon":${lon},"rxDbm":`);
  const cellTexts: string[] = [];
  grid.lats.forEach((lat, row) => {
    const rowText = `{"lat":${lat},`;
    columnTexts.forEach((columnText, column) => {
      const rxDbm = rxDbmByCell[row * grid.size + column]!;
      if (!Number.isNaN(rxDbm))
        cellTexts.push(`${rowText}${columnText}${rxDbm}}`);
    });
  });
  return `[${cellTexts.join(',')}]`;
}
