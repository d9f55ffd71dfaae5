import type { GeoPoint } from '@ridgelink/protocol';

import { useServices } from '@/core/services/services-context';
import { useColorSchemeName, usePalette } from '@/core/theme/use-theme';
import { useComparisonMapContent } from '@/features/coverage/presentation/use-comparison-map-content';
import { useCoverageMapContent } from '@/features/coverage/presentation/use-coverage-map-content';
import { useLinkApi } from '@/features/link/presentation/link-store';
import { useLinkMapContent } from '@/features/link/presentation/use-link-map-content';
import { usePreferences } from '@/features/preferences/presentation/preferences-store';

import { normalizePosition } from '../../domain/normalize-position';
import { DraggedPin, TransmitterPin } from './_transmitter-pin';
import type { MapCamera } from './_use-map-camera';
import { usePinDrag } from './_use-pin-drag';

interface PlanMapProps {
  readonly camera: MapCamera;
  readonly ornamentBottom: number;
}

/** The map with every feature's overlays. The first tap places the transmitter, and later taps the receiver. */
export function PlanMap({
  camera: { mapRef, viewportStore, initialViewport, showSubject },
  ornamentBottom,
}: PlanMapProps) {
  const { MapView, haptics } = useServices();
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const link = useLinkApi();
  const transmitterPosition = usePreferences(
    (state) => state.transmitterPosition
  );
  const mapMode = usePreferences((state) => state.settings.mapMode);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const contents = [
    useCoverageMapContent(),
    useComparisonMapContent(),
    useLinkMapContent(),
  ];

  function placeTransmitter(position: GeoPoint) {
    updatePreferences({ transmitterPosition: normalizePosition(position) });
    haptics.playImpact();
  }

  function handlePress(position: GeoPoint) {
    if (!transmitterPosition) return placeTransmitter(position);
    const { receiverPosition, placeReceiver } = link.getState();
    placeReceiver(normalizePosition(position));
    // The sheet that opens may cover the tapped point.
    if (!receiverPosition) showSubject({ type: 'tappedLink' });
  }

  const drag = usePinDrag(
    (point) => mapRef.current?.getPositionAt(point),
    placeTransmitter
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
