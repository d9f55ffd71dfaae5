import { clampToRange } from '@ridgelink/protocol';

import { formatTrimmed } from './format-number';
import type { Quantity } from './quantity';

export const POWER_UNITS = ['dBm', 'dBW', 'W'] as const;
export type PowerUnit = (typeof POWER_UNITS)[number];

const DBM_PER_WATT = 30;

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
  return {
    dBm: powerDbw + DBM_PER_WATT,
    dBW: powerDbw,
    W: 10 ** (powerDbw / 10),
  }[toUnit];
}

/** Two decimals, or more where watts need them for three significant digits. */
export function countPowerDecimals(value: number, unit: PowerUnit): number {
  if (unit !== 'W') return 2;
  return clampToRange(2 - Math.floor(Math.log10(value)), { min: 2, max: 20 });
}

export function describePower(value: number, unit: PowerUnit): Quantity {
  return {
    figure: formatTrimmed(value, countPowerDecimals(value, unit)),
    unit,
  };
}
