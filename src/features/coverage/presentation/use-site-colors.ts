import { useMemo } from 'react';

import { siteColors } from '@/core/theme/palettes';
import { useProject } from '@/features/project/presentation/project-store';

import { assignColorIndices } from '../domain/site-colors';

/** Each site's index in `siteColors`. It is empty unless `isNeeded`, since it costs the square of their number. */
export function useSiteColorIndices(
  isNeeded: boolean
): ReadonlyMap<string, number> {
  const sites = useProject((state) => (isNeeded ? state.project.sites : null));
  return useMemo(
    () => assignColorIndices(sites ?? [], siteColors.length),
    [sites]
  );
}
