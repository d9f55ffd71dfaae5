import { isInRange, LIMITS } from '@ridgelink/protocol';
import { err, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';
import type { DecimalSeparator } from '@/core/units/number-format';
import { scanNumber } from '@/core/units/scan-number';
import type { Unit } from '@/core/units/unit';
import { UNITS } from '@/core/units/unit-tables';

import { abbreviateText } from './clean-text';
import { findHeightUnit, type SourceHeight } from './height-column';
import type {
  ImportAnswers,
  ImportedHeight,
  ImportQuestion,
} from './import-result';

/** Few masts are taller, and few summits lower. */
const MAX_USUAL_MAST_HEIGHT_M = 300;
const BLANK_PATTERN = /^(?:|[-–—?]+|#?n\/?a|nan|null|none|unknown|tbd)$/i;
const REFERENCE_PATTERN = /\s*(?:(agl)|am?sl|msl)$/i;

interface ScannedHeight {
  readonly value: number;
  readonly unit: Unit | null;
  readonly reference: ImportedHeight['reference'];
}

export interface HeightReader {
  readonly readHeight: (
    height: SourceHeight | null
  ) => Result<ImportedHeight | null, Message>;
  readonly questions: readonly ImportQuestion[];
}

/** Decides from all of a file's `heights` what they leave open, and reads each by `answers`. */
export function createHeightReader(
  heights: readonly SourceHeight[],
  answers: ImportAnswers
): HeightReader {
  const fileSeparator =
    heights
      .map(({ text }) => scanNumber(text)?.impliedSeparator)
      .find(Boolean) ?? null;
  const scannedHeights = heights.flatMap((height) =>
    scanHeight(height, fileSeparator).match(
      (scanned) => (scanned ? [{ ...scanned, column: height.column }] : []),
      () => []
    )
  );

  const questions: ImportQuestion[] = [];
  const unnamed = scannedHeights.filter(
    ({ column }) => column.meaning !== 'antenna'
  );
  const isGroundLikely =
    unnamed.filter(exceedsUsualMastHeight).length > unnamed.length / 2;
  const meaning =
    answers.heightMeaning ?? (isGroundLikely ? 'ground' : 'antenna');
  const isMeaningOpen =
    isGroundLikely || unnamed[0]?.column.meaning === 'unknown';
  if (isMeaningOpen) {
    const detail = describeColumn('importHeightMeaningDetail', unnamed[0]!);
    questions.push({ id: 'heightMeaning', detail, answer: meaning });
  }
  const isGround = ({ column }: Pick<SourceHeight, 'column'>) =>
    isMeaningOpen && meaning === 'ground' && column.meaning !== 'antenna';

  const unitless = scannedHeights.find(
    (height) => !height.unit && !isGround(height)
  );
  if (unitless) {
    const detail = describeColumn('importHeightUnitDetail', unitless);
    const answer = answers.heightUnit ?? null;
    questions.push({ id: 'heightUnit', detail, answer });
  }
  const answeredUnit = answers.heightUnit && UNITS.length[answers.heightUnit];

  return {
    questions,
    readHeight(height) {
      if (!height || isGround(height)) return ok(null);
      return scanHeight(height, fileSeparator).andThen((scanned) => {
        const unit = scanned?.unit ?? answeredUnit;
        if (!scanned || !unit) return ok(null);
        const heightM = unit.convertToBase(scanned.value);
        return isInRange(heightM, LIMITS.heightM)
          ? ok({ heightM, reference: scanned.reference })
          : err(describeHeightProblem('importHeightOutOfRange', height));
      });
    },
  };
}

function describeColumn(
  key: 'importHeightMeaningDetail' | 'importHeightUnitDetail',
  { column: { title } }: Pick<SourceHeight, 'column'>
): Message {
  return title
    ? { key, values: { title: abbreviateText(title) } }
    : { key: `${key}Untitled` };
}

/** A value without a unit counts as feet, so that it is too tall in either unit. */
function exceedsUsualMastHeight({ value, unit }: ScannedHeight): boolean {
  return (
    (unit ?? UNITS.length.ft).convertToBase(value) > MAX_USUAL_MAST_HEIGHT_M
  );
}

/** Gives null for a cell that stands for no value. */
function scanHeight(
  height: SourceHeight,
  fileSeparator: DecimalSeparator | null
): Result<ScannedHeight | null, Message> {
  const referenceMatch = REFERENCE_PATTERN.exec(height.text);
  const text = height.text.slice(0, referenceMatch?.index).trim();
  if (BLANK_PATTERN.test(text)) return ok(null);

  const scanned = scanNumber(expandExponent(text));
  const unit = scanned?.unit
    ? findHeightUnit(scanned.unit)
    : height.column.unit;
  if (!scanned || unit === undefined) {
    return err(describeHeightProblem('importHeightUnreadable', height));
  }
  const { values } = scanned;
  const separator = fileSeparator ?? height.decimalSeparator;
  if (!separator && values['.'] !== values[',']) {
    return err(describeHeightProblem('importHeightAmbiguous', height));
  }
  const cellReference = referenceMatch && (referenceMatch[1] ? 'AGL' : 'AMSL');
  return ok({
    value: values[separator ?? '.'],
    unit,
    reference: cellReference ?? height.column.reference,
  });
}

/** Spreadsheets and scripts may write 12.5 as 1.25E+01. */
function expandExponent(text: string): string {
  return text.replace(/^\d+(?:\.\d+)?e[+-]?\d+/i, (number) =>
    Number(number).toFixed(6)
  );
}

function describeHeightProblem(
  key: Message['key'],
  { text }: SourceHeight
): Message {
  return { key, values: { text: abbreviateText(text) } };
}
