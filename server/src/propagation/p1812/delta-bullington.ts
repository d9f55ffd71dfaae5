import { computeWavelengthM, METRES_PER_KILOMETRE } from '@ridgelink/protocol';

import {
  computeCorrectionWeight,
  computeKnifeEdgeLossDb,
  findMainEdge,
} from '../physics/knife-edge';
import { measureObstruction } from '../physics/obstruction';
import {
  flattenPath,
  getPathLengthM,
  type SampledPath,
} from '../physics/sampled-path';
import { buildSmoothPath, type SmoothSurface } from '../physics/smooth-surface';
import {
  computeSphericalEarthLossDb,
  type GroundShare,
} from '../physics/spherical-earth';

export interface DiffractionPath {
  /** The profile with its clutter. */
  readonly cluttered: SampledPath;
  readonly surface: SmoothSurface;
  readonly grounds: readonly GroundShare[];
  readonly freqMHz: number;
}

/**
 * Equation 39: the Bullington loss of the real profile, plus what the Bullington construction
 * misses of the spherical-earth loss over the equivalent smooth one.
 */
export function computeDeltaBullingtonDb(
  { cluttered, surface, grounds, freqMHz }: DiffractionPath,
  earthRadiusM: number
): number {
  const wavelengthM = computeWavelengthM(freqMHz);
  const actualDb = computeBullingtonDb(cluttered, earthRadiusM, wavelengthM);
  const smooth = buildSmoothPath(cluttered, surface, earthRadiusM);
  const sphericalDb = computeSphericalEarthLossDb(smooth, freqMHz, grounds);
  if (sphericalDb <= 0) return actualDb;

  const flat = flattenPath(cluttered, smooth.txHeightM, smooth.rxHeightM);
  const flatDb = computeBullingtonDb(flat, earthRadiusM, wavelengthM);
  return actualDb + Math.max(sphericalDb - flatDb, 0);
}

/** Equations 13 to 21. */
function computeBullingtonDb(
  path: SampledPath,
  earthRadiusM: number,
  wavelengthM: number
): number {
  const lengthM = getPathLengthM(path);
  const { maxHeightM, txSlope, rxSlope } = measureObstruction(
    path,
    earthRadiusM
  );
  // An obstructed path has one edge where the two horizon rays cross. With their slopes measured
  // from the direct ray, equations 18 and 19 reduce to this square root.
  const nu =
    maxHeightM < 0
      ? findMainEdge(path, earthRadiusM, wavelengthM).nu
      : Math.sqrt((2 * txSlope * rxSlope * lengthM) / wavelengthM);
  const edgeDb = computeKnifeEdgeLossDb(nu);
  const correctionDb = 10 + (0.02 * lengthM) / METRES_PER_KILOMETRE;
  return edgeDb + computeCorrectionWeight(edgeDb) * correctionDb;
}
