import { type Failure, isRetryable } from '../errors/failure';
import type { Message, TextKey } from '../i18n/translate';

export interface Toast {
  readonly tone: 'error' | 'confirmation';
  readonly message: Message;
  /** Names the state that the toast reports. When that state ends, `withdrawToast(cause)` hides it. */
  readonly cause?: string;
  readonly action?: { readonly labelKey: TextKey; readonly run: () => void };
}

export type ShowToast = (toast: Toast) => void;

/** What a store needs of the toast host. */
export interface Toasts {
  readonly showToast: ShowToast;
  readonly withdrawToast: (cause: string) => void;
}

export function createFailureToast(failure: Failure, retry: () => void): Toast {
  return {
    tone: 'error',
    message: failure.message,
    cause: failure.code === 'unreachable' ? 'outage' : 'requestFailure',
    action: isRetryable(failure)
      ? { labelKey: 'retry', run: retry }
      : undefined,
  };
}

export function createUndoToast(
  message: Message,
  undo: () => void,
  cause?: string
): Toast {
  return {
    tone: 'confirmation',
    message,
    cause,
    action: { labelKey: 'undo', run: undo },
  };
}
