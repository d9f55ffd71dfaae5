import type { GeoPoint } from '@ridgelink/protocol';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { createRequestSlot } from '@/core/http/request-slot';
import { createStoreContext } from '@/core/stores/create-store-context';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { BatchRequest } from '@/features/connection/presentation/batch-status';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import type { Direction } from '@/features/coverage/domain/direction';
import type { Route } from '@/features/project/domain/project';
import { findRoute } from '@/features/project/domain/route';
import type { ProjectStore } from '@/features/project/presentation/project-store';

import { type BudgetCache, budgetRoute } from '../data/budget-route';
import type { VerdictRun } from '../domain/route-analysis';
import type { RouteSource } from '../domain/route-request';
import {
  createRouteView,
  isViewCurrent,
  type RouteView,
  updateRouteView,
  type ViewContext,
} from '../domain/route-view';

type RouteViews = Readonly<Record<string, RouteView>>;

interface RouteState {
  /** By route ID. A deleted route's view stays, for Undo. */
  readonly views: RouteViews;
  /** The route whose sheet is open. Only its result is kept current. */
  readonly openRouteId: string | null;
  readonly request: BatchRequest;
  /** The distance along the open route that is being read. */
  readonly cursorM: number | null;
  readonly selectedGap: VerdictRun | null;
  /** The route that is being drawn, or was last. */
  readonly draftPoints: readonly GeoPoint[];
  readonly openRoute: (route: Route) => void;
  readonly closeRoute: () => void;
  readonly setSource: (source: RouteSource) => void;
  readonly computeRoute: () => void;
  readonly cancelRoute: () => void;
  readonly setCursor: (cursorM: number, selectedGap?: VerdictRun) => void;
  readonly setDraftPoints: (points: readonly GeoPoint[]) => void;
  readonly refreshRoutes: () => void;
  /** Removes every result, and returns the function that undoes it. */
  readonly clearRoutes: () => () => void;
}

interface Dependencies {
  readonly client: PropagationClient;
  readonly project: ProjectStore;
  readonly connection: ConnectionStore;
  readonly getDirection: () => Direction;
}

const IDLE: BatchRequest = { status: 'idle' };
const NO_CURSOR = { cursorM: null, selectedGap: null };

export function selectOpenView({
  views,
  openRouteId,
}: RouteState): RouteView | undefined {
  return openRouteId === null ? undefined : views[openRouteId];
}

export function createRouteStore({
  client,
  project,
  connection,
  getDirection,
}: Dependencies): StoreApi<RouteState> {
  const requestSlot = createRequestSlot();
  const caches = new WeakMap<RouteView['path'], BudgetCache>();

  const isAvailable = () => connection.getState().availability === 'available';
  const getOpenView = () => selectOpenView(store.getState());
  const getContext = (): ViewContext => ({
    project: project.getState().project,
    server: connection.getState().server,
    direction: getDirection(),
  });

  function stopRequest(request: BatchRequest) {
    requestSlot.abortRequest();
    store.setState({ request });
  }

  function setViews(views: RouteViews) {
    const previous = getOpenView();
    if (!shallow(views, store.getState().views)) store.setState({ views });
    const current = getOpenView();
    if (current?.analysis !== previous?.analysis)
      store.setState({ selectedGap: null });
    if (current?.request !== previous?.request) stopRequest(IDLE);
    if (store.getState().request.status === 'idle' && isAvailable())
      void requestOpenRoute();
  }

  function updateOpenView(view: RouteView, result = view.result) {
    const { views, openRouteId } = store.getState();
    if (openRouteId === null) return;
    setViews({
      ...views,
      [openRouteId]: updateRouteView(view, getContext(), result),
    });
  }

  function reportProgress(fraction: number) {
    const percent = Math.floor(100 * fraction);
    store.setState({ request: { status: 'computing', percent } });
  }

  async function requestOpenRoute() {
    const view = getOpenView();
    if (!view?.request || isViewCurrent(view)) return;
    const signal = requestSlot.startRequest();
    reportProgress(0);
    await connection.getState().waitForCapabilities();
    // New capabilities can leave the key unchanged, so the plans are read again.
    const { path, request } = updateRouteView(
      { ...view, request: null },
      getContext()
    );
    if (signal.aborted || !request) return;

    const cache = caches.get(path) ?? new Map();
    caches.set(path, cache);
    const result = await budgetRoute(client, path, request, {
      cache,
      signal,
      onProgress: reportProgress,
    });
    if (signal.aborted) return;
    if (result.isOk()) {
      store.setState({ request: IDLE });
      return updateOpenView(getOpenView() ?? view, result.value);
    }
    store.setState({ request: { status: 'failed', failure: result.error } });
    // The sheet shows the failure, and a probe tells the rest of the app about an outage.
    if (result.error.code === 'unreachable')
      void connection.getState().probeServer();
  }

  function refreshRoutes() {
    const context = getContext();
    const { views, request } = store.getState();
    // After an outage, the request is sent again as soon as the server returns.
    if (request.status === 'failed' && !isAvailable()) stopRequest(IDLE);
    const entries = Object.entries(views).map(([routeId, view]) => [
      routeId,
      findRoute(context.project, routeId)
        ? updateRouteView(view, context)
        : view,
    ]);
    setViews(Object.fromEntries(entries));
  }

  const store = createStore<RouteState>()((set, get) => ({
    views: {},
    openRouteId: null,
    request: IDLE,
    ...NO_CURSOR,
    draftPoints: [],
    refreshRoutes,
    openRoute: (route) => {
      stopRequest(IDLE);
      set({ openRouteId: route.id, ...NO_CURSOR });
      updateOpenView(getOpenView() ?? createRouteView(route));
    },
    closeRoute: () => {
      stopRequest(IDLE);
      set({ openRouteId: null, ...NO_CURSOR });
    },
    setSource: (source) => {
      const view = getOpenView();
      if (view) updateOpenView({ ...view, source });
    },
    computeRoute: () => void requestOpenRoute(),
    cancelRoute: () => stopRequest({ status: 'cancelled' }),
    setCursor: (cursorM, selectedGap) =>
      set({ cursorM, selectedGap: selectedGap ?? null }),
    setDraftPoints: (draftPoints) => set({ draftPoints }),
    clearRoutes: () => {
      const { views } = get();
      setViews({});
      return () => {
        set({ views: { ...views, ...get().views } });
        refreshRoutes();
      };
    },
  }));
  return store;
}

export const {
  Provider: RouteProvider,
  useApi: useRouteApi,
  useSelector: useRoutes,
} = createStoreContext<RouteState>('route');
