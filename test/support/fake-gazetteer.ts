import type { Gazetteer, Place } from '@/core/services/gazetteer';
import { createSearchKey } from '@/features/places/domain/search-key';

/** Returns, in the given order, the `places` whose name contains the query. */
export function createFakeGazetteer(places: readonly Place[]): Gazetteer {
  return {
    async searchPlaces(query) {
      const key = createSearchKey(query);
      if (key === '') return [];
      return places.filter(({ name }) => createSearchKey(name).includes(key));
    },
  };
}
