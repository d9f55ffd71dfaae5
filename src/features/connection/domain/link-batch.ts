import type { GeoPoint, LinkPair, LinksRequest } from '@ridgelink/protocol';

import {
  DEFAULT_MOBILE_STATION,
  type Station,
} from '@/features/project/domain/parameters';
import type { Plan } from '@/features/project/domain/plan';
import { buildCoverageRequest } from '@/features/project/domain/plan-request';

export interface BatchReceiver {
  readonly position: GeoPoint;
  readonly station: Station;
}

/** Many one-way links of one project, for one server. */
export interface LinkBatch {
  /** The transmitting ends. Each plan's own `receiver` is ignored. */
  readonly plans: readonly Plan[];
  readonly receivers: readonly BatchReceiver[];
  /** `[planIndex, receiverIndex]`. */
  readonly pairs: readonly LinkPair[];
}

/** The request for `pairs`, with only the ends that they use. */
export function buildLinksRequest(
  { plans, receivers }: LinkBatch,
  pairs: readonly LinkPair[]
): LinksRequest {
  const planIndices = renumberIndices(pairs.map(([index]) => index));
  const receiverIndices = renumberIndices(pairs.map(([, index]) => index));
  const usedPlans = [...planIndices.keys()].map((index) => plans[index]!);
  const usedReceivers = [...receiverIndices.keys()].map(
    (index) => receivers[index]!
  );
  const buildRequestTo = (receiver: Station) =>
    buildCoverageRequest({ ...usedPlans[0]!, receiver });
  // The points of a route share one station, which is then sent once.
  const sharedStation = usedReceivers[0]!.station;
  const { receiver, obstacles } = buildRequestTo(sharedStation);

  return {
    transmitters: usedPlans.map(buildTransmitter),
    receivers: usedReceivers.map(({ position, station }) => ({
      lat: position.lat,
      lon: position.lon,
      ...(station !== sharedStation && {
        receiver: buildRequestTo(station).receiver,
      }),
      ...(station.cableLossDb > 0 && { cableLossDb: station.cableLossDb }),
    })),
    receiver,
    obstacles,
    pairs: pairs.map(([planIndex, receiverIndex]) => [
      planIndices.get(planIndex)!,
      receiverIndices.get(receiverIndex)!,
    ]),
  };
}

/** Its power is net of its own cable only, because each receiver carries its own loss. */
function buildTransmitter(plan: Plan): LinksRequest['transmitters'][number] {
  const { receiver, obstacles, ...transmitter } = buildCoverageRequest({
    ...plan,
    receiver: DEFAULT_MOBILE_STATION,
  });
  return transmitter;
}

/** Maps each distinct index to its rank by first appearance. */
function renumberIndices(indices: readonly number[]): Map<number, number> {
  return new Map([...new Set(indices)].map((index, rank) => [index, rank]));
}
