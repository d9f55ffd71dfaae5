import 'maplibre-gl/dist/maplibre-gl.css';

import { MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { MapViewport, MapViewProps } from '@/core/services/map-view';
import { BASE_MAP_PALETTES } from '@/device/map/base-map-palette';

import { ASSET_PATHS } from '../asset-paths';
import { DEMONSTRATION_SITE } from '../sample-terrain';
import { createMapHandle } from './map-handle';
import { MapLibreMarker } from './maplibre-marker';
import { MapLibreSource } from './maplibre-source';
import { createOverlayLayer, createPreviewStyle } from './preview-style';
import { registerReliefProtocol } from './relief-source';

declare global {
  interface Window {
    /** The loaded map, for end-to-end tests. */
    previewMap?: MapLibreMap;
  }
}

type PaintPropertyName = Parameters<MapLibreMap['setPaintProperty']>[1];

/** 60 km across a 390-point screen. */
const DEMONSTRATION_VIEWPORT: MapViewport = {
  center: DEMONSTRATION_SITE,
  zoom: 8.65,
};

setWorkerUrl(`/${ASSET_PATHS.mapWorker}`);
registerReliefProtocol();

/** The browser's stand-in for the Mapbox map. Its data is local, so it has no logo or attribution. */
export function MapLibreMapView({ ref, ...props }: MapViewProps) {
  const { sources, layers, markers, projection, colorScheme, isPanEnabled } =
    props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const [initialProps] = useState(props);
  const onPress = useEffectEvent(props.onPress);
  const onViewportChange = useEffectEvent(props.onViewportChange);

  useLayoutEffect(() => {
    const { center, zoom } =
      initialProps.initialViewport ?? DEMONSTRATION_VIEWPORT;
    const map = new MapLibreMap({
      container: containerRef.current!,
      style: createPreviewStyle(initialProps),
      center: [center.lon, center.lat],
      zoom,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();

    function reportViewport(): void {
      const { lat, lng } = map.getCenter();
      onViewportChange({ center: { lat, lon: lng }, zoom: map.getZoom() });
    }
    reportViewport();
    map.on('move', reportViewport);
    map.on('click', ({ lngLat, originalEvent }) => {
      const isOnMarker = originalEvent.target !== map.getCanvas();
      if (!isOnMarker) onPress({ lat: lngLat.lat, lon: lngLat.lng });
    });
    map.once('style.load', () => {
      window.previewMap = map;
      setLoadedMap(map);
    });

    mapRef.current = map;
    return () => {
      delete window.previewMap;
      map.remove();
    };
  }, [initialProps]);

  useImperativeHandle(ref, () => createMapHandle(mapRef.current!), []);

  // `setStyle` copies and compares every shape, so overlay changes take the cheaper paths below.
  const applyStyle = useEffectEvent(() =>
    loadedMap?.setStyle(createPreviewStyle(props))
  );
  useEffect(() => {
    applyStyle();
  }, [loadedMap, projection, colorScheme]);

  useEffect(() => {
    for (const { id, paint = {} } of layers.map(createOverlayLayer)) {
      for (const [name, value] of Object.entries(paint)) {
        loadedMap?.setPaintProperty(id, name as PaintPropertyName, value);
      }
    }
  }, [loadedMap, layers]);

  useEffect(() => {
    if (isPanEnabled) loadedMap?.dragPan.enable();
    else loadedMap?.dragPan.disable();
  }, [loadedMap, isPanEnabled]);

  return (
    <div
      ref={containerRef}
      style={{
        position: 'absolute',
        inset: 0,
        // Keeps the markers' z-index from lifting them above the app's panels.
        isolation: 'isolate',
        background:
          projection === 'globe'
            ? BASE_MAP_PALETTES[colorScheme].space
            : props.backgroundColor,
      }}
    >
      {loadedMap &&
        sources.map((source) => (
          <MapLibreSource key={source.id} map={loadedMap} {...source} />
        ))}
      {loadedMap &&
        markers.map((marker, index) => (
          <MapLibreMarker
            key={marker.id}
            map={loadedMap}
            marker={marker}
            zIndex={index}
          />
        ))}
    </div>
  );
}
