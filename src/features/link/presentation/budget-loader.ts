import type { Failure } from '@/core/errors/failure';
import { createRequestSlot } from '@/core/http/request-slot';
import type { PropagationClient } from '@/features/connection/data/propagation-client';

import {
  buildLinkRequest,
  createLinkResult,
  isSameInput,
  type LinkInput,
  type LinkResult,
} from '../domain/link-result';

type LinkRequestState =
  | { readonly status: 'idle' }
  | { readonly status: 'loading'; readonly input: LinkInput }
  | {
      readonly status: 'failed';
      readonly input: LinkInput;
      readonly failure: Failure;
      /** Whether it is sent again, unasked, when the server returns. */
      readonly isResumable: boolean;
    };

/** One direction of the open link. */
export interface Budget {
  /** The last result. It stays while a later request loads or fails. */
  readonly result: LinkResult | null;
  readonly request: LinkRequestState;
}

export const EMPTY_BUDGET: Budget = {
  result: null,
  request: { status: 'idle' },
};

interface Dependencies {
  readonly client: PropagationClient;
  readonly getBudget: () => Budget;
  readonly setBudget: (budget: Budget) => void;
  readonly isServerAvailable: () => boolean;
  readonly onResult?: (result: LinkResult) => void;
  readonly onFailure?: (failure: Failure, input: LinkInput) => void;
}

/** Keeps one direction's budget in step with its input. */
export function createBudgetLoader({
  client,
  getBudget,
  setBudget,
  isServerAvailable,
  onResult,
  onFailure,
}: Dependencies) {
  const requestSlot = createRequestSlot();
  const setRequest = (request: LinkRequestState) =>
    setBudget({ result: getBudget().result, request });

  async function requestBudget(input: LinkInput, isResumed: boolean) {
    setRequest({ status: 'loading', input });
    const response = await client.postLink(
      input.plan.server.url,
      buildLinkRequest(input),
      requestSlot.startRequest()
    );

    if (response.isOk()) {
      const result = createLinkResult(input, response.value);
      setBudget({ ...EMPTY_BUDGET, result });
      onResult?.(result);
    } else if (response.error.code !== 'cancelled') {
      const failure = response.error;
      // Resuming only once avoids a loop with a server that answers `/version` but not `/link`.
      const isResumable = failure.code === 'unreachable' && !isResumed;
      setRequest({ status: 'failed', input, failure, isResumable });
      onFailure?.(failure, input);
    }
  }

  /** Aborts a pending request and forgets a failed one. */
  function resetRequest() {
    requestSlot.abortRequest();
    if (getBudget().request.status !== 'idle') setRequest({ status: 'idle' });
  }

  /** Sends a request, unless the result or the last request already has `input`. */
  function loadBudget(input: LinkInput | null) {
    const { result, request } = getBudget();
    if (request.status !== 'idle' && isSameInput(request.input, input)) {
      if (
        request.status === 'failed' &&
        request.isResumable &&
        isServerAvailable()
      )
        void requestBudget(request.input, true);
      return;
    }

    resetRequest();
    if (result && isSameInput(result, input)) return;
    if (input && isServerAvailable()) void requestBudget(input, false);
  }

  function clearFailure() {
    if (getBudget().request.status === 'failed') resetRequest();
  }

  return { loadBudget, resetRequest, clearFailure };
}
