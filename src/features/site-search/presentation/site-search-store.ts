import { ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/core/stores/create-store-context';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import type { ConnectionStore } from '@/features/connection/presentation/connection-store';
import type { PropagationServer } from '@/features/project/domain/plan';
import type { ProjectStore } from '@/features/project/presentation/project-store';

import { createSearchPlan } from '../domain/search-plan';
import { EMPTY_QUERY, type SearchQuery } from '../domain/search-query';
import { createSearchInput } from '../domain/search-request';
import { createSearchResult, type SearchResult } from '../domain/search-result';
import {
  createSearchRequester,
  IDLE_REQUEST,
  type RequestState,
} from './search-requester';

interface SearchSession {
  readonly query: SearchQuery;
  /** The last result. It is stale while the query would send another request. */
  readonly result: SearchResult | null;
  /** An index into the result's candidates. */
  readonly selectedIndex: number;
  /** The candidate that is listed first. */
  readonly leadingIndex: number;
}

interface SiteSearchState extends SearchSession {
  readonly request: RequestState;
  /** Replaces the session with one for a relay or the next site, and searches. */
  readonly startSearch: (query: SearchQuery) => void;
  /** Returns to the places that the user marked, and to their result. */
  readonly resumeSiteSearch: () => void;
  /** Cancels a pending search, whose result would be stale. */
  readonly updateQuery: (changes: Partial<SearchQuery>) => void;
  readonly runSearch: () => Promise<void>;
  readonly cancelSearch: () => void;
  readonly selectCandidate: (index: number) => void;
  /** Also lists it first, since a sheet that is not pulled up cannot scroll to its row. */
  readonly revealCandidate: (index: number) => void;
  readonly clearSearch: () => void;
}

interface Dependencies {
  readonly client: PropagationClient;
  readonly project: ProjectStore;
  readonly connection: ConnectionStore;
}

const EMPTY_SESSION: SearchSession = {
  query: EMPTY_QUERY,
  result: null,
  selectedIndex: 0,
  leadingIndex: 0,
};

export function createSiteSearchStore({
  client,
  project,
  connection,
}: Dependencies): StoreApi<SiteSearchState> {
  const { runRequest, cancelRequest } = createSearchRequester(
    connection,
    (request) => store.setState({ request })
  );
  /** Kept while a search with another purpose is shown. */
  let siteSession = EMPTY_SESSION;

  async function requestResult(server: PropagationServer, signal: AbortSignal) {
    const { query } = store.getState();
    const searchPlan = createSearchPlan(project.getState().project, query);
    const input = createSearchInput(searchPlan, server);
    if (!input) return ok(null);
    const response = await client.postSiteSearch(
      server.url,
      input.request,
      signal
    );
    return response.map((body) => createSearchResult(input, body));
  }

  async function runSearch() {
    const result = await runRequest(requestResult, runSearch);
    if (result) store.setState({ result, selectedIndex: 0, leadingIndex: 0 });
  }

  function replaceSession(session: SearchSession) {
    cancelRequest();
    store.setState(session);
  }

  const store = createStore<SiteSearchState>()((set, get) => ({
    ...EMPTY_SESSION,
    request: IDLE_REQUEST,
    startSearch: (newQuery) => {
      const { query, result, selectedIndex, leadingIndex } = get();
      if (query.purpose === 'site')
        siteSession = { query, result, selectedIndex, leadingIndex };
      replaceSession({ ...EMPTY_SESSION, query: newQuery });
      void runSearch();
    },
    resumeSiteSearch: () => {
      if (get().query.purpose !== 'site') replaceSession(siteSession);
    },
    updateQuery: (changes) => {
      cancelRequest();
      set({ query: { ...get().query, ...changes } });
    },
    runSearch,
    cancelSearch: cancelRequest,
    selectCandidate: (selectedIndex) => set({ selectedIndex }),
    revealCandidate: (index) =>
      set({ selectedIndex: index, leadingIndex: index }),
    clearSearch: () => replaceSession(EMPTY_SESSION),
  }));
  return store;
}

export const {
  Provider: SiteSearchProvider,
  useApi: useSiteSearchApi,
  useSelector: useSiteSearch,
} = createStoreContext<SiteSearchState>('siteSearch');
