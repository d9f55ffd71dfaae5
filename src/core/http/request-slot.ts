/** Holds at most one pending request, so that a late response never replaces a newer one. */
interface RequestSlot {
  /** Aborts the pending request and returns the signal for the next. */
  readonly startRequest: () => AbortSignal;
  readonly abortRequest: () => void;
}

export function createRequestSlot(): RequestSlot {
  let controller: AbortController | undefined;
  return {
    startRequest: () => {
      controller?.abort();
      controller = new AbortController();
      return controller.signal;
    },
    abortRequest: () => controller?.abort(),
  };
}
