import { METERS_PER_KILOMETER } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { findMainEdge } from '../physics/knife-edge';
import { measureObstruction, type Obstruction } from '../physics/obstruction';
import { computeRaySlopes } from '../physics/ray-angles';
import {
  buildSmoothPath,
  computeDiffractionSurface,
  fitSmoothSurface,
  limitToGround,
  type SmoothSurface,
} from '../physics/smooth-surface';

export interface P1812Terminal {
  readonly horizonAngleMrad: number;
  readonly horizonDistanceKm: number;
  /** The effective height for the ducting model (equation 92). */
  readonly ductingHeightM: number;
}

export interface ProfileAnalysis {
  readonly distanceKm: number;
  readonly earthRadiusKm: number;
  readonly tx: P1812Terminal;
  readonly rx: P1812Terminal;
  /** θ (equation 82). */
  readonly angularDistanceMrad: number;
  readonly diffractionSurface: SmoothSurface;
  /** hm (equation 93). */
  readonly roughnessM: number;
}

/** The path parameters of Attachment 1, over bare ground and the median effective earth. */
export function analyzeProfile(
  path: RadioPath,
  earthRadiusM: number,
  wavelengthM: number
): ProfileAnalysis {
  const lengthM = path.distanceM;
  const { distancesM } = path.profile;
  const horizons = findHorizons(path, earthRadiusM, wavelengthM);
  const { txHorizonIndex, rxHorizonIndex } = horizons;
  // Equations 76 to 81.
  const { txSlope, rxSlope } = computeRaySlopes(path, horizons, earthRadiusM);
  const txAngleMrad = 1000 * Math.atan(txSlope);
  const rxAngleMrad = 1000 * Math.atan(rxSlope);

  const fitted = fitSmoothSurface(path);
  const ductingSurface = limitToGround(path, fitted);
  const ducting = buildSmoothPath(path, ductingSurface, earthRadiusM);
  return {
    distanceKm: lengthM / METERS_PER_KILOMETER,
    earthRadiusKm: earthRadiusM / METERS_PER_KILOMETER,
    tx: {
      horizonAngleMrad: txAngleMrad,
      horizonDistanceKm: distancesM[txHorizonIndex]! / METERS_PER_KILOMETER,
      ductingHeightM: ducting.txHeightM,
    },
    rx: {
      horizonAngleMrad: rxAngleMrad,
      horizonDistanceKm:
        (lengthM - distancesM[rxHorizonIndex]!) / METERS_PER_KILOMETER,
      ductingHeightM: ducting.rxHeightM,
    },
    angularDistanceMrad:
      (1000 * lengthM) / earthRadiusM + txAngleMrad + rxAngleMrad,
    diffractionSurface: computeDiffractionSurface(path, fitted),
    roughnessM: computeRoughnessM(
      path,
      ductingSurface,
      txHorizonIndex,
      rxHorizonIndex
    ),
  };
}

/** On a clear path both horizon angles follow the direct ray, and both distances end at the main edge. */
function findHorizons(
  path: RadioPath,
  earthRadiusM: number,
  wavelengthM: number
): Obstruction {
  const obstruction = measureObstruction(path, earthRadiusM);
  if (obstruction.maxHeightM > 0) return obstruction;
  const { index } = findMainEdge(path, earthRadiusM, wavelengthM);
  return {
    maxHeightM: 0,
    txSlope: 0,
    txHorizonIndex: index,
    rxSlope: 0,
    rxHorizonIndex: index,
  };
}

/** The greatest height of the terrain above `surface`, between and including the two horizons. */
function computeRoughnessM(
  path: RadioPath,
  { txElevationM, rxElevationM }: SmoothSurface,
  txHorizonIndex: number,
  rxHorizonIndex: number
): number {
  const { distancesM, elevationsM, hull } = path.profile;
  const slope = (rxElevationM - txElevationM) / path.distanceM;
  let maxM = elevationsM[txHorizonIndex]! - slope * distancesM[txHorizonIndex]!;
  // Two different horizons are vertices of the hull, and so is the highest sample between them.
  const vertexCount = hull.updateVertices(path.rxIndex);
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const index = hull.vertexIndices[vertex]!;
    if (index <= txHorizonIndex || index > rxHorizonIndex) continue;
    maxM = Math.max(maxM, elevationsM[index]! - slope * distancesM[index]!);
  }
  return maxM - txElevationM;
}
