import { EFFECTIVE_EARTH_RADIUS_M } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { measureObstruction } from './obstruction';
import { buildSampledPath, getPathLengthM } from './sampled-path';

/** Above the local horizontal at each antenna. */
export interface RayAngles {
  readonly txElevationRad: number;
  readonly rxElevationRad: number;
}

/** The ray leaves toward the other antenna on a clear path, and toward the horizon on a blocked one. */
export function computeRayAngles(radioPath: RadioPath): RayAngles {
  const path = buildSampledPath(radioPath);
  const lengthM = getPathLengthM(path);
  const { txSlope, rxSlope } = measureObstruction(
    path,
    EFFECTIVE_EARTH_RADIUS_M
  );
  const raySlope = (path.rxAltitudeM - path.txAltitudeM) / lengthM;
  const dip = lengthM / (2 * EFFECTIVE_EARTH_RADIUS_M);
  return {
    txElevationRad: Math.atan(Math.max(txSlope, 0) + raySlope - dip),
    rxElevationRad: Math.atan(Math.max(rxSlope, 0) - raySlope - dip),
  };
}
