import { computeWavelengthM, METERS_PER_KILOMETER } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import {
  computeFlatBullingtonNu,
  createFlatGroundRay,
} from '../physics/flat-ground';
import {
  computeBullingtonNu,
  computeCorrectionWeight,
  computeKnifeEdgeLossDb,
  findMainEdge,
} from '../physics/knife-edge';
import { measureObstruction } from '../physics/obstruction';
import { buildSmoothPath, type SmoothSurface } from '../physics/smooth-surface';
import {
  computeSphericalEarthLossDb,
  type GroundShare,
} from '../physics/spherical-earth';

export interface DiffractionPath {
  /** The profile with its clutter. */
  readonly cluttered: RadioPath;
  readonly surface: SmoothSurface;
  readonly groundShares: readonly GroundShare[];
  readonly freqMHz: number;
}

/**
 * Equation 39: the Bullington loss of the real profile, plus what the Bullington construction
 * misses of the spherical-earth loss over the equivalent smooth one.
 */
export function computeDeltaBullingtonDb(
  { cluttered, surface, groundShares, freqMHz }: DiffractionPath,
  earthRadiusM: number
): number {
  const wavelengthM = computeWavelengthM(freqMHz);
  const actualDb = computeBullingtonDb(
    computeTerrainNu(cluttered, earthRadiusM, wavelengthM),
    cluttered.distanceM
  );
  const smooth = buildSmoothPath(cluttered, surface, earthRadiusM);
  const sphericalDb = computeSphericalEarthLossDb(
    smooth,
    freqMHz,
    groundShares
  );
  if (sphericalDb <= 0) return actualDb;

  const flatRay = createFlatGroundRay(
    cluttered,
    smooth.txHeightM,
    smooth.rxHeightM,
    earthRadiusM
  );
  const flatDb = computeBullingtonDb(
    computeFlatBullingtonNu(flatRay, wavelengthM),
    cluttered.distanceM
  );
  return actualDb + Math.max(sphericalDb - flatDb, 0);
}

/** Equations 13 to 19: the main edge of a clear path, and the Bullington edge of an obstructed one. */
function computeTerrainNu(
  path: RadioPath,
  earthRadiusM: number,
  wavelengthM: number
): number {
  const { maxHeightM, txSlope, rxSlope } = measureObstruction(
    path,
    earthRadiusM
  );
  return maxHeightM === 0
    ? findMainEdge(path, earthRadiusM, wavelengthM).nu
    : computeBullingtonNu(txSlope, rxSlope, path.distanceM, wavelengthM);
}

/** Equations 20 and 21. */
function computeBullingtonDb(nu: number, distanceM: number): number {
  const edgeDb = computeKnifeEdgeLossDb(nu);
  const correctionDb = 10 + (0.02 * distanceM) / METERS_PER_KILOMETER;
  return edgeDb + computeCorrectionWeight(edgeDb) * correctionDb;
}
