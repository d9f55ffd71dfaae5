export type DecimalSeparator = '.' | ',';

/** The separators of a locale. */
export interface NumberFormat {
  readonly decimalSeparator: DecimalSeparator;
  readonly groupSeparator: string;
}

const DEFAULT_NUMBER_FORMAT: NumberFormat = {
  decimalSeparator: '.',
  groupSeparator: ',',
};

/** Like the dictionary, the format is the same for the whole process, so no formatter takes it as a parameter. */
let numberFormat = DEFAULT_NUMBER_FORMAT;

/** Sets the format of every number that the app shows and reads back. Called once, at launch. */
export function setNumberFormat(format: NumberFormat): void {
  numberFormat = format;
}

export function getNumberFormat(): NumberFormat {
  return numberFormat;
}

/**
 * Builds a format from the separators that a host reports. Any decimal separator but a comma becomes
 * a point, since the app writes Latin digits, and an unreadable group separator becomes a space.
 */
export function createNumberFormat(
  hostDecimalSeparator: string | null | undefined,
  hostGroupSeparator: string | null | undefined
): NumberFormat {
  const decimalSeparator = hostDecimalSeparator === ',' ? ',' : '.';
  const groupSeparator = ['.', ',', '’', "'"].find(
    (separator) =>
      separator === hostGroupSeparator && separator !== decimalSeparator
  );
  return { decimalSeparator, groupSeparator: groupSeparator ?? '\u00A0' };
}
