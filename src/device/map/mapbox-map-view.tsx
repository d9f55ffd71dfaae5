import type { MapView } from '@rnmapbox/maps';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { createCameraMoves, getPitchDeg } from '@/core/map/camera';
import type { MapViewport, MapViewProps } from '@/core/services/map-view';

import { getMapboxAccessToken } from '../build-settings';
import { BASE_MAP_PALETTES } from './base-map-palette';
import { createBlankStyleJson, createStyleJson } from './base-map-style';
import { createCameraController } from './camera-controller';
import { convertToGeoPoint } from './coordinates';
import { initializeMapbox } from './initialize-mapbox';
import { StyledMap } from './styled-map';
import { useStyleFallback } from './use-style-fallback';

const MINUTES_PER_LONGITUDE_DEGREE = 4;

/** The product's map. It mounts no location component, so it never asks for the device's position. */
export function MapboxMapView({
  ref,
  baseMap = 'relief',
  isTilted = false,
  colorScheme,
  backgroundColor,
  initialViewport,
  ...contentProps
}: MapViewProps) {
  const accessToken = getMapboxAccessToken();
  const mapRef = useRef<MapView>(null);
  const [isInitialized, setIsInitialized] = useState(false);
  const [firstViewport] = useState(initialViewport ?? createWorldViewport);
  const [cameraController] = useState(() =>
    createCameraController(firstViewport)
  );
  const { isFallbackActive, styleTimeoutMs, activateFallback } =
    useStyleFallback(accessToken);
  const styleJson = useMemo(
    () =>
      isFallbackActive
        ? createBlankStyleJson(backgroundColor)
        : createStyleJson(BASE_MAP_PALETTES[colorScheme], baseMap, isTilted),
    [isFallbackActive, backgroundColor, colorScheme, baseMap, isTilted]
  );

  useEffect(() => {
    initializeMapbox(accessToken).then(() => setIsInitialized(true));
  }, [accessToken]);

  const reportViewport = useEffectEvent(contentProps.onViewportChange);
  useEffect(() => reportViewport(firstViewport), [firstViewport]);

  useImperativeHandle(
    ref,
    () => ({
      ...createCameraMoves(cameraController.moveCamera, getPitchDeg(isTilted)),
      async getPositionAt({ x, y }) {
        if (!mapRef.current) {
          throw new Error(`getPositionAt(${x}, ${y}) needs a mounted map`);
        }
        return convertToGeoPoint(
          await mapRef.current.getCoordinateFromView([x, y])
        );
      },
    }),
    [cameraController, isTilted]
  );

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {isInitialized && (
        <StyledMap
          key={styleJson}
          {...contentProps}
          isTilted={isTilted}
          mapRef={mapRef}
          cameraController={cameraController}
          styleJson={styleJson}
          styleTimeoutMs={styleTimeoutMs}
          onStyleTimeout={activateFallback}
        />
      )}
    </View>
  );
}

/** A continent-wide view at the longitude of the device's time zone. */
function createWorldViewport(): MapViewport {
  const lon = -new Date().getTimezoneOffset() / MINUTES_PER_LONGITUDE_DEGREE;
  return { center: { lat: 25, lon }, zoom: 1.5 };
}
