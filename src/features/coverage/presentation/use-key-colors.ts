import { useMemo } from 'react';

import { siteColors } from '@/core/theme/palettes';

import { useCoverageScene } from './coverage-scene';

/** By site ID, the colour of each site's outline or of its share of the Strongest view. */
export function useKeyColors(): ReadonlyMap<string, string> {
  const { sweeps, heatKey, outlines } = useCoverageScene();
  return useMemo(() => {
    const shares =
      heatKey.type === 'strongest'
        ? sweeps.map(({ siteId }, index) => ({
            siteId,
            colorIndex: heatKey.colorIndices[index]!,
          }))
        : [];
    return new Map(
      [...shares, ...outlines].map(({ siteId, colorIndex }) => [
        siteId,
        siteColors[colorIndex]!,
      ])
    );
  }, [sweeps, heatKey, outlines]);
}
