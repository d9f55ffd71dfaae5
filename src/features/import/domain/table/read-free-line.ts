import { parseCoordinates } from '@/features/places/domain/parse-coordinates';

import { type HeightColumn, isLengthText } from '../height-column';
import {
  createPoint,
  EMPTY_FEATURE,
  findPointProblem,
  type SourceFeature,
} from '../source-feature';
import {
  convertParsedCoordinates,
  createPointGeometry,
  findDecimalSeparator,
  type Geometry,
} from './read-position';

/** Where a position stands in a line. */
interface PositionSpan {
  readonly start: number;
  readonly end: number;
  readonly geometry: Geometry;
  /** True for two numbers with no hemisphere or label. */
  readonly isBarePair?: boolean;
}

interface Token {
  readonly text: string;
  readonly start: number;
  readonly end: number;
}

/** `N 37° 35' 03" W 105° 13' 18"` has the most. */
const MAX_POSITION_TOKEN_COUNT = 8;
/** A locator such as DM77jo. */
const MIN_POSITION_LENGTH = 6;
/** Bounds the search in a line of prose. */
const MAX_TOKEN_COUNT = 40;
const LINK_PATTERN = /(?:https?:\/\/|geo:)\S+/i;
const DECIMAL_PATTERN = /^[+-]?\d+\.(\d+)$/;
/** The "e" of 1.5e+03 is not east. */
const EXPONENT_PATTERN = /\de[+-]\d/i;
const HEMISPHERE_PATTERN = /^(?:[nsew]|north|south|east|west)$/i;
/** A token that may begin or end a position. */
const EDGE_PATTERN = /\d|^(?:[nsew]|north|south|east|west|lat\w*:?|lon\w*:?)$/i;
const UNTITLED_COLUMN: HeightColumn = {
  title: '',
  unit: null,
  reference: 'AGL',
  meaning: 'unknown',
};

/** Reads a line that no header explains: a position in any notation, with a name before or after it, and perhaps a height after it. */
export function readFreeLine(line: string, rowNumber: number): SourceFeature {
  const { start, end, geometry, isBarePair = false } = findPosition(line);
  const decimalSeparator = findDecimalSeparator(line.slice(start, end));
  const isCommaDelimited =
    decimalSeparator !== ',' && line.slice(0, end + 2).includes(',');
  const trailingCells = line
    .slice(end)
    .split(isCommaDelimited ? /[\t;|]|,(?!\d{3}\b)/ : /[\t;|]|, /)
    .map(trimPunctuation);
  const heightText = trailingCells.find(isLengthText);
  const leadingName = trimPunctuation(
    line.slice(0, start).replace(/[\t;|]+/g, ' ')
  );
  const trailingName = trailingCells.find(
    (cell) => cell !== '' && !isLengthText(cell)
  );
  const pairPosition =
    !leadingName && trailingName ? 'beforeName' : 'elsewhere';
  return {
    ...EMPTY_FEATURE,
    rowNumber,
    name: leadingName || (trailingName ?? ''),
    untitledAxes: isBarePair ? pairPosition : null,
    height: heightText
      ? { text: heightText, column: UNTITLED_COLUMN, decimalSeparator }
      : null,
    ...geometry,
  };
}

function trimPunctuation(text: string): string {
  return text.replace(/^[\s,:"•*)\]–—-]+|[\s,:"@([–—-]+$/g, '');
}

function findPosition(line: string): PositionSpan {
  const link = LINK_PATTERN.exec(line);
  if (link) {
    const geometry = convertParsedCoordinates(parseCoordinates(line), link[0]);
    return { start: link.index, end: link.index + link[0].length, geometry };
  }
  const text = replaceDecimalCommas(line).replace(/−/g, '-');
  const tokens = listTokens(text);
  const pair = findDecimalPair(tokens);
  if (pair && !pair.geometry.points.some(findPointProblem)) return pair;
  return (
    findMarkedPosition(text, tokens) ??
    pair ?? {
      start: 0,
      end: line.length,
      geometry: readWholeLine(line),
    }
  );
}

/** Only a line with nothing else is read as whole degrees or a four-character locator, which a name may resemble. */
function readWholeLine(line: string): Geometry {
  return convertParsedCoordinates(parseCoordinates(line), line);
}

/** Keeps every offset. In `1,37,-105,30` the commas separate cells, and stay. */
function replaceDecimalCommas(line: string): string {
  return findDecimalSeparator(line) === ',' && !/\d,\d+,[-\d]/.test(line)
    ? line.replace(/(\d),(\d)/g, '$1.$2')
    : line;
}

function listTokens(text: string): Token[] {
  const tokens: Token[] = [];
  // A quotation mark belongs to a token only as the sign for seconds.
  const pattern = /[^\s,;|()[\]"]+(?:"[^\s,;|()[\]"]+)*/g;
  let match = pattern.exec(text);
  while (match && tokens.length < MAX_TOKEN_COUNT) {
    tokens.push({ text: match[0], start: match.index, end: pattern.lastIndex });
    match = pattern.exec(text);
  }
  return tokens;
}

/** The neighbouring numbers with the most decimals, since a frequency or a height beside a position has fewer decimals. */
function findDecimalPair(tokens: readonly Token[]): PositionSpan | undefined {
  const decimalCounts = tokens.map(
    ({ text }) => DECIMAL_PATTERN.exec(text)?.[1]?.length ?? 0
  );
  const pairs = tokens.slice(1).flatMap((lon, index) => {
    const lat = tokens[index]!;
    const latCount = decimalCounts[index]!;
    const lonCount = decimalCounts[index + 1]!;
    if (latCount === 0 || lonCount === 0) return [];
    if (HEMISPHERE_PATTERN.test(tokens[index + 2]?.text ?? '')) return [];
    const geometry = createPointGeometry(createPoint(lat.text, lon.text));
    const precision = latCount + lonCount;
    return [
      { start: lat.start, end: lon.end, geometry, isBarePair: true, precision },
    ];
  });
  return pairs.sort((left, right) => right.precision - left.precision)[0];
}

/** The longest run of tokens that reads as a position and holds more than bare numbers. */
function findMarkedPosition(
  text: string,
  tokens: readonly Token[]
): PositionSpan | undefined {
  const maxCount = Math.min(MAX_POSITION_TOKEN_COUNT, tokens.length);
  for (let count = maxCount; count > 0; count--) {
    for (let index = 0; index + count <= tokens.length; index++) {
      const first = tokens[index]!;
      const last = tokens[index + count - 1]!;
      const candidate = text.slice(first.start, last.end);
      const isPlausible =
        EDGE_PATTERN.test(first.text) &&
        EDGE_PATTERN.test(last.text) &&
        candidate.length >= MIN_POSITION_LENGTH &&
        /[^\d\s.,;|+-]/.test(candidate) &&
        !EXPONENT_PATTERN.test(candidate);
      const parsed = isPlausible && parseCoordinates(candidate);
      if (parsed && parsed.kind === 'position') {
        const geometry = createPointGeometry(parsed.position);
        return { start: first.start, end: last.end, geometry };
      }
    }
  }
  return undefined;
}
