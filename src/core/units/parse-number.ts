import { err, ok, type Result } from 'neverthrow';

export type DecimalSeparator = '.' | ',';

interface ParsedNumber {
  readonly value: number;
  /** The lower-case text after the digits, or an empty string. */
  readonly unit: string;
}

type NumberParseError = 'malformed' | 'ambiguous';

const MAX_TEXT_LENGTH = 40;
const NUMBER_WITH_UNIT = /^([+-]?)([\d.,]*\d[.,]?)([^\d.,+-]*)$/;
const UNGROUPED = /^\d*[.,]?\d*$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/** Parses a typed or pasted number with spaces, either decimal separator, any minus sign and a unit. */
export function parseNumber(
  text: string,
  decimalSeparator: DecimalSeparator
): Result<ParsedNumber, NumberParseError> {
  const compactText = text
    .replace(/[\s\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[−‐‑‒–—]/g, '-');
  const match =
    compactText.length <= MAX_TEXT_LENGTH && NUMBER_WITH_UNIT.exec(compactText);
  if (!match) return err('malformed');

  const [, sign = '', digits = '', unit = ''] = match;
  return normalizeDigits(digits, decimalSeparator).map((decimalText) => ({
    value: Number(sign + decimalText),
    unit: unit.toLowerCase(),
  }));
}

/** Removes group separators and writes the decimal separator as a point. */
function normalizeDigits(
  digits: string,
  decimalSeparator: DecimalSeparator
): Result<string, NumberParseError> {
  const isUngrouped = UNGROUPED.test(digits);
  if (
    COMMA_GROUPED.test(digits) &&
    (decimalSeparator === '.' || !isUngrouped)
  ) {
    return ok(digits.replace(/,/g, ''));
  }
  if (POINT_GROUPED.test(digits)) {
    if (!isUngrouped) return ok(digits.replace(/\./g, '').replace(',', '.'));
    // Where the locale groups with points, 433.920 is a pasted decimal as often as a grouped integer.
    if (decimalSeparator === ',') return err('ambiguous');
  }
  return isUngrouped ? ok(digits.replace(',', '.')) : err('malformed');
}
