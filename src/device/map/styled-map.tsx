import { Camera, type MapState, MapView, MarkerView } from '@rnmapbox/maps';
import {
  type Ref,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computeVisibleBounds, getPitchDeg } from '@/core/map/camera';
import { findHit } from '@/core/map/find-hit';
import type { MapViewProps } from '@/core/services/map-view';

import { type CameraController, createCameraStop } from './camera-controller';
import { convertToCoordinate, convertToGeoPoint } from './coordinates';
import { OverlayImages, OverlayLayer, OverlaySource } from './overlays';

const LOGO_LEFT = 12;
/** Just right of the logo. */
const ATTRIBUTION_LEFT = 100;

interface StyledMapProps extends Omit<
  MapViewProps,
  'ref' | 'baseMap' | 'colorScheme' | 'backgroundColor' | 'initialViewport'
> {
  readonly mapRef: Ref<MapView>;
  readonly cameraController: CameraController;
  /** Constant while the component is mounted, because a style change hides the markers on iOS. */
  readonly styleJson: string;
  readonly styleTimeoutMs: number;
  /** Android reports no loading error, so a timeout is the only sign of failure. */
  readonly onStyleTimeout: () => void;
}

/** One native map with one style. */
export function StyledMap({
  mapRef,
  cameraController,
  styleJson,
  styleTimeoutMs,
  onStyleTimeout,
  sources,
  layers,
  markers,
  projection,
  isTilted,
  isPanEnabled,
  ornamentBottom,
  onPress,
  onLongPress,
  onViewportChange,
  onIdle,
}: StyledMapProps) {
  const cameraRef = useRef<Camera>(null);
  const idleViewportKeyRef = useRef('');
  const pitchDeg = getPitchDeg(isTilted);
  const [initialCameraStop] = useState(() =>
    createCameraStop(cameraController.getTarget(), pitchDeg)
  );
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const handleStyleLoad = useCallback(() => setIsStyleLoaded(true), []);
  const reportStyleTimeout = useEffectEvent(onStyleTimeout);

  useEffect(() => {
    if (isStyleLoaded) return;
    const timeout = setTimeout(() => reportStyleTimeout(), styleTimeoutMs);
    return () => clearTimeout(timeout);
  }, [isStyleLoaded, styleTimeoutMs]);

  useEffect(() => {
    if (!isStyleLoaded || !cameraRef.current) return;
    return cameraController.attachCamera(cameraRef.current, pitchDeg);
  }, [isStyleLoaded, cameraController, pitchDeg]);

  const handleCameraChange = useCallback(
    ({ properties }: MapState) => {
      // Until the style loads, the native camera may not be at the target.
      if (!isStyleLoaded) return;
      const viewport = {
        center: convertToGeoPoint(properties.center),
        zoom: properties.zoom,
      };
      cameraController.recordViewport(viewport);
      onViewportChange(viewport);
    },
    [isStyleLoaded, cameraController, onViewportChange]
  );

  function handleIdle(state: MapState) {
    // Android drops a camera event within 10 ms of the previous one, even the last.
    handleCameraChange(state);
    // The map also becomes idle after it draws new data.
    const viewport = cameraController.getTarget();
    const viewportKey = JSON.stringify(viewport);
    if (!isStyleLoaded || viewportKey === idleViewportKeyRef.current) return;
    idleViewportKeyRef.current = viewportKey;
    onIdle?.(computeVisibleBounds(viewport, pitchDeg), viewport);
  }

  function reportPress(coordinates: number[], listener: typeof onLongPress) {
    const position = convertToGeoPoint(coordinates);
    const { zoom } = cameraController.getTarget();
    listener?.(position, findHit({ sources, layers }, position, zoom));
  }

  // Only iOS measures ornaments from the safe area instead of the view's edge.
  const safeAreaInsets = useSafeAreaInsets();
  const bottom =
    ornamentBottom - (Platform.OS === 'ios' ? safeAreaInsets.bottom : 0);

  return (
    <MapView
      ref={mapRef}
      testID="mapbox-map"
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      // On iOS, a map that starts as a globe can stay blank.
      projection={
        isStyleLoaded && projection === 'globe' ? 'globe' : 'mercator'
      }
      // With a SurfaceView, markers can be invisible on edge-to-edge Android.
      surfaceView={false}
      scrollEnabled={isPanEnabled}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: LOGO_LEFT, bottom }}
      attributionPosition={{ left: ATTRIBUTION_LEFT, bottom }}
      onDidFinishLoadingStyle={handleStyleLoad}
      onCameraChanged={handleCameraChange}
      onMapIdle={handleIdle}
      // Neither platform calls this for a tap on a marker.
      onPress={({ geometry }) => reportPress(geometry.coordinates, onPress)}
      onLongPress={({ geometry }) => {
        if (isPanEnabled) reportPress(geometry.coordinates, onLongPress);
      }}
    >
      <Camera ref={cameraRef} defaultSettings={initialCameraStop} />
      <OverlayImages />
      {sources.map(({ id, shape }) => (
        <OverlaySource key={id} id={id} shape={shape} />
      ))}
      {layers.map((layer) => (
        <OverlayLayer key={layer.id} layer={layer} />
      ))}
      {markers.map(({ id, position, element, anchorY = 0.5 }, index) => (
        <MarkerView
          key={id}
          coordinate={convertToCoordinate(position)}
          anchor={{ x: 0.5, y: anchorY }}
          allowOverlap
          // The selected marker draws on top, whatever the order of mounting.
          isSelected={index === markers.length - 1}
        >
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
