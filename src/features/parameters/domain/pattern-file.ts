import {
  ANTENNA_TABLE_LENGTH,
  clampToRange,
  isInRange,
  LIMITS,
  roundToDecimals,
} from '@ridgelink/protocol';
import { err, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';
import { UNITS } from '@/core/units/unit-tables';
import type { PatternFile } from '@/features/project/domain/parameter-declaration';

export const MAX_PATTERN_FILE_SIZE_MB = 1;

const PLANE_HEADER = /^(HORIZONTAL|VERTICAL)\b\s*(\d+)?/i;
const NUMBER = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i;

type Planes = Pick<PatternFile, 'horizontalDb' | 'verticalDb'>;

export interface ParsedPatternFile extends Planes {
  /** Null if the file states none. */
  readonly gainDbi: number | null;
}

interface Line {
  readonly lineNumber: number;
  readonly text: string;
}

interface PlanePoint {
  readonly angleDeg: number;
  readonly valueDb: number;
}

/** Reads an MSI Planet or a Radio Mobile `.ant` file, told apart by their content. */
export function parsePatternFile(
  fileText: string
): Result<ParsedPatternFile, Message> {
  const lines = fileText
    .split(/\r\n?|\n/)
    .map((text, index) => ({ lineNumber: index + 1, text: text.trim() }))
    .filter(({ text }) => text !== '');
  if (lines.some(({ text }) => PLANE_HEADER.test(text))) return parseMsi(lines);
  if (lines[0] && NUMBER.test(lines[0].text)) return parseRadioMobile(lines);
  return err({ key: 'patternFileUnknown' });
}

/** Each line holds `columnCount` numbers, with either decimal separator. */
function parseRows(
  lines: readonly Line[],
  columnCount: number
): Result<number[][], Message> {
  const rows = lines.map(({ text }) => text.split(/[\s;]+/));
  const invalidLine = lines.find(
    (_, index) =>
      rows[index]!.length !== columnCount ||
      !rows[index]!.every((cell) => NUMBER.test(cell))
  );
  return invalidLine
    ? err({ key: 'patternFileLine', values: { line: invalidLine.lineNumber } })
    : ok(rows.map((row) => row.map((cell) => Number(cell.replace(',', '.')))));
}

/** The server adds both planes, so each is made relative to its own peak. */
function normalizePlane(attenuationsDb: readonly number[]): number[] {
  const peakDb = Math.min(...attenuationsDb);
  return attenuationsDb.map((db) =>
    clampToRange(roundToDecimals(db - peakDb, 2), LIMITS.attenuationDb)
  );
}

function createTable(getValue: (angleDeg: number) => number): number[] {
  return Array.from({ length: ANTENNA_TABLE_LENGTH }, (_, angleDeg) =>
    getValue(angleDeg)
  );
}

function parseMsi(lines: readonly Line[]): Result<ParsedPatternFile, Message> {
  return parseMsiPlane(lines, 'HORIZONTAL').andThen((horizontalDb) =>
    parseMsiPlane(lines, 'VERTICAL').andThen((verticalDb) =>
      parseMsiGain(lines).map((gainDbi) => ({
        horizontalDb,
        verticalDb,
        gainDbi,
      }))
    )
  );
}

/** The format's unit is dBd unless the line says dBi. */
function parseMsiGain(lines: readonly Line[]): Result<number | null, Message> {
  const line = lines.find(({ text }) => /^GAIN\b/i.test(text));
  if (!line) return ok(null);
  const value = Number(
    /[-+]?\d+([.,]\d+)?/.exec(line.text)?.[0].replace(',', '.')
  );
  const gainDbi = (
    /dbi/i.test(line.text) ? UNITS.gain.dBi : UNITS.gain.dBd
  ).convertToBase(value);
  return isInRange(gainDbi, LIMITS.gainDbi)
    ? ok(gainDbi)
    : err({ key: 'patternFileLine', values: { line: line.lineNumber } });
}

function parseMsiPlane(
  lines: readonly Line[],
  plane: 'HORIZONTAL' | 'VERTICAL'
): Result<number[], Message> {
  const headerIndex = lines.findIndex(
    ({ text }) => PLANE_HEADER.exec(text)?.[1]?.toUpperCase() === plane
  );
  const statedCount = PLANE_HEADER.exec(lines[headerIndex]?.text ?? '')?.[2];
  const pointCount = Number(statedCount ?? ANTENNA_TABLE_LENGTH);
  const pointLines = lines.slice(headerIndex + 1, headerIndex + 1 + pointCount);
  const isComplete =
    headerIndex >= 0 &&
    pointCount > 0 &&
    pointLines.length === pointCount &&
    !pointLines.some(({ text }) => PLANE_HEADER.test(text));
  if (!isComplete) return err({ key: `patternFileIncomplete.${plane}` });

  return parseRows(pointLines, 2).map((rows) => {
    // Some makers write relative gains in place of attenuations.
    const sign = rows.every(([, valueDb]) => valueDb! <= 0) ? -1 : 1;
    const points = rows
      .map(([angleDeg, valueDb]) => ({
        angleDeg: ((angleDeg! % 360) + 360) % 360,
        valueDb: sign * valueDb!,
      }))
      .sort((first, second) => first.angleDeg - second.angleDeg);
    return normalizePlane(
      createTable((angleDeg) => interpolatePlane(points, angleDeg))
    );
  });
}

/** `points` are sorted, and wrap around at 360°. */
function interpolatePlane(
  points: readonly PlanePoint[],
  angleDeg: number
): number {
  const nextIndex = points.findIndex((point) => point.angleDeg > angleDeg);
  const next = points[Math.max(nextIndex, 0)]!;
  const previous = points.at(Math.max(nextIndex, 0) - 1)!;
  const spanDeg = (next.angleDeg - previous.angleDeg + 360) % 360 || 360;
  const fraction = ((angleDeg - previous.angleDeg + 360) % 360) / spanDeg;
  return previous.valueDb + fraction * (next.valueDb - previous.valueDb);
}

/**
 * One relative gain a line: 360 azimuths, then the elevations downward from the zenith. Version 1
 * has no elevations, version 2 has the front half, and version 3 the whole circle.
 */
function parseRadioMobile(
  lines: readonly Line[]
): Result<ParsedPatternFile, Message> {
  return parseRows(lines, 1).andThen((rows) => {
    const attenuationsDb = rows.map(([gainDb]) => -gainDb!);
    const elevationsDb = attenuationsDb.slice(ANTENNA_TABLE_LENGTH);
    if (![360, 540, 541, 720].includes(attenuationsDb.length))
      return err<ParsedPatternFile, Message>({
        key: 'patternFileCount',
        values: { count: attenuationsDb.length },
      });

    const getVerticalDb = (downwardDeg: number) => {
      const fromZenithDeg = (downwardDeg + 90) % 360;
      const mirroredDeg = Math.min(
        360 - fromZenithDeg,
        elevationsDb.length - 1
      );
      return elevationsDb[fromZenithDeg] ?? elevationsDb[mirroredDeg] ?? 0;
    };
    return ok({
      horizontalDb: normalizePlane(
        attenuationsDb.slice(0, ANTENNA_TABLE_LENGTH)
      ),
      verticalDb: normalizePlane(createTable(getVerticalDb)),
      gainDbi: null,
    });
  });
}
