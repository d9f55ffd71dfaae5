import {
  computeEarthBulgeM,
  computeFresnelRadiusM,
  computeWavelengthM,
  type PathClass,
  type ProfileSample,
  roundToDecimals,
} from '@ridgelink/protocol';

import type { GroundPoint } from '../terrain/sampling/crest-sampler';
import type { LinkBudget } from './link-budget';

/** A client's height advice multiplies the rounding error of a sample beside an antenna by up to 4,000. */
const ALTITUDE_DECIMAL_COUNT = 4;

/** The profile as sent, rounded. Classify this one, so that clients reach the same class. */
export function createProfileSamples(
  ground: readonly GroundPoint[],
  { txHeightM, rxHeightM }: Pick<LinkBudget, 'txHeightM' | 'rxHeightM'>,
  freqMHz: number
): ProfileSample[] {
  const distanceM = ground.at(-1)!.dM;
  const txAltitudeM = ground[0]!.terrainM + txHeightM;
  const rxAltitudeM = ground.at(-1)!.terrainM + rxHeightM;
  const wavelengthM = computeWavelengthM(freqMHz);

  return ground.map(({ dM: txDistanceM, terrainM }) => {
    const fraction = txDistanceM / distanceM;
    const rxDistanceM = distanceM - txDistanceM;
    const losM =
      txAltitudeM * (1 - fraction) +
      rxAltitudeM * fraction -
      computeEarthBulgeM(txDistanceM, rxDistanceM);
    return {
      dM: roundToDecimals(txDistanceM, 3),
      terrainM: roundToDecimals(terrainM, ALTITUDE_DECIMAL_COUNT),
      losM: roundToDecimals(losM, ALTITUDE_DECIMAL_COUNT),
      // Significant digits, because the radius is under a centimetre on short paths at 100 GHz.
      fresnelM: Number(
        computeFresnelRadiusM(
          wavelengthM,
          txDistanceM,
          rxDistanceM
        ).toPrecision(5)
      ),
    };
  });
}

export function findFirstObstructionM(
  samples: readonly ProfileSample[]
): number | null {
  return samples.find((sample) => computeIntrusionM(sample) > 0)?.dM ?? null;
}

export function classifyPath(samples: readonly ProfileSample[]): PathClass {
  if (findFirstObstructionM(samples) === null) return 'los';
  return isBulgeDominant(samples) && isRayBelowHull(samples)
    ? 'horizon'
    : 'terrain';
}

/** The height of the ground, or of an obstacle on it, above the ray. */
function computeIntrusionM({
  terrainM,
  obstacleM,
  losM,
}: ProfileSample): number {
  return terrainM + (obstacleM ?? 0) - losM;
}

/** Whether the earth's bulge makes up at least half of the largest intrusion. */
function isBulgeDominant(samples: readonly ProfileSample[]): boolean {
  const worst = samples.reduce((highest, sample) =>
    computeIntrusionM(sample) > computeIntrusionM(highest) ? sample : highest
  );
  const bulgeM = computeEarthBulgeM(worst.dM, samples.at(-1)!.dM - worst.dM);
  return bulgeM >= computeIntrusionM(worst) / 2;
}

/** Whether the ray would still be blocked with every hill levelled. */
function isRayBelowHull(samples: readonly ProfileSample[]): boolean {
  const hull = computeLowerHull(samples);
  let edgeIndex = 0;
  return samples.some(({ dM, losM }) => {
    while (hull[edgeIndex + 1]!.dM < dM) edgeIndex++;
    return (
      losM < interpolateTerrainM(hull[edgeIndex]!, hull[edgeIndex + 1]!, dM)
    );
  });
}

/** The vertices of the terrain's lower convex hull, by Andrew's monotone chain. */
function computeLowerHull(samples: readonly ProfileSample[]): ProfileSample[] {
  const hull: ProfileSample[] = [];
  for (const sample of samples) {
    while (hull.length >= 2) {
      const last = hull.at(-1)!;
      const chordM = interpolateTerrainM(hull.at(-2)!, sample, last.dM);
      if (last.terrainM < chordM) break;
      hull.pop();
    }
    hull.push(sample);
  }
  return hull;
}

/** Exact at both ends, so that an antenna on the ground is never below the hull. */
function interpolateTerrainM(
  start: ProfileSample,
  end: ProfileSample,
  dM: number
): number {
  if (dM === end.dM) return end.terrainM;
  const fraction = (dM - start.dM) / (end.dM - start.dM);
  return start.terrainM + (end.terrainM - start.terrainM) * fraction;
}
