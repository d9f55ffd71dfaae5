import { createStore, type StoreApi } from 'zustand';

import { createRequestSlot } from '@/core/http/request-slot';
import { createStoreContext } from '@/core/stores/create-store-context';
import type { ShowToast, Toast } from '@/core/toasts/toast';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import {
  buildCoverageRequest,
  isSamePlan,
  isSamePosition,
} from '@/features/preferences/domain/plan';
import {
  type PreferencesStore,
  selectPlan,
  usePreferences,
} from '@/features/preferences/presentation/preferences-store';

import {
  type Comparison,
  type ComparisonSlot,
  type CoverageResult,
  createCoverageResult,
  findFreeSlot,
} from '../domain/coverage-result';

export const COMPARISON_LIMIT_TOAST: Toast = {
  tone: 'error',
  message: { key: 'comparisonLimit' },
};

interface CoverageState {
  readonly status: 'idle' | 'computing';
  /** The last result. It stays while a later sweep runs or fails. */
  readonly result: CoverageResult | null;
  readonly comparisons: readonly Comparison[];
  readonly computeCoverage: () => Promise<void>;
  readonly cancelCoverage: () => void;
  readonly setResult: (result: CoverageResult | null) => void;
  /** Adds a sweep at most once: in `comparison.slot` if that is free, else in the first free slot. */
  readonly addComparison: (comparison: Comparison) => void;
  readonly removeComparison: (slot: ComparisonSlot) => void;
}

type CoverageStore = StoreApi<CoverageState>;

interface Dependencies {
  readonly client: PropagationClient;
  readonly preferences: PreferencesStore;
  readonly connection: ConnectionStore;
  readonly showToast: ShowToast;
}

export function createCoverageStore({
  client,
  preferences,
  connection,
  showToast,
}: Dependencies): CoverageStore {
  const requestSlot = createRequestSlot();

  async function computeCoverage() {
    const plan = selectPlan(preferences.getState());
    if (!plan) return;

    store.setState({ status: 'computing' });
    const response = await client.postCoverage(
      plan.serverUrl,
      buildCoverageRequest(plan),
      requestSlot.startRequest()
    );
    if (response.isOk()) {
      store.setState({
        status: 'idle',
        result: createCoverageResult(plan, response.value),
      });
    } else if (response.error.code !== 'cancelled') {
      store.setState({ status: 'idle' });
      connection
        .getState()
        .reportFailure(response.error, plan.serverUrl, computeCoverage);
    }
  }

  function cancelCoverage() {
    requestSlot.abortRequest();
    store.setState({ status: 'idle' });
  }

  function addComparison(comparison: Comparison) {
    const { comparisons } = store.getState();
    if (comparisons.some(({ plan }) => plan === comparison.plan)) return;

    const isSlotTaken = comparisons.some(
      ({ slot }) => slot === comparison.slot
    );
    const slot = isSlotTaken ? findFreeSlot(comparisons) : comparison.slot;
    if (!slot) return showToast(COMPARISON_LIMIT_TOAST);
    store.setState({ comparisons: [...comparisons, { ...comparison, slot }] });
  }

  const store = createStore<CoverageState>()((set, get) => ({
    status: 'idle',
    result: null,
    comparisons: [],
    computeCoverage,
    cancelCoverage,
    setResult: (result) => set({ result }),
    addComparison,
    removeComparison: (slot) =>
      set({
        comparisons: get().comparisons.filter(
          (comparison) => comparison.slot !== slot
        ),
      }),
  }));

  // Moving the transmitter makes current coverage stale, and removes coverage that was stale before.
  preferences.subscribe((state, previous) => {
    if (isSamePosition(state.transmitterPosition, previous.transmitterPosition))
      return;
    cancelCoverage();
    const { result } = store.getState();
    const isKept =
      result &&
      [previous, state].some((candidate) =>
        isSamePlan(result.plan, selectPlan(candidate))
      );
    if (!isKept) store.setState({ result: null });
  });

  return store;
}

export const {
  Provider: CoverageProvider,
  useApi: useCoverageApi,
  useSelector: useCoverage,
} = createStoreContext<CoverageState>('coverage');

export function useIsCoverageStale(): boolean {
  const result = useCoverage((state) => state.result);
  return usePreferences(
    (state) => result !== null && !isSamePlan(result.plan, selectPlan(state))
  );
}
