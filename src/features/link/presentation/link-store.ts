import type { GeoPoint } from '@ridgelink/protocol';
import { createStore, type StoreApi } from 'zustand';

import type { Failure } from '@/core/errors/failure';
import type { Haptics } from '@/core/services/app-services';
import { createStoreContext } from '@/core/stores/create-store-context';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import type { ProjectStore } from '@/features/project/presentation/project-store';

import type { LinkResult } from '../domain/link-result';
import {
  createLinkInput,
  findLinkProblem,
  type LinkSelection,
  resolveLink,
  reverseLink,
} from '../domain/link-selection';
import { type Budget, createBudgetLoader, EMPTY_BUDGET } from './budget-loader';

const VERDICT_HAPTICS = {
  closes: 'success',
  marginal: 'warning',
  fails: 'error',
} as const;

interface LinkSnapshot {
  /** Null while no link is open. */
  readonly selection: LinkSelection | null;
  readonly result: LinkResult | null;
  /** The opposite direction. It is empty when the receiver has no power. */
  readonly talkBack: Budget;
  /** Where the chart's cursor was released, from the transmitter. */
  readonly cursorDistanceM: number | null;
}

/** `result` and `request` are those of the direction shown. */
interface LinkState extends LinkSnapshot, Budget {
  readonly placeReceiver: (position: GeoPoint) => void;
  readonly linkSites: (siteId: string, otherSiteId: string) => void;
  /** Budgets each direction whose input has changed. */
  readonly refreshLink: () => void;
  readonly retryLink: () => void;
  /** Changes the direction shown, and no site. */
  readonly swapEnds: () => void;
  readonly setCursorDistanceM: (distanceM: number) => void;
  readonly closeLink: () => void;
  readonly restoreLink: (snapshot: LinkSnapshot) => void;
}

type LinkStore = StoreApi<LinkState>;

interface Dependencies {
  readonly client: PropagationClient;
  readonly project: ProjectStore;
  readonly connection: ConnectionStore;
  readonly haptics: Haptics;
}

const CLOSED: LinkSnapshot = {
  selection: null,
  result: null,
  talkBack: EMPTY_BUDGET,
  cursorDistanceM: null,
};

/** The spec asks for a toast when no response arrives. The link sheet shows every other failure. */
export function isReportedByToast({ code }: Failure): boolean {
  return code === 'unreachable' || code === 'timeout';
}

export function createLinkStore({
  client,
  project,
  connection,
  haptics,
}: Dependencies): LinkStore {
  const getProject = () => project.getState().project;
  const isServerAvailable = () =>
    connection.getState().availability === 'available';

  const shownLoader = createBudgetLoader({
    client,
    isServerAvailable,
    getBudget: () => store.getState(),
    setBudget: (budget) => store.setState(budget),
    onResult: ({ verdict }) => {
      store.setState({ cursorDistanceM: null });
      haptics.playNotification(VERDICT_HAPTICS[verdict]);
    },
    onFailure: (failure, { plan }) => {
      if (isReportedByToast(failure))
        connection
          .getState()
          .reportFailure(failure, plan.server.url, retryLink);
    },
  });
  const talkBackLoader = createBudgetLoader({
    client,
    isServerAvailable,
    getBudget: () => store.getState().talkBack,
    setBudget: (talkBack) => store.setState({ talkBack }),
  });

  function refreshLink() {
    const { selection } = store.getState();
    if (!selection) return;
    const link = resolveLink(getProject(), selection);
    if (!link) return restoreLink(CLOSED);

    const { server } = connection.getState();
    shownLoader.loadBudget(createLinkInput(getProject(), link, server));
    talkBackLoader.loadBudget(
      createLinkInput(getProject(), reverseLink(link), server)
    );
    if (findLinkProblem(getProject(), link))
      store.setState({ ...CLOSED, selection });
  }

  function retryLink() {
    if (!isServerAvailable())
      return connection.getState().reportUnavailable(retryLink);
    shownLoader.clearFailure();
    talkBackLoader.clearFailure();
    refreshLink();
  }

  function openLink(selection: LinkSelection) {
    // A Retry that waited for a probe can arrive after an end was removed.
    if (!resolveLink(getProject(), selection)) return;

    if (!isServerAvailable())
      return connection.getState().reportUnavailable(() => openLink(selection));
    store.setState({ selection });
    retryLink();
  }

  function restoreLink({
    selection,
    result,
    talkBack,
    cursorDistanceM,
  }: LinkSnapshot) {
    shownLoader.resetRequest();
    talkBackLoader.resetRequest();
    store.setState({
      selection,
      result,
      talkBack: { ...EMPTY_BUDGET, result: talkBack.result },
      cursorDistanceM,
    });
    refreshLink();
  }

  /** The two results change places, so a swap needs no server. */
  function swapEnds() {
    const { selection, result, talkBack } = store.getState();
    if (!selection) return;
    restoreLink({
      selection: { ...selection, isReversed: !selection.isReversed },
      result: talkBack.result,
      talkBack: { ...EMPTY_BUDGET, result },
      cursorDistanceM: null,
    });
  }

  const store: LinkStore = createStore<LinkState>()((set) => ({
    ...EMPTY_BUDGET,
    ...CLOSED,
    placeReceiver: (position) =>
      openLink({ type: 'tap', position, isReversed: false }),
    linkSites: (siteId, otherSiteId) =>
      openLink({
        type: 'sites',
        siteIds: [siteId, otherSiteId],
        isReversed: false,
      }),
    refreshLink,
    retryLink,
    restoreLink,
    swapEnds,
    closeLink: () => restoreLink(CLOSED),
    setCursorDistanceM: (cursorDistanceM) => set({ cursorDistanceM }),
  }));
  return store;
}

export const {
  Provider: LinkProvider,
  useApi: useLinkApi,
  useSelector: useLink,
} = createStoreContext<LinkState>('link');
