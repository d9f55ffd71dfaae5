import { useMemo } from 'react';

import { type PinDefinition, usePinContent } from '@/core/map/use-pin-content';
import type { MapContent } from '@/core/services/map-content';
import { usePalette } from '@/core/theme/use-theme';

import type { Place } from '../../domain/search-plan';
import { getPlaceLabel } from '../search-texts';

export const PLACE_LAYER_ID = 'search-places';

/** A flag on each place that is not a site, since a site has its own pin. */
export function usePlaceContent(places: readonly Place[] | null): MapContent {
  const color = usePalette().cursorPin;
  const pins = useMemo(
    () =>
      (places ?? [])
        .filter(({ type }) => type === 'point')
        .map((place): PinDefinition => ({
          id: place.id,
          position: place.position,
          name: getPlaceLabel(place),
          icon: 'flag',
          color,
        })),
    [places, color]
  );
  // A candidate often stands beside a place, and would hide its flag.
  return usePinContent(PLACE_LAYER_ID, pins, { canIconsOverlap: true });
}
