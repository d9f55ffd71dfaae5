import type { Capability } from '@ridgelink/protocol';

import { hasCapability } from '@/features/project/domain/plan';

import { useConnection } from './connection-store';

/** False once the server has said that it lacks `capability`. Offline, every value can be edited. */
export function useIsOffered(capability: Capability): boolean {
  return useConnection(
    (state) =>
      !state.areCapabilitiesKnown || hasCapability(state.server, capability)
  );
}
