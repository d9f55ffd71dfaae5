import {
  computeBearingDeg,
  computeDistanceM,
  EARTH_RADIUS_M,
  type GeoPoint,
} from './geodesy';
import type { NumberRange } from './limits';
import { RADIANS_PER_DEGREE } from './units';

/** The most obstacles that one request may hold. */
export const MAX_OBSTACLE_COUNT = 500;

export const OBSTACLE_LIMITS = {
  radiusM: { min: 0.1, max: 2000 },
  heightM: { min: 0, max: 1000 },
} as const satisfies Record<string, NumberRange>;

/** A circular footprint whose top is `heightM` above the ground at each of its points. */
export interface Obstacle extends GeoPoint {
  readonly radiusM: number;
  readonly heightM: number;
}

/** The part of a path inside a footprint, by distance from the path's origin. It may pass either end of the path. */
export interface ObstacleCrossing {
  readonly startM: number;
  readonly endM: number;
  readonly heightM: number;
}

/** Lists the crossings of the path of length `distanceM` that leaves one origin on `bearingDeg`. */
export type CrossingFinder = (
  bearingDeg: number,
  distanceM: number
) => ObstacleCrossing[];

export function createCrossingFinder(
  origin: GeoPoint,
  obstacles: readonly Obstacle[]
): CrossingFinder {
  const centers = obstacles.map((obstacle) => locateCenter(origin, obstacle));
  return (bearingDeg, distanceM) => {
    const sine = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
    const cosine = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
    const crossings: ObstacleCrossing[] = [];
    for (const { eastM, northM, upM, radiusM, heightM } of centers) {
      const crossTrackM = eastM * cosine - northM * sine;
      if (Math.abs(crossTrackM) > radiusM || heightM === 0) continue;
      const alongTrackM =
        EARTH_RADIUS_M * Math.atan2(eastM * sine + northM * cosine, upM);
      const halfChordM = Math.sqrt(radiusM ** 2 - crossTrackM ** 2);
      const startM = alongTrackM - halfChordM;
      const endM = alongTrackM + halfChordM;
      if (endM >= 0 && startM <= distanceM) {
        crossings.push({ startM, endM, heightM });
      }
    }
    return crossings;
  };
}

/** The height of the tallest obstacle at `distanceM`, or 0 outside every footprint. */
export function findObstacleHeightM(
  crossings: readonly ObstacleCrossing[],
  distanceM: number
): number {
  let maxHeightM = 0;
  for (const { startM, endM, heightM } of crossings) {
    if (distanceM >= startM && distanceM <= endM) {
      maxHeightM = Math.max(maxHeightM, heightM);
    }
  }
  return maxHeightM;
}

/** The obstacle's position from the earth's centre, along the east, north and up axes of `origin`. */
function locateCenter(origin: GeoPoint, obstacle: Obstacle) {
  const arcRad = computeDistanceM(origin, obstacle) / EARTH_RADIUS_M;
  const bearingRad = computeBearingDeg(origin, obstacle) * RADIANS_PER_DEGREE;
  const horizontalM = EARTH_RADIUS_M * Math.sin(arcRad);
  return {
    eastM: horizontalM * Math.sin(bearingRad),
    northM: horizontalM * Math.cos(bearingRad),
    upM: EARTH_RADIUS_M * Math.cos(arcRad),
    radiusM: obstacle.radiusM,
    heightM: obstacle.heightM,
  };
}
