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
