import '@rnmapbox/maps/setup-jest';

import { FillLayer, LineLayer } from '@rnmapbox/maps';
import { screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import {
  emitMapEvent,
  EMPTY_SHAPE,
  finishLoadingStyle,
  getNativeMap,
  getNativeViews,
  getStyle,
  renderMap,
  SUMMIT,
} from './support/mapbox-harness';

const HEAT_LAYER = {
  type: 'fill',
  id: 'heat-fill',
  sourceId: 'heat',
  color: ['match', ['get', 'band'], 0, '#3DD6F5', '#7C1FE0'],
  opacity: 0.6,
};
const RING_LAYER = {
  type: 'line',
  id: 'ring-line',
  sourceId: 'heat',
  color: '#2447C5',
  opacity: 1,
  width: 1.5,
  dashPattern: [3, 2],
};
const OVERLAY_PROPS = {
  sources: [{ id: 'heat', shape: EMPTY_SHAPE }],
  layers: [HEAT_LAYER, RING_LAYER],
};
const SUMMIT_POINT = { type: 'Point', coordinates: [SUMMIT.lon, SUMMIT.lat] };
const PIN = { id: 'transmitter', position: SUMMIT, element: <Text>Pin</Text> };

/** `toJSON` is called once each time the shape is serialised. */
function createCountingShape() {
  return { ...EMPTY_SHAPE, toJSON: jest.fn(() => EMPTY_SHAPE) };
}

afterEach(() => jest.restoreAllMocks());

describe('sources', () => {
  it('passes each shape unsimplified', async () => {
    await renderMap(OVERLAY_PROPS);

    expect(getNativeViews('RNMBXShapeSource')[0].props).toMatchObject({
      id: 'heat',
      shape: JSON.stringify(EMPTY_SHAPE),
      tolerance: 0,
    });
  });

  it('leaves taps to the map', async () => {
    await renderMap(OVERLAY_PROPS);

    const [source] = getNativeViews('RNMBXShapeSource');
    expect(source.props.hasPressListener).toBe(false);
  });

  it('does not serialise a shape again when other props change', async () => {
    const shape = createCountingShape();
    const { setProps } = await renderMap({
      sources: [{ id: 'heat', shape }],
      layers: [HEAT_LAYER],
    });

    await finishLoadingStyle();
    setProps({
      sources: [{ id: 'heat', shape }],
      layers: [{ ...HEAT_LAYER, color: '#FF0000', opacity: 0.2 }],
      markers: [PIN],
      projection: 'globe',
      ornamentBottom: 400,
    });

    expect(shape.toJSON).toHaveBeenCalledTimes(1);
  });

  it('serialises a new shape', async () => {
    const { setProps } = await renderMap(OVERLAY_PROPS);
    const shape = createCountingShape();

    setProps({ sources: [{ id: 'heat', shape }] });

    expect(shape.toJSON).toHaveBeenCalledTimes(1);
  });
});

describe('layers', () => {
  it('draws a fill without antialiased seams', async () => {
    await renderMap(OVERLAY_PROPS);

    expect(screen.UNSAFE_getByType(FillLayer).props).toMatchObject({
      sourceID: 'heat',
      style: {
        fillColor: HEAT_LAYER.color,
        fillOpacity: 0.6,
        fillAntialias: false,
      },
    });
  });

  it('draws a dashed line', async () => {
    await renderMap(OVERLAY_PROPS);

    expect(screen.UNSAFE_getByType(LineLayer).props.style).toMatchObject({
      lineColor: '#2447C5',
      lineWidth: 1.5,
      lineDasharray: [3, 2],
    });
  });

  it('restyles a layer in place', async () => {
    const { setProps } = await renderMap(OVERLAY_PROPS);
    const fillLayer = screen.UNSAFE_getByType(FillLayer);

    setProps({ layers: [{ ...HEAT_LAYER, opacity: 0.2 }, RING_LAYER] });

    expect(fillLayer.props.style.fillOpacity).toBe(0.2);
  });

  it('inserts overlays above the ground and under every label', async () => {
    await renderMap(OVERLAY_PROPS);

    const { layers } = getStyle();
    const { belowLayerID } = getNativeViews('RNMBXFillLayer')[0].props;
    const anchorIndex = layers.findIndex(({ id }) => id === belowLayerID);
    expect(layers.slice(anchorIndex + 1)).toEqual(
      layers.filter(({ type }) => type === 'symbol')
    );
  });

  it('inserts overlays below a layer that the blank style has', async () => {
    await renderMap({ ...OVERLAY_PROPS, accessToken: '' });

    const { belowLayerID } = getNativeViews('RNMBXFillLayer')[0].props;
    expect(getStyle().layers.at(-1).id).toBe(belowLayerID);
  });
});

describe('markers', () => {
  it('shows a marker at its position, even beside another', async () => {
    await renderMap({ markers: [PIN] });

    expect(screen.getByText('Pin')).toBeOnTheScreen();
    expect(getNativeViews('RNMBXMarkerView')[0].props).toMatchObject({
      coordinate: [-105.2217, 37.5842],
      allowOverlap: true,
    });
  });

  it('keeps a marker mounted while a drag locks and flattens the map', async () => {
    const { setProps } = await renderMap({
      markers: [PIN],
      projection: 'globe',
    });
    await finishLoadingStyle();
    const pin = screen.getByText('Pin');

    setProps({ projection: 'flat', isPanEnabled: false });

    expect(getNativeMap().props).toMatchObject({
      projection: 'mercator',
      scrollEnabled: false,
    });
    expect(pin).toBeOnTheScreen();
  });
});

describe('taps', () => {
  it('reports the tapped position', async () => {
    const { onPress } = await renderMap();

    await emitMapEvent('onPress', {
      payload: { geometry: { type: 'Point', coordinates: [-246, 22.3] } },
    });

    expect(onPress).toHaveBeenCalledWith({ lat: 22.3, lon: -246 }, null);
  });

  it('reports the feature under a tap', async () => {
    const features = [{ geometry: SUMMIT_POINT, properties: { id: 'mestas' } }];
    const { onPress } = await renderMap({
      sources: [{ id: 'heat', shape: { ...EMPTY_SHAPE, features } }],
      layers: [{ ...HEAT_LAYER, isTappable: true }],
    });

    await emitMapEvent('onPress', { payload: { geometry: SUMMIT_POINT } });

    expect(onPress).toHaveBeenCalledWith(SUMMIT, {
      layerId: 'heat-fill',
      featureId: 'mestas',
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with isPanEnabled %p reports a long press %d times',
    async (isPanEnabled, callCount) => {
      const { onLongPress } = await renderMap({
        isPanEnabled,
        onLongPress: jest.fn(),
      });

      await emitMapEvent('onLongPress', {
        payload: { geometry: SUMMIT_POINT },
      });

      expect(onLongPress).toHaveBeenCalledTimes(callCount);
    }
  );
});

describe('ornaments', () => {
  it.each([
    ['ios', 120 - 34],
    ['android', 120],
  ])('on %s offsets the logo and attribution by %d', async (os, bottom) => {
    jest.replaceProperty(Platform, 'OS', os);

    await renderMap({ ornamentBottom: 120 });

    expect(getNativeMap().props).toMatchObject({
      logoEnabled: true,
      logoPosition: { bottom },
      attributionEnabled: true,
      attributionPosition: { bottom },
    });
  });

  it('hides the Mapbox scale bar', async () => {
    await renderMap();

    expect(getNativeMap().props.scaleBarEnabled).toBe(false);
  });
});
