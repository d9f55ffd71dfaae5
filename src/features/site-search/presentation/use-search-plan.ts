import { useMemo } from 'react';

import { useConnection } from '@/features/connection/presentation/connection-store';
import { useProject } from '@/features/project/presentation/project-store';

import { createSearchPlan, type SearchPlan } from '../domain/search-plan';
import { createSearchInput } from '../domain/search-request';
import { useSiteSearch } from './site-search-store';

export function useSearchPlan(): SearchPlan {
  const project = useProject((state) => state.project);
  const query = useSiteSearch((state) => state.query);
  return useMemo(() => createSearchPlan(project, query), [project, query]);
}

/** Whether there is a result, and `searchPlan` would send another request than the one behind it. */
export function useIsSearchStale(searchPlan: SearchPlan): boolean {
  const server = useConnection((state) => state.server);
  const resultKey = useSiteSearch((state) => state.result?.key);
  return useMemo(
    () =>
      resultKey !== undefined &&
      resultKey !== createSearchInput(searchPlan, server)?.key,
    [resultKey, searchPlan, server]
  );
}
