import { EFFECTIVE_EARTH_RADIUS_M } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import {
  computeBullingtonNu,
  computeKnifeEdgeLossDb,
  computeKnifeEdgeNu,
} from './knife-edge';
import { measureObstruction } from './obstruction';
import { computeRayAltitudeM, createDirectRay } from './ray';

/** A point along the top of an obstacle. */
export interface ObstaclePoint {
  /** From the transmitter. */
  readonly distanceM: number;
  /** Above sea level. */
  readonly groundM: number;
  /** Above the ground. */
  readonly heightM: number;
}

const GRAZING_EDGE_DB = computeKnifeEdgeLossDb(0);

/**
 * The loss that obstacles add to that of the terrain, at least 0. `points` ascend in distance, and
 * those beyond the receiver do not count.
 *
 * Heights are taken above the path that the wave follows: the direct ray, or the two horizon rays
 * where the terrain blocks it. The loss is the greater of:
 * - the most that one point adds, as a knife edge, to the ground under it;
 * - the loss beyond grazing of Bullington's edge over all the points, which grows with a second
 *   obstacle and with the depth of a wide one.
 */
export function computeObstacleLossDb(
  path: RadioPath,
  points: readonly ObstaclePoint[],
  wavelengthM: number
): number {
  const ray = createDirectRay(path, EFFECTIVE_EARTH_RADIUS_M);
  const terrain = measureObstruction(path, EFFECTIVE_EARTH_RADIUS_M);
  let maxEdgeDb = 0;
  // Only a top above this ν can raise `maxEdgeDb`.
  let minNu = computeKnifeEdgeNu(0);
  let txSlope = 0;
  let rxSlope = 0;
  for (const { distanceM: fromTxM, groundM, heightM } of points) {
    const fromRxM = path.distanceM - fromTxM;
    if (fromRxM < 0) break;
    const horizonM = Math.min(
      terrain.txSlope * fromTxM,
      terrain.rxSlope * fromRxM
    );
    const baseM = groundM - computeRayAltitudeM(ray, fromTxM) - horizonM;
    const topM = baseM + heightM;
    if (topM > 0) {
      txSlope = Math.max(
        txSlope,
        topM / limitDistanceM(fromTxM, topM, wavelengthM)
      );
      rxSlope = Math.max(
        rxSlope,
        topM / limitDistanceM(fromRxM, topM, wavelengthM)
      );
    }
    const topNu = computeNu(topM, fromTxM, fromRxM, wavelengthM);
    if (topNu <= minNu) continue;
    const edgeDb =
      computeKnifeEdgeLossDb(topNu) -
      computeKnifeEdgeLossDb(computeNu(baseM, fromTxM, fromRxM, wavelengthM));
    if (edgeDb > maxEdgeDb) {
      maxEdgeDb = edgeDb;
      minNu = computeKnifeEdgeNu(edgeDb);
    }
  }
  if (txSlope === 0) return maxEdgeDb;
  const bullingtonNu = computeBullingtonNu(
    txSlope,
    rxSlope,
    path.distanceM,
    wavelengthM
  );
  return Math.max(
    maxEdgeDb,
    computeKnifeEdgeLossDb(bullingtonNu) - GRAZING_EDGE_DB
  );
}

function computeNu(
  heightM: number,
  fromTxM: number,
  fromRxM: number,
  wavelengthM: number
): number {
  const inverseSumPerM =
    1 / limitDistanceM(fromTxM, heightM, wavelengthM) +
    1 / limitDistanceM(fromRxM, heightM, wavelengthM);
  return heightM * Math.sqrt((2 * inverseSumPerM) / wavelengthM);
}

/** The knife-edge formula is for small angles, and diverges at an antenna. So an edge is at most 45° off the ray, and a wavelength away. */
function limitDistanceM(
  distanceM: number,
  heightM: number,
  wavelengthM: number
): number {
  return Math.max(distanceM, Math.abs(heightM), wavelengthM);
}
