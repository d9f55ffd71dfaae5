import type { VersionResponse } from '@ridgelink/protocol';
import { err, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import {
  type Failure,
  isRetryable,
  UNREACHABLE_FAILURE,
} from '@/core/errors/failure';
import { createRequestSlot } from '@/core/http/request-slot';
import { createStoreContext } from '@/core/stores/create-store-context';
import { createFailureToast, type Toasts } from '@/core/toasts/toast';
import type { PropagationServer } from '@/features/project/domain/plan';

import type { PropagationClient } from '../data/propagation-client';

const FIRST_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 60_000;

type Availability = 'available' | 'offline' | 'unreachable' | 'unconfigured';

interface ConnectionState {
  readonly availability: Availability;
  /** Null when neither the user nor the build names one. */
  readonly server: PropagationServer | null;
  /** Whether `server` has answered `/version`. */
  readonly areCapabilitiesKnown: boolean;
  readonly isProbing: boolean;
  readonly setServerUrl: (serverUrl: string | null) => void;
  /** Resolves at once if the server has answered a probe, and otherwise when the pending probe ends. */
  readonly waitForCapabilities: () => Promise<void>;
  readonly setOnline: (isOnline: boolean) => void;
  /** Requests `/version` and updates `availability`. */
  readonly probeServer: () => Promise<Result<VersionResponse, Failure>>;
  /** One `/link` request whose failure the caller reports. */
  readonly requestLink: PropagationClient['postLink'];
  /** Aborts the probe and its back-off timer. */
  readonly stopProbing: () => void;
  /**
   * Shows the toast for a request to `serverUrl` that failed. Its Retry runs `retry` if the server
   * is available by then.
   */
  readonly reportFailure: (
    failure: Failure,
    serverUrl: string,
    retry: () => void
  ) => void;
  /** Shows the toast for a request that was not sent because the server is unavailable. */
  readonly reportUnavailable: (retry: () => void) => void;
}

export type ConnectionStore = StoreApi<ConnectionState>;

interface Dependencies {
  readonly client: PropagationClient;
  readonly serverUrl: string | null;
  readonly toasts: Toasts;
}

function createServer(url: string | null): PropagationServer | null {
  return url === null ? null : { url, capabilities: [] };
}

export function createConnectionStore({
  client,
  serverUrl: initialServerUrl,
  toasts: { showToast, withdrawToast },
}: Dependencies): ConnectionStore {
  const probeSlot = createRequestSlot();
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeDelayMs = FIRST_PROBE_DELAY_MS;
  let isOnline = true;
  let isReachable = true;
  let server = createServer(initialServerUrl);
  let pendingProbe: Promise<unknown> | undefined;

  function deriveAvailability(): Availability {
    if (!isOnline) return 'offline';
    if (server === null) return 'unconfigured';
    return isReachable ? 'available' : 'unreachable';
  }

  /** With `needsProbe`, it probes again after the next back-off delay. */
  function setReachable(value: boolean, needsProbe = !value) {
    isReachable = value;
    clearTimeout(probeTimer);
    if (!needsProbe) {
      probeDelayMs = FIRST_PROBE_DELAY_MS;
    } else if (isOnline) {
      probeTimer = setTimeout(probeServer, probeDelayMs);
      probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
    }
    store.setState({ server, availability: deriveAvailability() });
  }

  function probeServer() {
    const probe = requestVersion();
    pendingProbe = probe;
    return probe;
  }

  async function requestVersion(): Promise<Result<VersionResponse, Failure>> {
    if (server === null || !isOnline) return err(UNREACHABLE_FAILURE);
    const { url, capabilities: knownCapabilities } = server;

    clearTimeout(probeTimer);
    store.setState({ isProbing: true });
    const result = await client.getVersion(url, probeSlot.startRequest());
    const failureCode = result.isErr() ? result.error.code : null;
    if (failureCode === 'cancelled') return result;

    if (result.isOk()) {
      store.setState({ areCapabilitiesKnown: true });
      const capabilities = result.value.capabilities ?? [];
      if (capabilities.join() !== knownCapabilities.join())
        server = { url, capabilities };
    }
    store.setState({ isProbing: false });
    // Any response shows that the server is reachable. A timeout shows nothing either way.
    const isNowReachable =
      failureCode === 'timeout' ? isReachable : failureCode !== 'unreachable';
    // Until the capabilities are known, every result leaves out the surroundings.
    const lacksCapabilities =
      result.isErr() &&
      isRetryable(result.error) &&
      !store.getState().areCapabilitiesKnown;
    setReachable(isNowReachable, !isNowReachable || lacksCapabilities);
    return result;
  }

  function stopProbing() {
    clearTimeout(probeTimer);
    probeSlot.abortRequest();
    store.setState({ isProbing: false });
  }

  async function retryWhenAvailable(retry: () => void) {
    if (deriveAvailability() !== 'available') await probeServer();
    if (deriveAvailability() === 'available') retry();
    else reportUnavailable(retry);
  }

  function reportUnavailable(retry: () => void) {
    showToast(
      createFailureToast(UNREACHABLE_FAILURE, () => retryWhenAvailable(retry))
    );
  }

  const store = createStore<ConnectionState>()(() => ({
    availability: deriveAvailability(),
    server,
    areCapabilitiesKnown: false,
    isProbing: false,
    setServerUrl: (url) => {
      if (url === (server?.url ?? null)) return;
      stopProbing();
      server = createServer(url);
      store.setState({ areCapabilitiesKnown: false });
      setReachable(true);
      void probeServer();
    },
    waitForCapabilities: async () => {
      if (!store.getState().areCapabilitiesKnown) await pendingProbe;
    },
    probeServer,
    requestLink: client.postLink,
    stopProbing,
    reportUnavailable,
    setOnline: (value) => {
      if (value === isOnline) return;
      isOnline = value;
      stopProbing();
      store.setState({ availability: deriveAvailability() });
      void probeServer();
    },
    reportFailure: (failure, serverUrl, retry) => {
      if (failure.code === 'unreachable' && serverUrl === server?.url)
        setReachable(false);
      showToast(createFailureToast(failure, () => retryWhenAvailable(retry)));
    },
  }));

  store.subscribe(({ availability }, previous) => {
    const isDown = availability === 'offline' || availability === 'unreachable';
    if (isDown && previous.availability === 'available') {
      showToast({
        tone: 'error',
        message: UNREACHABLE_FAILURE.message,
        cause: 'outage',
      });
    }
    if (availability === 'available' && previous.availability !== 'available')
      withdrawToast('outage');
  });

  return store;
}

export const {
  Provider: ConnectionProvider,
  useApi: useConnectionApi,
  useSelector: useConnection,
} = createStoreContext<ConnectionState>('connection');

export function useIsServerAvailable(): boolean {
  return useConnection((state) => state.availability === 'available');
}
