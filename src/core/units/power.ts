import { clampToRange, roundToDecimals } from '@ridgelink/protocol';

import { formatTrimmed } from './format-number';
import { formatQuantity } from './quantity';

export const POWER_UNITS = ['dBm', 'dBW', 'W'] as const;
export type PowerUnit = (typeof POWER_UNITS)[number];

const DBM_PER_WATT = 30;
const MILLIWATTS_PER_WATT = 1000;
/** 0.04 dB. */
const NOMINAL_TOLERANCE = 0.01;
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

/** Two decimals in decibels. Watts have three significant digits or more, and are milliwatts below 1 W. */
export function formatPowerDbm(powerDbm: number, unit: PowerUnit): string {
  const value = convertPower(powerDbm, 'dBm', unit);
  if (unit !== 'W')
    return formatQuantity({ figure: formatTrimmed(value, 2), unit });

  const watts = Number.isInteger(powerDbm) ? roundToNominal(value) : value;
  const isMilliwatts = roundToDecimals(watts, 3) < 1;
  const figure = isMilliwatts ? watts * MILLIWATTS_PER_WATT : watts;
  const decimalCount = clampToRange(2 - Math.floor(Math.log10(figure)), {
    min: 0,
    max: 20,
  });
  return formatQuantity({
    figure: formatTrimmed(figure, decimalCount),
    unit: isMilliwatts ? 'mW' : 'W',
  });
}

/** Data sheets give 27 dBm as 500 mW, not 501 mW. */
function roundToNominal(watts: number): number {
  const nominal = Number(watts.toPrecision(2));
  return Math.abs(nominal / watts - 1) <= NOMINAL_TOLERANCE ? nominal : watts;
}
