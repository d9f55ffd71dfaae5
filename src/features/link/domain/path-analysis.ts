import {
  computeFresnelRadiusM,
  computeWavelengthM,
  type ProfileSample,
} from '@ridgelink/protocol';

/** The fraction of the first Fresnel zone that a clear path keeps free. */
export const FRESNEL_CLEARANCE_RATIO = 0.6;

const MAX_FOREGROUND_M = 250;
const MAX_FOREGROUND_FRACTION = 0.1;

export const LINK_ENDS = ['transmitter', 'receiver'] as const;
export type LinkEnd = (typeof LINK_ENDS)[number];
export type ClearanceGoal = 'ray' | 'fresnel';

export interface PathPoint {
  readonly distanceM: number;
  readonly terrainM: number;
  readonly losM: number;
  /** `losM − terrainM`; negative where the ground is above the ray. */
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
  /** The length beside each antenna that the Fresnel figures leave out. */
  readonly foregroundM: number;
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
  const foregroundM = Math.min(
    MAX_FOREGROUND_M,
    distanceM * MAX_FOREGROUND_FRACTION
  );

  const rayRiseM = { transmitter: 0, receiver: 0 };
  const fresnelRiseM = { transmitter: 0, receiver: 0 };
  let firstIndex = -1;
  let worstIndex = -1;
  let worstClearanceM = 0;
  let leastIndex = -1;
  let leastRatio = Infinity;

  for (let index = 0; index < profile.length; index++) {
    const sample = profile[index]!;
    const { dM } = sample;
    const clearanceM = sample.losM - sample.terrainM;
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

    if (dM < foregroundM || distanceM - dM < foregroundM) continue;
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
    foregroundM,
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
  const transmitterRiseM = deficitM / (1 - pathFraction);
  const receiverRiseM = deficitM / pathFraction;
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
  return startM + ((endM - startM) * point.distanceM) / distanceM - point.losM;
}
