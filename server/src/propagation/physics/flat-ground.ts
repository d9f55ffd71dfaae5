// A path's own sample distances over ground at sea level, which Hata and P.1812 take as a reference.
// Each quantity here rises to one peak along such a path, so bisection finds the sample that a scan would.

import type { RadioPath } from '../model';
import { computeBullingtonNu, convertRankToNu } from './knife-edge';
import { computeRayAltitudeM, createRay, type Ray } from './ray';

type PeakQuantity = 'rank' | 'txSlope' | 'rxSlope';

/** The ray between antennas at the given heights above the flat ground. */
export function createFlatGroundRay(
  { profile, rxIndex }: RadioPath,
  txHeightM: number,
  rxHeightM: number,
  earthRadiusM: number
): Ray {
  return createRay(profile, 0, txHeightM, rxIndex, rxHeightM, earthRadiusM);
}

export function computeFlatMainEdgeNu(ray: Ray, wavelengthM: number): number {
  return convertRankToNu(findPeak(ray, 'rank'), ray.lengthM, wavelengthM);
}

/** ν of the Bullington edge beyond the horizon, and of the main edge within it. */
export function computeFlatBullingtonNu(ray: Ray, wavelengthM: number): number {
  const txSlope = findPeak(ray, 'txSlope');
  return txSlope < 0
    ? computeFlatMainEdgeNu(ray, wavelengthM)
    : computeBullingtonNu(
        txSlope,
        findPeak(ray, 'rxSlope'),
        ray.lengthM,
        wavelengthM
      );
}

/** The greatest value of `quantity` over the samples between the antennas. */
function findPeak(ray: Ray, quantity: PeakQuantity): number {
  let lowIndex = 1;
  let highIndex = ray.endIndex - 1;
  while (lowIndex < highIndex) {
    const index = (lowIndex + highIndex) >> 1;
    const isRising =
      evaluateQuantity(ray, quantity, index + 1) >
      evaluateQuantity(ray, quantity, index);
    if (isRising) lowIndex = index + 1;
    else highIndex = index;
  }
  return evaluateQuantity(ray, quantity, lowIndex);
}

function evaluateQuantity(
  ray: Ray,
  quantity: PeakQuantity,
  index: number
): number {
  const fromTxM = ray.profile.distancesM[index]!;
  const fromRxM = ray.lengthM - fromTxM;
  const heightM = -computeRayAltitudeM(ray, fromTxM);
  switch (quantity) {
    case 'rank':
      return (heightM * Math.abs(heightM)) / (fromTxM * fromRxM);
    case 'txSlope':
      return heightM / fromTxM;
    case 'rxSlope':
      return heightM / fromRxM;
  }
}
