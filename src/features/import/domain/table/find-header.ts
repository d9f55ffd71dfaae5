import { listNameIndexes, splitHeaderWords } from '../header-words';
import {
  findHeightColumn,
  findHeightUnit,
  type HeightColumn,
} from '../height-column';
import {
  listPositionColumns,
  listPositionIndexes,
  type PositionColumns,
} from './position-columns';
import { readPosition } from './read-position';

type Row = readonly string[];

export interface TableHeader {
  /** The index of the first row below the header and any row of units. */
  readonly bodyIndex: number;
  readonly columnCount: number;
  readonly position: PositionColumns;
  /** Best first. A row's name is the first of these cells that is not empty. */
  readonly nameIndexes: readonly number[];
  readonly height: {
    readonly column: HeightColumn;
    readonly index: number;
    /** Columns that give each row's unit and reference. */
    readonly qualifierIndexes: readonly number[];
  } | null;
  /** Higher for a header of which more is recognised. */
  readonly score: number;
}

const SAMPLE_ROW_COUNT = 20;
/** Outweighs any number of recognised titles. */
const READABLE_BODY_SCORE = 10;

/** Finds the header among the first `rows` of a table, below any title or notes. */
export function findHeader(rows: readonly Row[]): TableHeader | null {
  return selectBestHeader(rows.map((_, index) => parseHeader(rows, index)));
}

/** Of equal headers, the first wins. */
export function selectBestHeader<Header extends TableHeader>(
  headers: readonly (Header | null)[]
): Header | null {
  return headers.reduce(
    (best, header) =>
      header && header.score > (best?.score ?? 0) ? header : best,
    null
  );
}

function parseHeader(
  rows: readonly Row[],
  rowIndex: number
): TableHeader | null {
  const titles = rows[rowIndex]!;
  // A row with coordinates is data, whatever its name says.
  if (titles.some((title) => /\d[.,]\d{2}|\d°/.test(title))) return null;
  const body = rows.slice(rowIndex + 1, rowIndex + 1 + SAMPLE_ROW_COUNT);
  const candidates = listPositionColumns(titles);
  const readable = candidates.find((columns) =>
    body.some((row) => {
      const { points, lines, problem } = readPosition(row, columns);
      return points.length + lines.length > 0 || problem?.key === 'importArea';
    })
  );
  // Only two named axes make a header by themselves. "Location" may begin a note above the table.
  const position = readable ?? candidates.find(({ kind }) => kind === 'axes');
  if (!position) return null;

  const positionIndexes = listPositionIndexes(position);
  const unitsRow =
    body[0] && isUnitsRow(body[0], positionIndexes) ? body[0] : null;
  const height = findHeight(titles, body, unitsRow);
  const nameIndexes = listNameIndexes(titles).filter(
    (index) => !positionIndexes.includes(index) && index !== height?.index
  );
  return {
    bodyIndex: rowIndex + (unitsRow ? 2 : 1),
    columnCount: titles.length,
    position,
    nameIndexes,
    height,
    score:
      (readable ? READABLE_BODY_SCORE : 0) +
      positionIndexes.length +
      Number(nameIndexes.length > 0) +
      Number(height !== null),
  };
}

function isUnitsRow(row: Row, positionIndexes: readonly number[]): boolean {
  return (
    !row.some((cell) => /\d/.test(cell)) &&
    (positionIndexes.some((index) => /°|deg/i.test(row[index] ?? '')) ||
      row.some((cell) => findHeightUnit(splitHeaderWords(cell).join(''))))
  );
}

function findHeight(
  titles: Row,
  body: readonly Row[],
  unitsRow: Row | null
): TableHeader['height'] {
  const found = findHeightColumn(
    titles.map((title, index) => `${title} ${unitsRow?.[index] ?? ''}`),
    (index) => body.map((row) => row[index] ?? '')
  );
  if (!found) return null;
  const keys = titles.map((title) => splitHeaderWords(title).join(''));
  const findQualifier = (title: RegExp, value: RegExp) =>
    keys.findIndex(
      (key, index) =>
        title.test(key) && body.some((row) => value.test(row[index] ?? ''))
    );
  const unitIndex = findQualifier(
    /^(?:antenna)?(?:height)?units?$/,
    /^(?:m|met.*|ft|feet)$/i
  );
  const referenceIndex = findQualifier(/ref(?:erence)?$/, /^(?:agl|am?sl)$/i);
  const { index, column } = found;
  return {
    index,
    // Only an antenna's height has a choice of reference.
    column: referenceIndex >= 0 ? { ...column, isAntennaNamed: true } : column,
    qualifierIndexes: [unitIndex, referenceIndex].filter((value) => value >= 0),
  };
}
