import { useEffect, useEffectEvent, useRef } from 'react';

import type { GeoBounds } from '@/core/services/map-view';
import { durationsMs } from '@/core/theme/tokens';
import {
  type CameraSubject,
  usePanels,
} from '@/features/panels/presentation/panel-store';

import { computeSiteBounds } from '../domain/site-sweeps';
import { useCoverageScene } from './coverage-scene';
import { useCoverage } from './coverage-store';

/** Calls `fitBounds` with the sites in view after a sweep, a change of view or a new outline. */
export function useCoverageFraming(
  fitBounds: (bounds: GeoBounds) => void
): void {
  const { sites, outlinedSites } = useCoverageScene();
  const results = useCoverage((state) => state.results);
  const frameRequestCount = useCoverage((state) => state.frameRequestCount);
  const hasPanel = usePanels((state) => state.panels.length > 0);
  const cameraSubject = usePanels((state) => state.cameraSubject);
  // Set while the last framing is one for the strip of map above a sheet.
  const sheetFramingRef = useRef<{
    cameraSubject: CameraSubject | null;
  } | null>(null);

  const frameCoverage = useEffectEvent(() => {
    const bounds = computeSiteBounds([...sites, ...outlinedSites], results);
    if (bounds) fitBounds(bounds);
    sheetFramingRef.current = hasPanel ? { cameraSubject } : null;
  });
  // That strip lies under the search bar once the sheet has closed.
  const reframeAfterSheet = useEffectEvent(() => {
    if (sheetFramingRef.current?.cameraSubject === cameraSubject)
      frameCoverage();
  });

  // iOS decodes new shapes on the main thread, which would stall a camera move that started with them.
  useEffect(() => {
    if (frameRequestCount === 0) return;
    const timer = setTimeout(frameCoverage, durationsMs.shapeDecoding);
    return () => clearTimeout(timer);
  }, [frameRequestCount]);

  // The controls that replace the sheet need a layout first.
  useEffect(() => {
    if (hasPanel) return;
    const timer = setTimeout(reframeAfterSheet, durationsMs.fade);
    return () => clearTimeout(timer);
  }, [hasPanel]);
}
