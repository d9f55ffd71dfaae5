import type { Gazetteer } from '@/core/services/gazetteer';

import { createPlaceIndex, type PlaceIndex } from './place-index';
import { searchPlaceIndex } from './place-search';

/**
 * Searches the GeoNames places that ship with the app. `readData` returns the content of
 * `assets/gazetteer.data`. It is called on the first search, and again only after it has failed.
 */
export function createBundledGazetteer(
  readData: () => Promise<string>
): Gazetteer {
  let pendingIndex: Promise<PlaceIndex> | undefined;

  async function loadIndex(): Promise<PlaceIndex> {
    return createPlaceIndex(JSON.parse(await readData()));
  }

  return {
    async searchPlaces(query) {
      pendingIndex ??= loadIndex().catch((error: unknown) => {
        pendingIndex = undefined;
        throw error;
      });
      return searchPlaceIndex(await pendingIndex, query);
    },
  };
}
