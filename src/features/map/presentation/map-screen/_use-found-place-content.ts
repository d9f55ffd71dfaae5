import { useMemo } from 'react';

import { type PinDefinition, usePinContent } from '@/core/map/use-pin-content';
import type { MapContent } from '@/core/services/map-content';
import { usePalette } from '@/core/theme/use-theme';
import { usePanels } from '@/features/panels/presentation/panel-store';

/** A flag on the search result that the camera last moved to. */
export function useFoundPlaceContent(): MapContent {
  const color = usePalette().cursorPin;
  const subject = usePanels((state) => state.cameraSubject);
  const pins = useMemo((): PinDefinition[] => {
    if (subject?.type !== 'place' || !subject.name) return [];
    const { position, name } = subject;
    // Large, so that the name clears a transmitter that is placed on it.
    return [{ id: name, position, name, color, icon: 'flag', isLarge: true }];
  }, [subject, color]);
  return usePinContent('found-place', pins, { isTappable: false });
}
