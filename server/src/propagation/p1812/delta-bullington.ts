import { computeWavelengthM, METERS_PER_KILOMETER } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import {
  computeFlatBullingtonNu,
  createFlatGroundRay,
} from '../physics/flat-ground';
import {
  computeCorrectionWeight,
  computeKnifeEdgeLossDb,
} from '../physics/knife-edge';
import { buildSmoothPath, type SmoothSurface } from '../physics/smooth-surface';
import {
  computeSphericalEarthLossDb,
  type GroundShare,
} from '../physics/spherical-earth';
import { findHorizons } from './horizons';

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
 *
 * @param knownEdgeNu Saves the search for the profile's edge, if the caller has made it on this earth.
 */
export function computeDeltaBullingtonDb(
  { cluttered, surface, groundShares, freqMHz }: DiffractionPath,
  earthRadiusM: number,
  knownEdgeNu?: number
): number {
  const wavelengthM = computeWavelengthM(freqMHz);
  const actualDb = computeBullingtonDb(
    knownEdgeNu ?? findHorizons(cluttered, earthRadiusM, wavelengthM).edgeNu,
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

/** Equations 20 and 21. */
function computeBullingtonDb(nu: number, distanceM: number): number {
  const edgeDb = computeKnifeEdgeLossDb(nu);
  const correctionDb = 10 + (0.02 * distanceM) / METERS_PER_KILOMETER;
  return edgeDb + computeCorrectionWeight(edgeDb) * correctionDb;
}
