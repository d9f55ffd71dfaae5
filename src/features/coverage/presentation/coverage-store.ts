import { createStore, type StoreApi } from 'zustand';

import { createRequestSlot } from '@/core/http/request-slot';
import { createStoreContext } from '@/core/stores/create-store-context';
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

export interface CoverageState {
  readonly status: 'idle' | 'computing';
  /** The last result. It stays while a later sweep runs or fails. */
  readonly result: CoverageResult | null;
  readonly comparisons: readonly Comparison[];
  readonly computeCoverage: () => Promise<void>;
  readonly cancelCoverage: () => void;
  readonly setResult: (result: CoverageResult | null) => void;
  /** Takes `comparison.slot` if that is free, else the first free slot. With none free, it does nothing. */
  readonly addComparison: (
    comparison: Omit<Comparison, 'slot'> & Partial<Pick<Comparison, 'slot'>>
  ) => void;
  readonly removeComparison: (slot: ComparisonSlot) => void;
}

export type CoverageStore = StoreApi<CoverageState>;

interface Dependencies {
  readonly client: PropagationClient;
  readonly preferences: PreferencesStore;
  readonly connection: ConnectionStore;
}

export function createCoverageStore({
  client,
  preferences,
  connection,
}: Dependencies): CoverageStore {
  const requestSlot = createRequestSlot();

  async function computeCoverage() {
    const plan = selectPlan(preferences.getState());
    if (!plan) return;

    store.setState({ status: 'computing' });
    const reply = await client.postCoverage(
      plan.serverUrl,
      buildCoverageRequest(plan),
      requestSlot.startRequest()
    );
    if (reply.isOk()) {
      store.setState({
        status: 'idle',
        result: createCoverageResult(plan, reply.value),
      });
    } else if (reply.error.code !== 'cancelled') {
      store.setState({ status: 'idle' });
      connection
        .getState()
        .reportFailure(reply.error, plan.serverUrl, computeCoverage);
    }
  }

  function cancelCoverage() {
    requestSlot.abortRequest();
    store.setState({ status: 'idle' });
  }

  const store = createStore<CoverageState>()((set, get) => ({
    status: 'idle',
    result: null,
    comparisons: [],
    computeCoverage,
    cancelCoverage,
    setResult: (result) => set({ result }),
    addComparison: (comparison) => {
      const { comparisons } = get();
      const isOwnSlotFree =
        comparison.slot &&
        comparisons.every(({ slot }) => slot !== comparison.slot);
      const slot = isOwnSlotFree ? comparison.slot : findFreeSlot(comparisons);
      if (slot) set({ comparisons: [...comparisons, { ...comparison, slot }] });
    },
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
