import { computeWavelengthM } from '@ridgelink/protocol';

import {
  computeReflectionCoefficient,
  computeSurfaceImpedance,
  computeTwoRayLossDb,
  type GroundWave,
} from './ground';
import type { SmoothPath } from './smooth-surface';
import { findReflectionPoint } from './spherical-earth';

/** A deeper null is narrower than a coverage cell, and real ground fills it. */
const MAX_NULL_DEPTH_DB = 10;

/** Two-ray loss over a rough sphere. A negative value is a gain, and beyond the horizon it is 0. */
export function computeReflectionLossDb(
  path: SmoothPath,
  wave: GroundWave,
  rmsRoughnessM: number
): number {
  const point = findReflectionPoint(path);
  if (point === null) return 0;

  const { lengthM, earthRadiusM } = path;
  const heightSumM = point.txHeightM + point.rxHeightM;
  const directM = Math.sqrt(
    lengthM ** 2 + (point.txHeightM - point.rxHeightM) ** 2
  );
  const reflectedM = Math.sqrt(lengthM ** 2 + heightSumM ** 2);
  const grazingSine = heightSumM / reflectedM;
  const wavenumberPerM = (2 * Math.PI) / computeWavelengthM(wave.freqMHz);

  // The specular fraction of a Gaussian surface, and the spreading of a beam by a convex one.
  const roughnessFactor = Math.exp(
    -2 * (wavenumberPerM * rmsRoughnessM * grazingSine) ** 2
  );
  const spreading =
    (2 * point.txDistanceM * point.rxDistanceM) / (earthRadiusM * heightSumM);
  const divergenceFactor = 1 / Math.sqrt(1 + spreading);

  const impedance = computeSurfaceImpedance(wave, grazingSine);
  const lossDb = computeTwoRayLossDb(
    computeReflectionCoefficient(impedance, grazingSine),
    (roughnessFactor * divergenceFactor * directM) / reflectedM,
    wavenumberPerM * (reflectedM - directM)
  );
  return Math.min(lossDb, MAX_NULL_DEPTH_DB);
}
