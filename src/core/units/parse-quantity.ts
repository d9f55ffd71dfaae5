import { err, ok, type Result } from 'neverthrow';

import type { Message } from '../i18n/translate';
import { formatEditable } from './format-number';
import { getNumberFormat } from './number-format';
import { formatQuantity } from './quantity';
import { type ScannedNumber, scanNumber } from './scan-number';
import { findUnit, type Unit } from './unit';

export interface ParsedQuantity {
  /** In the base unit. */
  readonly baseValue: number;
  /** In `unit`. */
  readonly value: number;
  /** The unit that was typed, or else the default. */
  readonly unit: Unit;
  /** Set when a separator may have been meant the other way, as in `27,185`. It must be shown beside the field. */
  readonly notice: Message | null;
}

/** Reads a typed or pasted value in the locale's number format. `units` may follow the number; `defaultUnit` applies without one. */
export function parseQuantity(
  text: string,
  defaultUnit: Unit,
  units: readonly Unit[] = [defaultUnit]
): Result<ParsedQuantity, Message> {
  const scanned = scanNumber(text);
  if (!scanned) {
    const example = formatEditable(12.5, 1);
    return err({ key: 'numberMalformed', values: { example } });
  }
  const unit = scanned.unit ? findUnit(scanned.unit, units) : defaultUnit;
  if (!unit) {
    const symbols = units.map(({ symbol }) => symbol).join(', ');
    return err({
      key: 'numberUnknownUnit',
      values: { typedUnit: scanned.unit, units: symbols },
    });
  }

  const { value, alternative } = selectValue(scanned, text);
  const baseValue = unit.convertToBase(value);
  if (!Number.isFinite(baseValue)) {
    return err({ key: 'numberNotPositive', values: { unit: unit.symbol } });
  }
  const notice =
    alternative === null ? null : createNotice(value, alternative, unit);
  return ok({ baseValue, value, unit, notice });
}

/** Only the locale's group separator marks thousands, and only its decimal separator is beyond doubt. */
function selectValue(
  { values }: ScannedNumber,
  text: string
): { value: number; alternative: number | null } {
  const { decimalSeparator, groupSeparator } = getNumberFormat();
  const localValue = values[decimalSeparator];
  const foreignValue = values[decimalSeparator === '.' ? ',' : '.'];
  if (Math.abs(localValue) <= Math.abs(foreignValue)) {
    return { value: localValue, alternative: null };
  }
  return text.includes(groupSeparator) && '.,'.includes(groupSeparator)
    ? { value: localValue, alternative: foreignValue }
    : { value: foreignValue, alternative: localValue };
}

function createNotice(value: number, alternative: number, unit: Unit): Message {
  return {
    key: 'numberReadAs',
    values: {
      value: formatQuantity({
        figure: formatEditable(value, 3),
        unit: unit.symbol,
      }),
      alternative: formatEditable(alternative, 3),
    },
  };
}
