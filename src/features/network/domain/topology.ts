import { canTransmit } from '@/features/project/domain/parameters';

import type { NetworkNode } from './network-node';
import type { WorkingLink } from './network-summary';

/** All sites are IDs. A receive-only site relays nothing, so it joins no two groups. */
export interface Topology {
  /** The sites that reach each other, directly or by relays. Largest first; each site is in one. */
  readonly groups: readonly (readonly string[])[];
  /** The sites without a working link. */
  readonly isolatedSiteIds: readonly string[];
  /** The sites without which their group would split. */
  readonly criticalSiteIds: readonly string[];
}

type Neighbors = readonly (readonly number[])[];

export function analyzeTopology(
  nodes: readonly NetworkNode[],
  links: readonly WorkingLink[]
): Topology {
  const isRelay = nodes.map(({ station }) => canTransmit(station));
  const neighbors = listNeighbors(nodes.length, links);
  const relayNeighbors = neighbors.map((indices, index) =>
    isRelay[index] ? indices.filter((other) => isRelay[other]) : []
  );
  const { rootIndices, cutIndices } = traverseGraph(relayNeighbors);

  neighbors.forEach(([sourceIndex, otherSourceIndex], index) => {
    if (isRelay[index] || sourceIndex === undefined) return;
    rootIndices[index] = rootIndices[sourceIndex]!;
    const isOnlySource = otherSourceIndex === undefined;
    if (isOnlySource && relayNeighbors[sourceIndex]!.length > 0)
      cutIndices.add(sourceIndex);
  });

  const selectSiteIds = (predicate: (index: number) => boolean) =>
    nodes.filter((_, index) => predicate(index)).map(({ siteId }) => siteId);
  return {
    groups: [...new Set(rootIndices)]
      .map((root) => selectSiteIds((index) => rootIndices[index] === root))
      .sort((group, other) => other.length - group.length),
    isolatedSiteIds: selectSiteIds((index) => neighbors[index]!.length === 0),
    criticalSiteIds: selectSiteIds((index) => cutIndices.has(index)),
  };
}

/** For each node, the indices of the nodes that it has a link with. */
export function listNeighbors(
  nodeCount: number,
  links: readonly WorkingLink[]
): Neighbors {
  const neighbors = Array.from({ length: nodeCount }, (): number[] => []);
  for (const { indices } of links) {
    neighbors[indices[0]]!.push(indices[1]);
    neighbors[indices[1]]!.push(indices[0]);
  }
  return neighbors;
}

/** Each node's component, as the index of its root, and the articulation points (Hopcroft and Tarjan, 1973). */
function traverseGraph(neighbors: Neighbors) {
  const rootIndices = neighbors.map((_, index) => index);
  const depths = neighbors.map((): number | null => null);
  const cutIndices = new Set<number>();

  /** Returns the least depth that the subtree of `index` has an edge to. */
  function visitNode(index: number, depth: number, rootIndex: number): number {
    depths[index] = depth;
    rootIndices[index] = rootIndex;
    let lowDepth = depth;
    let childCount = 0;
    for (const neighbor of neighbors[index]!) {
      const neighborDepth = depths[neighbor] ?? null;
      if (neighborDepth !== null) {
        lowDepth = Math.min(lowDepth, neighborDepth);
        continue;
      }
      const childLowDepth = visitNode(neighbor, depth + 1, rootIndex);
      lowDepth = Math.min(lowDepth, childLowDepth);
      childCount++;
      if (depth === 0 ? childCount > 1 : childLowDepth >= depth)
        cutIndices.add(index);
    }
    return lowDepth;
  }

  neighbors.forEach((_, index) => {
    if (depths[index] === null) visitNode(index, 0, index);
  });
  return { rootIndices, cutIndices };
}
