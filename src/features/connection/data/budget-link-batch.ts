import {
  createPairLink,
  type LinkPair,
  MAX_LINK_TRANSMITTER_COUNT,
  type PairResult,
} from '@ridgelink/protocol';
import { err, ok, type Result } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';
import { translateMessage } from '@/core/i18n/translate';
import { hasCapability } from '@/features/project/domain/plan';

import { buildLinksRequest, type LinkBatch } from '../domain/link-batch';
import type { PropagationClient } from './propagation-client';

/** Well under the protocol's limit, so that progress moves and a response parses in a few frames. */
const MAX_PAIRS_PER_REQUEST = 1000;
const CONCURRENT_BATCH_COUNT = 2;
const CONCURRENT_LINK_COUNT = 4;
/** After this many failed requests in a row, the fault is the server's and not one pair's. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 8;

interface BatchOptions {
  readonly signal: AbortSignal;
  readonly onProgress?: (doneCount: number) => void;
}

export interface BatchOutcome {
  /** In the order of `pairs`. Undefined where a request failed or was not sent. */
  readonly results: readonly (PairResult | undefined)[];
  /** Why some results are undefined, or null. Its code is `cancelled` after an abort. */
  readonly failure: Failure | null;
}

/** The pairs of one request, from `start` up to but not including `end`. */
interface Chunk {
  readonly start: number;
  readonly end: number;
}

/** Budgets every pair through `/links`, or through `/link` on a server without it. It never rejects. */
export async function budgetLinkBatch(
  client: PropagationClient,
  batch: LinkBatch,
  { signal, onProgress }: BatchOptions
): Promise<BatchOutcome> {
  const isBatched = hasCapability(batch.plans[0]?.server ?? null, 'links');
  const requestPairs = isBatched ? requestLinks : requestLink;
  const chunks = splitPairs(batch.pairs, isBatched ? MAX_PAIRS_PER_REQUEST : 1);
  const results: (PairResult | undefined)[] = batch.pairs.map(() => undefined);
  let failure: Failure | null = null;
  let nextChunkIndex = 0;
  let doneCount = 0;
  let failureCount = 0;
  let isStopped = false;

  async function requestChunks() {
    while (!isStopped && !signal.aborted && nextChunkIndex < chunks.length) {
      const { start, end } = chunks[nextChunkIndex++]!;
      const pairs = batch.pairs.slice(start, end);
      const response = await requestPairs(client, batch, pairs, signal);
      if (response.isOk()) {
        response.value.forEach((result, index) => {
          results[start + index] = result;
        });
        failureCount = 0;
      } else if (!isStopped) {
        failure = response.error;
        isStopped =
          !canContinueAfter(failure) ||
          ++failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
      }
      doneCount += pairs.length;
      if (!signal.aborted) onProgress?.(doneCount);
    }
  }

  const workerCount = isBatched
    ? CONCURRENT_BATCH_COUNT
    : CONCURRENT_LINK_COUNT;
  await Promise.all(Array.from({ length: workerCount }, requestChunks));
  return { results, failure: signal.aborted ? CANCELLED_FAILURE : failure };
}

const CANCELLED_FAILURE: Failure = {
  code: 'cancelled',
  message: { key: 'failureCancelled' },
};

/** Whether one pair's path could be the cause. */
function canContinueAfter({ code }: Failure): boolean {
  return code === 'serverError' || code === 'invalidResponse';
}

function splitPairs(pairs: readonly LinkPair[], maxPairCount: number): Chunk[] {
  const chunks: Chunk[] = [];
  const planIndices = new Set<number>();
  let start = 0;
  pairs.forEach(([planIndex], index) => {
    planIndices.add(planIndex);
    const end = index + 1;
    const isFull =
      end - start === maxPairCount ||
      planIndices.size === MAX_LINK_TRANSMITTER_COUNT;
    if (!isFull && end < pairs.length) return;
    chunks.push({ start, end });
    planIndices.clear();
    start = end;
  });
  return chunks;
}

type RequestPairs = (
  client: PropagationClient,
  batch: LinkBatch,
  pairs: readonly LinkPair[],
  signal: AbortSignal
) => Promise<Result<readonly PairResult[], Failure>>;

const requestLinks: RequestPairs = async (client, batch, pairs, signal) => {
  const response = await client.postLinks(
    batch.plans[0]!.server.url,
    buildLinksRequest(batch, pairs),
    signal
  );
  return response.andThen(({ results }) =>
    results.length === pairs.length
      ? ok(results)
      : err<never, Failure>({
          code: 'invalidResponse',
          message: { key: 'failureInvalidField', values: { field: 'results' } },
        })
  );
};

/** Takes one pair. A refusal becomes that pair's result, as it does in `/links`. */
const requestLink: RequestPairs = async (client, batch, pairs, signal) => {
  const response = await client.postLink(
    batch.plans[0]!.server.url,
    createPairLink(buildLinksRequest(batch, pairs), [0, 0]),
    signal
  );
  if (response.isOk()) {
    const { rxDbm, losses, successProbability, warnings } = response.value;
    return ok([{ rxDbm, losses, successProbability, warnings }]);
  }
  const { code, message } = response.error;
  return code === 'rejected'
    ? ok([{ cause: 'other', message: translateMessage(message) }])
    : err(response.error);
};
