/** The server answers 429. */
export class QueueFullError extends Error {
  override readonly name = 'QueueFullError';
}

/** Bounds the number of requests that are running or waiting. */
export class RequestLimiter {
  readonly #maxPendingCount: number;
  #pendingCount = 0;

  constructor(maxPendingCount: number) {
    this.#maxPendingCount = maxPendingCount;
  }

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.#pendingCount >= this.#maxPendingCount) {
      throw new QueueFullError(`${this.#pendingCount} requests are pending`);
    }
    this.#pendingCount++;
    try {
      return await task();
    } finally {
      this.#pendingCount--;
    }
  }
}
