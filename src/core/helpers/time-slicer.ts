/** About two frames. A timer costs up to one frame, so shorter slices would mostly wait. */
const SLICE_DURATION_MS = 30;
/** Reading the clock costs more than a step of a tight loop. */
const STEPS_PER_CLOCK_READ = 32;

/** Splits long work into slices, between which the JavaScript thread handles touches and renders. */
export interface TimeSlicer {
  /** Waits for a timer if the current slice is used up. */
  readonly yieldIfDue: () => Promise<void>;
  /** Calls `runStep` until it returns false. */
  readonly runSteps: (runStep: () => boolean) => Promise<void>;
  readonly forEach: <Item>(
    items: readonly Item[],
    visitItem: (item: Item, index: number) => void
  ) => Promise<void>;
  /** Unlike `forEach`, it may yield after every item, so it suits items that take long. */
  readonly map: <Item, Value>(
    items: readonly Item[],
    convertItem: (item: Item, index: number) => Value
  ) => Promise<Value[]>;
}

/** Once `signal` aborts, the work rejects at the end of its current slice. */
export function createTimeSlicer(signal?: AbortSignal): TimeSlicer {
  let sliceEndMs = Date.now() + SLICE_DURATION_MS;

  async function yieldIfDue(): Promise<void> {
    if (Date.now() < sliceEndMs) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('The sliced work was aborted');
    sliceEndMs = Date.now() + SLICE_DURATION_MS;
  }

  async function runSteps(runStep: () => boolean): Promise<void> {
    for (let stepCount = 1; runStep(); stepCount++) {
      if (stepCount % STEPS_PER_CLOCK_READ === 0 && Date.now() >= sliceEndMs) {
        await yieldIfDue();
      }
    }
  }

  return {
    yieldIfDue,
    runSteps,
    forEach(items, visitItem) {
      let index = 0;
      return runSteps(() => {
        if (index === items.length) return false;
        visitItem(items[index]!, index);
        index++;
        return true;
      });
    },
    async map(items, convertItem) {
      const values = [];
      for (const [index, item] of items.entries()) {
        values.push(convertItem(item, index));
        if (Date.now() >= sliceEndMs) await yieldIfDue();
      }
      return values;
    },
  };
}
