import { isInRange } from '@ridgelink/protocol';
import { err, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';
import {
  floorToTenth,
  formatEditable,
  formatTrimmed,
} from '@/core/units/format-number';
import { type DecimalSeparator, parseNumber } from '@/core/units/parse-number';

import type { NumberField } from './number-fields';

/** Editable text for a stored value: in the shown unit, ungrouped, with the locale's decimal separator. */
export function formatFieldText(
  field: NumberField,
  storedValue: number,
  decimalSeparator: DecimalSeparator
): string {
  const shownValue = storedValue / field.storedPerShown;
  return formatEditable(shownValue, field.countDecimals(shownValue)).replace(
    '.',
    decimalSeparator
  );
}

/** Returns the stored value for typed text, or the message that says what to change. */
export function parseFieldText(
  field: NumberField,
  text: string,
  decimalSeparator: DecimalSeparator
): Result<number, Message> {
  const value = readValue(field, text, decimalSeparator);
  // `433,920` is out of range with a group separator, but may be meant with a decimal comma.
  const isCommaAmbiguous =
    value.isErr() &&
    decimalSeparator === '.' &&
    readValue(field, text, ',').isOk();
  return isCommaAmbiguous ? err({ key: 'errorAmbiguousComma' }) : value;
}

function readValue(
  field: NumberField,
  text: string,
  decimalSeparator: DecimalSeparator
): Result<number, Message> {
  return parseNumber(text, decimalSeparator)
    .mapErr((error): Message => ({
      key:
        error === 'ambiguous' ? 'errorAmbiguousNumber' : field.syntaxErrorKey,
    }))
    .andThen(({ value, unit }): Result<number, Message> => {
      const convertToStored = field.typedUnits.get(
        unit || field.unit.toLowerCase()
      );
      if (!convertToStored)
        return err({
          key: 'errorUnknownUnit',
          values: { typedUnit: unit, unit: field.unit },
        });
      const storedValue = convertToStored(value);
      return isInRange(storedValue, field.range)
        ? ok(storedValue)
        : err(describeRange(field));
    });
}

/** The limits are rounded inward, so that both are accepted when typed. */
function describeRange({
  range,
  rangeErrorKey,
  storedPerShown,
  unit,
}: NumberField): Message {
  return {
    key: rangeErrorKey,
    values: {
      min: formatTrimmed(-floorToTenth(-range.min / storedPerShown), 1),
      max: formatTrimmed(floorToTenth(range.max / storedPerShown), 1),
      unit,
    },
  };
}
