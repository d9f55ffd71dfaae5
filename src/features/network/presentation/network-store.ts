import { createStore, type StoreApi } from 'zustand';

import { createRequestSlot } from '@/core/http/request-slot';
import { createStoreContext } from '@/core/stores/create-store-context';
import { budgetLinkBatch } from '@/features/connection/data/budget-link-batch';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { BatchRequest } from '@/features/connection/presentation/batch-status';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import {
  hasCapability,
  type PropagationServer,
} from '@/features/project/domain/plan';
import type { ProjectStore } from '@/features/project/presentation/project-store';

import { type NetworkNode, updateNodes } from '../domain/network-node';
import {
  type NetworkSummary,
  summarizeNetwork,
} from '../domain/network-summary';
import {
  addResults,
  createBatch,
  listPendingPairs,
  type PairBudgets,
} from '../domain/pair-budgets';
import { analyzeTopology, type Topology } from '../domain/topology';

/** The most directions that are budgeted unasked, through `/links` (50 sites) and through `/link` (10 sites). */
const MAX_AUTOMATIC_BATCHED_COUNT = 2500;
const MAX_AUTOMATIC_SINGLE_COUNT = 90;

export interface Network {
  readonly nodes: readonly NetworkNode[];
  readonly budgets: PairBudgets;
  readonly summary: NetworkSummary;
  /** Null until every link has a budget. */
  readonly topology: Topology | null;
}

/** Where the budgets of a project file came from. */
interface SavedOrigin {
  readonly server: PropagationServer;
  /** An ISO 8601 time. */
  readonly savedAt: string;
}

interface NetworkState {
  /** Null until `startNetwork`, so that a project whose links nobody looks at costs nothing. */
  readonly network: Network | null;
  readonly request: BatchRequest;
  /** Set while the budgets are a project file's, which is until the next request. */
  readonly savedOrigin: SavedOrigin | null;
  /** The site whose links the list shows. It outlives the tab, which an open link unmounts. */
  readonly expandedSiteId: string | null;
  readonly setExpandedSiteId: (siteId: string | null) => void;
  readonly showSavedBudgets: (
    origin: SavedOrigin,
    budgets: PairBudgets
  ) => void;
  /** From now on, keeps the links current while that takes only a few requests. */
  readonly startNetwork: () => void;
  /** Budgets every direction that has no current budget, however many. */
  readonly computeLinks: () => void;
  /** Keeps the budgets that have arrived. */
  readonly cancelLinks: () => void;
  readonly refreshNetwork: () => void;
  /** Returns the function that undoes it. */
  readonly clearNetwork: () => () => void;
}

interface Dependencies {
  readonly client: PropagationClient;
  readonly project: ProjectStore;
  readonly connection: ConnectionStore;
  /** The tab shows a failed request itself. */
  readonly isLinksTabShown: () => boolean;
}

const IDLE: BatchRequest = { status: 'idle' };

function createNetwork(
  nodes: readonly NetworkNode[],
  budgets: PairBudgets
): Network {
  const summary = summarizeNetwork(nodes, budgets);
  const topology =
    summary.missingCount === 0
      ? analyzeTopology(nodes, summary.workingLinks)
      : null;
  return { nodes, budgets, summary, topology };
}

export function createNetworkStore({
  client,
  project,
  connection,
  isLinksTabShown,
}: Dependencies): StoreApi<NetworkState> {
  const requestSlot = createRequestSlot();
  let serverUrl = connection.getState().server?.url;

  const isAvailable = () => connection.getState().availability === 'available';
  const getAutomaticLimit = () =>
    hasCapability(connection.getState().server, 'links')
      ? MAX_AUTOMATIC_BATCHED_COUNT
      : MAX_AUTOMATIC_SINGLE_COUNT;

  function reportProgress(fraction: number) {
    const { request } = store.getState();
    const percent = Math.floor(100 * fraction);
    if (request.status !== 'computing' || request.percent !== percent)
      store.setState({ request: { status: 'computing', percent } });
  }

  async function requestBudgets(getPairLimit: () => number) {
    const signal = requestSlot.startRequest();
    reportProgress(0);
    if (store.getState().savedOrigin) {
      store.setState({ savedOrigin: null });
      refreshNetwork();
    }
    await connection.getState().waitForCapabilities();
    const { network } = store.getState();
    if (signal.aborted || !network) return;

    const { nodes, budgets } = network;
    const url = serverUrl;
    const pairs = listPendingPairs(nodes, budgets);
    if (pairs.length > getPairLimit() || !isAvailable() || !url)
      return store.setState({ request: IDLE });

    const { results, failure } = await budgetLinkBatch(
      client,
      createBatch(nodes, pairs),
      { signal, onProgress: (count) => reportProgress(count / pairs.length) }
    );
    const current = store.getState().network;
    if (!current) return;
    const newBudgets = addResults(current.budgets, nodes, pairs, results);
    store.setState({ network: createNetwork(current.nodes, newBudgets) });
    if (signal.aborted) return;

    store.setState({ request: failure ? { status: 'failed', failure } : IDLE });
    if (failure && (failure.code === 'unreachable' || !isLinksTabShown()))
      connection.getState().reportFailure(failure, url, computeLinks);
    // The project may have changed in the meantime.
    requestIfIdle();
  }

  function requestIfIdle() {
    const { network, request } = store.getState();
    if (!network || request.status !== 'idle' || !isAvailable()) return;
    const { missingCount, staleCount } = network.summary;
    if (missingCount + staleCount > 0) void requestBudgets(getAutomaticLimit);
  }

  function refreshNetwork() {
    const { server } = connection.getState();
    if (server?.url !== serverUrl) stopRequest(IDLE);
    serverUrl = server?.url;

    const { network, request, savedOrigin } = store.getState();
    if (!network) return;
    const nodes = updateNodes(
      network.nodes,
      project.getState().project,
      savedOrigin?.server ?? server
    );
    if (nodes !== network.nodes)
      store.setState({
        network: createNetwork(nodes, network.budgets),
        request: request.status === 'computing' ? request : IDLE,
      });
    requestIfIdle();
  }

  function stopRequest(request: BatchRequest) {
    requestSlot.abortRequest();
    store.setState({ request });
  }

  function computeLinks() {
    // A toast's Retry can outlive the network.
    if (!store.getState().network) return;
    if (isAvailable()) void requestBudgets(() => Infinity);
    else connection.getState().reportUnavailable(computeLinks);
  }

  const store = createStore<NetworkState>()((set, get) => ({
    network: null,
    request: IDLE,
    savedOrigin: null,
    expandedSiteId: null,
    setExpandedSiteId: (expandedSiteId) => set({ expandedSiteId }),
    computeLinks,
    refreshNetwork,
    showSavedBudgets: (savedOrigin, budgets) => {
      stopRequest(IDLE);
      set({ savedOrigin, network: createNetwork([], budgets) });
      refreshNetwork();
    },
    cancelLinks: () => stopRequest({ status: 'cancelled' }),
    startNetwork: () => {
      if (!get().network) set({ network: createNetwork([], new Map()) });
      refreshNetwork();
    },
    clearNetwork: () => {
      const { network, savedOrigin } = get();
      stopRequest(IDLE);
      set({ network: null, savedOrigin: null });
      return () => {
        if (network) set({ network, savedOrigin });
        refreshNetwork();
      };
    },
  }));
  return store;
}

export const {
  Provider: NetworkProvider,
  useApi: useNetworkApi,
  useSelector: useNetwork,
} = createStoreContext<NetworkState>('network');
