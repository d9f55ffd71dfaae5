import {
  computeDistanceM,
  MAX_SITE_SEARCH_TARGET_COUNT,
} from '@ridgelink/protocol';

import { canTransmit } from '@/features/project/domain/parameters';
import {
  findActiveSite,
  findSite,
  getPropagation,
  type Project,
  type Site,
} from '@/features/project/domain/project';

import { EMPTY_QUERY, type SearchQuery, type Target } from './search-query';

/**
 * The search that joins the groups of one frequency: the transmitter's if it has several groups,
 * else the first that has. Null when none has.
 */
export function createNextSiteQuery(
  project: Project,
  siteIdGroups: readonly (readonly string[])[]
): SearchQuery | null {
  const groups = siteIdGroups.map((siteIds) =>
    selectRelays(siteIds.flatMap((siteId) => findSite(project, siteId) ?? []))
  );
  const getFreqMHz = (site: Site) => getPropagation(project, site).freqMHz;
  const listGroupsOnFrequency = (site: Site) =>
    groups.filter((sites) =>
      sites.some((other) => getFreqMHz(other) === getFreqMHz(site))
    );

  const radioSite = [findActiveSite(project), ...groups.flat()].find(
    (site) =>
      site &&
      canTransmit(site.station) &&
      listGroupsOnFrequency(site).length > 1
  );
  if (!radioSite) return null;
  return {
    ...EMPTY_QUERY,
    purpose: 'nextSite',
    targets: listTargets(listGroupsOnFrequency(radioSite)),
    radioSiteId: radioSite.id,
  };
}

/** A link to a site that only receives does not join its group, unless the site is the whole group. */
function selectRelays(sites: readonly Site[]): readonly Site[] {
  return sites.length > 1
    ? sites.filter(({ station }) => canTransmit(station))
    : sites;
}

/**
 * The sites of `groups` as grouped targets. Beyond the protocol's limit, the groups take turns to
 * keep their site that is nearest to another group.
 */
function listTargets(groups: readonly (readonly Site[])[]): Target[] {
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
