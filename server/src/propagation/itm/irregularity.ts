import { clampToRange } from '@ridgelink/protocol';

import type { TerrainProfile } from '../model';
import { getSpacingM } from '../physics/path-geometry';
import { fitLine } from './line-fit';
import { selectOrderStatistic } from './order-statistic';

/** The number of resampled points in each outer decile. */
const DECILE_SIZE = { min: 4, max: 25 };

/** Scratch buffer of `computeIrregularityM`, which is synchronous. */
const scratchM = new Float64Array(10 * DECILE_SIZE.max);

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
export function computeIrregularityM(
  profile: TerrainProfile,
  startM: number,
  endM: number
): number {
  const spacingM = getSpacingM(profile);
  const startPosition = startM / spacingM;
  const intervalCount = endM / spacingM - startPosition;
  if (intervalCount < 2) return 0;

  const decileSize = clampToRange(
    Math.trunc(0.1 * (intervalCount + 8)),
    DECILE_SIZE
  );
  const count = 10 * decileSize - 5;
  const step = intervalCount / (count - 1);
  resampleProfile(profile.elevationsM, startPosition, step, scratchM, count);
  removeSlope(scratchM, count);

  const lowerM = selectOrderStatistic(scratchM, count, decileSize - 1);
  const upperM = selectOrderStatistic(scratchM, count, count - decileSize);
  return (upperM - lowerM) / computeIrregularityFraction(endM - startM);
}

/** Fills `samplesM` by linear interpolation at the fractional indices `startPosition + i · step`, all below the last index. */
function resampleProfile(
  elevationsM: Float64Array,
  startPosition: number,
  step: number,
  samplesM: Float64Array,
  count: number
): void {
  for (let sampleIndex = 0; sampleIndex < count; sampleIndex++) {
    const position = startPosition + sampleIndex * step;
    const index = position | 0;
    const beforeM = elevationsM[index]!;
    const afterM = elevationsM[index + 1]!;
    samplesM[sampleIndex] = beforeM + (afterM - beforeM) * (position - index);
  }
}

function removeSlope(samplesM: Float64Array, count: number): void {
  const { slopeMPerSample } = fitLine(samplesM, 0, count - 1);
  for (let index = 0; index < count; index++) {
    samplesM[index]! -= slopeMPerSample * index;
  }
}
