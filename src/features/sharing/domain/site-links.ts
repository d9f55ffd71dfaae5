import { computeDistanceM } from '@ridgelink/protocol';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { floorToTenth } from '@/core/units/format-number';
import {
  canLink,
  type NetworkNode,
} from '@/features/network/domain/network-node';
import {
  findBudget,
  isBudgetCurrent,
  type PairBudgets,
} from '@/features/network/domain/pair-budgets';
import type { Site } from '@/features/project/domain/project';

export interface LinkDirection {
  readonly transmitter: Site;
  readonly receiver: Site;
  /** Rounded down to 0.1. Null when the server could not compute the pair. */
  readonly levels: { readonly rxDbm: number; readonly marginDb: number } | null;
  /** The server's warnings, or its reason when `levels` is null. */
  readonly messages: readonly string[];
}

export interface SiteLink {
  readonly forward: LinkDirection;
  /** Null when the forward direction's receiver has no power. */
  readonly reverse: LinkDirection | null;
  readonly distanceM: number;
  readonly freqMHz: number;
  /** The weaker direction's. Null when either has no levels. */
  readonly marginDb: number | null;
}

/** Sorts a link without a margin last. */
const LOWEST_MARGIN_DB = Number.MIN_SAFE_INTEGER;

/** The links whose budgets are all current, strongest first. `sites` holds the site of every node. */
export async function listSiteLinks(
  sites: readonly Site[],
  nodes: readonly NetworkNode[],
  budgets: PairBudgets,
  slicer: TimeSlicer
): Promise<SiteLink[]> {
  const sitesById = new Map(sites.map((site) => [site.id, site]));

  /** Null without a current budget. */
  function findDirection(from: NetworkNode, to: NetworkNode) {
    const budget = findBudget(budgets, from, to);
    if (!budget || !isBudgetCurrent(budget, from, to)) return null;
    const { marginDb, messages } = budget;
    return {
      transmitter: sitesById.get(from.siteId)!,
      receiver: sitesById.get(to.siteId)!,
      levels:
        marginDb === null
          ? null
          : {
              rxDbm: floorToTenth(marginDb + to.station.sensitivityDbm),
              marginDb: floorToTenth(marginDb),
            },
      messages,
    };
  }

  function findLink(from: NetworkNode, to: NetworkNode): SiteLink | null {
    const forward = findDirection(from, to);
    const reverse = findDirection(to, from);
    if (!forward || (canLink(to, from) && !reverse)) return null;
    const levels = forward.levels;
    const reverseLevels = reverse ? reverse.levels : levels;
    return {
      forward,
      reverse,
      distanceM: computeDistanceM(from.position, to.position),
      freqMHz: from.freqMHz,
      marginDb:
        levels &&
        reverseLevels &&
        Math.min(levels.marginDb, reverseLevels.marginDb),
    };
  }

  const linksByNode = await slicer.map(nodes, (node, index) =>
    nodes
      .slice(index + 1)
      .map((other) =>
        canLink(node, other) ? findLink(node, other) : findLink(other, node)
      )
  );
  return linksByNode
    .flat()
    .filter((link) => link !== null)
    .sort(
      (link, other) =>
        (other.marginDb ?? LOWEST_MARGIN_DB) -
        (link.marginDb ?? LOWEST_MARGIN_DB)
    );
}

/**
 * At most `maxCount` of `links`, which are strongest first, in the same order. Every site gets its
 * strongest link before any gets its second, so that a remote site is not left out.
 */
export function selectLinksPerSite(
  links: readonly SiteLink[],
  maxCount: number
): readonly SiteLink[] {
  const linkCounts = new Map<Site, number>();
  const countLink = (site: Site) => {
    const count = (linkCounts.get(site) ?? 0) + 1;
    linkCounts.set(site, count);
    return count;
  };
  const linksByRank: SiteLink[][] = [];
  for (const link of links) {
    const { transmitter, receiver } = link.forward;
    const rank = Math.min(countLink(transmitter), countLink(receiver));
    (linksByRank[rank] ??= []).push(link);
  }
  const selected = new Set(linksByRank.flat().slice(0, maxCount));
  return links.filter((link) => selected.has(link));
}
