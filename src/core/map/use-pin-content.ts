import type { GeoPoint } from '@ridgelink/protocol';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import type { MapContent } from '../services/map-content';
import type { MapIconName } from '../services/map-layers';
import { mapPins, strokes } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';

/** More discs than this cover each other and their links when all are in view. */
export const MAX_FULL_SIZE_PIN_COUNT = 30;

export interface PinDefinition {
  /** The `featureId` of a tap on the pin. */
  readonly id: string;
  readonly position: GeoPoint;
  readonly icon: MapIconName;
  /** The disc's colour, dark enough for a white icon. */
  readonly color: string;
  readonly name?: string;
  /** As large as the transmitter's marker, so that the name clears a marker drawn over it. */
  readonly isLarge?: boolean;
  /** A dot without an icon, for a crowded map. `isLarge` overrides it. */
  readonly isSmall?: boolean;
}

/**
 * Draws `pins` as tappable discs with their names, in layers instead of views. A tap's `layerId`
 * is `id`. Memoise `pins`: each new array is serialised again.
 */
export function usePinContent(
  id: string,
  pins: readonly PinDefinition[],
  { isTappable = true, canIconsOverlap = false } = {}
): MapContent {
  const palette = usePalette();
  const shape = useMemo(() => createPinShape(pins), [pins]);
  const namesId = `${id}-names`;
  return {
    sources: [
      { id, shape },
      { id: namesId, shape },
    ],
    layers: [
      {
        type: 'circle',
        id,
        sourceId: id,
        opacity: 1,
        color: ['get', 'color'],
        radius: ['get', 'radius'],
        strokeColor: palette.pinBorder,
        strokeWidth: strokes.thick,
        isTappable,
      },
      {
        type: 'label',
        id: namesId,
        sourceId: namesId,
        opacity: 1,
        color: palette.text,
        haloColor: palette.card,
        fontSize: mapPins.fontSize,
        offsetEm: ['get', 'offsetEm'],
      },
      // Upper layers are placed first. This invisible one has the size of each disc, and keeps names off it.
      {
        type: 'icon',
        id: `${id}-bounds`,
        sourceId: id,
        opacity: 0,
        icon: 'tower',
        scale: ['get', 'discScale'],
        canOverlap: true,
      },
      {
        type: 'icon',
        id: `${id}-icons`,
        sourceId: id,
        opacity: 1,
        icon: ['get', 'icon'],
        canOverlap: canIconsOverlap,
      },
    ],
    markers: [],
  };
}

function getRadius({ isLarge, isSmall }: PinDefinition): number {
  if (isLarge) return mapPins.largeRadius;
  return isSmall ? mapPins.smallRadius : mapPins.radius;
}

function createPinShape(pins: readonly PinDefinition[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map((pin) => {
      const { id, position, color, name = '' } = pin;
      const radius = getRadius(pin);
      const icon = radius === mapPins.smallRadius ? '' : pin.icon;
      const offsetEm = (radius + mapPins.nameGap) / mapPins.fontSize;
      const discScale = radius / mapPins.glyphRadius;
      return {
        type: 'Feature',
        properties: { id, icon, color, name, radius, offsetEm, discScale },
        geometry: { type: 'Point', coordinates: [position.lon, position.lat] },
      };
    }),
  };
}
