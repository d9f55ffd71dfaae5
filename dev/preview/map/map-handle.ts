import type { MapLibreMap } from 'maplibre-gl';

import { createCameraMoves } from '@/core/map/camera';
import type { MapHandle } from '@/core/services/map-view';
import { durationsMs } from '@/core/theme/tokens';

/** MapLibre skips the animations itself under `prefers-reduced-motion`. */
export function createMapHandle(map: MapLibreMap, pitchDeg: number): MapHandle {
  return {
    ...createCameraMoves(
      ({ center, zoom }) =>
        map.flyTo({
          center,
          zoom,
          pitch: pitchDeg,
          duration: durationsMs.camera,
        }),
      pitchDeg
    ),
    async getPositionAt({ x, y }) {
      const { lat, lng } = map.unproject([x, y]);
      return { lat, lon: lng };
    },
  };
}
