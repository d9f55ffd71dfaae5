import { createStore, type StoreApi } from 'zustand';

import { createRequestSlot } from '@/core/http/request-slot';
import { createStoreContext } from '@/core/stores/create-store-context';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import { useActivePlan } from '@/features/connection/presentation/use-active-plan';
import {
  createActivePlan,
  isSamePosition,
  type Plan,
} from '@/features/project/domain/plan';
import {
  buildCoverageRequest,
  isSamePlan,
} from '@/features/project/domain/plan-request';
import {
  type ProjectStore,
  useProject,
} from '@/features/project/presentation/project-store';

import {
  type CoverageResult,
  createCoverageResult,
} from '../domain/coverage-result';

type ResultsBySiteId = Readonly<Partial<Record<string, CoverageResult>>>;

interface CoverageState {
  readonly status: 'idle' | 'computing';
  /** Each site's last result. It stays while a later sweep runs or fails. */
  readonly results: ResultsBySiteId;
  readonly computeCoverage: () => Promise<void>;
  readonly cancelCoverage: () => void;
  /** Cancels the pending sweep if its transmitter has moved or its server is no longer the current one. */
  readonly cancelObsoleteSweep: () => void;
  readonly setResults: (results: ResultsBySiteId) => void;
}

type CoverageStore = StoreApi<CoverageState>;

interface Dependencies {
  readonly client: PropagationClient;
  readonly project: ProjectStore;
  readonly connection: ConnectionStore;
}

export function createCoverageStore({
  client,
  project,
  connection,
}: Dependencies): CoverageStore {
  const requestSlot = createRequestSlot();
  let pendingPlan: Plan | null = null;

  const getPlan = () =>
    createActivePlan(project.getState().project, connection.getState().server);

  async function computeCoverage() {
    const siteId = project.getState().project.activeSiteId;
    pendingPlan = getPlan();
    if (siteId === null || !pendingPlan) return;

    store.setState({ status: 'computing' });
    const signal = requestSlot.startRequest();
    await connection.getState().waitForCapabilities();
    const plan = getPlan();
    if (signal.aborted || !plan) return;

    const response = await client.postCoverage(
      plan.server.url,
      buildCoverageRequest(plan),
      signal
    );
    if (response.isOk()) {
      const result = createCoverageResult(plan, response.value);
      store.setState(({ results }) => ({
        status: 'idle',
        results: { ...results, [siteId]: result },
      }));
    } else if (response.error.code !== 'cancelled') {
      store.setState({ status: 'idle' });
      connection
        .getState()
        .reportFailure(response.error, plan.server.url, computeCoverage);
    }
  }

  function cancelCoverage() {
    requestSlot.abortRequest();
    store.setState({ status: 'idle' });
  }

  function cancelObsoleteSweep() {
    if (store.getState().status === 'idle') return;
    const plan = getPlan();
    const isCurrent =
      plan?.server.url === pendingPlan?.server.url &&
      isSamePosition(
        plan?.transmitterPosition,
        pendingPlan?.transmitterPosition
      );
    if (!isCurrent) cancelCoverage();
  }

  const store = createStore<CoverageState>()((set) => ({
    status: 'idle',
    results: {},
    computeCoverage,
    cancelCoverage,
    cancelObsoleteSweep,
    setResults: (results) => set({ results }),
  }));
  return store;
}

export const {
  Provider: CoverageProvider,
  useApi: useCoverageApi,
  useSelector: useCoverage,
} = createStoreContext<CoverageState>('coverage');

/** The transmitter's last result, which may be stale. */
export function useActiveCoverage(): CoverageResult | null {
  const siteId = useProject((state) => state.project.activeSiteId);
  return useCoverage((state) =>
    siteId === null ? null : (state.results[siteId] ?? null)
  );
}

export function useIsCoverageStale(): boolean {
  const result = useActiveCoverage();
  const plan = useActivePlan();
  return result !== null && !isSamePlan(result.plan, plan);
}
