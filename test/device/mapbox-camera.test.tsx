import { act } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, NativeModules } from 'react-native';

import {
  emitCameraChange,
  emitMapIdle,
  finishLoadingStyle,
  layOutMap,
  projectOnNativeCamera,
  renderMap,
  SUMMIT,
} from './support/mapbox-harness';

const PADDING = { top: 100, right: 10, bottom: 100, left: 10 };
const OSLO_COORDINATE = [expect.closeTo(10.7), expect.closeTo(59.9)];
const OSLO_VIEWPORT = { center: { lat: 59.9, lon: 10.7 }, zoom: 11 };

const { updateCameraStop } = NativeModules.RNMBXCameraModule;

function getLastCameraStop() {
  const [, stop] = updateCameraStop.mock.lastCall;
  return {
    ...stop,
    center: JSON.parse(stop.centerCoordinate ?? '{}').geometry?.coordinates,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

it('moves to the initial viewport when the style loads', async () => {
  await renderMap();

  await finishLoadingStyle();

  expect(getLastCameraStop()).toMatchObject({
    center: [-105.2217, 37.5842],
    zoom: 9,
  });
});

it('reports the initial viewport', async () => {
  const { onViewportChange } = await renderMap();

  expect(onViewportChange).toHaveBeenCalledWith({ center: SUMMIT, zoom: 9 });
});

it('opens zoomed out without an initial viewport', async () => {
  const { onViewportChange } = await renderMap({ initialViewport: null });

  expect(onViewportChange.mock.lastCall[0].zoom).toBeLessThan(3);
});

it('reports camera movement', async () => {
  const { onViewportChange } = await renderMap();
  await finishLoadingStyle();

  await emitCameraChange([10.7, 59.9], 11);

  expect(onViewportChange).toHaveBeenLastCalledWith(OSLO_VIEWPORT);
});

it('reports the last viewport when Android drops its camera event', async () => {
  const { onViewportChange } = await renderMap();
  await finishLoadingStyle();

  await emitMapIdle([10.7, 59.9], 11);

  expect(onViewportChange).toHaveBeenLastCalledWith(OSLO_VIEWPORT);
});

it('reports the visible bounds once for each viewport at rest', async () => {
  const { onIdle } = await renderMap({ onIdle: jest.fn() });
  await finishLoadingStyle();

  await emitMapIdle([180, 0], 10);
  await emitMapIdle([180, 0], 10);

  const halfWidthDeg = (180 * Dimensions.get('window').width) / (512 * 2 ** 10);
  expect(onIdle).toHaveBeenCalledTimes(1);
  expect(onIdle.mock.lastCall[0]).toMatchObject({
    southWest: { lon: expect.closeTo(180 - halfWidthDeg, 6) },
    northEast: { lon: expect.closeTo(180 + halfWidthDeg, 6) },
  });
});

describe('padding', () => {
  const { width, height } = Dimensions.get('window');
  const PANELS = { top: 100, right: 10, bottom: 300, left: 30 };

  it('centres a viewport between the panels', async () => {
    const { ref } = await renderMap();
    await finishLoadingStyle();

    await act(async () => ref.current.showViewport(OSLO_VIEWPORT, PANELS));

    expect(projectOnNativeCamera(OSLO_VIEWPORT.center)).toEqual({
      x: expect.closeTo(width / 2 + 10),
      y: expect.closeTo(height / 2 - 100),
    });
  });

  it.each([
    [
      'wide',
      { lat: -18, lon: 178 },
      { lat: -17, lon: 182 },
      'x',
      [30, width - 10],
    ],
    [
      'tall',
      { lat: 55, lon: 10 },
      { lat: 65, lon: 11 },
      'y',
      [height - 300, 100],
    ],
  ])(
    'fills the free space with %s bounds after a padded move',
    async (_, southWest, northEast, axis, expectedEdges) => {
      const { ref } = await renderMap();
      await finishLoadingStyle();
      await act(async () => ref.current.showViewport(OSLO_VIEWPORT, PANELS));

      await act(async () =>
        ref.current.fitBounds({ southWest, northEast }, PANELS)
      );

      expect(
        [southWest, northEast].map(
          (corner) => projectOnNativeCamera(corner)[axis]
        )
      ).toEqual(expectedEdges.map((edge) => expect.closeTo(edge)));
    }
  );

  it('fits a single point at a finite zoom', async () => {
    const { ref } = await renderMap();
    await finishLoadingStyle();

    await act(async () =>
      ref.current.fitBounds({ southWest: SUMMIT, northEast: SUMMIT }, PANELS)
    );

    expect(getLastCameraStop().zoom).toBe(15);
  });
});

it.each([
  [true, 50],
  [false, 0],
])('with isTilted %p pitches the camera by %d°', async (isTilted, pitch) => {
  const { setProps } = await renderMap({ isTilted: !isTilted });
  await finishLoadingStyle();

  setProps({ isTilted });
  layOutMap();
  await finishLoadingStyle();

  expect(getLastCameraStop().pitch).toBe(pitch);
});

it('applies a move that was requested before the style loaded', async () => {
  const { ref } = await renderMap();
  await act(async () => ref.current.showViewport(OSLO_VIEWPORT, PADDING));
  await emitCameraChange([0, 0], 0);

  await finishLoadingStyle();

  expect(getLastCameraStop()).toMatchObject({
    center: OSLO_COORDINATE,
    zoom: 11,
  });
});

it('restores the viewport on the map of a new style', async () => {
  const { setProps } = await renderMap();
  await finishLoadingStyle();
  await emitCameraChange([10.7, 59.9], 11);

  setProps({ colorScheme: 'dark' });
  layOutMap();
  await finishLoadingStyle();

  expect(getLastCameraStop()).toMatchObject({ center: [10.7, 59.9], zoom: 11 });
});

it.each([
  [false, 700],
  [true, 1],
])('with Reduce Motion %p moves in %d ms', async (isReduced, durationMs) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
  const { ref } = await renderMap();
  await finishLoadingStyle();

  await act(async () => ref.current.showViewport(OSLO_VIEWPORT, PADDING));

  expect(getLastCameraStop()).toMatchObject({ zoom: 11, duration: durationMs });
});

it('converts a screen point to a position', async () => {
  const { getCoordinateFromView } = NativeModules.RNMBXMapViewModule;
  getCoordinateFromView.mockResolvedValue({ coordinateFromView: [10.7, 59.9] });
  const { ref } = await renderMap();

  const position = await ref.current.getPositionAt({ x: 30, y: 40 });

  expect(getCoordinateFromView.mock.lastCall[1]).toEqual([30, 40]);
  expect(position).toEqual({ lat: 59.9, lon: 10.7 });
});
