// Diffraction over a smooth sphere, the method of ITU-R P.526. Equation numbers are those of its
// restatement in P.1812, sections 4.3.2 and 4.3.3.

import {
  computeFresnelRadiusM,
  computeWavelengthM,
  METERS_PER_KILOMETER,
} from '@ridgelink/protocol';

import { computeMagnitude } from './complex';
import { computeSurfaceImpedance, type GroundWave } from './ground';
import { raiseToPower } from './power';
import type { SmoothPath } from './smooth-surface';

/** The antenna heights that the models built on this method accept. It is singular at a height of 0. */
export const SPHERICAL_EARTH_HEIGHTS_M = { min: 0.5, max: Infinity };

/** The clearance, in Fresnel radii, at which the loss reaches 0 (equation 25). */
const REQUIRED_CLEARANCE = 17.456 / Math.sqrt(1000);

/** One kind of ground and its share of the path. */
export interface GroundShare {
  readonly impedanceMagnitude: number;
  readonly fraction: number;
}

/** The point of specular reflection, where the ray is closest to the sphere. */
interface ReflectionPoint {
  readonly txDistanceM: number;
  readonly rxDistanceM: number;
  /** Above the tangent plane at the point. */
  readonly txHeightM: number;
  readonly rxHeightM: number;
}

export function computeImpedanceMagnitude(wave: GroundWave): number {
  return computeMagnitude(computeSurfaceImpedance(wave));
}

/** Equation 24. Returns null when the antennas are beyond each other's horizon (equation 22). */
export function findReflectionPoint(path: SmoothPath): ReflectionPoint | null {
  const { lengthM, txHeightM, rxHeightM, earthRadiusM } = path;
  if (computeGrazingRadiusM(path) >= earthRadiusM) return null;

  const heightSumM = txHeightM + rxHeightM;
  // The Recommendation's c, m and b.
  const heightAsymmetry = (txHeightM - rxHeightM) / heightSumM;
  const bulgeRatio = lengthM ** 2 / (4 * earthRadiusM * heightSumM);
  const root = Math.sqrt((3 * bulgeRatio) / (bulgeRatio + 1));
  const angleRad = Math.acos((1.5 * heightAsymmetry * root) / (bulgeRatio + 1));
  const midpointOffset = (2 / root) * Math.cos((Math.PI + angleRad) / 3);
  const txDistanceM = (lengthM * (1 + midpointOffset)) / 2;
  const rxDistanceM = lengthM - txDistanceM;
  return {
    txDistanceM,
    rxDistanceM,
    txHeightM: txHeightM - txDistanceM ** 2 / (2 * earthRadiusM),
    rxHeightM: rxHeightM - rxDistanceM ** 2 / (2 * earthRadiusM),
  };
}

/** Ldsph (equations 23 to 27). It is negative on some short paths over conductive ground. */
export function computeSphericalEarthLossDb(
  path: SmoothPath,
  freqMHz: number,
  groundShares: readonly GroundShare[]
): number {
  const point = findReflectionPoint(path);
  if (point === null) {
    return computeMixedFirstTermDb(
      path,
      path.earthRadiusM,
      freqMHz,
      groundShares
    );
  }
  const { txDistanceM, rxDistanceM } = point;
  const clearanceM =
    (point.txHeightM * rxDistanceM + point.rxHeightM * txDistanceM) /
    path.lengthM;
  const requiredM =
    REQUIRED_CLEARANCE *
    computeFresnelRadiusM(
      computeWavelengthM(freqMHz),
      txDistanceM,
      rxDistanceM
    );
  if (clearanceM > requiredM) return 0;

  const grazingRadiusM = computeGrazingRadiusM(path);
  const grazingDb = computeMixedFirstTermDb(
    path,
    grazingRadiusM,
    freqMHz,
    groundShares
  );
  return (1 - clearanceM / requiredM) * Math.max(grazingDb, 0);
}

/** The earth radius at which the ray would graze the surface (equation 26). */
function computeGrazingRadiusM(path: SmoothPath): number {
  const rootSum = Math.sqrt(path.txHeightM) + Math.sqrt(path.rxHeightM);
  return (path.lengthM / rootSum) ** 2 / 2;
}

/** Equation 28. */
function computeMixedFirstTermDb(
  path: SmoothPath,
  radiusM: number,
  freqMHz: number,
  groundShares: readonly GroundShare[]
): number {
  let lossDb = 0;
  for (const { impedanceMagnitude, fraction } of groundShares) {
    if (fraction === 0) continue;
    lossDb +=
      fraction * computeFirstTermDb(path, radiusM, freqMHz, impedanceMagnitude);
  }
  return lossDb;
}

/** The first term of the residue series (equations 29 to 36). */
function computeFirstTermDb(
  path: SmoothPath,
  radiusM: number,
  freqMHz: number,
  impedanceMagnitude: number
): number {
  const freqGHz = freqMHz / 1000;
  const radiusKm = radiusM / METERS_PER_KILOMETER;
  const lengthKm = path.lengthM / METERS_PER_KILOMETER;
  const cubeRoot = Math.cbrt(radiusKm * freqGHz);
  const admittance = 0.036 / (cubeRoot * impedanceMagnitude);
  const square = admittance ** 2;
  const beta =
    (1 + 1.6 * square + 0.67 * square ** 2) /
    (1 + 4.5 * square + 1.53 * square ** 2);

  const normalizedDistance = (21.88 * beta * cubeRoot * lengthKm) / radiusKm;
  const heightScalePerM = (0.9575 * beta ** 2 * freqGHz) / cubeRoot;
  const minGainDb = 2 + 20 * Math.log10(admittance);
  return (
    -computeDistanceTermDb(normalizedDistance) -
    Math.max(computeHeightGainDb(heightScalePerM * path.txHeightM), minGainDb) -
    Math.max(computeHeightGainDb(heightScalePerM * path.rxHeightM), minGainDb)
  );
}

/** F(X) (equation 33). */
function computeDistanceTermDb(normalizedDistance: number): number {
  return normalizedDistance >= 1.6
    ? 11 + 10 * Math.log10(normalizedDistance) - 17.6 * normalizedDistance
    : -20 * Math.log10(normalizedDistance) -
        5.6488 * raiseToPower(normalizedDistance, 1.425);
}

/** G(Y) (equation 34), where `scaledHeight` is β·Y. */
function computeHeightGainDb(scaledHeight: number): number {
  return scaledHeight > 2
    ? 17.6 * Math.sqrt(scaledHeight - 1.1) -
        5 * Math.log10(scaledHeight - 1.1) -
        8
    : 20 *
        Math.log10(
          scaledHeight + 0.1 * scaledHeight * scaledHeight * scaledHeight
        );
}
