/** Runs tasks one at a time, in order of arrival. */
export class Mutex {
  #isLocked = false;
  /** In insertion order. Calling a function hands the lock to its task. */
  readonly #waiters = new Set<() => void>();

  /** Aborting `signal` removes the task from the queue. A running task must watch `signal` itself. */
  async runExclusive<Result>(
    signal: AbortSignal,
    task: () => Promise<Result>
  ): Promise<Result> {
    signal.throwIfAborted();
    if (this.#isLocked) await this.#waitForLock(signal);
    this.#isLocked = true;
    try {
      return await task();
    } finally {
      const [grantLock] = this.#waiters;
      if (grantLock) grantLock();
      else this.#isLocked = false;
    }
  }

  #waitForLock(signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const grantLock = () => {
        this.#waiters.delete(grantLock);
        resolve();
      };
      this.#waiters.add(grantLock);
      signal.addEventListener('abort', () => {
        this.#waiters.delete(grantLock);
        reject(signal.reason);
      });
    });
  }
}
