import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import type { EdgeInsets } from '@/core/services/map-view';
import { useCoverageScene } from '@/features/coverage/presentation/coverage-scene';
import { useVisiblePanel } from '@/features/panels/presentation/panel-store';

/** Moves the coverage above the map sheet, which restyles it, and back when that sheet closes. */
export function useMapOptionsOffset(
  showCurrentViewport: (padding: Partial<EdgeInsets>) => void
): void {
  const isSheetOpen = useVisiblePanel()?.type === 'mapOptions';
  const hasHeatMap = useCoverageScene().sweeps.length > 0;
  const halfHeight = useWindowDimensions().height / 2;
  const moveCamera = useEffectEvent(showCurrentViewport);

  useEffect(() => {
    if (!isSheetOpen || !hasHeatMap) return;
    moveCamera({ bottom: halfHeight });
    return () => moveCamera({ top: halfHeight });
  }, [isSheetOpen, hasHeatMap, halfHeight]);
}
