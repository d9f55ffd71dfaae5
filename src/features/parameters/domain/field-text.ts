import {
  clampToRange,
  type NumberRange,
  roundToDecimals,
} from '@ridgelink/protocol';
import { err, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';
import { formatEditable, formatTrimmed } from '@/core/units/format-number';
import { parseQuantity } from '@/core/units/parse-quantity';
import type { Unit } from '@/core/units/unit';
import type { NumberParameter } from '@/features/project/domain/parameter-declaration';

import { QUANTITY_FORMATS } from './quantity-formats';

const DEFAULT_DECIMAL_COUNT = 2;
const MAX_DECIMAL_COUNT = 10;
/** Larger than the floating-point error of a limit that is typed in another unit. */
const LIMIT_TOLERANCE = 1e-9;

export interface FieldReading {
  /** In the parameter's base unit, or the message that says what to change. */
  readonly value: Result<number, Message>;
  /** Says how an ambiguous separator was read. */
  readonly notice: Message | null;
}

/** At least `minCount`, and enough for a small value to keep `digitCount` significant digits. */
function countDecimals(value: number, digitCount: number, minCount: number) {
  if (value === 0) return minCount;
  return clampToRange(
    digitCount - 1 - Math.floor(Math.log10(Math.abs(value))),
    {
      min: minCount,
      max: MAX_DECIMAL_COUNT,
    }
  );
}

/** The editable text of `baseValue` in `unit`. */
export function formatFieldText(
  { quantity }: NumberParameter,
  baseValue: number,
  unit: Unit
): string {
  const { minDecimalCount = DEFAULT_DECIMAL_COUNT } =
    QUANTITY_FORMATS[quantity];
  const value = unit.convertFromBase(baseValue);
  return formatEditable(value, countDecimals(value, 3, minDecimalCount));
}

/** Reads `text` in `unit`, unless it names another. */
export function readFieldText(
  parameter: NumberParameter,
  text: string,
  unit: Unit
): FieldReading {
  const format = QUANTITY_FORMATS[parameter.quantity];
  const parsed = parseQuantity(text, unit, [
    ...format.units,
    ...(format.typedUnits ?? []),
  ]);
  if (parsed.isErr()) {
    const key = format.syntaxErrorKey;
    return { value: err(key ? { key } : parsed.error), notice: null };
  }

  const { baseValue, notice } = parsed.value;
  const clampedValue = clampToRange(baseValue, parameter.range);
  return {
    value:
      Math.abs(clampedValue - baseValue) < LIMIT_TOLERANCE
        ? ok(clampedValue)
        : err({
            key: format.rangeErrorKey,
            values: {
              ...formatRange(parameter.range, unit),
              unit: unit.symbol,
            },
          }),
    notice,
  };
}

/** The limits are rounded inward, so that both are accepted when typed. */
function formatRange({ min, max }: NumberRange, unit: Unit) {
  function formatLimit(baseValue: number, round: (value: number) => number) {
    const value = unit.convertFromBase(baseValue);
    const decimalCount = countDecimals(value, 1, 1);
    const scale = 10 ** decimalCount;
    const scaledValue = roundToDecimals(value * scale, 6);
    return formatTrimmed(round(scaledValue) / scale, decimalCount);
  }
  return {
    min: formatLimit(min, Math.ceil),
    max: formatLimit(max, Math.floor),
  };
}
