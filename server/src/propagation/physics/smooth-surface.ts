import { measureObstruction } from './obstruction';
import { getPathLengthM, type SampledPath } from './sampled-path';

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
export function fitSmoothSurface(path: SampledPath): SmoothSurface {
  const { distancesM, elevationsM } = path;
  let v1 = 0;
  let v2 = 0;
  let startM = 0;
  let startElevationM = elevationsM[0]!;
  for (let index = 1; index < distancesM.length; index++) {
    const endM = distancesM[index]!;
    const endElevationM = elevationsM[index]!;
    const widthM = endM - startM;
    v1 += widthM * (endElevationM + startElevationM);
    v2 +=
      widthM *
      (endElevationM * (2 * endM + startM) +
        startElevationM * (endM + 2 * startM));
    startM = endM;
    startElevationM = endElevationM;
  }
  const lengthM = getPathLengthM(path);
  return {
    txElevationM: (2 * v1 * lengthM - v2) / lengthM ** 2,
    rxElevationM: (v2 - v1 * lengthM) / lengthM ** 2,
  };
}

/** Lowers each end of `surface` to the ground under the antenna where it is higher (P.1812 equations 89 and 90). */
export function limitToGround(
  { elevationsM }: SampledPath,
  surface: SmoothSurface
): SmoothSurface {
  return {
    txElevationM: Math.min(surface.txElevationM, elevationsM[0]!),
    rxElevationM: Math.min(
      surface.rxElevationM,
      elevationsM[elevationsM.length - 1]!
    ),
  };
}

/** The surface for diffraction: `fitted`, lowered by the height of the highest obstruction (P.1812 equations 87 to 89). */
export function computeDiffractionSurface(
  path: SampledPath,
  fitted: SmoothSurface
): SmoothSurface {
  const { maxHeightM, txSlope, rxSlope } = measureObstruction(path, Infinity);
  if (maxHeightM <= 0) return limitToGround(path, fitted);
  const txShare = txSlope / (txSlope + rxSlope);
  return limitToGround(path, {
    txElevationM: fitted.txElevationM - maxHeightM * txShare,
    rxElevationM: fitted.rxElevationM - maxHeightM * (1 - txShare),
  });
}

/** The antennas at their effective heights above `surface` (P.1812 equations 37 and 92). */
export function buildSmoothPath(
  path: SampledPath,
  surface: SmoothSurface,
  earthRadiusM: number
): SmoothPath {
  return {
    lengthM: getPathLengthM(path),
    txHeightM: path.txAltitudeM - surface.txElevationM,
    rxHeightM: path.rxAltitudeM - surface.rxElevationM,
    earthRadiusM,
  };
}

/** The RMS deviation of the profile from `surface`. */
export function computeRmsRoughnessM(
  path: SampledPath,
  { txElevationM, rxElevationM }: SmoothSurface
): number {
  const { distancesM, elevationsM } = path;
  const slope = (rxElevationM - txElevationM) / getPathLengthM(path);
  let squareSum = 0;
  for (let index = 0; index < distancesM.length; index++) {
    const surfaceM = txElevationM + slope * distancesM[index]!;
    squareSum += (elevationsM[index]! - surfaceM) ** 2;
  }
  return Math.sqrt(squareSum / distancesM.length);
}
