import 'maplibre-gl/dist/maplibre-gl.css';

import type { GeoPoint } from '@ridgelink/protocol';
import { Asset } from 'expo-asset';
import { MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { computeVisibleBounds, getPitchDeg } from '@/core/map/camera';
import { findHit } from '@/core/map/find-hit';
import type { MapViewport, MapViewProps } from '@/core/services/map-view';
import { BASE_MAP_PALETTES } from '@/device/map/base-map-palette';
import { MAP_IMAGE_SCALE, MAP_IMAGES } from '@/device/map/map-images';

import { ASSET_PATHS } from '../asset-paths';
import { DEMONSTRATION_SITE } from '../sample-terrain';
import { createMapHandle } from './map-handle';
import { MapLibreMarker } from './maplibre-marker';
import { MapLibreSource } from './maplibre-source';
import { createOverlayLayer } from './overlay-layer';
import { addPressListeners } from './press-events';
import { createPreviewStyle } from './preview-style';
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

function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter();
  return { center: { lat, lon: lng }, zoom: map.getZoom() };
}

function addImages(map: MapLibreMap): Promise<unknown> {
  return Promise.all(
    Object.entries(MAP_IMAGES).map(async ([name, image]) => {
      const { data } = await map.loadImage(Asset.fromModule(image).uri);
      map.addImage(name, data, { pixelRatio: MAP_IMAGE_SCALE });
    })
  );
}

/** The browser's stand-in for the Mapbox map. Its data is local, so it has no logo or attribution. */
export function MapLibreMapView({ ref, ...props }: MapViewProps) {
  const { sources, layers, markers, projection, colorScheme, isPanEnabled } =
    props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const [initialProps] = useState(props);
  const pitchDeg = getPitchDeg(props.isTilted);
  const findHitAt = (position: GeoPoint) =>
    findHit(props, position, mapRef.current!.getZoom());
  const onPress = useEffectEvent((position: GeoPoint) =>
    props.onPress(position, findHitAt(position))
  );
  const onLongPress = useEffectEvent((position: GeoPoint) =>
    props.onLongPress?.(position, findHitAt(position))
  );
  const onIdle = useEffectEvent((viewport: MapViewport) =>
    props.onIdle?.(computeVisibleBounds(viewport, pitchDeg), viewport)
  );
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

    onViewportChange(getViewport(map));
    map.on('move', () => onViewportChange(getViewport(map)));
    map.on('moveend', () => onIdle(getViewport(map)));
    addPressListeners(
      map,
      (position) => onPress(position),
      (position) => onLongPress(position)
    );
    map.once('style.load', async () => {
      await addImages(map);
      window.previewMap = map;
      setLoadedMap(map);
    });

    mapRef.current = map;
    return () => {
      delete window.previewMap;
      map.remove();
    };
  }, [initialProps]);

  useImperativeHandle(ref, () => createMapHandle(mapRef.current!, pitchDeg), [
    pitchDeg,
  ]);

  useEffect(() => {
    if (mapRef.current?.getPitch() !== pitchDeg)
      mapRef.current?.setPitch(pitchDeg);
  }, [pitchDeg]);

  // `setStyle` copies and compares every shape, so overlay changes take the cheaper paths below.
  const applyStyle = useEffectEvent(() =>
    loadedMap?.setStyle(createPreviewStyle(props))
  );
  useEffect(() => {
    applyStyle();
  }, [loadedMap, projection, props.baseMap, colorScheme]);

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
