import { once, setMaxListeners } from 'node:events';

import { Piscina } from 'piscina';

import { FairQueue } from '../concurrency/fair-queue';
import type { Job, TaskInput, TaskResult } from '../concurrency/job';
import type * as tasks from './tasks';

type Tasks = typeof tasks;
export type WorkerJob = Job<Tasks>;

export interface WorkerPoolOptions {
  readonly workerCount: number;
  /** The module whose default export runs a task by name. */
  readonly entryUrl: URL;
  /** Receives the error of a worker that crashes while idle. */
  readonly onError: (error: Error) => void;
}

/** Half of V8's default, which saves 16 MB in each worker and costs a sweep about 2 % of its time. */
const YOUNG_GENERATION_SIZE_MB = 24;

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
  readonly #queue: FairQueue;

  constructor({ workerCount, entryUrl, onError }: WorkerPoolOptions) {
    this.workerCount = workerCount;
    this.#queue = new FairQueue(workerCount);
    this.#piscina = new Piscina({
      filename: entryUrl.href,
      minThreads: workerCount,
      maxThreads: workerCount,
      stricterFIFO: true,
      recordTiming: false,
      // The entry registers the TypeScript loader, which an inherited `--import` would load a second time.
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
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

  /** Runs a task ahead of all jobs, as soon as a worker is free. */
  runTask<Name extends keyof Tasks>(
    name: Name,
    input: TaskInput<Tasks[Name]>
  ): TaskResult<Tasks[Name]> {
    return this.#piscina.run({ name, input });
  }

  /** A job whose tasks take turns with those of other jobs. */
  createJob(signal: AbortSignal): WorkerJob {
    // Each waiting task listens to the signal.
    setMaxListeners(0, signal);
    return {
      signal,
      concurrency: this.workerCount,
      runTask: (name, input) =>
        this.#queue.runTask(signal, () => this.runTask(name, input)),
    };
  }

  close(): Promise<void> {
    return this.#piscina.destroy();
  }
}
