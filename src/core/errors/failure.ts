import type { Message } from '../i18n/translate';

type FailureCode =
  | 'cancelled'
  | 'unreachable'
  | 'timeout'
  /** A 429 response. */
  | 'busy'
  /** Any other 4xx response. */
  | 'rejected'
  /** A 5xx response. */
  | 'serverError'
  | 'invalidResponse';

export interface Failure {
  readonly code: FailureCode;
  readonly message: Message;
}

/** Whether the same request could succeed later. */
export function isRetryable(failure: Failure): boolean {
  return failure.code !== 'rejected';
}

export const UNREACHABLE_FAILURE: Failure = {
  code: 'unreachable',
  message: { key: 'failureUnreachable' },
};
