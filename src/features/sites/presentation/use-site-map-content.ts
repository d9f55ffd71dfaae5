import { useMemo } from 'react';

import {
  MAX_FULL_SIZE_PIN_COUNT,
  type PinDefinition,
  usePinContent,
} from '@/core/map/use-pin-content';
import type { MapContent } from '@/core/services/map-content';
import { usePalette } from '@/core/theme/use-theme';
import { useKeyColors } from '@/features/coverage/presentation/use-key-colors';
import { useProject } from '@/features/project/presentation/project-store';

import { useSelectedSite } from './use-selected-site';

export const SITE_LAYER_ID = 'sites';

/** The visible sites under their names. The transmitter and the selected site lie under draggable markers. */
export function useSiteMapContent(): MapContent {
  const palette = usePalette();
  const sites = useProject((state) => state.project.sites);
  const activeSiteId = useProject((state) => state.project.activeSiteId);
  const selectedSiteId = useSelectedSite()?.id;
  const keyColors = useKeyColors();

  const pins = useMemo(
    () =>
      sites
        .filter(({ id, isVisible }) => isVisible || id === selectedSiteId)
        .map(({ id, name, position }): PinDefinition => ({
          id,
          position,
          name: name ?? undefined,
          icon: 'tower',
          color:
            keyColors.get(id) ??
            (id === activeSiteId ? palette.pin : palette.cursorPin),
          isSmall: sites.length > MAX_FULL_SIZE_PIN_COUNT,
          isLarge: id === activeSiteId || id === selectedSiteId,
        }))
        // Earlier pins keep their names when names collide.
        .sort((pin, other) => Number(other.isLarge) - Number(pin.isLarge)),
    [sites, activeSiteId, selectedSiteId, palette, keyColors]
  );
  return usePinContent(SITE_LAYER_ID, pins);
}
