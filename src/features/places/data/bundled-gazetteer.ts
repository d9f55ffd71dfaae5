import type { Gazetteer } from '@/core/services/gazetteer';

import type { GazetteerData } from './gazetteer-format';
import { createPlaceIndex, type PlaceIndex } from './place-index';
import { searchPlaceIndex } from './place-search';

/** Searches the GeoNames places that ship with the app. The data loads on the first search. */
export function createBundledGazetteer(): Gazetteer {
  let index: PlaceIndex | undefined;
  return {
    async searchPlaces(query) {
      index ??= createPlaceIndex(loadGazetteerData());
      return searchPlaceIndex(index, query);
    },
  };
}

function loadGazetteerData(): GazetteerData {
  return require('./gazetteer.generated.json');
}
