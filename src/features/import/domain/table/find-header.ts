import {
  listEndTitlePairs,
  listNameIndexes,
  splitHeaderWords,
} from '../header-words';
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

/** The columns that describe one site. */
export interface SiteColumns {
  readonly position: PositionColumns;
  /** Best first. A row's name is the first of these cells that is not empty. */
  readonly nameIndexes: readonly number[];
  readonly height: {
    readonly column: HeightColumn;
    readonly index: number;
    /** Columns that give each row's unit and reference. */
    readonly qualifierIndexes: readonly number[];
  } | null;
}

export interface TableHeader {
  /** The index of the first row below the header and any row of units. */
  readonly bodyIndex: number;
  readonly titles: Row;
  /** Two in a list of links, and otherwise one. */
  readonly sites: readonly SiteColumns[];
  /** Higher for a header of which more is recognised. */
  readonly score: number;
}

const SAMPLE_ROW_COUNT = 20;
const MIN_CHANNEL_COLUMN_COUNT = 5;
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

/** Reads `rows[rowIndex]` as titles, which the rows below it confirm. */
export function parseHeader(
  rows: readonly Row[],
  rowIndex: number
): TableHeader | null {
  const titles = rows[rowIndex]!;
  // A row with coordinates is data, whatever its name says.
  if (titles.some((title) => /\d[.,]\d{2}|\d°/.test(title))) return null;
  const body = rows.slice(rowIndex + 1, rowIndex + 1 + SAMPLE_ROW_COUNT);
  const position = findPosition(titles, body);
  if (!position) return null;

  const positionIndexes = listPositionIndexes(position);
  const unitsRow =
    body[0] && isUnitsRow(body[0], positionIndexes) ? body[0] : null;
  const endTitles = findEndTitles(titles, positionIndexes, body);
  const sharedTitles = titles.map((title, index) =>
    endTitles?.some((siteTitles) => siteTitles[index]) ? '' : title
  );
  const findSiteColumns = (siteTitles: Row): SiteColumns => {
    const sitePosition = findPosition(siteTitles, body)!;
    const height =
      findHeight(siteTitles, body, unitsRow) ??
      findHeight(sharedTitles, body, unitsRow);
    const takenIndexes = [...listPositionIndexes(sitePosition), height?.index];
    const nameIndexes = listNameIndexes(siteTitles).filter(
      (index) => !takenIndexes.includes(index)
    );
    return { position: sitePosition, nameIndexes, height };
  };
  const sites = (endTitles ?? [titles]).map(findSiteColumns);
  const { nameIndexes, height } = sites[0]!;
  return {
    bodyIndex: rowIndex + (unitsRow ? 2 : 1),
    titles,
    sites:
      endTitles || nameIndexes.length > 0
        ? sites
        : [{ position, height, nameIndexes: listLabelIndexes(body, position) }],
    score:
      (isReadable(position, body) ? READABLE_BODY_SCORE : 0) +
      positionIndexes.length +
      Number(nameIndexes.length > 0) +
      Number(height !== null),
  };
}

/** Whether `row` heads a radio's channels, whose frequencies and tones resemble coordinates. */
export function isChannelHeader(row: Row): boolean {
  return (
    row.length >= MIN_CHANNEL_COLUMN_COUNT &&
    !row.some((title) => /\d/.test(title)) &&
    row.some((title) => /freq/i.test(title))
  );
}

/** The titles of either end in a list of links. A table whose `positionIndexes` belong to neither end lists sites. */
function findEndTitles(
  titles: Row,
  positionIndexes: readonly number[],
  body: readonly Row[]
): Row[] | undefined {
  return listEndTitlePairs(titles).find(
    (pair) =>
      positionIndexes.some((index) => pair.some((end) => end[index])) &&
      pair.every((end) => findPosition(end, body))
  );
}

function findPosition(
  titles: Row,
  body: readonly Row[]
): PositionColumns | undefined {
  const candidates = listPositionColumns(titles);
  // Only two named axes make a header by themselves. "Location" may begin a note above the table.
  return (
    candidates.find((position) => isReadable(position, body)) ??
    candidates.find(({ kind }) => kind === 'axes')
  );
}

function isReadable(position: PositionColumns, body: readonly Row[]): boolean {
  return body.some((row) => {
    const { points, lines, problem } = readPosition(row, position);
    return points.length + lines.length > 0 || problem?.key === 'importArea';
  });
}

/** The columns of words that differ in every row, which name the sites under a title that is not known. */
function listLabelIndexes(
  body: readonly Row[],
  position: PositionColumns
): number[] {
  const rows = body.filter((row) => row.some((cell) => cell !== ''));
  return Array.from(rows[0] ?? [], (_, index) => index).filter((index) => {
    const cells = rows.map((row) => row[index] ?? '');
    return (
      rows.length > 1 &&
      !listPositionIndexes(position).includes(index) &&
      new Set(cells).size === cells.length &&
      cells.every((cell) => /^[^\d+.-]/.test(cell) && !/\d:\d/.test(cell))
    );
  });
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
): SiteColumns['height'] {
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
    column: referenceIndex >= 0 ? { ...column, meaning: 'antenna' } : column,
    qualifierIndexes: [unitIndex, referenceIndex].filter((value) => value >= 0),
  };
}
