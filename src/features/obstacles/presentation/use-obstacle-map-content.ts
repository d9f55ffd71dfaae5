import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { buildCircle } from '@/core/map/circle';
import { type PinDefinition, usePinContent } from '@/core/map/use-pin-content';
import type { MapContent } from '@/core/services/map-content';
import { mapOverlays } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { useProject } from '@/features/project/presentation/project-store';

export const OBSTACLE_LAYER_ID = 'obstacles';
const FOOTPRINT_ID = 'obstacle-footprints';

/** Each obstacle as a pin over its footprint. */
export function useObstacleMapContent(): MapContent {
  const palette = usePalette();
  const obstacles = useProject((state) => state.project.obstacles);

  const pins = useMemo(
    () =>
      obstacles.map(({ id, position, kind }): PinDefinition => ({
        id,
        position,
        icon: kind === 'trees' ? 'tree' : 'building',
        color: palette.obstaclePin,
      })),
    [obstacles, palette]
  );
  const footprints = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: obstacles.map(({ position, widthM }) => ({
        type: 'Feature',
        properties: {},
        geometry: buildCircle(position, widthM / 2),
      })),
    }),
    [obstacles]
  );

  const pinContent = usePinContent(OBSTACLE_LAYER_ID, pins);
  return {
    sources: [{ id: FOOTPRINT_ID, shape: footprints }, ...pinContent.sources],
    layers: [
      {
        type: 'fill',
        id: FOOTPRINT_ID,
        sourceId: FOOTPRINT_ID,
        color: palette.obstaclePin,
        opacity: mapOverlays.footprintOpacity,
      },
      ...pinContent.layers,
    ],
    markers: [],
  };
}
