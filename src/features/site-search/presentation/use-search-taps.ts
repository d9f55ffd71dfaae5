import type { GeoPoint } from '@ridgelink/protocol';

import type { MapHit } from '@/core/services/map-view';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { SITE_LAYER_ID } from '@/features/sites/presentation/use-site-map-content';

import { AREA_RADII_M } from '../domain/radius-options';
import { CANDIDATE_LAYER_ID } from './map-content/use-candidate-content';
import { PLACE_LAYER_ID } from './map-content/use-place-content';
import { useSiteSearchApi } from './site-search-store';
import { useTargetCommands } from './use-target-commands';

const DEFAULT_AREA_RADIUS_INDEX = 1;

/** What a tap on the map does while a sheet of the search is open. */
export function useSearchTaps() {
  const system = useLengthSystem();
  const search = useSiteSearchApi();
  const { addSiteTarget, addPointTarget } = useTargetCommands();

  return {
    addTappedTarget: (position: GeoPoint, hit: MapHit | null) => {
      const { query, revealCandidate } = search.getState();
      if (hit?.layerId === CANDIDATE_LAYER_ID)
        return revealCandidate(Number(hit.featureId));
      if (query.purpose === 'relay') return;
      if (hit?.layerId === SITE_LAYER_ID) return addSiteTarget(hit.featureId);
      // The second tap of a double tap lands on the place that the first added.
      if (hit?.layerId !== PLACE_LAYER_ID) addPointTarget(position);
    },

    moveSearchArea: (position: GeoPoint) => {
      const { query, updateQuery } = search.getState();
      const radiusM =
        query.areaLimit?.radiusM ??
        AREA_RADII_M[system][DEFAULT_AREA_RADIUS_INDEX]!;
      updateQuery({
        areaLimit: { center: normalizePosition(position), radiusM },
      });
    },
  };
}
