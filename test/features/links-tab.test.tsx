import { screen } from '@testing-library/react-native';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import {
  getButton,
  getToast,
  pressButton,
  pressRadioOption,
  pressToastAction,
} from '../support/user-actions';

const CANYON = { lat: 37.2, lon: -104.9 };
const SITES = [
  createNamedSite('Valley', VALLEY),
  createNamedSite('Mesa', MESA),
  createNamedSite('Canyon', CANYON),
];
const MANY_SITES = Array.from({ length: 12 }, (_, index) =>
  createNamedSite(`Node ${index}`, { lat: 37 + index / 100, lon: -105 })
);

/** Against the default −110 dBm: Summit closes with Valley, is marginal with Mesa, and all else fails. */
function computeRxDbm({ transmitter, rxLat }) {
  const latitudes = [transmitter.lat, rxLat];
  if (!latitudes.includes(SUMMIT.lat)) return -130;
  if (latitudes.includes(VALLEY.lat)) return rxLat === VALLEY.lat ? -82 : -90;
  return latitudes.includes(MESA.lat) ? -100.4 : -130;
}

async function launchMesh(options) {
  const app = await launchApp({
    transmitterName: 'Summit',
    sites: SITES,
    ...options,
  });
  app.server.setBehavior({ computeRxDbm });
  return app;
}

async function openLinksTab() {
  await pressButton('Project');
  await pressRadioOption('Links');
}

describe('the Links tab', () => {
  it('asks for a second site', async () => {
    await launchMesh({ sites: [] });

    await openLinksTab();

    expect(screen.getByText('Links need two sites')).toBeOnTheScreen();
  });

  it('shows each direction with its own margin', async () => {
    await launchMesh();

    await openLinksTab();

    expect(getButton('Summit to Valley: closes, +28 dB')).toBeOnTheScreen();
    expect(getButton('Valley to Summit: closes, +20 dB')).toBeOnTheScreen();
  });

  it('does not round a marginal link up to 10 dB', async () => {
    await launchMesh();

    await openLinksTab();

    expect(getButton('Summit to Mesa: marginal, +9 dB')).toBeOnTheScreen();
  });

  it('counts the working links', async () => {
    await launchMesh();

    await openLinksTab();

    expect(screen.getByText('4 sites · 2 of 6 links work')).toBeOnTheScreen();
  });

  it('names the isolated site and the critical one', async () => {
    await launchMesh();

    await openLinksTab();

    expect(screen.getByText('Canyon reaches no one')).toBeOnTheScreen();
    expect(
      screen.getByText('Losing Summit would split the network')
    ).toBeOnTheScreen();
  });

  it('blames the frequency of a site that is alone on it', async () => {
    const propagation = { freqMHz: 915 };
    await launchMesh({
      sites: [SITES[0], createNamedSite('Mesa', MESA, { propagation })],
    });

    await openLinksTab();

    expect(
      screen.getByText('Mesa is alone on its frequency')
    ).toBeOnTheScreen();
    expect(screen.queryByText('Find the next site')).toBeNull();
  });

  it('counts the links that the server refused', async () => {
    const { server } = await launchMesh();
    server.setBehavior({
      computeRxDbm: ({ rxLat }) => (rxLat === CANYON.lat ? null : -90),
    });

    await openLinksTab();

    expect(screen.getByText('3 links could not be computed')).toBeOnTheScreen();
  });

  it('reports a failed request once', async () => {
    const { server } = await launchMesh();
    server.setBehavior({ error: { status: 500, message: 'Failed' } });

    await openLinksTab();

    expect(screen.getAllByText('Server error, try again')).toHaveLength(1);
  });

  it('returns when the link of a cell is closed', async () => {
    await launchMesh();
    await openLinksTab();
    await pressButton(/^Canyon to Mesa/);
    expect(screen.getByText('LINK FAILS')).toBeOnTheScreen();

    await pressButton(/^Close/);

    expect(screen.getByTestId('link-matrix')).toBeOnTheScreen();
  });

  it('becomes a list for each site when the matrix does not fit', async () => {
    await launchMesh({ sites: MANY_SITES });
    await openLinksTab();

    await pressButton('Links of Node 0');

    expect(screen.queryByTestId('link-matrix')).toBeNull();
    expect(getButton('Node 1 to Node 0: fails, −20 dB')).toBeOnTheScreen();
  });

  it('names the peers of each site in the list', async () => {
    await launchMesh({
      sites: [SITES[0], ...MANY_SITES.slice(0, 6), SITES[1]],
    });

    await openLinksTab();

    expect(getButton('Links of Summit')).toHaveTextContent(
      /Links with Valley and Mesa/
    );
  });

  it('keeps a site of the list expanded while one of its links is open', async () => {
    await launchMesh({ sites: MANY_SITES });
    await openLinksTab();
    await pressButton('Links of Node 0');
    await pressButton(/^Node 1 to Node 0/);

    await pressButton(/^Close/);

    expect(getButton('Links of Node 0')).toBeExpanded();
  });

  it('offers Compute after Cancel', async () => {
    const { transport } = await launchMesh();
    transport.holdResponses();
    await openLinksTab();
    await pressButton('Cancel');
    transport.stopHolding();

    await pressButton('Compute');

    expect(screen.getByText(/2 of 6 links work/)).toBeOnTheScreen();
  });

  it('says why nothing is computed while offline', async () => {
    const { services } = await launchMesh();
    await runUntilIdle(() => services.network.setOnline(false));

    await openLinksTab();

    expect(screen.getByTestId('status-row')).toHaveTextContent(/offline/);
  });
});

describe('links on the map', () => {
  async function showLines() {
    const app = await launchMesh();
    await openLinksTab();
    await pressButton('Close');
    return app;
  }

  it('are drawn by verdict, without the failing ones', async () => {
    const { map } = await showLines();

    expect(map.getFeatures('network')).toHaveLength(2);
    expect(map.getFeatures('network-closes')).toHaveLength(1);
    expect(map.getFeatures('network-weak')).toHaveLength(1);
  });

  it('open on a tap', async () => {
    const { map } = await showLines();

    await tapMap({ lat: 37.55, lon: -105.2 });

    expect(screen.getByText('LINK CLOSES')).toBeOnTheScreen();
    expect(map.getMarkerPosition('receiver')).toBeUndefined();
  });

  it('go with Clear, and return with its Undo', async () => {
    const { map } = await showLines();
    await pressButton('Clear');
    expect(map.getFeatures('network')).toEqual([]);

    await pressToastAction('Undo');

    expect(map.getFeatures('network')).toHaveLength(2);
  });

  it('can be cleared without a transmitter', async () => {
    const { map } = await launchMesh({
      transmitterPosition: null,
      sites: [...SITES, createNamedSite('Summit', SUMMIT)],
    });
    await openLinksTab();
    await pressButton('Close');

    await pressButton('Clear');

    expect(map.getFeatures('network')).toEqual([]);
  });

  it('report a failure while no tab is open to show it', async () => {
    const { server } = await launchMesh({ sites: [] });
    server.setBehavior({ error: { status: 500 } });
    await pressButton('Project');
    await pressButton('Add sites');

    await tapMap(VALLEY);

    expect(getToast()).toHaveTextContent(/Server error, try again/);
  });

  it('appear while sites are added', async () => {
    const { map } = await launchMesh({ sites: [] });
    await pressButton('Project');
    await pressButton('Add sites');

    await tapMap(VALLEY);

    expect(map.getFeatures('network-closes')).toHaveLength(1);
  });
});
