import type { RadioPath } from '../model';
import { measureObstruction } from './obstruction';

/** A straight line along the profile, by its elevation above sea level at each end. */
export interface SmoothSurface {
  readonly txElevationM: number;
  readonly rxElevationM: number;
}

/** Two antennas above a smooth sphere. Both heights are above 0. */
export interface SmoothPath {
  readonly lengthM: number;
  readonly txHeightM: number;
  readonly rxHeightM: number;
  readonly earthRadiusM: number;
}

/** The least-squares line through the profile (P.1812 equations 83 to 86). */
export function fitSmoothSurface({
  profile,
  rxIndex,
  distanceM,
}: RadioPath): SmoothSurface {
  const { areasM2, momentsM3, datumM } = profile.getIntegrals();
  const v1 = 2 * areasM2[rxIndex]!;
  const v2 = 6 * momentsM3[rxIndex]!;
  return {
    txElevationM: datumM + (2 * v1 * distanceM - v2) / distanceM ** 2,
    rxElevationM: datumM + (v2 - v1 * distanceM) / distanceM ** 2,
  };
}

/** Lowers each end of `surface` to the ground under the antenna where it is higher (P.1812 equations 89 and 90). */
export function limitToGround(
  { profile: { elevationsM }, rxIndex }: RadioPath,
  surface: SmoothSurface
): SmoothSurface {
  return {
    txElevationM: Math.min(surface.txElevationM, elevationsM[0]!),
    rxElevationM: Math.min(surface.rxElevationM, elevationsM[rxIndex]!),
  };
}

/** The surface for diffraction: `fitted`, lowered by the height of the highest obstruction (P.1812 equations 87 to 89). */
export function computeDiffractionSurface(
  path: RadioPath,
  fitted: SmoothSurface
): SmoothSurface {
  const { maxHeightM, txSlope, rxSlope } = measureObstruction(path, Infinity);
  if (maxHeightM === 0) return limitToGround(path, fitted);
  const txShare = txSlope / (txSlope + rxSlope);
  return limitToGround(path, {
    txElevationM: fitted.txElevationM - maxHeightM * txShare,
    rxElevationM: fitted.rxElevationM - maxHeightM * (1 - txShare),
  });
}

/** The antennas at their effective heights above `surface` (P.1812 equations 37 and 92). */
export function buildSmoothPath(
  path: RadioPath,
  surface: SmoothSurface,
  earthRadiusM: number
): SmoothPath {
  return {
    lengthM: path.distanceM,
    txHeightM: path.txAltitudeM - surface.txElevationM,
    rxHeightM: path.rxAltitudeM - surface.rxElevationM,
    earthRadiusM,
  };
}

/** The RMS deviation of the profile from `fitted`, which must be its least-squares line. */
export function computeRmsRoughnessM(
  { profile, rxIndex, distanceM }: RadioPath,
  fitted: SmoothSurface
): number {
  const { squaresM3, datumM } = profile.getIntegrals();
  const meanM = (fitted.txElevationM + fitted.rxElevationM) / 2 - datumM;
  const riseM = fitted.rxElevationM - fitted.txElevationM;
  const varianceM2 =
    squaresM3[rxIndex]! / distanceM - meanM ** 2 - riseM ** 2 / 12;
  return Math.sqrt(Math.max(varianceM2, 0));
}
