import type { WorkingLink } from './network-summary';

/** More lines than this hide the map, and slow its hit tests. */
export const MAX_DRAWN_LINK_COUNT = 300;

/**
 * The strongest links up to the limit, always including a maximum spanning forest (Kruskal), so
 * that sites which reach each other also look connected.
 */
export function selectDrawnLinks(
  nodeCount: number,
  links: readonly WorkingLink[]
): readonly WorkingLink[] {
  if (links.length <= MAX_DRAWN_LINK_COUNT) return links;

  let treeIds = Array.from({ length: nodeCount }, (_, index) => index);
  const forestLinks: WorkingLink[] = [];
  const otherLinks: WorkingLink[] = [];
  for (const link of [...links].sort(
    (link, other) => other.marginDb - link.marginDb
  )) {
    const treeId = treeIds[link.indices[0]]!;
    const otherTreeId = treeIds[link.indices[1]]!;
    if (treeId === otherTreeId) {
      otherLinks.push(link);
    } else {
      forestLinks.push(link);
      treeIds = treeIds.map((id) => (id === otherTreeId ? treeId : id));
    }
  }
  return [...forestLinks, ...otherLinks].slice(0, MAX_DRAWN_LINK_COUNT);
}
