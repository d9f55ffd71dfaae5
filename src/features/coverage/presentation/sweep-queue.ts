/** Hides the network's latency, and leaves most of the server's queue to other clients. */
const MAX_RUNNING_COUNT = 3;

export interface SweepQueue {
  /** Ignores a site that is already waiting or running. */
  readonly enqueueSites: (siteIds: readonly string[]) => void;
  /** Aborts the running sweeps of `siteIds`, and drops the waiting ones. */
  readonly cancelSites: (siteIds: readonly string[]) => void;
}

interface SweepQueueHandlers {
  readonly runSweep: (siteId: string, signal: AbortSignal) => Promise<void>;
  /** Called after each change, with the sites that are running or waiting. */
  readonly onChange: (pendingSiteIds: readonly string[]) => void;
}

/** Runs the sweeps of several sites in order, a few at a time. */
export function createSweepQueue({
  runSweep,
  onChange,
}: SweepQueueHandlers): SweepQueue {
  const waitingSiteIds = new Set<string>();
  const controllersBySiteId = new Map<string, AbortController>();

  async function runSite(siteId: string) {
    const controller = new AbortController();
    controllersBySiteId.set(siteId, controller);
    await runSweep(siteId, controller.signal);
    if (controller.signal.aborted) return;
    controllersBySiteId.delete(siteId);
    advanceQueue();
  }

  function advanceQueue() {
    for (const siteId of waitingSiteIds) {
      if (controllersBySiteId.size >= MAX_RUNNING_COUNT) break;
      waitingSiteIds.delete(siteId);
      void runSite(siteId);
    }
    onChange([...controllersBySiteId.keys(), ...waitingSiteIds]);
  }

  return {
    enqueueSites: (siteIds) => {
      for (const siteId of siteIds) {
        if (!controllersBySiteId.has(siteId)) waitingSiteIds.add(siteId);
      }
      advanceQueue();
    },
    cancelSites: (siteIds) => {
      if (siteIds.length === 0) return;
      for (const siteId of siteIds) {
        waitingSiteIds.delete(siteId);
        controllersBySiteId.get(siteId)?.abort();
        controllersBySiteId.delete(siteId);
      }
      advanceQueue();
    },
  };
}
