import type { GeoPoint } from '@ridgelink/protocol';
import { createStore, type StoreApi } from 'zustand';

import type { Failure } from '@/core/errors/failure';
import { createRequestSlot } from '@/core/http/request-slot';
import type { Haptics } from '@/core/services/app-services';
import { createStoreContext } from '@/core/stores/create-store-context';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import { buildCoverageRequest } from '@/features/preferences/domain/plan';
import {
  type PreferencesStore,
  selectPlan,
  usePreferences,
} from '@/features/preferences/presentation/preferences-store';

import { swapAntennas } from '../domain/antenna-heights';
import {
  createLinkResult,
  type LinkInput,
  type LinkResult,
  matchesInput,
} from '../domain/link-result';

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
  readonly receiverPosition: GeoPoint | null;
  /** The last result. It stays while a later request loads or fails. */
  readonly result: LinkResult | null;
  /** The profile sample at which the chart's cursor was released. */
  readonly cursorIndex: number | null;
}

interface LinkState extends LinkSnapshot {
  readonly request: LinkRequestState;
  readonly placeReceiver: (position: GeoPoint) => void;
  readonly retryLink: () => void;
  readonly swapEnds: () => void;
  readonly setCursorIndex: (index: number) => void;
  readonly closeLink: () => void;
  readonly restoreLink: (snapshot: LinkSnapshot) => void;
}

type LinkStore = StoreApi<LinkState>;

interface Dependencies {
  readonly client: PropagationClient;
  readonly preferences: PreferencesStore;
  readonly connection: ConnectionStore;
  readonly haptics: Haptics;
}

const IDLE: LinkRequestState = { status: 'idle' };
const CLOSED: LinkSnapshot = {
  receiverPosition: null,
  result: null,
  cursorIndex: null,
};

export function createLinkStore({
  client,
  preferences,
  connection,
  haptics,
}: Dependencies): LinkStore {
  const requestSlot = createRequestSlot();
  const getPlan = () => selectPlan(preferences.getState());
  const isAvailable = () => connection.getState().availability === 'available';

  async function requestLink(input: LinkInput) {
    const { plan, receiverPosition } = input;
    store.setState({ request: { status: 'loading', input } });
    const body = {
      ...buildCoverageRequest(plan),
      rxLat: receiverPosition.lat,
      rxLon: receiverPosition.lon,
    };
    const response = await client.postLink(
      plan.serverUrl,
      body,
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
      connection
        .getState()
        .reportFailure(response.error, plan.serverUrl, retryLink);
    }
  }

  /** Budgets the open link, unless the result or the last request already has the current input. */
  function refreshLink() {
    const { receiverPosition, result, request } = store.getState();
    const plan = getPlan();
    if (
      request.status !== 'idle' &&
      matchesInput(request.input, plan, receiverPosition)
    )
      return;

    requestSlot.abortRequest();
    store.setState({ request: IDLE });
    if (result && matchesInput(result, plan, receiverPosition)) return;
    if (plan && receiverPosition && isAvailable())
      void requestLink({ plan, receiverPosition });
  }

  function retryLink() {
    if (!isAvailable())
      return connection.getState().reportUnavailable(retryLink);
    if (store.getState().request.status === 'failed')
      store.setState({ request: IDLE });
    refreshLink();
  }

  function placeReceiver(position: GeoPoint) {
    // A Retry that waited for a probe can arrive after Clear.
    if (!preferences.getState().transmitterPosition) return;

    if (!isAvailable())
      return connection
        .getState()
        .reportUnavailable(() => placeReceiver(position));
    store.setState({ receiverPosition: position });
    retryLink();
  }

  function restoreLink({
    receiverPosition,
    result,
    cursorIndex,
  }: LinkSnapshot) {
    store.setState({ receiverPosition, result, cursorIndex });
    refreshLink();
  }

  const store = createStore<LinkState>()((set, get) => ({
    ...CLOSED,
    request: IDLE,
    placeReceiver,
    retryLink,
    restoreLink,
    closeLink: () => restoreLink(CLOSED),
    setCursorIndex: (cursorIndex) => set({ cursorIndex }),
    swapEnds: () => {
      const { transmitterPosition, radio, updatePreferences } =
        preferences.getState();
      const { receiverPosition } = get();
      if (!receiverPosition) return;
      set({ receiverPosition: transmitterPosition });
      updatePreferences({
        transmitterPosition: receiverPosition,
        radio: swapAntennas(radio),
      });
    },
  }));

  preferences.subscribe((state) =>
    state.transmitterPosition ? refreshLink() : restoreLink(CLOSED)
  );
  connection.subscribe(({ availability }, previous) => {
    if (availability === 'available' && previous.availability !== 'available')
      refreshLink();
  });

  return store;
}

export const {
  Provider: LinkProvider,
  useApi: useLinkApi,
  useSelector: useLink,
} = createStoreContext<LinkState>('link');

export function useIsLinkStale(): boolean {
  const result = useLink((state) => state.result);
  const receiverPosition = useLink((state) => state.receiverPosition);
  return usePreferences(
    (state) =>
      result !== null &&
      !matchesInput(result, selectPlan(state), receiverPosition)
  );
}
