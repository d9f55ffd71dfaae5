import { useMemo } from 'react';

import { useConnection } from '@/features/connection/presentation/connection-store';
import { useProject } from '@/features/project/presentation/project-store';

import { createSearchPlan, type SearchPlan } from '../domain/search-plan';
import { createSearchInput } from '../domain/search-request';
import { type SearchResult, updateSearchResult } from '../domain/search-result';
import { useSiteSearch } from './site-search-store';

export function useSearchPlan(): SearchPlan {
  const project = useProject((state) => state.project);
  const query = useSiteSearch((state) => state.query);
  return useMemo(() => createSearchPlan(project, query), [project, query]);
}

/** The last result. It is stale while `searchPlan` would send another request. */
export function useSearchResult(searchPlan: SearchPlan): {
  readonly result: SearchResult | null;
  readonly isStale: boolean;
} {
  const server = useConnection((state) => state.server);
  const result = useSiteSearch((state) => state.result);

  return useMemo(() => {
    if (!result) return { result, isStale: false };
    const input = createSearchInput(searchPlan, server);
    return input?.key === result.key
      ? { result: updateSearchResult(result, input), isStale: false }
      : { result, isStale: true };
  }, [result, searchPlan, server]);
}
