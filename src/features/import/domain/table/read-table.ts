import { err, ok, type Result } from 'neverthrow';
import Papa from 'papaparse';

import type { Message } from '@/core/i18n/translate';

import type { SourceHeight } from '../height-column';
import { EMPTY_FEATURE, type SourceFeature } from '../source-feature';
import type { TimeSlicer } from '../time-slicer';
import { findHeader, selectBestHeader, type TableHeader } from './find-header';
import { listPositionIndexes } from './position-columns';
import { readFreeLine } from './read-free-line';
import { findDecimalSeparator, readPosition } from './read-position';

const DELIMITERS = ['\t', ';', ',', '|'];
/** How far down a header may stand, and the rows below it that confirm it. */
const PREVIEW_ROW_COUNT = 60;
const PREVIEW_LENGTH = 65_536;
const CHUNK_LENGTH = 32_768;
/** Rows of bare separators, rules and code fences. */
const FILLER_PATTERN = /^(?:[\s,;|:=`"-]*|```\w+)$/;

type FeaturesResult = Result<readonly SourceFeature[], Message>;

/** Reads delimited text by its header, or else each line by itself. */
export async function readTable(
  input: string,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  // GPS loggers pad their cells with NUL.
  const text = input.replace(/\r\n?/g, '\n').replace(/\0/g, '');
  const header = selectBestHeader(
    DELIMITERS.map((delimiter) => {
      const { data } = Papa.parse<string[]>(
        removeSpaceBeforeQuotes(text.slice(0, PREVIEW_LENGTH), delimiter),
        { delimiter, newline: '\n', preview: PREVIEW_ROW_COUNT }
      );
      const found = findHeader(data.map((row) => row.map(cleanCell)));
      return found && { ...found, delimiter };
    })
  );
  if (header) return readRows(text, header, header.delimiter, slicer);

  const features: SourceFeature[] = [];
  await slicer.forEach(text.split('\n'), (line, index) => {
    if (!FILLER_PATTERN.test(line))
      features.push(readFreeLine(line, index + 1));
  });
  return ok(features);
}

/** Papa Parse takes a quotation mark as an opening one only directly after the delimiter. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  // Each match takes a whole quoted cell, so text inside one stays as it is.
  const pattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(pattern, '$1$2');
}

/** Trims, and removes the apostrophe that keeps a spreadsheet from taking a cell as a formula. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith("'") ? text.replace(/^'(?='*[=+\-@])/, '') : text;
}

function readRows(
  text: string,
  header: TableHeader,
  delimiter: string,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  const features: SourceFeature[] = [];
  let rowCount = 0;
  return new Promise((resolve) => {
    Papa.parse<string[]>(removeSpaceBeforeQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        // A stray quotation mark would swallow the rows below it. An error past `data` is in a row that the next chunk completes.
        const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
        if (errorIndex !== undefined) {
          const number = rowCount + errorIndex + 1;
          resolve(err({ key: 'importUnclosedQuote', values: { number } }));
          return parser.abort();
        }
        for (const row of data) {
          rowCount++;
          if (
            rowCount > header.bodyIndex &&
            !FILLER_PATTERN.test(row.join(''))
          ) {
            features.push(readRow(row.map(cleanCell), rowCount, header));
          }
        }
        parser.pause();
        void slicer.yieldIfDue().then(() => parser.resume());
      },
      complete: () => resolve(ok(features)),
    });
  });
}

function readRow(
  cells: readonly string[],
  rowNumber: number,
  header: TableHeader
): SourceFeature {
  const nameIndex = header.nameIndexes.find((index) => cells[index]);
  const name = nameIndex === undefined ? '' : cells[nameIndex]!;
  const height = readHeightCells(cells, header);
  const geometry = hasShiftedCells(cells, header)
    ? { points: [], lines: [], problem: { key: 'importExtraCells' } as const }
    : readPosition(cells, header.position);
  return { ...EMPTY_FEATURE, rowNumber, name, height, ...geometry };
}

/**
 * Unquoted decimal commas, or a comma in a name, push cells past the last column. So may a note,
 * which is harmless, and which leaves the coordinates with their decimal points.
 */
function hasShiftedCells(
  cells: readonly string[],
  { columnCount, position }: TableHeader
): boolean {
  const extraCells = cells.slice(columnCount).filter((cell) => cell !== '');
  return (
    extraCells.length > 0 &&
    listPositionIndexes(position).some((index) => /^-?\d+$/.test(cells[index]!))
  );
}

function readHeightCells(
  cells: readonly string[],
  { height, position }: TableHeader
): SourceHeight | null {
  if (!height || !cells[height.index]) return null;
  const joinCells = (indexes: readonly number[]) =>
    indexes.map((index) => cells[index] ?? '').join(' ');
  const positionText = joinCells(listPositionIndexes(position));
  return {
    text: joinCells([height.index, ...height.qualifierIndexes]).trim(),
    column: height.column,
    decimalSeparator: findDecimalSeparator(positionText),
  };
}
