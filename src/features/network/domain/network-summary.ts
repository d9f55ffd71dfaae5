import { classifyMargin } from '@ridgelink/protocol';

import { canLink, type NetworkNode } from './network-node';
import { findBudget, isBudgetCurrent, type PairBudgets } from './pair-budgets';

/** Two sites whose margin is not negative in any direction that transmits. */
export interface WorkingLink {
  /** Indices into the nodes. */
  readonly indices: readonly [number, number];
  /** The weaker direction's. */
  readonly marginDb: number;
  readonly isStale: boolean;
}

/** Counts are of links, whose two directions count once. */
export interface NetworkSummary {
  /** Pairs on one frequency, of which at least one end transmits. */
  readonly linkCount: number;
  readonly workingLinks: readonly WorkingLink[];
  /** Links that lack a budget. */
  readonly missingCount: number;
  /** Links whose budget is of an earlier request. */
  readonly staleCount: number;
  /** Links that the server could not compute. */
  readonly refusedCount: number;
  /** The server's reason for the first of those. */
  readonly refusalMessage: string | null;
  readonly warnings: readonly string[];
}

export function summarizeNetwork(
  nodes: readonly NetworkNode[],
  budgets: PairBudgets
): NetworkSummary {
  const workingLinks: WorkingLink[] = [];
  const warnings = new Set<string>();
  const counts = {
    linkCount: 0,
    missingCount: 0,
    staleCount: 0,
    refusedCount: 0,
  };
  let refusalMessage: string | null = null;

  function addLink(index: number, otherIndex: number) {
    const node = nodes[index]!;
    const other = nodes[otherIndex]!;
    const hasForward = canLink(node, other);
    const hasReverse = canLink(other, node);
    if (!hasForward && !hasReverse) return;
    counts.linkCount++;

    const forward = findBudget(budgets, node, other);
    const reverse = findBudget(budgets, other, node);
    if ((hasForward && !forward) || (hasReverse && !reverse)) {
      counts.missingCount++;
      return;
    }
    const isStale =
      (hasForward && !isBudgetCurrent(forward, node, other)) ||
      (hasReverse && !isBudgetCurrent(reverse, other, node));
    if (isStale) counts.staleCount++;

    if (forward?.marginDb === null || reverse?.marginDb === null) {
      const refused = forward?.marginDb === null ? forward : reverse;
      counts.refusedCount++;
      refusalMessage ??= refused?.messages[0] ?? null;
      return;
    }
    forward?.messages.forEach(addWarning);
    reverse?.messages.forEach(addWarning);
    const marginDb = Math.min(
      forward?.marginDb ?? Infinity,
      reverse?.marginDb ?? Infinity
    );
    if (classifyMargin(marginDb) !== 'fails')
      workingLinks.push({ indices: [index, otherIndex], marginDb, isStale });
  }

  function addWarning(warning: string) {
    warnings.add(warning);
  }

  for (let index = 0; index < nodes.length; index++)
    for (let otherIndex = index + 1; otherIndex < nodes.length; otherIndex++)
      addLink(index, otherIndex);
  return { ...counts, workingLinks, refusalMessage, warnings: [...warnings] };
}
