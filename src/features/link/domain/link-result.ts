import {
  type Availability,
  classifyMargin,
  computeBearingDeg,
  computeDestination,
  computeMarginDb,
  type FadeMargin,
  type GeoPoint,
  type LinkRequest,
  type LinkResponse,
  type LossRow,
  type PathClass,
  type Verdict,
} from '@ridgelink/protocol';

import { isSamePosition, type Plan } from '@/features/project/domain/plan';
import {
  buildCoverageRequest,
  isSamePlan,
} from '@/features/project/domain/plan-request';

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
  /** Null where no measurements support a figure. */
  readonly successProbability: number | null;
  readonly availability: Availability | null;
  /** Why a request for availability has none. */
  readonly availabilityCause: string | null;
  readonly fadeMargin: FadeMargin | null;
  readonly analysis: PathAnalysis;
}

export function buildLinkRequest({
  plan,
  receiverPosition,
}: LinkInput): LinkRequest {
  return {
    ...buildCoverageRequest(plan),
    rxLat: receiverPosition.lat,
    rxLon: receiverPosition.lon,
  };
}

/** Margin and verdict come from `rxDbm` and the sensitivity that was sent, never from the server. */
export function createLinkResult(
  input: LinkInput,
  response: LinkResponse
): LinkResult {
  const { receiver, propagation } = input.plan;
  const marginDb = computeMarginDb(response.rxDbm, receiver.sensitivityDbm);
  return {
    ...input,
    rxDbm: response.rxDbm,
    marginDb,
    verdict: classifyMargin(marginDb),
    pathClass: response.pathClass,
    losses: response.losses,
    warnings: response.warnings ?? [],
    successProbability: response.successProbability ?? null,
    availability: response.availability ?? null,
    availabilityCause: response.availabilityCause ?? null,
    fadeMargin: response.fadeMargin ?? null,
    analysis: analyzePath(response.profile, propagation.freqMHz),
  };
}

export function isSameInput(
  input: LinkInput,
  otherInput: LinkInput | null
): boolean {
  return (
    otherInput !== null &&
    isSamePlan(input.plan, otherInput.plan) &&
    isSamePosition(input.receiverPosition, otherInput.receiverPosition)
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
