import type { Failure } from '@/core/errors/failure';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import { isSamePosition, type Plan } from '@/features/project/domain/plan';

import type { RequestSweep } from '../data/request-sweep';
import type {
  CoverageResult,
  ResultsBySiteId,
} from '../domain/coverage-result';
import { createSweepQueue } from './sweep-queue';

export interface SweepProgress {
  /** The sites that are running or waiting, or whose results are not yet published. */
  readonly siteIds: readonly string[];
  readonly finishedCount: number;
  readonly totalCount: number;
}

/** A site's last sweep failed. It applies while the site's plan is the same. */
export interface SweepFailure {
  readonly plan: Plan;
  readonly failure: Failure;
}

export interface SweepBatch {
  /** Starts a batch, or adds to the one that is running. */
  readonly addSites: (siteIds: readonly string[]) => void;
  /** Publishes the results that have arrived, and drops the rest. */
  readonly cancelBatch: () => void;
  /** Cancels each sweep whose site has moved or is gone, and all of them when the server has changed. */
  readonly cancelObsoleteSweeps: () => void;
}

interface Dependencies {
  readonly requestSweep: RequestSweep;
  readonly connection: ConnectionStore;
  readonly getPlan: (siteId: string) => Plan | null;
  readonly getGridSize: (siteId: string) => number | undefined;
  /** Null when the batch has ended. */
  readonly onProgress: (progress: SweepProgress | null) => void;
  readonly onResults: (results: ResultsBySiteId) => void;
  readonly onFailure: (siteId: string, failure: SweepFailure) => void;
  /** The batch has run to its end, and has at least one result. */
  readonly onComplete: () => void;
}

/** Sweeps a set of sites. One that fails does not stop the others, unless the server is unreachable. */
export function createSweepBatch({
  requestSweep,
  connection,
  getPlan,
  getGridSize,
  onProgress,
  onResults,
  onFailure,
  onComplete,
}: Dependencies): SweepBatch {
  const queue = createSweepQueue({ runSweep, onChange: handleQueueChange });
  const startedPlans = new Map<string, Plan>();
  const unpublishedResults = new Map<string, CoverageResult>();
  const failures = new Map<string, SweepFailure>();
  let pendingSiteIds: readonly string[] = [];
  let resultCount = 0;
  let isCancelled = false;

  async function runSweep(siteId: string, signal: AbortSignal) {
    const startedPlan = getPlan(siteId);
    if (startedPlan) startedPlans.set(siteId, startedPlan);
    await connection.getState().waitForCapabilities();
    const plan = getPlan(siteId);
    if (signal.aborted || !plan) return;

    const gridOptions = { gridSize: getGridSize(siteId) };
    const result = await requestSweep(plan, gridOptions, signal);
    if (signal.aborted) return;
    if (result.isOk()) {
      unpublishedResults.set(siteId, result.value);
      resultCount++;
      return;
    }
    const sweepFailure = { plan, failure: result.error };
    failures.set(siteId, sweepFailure);
    onFailure(siteId, sweepFailure);
    if (result.error.code === 'unreachable') abandonBatch(sweepFailure);
  }

  /** Ends the batch, and lets Retry resume it. */
  function abandonBatch(sweepFailure: SweepFailure) {
    for (const siteId of pendingSiteIds) failures.set(siteId, sweepFailure);
    queue.cancelSites(pendingSiteIds);
  }

  function handleQueueChange(siteIds: readonly string[]) {
    pendingSiteIds = siteIds;
    // Every publication combines all rasters again. Doubling its size keeps the total work linear.
    const isDue = 2 * unpublishedResults.size >= resultCount;
    if (unpublishedResults.size > 0 && (isDue || siteIds.length === 0)) {
      onResults(Object.fromEntries(unpublishedResults));
      unpublishedResults.clear();
    }
    if (siteIds.length === 0) return endBatch();

    const finishedCount = resultCount + failures.size;
    onProgress({
      siteIds: [...unpublishedResults.keys(), ...siteIds],
      finishedCount,
      totalCount: finishedCount + siteIds.length,
    });
  }

  function endBatch() {
    const failedSiteIds = [...failures.keys()];
    const lastFailure = [...failures.values()].at(-1);
    const isComplete = !isCancelled && resultCount > 0;
    const reportedFailure = isCancelled ? undefined : lastFailure;
    startedPlans.clear();
    failures.clear();
    resultCount = 0;
    isCancelled = false;

    onProgress(null);
    if (isComplete) onComplete();
    if (reportedFailure) {
      const { failure, plan } = reportedFailure;
      connection
        .getState()
        .reportFailure(failure, plan.server.url, () =>
          queue.enqueueSites(failedSiteIds)
        );
    }
  }

  function cancelBatch() {
    isCancelled = pendingSiteIds.length > 0;
    queue.cancelSites(pendingSiteIds);
  }

  function cancelObsoleteSweeps() {
    const serverUrl = connection.getState().server?.url;
    if (
      [...startedPlans.values()].some(({ server }) => server.url !== serverUrl)
    )
      return cancelBatch();

    const isObsolete = (siteId: string) => {
      const position = getPlan(siteId)?.transmitterPosition;
      const startedPosition = startedPlans.get(siteId)?.transmitterPosition;
      return (
        !position || !isSamePosition(position, startedPosition ?? position)
      );
    };
    queue.cancelSites(pendingSiteIds.filter(isObsolete));
  }

  return { addSites: queue.enqueueSites, cancelBatch, cancelObsoleteSweeps };
}
