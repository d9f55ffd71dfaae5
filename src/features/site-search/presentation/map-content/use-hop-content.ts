import { useMemo } from 'react';

import type { MapContent } from '@/core/services/map-content';
import { useLinkLines } from '@/features/network/presentation/use-link-lines';

import { classifyHop, type SearchResult } from '../../domain/search-result';
import { useSiteSearch } from '../site-search-store';

/** A line from the selected candidate to each place. */
export function useHopContent(
  result: SearchResult | null,
  isStale: boolean
): MapContent {
  const selectedIndex = useSiteSearch((state) => state.selectedIndex);
  const candidate = result?.candidates[selectedIndex];
  const lines = useMemo(
    () =>
      candidate?.hops.map((hop) => ({
        id: hop.place.id,
        start: candidate.position,
        end: hop.place.position,
        verdict: classifyHop(hop),
        isStale,
      })) ?? [],
    [candidate, isStale]
  );
  return useLinkLines('search-hops', lines, { isTappable: false });
}
