import Papa from 'papaparse';

import { removeNonTextCharacters } from './plain-text';

/** Without it, Excel reads the file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Import removes one apostrophe from such a cell, so text that already has one gets a second. */
const FORMULA_PATTERN = /^'*[=+\-@]/;

/** Null is an empty cell. */
export type CsvCell = string | number | null;

/** `lines` are the output of {@link formatCsvRows}. */
export function buildCsv(
  titles: readonly string[],
  lines: readonly string[]
): string {
  return `${BYTE_ORDER_MARK}${[titles.join(','), ...lines].join('\r\n')}\r\n`;
}

/** RFC 4180, with every text quoted. Text that a spreadsheet would take as a formula starts with an apostrophe. */
export function formatCsvRows(rows: readonly (readonly CsvCell[])[]): string {
  return Papa.unparse(
    rows.map((row) => row.map(cleanCell)),
    {
      quotes: (cell: unknown) => typeof cell === 'string',
      escapeFormulae: FORMULA_PATTERN,
    }
  );
}

function cleanCell(cell: CsvCell): CsvCell {
  return typeof cell === 'string' ? removeNonTextCharacters(cell).trim() : cell;
}
