import {
  clampToRange,
  computeEarthBulgeM,
  computeFresnelRadiusM,
  computeWavelengthM,
  type ProfileSample,
} from '@ridgelink/protocol';

import { countForegroundSamples } from './foreground';

/** The fraction of the first Fresnel zone that a clear path keeps free. */
export const FRESNEL_CLEARANCE_RATIO = 0.6;

/** A suggested height clears by this much more, since the server rounds the samples of a profile. */
const ROUNDING_ALLOWANCE_M = 0.005;

export const LINK_ENDS = ['transmitter', 'receiver'] as const;
export type LinkEnd = (typeof LINK_ENDS)[number];
export type ClearanceGoal = 'ray' | 'fresnel';

export interface PathPoint {
  readonly distanceM: number;
  readonly terrainM: number;
  readonly losM: number;
  /** The height of an obstacle above `terrainM`, or 0. */
  readonly obstacleM: number;
  /** `losM − terrainM − obstacleM`; negative where the ray is blocked. */
  readonly clearanceM: number;
  readonly fresnelRadiusM: number;
}

/** The clearance calculation shared by the chart, the advice and the map. */
export interface PathAnalysis {
  readonly profile: readonly ProfileSample[];
  readonly distanceM: number;
  readonly wavelengthM: number;
  /** The clearance at each sample of `profile`. */
  readonly clearancesM: Float64Array;
  readonly firstObstruction: PathPoint | null;
  /** The sample with the most negative clearance. */
  readonly worstObstruction: PathPoint | null;
  /** Whether any sample has clutter or an obstacle. */
  readonly hasCover: boolean;
  /** The lowest clearance as a fraction of the Fresnel radius; null when all samples are foreground. */
  readonly leastFresnelClearance: {
    readonly point: PathPoint;
    readonly ratio: number;
  } | null;
  /** How far one antenna alone must rise to meet each goal; 0 when it is met. */
  readonly requiredRiseM: Record<ClearanceGoal, Record<LinkEnd, number>>;
}

type PathSamples = Pick<
  PathAnalysis,
  'profile' | 'distanceM' | 'wavelengthM' | 'clearancesM'
>;

function getFresnelRadiusM(
  path: PathSamples,
  { dM, fresnelM }: ProfileSample
): number {
  return (
    fresnelM ?? computeFresnelRadiusM(path.wavelengthM, dM, path.distanceM - dM)
  );
}

export function getPathPoint(path: PathSamples, index: number): PathPoint {
  const sample = path.profile[index]!;
  return {
    distanceM: sample.dM,
    terrainM: sample.terrainM,
    losM: sample.losM,
    obstacleM: sample.obstacleM ?? 0,
    clearanceM: path.clearancesM[index]!,
    fresnelRadiusM: getFresnelRadiusM(path, sample),
  };
}

/** `profile` has at least two samples, in order of distance. */
export function analyzePath(
  profile: readonly ProfileSample[],
  freqMHz: number
): PathAnalysis {
  const distanceM = profile[profile.length - 1]!.dM;
  const clearancesM = new Float64Array(profile.length);
  const path = {
    profile,
    distanceM,
    wavelengthM: computeWavelengthM(freqMHz),
    clearancesM,
  };
  const firstFresnelIndex = countForegroundSamples(profile, 'first');
  const lastFresnelIndex =
    profile.length - 1 - countForegroundSamples(profile, 'last');

  const rayRiseM = { transmitter: 0, receiver: 0 };
  const fresnelRiseM = { transmitter: 0, receiver: 0 };
  let firstIndex = -1;
  let worstIndex = -1;
  let worstClearanceM = 0;
  let leastIndex = -1;
  let leastRatio = Infinity;
  let hasCover = false;

  for (let index = 0; index < profile.length; index++) {
    const sample = profile[index]!;
    const { dM, obstacleM } = sample;
    const clearanceM = sample.losM - sample.terrainM - (obstacleM ?? 0);
    if (obstacleM || sample.clutterM) hasCover = true;
    clearancesM[index] = clearanceM;
    if (dM <= 0 || dM >= distanceM) continue;

    if (clearanceM < 0) {
      if (firstIndex < 0) firstIndex = index;
      if (clearanceM < worstClearanceM) {
        worstClearanceM = clearanceM;
        worstIndex = index;
      }
      updateRequiredRise(rayRiseM, -clearanceM, dM / distanceM);
    }

    if (index < firstFresnelIndex || index > lastFresnelIndex) continue;
    const radiusM = getFresnelRadiusM(path, sample);
    const ratio = clearanceM / radiusM;
    if (ratio < leastRatio) {
      leastRatio = ratio;
      leastIndex = index;
    }
    if (ratio < FRESNEL_CLEARANCE_RATIO) {
      updateRequiredRise(
        fresnelRiseM,
        FRESNEL_CLEARANCE_RATIO * radiusM - clearanceM,
        dM / distanceM
      );
    }
  }

  return {
    ...path,
    hasCover,
    firstObstruction: firstIndex < 0 ? null : getPathPoint(path, firstIndex),
    worstObstruction: worstIndex < 0 ? null : getPathPoint(path, worstIndex),
    leastFresnelClearance:
      leastIndex < 0
        ? null
        : { point: getPathPoint(path, leastIndex), ratio: leastRatio },
    requiredRiseM: {
      ray: rayRiseM,
      // A clear Fresnel zone needs a clear ray, also over the foreground.
      fresnel: {
        transmitter: Math.max(fresnelRiseM.transmitter, rayRiseM.transmitter),
        receiver: Math.max(fresnelRiseM.receiver, rayRiseM.receiver),
      },
    },
  };
}

/**
 * Raising one antenna rotates the ray about the other, so the rise is `deficitM` divided by the path
 * fraction from that other end.
 */
function updateRequiredRise(
  riseM: Record<LinkEnd, number>,
  deficitM: number,
  pathFraction: number
): void {
  const liftM = deficitM + ROUNDING_ALLOWANCE_M;
  const transmitterRiseM = liftM / (1 - pathFraction);
  const receiverRiseM = liftM / pathFraction;
  if (transmitterRiseM > riseM.transmitter)
    riseM.transmitter = transmitterRiseM;
  if (receiverRiseM > riseM.receiver) riseM.receiver = receiverRiseM;
}

export function isFresnelZoneBlocked({
  leastFresnelClearance,
}: PathAnalysis): boolean {
  return (
    leastFresnelClearance !== null &&
    leastFresnelClearance.ratio < FRESNEL_CLEARANCE_RATIO
  );
}

/** The index of the sample closest to `distanceM`, by binary search. */
export function findNearestIndex(
  { profile }: PathAnalysis,
  distanceM: number
): number {
  let lowIndex = 0;
  let highIndex = profile.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (profile[middleIndex]!.dM <= distanceM) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return distanceM - profile[lowIndex]!.dM <= profile[highIndex]!.dM - distanceM
    ? lowIndex
    : highIndex;
}

/** How far the chart lifts `point` to draw the ray straight: the earth's bulge, unless the server applied it. */
export function computeCurvatureLiftM(
  { profile, distanceM }: PathAnalysis,
  point: PathPoint
): number {
  const startM = profile[0]!.losM;
  const endM = profile[profile.length - 1]!.losM;
  const liftM =
    startM + ((endM - startM) * point.distanceM) / distanceM - point.losM;
  // On a steep ray, the rounding of `dM` alone exceeds the bulge.
  const bulgeM = computeEarthBulgeM(
    point.distanceM,
    distanceM - point.distanceM
  );
  return clampToRange(liftM, { min: 0, max: bulgeM });
}

/** How far the ray rises at `atM` when one antenna rises by `riseM`. */
function computeRayRiseM(
  { distanceM }: PathAnalysis,
  atM: number,
  end: LinkEnd,
  riseM: number
): number {
  const fraction = atM / distanceM;
  return riseM * (end === 'transmitter' ? 1 - fraction : fraction);
}

/** `point` after one antenna has risen by `riseM`. */
export function raisePoint(
  analysis: PathAnalysis,
  point: PathPoint,
  end: LinkEnd,
  riseM: number
): PathPoint {
  const rayRiseM = computeRayRiseM(analysis, point.distanceM, end, riseM);
  return {
    ...point,
    losM: point.losM + rayRiseM,
    clearanceM: point.clearanceM + rayRiseM,
  };
}

/** The least clearance outside the foregrounds after one antenna has risen by `riseM`, or the worst obstruction anywhere. */
export function computeLeastClearanceM(
  analysis: PathAnalysis,
  end: LinkEnd,
  riseM: number
): number {
  const { profile, clearancesM } = analysis;
  const firstIndex = countForegroundSamples(profile, 'first');
  const lastIndex =
    profile.length - 1 - countForegroundSamples(profile, 'last');
  const hasOnlyForeground = firstIndex > lastIndex;
  return profile.reduce((leastM, { dM }, index) => {
    const clearanceM =
      clearancesM[index]! + computeRayRiseM(analysis, dM, end, riseM);
    const isCounted =
      hasOnlyForeground ||
      clearanceM < 0 ||
      (index >= firstIndex && index <= lastIndex);
    return isCounted ? Math.min(leastM, clearanceM) : leastM;
  }, Infinity);
}
