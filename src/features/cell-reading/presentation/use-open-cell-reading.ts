import type { GeoPoint } from '@ridgelink/protocol';

import { useConnectionApi } from '@/features/connection/presentation/connection-store';
import { usePanelApi } from '@/features/panels/presentation/panel-store';

import { useReadCells } from './use-read-cells';

/** Returns the action for a tap on the ground. That action returns false if the tap is not a reading. */
export function useOpenCellReading(): (position: GeoPoint) => boolean {
  const connection = useConnectionApi();
  const panels = usePanelApi();
  const readCells = useReadCells();

  return (position) => {
    const { panels: openPanels, openPanel } = panels.getState();
    const isReading =
      connection.getState().availability !== 'available' &&
      openPanels.every(({ type }) => type === 'cellReading') &&
      readCells(position).length > 0;
    if (isReading) openPanel({ type: 'cellReading', position });
    return isReading;
  };
}
