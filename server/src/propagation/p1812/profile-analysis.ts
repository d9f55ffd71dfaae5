import { METERS_PER_KILOMETER } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { computeRaySlopes } from '../physics/ray-angles';
import {
  buildSmoothPath,
  computeDiffractionSurface,
  fitSmoothSurface,
  limitToGround,
  type SmoothSurface,
} from '../physics/smooth-surface';
import { findHorizons } from './horizons';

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
  /** ν of the edge that stands for the bare ground in Bullington's construction. */
  readonly edgeNu: number;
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
  const {
    obstruction,
    txIndex: txHorizonIndex,
    rxIndex: rxHorizonIndex,
  } = horizons;
  // Equations 76 to 81.
  const { txSlope, rxSlope } = computeRaySlopes(
    path,
    obstruction,
    earthRadiusM
  );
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
    edgeNu: horizons.edgeNu,
    diffractionSurface: computeDiffractionSurface(path, fitted),
    roughnessM: computeRoughnessM(
      path,
      ductingSurface,
      txHorizonIndex,
      rxHorizonIndex
    ),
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
