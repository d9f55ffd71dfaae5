import type { GeoPoint } from '@ridgelink/protocol';

import { useServices } from '@/core/services/services-context';
import { useColorSchemeName, usePalette } from '@/core/theme/use-theme';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { useCoverageMapContent } from '@/features/coverage/presentation/use-coverage-map-content';
import { useLinkApi } from '@/features/link/presentation/link-store';
import { useLinkMapContent } from '@/features/link/presentation/use-link-map-content';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { placeTransmitter } from '@/features/project/domain/project-actions';
import {
  useActiveSite,
  useProject,
} from '@/features/project/presentation/project-store';

import { DraggedPin, TransmitterPin } from './_transmitter-pin';
import { useDropTransmitter } from './_use-drop-transmitter';
import { useFoundPlaceContent } from './_use-found-place-content';
import type { MapCamera } from './_use-map-camera';
import { usePinDrag } from './_use-pin-drag';

interface PlanMapProps {
  readonly camera: MapCamera;
  readonly ornamentBottom: number;
}

/** The map with every feature's overlays. The first tap places the transmitter, and later taps the receiver. */
export function PlanMap({
  camera: { mapRef, viewportStore, initialViewport },
  ornamentBottom,
}: PlanMapProps) {
  const { MapView, haptics } = useServices();
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const link = useLinkApi();
  const transmitterPosition = useActiveSite()?.position;
  const showSubject = usePanels((state) => state.showSubject);
  const dropTransmitter = useDropTransmitter();
  const mapMode = useSettings((state) => state.settings.mapMode);
  const editProject = useProject((state) => state.editProject);
  const contents = [
    useCoverageMapContent(),
    useLinkMapContent(),
    useFoundPlaceContent(),
  ];

  function handlePress(position: GeoPoint) {
    if (!transmitterPosition) {
      editProject(placeTransmitter(normalizePosition(position)));
      return haptics.playImpact();
    }
    const { selection, placeReceiver } = link.getState();
    placeReceiver(normalizePosition(position));
    // The sheet that opens may cover the tapped point.
    if (!selection) showSubject({ type: 'tappedLink' });
  }

  const drag = usePinDrag(
    (point) => mapRef.current?.getPositionAt(point),
    (position) => {
      dropTransmitter(normalizePosition(position));
      haptics.playImpact();
    }
  );
  const transmitterMarkers = transmitterPosition
    ? [
        {
          id: 'transmitter',
          position: transmitterPosition,
          element: <TransmitterPin drag={drag} />,
        },
      ]
    : [];

  return (
    <>
      <MapView
        ref={mapRef}
        sources={contents.flatMap((content) => content.sources)}
        layers={contents.flatMap((content) => content.layers)}
        markers={[
          ...contents.flatMap((content) => content.markers),
          ...transmitterMarkers,
        ]}
        // Mapbox cannot convert a screen point to a position on the globe.
        projection={drag.isDragging ? 'flat' : mapMode}
        colorScheme={colorScheme}
        backgroundColor={palette.mapBackground}
        initialViewport={initialViewport}
        isPanEnabled={!drag.isDragging}
        ornamentBottom={ornamentBottom}
        onPress={handlePress}
        onViewportChange={(viewport) => viewportStore.setState(viewport, true)}
      />
      {drag.isDragging && <DraggedPin drag={drag} />}
    </>
  );
}
