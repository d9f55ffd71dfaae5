import {
  classifyMargin,
  type GeoPoint,
  type LinkDirection,
  type SiteCandidate,
  type SiteSearchResponse,
  type Verdict,
} from '@ridgelink/protocol';

import { createHeatScale } from '@/features/coverage/domain/heat-scale';
import {
  buildHeatShapes,
  type HeatShapes,
} from '@/features/coverage/domain/heat-shapes';
import { decodeRaster } from '@/features/coverage/domain/raster';

import type { Place } from './search-plan';
import { groupTargets } from './search-query';
import type { SearchInput } from './search-request';

/** The link between a candidate and one place, in its weaker direction. */
export interface Hop {
  readonly place: Place;
  /** Null when the link has no result. */
  readonly marginDb: number | null;
  /** Null when only talk-out was budgeted. */
  readonly direction: LinkDirection | null;
}

export interface Candidate {
  readonly position: GeoPoint;
  readonly groundElevationM: number;
  /** For each group of places, the hop to its best member. */
  readonly hops: readonly Hop[];
  readonly unreachedHops: readonly Hop[];
  /** The weakest hop that is reached, or else the nearest miss. Null without any margin. */
  readonly limitingHop: Hop | null;
  /** Only in a search without places. */
  readonly coveredAreaM2: number | null;
}

export interface SearchResult extends SearchInput {
  readonly responseCandidates: readonly SiteCandidate[];
  /** Best first. */
  readonly candidates: readonly Candidate[];
  /** The ground that reaches every place. Without places, the first candidate's coverage. */
  readonly shapes: HeatShapes;
  /** The share of the raster's cells that `shapes` cover, from 0 to 1. */
  readonly shadedFraction: number;
  readonly warnings: readonly string[];
}

export function createSearchResult(
  input: SearchInput,
  response: SiteSearchResponse
): SearchResult {
  const { sensitivityDbm } = input.request.receiver;
  const levelsDbm = response.raster.rxDbm;
  const shadedLevelsDbm = levelsDbm.filter(
    (rxDbm) => rxDbm !== null && rxDbm >= sensitivityDbm
  );
  return {
    ...input,
    responseCandidates: response.candidates,
    candidates: listCandidates(input, response.candidates),
    shapes: buildHeatShapes(
      decodeRaster(response.raster, input.area.center.lon),
      createHeatScale('margin', sensitivityDbm)
    ),
    shadedFraction: shadedLevelsDbm.length / levelsDbm.length,
    warnings: response.warnings ?? [],
  };
}

/** `result` with the values that no request holds, such as names, from an `input` of the same key. */
export function updateSearchResult(
  result: SearchResult,
  input: SearchInput
): SearchResult {
  const candidates = listCandidates(input, result.responseCandidates);
  return { ...result, ...input, candidates };
}

export function classifyHop({ marginDb }: Hop): Verdict {
  return marginDb === null ? 'fails' : classifyMargin(marginDb);
}

function isReached(hop: Hop): boolean {
  return classifyHop(hop) !== 'fails';
}

function listCandidates(
  input: SearchInput,
  candidates: readonly SiteCandidate[]
): Candidate[] {
  return candidates.map((candidate) => createCandidate(input, candidate));
}

/** Everything is derived from the margins, since a server may omit the fields that summarise them. */
function createCandidate(
  input: SearchInput,
  candidate: SiteCandidate
): Candidate {
  const hops = groupTargets(input.places).map(
    (members) =>
      sortStrongestFirst(
        members.map((place) => createHop(input, candidate, place))
      )[0]!
  );
  const rankedHops = sortStrongestFirst(
    hops.filter(({ marginDb }) => marginDb !== null)
  );
  return {
    position: { lat: candidate.lat, lon: candidate.lon },
    groundElevationM: candidate.groundElevationM,
    hops,
    unreachedHops: hops.filter((hop) => !isReached(hop)),
    limitingHop: rankedHops.filter(isReached).at(-1) ?? rankedHops[0] ?? null,
    coveredAreaM2: candidate.coveredAreaM2 ?? null,
  };
}

function createHop(
  { places }: SearchInput,
  { marginsDb, talkBackMarginsDb }: SiteCandidate,
  place: Place
): Hop {
  const index = places.indexOf(place);
  const talkOutDb = marginsDb[index] ?? null;
  const talkBackDb = talkBackMarginsDb?.[index] ?? null;
  if (talkOutDb === null || talkBackDb === null)
    return { place, marginDb: talkOutDb, direction: null };
  return talkBackDb < talkOutDb
    ? { place, marginDb: talkBackDb, direction: 'talk-back' }
    : { place, marginDb: talkOutDb, direction: 'talk-out' };
}

function sortStrongestFirst(hops: readonly Hop[]): Hop[] {
  const getRank = ({ marginDb }: Hop) => marginDb ?? Number.MIN_SAFE_INTEGER;
  return [...hops].sort((hop, other) => getRank(other) - getRank(hop));
}
