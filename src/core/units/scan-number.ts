import type { DecimalSeparator } from './number-format';

export interface ScannedNumber {
  /**
   * The value with each decimal separator. The two differ only for text such as `27,185`, whose one
   * separator may mark decimals or thousands.
   */
  readonly values: Readonly<Record<DecimalSeparator, number>>;
  /** The decimal separator that the text shows to be in use, as `1,5` and `1.000.000` do a comma. */
  readonly impliedSeparator: DecimalSeparator | null;
  /** The text after the digits, without spaces, or an empty string. */
  readonly unit: string;
}

const MAX_TEXT_LENGTH = 40;
const NUMBER_WITH_UNIT = /^([+-]?) ?([\d.,' ]*\d[.,]?)([^\d.,+-]*\.?)$/;
/** An integer part that is ungrouped, or grouped by one separator in threes or in the Indian way. */
const INTEGER_PART =
  /^(?:\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})$/;

/** Splits typed or pasted text into a number and its unit, in any locale's notation. Returns null unless it is one number. */
export function scanNumber(text: string): ScannedNumber | null {
  const plainText = normalizeNumberText(text);
  const match =
    plainText.length <= MAX_TEXT_LENGTH && NUMBER_WITH_UNIT.exec(plainText);
  if (!match) return null;

  const [, sign = '', digits = '', unit = ''] = match;
  const withPoint = parseDigits(sign, digits, '.');
  const withComma = parseDigits(sign, digits, ',');
  const value = withPoint ?? withComma;
  if (value === null) return null;
  return {
    values: { '.': value, ',': withComma ?? value },
    impliedSeparator:
      withComma === null ? '.' : withPoint === null ? ',' : null,
    unit: unit.replace(/[ .]/g, ''),
  };
}

function normalizeNumberText(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g, '')
    .normalize('NFKC')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[’′]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns null when `digits` is not a number with `decimalSeparator`. */
function parseDigits(
  sign: string,
  digits: string,
  decimalSeparator: DecimalSeparator
): number | null {
  const [integerPart = '', fractionPart = '', extraPart] =
    digits.split(decimalSeparator);
  const isValid =
    extraPart === undefined &&
    INTEGER_PART.test(integerPart) &&
    /^\d*$/.test(fractionPart);
  return isValid
    ? Number(`${sign}${integerPart.replace(/\D/g, '')}.${fractionPart}`)
    : null;
}
