import {
  computeBearingDeg,
  EFFECTIVE_EARTH_RADIUS_M,
  type GeoPoint,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';

import type { LinkResult } from './link-result';
import type { LinkEnd } from './path-analysis';

interface Aiming {
  readonly position: GeoPoint;
  readonly groundElevationM: number;
  readonly antennaHeightM: number;
  /** Toward the other end, from true north. */
  readonly bearingDeg: number;
  /** Toward the other end, above the local horizontal, with k = 4/3 refraction. */
  readonly tiltDeg: number;
}

export function computeAiming(
  { plan, receiverPosition, analysis }: LinkResult,
  end: LinkEnd
): Aiming {
  const { profile, distanceM } = analysis;
  const transmitter = {
    position: plan.transmitterPosition,
    sample: profile[0]!,
  };
  const receiver = {
    position: receiverPosition,
    sample: profile[profile.length - 1]!,
  };
  const [near, far] =
    end === 'transmitter' ? [transmitter, receiver] : [receiver, transmitter];
  const slope =
    (far.sample.losM - near.sample.losM) / distanceM -
    distanceM / (2 * EFFECTIVE_EARTH_RADIUS_M);
  return {
    position: near.position,
    groundElevationM: near.sample.terrainM,
    antennaHeightM: near.sample.losM - near.sample.terrainM,
    bearingDeg: computeBearingDeg(near.position, far.position),
    tiltDeg: Math.atan(slope) / RADIANS_PER_DEGREE,
  };
}
