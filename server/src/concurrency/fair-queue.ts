/**
 * Runs at most `slotCount` tasks at a time. Jobs take turns, one task each, so a short job waits for one
 * task of a long job and not for all of them. A job is identified by its abort signal.
 */
export class FairQueue {
  #freeSlotCount: number;
  /** In order of turn. Calling a function hands a slot to its task. */
  readonly #waitersByJob = new Map<AbortSignal, (() => void)[]>();

  constructor(slotCount: number) {
    this.#freeSlotCount = slotCount;
  }

  /** Aborting `signal` rejects the job's waiting tasks. A running task runs to its end. */
  async runTask<Result>(
    signal: AbortSignal,
    task: () => Promise<Result>
  ): Promise<Result> {
    signal.throwIfAborted();
    if (this.#freeSlotCount > 0) this.#freeSlotCount--;
    else await this.#waitForSlot(signal);
    try {
      return await task();
    } finally {
      this.#releaseSlot();
    }
  }

  #waitForSlot(signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const leaveQueue = () => {
        this.#waitersByJob.delete(signal);
        reject(signal.reason);
      };
      const grantSlot = () => {
        signal.removeEventListener('abort', leaveQueue);
        resolve();
      };
      signal.addEventListener('abort', leaveQueue, { once: true });
      const waiters = this.#waitersByJob.get(signal) ?? [];
      this.#waitersByJob.set(signal, [...waiters, grantSlot]);
    });
  }

  #releaseSlot(): void {
    const [nextJob] = this.#waitersByJob;
    if (!nextJob) {
      this.#freeSlotCount++;
      return;
    }
    const [signal, [grantSlot, ...laterWaiters]] = nextJob;
    this.#waitersByJob.delete(signal);
    if (laterWaiters.length > 0) this.#waitersByJob.set(signal, laterWaiters);
    grantSlot!();
  }
}
