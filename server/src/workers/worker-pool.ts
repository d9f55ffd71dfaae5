import { once } from 'node:events';

import { Piscina } from 'piscina';

import type * as tasks from './tasks';

type Tasks = typeof tasks;
type TaskInput<Name extends keyof Tasks> = Parameters<Tasks[Name]>[0];
type TaskResult<Name extends keyof Tasks> = Promise<
  Awaited<ReturnType<Tasks[Name]>>
>;

export interface WorkerPoolOptions {
  readonly workerCount: number;
  /** The module that exports the tasks. */
  readonly entryUrl: URL;
  /** Receives the error of a worker that crashes while idle. */
  readonly onError: (error: Error) => void;
}

export const WORKER_ENTRY_URL = new URL('entry.js', import.meta.url);

/**
 * Runs the functions of `tasks.ts` on worker threads. A worker that crashes rejects its task and is replaced.
 *
 * Tasks take no abort signal, since Piscina aborts one by terminating its thread, which discards the
 * compiled code. Callers keep tasks short and stop submitting them instead.
 */
export class WorkerPool {
  readonly workerCount: number;
  readonly #piscina: Piscina;

  constructor({ workerCount, entryUrl, onError }: WorkerPoolOptions) {
    this.workerCount = workerCount;
    this.#piscina = new Piscina({
      filename: entryUrl.href,
      name: 'confirmReady',
      minThreads: workerCount,
      maxThreads: workerCount,
      stricterFIFO: true,
      recordTiming: false,
      // geotiff imports `web-worker`, which throws in a thread that has no workerData.
      workerData: {},
    });
    this.#piscina.on('error', onError);
  }

  /** Rejects if the workers cannot load their code. Piscina alone would leave every task queued. */
  async waitUntilReady(): Promise<void> {
    const failure = once(this.#piscina, 'error').then(([error]) => {
      throw error;
    });
    const replies = Array.from({ length: this.workerCount }, () =>
      this.runTask('confirmReady', undefined)
    );
    await Promise.race([Promise.all(replies), failure]);
  }

  runTask<Name extends keyof Tasks>(
    name: Name,
    input: TaskInput<Name>
  ): TaskResult<Name> {
    return this.#piscina.run(input, { name });
  }

  close(): Promise<void> {
    return this.#piscina.destroy();
  }
}
