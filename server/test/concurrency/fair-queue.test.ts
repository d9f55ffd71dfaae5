import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { FairQueue } from '../../src/concurrency/fair-queue';

const createSignal = () => new AbortController().signal;

describe('a fair queue', () => {
  it('lets a later job take turns with an earlier one', async () => {
    const queue = new FairQueue(1);
    const signals = { a: createSignal(), b: createSignal() };
    let order = '';
    await Promise.all(
      [...'aaaaabb'].map((job) =>
        queue.runTask(signals[job], async () => (order += job))
      )
    );
    assert.equal(order, 'aababaa');
  });

  it('runs no more tasks at once than it has slots', async () => {
    const queue = new FairQueue(3);
    let runningCount = 0;
    async function countRunningTasks() {
      const count = ++runningCount;
      await setImmediate();
      runningCount--;
      return count;
    }
    const counts = await Promise.all(
      Array.from({ length: 9 }, () =>
        queue.runTask(createSignal(), countRunningTasks)
      )
    );
    assert.equal(Math.max(...counts), 3);
  });

  it('rejects only the waiting tasks of an aborted job', async () => {
    const queue = new FairQueue(1);
    const controller = new AbortController();
    const signals = [controller.signal, controller.signal, createSignal()];
    const tasks = signals.map((signal) => queue.runTask(signal, setImmediate));
    controller.abort();
    assert.deepEqual(
      (await Promise.allSettled(tasks)).map(({ status }) => status),
      ['fulfilled', 'rejected', 'fulfilled']
    );
  });

  it('frees the slot of a task that fails', async () => {
    const queue = new FairQueue(1);
    const signal = createSignal();
    await assert.rejects(queue.runTask(signal, () => Promise.reject()));
    assert.equal(await queue.runTask(signal, async () => 1), 1);
  });
});
