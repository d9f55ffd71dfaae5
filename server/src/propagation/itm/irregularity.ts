import { clampToRange } from '@ridgelink/protocol';

import type { PreparedProfile } from '../profile/prepared-profile';
import { InterdecileRangeMeter } from './interdecile-range';

/** The number of resampled points in each outer decile. */
const DECILE_SIZE = { min: 4, max: 25 };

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

export function createIrregularityFunction(): IrregularityFunction {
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
