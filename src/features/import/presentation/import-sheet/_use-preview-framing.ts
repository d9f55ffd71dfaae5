import { useEffect } from 'react';

import { usePanels } from '@/features/panels/presentation/panel-store';

import { listPositions, usePreviewItems } from '../use-import-map-content';

/** Keeps the offered sites and routes in the space above the sheet. */
export function usePreviewFraming(): void {
  const items = usePreviewItems();
  const showSubject = usePanels((state) => state.showSubject);
  const sheetHeight = usePanels((state) => state.sheetHeight);
  useEffect(() => {
    const positions = listPositions(items);
    if (positions.length > 0) showSubject({ type: 'positions', positions });
  }, [items, sheetHeight, showSubject]);
}
