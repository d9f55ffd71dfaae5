import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import type { EdgeInsets } from '@/core/services/map-view';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { useCoverageScene } from '@/features/coverage/presentation/coverage-scene';
import { useVisiblePanel } from '@/features/panels/presentation/panel-store';

/** Moves the coverage above the map sheet, which restyles it, and back when that sheet closes. */
export function useMapOptionsOffset(
  showCurrentViewport: (padding: Partial<EdgeInsets>) => void
): void {
  const isSheetOpen = useVisiblePanel()?.type === 'mapOptions';
  const hasHeatMap = useCoverageScene().sweeps.length > 0;
  const halfHeight = useWindowDimensions().height / 2;
  const mapMode = useSettings((state) => state.settings.mapMode);
  const moveCamera = useEffectEvent((padding: Partial<EdgeInsets>) => {
    // On the globe, the same offset spans a continent.
    if (mapMode === 'flat') showCurrentViewport(padding);
  });

  useEffect(() => {
    if (!isSheetOpen || !hasHeatMap) return;
    moveCamera({ bottom: halfHeight });
    return () => moveCamera({ top: halfHeight });
  }, [isSheetOpen, hasHeatMap, halfHeight]);
}
