import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/core/services/app-services';

import type { ConnectionStore } from './connection-store';

/** Probes the server now, and whenever the network or the app returns. Returns the stop function. */
export function monitorConnection(
  store: ConnectionStore,
  network: NetworkMonitor
): () => void {
  const { setOnline, probeServer, stopProbing } = store.getState();
  const unsubscribeNetwork = network.subscribe(setOnline);
  const appStateSubscription = AppState.addEventListener(
    'change',
    (appState) => {
      // A new probe would cancel Test connection when the iOS local network prompt closes.
      if (appState === 'active' && !store.getState().isProbing)
        void probeServer();
    }
  );
  void probeServer();

  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
    stopProbing();
  };
}
