import { useEffect } from 'react';

import { type Network, useNetwork } from './network-store';

/** The network, which the caller starts while `isNeeded`, also after a switch of project. */
export function useStartedNetwork(isNeeded: boolean): Network | null {
  const network = useNetwork((state) => state.network);
  const startNetwork = useNetwork((state) => state.startNetwork);
  const isStarted = network !== null;
  useEffect(() => {
    if (isNeeded && !isStarted) startNetwork();
  }, [isNeeded, isStarted, startNetwork]);
  return network;
}
