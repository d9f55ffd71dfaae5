import type { GeoPoint } from '@ridgelink/protocol';

import type { Message } from '@/core/i18n/translate';
import type { DecimalSeparator } from '@/core/units/number-format';
import { parseCoordinates } from '@/features/places/domain/parse-coordinates';
import type {
  CoordinateParseError,
  ParsedCoordinates,
} from '@/features/places/domain/parsed-coordinates';

import { abbreviateText } from '../clean-text';
import { createPoint, type SourceFeature } from '../source-feature';
import type { AxisColumns, PositionColumns } from './position-columns';

export type Geometry = Pick<SourceFeature, 'points' | 'lines' | 'problem'>;

const DECIMAL_PATTERN = /^[+-]?\d*[.,]?\d+(?:e[+-]?\d+)?$/i;
const DECIMAL_PAIR_PATTERN =
  /^[([]?(-?\d+\.\d+)[,; ] ?(-?\d+\.\d+)(?:, ?-?[\d.]+)?[)\]]?$/;
const WKT_PATTERN =
  /^(?:srid=4326;)?(?:multi)?(point|linestring|polygon) ?z?m? ?\(/i;

export function createPointGeometry(point: GeoPoint): Geometry {
  return { points: [point], lines: [], problem: null };
}

/** `text` is what was parsed, which a problem quotes. */
export function convertParsedCoordinates(
  parsed: ParsedCoordinates,
  text: string
): Geometry {
  if (parsed.kind === 'position') return createPointGeometry(parsed.position);
  const reason = parsed.kind === 'invalid' ? parsed.reason : 'incomplete';
  return { points: [], lines: [], problem: describeProblem(reason, text) };
}

/** The search field's messages, except for those that advise on typing. */
function describeProblem(reason: CoordinateParseError, text: string): Message {
  if (reason === 'linkWithoutPosition')
    return { key: 'importLinkWithoutPosition' };
  if (reason !== 'ambiguous' && reason !== 'incomplete')
    return { key: `coordinates.${reason}` };
  return /\d/.test(text)
    ? {
        key: 'importPositionUnreadable',
        values: { text: abbreviateText(text) },
      }
    : { key: 'importNoPosition' };
}

export function readPosition(
  cells: readonly string[],
  columns: PositionColumns
): Geometry {
  if (columns.kind === 'combined') {
    const text = joinCells(cells, columns.indexes);
    return readCombined(text, columns.isLongitudeFirst);
  }
  const lat = readAxisText(cells, columns.lat);
  const lon = readAxisText(cells, columns.lon);
  if (DECIMAL_PATTERN.test(lat) && DECIMAL_PATTERN.test(lon)) {
    return createPointGeometry(createPoint(lat, lon));
  }
  // In a cell of its own, a comma between digits is a decimal comma.
  const labeledText = `lat ${lat} ; lon ${lon}`.replace(/(\d),(\d)/g, '$1.$2');
  return convertParsedCoordinates(
    parseCoordinates(labeledText),
    `${lat}; ${lon}`
  );
}

export function joinCells(
  cells: readonly string[],
  indexes: readonly number[]
): string {
  return indexes
    .map((index) => cells[index] ?? '')
    .join(' ')
    .trim();
}

function readAxisText(
  cells: readonly string[],
  { indexes, isNegated }: AxisColumns
): string {
  const text = joinCells(cells, indexes);
  if (!isNegated && DECIMAL_PATTERN.test(text)) return text;
  // A spreadsheet's number format may write −105.2 as (105.2) or 105.2-.
  const signedText = text.replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');
  return isNegated && /^\d[^nsew]*$/i.test(signedText)
    ? `-${signedText}`
    : signedText;
}

function readCombined(text: string, isLongitudeFirst: boolean): Geometry {
  const wktType = WKT_PATTERN.exec(text)?.[1];
  if (wktType) return readWellKnownText(text, wktType.toLowerCase());
  const pair = DECIMAL_PAIR_PATTERN.exec(text);
  if (pair) {
    const [, first, second] = pair;
    return createPointGeometry(
      isLongitudeFirst ? createPoint(second, first) : createPoint(first, second)
    );
  }
  // One label is enough to set the order of both coordinates.
  const labeledText =
    isLongitudeFirst && /^[^a-z]+$/i.test(text) ? `lon ${text}` : text;
  return convertParsedCoordinates(parseCoordinates(labeledText), text);
}

/** As Google My Maps and QGIS write it: `POINT (lon lat)` or `LINESTRING (lon lat, …)`. */
function readWellKnownText(text: string, type: string): Geometry {
  if (type === 'polygon') {
    return { points: [], lines: [], problem: { key: 'importArea' } };
  }
  const parts = (text.match(/\([^()]*\)/g) ?? []).map((part) =>
    part
      .slice(1, -1)
      .split(',')
      .map((tuple) => {
        const [lon, lat] = tuple.trim().split(' ');
        return createPoint(lat, lon);
      })
  );
  return type === 'point'
    ? { points: parts.flat(), lines: [], problem: null }
    : { points: [], lines: parts, problem: null };
}

/** The decimal separator that the text of a position uses, if any. */
export function findDecimalSeparator(text: string): DecimalSeparator | null {
  if (/\d\.\d/.test(text)) return '.';
  return /\d,\d/.test(text) ? ',' : null;
}
