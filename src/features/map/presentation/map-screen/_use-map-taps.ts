import type { GeoPoint } from '@ridgelink/protocol';

import type { MapHit } from '@/core/services/map-view';
import { useServices } from '@/core/services/services-context';
import { useOpenCellReading } from '@/features/cell-reading/presentation/use-open-cell-reading';
import { useLinkApi } from '@/features/link/presentation/link-store';
import {
  NETWORK_LAYER_ID,
  parseLinkFeatureId,
} from '@/features/network/presentation/use-network-map-content';
import { usePlaceObstacle } from '@/features/obstacles/presentation/use-obstacle-commands';
import { OBSTACLE_LAYER_ID } from '@/features/obstacles/presentation/use-obstacle-map-content';
import {
  type Panel,
  usePanels,
  useVisiblePanel,
} from '@/features/panels/presentation/panel-store';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { placeTransmitter } from '@/features/project/domain/project-actions';
import {
  useHasTransmitter,
  useProject,
} from '@/features/project/presentation/project-store';
import { ROUTE_LAYER_ID } from '@/features/routes/presentation/use-route-map-content';
import { useRouteTaps } from '@/features/routes/presentation/use-route-taps';
import { useSearchTaps } from '@/features/site-search/presentation/use-search-taps';
import { useAddSite } from '@/features/sites/presentation/use-add-site';
import { useSiteCommands } from '@/features/sites/presentation/use-site-commands';
import { SITE_LAYER_ID } from '@/features/sites/presentation/use-site-map-content';

/** The panels that take every tap on the map, however long. */
const TAP_MODES: readonly Panel['type'][] = [
  'siteSearch',
  'siteSearchPlaces',
  'siteSearchOptions',
  'import',
  'drawRoute',
  'placeObstacle',
  'addSites',
];

/** Routes a tap: first by the open panel, then by the feature under it, and otherwise as a tap on the ground. */
export function useMapTaps() {
  const { haptics } = useServices();
  const link = useLinkApi();
  const panel = useVisiblePanel();
  const { sheetHeight, openPanel, closePanel, showSubject } = usePanels(
    (state) => state
  );
  const editProject = useProject((state) => state.editProject);
  const hasTransmitter = useHasTransmitter();
  const addSite = useAddSite();
  const { addTappedTarget, moveSearchArea } = useSearchTaps();
  const openCellReading = useOpenCellReading();
  const placeObstacle = usePlaceObstacle();
  const { openCallout, openLink } = useSiteCommands();
  const { handleRoutePress, addDraftPoint } = useRouteTaps();

  function handlePress(position: GeoPoint, hit: MapHit | null) {
    switch (panel?.type) {
      case 'siteSearch':
      case 'siteSearchPlaces':
        return addTappedTarget(position, hit);
      case 'siteSearchOptions':
        return moveSearchArea(position);
      case 'import':
        // A stray tap must not discard the preview.
        return;
      case 'drawRoute':
        return addDraftPoint(position, hit);
      case 'placeObstacle':
        return placeObstacle(position, panel.obstacleId);
      case 'addSites':
        // The second tap of a double tap lands on the site that the first added.
        if (hit?.layerId !== SITE_LAYER_ID)
          addSite(position, { isSilent: true });
        return;
    }

    switch (hit?.layerId) {
      case OBSTACLE_LAYER_ID:
        return openPanel({ type: 'obstacle', obstacleId: hit.featureId });
      case SITE_LAYER_ID:
        return openCallout(hit.featureId);
      case ROUTE_LAYER_ID:
        return handleRoutePress(hit.featureId, position);
      case NETWORK_LAYER_ID:
        return openLink(...parseLinkFeatureId(hit.featureId));
    }

    if (openCellReading(normalizePosition(position))) return;
    if (panel && sheetHeight !== null) return closePanel(panel.type);
    handleGroundPress(normalizePosition(position));
  }

  /** The first tap places the transmitter, and later taps the receiver. */
  function handleGroundPress(position: GeoPoint) {
    if (!hasTransmitter) {
      editProject(placeTransmitter(position));
      return haptics.playImpact();
    }
    const { selection, placeReceiver } = link.getState();
    placeReceiver(position);
    // The sheet that opens may cover the tapped point.
    if (!selection) showSubject({ type: 'tappedLink' });
  }

  function handleLongPress(position: GeoPoint, hit: MapHit | null) {
    const isTapMode = panel !== undefined && TAP_MODES.includes(panel.type);
    if (isTapMode || hit?.layerId === SITE_LAYER_ID) handlePress(position, hit);
    else addSite(position);
  }

  return { handlePress, handleLongPress };
}
