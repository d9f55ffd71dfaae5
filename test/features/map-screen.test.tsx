import { screen, within } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import {
  launchApp,
  relaunchApp,
  runUntilIdle,
  tapMap,
} from '../support/app-harness';
import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import {
  dragTransmitter,
  getButton,
  getToast,
  pressButton,
  pressElement,
  pressRadioOption,
  pressToastAction,
} from '../support/user-actions';

describe('the first launch', () => {
  it('shows the hint', async () => {
    await launchApp({ isFreshInstall: true });

    expect(screen.getByText('Place your transmitter')).toBeOnTheScreen();
  });

  it('has no transmitter', async () => {
    await launchApp({ isFreshInstall: true });

    expect(screen.queryByLabelText('Transmitter pin')).toBeNull();
  });

  it('budgets no link for the first tap', async () => {
    const { server } = await launchApp({ isFreshInstall: true });

    await tapMap(SUMMIT);

    expect(server.listBodies('/link')).toEqual([]);
  });

  it('summarises the default radio once there is a transmitter', async () => {
    await launchApp({ isFreshInstall: true });

    await tapMap(SUMMIT);

    expect(
      getButton('Edit parameters: 450 MHz, 5 W, 50 ft, P.1812')
    ).toBeOnTheScreen();
  });
});

describe('the map', () => {
  afterEach(() => useColorScheme.mockReturnValue('light'));

  it('has five toolbar actions', async () => {
    await launchApp();

    const toolbar = screen.UNSAFE_getAllByProps({ role: 'toolbar' }).at(-1);

    expect(within(toolbar).getAllByRole('button')).toHaveLength(5);
  });

  it('opens on the stored transmitter', async () => {
    const { map } = await launchApp({ transmitterPosition: MESA });

    expect(map.getProps().initialViewport.center).toEqual(MESA);
  });

  it('switches to the globe and stays so after a relaunch', async () => {
    const { map } = await launchApp();
    expect(map.getProps().projection).toBe('flat');

    await pressButton('Map options');
    await pressRadioOption('Globe');
    await relaunchApp();

    expect(map.getProps().projection).toBe('globe');
  });

  it('follows the system’s dark theme', async () => {
    useColorScheme.mockReturnValue('dark');

    const { map } = await launchApp();

    expect(map.getProps().colorScheme).toBe('dark');
  });

  it('has a scale bar that follows the camera', async () => {
    const { map } = await launchApp({ settings: { lengthSystem: 'metric' } });

    await runUntilIdle(() =>
      map.getProps().onViewportChange({ center: { lat: 0, lon: 0 }, zoom: 15 })
    );

    expect(screen.getByLabelText(/^Map scale: [12]00 m$/)).toBeOnTheScreen();
  });

  it('sends taps at longitude −246 as 114', async () => {
    const { server } = await launchApp({ isFreshInstall: true });

    await tapMap({ lat: 22.3, lon: -246 });
    await tapMap({ lat: 22.4, lon: -246 });

    expect(server.listBodies('/link')).toMatchObject([
      { transmitter: { lon: 114 }, rxLon: 114 },
    ]);
  });

  it('is shown for an unknown route', async () => {
    await launchApp({ location: '/unknown' });

    expect(getButton('Compute coverage')).toBeOnTheScreen();
  });
});

describe('dragging the transmitter', () => {
  async function launchWithDropAt(position) {
    const app = await launchApp();
    app.map.getPositionAt.mockResolvedValue(position);
    return app;
  }

  it('moves it to the position under the released pin', async () => {
    const { map } = await launchWithDropAt(MESA);

    await dragTransmitter(30, -50);

    expect(map.getPositionAt).toHaveBeenCalledWith({ x: 130, y: 150 });
    expect(map.getMarkerPosition('transmitter')).toEqual(MESA);
  });

  it('plays a haptic for a pick-up without movement', async () => {
    const { services } = await launchWithDropAt(MESA);

    await dragTransmitter(0, 0);

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('leaves it in place after a long press without movement', async () => {
    const { map } = await launchWithDropAt(MESA);

    await dragTransmitter(1, 1);

    expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  });

  it('unlocks the map when the drop position is unknown', async () => {
    const { map } = await launchApp();
    map.getPositionAt.mockRejectedValue(new Error('The map is not ready'));

    await dragTransmitter(30, -50);

    expect(map.getProps().isPanEnabled).toBe(true);
    expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  });

  it('marks current coverage stale', async () => {
    const { map } = await launchWithDropAt(MESA);
    await pressButton('Compute coverage');

    await dragTransmitter(30, -50);

    expect(screen.getByText('Stale')).toBeOnTheScreen();
    expect(map.getFeatures('heat')).not.toEqual([]);
  });

  it('removes coverage that was already stale', async () => {
    const { map } = await launchWithDropAt(MESA);
    await pressButton('Compute coverage');
    await dragTransmitter(30, -50);
    map.getPositionAt.mockResolvedValue(VALLEY);

    await dragTransmitter(30, -50);

    expect(map.getFeatures('heat')).toEqual([]);
  });
});

describe('Clear', () => {
  async function clearFullMap() {
    const app = await launchApp({ propagation: { freqMHz: 146.52 } });
    await pressButton('Compute coverage');
    await tapMap(VALLEY);
    await pressButton('Clear');
    return app;
  }

  it('removes both pins and the results', async () => {
    const { map } = await clearFullMap();

    expect(map.getProps().markers).toEqual([]);
    expect(
      map.getProps().sources.flatMap(({ shape }) => shape.features)
    ).toEqual([]);
    expect(screen.queryByTestId('link-panel')).toBeNull();
  });

  it('keeps the radio values', async () => {
    const { readStoredProject } = await clearFullMap();

    expect(readStoredProject()).toMatchObject({
      sites: [],
      propagation: { freqMHz: 146.52 },
    });
  });

  it('is undone without a request', async () => {
    const { map, services } = await clearFullMap();
    services.fetch.mockClear();

    await pressToastAction('Undo');

    expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
    expect(map.getMarkerPosition('receiver')).toEqual(VALLEY);
    expect(map.getFeatures('heat')).not.toEqual([]);
    expect(screen.getByText('LINK CLOSES')).toBeOnTheScreen();
    expect(services.fetch).not.toHaveBeenCalled();
  });

  it('removes the coverage of sites while there is no transmitter', async () => {
    const { map } = await launchApp({
      transmitterPosition: null,
      sites: [createNamedSite('Mesa', MESA), createNamedSite('Valley', VALLEY)],
    });
    await pressRadioOption('All sites');
    expect(map.getFeatures('heat')).not.toEqual([]);

    await pressButton('Clear');

    expect(map.getFeatures('heat')).toEqual([]);
  });

  it('is disabled on an empty map', async () => {
    await launchApp({ isFreshInstall: true });

    expect(getButton('Clear')).toBeDisabled();
  });
});

describe('an unreachable server', () => {
  const getBanner = () => screen.getByTestId('connection-banner');
  const pressBannerButton = (name) =>
    pressElement(within(getBanner()).getByRole('button', { name }));

  async function launchUnreachable() {
    const app = await launchApp();
    app.transport.setReachable(false);
    await relaunchApp();
    return app;
  }

  it('shows the toast', async () => {
    await launchUnreachable();

    expect(getToast()).toHaveTextContent(
      'Server unreachable — nothing can be computed'
    );
  });

  it('shows the banner while Compute is disabled', async () => {
    await launchUnreachable();

    expect(getBanner()).toHaveTextContent(/cannot be reached/);
    expect(getButton('Compute coverage')).toBeDisabled();
  });

  it('is tried again by the banner’s Retry', async () => {
    const { transport } = await launchUnreachable();
    transport.setReachable(true);

    await pressBannerButton('Retry');

    expect(screen.queryByTestId('connection-banner')).toBeNull();
    expect(getButton('Compute coverage')).toBeEnabled();
  });

  it('leads to Settings when no server is set', async () => {
    await launchApp({ services: { builtInServerUrl: null } });

    await pressBannerButton('Settings');

    expect(screen.getByLabelText('Server URL')).toHaveDisplayValue('');
  });
});
