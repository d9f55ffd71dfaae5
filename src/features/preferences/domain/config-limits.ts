import {
  isInRange,
  LIMITS,
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type NumberRange,
} from '@ridgelink/protocol';

import { roundToDecimals } from '@/core/units/format-number';
import { convertPower, type PowerUnit } from '@/core/units/power';

function convertRange(rangeM: NumberRange, metresPerUnit: number): NumberRange {
  return {
    min: roundToDecimals(rangeM.min / metresPerUnit, 6),
    max: roundToDecimals(rangeM.max / metresPerUnit, 6),
  };
}

/** The accepted range of each stored value, for both the form and the stored format. */
export const CONFIG_LIMITS = {
  ...LIMITS,
  heightFt: convertRange(LIMITS.heightM, METRES_PER_FOOT),
  rangeMi: convertRange(LIMITS.rangeM, METRES_PER_MILE),
  cableLossDb: { min: 0, max: 60 },
  // The lower limit keeps every power representable in watts.
  powerDbm: { min: -150, max: LIMITS.powerDbm.max },
} as const satisfies Record<string, NumberRange>;

export function isValidPower(power: number, unit: PowerUnit): boolean {
  return isInRange(
    roundToDecimals(convertPower(power, unit, 'dBm'), 6),
    CONFIG_LIMITS.powerDbm
  );
}
