import {
  computeDistanceM,
  MAX_SITE_SEARCH_TARGET_COUNT,
} from '@ridgelink/protocol';

import type { Site } from '@/features/project/domain/project';

import type { Target } from './search-query';

/**
 * The sites of `groups` as grouped targets. Beyond the protocol's limit, the groups take turns to
 * keep their site that is nearest to another group.
 */
export function listNextSiteTargets(
  groups: readonly (readonly Site[])[]
): Target[] {
  const members = groups.flatMap((sites, group) => {
    const otherSites = groups.filter((other) => other !== sites).flat();
    return sites
      .map((site) => ({ id: site.id, gapM: computeGapM(site, otherSites) }))
      .sort((member, other) => member.gapM - other.gapM)
      .map((member, rank) => ({ ...member, group, rank }));
  });
  return members
    .sort((member, other) => member.rank - other.rank)
    .slice(0, MAX_SITE_SEARCH_TARGET_COUNT)
    .map(({ id, group }) => ({ type: 'site', id, group }));
}

function computeGapM({ position }: Site, otherSites: readonly Site[]): number {
  return Math.min(
    ...otherSites.map((other) => computeDistanceM(position, other.position))
  );
}
