import '@rnmapbox/maps/setup-jest';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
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

export function getStyle() {
  return JSON.parse(getNativeMap().props.styleURL);
}
