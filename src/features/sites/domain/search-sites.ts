import { normalizeText } from '@/features/places/domain/search-key';
import type { Site } from '@/features/project/domain/project';

/** Keeps the places within reach below the sites. */
const MAX_RESULT_COUNT = 8;

/** Names in other scripts have no normalised form, so they are compared in lower case. */
function matchesQuery(name: string, query: string): boolean {
  const key = normalizeText(query);
  return (
    name.toLowerCase().includes(query.toLowerCase()) ||
    (key !== '' && normalizeText(name).includes(key))
  );
}

/** The named sites that match `query`, closest in length first, so that an exact match is never cut off. */
export function searchSites(sites: readonly Site[], query: string): Site[] {
  const matches = sites.filter(
    ({ name }) => name !== null && matchesQuery(name, query)
  );
  if (query !== '')
    matches.sort((site, other) => site.name!.length - other.name!.length);
  return matches.slice(0, MAX_RESULT_COUNT);
}
