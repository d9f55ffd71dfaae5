import {
  computeMarginDb,
  isPairBudget,
  type LinkPair,
  type PairResult,
} from '@ridgelink/protocol';

import type { LinkBatch } from '@/features/connection/domain/link-batch';

import { canLink, type NetworkNode } from './network-node';

/** One direction between two sites, with the keys of the request that produced it. */
export interface DirectedBudget {
  readonly transmitKey: string;
  readonly receiveKey: string;
  /** Null when the server could not compute the pair. */
  readonly marginDb: number | null;
  /** The server's warnings, or its reason when `marginDb` is null. */
  readonly messages: readonly string[];
}

/** The last budgets, by the transmitting and then the receiving site's ID. */
export type PairBudgets = ReadonlyMap<
  string,
  ReadonlyMap<string, DirectedBudget>
>;

const NO_MESSAGES: readonly string[] = [];

/** The last budget of a direction that can link. It may be stale. */
export function findBudget(
  budgets: PairBudgets,
  transmitter: NetworkNode,
  receiver: NetworkNode
): DirectedBudget | undefined {
  return canLink(transmitter, receiver)
    ? budgets.get(transmitter.siteId)?.get(receiver.siteId)
    : undefined;
}

export function isBudgetCurrent(
  budget: DirectedBudget | undefined,
  transmitter: NetworkNode,
  receiver: NetworkNode
): boolean {
  return (
    budget?.transmitKey === transmitter.transmitKey &&
    budget.receiveKey === receiver.receiveKey
  );
}

/** The directions without a current budget, as indices into `nodes`. */
export function listPendingPairs(
  nodes: readonly NetworkNode[],
  budgets: PairBudgets
): LinkPair[] {
  const pairs: LinkPair[] = [];
  nodes.forEach((transmitter, transmitterIndex) => {
    const row = budgets.get(transmitter.siteId);
    nodes.forEach((receiver, receiverIndex) => {
      if (
        canLink(transmitter, receiver) &&
        !isBudgetCurrent(row?.get(receiver.siteId), transmitter, receiver)
      )
        pairs.push([transmitterIndex, receiverIndex]);
    });
  });
  return pairs;
}

/** Every transmitter of `pairs` must have a plan. */
export function createBatch(
  nodes: readonly NetworkNode[],
  pairs: readonly LinkPair[]
): LinkBatch {
  const transmitters = nodes.filter(({ plan }) => plan !== null);
  const planIndices = nodes.map((node) => transmitters.indexOf(node));
  return {
    plans: transmitters.map(({ plan }) => plan!),
    receivers: nodes,
    pairs: pairs.map(([transmitterIndex, receiverIndex]) => [
      planIndices[transmitterIndex]!,
      receiverIndex,
    ]),
  };
}

/** `budgets` with the `results` of `pairs`, which index the `nodes` that were requested. */
export function addResults(
  budgets: PairBudgets,
  nodes: readonly NetworkNode[],
  pairs: readonly LinkPair[],
  results: readonly (PairResult | undefined)[]
): PairBudgets {
  const rows = nodes.map(({ siteId }) => new Map(budgets.get(siteId)));
  pairs.forEach(([transmitterIndex, receiverIndex], index) => {
    const result = results[index];
    const receiver = nodes[receiverIndex]!;
    if (result)
      rows[transmitterIndex]!.set(
        receiver.siteId,
        createBudget(nodes[transmitterIndex]!, receiver, result)
      );
  });
  return new Map([
    ...budgets,
    ...nodes.map(({ siteId }, index) => [siteId, rows[index]!] as const),
  ]);
}

function createBudget(
  { transmitKey }: NetworkNode,
  { receiveKey, station }: NetworkNode,
  result: PairResult
): DirectedBudget {
  return isPairBudget(result)
    ? {
        transmitKey,
        receiveKey,
        marginDb: computeMarginDb(result.rxDbm, station.sensitivityDbm),
        messages: result.warnings ?? NO_MESSAGES,
      }
    : { transmitKey, receiveKey, marginDb: null, messages: [result.message] };
}
