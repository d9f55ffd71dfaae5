import { computeBearingDeg, type GeoPoint } from '@ridgelink/protocol';

import { computeTiltDeg } from '@/features/project/domain/tilt';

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
  return {
    position: near.position,
    groundElevationM: near.sample.terrainM,
    antennaHeightM: near.sample.losM - near.sample.terrainM,
    bearingDeg: computeBearingDeg(near.position, far.position),
    tiltDeg: computeTiltDeg(near.sample.losM, far.sample.losM, distanceM),
  };
}
