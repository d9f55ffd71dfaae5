import { err, ok } from 'neverthrow';
import Papa from 'papaparse';

import type { TimeSlicer } from '@/core/helpers/time-slicer';

import type { FeaturesResult, SourceFeature } from '../source-feature';
import {
  findHeader,
  isChannelHeader,
  selectBestHeader,
  type TableHeader,
} from './find-header';
import { readFreeLine } from './read-free-line';
import { createRowReader } from './read-row';

const DELIMITERS = ['\t', ';', ',', '|'];
/** How far down a header may stand, and the rows below it that confirm it. */
const PREVIEW_ROW_COUNT = 60;
const PREVIEW_LENGTH = 65_536;
const CHUNK_LENGTH = 32_768;

/** Reads delimited text by its header, or else each line by itself. */
export async function readTable(
  input: string,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  // GPS loggers pad their cells with NUL, and command-line tools draw their tables with box characters.
  const text = input
    .replace(/\r\n?/g, '\n')
    .replace(/\0/g, '')
    .replace(/│/g, '|');
  const previews = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(
      removeSpaceBeforeQuotes(text.slice(0, PREVIEW_LENGTH), delimiter),
      { delimiter, newline: '\n', preview: PREVIEW_ROW_COUNT }
    );
    return { delimiter, rows: data.map((row) => row.map(cleanCell)) };
  });
  const header = selectBestHeader(
    previews.map(({ delimiter, rows }) => {
      const found = findHeader(rows);
      return found && { ...found, delimiter };
    })
  );
  if (header) return readRows(text, header, header.delimiter, slicer);
  if (previews.some(({ rows }) => rows.some(isChannelHeader)))
    return err({ key: 'importChannelList' });

  const features: SourceFeature[] = [];
  await slicer.forEach(text.split('\n'), (line, index) => {
    if (!isFiller(line)) features.push(readFreeLine(line, index + 1));
  });
  return ok(features);
}

/** True for a row of bare separators, a rule or a code fence. */
function isFiller(line: string): boolean {
  return /^(?:[\s,;|:=+`"\u2500-\u257F-]*|```\w+)$/.test(line);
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
  const readRow = createRowReader(header);
  let rowCount = 0;
  return new Promise((resolve, reject) => {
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
          if (rowCount > header.bodyIndex && !isFiller(row.join('')))
            features.push(...readRow(row.map(cleanCell), rowCount));
        }
        parser.pause();
        slicer.yieldIfDue().then(() => parser.resume(), reject);
      },
      complete: () => resolve(ok(features)),
    });
  });
}
