import {
  computeEarthBulgeM,
  computeFresnelRadiusM,
  computeWavelengthM,
  type PathClass,
  type ProfileSample,
} from '@ridgelink/protocol';

import type { RadioPath } from '../propagation/model';
import { roundToDecimals } from '../round';

/** A client's height advice multiplies the rounding error of a sample beside an antenna by up to 4,000. */
const ALTITUDE_DECIMAL_COUNT = 4;

/** The profile as sent, rounded. Classify this one, so that clients reach the same class. */
export function createProfileSamples(
  { profile, txHeightM, rxHeightM }: Omit<RadioPath, 'centreLatDeg'>,
  freqMHz: number
): ProfileSample[] {
  const { elevationsM, distanceM } = profile;
  const intervalCount = elevationsM.length - 1;
  const txAltitudeM = elevationsM[0]! + txHeightM;
  const rxAltitudeM = elevationsM[intervalCount]! + rxHeightM;
  const wavelengthM = computeWavelengthM(freqMHz);

  return Array.from(elevationsM, (terrainM, index) => {
    const fraction = index / intervalCount;
    const txDistanceM = distanceM * fraction;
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
  return samples.find(({ terrainM, losM }) => terrainM > losM)?.dM ?? null;
}

export function classifyPath(samples: readonly ProfileSample[]): PathClass {
  if (findFirstObstructionM(samples) === null) return 'los';
  const hull = computeLowerHull(samples);
  let edgeIndex = 0;
  const isBelowHull = samples.some(({ dM, losM }) => {
    while (hull[edgeIndex + 1]!.dM < dM) edgeIndex++;
    return (
      losM < interpolateTerrainM(hull[edgeIndex]!, hull[edgeIndex + 1]!, dM)
    );
  });
  return isBelowHull ? 'horizon' : 'terrain';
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
