import { useMemo } from 'react';

import { siteColors } from '@/core/theme/palettes';
import { useColorSchemeName } from '@/core/theme/use-theme';
import type { Site } from '@/features/project/domain/project';

import { assignColorIndices } from '../domain/site-colors';

export function useSitePalette(): readonly string[] {
  return siteColors[useColorSchemeName()];
}

/** Each site's index in `useSitePalette()`. */
export function useSiteColorIndices(
  sites: readonly Site[]
): ReadonlyMap<string, number> {
  const colorCount = useSitePalette().length;
  return useMemo(
    () => assignColorIndices(sites, colorCount),
    [sites, colorCount]
  );
}
