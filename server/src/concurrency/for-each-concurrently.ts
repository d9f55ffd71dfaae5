/**
 * Runs `processItem` on at most `concurrency` items at a time. After a failure it starts no more, and
 * rejects only when the running ones have settled, so the caller can then free what they use.
 */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<void>
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function processRemainingItems() {
    while (nextIndex < items.length && errors.length === 0) {
      try {
        await processItem(items[nextIndex++]!);
      } catch (error) {
        errors.push(error);
      }
    }
  }

  await Promise.all(Array.from({ length: concurrency }, processRemainingItems));
  if (errors.length > 0) throw errors[0];
}
