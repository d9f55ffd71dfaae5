import { err, ok, type Result } from 'neverthrow';

import type { DecimalSeparator } from './number-format';
import { scanNumber } from './scan-number';

export type { DecimalSeparator };

interface ParsedNumber {
  readonly value: number;
  /** The lower-case text after the digits, or an empty string. */
  readonly unit: string;
}

type NumberParseError = 'malformed' | 'ambiguous';

/** Parses a typed or pasted number with either decimal separator, any minus sign and a unit. */
export function parseNumber(
  text: string,
  decimalSeparator: DecimalSeparator
): Result<ParsedNumber, NumberParseError> {
  const scanned = scanNumber(text);
  if (!scanned) return err('malformed');
  const { values, unit } = scanned;
  // Where the locale groups with points, 433.920 is a pasted decimal as often as a grouped integer.
  return decimalSeparator === ',' &&
    Math.abs(values[',']) > Math.abs(values['.'])
    ? err('ambiguous')
    : ok({ value: values[decimalSeparator], unit: unit.toLowerCase() });
}
