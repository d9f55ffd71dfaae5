import {
  classifyMargin,
  computeBearingDeg,
  computeDestination,
  computeMarginDb,
  type GeoPoint,
  type LinkResponse,
  type LossRow,
  type PathClass,
  type Verdict,
} from '@ridgelink/protocol';

import {
  isSamePlan,
  isSamePosition,
  type Plan,
} from '@/features/preferences/domain/plan';

import { analyzePath, type PathAnalysis } from './path-analysis';

export interface LinkInput {
  readonly plan: Plan;
  readonly receiverPosition: GeoPoint;
}

export interface LinkResult extends LinkInput {
  readonly rxDbm: number;
  readonly marginDb: number;
  readonly verdict: Verdict;
  readonly pathClass: PathClass;
  readonly losses: readonly LossRow[];
  readonly warnings: readonly string[];
  readonly analysis: PathAnalysis;
}

/** Margin and verdict come from `rxDbm` and the sensitivity that was sent, never from the server. */
export function createLinkResult(
  input: LinkInput,
  response: LinkResponse
): LinkResult {
  const { transmitter, receiver } = input.plan.radio;
  const marginDb = computeMarginDb(response.rxDbm, receiver.sensitivityDbm);
  return {
    ...input,
    rxDbm: response.rxDbm,
    marginDb,
    verdict: classifyMargin(marginDb),
    pathClass: response.pathClass,
    losses: response.losses,
    warnings: response.warnings ?? [],
    analysis: analyzePath(response.profile, transmitter.freqMHz),
  };
}

export function matchesInput(
  input: LinkInput,
  plan: Plan | null,
  receiverPosition: GeoPoint | null
): boolean {
  return (
    isSamePlan(input.plan, plan) &&
    isSamePosition(input.receiverPosition, receiverPosition)
  );
}

/** The position `distanceM` from the transmitter along the link. Its longitude may pass ±180. */
export function locateOnPath(
  { plan, receiverPosition }: LinkInput,
  distanceM: number
): GeoPoint {
  const start = plan.transmitterPosition;
  return computeDestination(
    start,
    computeBearingDeg(start, receiverPosition),
    distanceM
  );
}
