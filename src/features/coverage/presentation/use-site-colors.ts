import { useMemo } from 'react';

import { siteColors } from '@/core/theme/palettes';
import { useProject } from '@/features/project/presentation/project-store';

import { assignColorIndices } from '../domain/site-colors';

/** Each site's index in `siteColors`. It is empty unless `isNeeded`, since it costs the square of their number. */
export function useSiteColorIndices(
  isNeeded: boolean
): ReadonlyMap<string, number> {
  const sites = useProject((state) => (isNeeded ? state.project.sites : null));
  const activeSiteId = useProject((state) => state.project.activeSiteId);
  return useMemo(() => {
    // The transmitter's area matches its marker. It keeps its slot, so that no other site changes colour with it.
    const indices = assignColorIndices(sites ?? [], siteColors.length - 1);
    return new Map(
      [...indices].map(([id, index]) => [
        id,
        id === activeSiteId ? 0 : index + 1,
      ])
    );
  }, [sites, activeSiteId]);
}
