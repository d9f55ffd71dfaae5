import type { GeoPoint } from './geodesy';
import { createLinkToSite } from './links';
import type { LinkRequest } from './requests';
import type {
  SiteCandidate,
  SiteSearchRequest,
  SiteSearchTarget,
} from './site-search';

// What the margins of a site-search candidate mean.

/** The `/link` request from the radio placed at `position` to `target`. */
export function createTalkOutLink(
  { targets, coverageRangeM, ...request }: SiteSearchRequest,
  { lat, lon }: GeoPoint,
  target: SiteSearchTarget
): LinkRequest {
  const transmitter = { ...request.transmitter, lat, lon };
  return createLinkToSite({ ...request, transmitter }, target);
}

/** The link between the same two antennas in the other direction. */
export function reverseLink(
  { transmitter, receiver, rxLat, rxLon, ...sharedFields }: LinkRequest,
  talkBack: NonNullable<SiteSearchTarget['talkBack']>
): LinkRequest {
  const {
    lat,
    lon,
    heightM,
    heightRef,
    freqMHz,
    powerDbm,
    txGainDbi,
    rangeM,
    ...txEndFields
  } = transmitter;
  const { altitudeM, altitudeRef, rxGainDbi, sensitivityDbm, ...rxEndFields } =
    receiver;
  return {
    ...sharedFields,
    transmitter: {
      ...rxEndFields,
      lat: rxLat,
      lon: rxLon,
      heightM: altitudeM,
      heightRef: altitudeRef,
      freqMHz,
      powerDbm: talkBack.powerDbm,
      txGainDbi: rxGainDbi,
      rangeM,
    },
    receiver: {
      ...txEndFields,
      altitudeM: heightM,
      altitudeRef: heightRef,
      rxGainDbi: txGainDbi,
      sensitivityDbm: talkBack.sensitivityDbm,
    },
    rxLat: lat,
    rxLon: lon,
  };
}

/** The target indices of each group. A target without `group` is a group of its own. */
export function listTargetGroups(
  targets: readonly SiteSearchTarget[]
): number[][] {
  const indicesByGroup = new Map<unknown, number[]>();
  targets.forEach(({ group }, index) => {
    const key = group ?? Symbol();
    indicesByGroup.set(key, [...(indicesByGroup.get(key) ?? []), index]);
  });
  return [...indicesByGroup.values()];
}

export interface MarginSummary extends Pick<
  SiteCandidate,
  'marginDb' | 'marginsDb' | 'talkBackMarginsDb' | 'limit'
> {
  readonly unreachedTargetIndices: number[];
  readonly reachedGroupCount: number;
  /** The margin of each group, best first. Minus infinity for a group without a link. */
  readonly groupMarginsDb: number[];
}

/** `computeLinkMarginDb` returns null for a link that has no result. */
export function summarizeMargins(
  request: SiteSearchRequest,
  position: GeoPoint,
  computeLinkMarginDb: (link: LinkRequest) => number | null
): MarginSummary {
  const margins = request.targets.map((target, targetIndex) => {
    const link = createTalkOutLink(request, position, target);
    const talkOutDb = computeLinkMarginDb(link);
    const talkBackDb = target.talkBack
      ? computeLinkMarginDb(reverseLink(link, target.talkBack))
      : null;
    const outDb = talkOutDb ?? -Infinity;
    const backDb = target.talkBack ? (talkBackDb ?? -Infinity) : Infinity;
    const direction = backDb < outDb ? 'talk-back' : 'talk-out';
    const weakerDb = Math.min(outDb, backDb);
    return { targetIndex, talkOutDb, talkBackDb, weakerDb, direction } as const;
  });

  const groups = listTargetGroups(request.targets)
    .map((indices) => ({
      indices,
      best: indices
        .map((index) => margins[index]!)
        .reduce((a, b) => (b.weakerDb > a.weakerDb ? b : a)),
    }))
    .sort((a, b) => b.best.weakerDb - a.best.weakerDb || 0);
  const reachedGroupCount = groups.filter(
    ({ best }) => best.weakerDb >= 0
  ).length;
  const limit = groups[Math.max(reachedGroupCount - 1, 0)]?.best;
  const hasLimit = limit !== undefined && limit.weakerDb > -Infinity;
  return {
    marginDb: hasLimit ? limit.weakerDb : null,
    marginsDb: margins.map(({ talkOutDb }) => talkOutDb),
    talkBackMarginsDb: margins.map(({ talkBackDb }) => talkBackDb),
    limit: hasLimit
      ? { targetIndex: limit.targetIndex, direction: limit.direction }
      : null,
    unreachedTargetIndices: groups
      .slice(reachedGroupCount)
      .flatMap(({ indices }) => indices)
      .sort((a, b) => a - b),
    reachedGroupCount,
    groupMarginsDb: groups.map(({ best }) => best.weakerDb),
  };
}

/** Sorts the better one first: by the number of groups reached, then by `marginDb`. */
export function compareMarginSummaries(
  a: MarginSummary,
  b: MarginSummary
): number {
  return (
    b.reachedGroupCount - a.reachedGroupCount ||
    (b.marginDb ?? -Infinity) - (a.marginDb ?? -Infinity) ||
    0
  );
}
