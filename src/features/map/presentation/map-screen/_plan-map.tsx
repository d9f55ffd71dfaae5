import { useServices } from '@/core/services/services-context';
import { useColorSchemeName, usePalette } from '@/core/theme/use-theme';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { useCellReadingContent } from '@/features/cell-reading/presentation/use-cell-reading-content';
import { useCoverageScene } from '@/features/coverage/presentation/coverage-scene';
import { useCoverageMapContent } from '@/features/coverage/presentation/use-coverage-map-content';
import { useImportMapContent } from '@/features/import/presentation/use-import-map-content';
import { useLinkMapContent } from '@/features/link/presentation/use-link-map-content';
import { useNetworkMapContent } from '@/features/network/presentation/use-network-map-content';
import { useObstacleMapContent } from '@/features/obstacles/presentation/use-obstacle-map-content';
import { useRouteDraftContent } from '@/features/routes/presentation/use-route-draft-content';
import { useRouteMapContent } from '@/features/routes/presentation/use-route-map-content';
import { useSiteSearchMapContent } from '@/features/site-search/presentation/map-content/use-site-search-map-content';
import { useSiteMapContent } from '@/features/sites/presentation/use-site-map-content';

import { useAzimuthHandle } from './_use-azimuth-handle';
import { useFoundPlaceContent } from './_use-found-place-content';
import type { MapCamera } from './_use-map-camera';
import { useMapTaps } from './_use-map-taps';
import { useSiteMarkers } from './_use-site-markers';

interface PlanMapProps {
  readonly camera: MapCamera;
  readonly ornamentBottom: number;
}

/** The map with every feature's overlays. */
export function PlanMap({
  camera: { mapRef, viewportStore, initialViewport },
  ornamentBottom,
}: PlanMapProps) {
  const { MapView } = useServices();
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const { mapMode, baseMap, isTilted } = useSettings((state) => state.settings);
  const { setRestingBounds } = useCoverageScene().detailState;
  const azimuthHandle = useAzimuthHandle({ mapRef, viewportStore });
  const siteSearch = useSiteSearchMapContent(useCoverageMapContent());
  const contents = [
    ...siteSearch.underlays,
    useNetworkMapContent(),
    useRouteMapContent(),
    useRouteDraftContent(),
    siteSearch.hideDuringSearch(azimuthHandle.content),
    siteSearch.hideDuringSearch(useLinkMapContent()),
    useObstacleMapContent(),
    useFoundPlaceContent(),
    useSiteMapContent(),
    ...siteSearch.overlays,
    useCellReadingContent(),
    useImportMapContent(),
  ];

  const { handlePress, handleLongPress } = useMapTaps();
  const { markers, draggedPin: draggedSite } = useSiteMarkers(
    mapRef,
    handlePress
  );
  const draggedPin = draggedSite ?? azimuthHandle.draggedPin;
  const isDragging = draggedPin !== undefined;

  return (
    <>
      <MapView
        ref={mapRef}
        sources={contents.flatMap((content) => content.sources)}
        layers={contents.flatMap((content) => content.layers)}
        markers={[
          ...contents.flatMap((content) => content.markers),
          ...markers,
        ]}
        // Mapbox cannot convert a screen point to a position on the globe.
        projection={isDragging ? 'flat' : mapMode}
        baseMap={baseMap}
        isTilted={isTilted}
        colorScheme={colorScheme}
        backgroundColor={palette.mapBackground}
        initialViewport={initialViewport}
        isPanEnabled={!isDragging}
        ornamentBottom={ornamentBottom}
        onPress={handlePress}
        onLongPress={handleLongPress}
        onViewportChange={(viewport) => {
          viewportStore.setState(viewport, true);
          setRestingBounds(null);
        }}
        onIdle={setRestingBounds}
      />
      {draggedPin}
    </>
  );
}
