import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/core/services/app-services';

/** Call it once: configuring NetInfo again drops its listeners. */
export function createNetInfoMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google server on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null until known. `isInternetReachable` would be false on a
    // network that reaches the propagation server but not the internet.
    subscribe: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
