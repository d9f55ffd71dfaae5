import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { SUMMIT, VALLEY } from '../support/project-fixtures';
import { PUEBLO } from '../support/test-host';
import {
  openSearch,
  pressButton,
  pressRadioOption,
} from '../support/user-actions';

const REGION_VIEWPORT = { center: VALLEY, zoom: 9 };
const WORLD_VIEWPORT = { center: VALLEY, zoom: 1.5 };

function moveCamera(map, viewport) {
  return runUntilIdle(() => map.getProps().onViewportChange(viewport));
}

describe('leaving the globe', () => {
  async function selectView(name) {
    await pressButton('Map options');
    await pressRadioOption(name);
    await pressButton('Close');
  }
  const showGlobe = () => selectView('Globe');
  const showFlatMap = () => selectView('Flat');

  it('returns to the earlier view, also without a transmitter', async () => {
    const { map } = await launchApp({ isFreshInstall: true });
    await moveCamera(map, REGION_VIEWPORT);
    await showGlobe();
    await moveCamera(map, WORLD_VIEWPORT);

    await showFlatMap();

    expect(map.showViewport.mock.calls.map(([viewport]) => viewport)).toEqual([
      WORLD_VIEWPORT,
      REGION_VIEWPORT,
    ]);
  });

  it('stays on a region that the user zoomed in on', async () => {
    const { map } = await launchApp();
    await showGlobe();
    await moveCamera(map, REGION_VIEWPORT);
    map.showViewport.mockClear();

    await showFlatMap();

    expect(map.showViewport).not.toHaveBeenCalled();
  });

  it('goes to the transmitter after a launch on the globe', async () => {
    const { map } = await launchApp({ settings: { mapMode: 'globe' } });
    await moveCamera(map, WORLD_VIEWPORT);

    await showFlatMap();

    expect(map.showViewport.mock.lastCall[0].center).toEqual(SUMMIT);
  });
});

describe('a tapped link', () => {
  async function tapValleyAtZoom(zoom) {
    const { map } = await launchApp();
    await moveCamera(map, { center: VALLEY, zoom });
    await tapMap(VALLEY);
    return map.showViewport.mock.lastCall[0];
  }

  it('zooms out to both ends when they nearly fit', async () => {
    // The 11 km link is 840 pt long at this zoom, in a window 750 pt wide.
    const { zoom } = await tapValleyAtZoom(12.2);

    expect(zoom).toBeGreaterThan(11.2);
    expect(zoom).toBeLessThan(12);
  });

  it('keeps a close view of the receiver', async () => {
    expect(await tapValleyAtZoom(14)).toEqual({ center: VALLEY, zoom: 14 });
  });
});

it('keeps the zoom of a flight that the next move interrupts', async () => {
  const { map } = await launchApp();
  await openSearch('pueb');
  await pressButton(/^Show on the map: Pueblo/);
  const [{ zoom }] = map.showViewport.mock.lastCall;
  await moveCamera(map, { center: PUEBLO.position, zoom: zoom - 3 });

  await tapMap(PUEBLO.position);

  expect(map.showViewport.mock.lastCall[0].zoom).toBe(zoom);
});

describe('the map sheet', () => {
  async function openOverCoverage() {
    const { map } = await launchApp();
    await pressButton('Compute coverage');
    await moveCamera(map, REGION_VIEWPORT);
    await pressButton('Map options');
    return map;
  }

  it('moves the coverage up, at the same zoom', async () => {
    const map = await openOverCoverage();

    const [viewport, padding] = map.showViewport.mock.lastCall;
    expect(viewport).toEqual(REGION_VIEWPORT);
    expect(padding.bottom).toBeGreaterThan(padding.top);
  });

  it('does not turn the globe when it closes', async () => {
    const map = await openOverCoverage();
    await pressRadioOption('Globe');
    map.showViewport.mockClear();

    await pressButton('Close');

    expect(map.showViewport).not.toHaveBeenCalled();
  });

  it('moves the coverage back when it closes', async () => {
    const map = await openOverCoverage();
    const [, { bottom }] = map.showViewport.mock.lastCall;

    await pressButton('Close');

    expect(map.showViewport.mock.lastCall[1]).toMatchObject({
      top: bottom,
      bottom: 0,
    });
  });
});

it('flags a tapped search result with its name', async () => {
  const { map } = await launchApp();
  await openSearch('pueb');

  await pressButton(/^Show on the map: Pueblo/);

  expect(map.getFeatures('found-place')).toMatchObject([
    {
      properties: { name: 'Pueblo' },
      geometry: { coordinates: [PUEBLO.position.lon, PUEBLO.position.lat] },
    },
  ]);
});

it('removes the flag when the transmitter is placed', async () => {
  const { map } = await launchApp({ isFreshInstall: true });
  await openSearch('pueb');
  await pressButton(/^Show on the map: Pueblo/);

  await tapMap(PUEBLO.position);

  expect(map.getFeatures('found-place')).toEqual([]);
});
