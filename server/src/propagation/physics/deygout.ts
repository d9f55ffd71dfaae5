import {
  computeFresnelRadiusM,
  EFFECTIVE_EARTH_RADIUS_M,
} from '@ridgelink/protocol';

import {
  computeCorrectionWeight,
  computeKnifeEdgeLossDb,
  convertRankToNu,
  findMainEdge,
} from './knife-edge';
import type { SampledPath } from './sampled-path';

/** A shallower saddle is within the error of elevation data. */
const MIN_SADDLE_DEPTH_M = 10;
const MIN_SADDLE_DEPTH_FRESNEL_RADII = 0.6;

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
    computeKnifeEdgeLossDb(findSideEdgeNu(path, index, 'tx', wavelengthM)) +
    computeKnifeEdgeLossDb(findSideEdgeNu(path, index, 'rx', wavelengthM));
  return mainDb + computeCorrectionWeight(mainDb) * sideDb;
}

/**
 * The largest ν between the top of the main edge and one antenna, or −∞ when that side has no edge.
 * A side edge is a crest that a saddle separates from the main edge. Without that condition the
 * neighbouring samples of one ridge would each add a grazing loss.
 */
function findSideEdgeNu(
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

  let maxRank = -Infinity;
  // The saddle is the sample so far that lies lowest as seen from the main edge.
  let saddleSlope = Infinity;
  let saddleOffsetM = 0;
  for (let index = mainIndex + step; index !== endIndex; index += step) {
    const offsetM = Math.abs(distancesM[index]! - mainDistanceM);
    const product = offsetM * (lengthM - offsetM);
    const rayAltitudeM =
      mainElevationM + offsetM * raySlope - product * halfCurvaturePerM;
    const heightM = elevationsM[index]! - rayAltitudeM;
    const signedSquare = heightM * Math.abs(heightM);
    if (heightM < saddleSlope * offsetM) {
      saddleSlope = heightM / offsetM;
      saddleOffsetM = offsetM;
    } else if (
      signedSquare > maxRank * product &&
      isCrest(elevationsM, index)
    ) {
      const saddleDepthM = (heightM / offsetM - saddleSlope) * saddleOffsetM;
      const fresnelRadiusM = computeFresnelRadiusM(
        wavelengthM,
        saddleOffsetM,
        offsetM - saddleOffsetM
      );
      if (
        saddleDepthM > MIN_SADDLE_DEPTH_M &&
        saddleDepthM > MIN_SADDLE_DEPTH_FRESNEL_RADII * fresnelRadiusM
      ) {
        maxRank = signedSquare / product;
      }
    }
  }
  return convertRankToNu(maxRank, lengthM, wavelengthM);
}

/** Whether the sample at `index` stands above the chord between its neighbours. */
function isCrest(elevationsM: Float64Array, index: number): boolean {
  const chordM = (elevationsM[index - 1]! + elevationsM[index + 1]!) / 2;
  return elevationsM[index]! - chordM > MIN_CREST_HEIGHT_M;
}
