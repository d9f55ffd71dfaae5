import type { PairFailureCause } from '@ridgelink/protocol';

/** A well-formed request that has no result. The server answers 422 with `message`, which the user reads. */
export class UncomputableError extends Error {
  override readonly name = 'UncomputableError';
  /** What `/links` reports for a pair that fails with this error. */
  readonly failureCause: PairFailureCause;

  constructor(message: string, failureCause: PairFailureCause = 'other') {
    super(message);
    this.failureCause = failureCause;
  }
}

/** Returns the {@link UncomputableError} that `compute` throws, if any. Other errors propagate. */
export function catchUncomputable<Result>(
  compute: () => Result
): Result | UncomputableError {
  try {
    return compute();
  } catch (error) {
    if (error instanceof UncomputableError) return error;
    throw error;
  }
}
