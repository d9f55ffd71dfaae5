import type { GeoPoint, HighPointResponse } from '@ridgelink/protocol';
import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/core/stores/create-store-context';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';

import {
  createSearchRequester,
  IDLE_REQUEST,
  type RequestState,
} from '../search-requester';

const DEFAULT_RADIUS_INDEX = 1;

interface HighPointState {
  /** An index into `HIGH_POINT_RADII_M`, kept from one pin to the next. */
  readonly radiusIndex: number;
  readonly request: RequestState;
  readonly setRadiusIndex: (index: number) => void;
  /** Resolves with null unless the server answered. `retry` is the action of an outage's toast. */
  readonly findHighPoint: (
    center: GeoPoint,
    radiusM: number,
    retry: () => void
  ) => Promise<HighPointResponse | null>;
  readonly cancelRequest: () => void;
}

interface Dependencies {
  readonly client: PropagationClient;
  readonly connection: ConnectionStore;
}

export function createHighPointStore({
  client,
  connection,
}: Dependencies): StoreApi<HighPointState> {
  return createStore<HighPointState>()((set) => {
    const { runRequest, cancelRequest } = createSearchRequester(
      connection,
      (request) => set({ request })
    );
    return {
      radiusIndex: DEFAULT_RADIUS_INDEX,
      request: IDLE_REQUEST,
      setRadiusIndex: (radiusIndex) => set({ radiusIndex }),
      findHighPoint: ({ lat, lon }, radiusM, retry) =>
        runRequest(
          ({ url }, signal) =>
            client.postHighPoint(url, { lat, lon, radiusM }, signal),
          retry
        ),
      cancelRequest,
    };
  });
}

export const { Provider: HighPointProvider, useSelector: useHighPoint } =
  createStoreContext<HighPointState>('highPoint');
