import {
  type Antenna,
  type AntennaFeed,
  type AntennaPattern,
  computeBearingDeg,
  computeDestination,
  type CoverageRequest,
  createAntennaPattern,
  isAimedAlongRay,
  LOSS_NAMES,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';

import { computeRayAngles } from '../propagation/physics/ray-angles';
import type { LinkPath, LossTerm } from './loss-term';

/** The attenuation of both antennas along the ray. Undefined if neither end has an antenna. */
export function createAntennaTerm({
  transmitter,
  receiver,
}: CoverageRequest): LossTerm | undefined {
  if (!transmitter.antenna && !receiver.antenna) return undefined;
  const { freqMHz } = transmitter;
  const txPattern = createFixedPattern(transmitter.antenna, {
    gainDbi: transmitter.txGainDbi,
    freqMHz,
  });
  const rxPattern = createFixedPattern(receiver.antenna, {
    gainDbi: receiver.rxGainDbi,
    freqMHz,
  });
  // The return bearing costs more than both patterns, and an omni does not need it.
  const isRxDirectional = receiver.antenna?.kind !== 'omni';

  return (path, recorder) => {
    const { txElevationRad, rxElevationRad } = computeRayAngles(path);
    const txDb = txPattern?.(
      path.bearingDeg,
      txElevationRad / RADIANS_PER_DEGREE
    );
    const rxDb = rxPattern?.(
      isRxDirectional ? computeReturnBearingDeg(path) : 0,
      rxElevationRad / RADIANS_PER_DEGREE
    );
    recorder.addLoss(LOSS_NAMES.antennaPattern, (txDb ?? 0) + (rxDb ?? 0));
  };
}

/** A sweep's receiver stands at every cell, and is aimed along the ray from each. */
export function aimReceiverAlongRay<Request extends CoverageRequest>(
  request: Request
): Request {
  const { receiver } = request;
  if (!receiver.antenna || receiver.antenna.kind === 'omni') return request;
  return { ...request, receiver: { ...receiver, antenna: undefined } };
}

/** Undefined for an antenna that has its peak gain along any ray. */
function createFixedPattern(
  antenna: Antenna | null | undefined,
  feed: AntennaFeed
): AntennaPattern | undefined {
  if (!antenna || isAimedAlongRay(antenna)) return undefined;
  return createAntennaPattern(antenna, feed);
}

/** Differs from the reverse of `bearingDeg` by the convergence of the meridians. */
function computeReturnBearingDeg({
  origin,
  bearingDeg,
  distanceM,
}: LinkPath): number {
  const rxPoint = computeDestination(origin, bearingDeg, distanceM);
  return computeBearingDeg(rxPoint, origin);
}
