import '@rnmapbox/maps/setup-jest';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Dimensions, NativeModules } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { MapboxMapView } from '@/device/map/mapbox-map-view';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

// The library's mock lacks this event type, which the native module has.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';
NativeModules.RNMBXModule.EventTypes.MapIdle = 'MapIdle';

export const SUMMIT = { lat: 37.5842, lon: -105.2217 };
export const EMPTY_SHAPE = { type: 'FeatureCollection', features: [] };

const SAFE_AREA_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

/** Renders the map up to the point where its native view exists and its style is loading. */
export async function renderMap({ accessToken = 'pk.test', ...props } = {}) {
  Constants.expoConfig = { extra: { mapboxAccessToken: accessToken } };
  const ref = createRef();
  const initialProps = {
    ref,
    sources: [],
    layers: [],
    markers: [],
    projection: 'flat',
    colorScheme: 'light',
    backgroundColor: '#ABCDEF',
    initialViewport: { center: SUMMIT, zoom: 9 },
    isPanEnabled: true,
    ornamentBottom: 120,
    onPress: jest.fn(),
    onViewportChange: jest.fn(),
    ...props,
  };
  const createElement = (changedProps) => (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <MapboxMapView {...initialProps} {...changedProps} />
    </SafeAreaInsetsContext>
  );

  render(createElement({}));
  await act(async () => {});
  layOutMap();
  return {
    ...initialProps,
    setProps: (changedProps) => screen.rerender(createElement(changedProps)),
  };
}

/** The library mounts its native view, and so its children, after the first layout. */
export function layOutMap() {
  const view = screen.queryByTestId('mapbox-map');
  if (!view) return;
  fireEvent(view, 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

/** The host elements of a native component, such as `RNMBXFillLayer`. */
export function getNativeViews(componentName) {
  return screen.UNSAFE_root.findAll((node) => node.type === componentName);
}

export function getNativeMap() {
  return getNativeViews('RNMBXMapView')[0];
}

/** Calls the native view's own handler, as the native side does. */
export async function emitMapEvent(handlerName, nativeEvent) {
  await act(async () => getNativeMap().props[handlerName]({ nativeEvent }));
}

export function finishLoadingStyle() {
  return emitMapEvent('onMapChange', {
    type: 'DidFinishLoadingStyle',
    payload: {},
  });
}

export function emitCameraChange(center, zoom) {
  return emitMapEvent('onCameraChanged', {
    payload: { properties: { center, zoom } },
  });
}

export function emitMapIdle(center, zoom) {
  return emitMapEvent('onMapChange', {
    type: 'MapIdle',
    payload: { properties: { center, zoom } },
  });
}

/**
 * Replays the camera stops as the SDK applies them, and returns where `position` then lies on the
 * screen. A stop's padding persists, and a stop with bounds adds its padding to the one in force.
 */
export function projectOnNativeCamera({ lat, lon }) {
  const { width, height } = Dimensions.get('window');
  const project = ([lonDeg, latDeg]) => [
    (512 * lonDeg) / 360,
    (-256 / Math.PI) *
      Math.log(Math.tan(Math.PI / 4 + (latDeg * Math.PI) / 360)),
  ];
  const getPadding = (stop) =>
    ['Top', 'Right', 'Bottom', 'Left'].map((edge) => stop[`padding${edge}`]);

  let padding = [0, 0, 0, 0];
  let center;
  let scale;
  for (const [, stop] of NativeModules.RNMBXCameraModule.updateCameraStop.mock
    .calls) {
    const previousPadding = padding;
    padding = getPadding(stop).map(
      (value, edge) => value ?? previousPadding[edge]
    );
    if (stop.bounds) {
      const [top, right, bottom, left] = padding.map(
        (value, edge) => value + previousPadding[edge]
      );
      const [northEast, southWest] = JSON.parse(stop.bounds).features.map(
        ({ geometry }) => project(geometry.coordinates)
      );
      center = northEast.map((value, axis) => (value + southWest[axis]) / 2);
      scale = Math.min(
        (width - left - right) / (northEast[0] - southWest[0]),
        (height - top - bottom) / (southWest[1] - northEast[1])
      );
    } else {
      center = project(JSON.parse(stop.centerCoordinate).geometry.coordinates);
      scale = 2 ** stop.zoom;
    }
  }

  const [top, right, bottom, left] = padding;
  const [x, y] = project([lon, lat]);
  return {
    x: (width + left - right) / 2 + (x - center[0]) * scale,
    y: (height + top - bottom) / 2 + (y - center[1]) * scale,
  };
}

export function getStyle() {
  return JSON.parse(getNativeMap().props.styleURL);
}
