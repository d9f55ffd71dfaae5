import { getPathLengthM, type SampledPath } from './sampled-path';

/** The ν below which an edge costs nothing. It is a clearance of 0.55 Fresnel radii. */
export const CLEAR_NU = -0.78;
export const GRAZING_LOSS_DB = 6;

interface Edge {
  readonly index: number;
  /** The diffraction parameter ν: √2 times the edge's height above the ray, in Fresnel radii. */
  readonly nu: number;
}

/** J(ν), the loss of one knife edge (ITU-R P.526, and P.1812 equation 12). */
export function computeKnifeEdgeLossDb(nu: number): number {
  if (nu <= CLEAR_NU) return 0;
  return 6.9 + 20 * Math.log10(Math.sqrt((nu - 0.1) ** 2 + 1) + nu - 0.1);
}

/** `1 − exp(−J/6)`, which fades a correction in as the main edge's loss J grows from 0. */
export function computeCorrectionWeight(edgeLossDb: number): number {
  return 1 - Math.exp(-edgeLossDb / GRAZING_LOSS_DB);
}

/**
 * ν for the rank `h·|h| / (d1·d2)` of an edge of height h. The rank orders the edges of a path as
 * ν does, and needs no square root for each sample.
 */
export function convertRankToNu(
  rank: number,
  lengthM: number,
  wavelengthM: number
): number {
  return (
    Math.sign(rank) * Math.sqrt((2 * Math.abs(rank) * lengthM) / wavelengthM)
  );
}

/** The sample between the antennas with the largest ν (P.1812 equation 15). */
export function findMainEdge(
  path: SampledPath,
  earthRadiusM: number,
  wavelengthM: number
): Edge {
  const { distancesM, elevationsM, txAltitudeM } = path;
  const lengthM = getPathLengthM(path);
  const raySlope = (path.rxAltitudeM - txAltitudeM) / lengthM;
  const halfCurvaturePerM = 1 / (2 * earthRadiusM);

  let maxRank = -Infinity;
  let edgeIndex = 0;
  for (let index = 1; index < distancesM.length - 1; index++) {
    const fromTxM = distancesM[index]!;
    const product = fromTxM * (lengthM - fromTxM);
    const rayAltitudeM =
      txAltitudeM + fromTxM * raySlope - product * halfCurvaturePerM;
    const heightM = elevationsM[index]! - rayAltitudeM;
    const signedSquare = heightM * Math.abs(heightM);
    if (signedSquare >= maxRank * product) {
      maxRank = signedSquare / product;
      edgeIndex = index;
    }
  }
  return {
    index: edgeIndex,
    nu: convertRankToNu(maxRank, lengthM, wavelengthM),
  };
}
