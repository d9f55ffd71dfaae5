import type { GeoPoint } from '@ridgelink/protocol';

import type { MapHit, MapMarker } from '@/core/services/map-view';
import { useServices } from '@/core/services/services-context';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import type { Site } from '@/features/project/domain/project';
import { useActiveSite } from '@/features/project/presentation/project-store';
import { useSelectedSite } from '@/features/sites/presentation/use-selected-site';
import { SITE_LAYER_ID } from '@/features/sites/presentation/use-site-map-content';

import { DraggedPin, SitePin, TowerPin } from './_site-pin';
import { useDropSite } from './_use-drop-site';
import type { MapCamera } from './_use-map-camera';
import { usePinDrag } from './_use-pin-drag';

type PressHandler = (position: GeoPoint, hit: MapHit) => void;

/** The draggable markers: the transmitter's, and that of the site whose callout is open. */
export function useSiteMarkers(
  mapRef: MapCamera['mapRef'],
  onPress: PressHandler
) {
  const transmitter = useActiveSite();
  const selectedSite = useSelectedSite();
  const pins = [
    useSiteMarker('transmitter', transmitter, mapRef, onPress),
    useSiteMarker(
      'selected-site',
      selectedSite === transmitter ? undefined : selectedSite,
      mapRef,
      onPress
    ),
  ];
  return {
    markers: pins.flatMap(({ marker }) => marker ?? []),
    /** Undefined while no marker is dragged. */
    draggedPin: pins.find(({ draggedPin }) => draggedPin)?.draggedPin,
  };
}

function useSiteMarker(
  id: 'transmitter' | 'selected-site',
  site: Site | undefined,
  mapRef: MapCamera['mapRef'],
  onPress: PressHandler
) {
  const { haptics } = useServices();
  const dropSite = useDropSite();
  const isTransmitter = id === 'transmitter';
  const drag = usePinDrag(
    `${id}-drag`,
    (point) => mapRef.current?.getPositionAt(point),
    (position) => {
      if (site) dropSite(site, normalizePosition(position));
      haptics.playImpact();
    }
  );

  const marker: MapMarker | undefined = site && {
    id,
    position: site.position,
    element: (
      <SitePin
        drag={drag}
        isTransmitter={isTransmitter}
        onPress={() =>
          onPress(site.position, { layerId: SITE_LAYER_ID, featureId: site.id })
        }
      />
    ),
  };
  return {
    marker,
    draggedPin: drag.isDragging ? (
      <DraggedPin drag={drag}>
        <TowerPin isTransmitter={isTransmitter} />
      </DraggedPin>
    ) : undefined,
  };
}
