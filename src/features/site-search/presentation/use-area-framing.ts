import { useEffect, useEffectEvent } from 'react';

import { computeCircleBounds } from '@/core/map/circle';
import { usePanels } from '@/features/panels/presentation/panel-store';

import type { SearchArea } from '../domain/search-query';

/** Frames `area` above the open sheet whenever its radius changes. A new centre comes from a tap, and moves no camera. */
export function useAreaFraming(area: SearchArea | null) {
  const sheetHeight = usePanels((state) => state.sheetHeight);
  const showSubject = usePanels((state) => state.showSubject);

  const frameArea = useEffectEvent(() => {
    if (!area || sheetHeight === null) return;
    const { center, radiusM } = area;
    const { southWest, northEast } = computeCircleBounds(center, radiusM);
    const positions = [southWest, northEast].map(({ lat }) => ({
      lat,
      lon: center.lon,
    }));
    showSubject({ type: 'positions', positions });
  });
  useEffect(() => frameArea(), [area?.radiusM, sheetHeight]);
}
