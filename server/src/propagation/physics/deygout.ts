import {
  computeFresnelRadiusM,
  EFFECTIVE_EARTH_RADIUS_M,
} from '@ridgelink/protocol';

import {
  CLEAR_NU,
  computeCorrectionWeight,
  computeKnifeEdgeLossDb,
  convertRankToNu,
  findMainEdge,
} from './knife-edge';
import type { SampledPath } from './sampled-path';

/** A valley of smaller mean depth is within the error of elevation data, and does not separate two edges. */
const MIN_VALLEY_DEPTH_M = 3;

/** The further mean depth that separates two edges fully is the larger of these. */
const SEPARATING_DEPTH_M = 15;
const SEPARATING_DEPTH_FRESNEL_RADII = 0.6;

/** Keeps rounding error on even ground from passing as a crest. */
const MIN_CREST_HEIGHT_M = 0.01;

/** Diffraction loss of the main edge alone. */
export function computeSingleEdgeLossDb(
  path: SampledPath,
  wavelengthM: number
): number {
  const { nu } = findMainEdge(path, EFFECTIVE_EARTH_RADIUS_M, wavelengthM);
  return computeKnifeEdgeLossDb(nu);
}

/**
 * Deygout's construction limited to three edges: the main edge, and the worst edge between its top
 * and each antenna. The side edges fade in with the main edge's loss, so a clear path has none.
 */
export function computeDeygoutLossDb(
  path: SampledPath,
  wavelengthM: number
): number {
  const { index, nu } = findMainEdge(
    path,
    EFFECTIVE_EARTH_RADIUS_M,
    wavelengthM
  );
  const mainDb = computeKnifeEdgeLossDb(nu);
  if (mainDb === 0) return 0;
  const sideDb =
    computeSideEdgeLossDb(path, index, 'tx', wavelengthM) +
    computeSideEdgeLossDb(path, index, 'rx', wavelengthM);
  return mainDb + computeCorrectionWeight(mainDb) * sideDb;
}

/**
 * The loss of the worst edge between the top of the main edge and one antenna.
 * A side edge is a crest that a valley separates from the main edge. Without that condition the
 * neighbouring samples of one ridge would each add a grazing loss.
 */
function computeSideEdgeLossDb(
  path: SampledPath,
  mainIndex: number,
  side: 'tx' | 'rx',
  wavelengthM: number
): number {
  const { distancesM, elevationsM } = path;
  const endIndex = side === 'tx' ? 0 : distancesM.length - 1;
  const step = side === 'tx' ? -1 : 1;
  const antennaAltitudeM = side === 'tx' ? path.txAltitudeM : path.rxAltitudeM;
  const mainDistanceM = distancesM[mainIndex]!;
  const mainElevationM = elevationsM[mainIndex]!;
  const lengthM = Math.abs(distancesM[endIndex]! - mainDistanceM);
  const raySlope = (antennaAltitudeM - mainElevationM) / lengthM;
  const halfCurvaturePerM = 1 / (2 * EFFECTIVE_EARTH_RADIUS_M);

  let maxLossDb = 0;
  // Only an edge above this rank can raise `maxLossDb`. It starts at the rank of `CLEAR_NU`.
  let minRank = (-(CLEAR_NU ** 2) * wavelengthM) / (2 * lengthM);
  let heightSumM = 0;
  for (let index = mainIndex + step; index !== endIndex; index += step) {
    const offsetM = Math.abs(distancesM[index]! - mainDistanceM);
    const product = offsetM * (lengthM - offsetM);
    const rayAltitudeM =
      mainElevationM + offsetM * raySlope - product * halfCurvaturePerM;
    const heightM = elevationsM[index]! - rayAltitudeM;
    const signedSquare = heightM * Math.abs(heightM);
    if (signedSquare > minRank * product && isCrest(elevationsM, index)) {
      // The mean height of the chord from the main edge to this crest, less that of the terrain.
      const meanHeightM =
        (heightSumM + heightM / 2) / Math.abs(index - mainIndex);
      const valleyDepthM = heightM / 2 - meanHeightM;
      if (valleyDepthM > MIN_VALLEY_DEPTH_M) {
        const rank = signedSquare / product;
        const nu = convertRankToNu(rank, lengthM, wavelengthM);
        const separation = computeSeparation(
          valleyDepthM,
          offsetM,
          wavelengthM
        );
        maxLossDb = Math.max(
          maxLossDb,
          separation * computeKnifeEdgeLossDb(nu)
        );
        if (separation === 1) minRank = rank;
      }
    }
    heightSumM += heightM;
  }
  return maxLossDb;
}

/**
 * From 0 for two crests of one ridge to 1 for two separate edges. A step instead of this ramp would
 * draw radial streaks on a coverage map.
 */
function computeSeparation(
  valleyDepthM: number,
  valleyWidthM: number,
  wavelengthM: number
): number {
  const fresnelRadiusM = computeFresnelRadiusM(
    wavelengthM,
    valleyWidthM / 2,
    valleyWidthM / 2
  );
  const separatingDepthM = Math.max(
    SEPARATING_DEPTH_M,
    SEPARATING_DEPTH_FRESNEL_RADII * fresnelRadiusM
  );
  return Math.min((valleyDepthM - MIN_VALLEY_DEPTH_M) / separatingDepthM, 1);
}

/** Whether the sample at `index` stands above the chord between its neighbours. */
function isCrest(elevationsM: Float64Array, index: number): boolean {
  const chordM = (elevationsM[index - 1]! + elevationsM[index + 1]!) / 2;
  return elevationsM[index]! - chordM > MIN_CREST_HEIGHT_M;
}
