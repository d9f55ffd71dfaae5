import { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import type { Gazetteer } from '@/core/services/gazetteer';
import { createStoreContext } from '@/core/stores/create-store-context';

import { findCoordinates } from '../domain/parse-coordinates';
import type { CoordinateParseError } from '../domain/parsed-coordinates';
import {
  createPlaceResult,
  listCoordinateResults,
  type SearchResult,
} from './search-result';

type SearchOutcome =
  | { readonly status: 'blank' }
  | { readonly status: 'loading' }
  | { readonly status: 'failed' }
  | { readonly status: 'invalid'; readonly reason: CoordinateParseError }
  | {
      readonly status: 'places' | 'coordinates';
      readonly results: readonly SearchResult[];
    };

interface SearchState {
  readonly query: string;
  readonly outcome: SearchOutcome;
  readonly setQuery: (query: string) => Promise<void>;
}

export function createSearchStore(gazetteer: Gazetteer): StoreApi<SearchState> {
  return createStore<SearchState>()((set, get) => ({
    query: '',
    outcome: { status: 'blank' },
    setQuery: async (query) => {
      if (!query.trim()) return set({ query, outcome: { status: 'blank' } });

      const parsed = findCoordinates(query);
      if (parsed.kind === 'invalid')
        return set({
          query,
          outcome: { status: 'invalid', reason: parsed.reason },
        });
      const coordinateResults =
        parsed.kind === 'position' ? listCoordinateResults(parsed, query) : [];
      // A locator may be meant as a name or a postcode, so places come before it.
      if (parsed.kind === 'position' && parsed.notation !== 'locator') {
        return set({
          query,
          outcome: { status: 'coordinates', results: coordinateResults },
        });
      }

      // The places of the previous keystroke stay, so that the list does not flicker.
      const { outcome } = get();
      set({
        query,
        outcome: outcome.status === 'places' ? outcome : { status: 'loading' },
      });
      const places = await ResultAsync.fromPromise(
        gazetteer.searchPlaces(query),
        () => null
      );
      if (get().query !== query) return;
      const results = [
        ...places.unwrapOr([]).map(createPlaceResult),
        ...coordinateResults,
      ];
      set({
        outcome:
          places.isErr() && results.length === 0
            ? { status: 'failed' }
            : { status: 'places', results },
      });
    },
  }));
}

export const { Provider: SearchProvider, useSelector: useSearch } =
  createStoreContext<SearchState>('search');
