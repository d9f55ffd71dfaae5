import type { GeoPoint } from '@ridgelink/protocol';
import { createStore, type StoreApi } from 'zustand';

import type { Failure } from '@/core/errors/failure';
import { createRequestSlot } from '@/core/http/request-slot';
import type { Haptics } from '@/core/services/app-services';
import { createStoreContext } from '@/core/stores/create-store-context';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import type { ProjectStore } from '@/features/project/presentation/project-store';

import {
  buildLinkRequest,
  createLinkResult,
  isSameInput,
  type LinkInput,
  type LinkResult,
} from '../domain/link-result';
import {
  createLinkInput,
  type LinkSelection,
  resolveLink,
} from '../domain/link-selection';

const VERDICT_HAPTICS = {
  closes: 'success',
  marginal: 'warning',
  fails: 'error',
} as const;

type LinkRequestState =
  | { readonly status: 'idle' }
  | { readonly status: 'loading'; readonly input: LinkInput }
  | {
      readonly status: 'failed';
      readonly input: LinkInput;
      readonly failure: Failure;
    };

interface LinkSnapshot {
  /** Null while no link is open. */
  readonly selection: LinkSelection | null;
  /** The last result. It stays while a later request loads or fails. */
  readonly result: LinkResult | null;
  /** The profile sample at which the chart's cursor was released. */
  readonly cursorIndex: number | null;
}

interface LinkState extends LinkSnapshot {
  readonly request: LinkRequestState;
  readonly placeReceiver: (position: GeoPoint) => void;
  readonly linkSites: (siteId: string, otherSiteId: string) => void;
  /** Budgets the open link, unless the result or the last request already has the current input. */
  readonly refreshLink: () => void;
  readonly retryLink: () => void;
  /** Changes the direction shown, and no site. */
  readonly swapEnds: () => void;
  readonly setCursorIndex: (index: number) => void;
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

const IDLE: LinkRequestState = { status: 'idle' };
const CLOSED: LinkSnapshot = {
  selection: null,
  result: null,
  cursorIndex: null,
};

export function createLinkStore({
  client,
  project,
  connection,
  haptics,
}: Dependencies): LinkStore {
  const requestSlot = createRequestSlot();
  const getProject = () => project.getState().project;
  const isAvailable = () => connection.getState().availability === 'available';

  async function requestLink(input: LinkInput) {
    const serverUrl = input.plan.server.url;
    store.setState({ request: { status: 'loading', input } });
    const response = await client.postLink(
      serverUrl,
      buildLinkRequest(input),
      requestSlot.startRequest()
    );

    if (response.isOk()) {
      const result = createLinkResult(input, response.value);
      store.setState({ request: IDLE, result, cursorIndex: null });
      haptics.playNotification(VERDICT_HAPTICS[result.verdict]);
    } else if (response.error.code !== 'cancelled') {
      store.setState({
        request: { status: 'failed', input, failure: response.error },
      });
      connection.getState().reportFailure(response.error, serverUrl, retryLink);
    }
  }

  function refreshLink() {
    const { selection, result, request } = store.getState();
    const link = resolveLink(getProject(), selection);
    const input = createLinkInput(
      getProject(),
      link,
      connection.getState().server
    );
    if (request.status !== 'idle' && isSameInput(request.input, input)) return;

    requestSlot.abortRequest();
    if (request.status !== 'idle') store.setState({ request: IDLE });
    if (selection && !link) return store.setState(CLOSED);
    if (result && isSameInput(result, input)) return;
    if (input && isAvailable()) void requestLink(input);
  }

  function retryLink() {
    if (!isAvailable())
      return connection.getState().reportUnavailable(retryLink);
    if (store.getState().request.status === 'failed')
      store.setState({ request: IDLE });
    refreshLink();
  }

  function openLink(selection: LinkSelection) {
    // A Retry that waited for a probe can arrive after an end was removed.
    if (!resolveLink(getProject(), selection)) return;

    if (!isAvailable())
      return connection.getState().reportUnavailable(() => openLink(selection));
    store.setState({ selection });
    retryLink();
  }

  function restoreLink({ selection, result, cursorIndex }: LinkSnapshot) {
    store.setState({ selection, result, cursorIndex });
    refreshLink();
  }

  const store = createStore<LinkState>()((set, get) => ({
    ...CLOSED,
    request: IDLE,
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
    closeLink: () => restoreLink(CLOSED),
    setCursorIndex: (cursorIndex) => set({ cursorIndex }),
    swapEnds: () => {
      const { selection } = get();
      if (selection)
        openLink({ ...selection, isReversed: !selection.isReversed });
    },
  }));
  return store;
}

export const {
  Provider: LinkProvider,
  useApi: useLinkApi,
  useSelector: useLink,
} = createStoreContext<LinkState>('link');
