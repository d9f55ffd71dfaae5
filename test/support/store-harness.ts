import { AppState } from 'react-native';

import { translateMessage } from '@/core/i18n/translate';
import { createStores } from '@/create-stores';
import { monitorConnection } from '@/features/connection/presentation/monitor-connection';

import { createRadio } from './preferences-fixtures';
import { createTestHost } from './test-host';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** The app's stores without its screens, after the first probe. It takes `createTestHost`'s options. */
export async function startStores(options) {
  const host = await createTestHost(options);
  const { waitUntilIdle } = host.transport;
  const toasts = [];
  const stores = createStores(host.services, (toast) =>
    toasts.push({ text: translateMessage(toast.message), action: toast.action })
  );
  stopFunctions.push(
    monitorConnection(stores.connection, host.services.network)
  );
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  await waitUntilIdle();

  /** Wraps `action` so that its promise resolves once the requests that it started are handled. */
  const awaitRequests =
    (action) =>
    (...args) => {
      action(...args);
      return waitUntilIdle();
    };
  const { updatePreferences, updateSettings } = stores.preferences.getState();

  return {
    ...host,
    toasts,
    getCoverage: stores.coverage.getState,
    getLink: stores.link.getState,
    getPreferences: stores.preferences.getState,
    getAvailability: () => stores.connection.getState().availability,
    computeCoverage: awaitRequests(stores.coverage.getState().computeCoverage),
    placeReceiver: awaitRequests(stores.link.getState().placeReceiver),
    moveTransmitter: awaitRequests((transmitterPosition) =>
      updatePreferences({ transmitterPosition })
    ),
    setRadio: awaitRequests((changes) =>
      updatePreferences({ radio: createRadio(changes) })
    ),
    updateSettings: awaitRequests(updateSettings),
    runToastAction: awaitRequests(() => toasts.at(-1).action.run()),
    setOnline: awaitRequests(host.services.network.setOnline),
    changeAppState: awaitRequests(handleAppStateChange),
    advanceTime: awaitRequests(jest.advanceTimersByTime),
    releaseResponses: awaitRequests(host.transport.releaseResponses),
  };
}
