import {
  clampToRange,
  isInRange,
  LIMITS,
  type NumberRange,
  roundToDecimals,
} from '@ridgelink/protocol';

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
  const stepM = LENGTH_UNITS[system].short.meters;
  const heightM = (Math.floor(requiredM / stepM) + 1) * stepM;
  return isInRange(heightM, LIMITS.heightM) ? { heightM, heightRef } : null;
}

/** How far one antenna can move: down to the ground, and up to the height limit. */
export function getRiseRangeM(
  { plan, analysis }: LinkResult,
  end: LinkEnd
): NumberRange {
  const { losM, terrainM } = analysis.profile.at(
    end === 'transmitter' ? 0 : -1
  )!;
  const { heightM } = plan[end];
  return {
    min: -Math.min(losM - terrainM, heightM),
    max: LIMITS.heightM.max - heightM,
  };
}

/** The height after a rise of `riseM`, rounded up to a whole foot or metre so that it keeps its clearance. */
export function roundRaisedHeightM(
  { plan }: LinkResult,
  end: LinkEnd,
  riseM: number,
  system: LengthSystem
): number {
  const stepM = LENGTH_UNITS[system].short.meters;
  const stepCount = Math.ceil(
    roundToDecimals((plan[end].heightM + riseM) / stepM, 6)
  );
  return clampToRange(stepCount * stepM, LIMITS.heightM);
}
