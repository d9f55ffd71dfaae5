import { forEachConcurrently } from './for-each-concurrently';

/** Like {@link forEachConcurrently}, with the results in the order of `items`. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachConcurrently(
    [...items.entries()],
    concurrency,
    async ([index, item]) => {
      results[index] = await mapItem(item);
    }
  );
  return results;
}

/** Passes `items` to `mapBatch` in slices of `batchSize`, and concatenates the results in order. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  concurrency: number,
  mapBatch: (batch: Item[]) => Promise<Result[]>
): Promise<Result[]> {
  const batches = Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize)
  );
  return (await mapConcurrently(batches, concurrency, mapBatch)).flat();
}
