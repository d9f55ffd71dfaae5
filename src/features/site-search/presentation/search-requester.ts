import type { Result } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';
import { createRequestSlot } from '@/core/http/request-slot';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import {
  hasCapability,
  type PropagationServer,
} from '@/features/project/domain/plan';

export type RequestState =
  | { readonly status: 'idle' }
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly failure: Failure };

export const IDLE_REQUEST: RequestState = { status: 'idle' };

type SendRequest<Value> = (
  server: PropagationServer,
  signal: AbortSignal
) => Promise<Result<Value, Failure>>;

/** Sends one request at a time to a server that has `site-search`, and reports its state. */
export function createSearchRequester(
  connection: ConnectionStore,
  setRequest: (request: RequestState) => void
) {
  const slot = createRequestSlot();

  /** Resolves with null if the request failed, was cancelled or could not be sent. */
  async function runRequest<Value>(
    sendRequest: SendRequest<Value>,
    retry: () => void
  ): Promise<Value | null> {
    const signal = slot.startRequest();
    setRequest({ status: 'loading' });
    await connection.getState().waitForCapabilities();
    // A probe that timed out has left the capabilities unknown.
    const probe = connection.getState().areCapabilitiesKnown
      ? null
      : await connection.getState().probeServer();
    if (signal.aborted) return null;

    const { server, availability, reportFailure } = connection.getState();
    if (probe?.isErr() && availability === 'available') {
      setRequest({ status: 'failed', failure: probe.error });
      return null;
    }
    const isSupported = hasCapability(server, 'site-search');
    if (!server || !isSupported || availability !== 'available') {
      setRequest(IDLE_REQUEST);
      return null;
    }

    const response = await sendRequest(server, signal);
    if (signal.aborted) return null;
    if (response.isOk()) {
      setRequest(IDLE_REQUEST);
      return response.value;
    }
    const failure = response.error;
    setRequest({ status: 'failed', failure });
    if (failure.code === 'unreachable')
      reportFailure(failure, server.url, () => {
        if (!signal.aborted) retry();
      });
    return null;
  }

  function cancelRequest() {
    slot.abortRequest();
    setRequest(IDLE_REQUEST);
  }

  return { runRequest, cancelRequest };
}
