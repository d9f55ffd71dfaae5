import { clampToRange } from '@ridgelink/protocol';

import type { PreparedProfile } from '../profile/prepared-profile';
import { RevisionTracker } from '../profile/revision-tracker';
import { InterdecileRangeMeter } from './interdecile-range';

/** The number of resampled points in each outer decile. */
const DECILE_SIZE = { min: 4, max: 25 };

/** Paths share Δh only if their ends differ by less than this fraction of their length. */
const MAX_SHARED_SHIFT = 0.05;

/** The fraction of Δh that appears over a path of length `distanceM` (ERL equation 3). */
export function computeIrregularityFraction(distanceM: number): number {
  return 1 - 0.8 * Math.exp(-distanceM / 50_000);
}

/** σh, the RMS terrain deviation within the first Fresnel zone (ERL equation 3.6a). */
export function computeRmsDeviationM(
  irregularityM: number,
  distanceM: number
): number {
  const interdecileM = irregularityM * computeIrregularityFraction(distanceM);
  const fourthRoot = Math.sqrt(Math.sqrt(interdecileM));
  return 0.78 * interdecileM * Math.exp(-fourthRoot / 2);
}

/** Δh, from the interdecile range of the detrended terrain between `startM` and `endM`. */
export type IrregularityFunction = (
  profile: PreparedProfile,
  startM: number,
  endM: number
) => number;

/** Δh changes slowly along a radial, and is over a third of ITM's work, so adjacent cells of a sweep share it. */
export function createIrregularityFunction(): IrregularityFunction {
  const measureIrregularityM = createExactIrregularityFunction();
  const tracker = new RevisionTracker();
  const last = { startM: NaN, endM: NaN, irregularityM: NaN };
  return (profile, startM, endM) => {
    const shiftM = Math.abs(startM - last.startM) + Math.abs(endM - last.endM);
    const toleranceM = Math.min(
      profile.statisticsToleranceM,
      MAX_SHARED_SHIFT * (endM - startM)
    );
    if (tracker.detectChange(profile) || shiftM >= toleranceM) {
      last.startM = startM;
      last.endM = endM;
      last.irregularityM = measureIrregularityM(profile, startM, endM);
    }
    return last.irregularityM;
  };
}

function createExactIrregularityFunction(): IrregularityFunction {
  const meter = new InterdecileRangeMeter(10 * DECILE_SIZE.max);
  return ({ elevationsM, spacingM }, startM, endM) => {
    const startPosition = startM / spacingM;
    const intervalCount = endM / spacingM - startPosition;
    if (intervalCount < 2) return 0;

    const decileSize = clampToRange(
      Math.trunc(0.1 * (intervalCount + 8)),
      DECILE_SIZE
    );
    const count = 10 * decileSize - 5;
    const step = intervalCount / (count - 1);
    const rangeM = meter.measureRangeM(
      elevationsM,
      startPosition,
      step,
      count,
      decileSize
    );
    return rangeM / computeIrregularityFraction(endM - startM);
  };
}
