import { clampToRange, roundToDecimals } from '@ridgelink/protocol';

import { formatTrimmed } from './format-number';
import { formatQuantity, type Quantity } from './quantity';

export const POWER_UNITS = ['dBm', 'dBW', 'W'] as const;
export type PowerUnit = (typeof POWER_UNITS)[number];

const DBM_PER_WATT = 30;
/** Bounds a conversion's floating-point error: absolute in decibels, relative in watts. */
const MAX_CONVERSION_ERROR = 1e-12;

/** Returns the short decimal that `value` misses by floating-point error, so that a round trip is exact. */
function removeConversionError(value: number, unit: PowerUnit): number {
  const isWatts = unit === 'W';
  // Adding 0 turns −0 into 0.
  const shortValue = isWatts
    ? Number(value.toPrecision(8))
    : roundToDecimals(value, 6) + 0;
  const tolerance = MAX_CONVERSION_ERROR * (isWatts ? value : 1);
  return Math.abs(shortValue - value) <= tolerance ? shortValue : value;
}

export function convertPower(
  value: number,
  fromUnit: PowerUnit,
  toUnit: PowerUnit
): number {
  if (fromUnit === toUnit) return value;
  const powerDbw = {
    dBm: value - DBM_PER_WATT,
    dBW: value,
    W: 10 * Math.log10(value),
  }[fromUnit];
  const converted = {
    dBm: powerDbw + DBM_PER_WATT,
    dBW: powerDbw,
    W: 10 ** (powerDbw / 10),
  }[toUnit];
  return removeConversionError(converted, toUnit);
}

/** Two decimals, or more where watts need them for three significant digits. */
function countPowerDecimals(value: number, unit: PowerUnit): number {
  if (unit !== 'W') return 2;
  return clampToRange(2 - Math.floor(Math.log10(value)), { min: 2, max: 20 });
}

export function describePower(value: number, unit: PowerUnit): Quantity {
  return {
    figure: formatTrimmed(value, countPowerDecimals(value, unit)),
    unit,
  };
}

export function formatPowerDbm(powerDbm: number, unit: PowerUnit): string {
  return formatQuantity(
    describePower(convertPower(powerDbm, 'dBm', unit), unit)
  );
}
