import { isInRange, LIMITS } from '@ridgelink/protocol';

import {
  type AntennaHeight,
  LENGTH_UNITS,
  type LengthSystem,
} from '@/core/units/length';

import type { LinkResult } from './link-result';
import type { ClearanceGoal, LinkEnd } from './path-analysis';

/** The next whole foot or metre above the height that meets `goal`; null when that exceeds the height limit. */
export function suggestAntennaHeight(
  result: LinkResult,
  end: LinkEnd,
  goal: ClearanceGoal,
  system: LengthSystem
): AntennaHeight | null {
  const { heightM: currentM, heightRef } = result.plan[end];
  const requiredM = currentM + result.analysis.requiredRiseM[goal][end];
  const stepM = LENGTH_UNITS[system].short.metres;
  const heightM = (Math.floor(requiredM / stepM) + 1) * stepM;
  return isInRange(heightM, LIMITS.heightM) ? { heightM, heightRef } : null;
}
