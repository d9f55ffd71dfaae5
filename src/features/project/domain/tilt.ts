import {
  EFFECTIVE_EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';

/** The angle toward the far antenna, above the local horizontal, with k = 4/3 refraction. */
export function computeTiltDeg(
  nearAltitudeM: number,
  farAltitudeM: number,
  distanceM: number
): number {
  const slope =
    (farAltitudeM - nearAltitudeM) / distanceM -
    distanceM / (2 * EFFECTIVE_EARTH_RADIUS_M);
  return Math.atan(slope) / RADIANS_PER_DEGREE;
}
