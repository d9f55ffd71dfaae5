/** How good a position is for a set of target groups. */
export interface Score {
  readonly reachedGroupCount: number;
  /** The worst margin among the groups reached, or `nearestMissDb` if there are none. */
  readonly marginDb: number;
  /** The best margin among the groups not reached. Minus infinity if none of them has a link. */
  readonly nearestMissDb: number;
}

/** `groupMarginsDb` is in any order, with minus infinity for a group without a link. */
export function scoreMargins(groupMarginsDb: readonly number[]): Score {
  let reachedGroupCount = 0;
  let worstReachedDb = Infinity;
  let nearestMissDb = -Infinity;
  for (const marginDb of groupMarginsDb) {
    if (marginDb >= 0) {
      reachedGroupCount++;
      worstReachedDb = Math.min(worstReachedDb, marginDb);
    } else {
      nearestMissDb = Math.max(nearestMissDb, marginDb);
    }
  }
  const marginDb = reachedGroupCount > 0 ? worstReachedDb : nearestMissDb;
  return { reachedGroupCount, marginDb, nearestMissDb };
}

export function hasLink({ marginDb }: Score): boolean {
  return Number.isFinite(marginDb);
}

/** The order of the candidates, best first. Both scores must have a link. */
export function compareByRank(a: Score, b: Score): number {
  return b.reachedGroupCount - a.reachedGroupCount || b.marginDb - a.marginDb;
}

/** Sorts first the position near which one more group is most likely to be reached. */
export function compareByNearestMiss(a: Score, b: Score): number {
  return (
    b.reachedGroupCount - a.reachedGroupCount ||
    b.nearestMissDb - a.nearestMissDb
  );
}

/** The orders in which to explore: by rank, and for the scores that miss a group, by their nearest miss. */
export function listExplorationOrders<Item extends Score>(
  items: readonly Item[]
): Item[][] {
  const ranked = items.filter(hasLink).sort(compareByRank);
  const isComplete = ranked[0]?.nearestMissDb === -Infinity;
  if (isComplete) return [ranked];
  const missing = ranked.filter(({ nearestMissDb }) =>
    Number.isFinite(nearestMissDb)
  );
  return [ranked, missing.sort(compareByNearestMiss)];
}
