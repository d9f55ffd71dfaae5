import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapViewport } from '@/core/services/map-view';
import { useSettings } from '@/features/app-settings/presentation/settings-store';

const GLOBE_ZOOM = 1.5;
/** Below this zoom, the window holds a continent. */
const MIN_REGION_ZOOM = 4;

interface GlobeCamera {
  readonly getViewport: () => MapViewport | null;
  /** The view to return to when no flat view was recorded. */
  readonly getHomeViewport: () => MapViewport | null;
  /** Centres `viewport` in the window. */
  readonly showViewport: (viewport: MapViewport) => void;
}

/**
 * Zooms out when the map becomes a globe, which looks flat at high zoom. When it becomes flat, it
 * returns to the earlier view, unless the user has zoomed in on a region since.
 */
export function useGlobeZoom({
  getViewport,
  getHomeViewport,
  showViewport,
}: GlobeCamera): void {
  const mapMode = useSettings((state) => state.settings.mapMode);
  const previousModeRef = useRef(mapMode);
  const flatViewportRef = useRef<MapViewport>(null);

  const moveCamera = useEffectEvent(() => {
    const viewport = getViewport();
    if (!viewport) return;
    const isZoomedOut = viewport.zoom < MIN_REGION_ZOOM;
    if (mapMode === 'globe') {
      if (!isZoomedOut) flatViewportRef.current = viewport;
      showViewport({ ...viewport, zoom: Math.min(viewport.zoom, GLOBE_ZOOM) });
    } else if (isZoomedOut) {
      showViewport(flatViewportRef.current ?? getHomeViewport() ?? viewport);
    }
  });

  useEffect(() => {
    if (mapMode !== previousModeRef.current) moveCamera();
    previousModeRef.current = mapMode;
  }, [mapMode]);
}
