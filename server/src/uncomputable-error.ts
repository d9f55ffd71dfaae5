/** A well-formed request that has no result. The server answers 422 with `message`, which the user reads. */
export class UncomputableError extends Error {
  override readonly name = 'UncomputableError';
}
