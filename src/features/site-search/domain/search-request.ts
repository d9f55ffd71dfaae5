import type { SiteSearchRequest, SiteSearchTarget } from '@ridgelink/protocol';

import {
  canTransmit,
  DEFAULT_MOBILE_STATION,
} from '@/features/project/domain/parameters';
import type { Plan, PropagationServer } from '@/features/project/domain/plan';
import {
  buildCoverageRequest,
  createPlanKey,
} from '@/features/project/domain/plan-request';

import type { Place, SearchPlan } from './search-plan';
import type { SearchArea } from './search-query';

/** One search, as it is sent. */
export interface SearchInput extends SearchPlan {
  readonly area: SearchArea;
  /** From the area's centre to the mobile station. */
  readonly plan: Plan;
  readonly request: SiteSearchRequest;
  /** Equal for inputs that have the same result. */
  readonly key: string;
}

/** Null without a server or an area. */
export function createSearchInput(
  searchPlan: SearchPlan,
  server: PropagationServer | null
): SearchInput | null {
  const { setup, propagation, mobile, obstacles, places, area } = searchPlan;
  if (!server || !area) return null;
  const plan: Plan = {
    server,
    transmitterPosition: area.center,
    transmitter: setup.station,
    receiver: mobile,
    propagation,
    rangeM: area.radiusM,
    obstacles,
  };
  const request = buildSearchRequest(plan, searchPlan);
  const key = JSON.stringify([server.url, request, places.map(({ id }) => id)]);
  return { ...searchPlan, area, plan, request, key };
}

/**
 * Whether `place` transmits with other propagation settings than the search. A search has one model,
 * so it could not give the talk-back that the link shows.
 */
export function hasOtherTalkBackModel(plan: Plan, place: Place): boolean {
  return (
    canTransmit(place.station) &&
    createPlanKey({ ...plan, propagation: place.propagation }) !==
      createPlanKey(plan)
  );
}

function buildSearchRequest(
  plan: Plan,
  { places, setup }: SearchPlan
): SiteSearchRequest {
  const request = buildCoverageRequest(plan);
  if (places.length === 0)
    return { ...request, targets: [], coverageRangeM: setup.rangeM };

  // The power is net of the placed radio's cable only, because each target carries its own loss.
  const { transmitter } = buildCoverageRequest({
    ...plan,
    receiver: DEFAULT_MOBILE_STATION,
  });
  const targets = places.map((place) => buildTarget(plan, place));
  return { ...request, transmitter, targets };
}

function buildTarget(plan: Plan, place: Place): SiteSearchTarget {
  const { position, station, group } = place;
  return {
    lat: position.lat,
    lon: position.lon,
    group,
    // The request's own `receiver` is the mobile station.
    ...(place.type === 'site' && {
      receiver: buildCoverageRequest({ ...plan, receiver: station }).receiver,
    }),
    cableLossDb: station.cableLossDb,
    talkBack: buildTalkBack(plan, place),
  };
}

function buildTalkBack(plan: Plan, place: Place): SiteSearchTarget['talkBack'] {
  if (!canTransmit(place.station) || hasOtherTalkBackModel(plan, place))
    return undefined;
  const { transmitter, receiver } = buildCoverageRequest({
    ...plan,
    transmitter: place.station,
    receiver: plan.transmitter,
  });
  return {
    powerDbm: transmitter.powerDbm,
    sensitivityDbm: receiver.sensitivityDbm,
  };
}
