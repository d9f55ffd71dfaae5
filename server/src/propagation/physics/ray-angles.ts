import { EFFECTIVE_EARTH_RADIUS_M } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { measureObstruction, type Obstruction } from './obstruction';

/** The tangents of the ray's elevation angles, above the local horizontal at each antenna. */
interface RaySlopes {
  readonly txSlope: number;
  readonly rxSlope: number;
}

/** Above the local horizontal at each antenna. */
interface RayAngles {
  readonly txElevationRad: number;
  readonly rxElevationRad: number;
}

/** The ray leaves toward the other antenna on a clear path, and toward the horizon on a blocked one. */
export function computeRaySlopes(
  path: RadioPath,
  obstruction: Obstruction,
  earthRadiusM: number
): RaySlopes {
  const directSlope = (path.rxAltitudeM - path.txAltitudeM) / path.distanceM;
  const curvatureSlope = path.distanceM / (2 * earthRadiusM);
  return {
    txSlope: obstruction.txSlope + directSlope - curvatureSlope,
    rxSlope: obstruction.rxSlope - directSlope - curvatureSlope,
  };
}

/** The angles of {@link computeRaySlopes} in the standard atmosphere. */
export function computeRayAngles(path: RadioPath): RayAngles {
  const { txSlope, rxSlope } = computeRaySlopes(
    path,
    measureObstruction(path, EFFECTIVE_EARTH_RADIUS_M),
    EFFECTIVE_EARTH_RADIUS_M
  );
  return {
    txElevationRad: Math.atan(txSlope),
    rxElevationRad: Math.atan(rxSlope),
  };
}
