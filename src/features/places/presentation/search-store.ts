import { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import { t } from '@/core/i18n/translate';
import type { Gazetteer, Place } from '@/core/services/gazetteer';
import { createStoreContext } from '@/core/stores/create-store-context';
import { formatPosition } from '@/core/units/format-number';

import {
  type CoordinateParseError,
  parseCoordinates,
} from '../domain/parse-coordinates';

type SearchOutcome =
  | { readonly status: 'blank' }
  | { readonly status: 'loading' }
  | { readonly status: 'failed' }
  | { readonly status: 'invalid'; readonly reason: CoordinateParseError }
  | {
      readonly status: 'places' | 'coordinates';
      readonly places: readonly Place[];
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

      const parsed = parseCoordinates(query);
      if (parsed.kind === 'invalid')
        return set({
          query,
          outcome: { status: 'invalid', reason: parsed.reason },
        });
      if (parsed.kind === 'position') {
        const { position } = parsed;
        const place = {
          id: 'coordinates',
          name: formatPosition(position),
          region: t('searchCoordinates'),
          position,
        };
        return set({
          query,
          outcome: { status: 'coordinates', places: [place] },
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
      set({
        outcome: places.isOk()
          ? { status: 'places', places: places.value }
          : { status: 'failed' },
      });
    },
  }));
}

export const { Provider: SearchProvider, useSelector: useSearch } =
  createStoreContext<SearchState>('search');
