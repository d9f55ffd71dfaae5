import { useEffect, useEffectEvent } from 'react';

import type { GeoBounds } from '@/core/services/map-view';
import { durationsMs } from '@/core/theme/tokens';

import { computeSiteBounds } from '../domain/site-sweeps';
import { useCoverageScene } from './coverage-scene';
import { useCoverage } from './coverage-store';

/**
 * Calls `fitBounds` with everything that is drawn after a sweep or a change of view. It waits, because
 * iOS decodes new shapes on the main thread, which would stall a camera move that started with them.
 */
export function useCoverageFraming(
  fitBounds: (bounds: GeoBounds) => void
): void {
  const { sites, outlinedSites } = useCoverageScene();
  const results = useCoverage((state) => state.results);
  const frameRequestCount = useCoverage((state) => state.frameRequestCount);
  const frameCoverage = useEffectEvent(() => {
    const bounds = computeSiteBounds([...sites, ...outlinedSites], results);
    if (bounds) fitBounds(bounds);
  });

  useEffect(() => {
    if (frameRequestCount === 0) return;
    const timer = setTimeout(frameCoverage, durationsMs.shapeDecoding);
    return () => clearTimeout(timer);
  }, [frameRequestCount]);
}
