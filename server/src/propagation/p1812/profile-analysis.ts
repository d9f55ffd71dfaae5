import { METRES_PER_KILOMETRE } from '@ridgelink/protocol';

import { findMainEdge } from '../physics/knife-edge';
import { measureObstruction, type Obstruction } from '../physics/obstruction';
import { getPathLengthM, type SampledPath } from '../physics/sampled-path';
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
export function analyseProfile(
  path: SampledPath,
  earthRadiusM: number,
  wavelengthM: number
): ProfileAnalysis {
  const lengthM = getPathLengthM(path);
  const { txSlope, txHorizonIndex, rxSlope, rxHorizonIndex } = findHorizons(
    path,
    earthRadiusM,
    wavelengthM
  );
  // Equations 76 to 81, with each horizon's slope measured from the direct ray.
  const raySlope = (path.rxAltitudeM - path.txAltitudeM) / lengthM;
  const dip = lengthM / (2 * earthRadiusM);
  const txAngleMrad = 1000 * Math.atan(txSlope + raySlope - dip);
  const rxAngleMrad = 1000 * Math.atan(rxSlope - raySlope - dip);

  const fitted = fitSmoothSurface(path);
  const ductingSurface = limitToGround(path, fitted);
  const ducting = buildSmoothPath(path, ductingSurface, earthRadiusM);
  return {
    distanceKm: lengthM / METRES_PER_KILOMETRE,
    earthRadiusKm: earthRadiusM / METRES_PER_KILOMETRE,
    tx: {
      horizonAngleMrad: txAngleMrad,
      horizonDistanceKm:
        path.distancesM[txHorizonIndex]! / METRES_PER_KILOMETRE,
      ductingHeightM: ducting.txHeightM,
    },
    rx: {
      horizonAngleMrad: rxAngleMrad,
      horizonDistanceKm:
        (lengthM - path.distancesM[rxHorizonIndex]!) / METRES_PER_KILOMETRE,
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
  path: SampledPath,
  earthRadiusM: number,
  wavelengthM: number
): Obstruction {
  const obstruction = measureObstruction(path, earthRadiusM);
  if (obstruction.maxHeightM > 0) return obstruction;
  const { index } = findMainEdge(path, earthRadiusM, wavelengthM);
  return {
    maxHeightM: obstruction.maxHeightM,
    txSlope: 0,
    txHorizonIndex: index,
    rxSlope: 0,
    rxHorizonIndex: index,
  };
}

/** The greatest height of the terrain above `surface`, between and including the two horizons. */
function computeRoughnessM(
  path: SampledPath,
  { txElevationM, rxElevationM }: SmoothSurface,
  txHorizonIndex: number,
  rxHorizonIndex: number
): number {
  const { distancesM, elevationsM } = path;
  const slope = (rxElevationM - txElevationM) / getPathLengthM(path);
  let roughnessM = -Infinity;
  for (let index = txHorizonIndex; index <= rxHorizonIndex; index++) {
    const heightM =
      elevationsM[index]! - txElevationM - slope * distancesM[index]!;
    if (heightM > roughnessM) roughnessM = heightM;
  }
  return roughnessM;
}
