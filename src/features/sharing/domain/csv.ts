import Papa from 'papaparse';

import { removeNonTextCharacters } from './plain-text';

/** Without it, Excel reads the file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Import removes one apostrophe from such a cell, so text that already has one gets a second. */
const FORMULA_PATTERN = /^'*[=+\-@]/;

/** Null is an empty cell. */
export type CsvCell = string | number | null;

/** RFC 4180, with every text quoted. Text that a spreadsheet would take as a formula starts with an apostrophe. */
export function buildCsv(
  titles: readonly string[],
  rows: readonly (readonly CsvCell[])[]
): string {
  const body = Papa.unparse(
    rows.map((row) => row.map(cleanCell)),
    {
      quotes: (cell: unknown) => typeof cell === 'string',
      escapeFormulae: FORMULA_PATTERN,
    }
  );
  return `${BYTE_ORDER_MARK}${titles.join(',')}\r\n${body}\r\n`;
}

function cleanCell(cell: CsvCell): CsvCell {
  return typeof cell === 'string' ? removeNonTextCharacters(cell).trim() : cell;
}
