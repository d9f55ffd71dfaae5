import type { SourceHeight } from '../height-column';
import { EMPTY_FEATURE, type SourceFeature } from '../source-feature';
import { parseHeader, type SiteColumns, type TableHeader } from './find-header';
import { listPositionIndexes } from './position-columns';
import { findDecimalSeparator, joinCells, readPosition } from './read-position';

type Cells = readonly string[];

const SUMMARY_PATTERN = /^(?:(?:grand )?total|sum|average):?$/i;

/** Returns a function that reads the rows below `firstHeader` in order, and follows any further header among them. */
export function createRowReader(firstHeader: TableHeader) {
  let header = firstHeader;
  const endKeys = new Set<string>();

  /** A site that is an end of several links is imported once for each of its heights. */
  function isNewEnd({ name, points: [point], height }: SourceFeature): boolean {
    if (!point) return true;
    const siteKey = `${point.lat},${point.lon},${name}`;
    const key = height ? `${siteKey},${height.text}` : siteKey;
    if (endKeys.has(key)) return false;
    endKeys.add(siteKey).add(key);
    return true;
  }

  return (cells: Cells, rowNumber: number): SourceFeature[] => {
    const { titles, sites } = header;
    if (titles.every((title, index) => title === cells[index])) return [];
    const features = sites.map((columns) =>
      readSite(cells, rowNumber, columns, titles.length)
    );
    // Beside a name, the first cell is an attribute, such as a signal that is "Average".
    const label = features[0]!.name || cells[0]!;
    if (label === cells[0] && SUMMARY_PATTERN.test(label)) {
      const problem = { key: 'importSummaryRow' } as const;
      return [{ ...EMPTY_FEATURE, rowNumber, name: label, problem }];
    }
    // BaseCamp's files, and files that were joined, hold several tables.
    const nextHeader = features[0]!.problem && parseHeader([cells], 0);
    // In a table with names, "Barn, x, y" is a site that has no position yet.
    if (nextHeader && (hasNames(nextHeader) || !hasNames(header))) {
      header = nextHeader;
      return [];
    }
    return features.length > 1 ? features.filter(isNewEnd) : features;
  };
}

function hasNames({ sites }: TableHeader): boolean {
  return sites[0]!.nameIndexes.length > 0;
}

function readSite(
  cells: Cells,
  rowNumber: number,
  columns: SiteColumns,
  columnCount: number
): SourceFeature {
  const nameIndex = columns.nameIndexes.find((index) => cells[index]);
  const name = nameIndex === undefined ? '' : cells[nameIndex]!;
  const height = readHeightCells(cells, columns);
  const geometry = hasShiftedCells(cells, columns, columnCount)
    ? ({ problem: { key: 'importExtraCells' } } as const)
    : readPosition(cells, columns.position);
  return { ...EMPTY_FEATURE, rowNumber, name, height, ...geometry };
}

/**
 * Unquoted decimal commas, or a comma in a name, push cells past the last column. So may a note,
 * which is harmless, and which leaves the coordinates with their decimal points.
 */
function hasShiftedCells(
  cells: Cells,
  { position }: SiteColumns,
  columnCount: number
): boolean {
  return (
    cells.slice(columnCount).some((cell) => cell !== '') &&
    listPositionIndexes(position).some((index) => /^-?\d+$/.test(cells[index]!))
  );
}

function readHeightCells(
  cells: Cells,
  { height, position }: SiteColumns
): SourceHeight | null {
  if (!height || !cells[height.index]) return null;
  const positionText = joinCells(cells, listPositionIndexes(position));
  return {
    text: joinCells(cells, [height.index, ...height.qualifierIndexes]),
    column: height.column,
    decimalSeparator: findDecimalSeparator(positionText),
  };
}
