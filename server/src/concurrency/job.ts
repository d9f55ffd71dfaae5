/** Functions whose input and result can be posted between threads. */
export type TaskFunctions = Record<string, (input: never) => unknown>;

export type TaskInput<Task extends TaskFunctions[string]> = Parameters<Task>[0];
export type TaskResult<Task extends TaskFunctions[string]> = Promise<
  Awaited<ReturnType<Task>>
>;

/** One request's share of the threads that run `Tasks`. */
export interface Job<Tasks extends TaskFunctions> {
  /** Once it is aborted, `runTask` rejects. */
  readonly signal: AbortSignal;
  /** The number of tasks that can run at once. */
  readonly concurrency: number;
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: TaskInput<Tasks[Name]>
  ): TaskResult<Tasks[Name]>;
}
