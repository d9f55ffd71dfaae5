import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { findHit } from '@/core/map/find-hit';

/** At this zoom a tap hits a point within about 80 m, and a line within 40 m. */
const TAP_ZOOM = 14;
const WORLD_VIEWPORT = { center: { lat: 0, lon: 0 }, zoom: 1 };

/** A map that renders its markers, and records its props and camera moves. */
export function createFakeMap() {
  const handle = {
    showViewport: jest.fn(),
    fitBounds: jest.fn(),
    getPositionAt: jest.fn(),
  };
  const recordProps = jest.fn();

  function FakeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    useEffect(() => void recordProps(props));
    const reportFirstViewport = useEffectEvent(() =>
      props.onViewportChange(props.initialViewport ?? WORLD_VIEWPORT)
    );
    useEffect(() => reportFirstViewport(), []);
    return props.markers.map(({ id, element }) => (
      <View key={id}>{element}</View>
    ));
  }

  /** `onPress` and `onLongPress` take only a position, and find the hit as the real maps do. */
  function getProps() {
    const [props] = recordProps.mock.lastCall;
    const addHit = (listener) => (position) =>
      listener?.(position, findHit(props, position, TAP_ZOOM));
    return {
      ...props,
      onPress: addHit(props.onPress),
      onLongPress: addHit(props.onLongPress),
    };
  }
  const findById = (items, id) => items.find((item) => item.id === id);

  return {
    MapView: FakeMapView,
    ...handle,
    getProps,
    getLayer: (id) => findById(getProps().layers, id),
    getFeatures: (id) => findById(getProps().sources, id).shape.features,
    getMarkerPosition: (id) => findById(getProps().markers, id)?.position,
  };
}
