import type { MapLibreMap } from 'maplibre-gl';

import type { MapHandle } from '@/core/services/map-view';
import { durationsMs } from '@/core/theme/tokens';

/** MapLibre skips the animations itself under `prefers-reduced-motion`. */
export function createMapHandle(map: MapLibreMap): MapHandle {
  return {
    showViewport({ center, zoom }, padding) {
      map.flyTo({
        center: [center.lon, center.lat],
        zoom,
        // An offset applies to one move, whereas padding would add to that of a later `fitBounds`.
        offset: [
          (padding.left - padding.right) / 2,
          (padding.top - padding.bottom) / 2,
        ],
        duration: durationsMs.camera,
      });
    },
    fitBounds({ southWest, northEast }, padding) {
      map.fitBounds(
        [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
        { padding, linear: true, duration: durationsMs.camera }
      );
    },
    async getPositionAt({ x, y }) {
      const { lat, lng } = map.unproject([x, y]);
      return { lat, lon: lng };
    },
  };
}
