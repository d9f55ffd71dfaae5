import { useMemo } from 'react';

import { type PinDefinition, usePinContent } from '@/core/map/use-pin-content';
import type { MapContent } from '@/core/services/map-content';
import { usePalette } from '@/core/theme/use-theme';
import { useVisiblePanel } from '@/features/panels/presentation/panel-store';

const LAYER_ID = 'cell-reading';

/** A pin at the position that is being read. */
export function useCellReadingContent(): MapContent {
  const color = usePalette().cursorPin;
  const panel = useVisiblePanel();
  const position = panel?.type === 'cellReading' ? panel.position : null;
  const pins = useMemo(
    (): PinDefinition[] =>
      position ? [{ id: LAYER_ID, position, icon: 'flag', color }] : [],
    [position, color]
  );
  return usePinContent(LAYER_ID, pins, { isTappable: false });
}
