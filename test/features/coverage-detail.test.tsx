import { screen } from '@testing-library/react-native';

import { durationsMs } from '@/core/theme/tokens';

import { launchApp, runUntilIdle } from '../support/app-harness';
import { SUMMIT } from '../support/project-fixtures';
import { applyParameters, pressButton } from '../support/user-actions';

const advanceTime = (durationMs) =>
  runUntilIdle(() => jest.advanceTimersByTime(durationMs));
const listWindows = (server) =>
  server.listBodies('/coverage').flatMap(({ bounds }) => bounds ?? []);

async function launchWithCoverage(options) {
  const app = await launchApp(options);
  await pressButton('Compute coverage');
  return app;
}

function startPanning(map) {
  return runUntilIdle(() =>
    map.getProps().onViewportChange({ center: SUMMIT, zoom: 12 })
  );
}

/** Rests the camera on a screen that is `heightDeg` high and half as wide. */
async function restCamera(map, heightDeg, { lat, lon } = SUMMIT) {
  await startPanning(map);
  await runUntilIdle(() =>
    map.getProps().onIdle({
      southWest: { lat: lat - heightDeg / 2, lon: lon - heightDeg / 4 },
      northEast: { lat: lat + heightDeg / 2, lon: lon + heightDeg / 4 },
    })
  );
  await advanceTime(durationsMs.cameraRest);
}

it('moves the camera only after the heat map is drawn', async () => {
  const { map } = await launchWithCoverage();

  expect(map.getFeatures('heat')).not.toEqual([]);
  expect(map.fitBounds).not.toHaveBeenCalled();
});

describe('a camera that rests on a part of the sweep', () => {
  it('sweeps a window around the screen', async () => {
    const { map, server } = await launchWithCoverage();

    await restCamera(map, 0.1);

    expect(listWindows(server)).toMatchObject([
      { south: 37.445, north: 37.555 },
    ]);
  });

  it('keeps the heat map until the detail arrives', async () => {
    const { map, transport } = await launchWithCoverage();
    const features = map.getFeatures('heat');
    transport.holdResponses();

    await restCamera(map, 0.1);
    expect(map.getFeatures('heat')).toBe(features);
    await runUntilIdle(transport.releaseResponses);

    expect(map.getFeatures('heat')).not.toEqual(features);
  });

  it('drops the request when it pans', async () => {
    const { map, transport } = await launchWithCoverage();
    const features = map.getFeatures('heat');
    transport.holdResponses({ ignoresAbort: true });
    await restCamera(map, 0.1);

    await startPanning(map);
    await runUntilIdle(transport.releaseResponses);

    expect(transport.fetch.mock.lastCall[1].signal.aborted).toBe(true);
    expect(map.getFeatures('heat')).toBe(features);
  });

  it('reuses the window after a small pan', async () => {
    const { map, server } = await launchWithCoverage();
    await restCamera(map, 0.1);

    await restCamera(map, 0.1, { ...SUMMIT, lon: SUMMIT.lon + 0.01 });

    expect(listWindows(server)).toHaveLength(1);
  });

  it('sweeps a window across the antimeridian', async () => {
    const position = { lat: 0, lon: 179.99 };
    const { map, server } = await launchWithCoverage({
      transmitterPosition: position,
    });

    await restCamera(map, 0.1, { lat: 0, lon: -180.01 });

    const [{ west, east }] = listWindows(server);
    expect(west).toBeCloseTo(179.935);
    expect(east).toBeCloseTo(-179.955);
  });

  it('reports a failure in the legend, without a toast', async () => {
    const { map, server } = await launchWithCoverage();
    server.setBehavior({ error: { status: 500 } });

    await restCamera(map, 0.1);

    expect(screen.getByTestId('legend')).toHaveTextContent(
      /No finer detail here/
    );
    expect(screen.queryByTestId('toast')).toBeNull();
  });
});

describe('no window is sent', () => {
  it('away from the sweep', async () => {
    const { map, server } = await launchWithCoverage();

    await restCamera(map, 0.1, { lat: 40, lon: -100 });

    expect(listWindows(server)).toEqual([]);
  });

  it('from far above', async () => {
    const { map, server } = await launchWithCoverage();

    await restCamera(map, 20);

    expect(listWindows(server)).toEqual([]);
  });

  it('for a stale sweep', async () => {
    const { map, server } = await launchWithCoverage();
    await applyParameters({ 'Transmitter: Height': '80' });

    await restCamera(map, 0.1);

    expect(listWindows(server)).toEqual([]);
  });

  it('while offline', async () => {
    const { map, server, services } = await launchWithCoverage();
    await runUntilIdle(() => services.network.setOnline(false));

    await restCamera(map, 0.1);

    expect(listWindows(server)).toEqual([]);
  });

  it('to a server without the raster capability', async () => {
    const { map, server, services } = await launchApp();
    server.setBehavior({ omittedCapabilities: ['raster'] });
    await runUntilIdle(() => services.network.setOnline(false));
    await runUntilIdle(() => services.network.setOnline(true));
    await pressButton('Compute coverage');

    await restCamera(map, 0.1);

    expect(server.listBodies('/coverage')).toHaveLength(1);
  });
});
