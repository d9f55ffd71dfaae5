import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { ANTENNA_PARAMETERS } from '@/features/project/domain/antenna';
import { createDefaultValues } from '@/features/project/domain/parameter-declaration';

import {
  launchApp,
  relaunchApp,
  runUntilIdle,
  tapMap,
} from '../support/app-harness';
import {
  createNamedSite,
  FOOT_M,
  MESA,
  MILE_M,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import {
  dragPin,
  getButton,
  getToast,
  openSearch,
  pressButton,
  pressToastAction,
  typeText,
} from '../support/user-actions';

const MESA_SITE = createNamedSite('Mesa', MESA, {
  propagation: { freqMHz: 915 },
});
const VALLEY_SITE = createNamedSite('Valley', VALLEY);
const sites = [MESA_SITE, VALLEY_SITE];
const RIDGE = { lat: 37.7, lon: -105.3 };

const FULL_SITE_LIST = Array.from({ length: 200 }, (_, index) =>
  createNamedSite(`Node ${index}`, { lat: 36 + index / 1000, lon: -105 })
);

function listPinNames(map) {
  return map.getFeatures('sites').map(({ properties }) => properties.name);
}

function longPressMap(map, position) {
  return runUntilIdle(() => map.getProps().onLongPress(position));
}

function tapTransmitterPin() {
  return runUntilIdle(() =>
    fireGestureHandler(getByGestureTestId('transmitter-tap'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ])
  );
}

async function submitName(name) {
  await typeText('Site name', name);
  await pressButton('Save');
}

async function startAddingSites(options) {
  const app = await launchApp(options);
  await pressButton('Project');
  await pressButton('Add sites');
  return app;
}

describe('adding a site', () => {
  it('takes one tap each, with a numbered name', async () => {
    const { readStoredProject } = await startAddingSites({
      transmitterPosition: null,
    });

    await tapMap(MESA);
    await tapMap(VALLEY);

    expect(readStoredProject().sites).toMatchObject([
      { name: 'Site 1', position: MESA },
      { name: 'Site 2', position: VALLEY },
    ]);
  });

  it('makes the first one the transmitter', async () => {
    const { readStoredTransmitter } = await startAddingSites({
      transmitterPosition: null,
    });

    await tapMap(MESA);
    await tapMap(VALLEY);

    expect(readStoredTransmitter().position).toEqual(MESA);
  });

  it('copies the station of the transmitter', async () => {
    const transmitter = { heightM: 9, powerDbm: 22 };
    const { readStoredProject } = await startAddingSites({ transmitter });

    await tapMap(MESA);

    expect(readStoredProject().sites[1].station).toMatchObject(transmitter);
  });

  it('does not copy a height above sea level', async () => {
    const transmitter = { heightM: 3500, heightRef: 'AMSL' };
    const { readStoredProject } = await startAddingSites({ transmitter });

    await tapMap(MESA);

    expect(readStoredProject().sites[1].station).toMatchObject({
      heightM: 50 * FOOT_M,
      heightRef: 'AGL',
    });
  });

  it('does not copy the azimuth of an antenna', async () => {
    const antenna = {
      ...createDefaultValues(ANTENNA_PARAMETERS),
      kind: 'dish',
      azimuthDeg: 70,
    };
    const { readStoredProject } = await startAddingSites({
      transmitter: { antenna },
    });

    await tapMap(MESA);

    expect(
      readStoredProject().sites.map(({ station }) => station.antenna)
    ).toEqual([antenna, { ...antenna, azimuthDeg: null }]);
  });

  it('adds one site for a double tap', async () => {
    const { map } = await startAddingSites({ transmitterPosition: null });

    await tapMap(MESA);
    await tapMap(MESA);

    expect(listPinNames(map)).toEqual(['Site 1']);
  });

  it('is undone from the sheet, back to the sites that existed', async () => {
    const { map } = await startAddingSites({
      sites,
      transmitterPosition: null,
    });
    await tapMap(RIDGE);

    await pressButton('Undo');

    expect(listPinNames(map)).toEqual(['Mesa', 'Valley']);
    expect(getButton('Undo')).toBeDisabled();
  });

  it('works by a long press on the ground', async () => {
    const { map } = await launchApp({ transmitterName: 'Summit' });

    await longPressMap(map, RIDGE);

    expect(listPinNames(map)).toEqual(['Summit', 'Site 2']);
    expect(getToast()).toHaveTextContent(/Added “Site 2”/);
  });

  it('works by naming the transmitter, across a relaunch', async () => {
    const { map } = await launchApp();
    await tapTransmitterPin();
    await pressButton('Name site');
    await submitName('<b>A & B</b>');

    await relaunchApp();

    expect(listPinNames(map)).toEqual(['<b>A & B</b>']);
  });

  it('takes the name of a search result', async () => {
    const { readStoredProject } = await launchApp();
    await openSearch('Pueblo');

    await pressButton('Add site');

    expect(readStoredProject().sites[1].name).toBe('Pueblo');
  });

  it('states the limit in a project of 200', async () => {
    const { map } = await launchApp({
      sites: FULL_SITE_LIST,
      transmitterPosition: null,
    });

    await longPressMap(map, RIDGE);

    expect(getToast()).toHaveTextContent(/A project holds up to 200 sites/);
    expect(listPinNames(map)).toHaveLength(200);
  });
});

describe('the site callout', () => {
  async function openMesa(options) {
    const app = await launchApp({ sites, ...options });
    await tapMap(MESA);
    return app;
  }

  it('opens on a tap, and sends no link', async () => {
    const { map } = await openMesa();

    expect(screen.getByRole('heading', { name: 'Mesa' })).toBeOnTheScreen();
    expect(map.getMarkerPosition('receiver')).toBeUndefined();
  });

  it('closes on a tap on the ground, which places no receiver', async () => {
    const { map } = await openMesa();

    await tapMap(RIDGE);

    expect(screen.queryByRole('heading', { name: 'Mesa' })).toBeNull();
    expect(map.getMarkerPosition('receiver')).toBeUndefined();
  });

  it('makes the site the transmitter', async () => {
    const { readStoredTransmitter } = await openMesa();

    await pressButton('Use as transmitter');

    expect(readStoredTransmitter()).toEqual(MESA_SITE);
  });

  it('does not offer a receive-only site as the transmitter', async () => {
    await openMesa({
      sites: [createNamedSite('Mesa', MESA, { station: { powerDbm: null } })],
    });

    expect(screen.queryByText('Use as transmitter')).toBeNull();
  });

  it('links from the transmitter to the site', async () => {
    const { map } = await launchApp({ sites, transmitterName: 'Summit' });
    await tapMap(VALLEY);

    await pressButton('Link from Summit');

    const { coordinates } = map.getFeatures('link')[0].geometry;
    expect(screen.getByTestId('link-panel')).toBeOnTheScreen();
    expect(coordinates[0][1]).toBeCloseTo(SUMMIT.lat);
    expect(coordinates.at(-1)[1]).toBeCloseTo(VALLEY.lat);
  });

  it('renames the site on the map', async () => {
    const { map } = await openMesa({ transmitterPosition: null });

    await pressButton('Rename');
    await submitName('High mesa');

    expect(listPinNames(map)).toEqual(['High mesa', 'Valley']);
  });

  it('refuses a name that is taken', async () => {
    await openMesa();
    await pressButton('Rename');

    await typeText('Site name', 'valley');

    expect(screen.getByText('Another site has this name.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('edits the site in place, and no other', async () => {
    const { readStoredProject } = await openMesa();
    await pressButton('Edit');

    await typeText(/Height$/, '100');
    await pressButton('Apply');

    const heightsFt = readStoredProject().sites.map(({ station }) =>
      Math.round(station.heightM / FOOT_M)
    );
    expect(heightsFt).toEqual([100, 50, 50]);
  });

  it('lets the site be dragged', async () => {
    const { map, readStoredProject } = await openMesa();
    map.getPositionAt.mockResolvedValue(RIDGE);

    await dragPin('selected-site-drag', 40, 40);

    expect(readStoredProject().sites.map(({ position }) => position)).toEqual([
      RIDGE,
      VALLEY,
      SUMMIT,
    ]);
  });

  it('deletes the site and closes', async () => {
    const { readStoredProject } = await openMesa({ transmitterPosition: null });

    await pressButton('Delete');

    expect(readStoredProject().sites).toEqual([VALLEY_SITE]);
    expect(getButton('Project')).toBeOnTheScreen();
  });

  it('returns a deleted site to its index on Undo', async () => {
    const { readStoredProject } = await openMesa({ transmitterPosition: null });
    await pressButton('Delete');

    await pressToastAction('Undo');

    expect(readStoredProject().sites).toEqual(sites);
  });

  it.each([[['Parameters']], [['Project', 'Add sites']]])(
    'loses the Undo of a deletion on opening %j, which would not follow it',
    async (buttonNames) => {
      await openMesa({ transmitterPosition: null });
      await pressButton('Delete');

      for (const name of buttonNames) await pressButton(name);

      expect(screen.queryByText(/Deleted “Mesa”/)).toBeNull();
    }
  );

  it('loses the Undo of a deletion with the next edit', async () => {
    await openMesa();
    await pressButton('Delete');
    await tapMap(VALLEY);

    await pressButton('Use as transmitter');

    expect(screen.queryByTestId('toast')).toBeNull();
  });
});

describe('hiding a site', () => {
  it('takes it off the map and keeps it in the list', async () => {
    const { map } = await launchApp({ sites, transmitterPosition: null });
    await pressButton('Project');
    await pressButton('Open Mesa');

    await pressButton('Hide');
    await pressButton('Close');

    expect(listPinNames(map)).toEqual(['Valley']);
    expect(getButton('Show Mesa')).toBeOnTheScreen();
  });

  it('ends its role as the transmitter', async () => {
    const { readStoredProject } = await launchApp({
      transmitterName: 'Summit',
    });
    await tapTransmitterPin();

    await pressButton('Hide');

    expect(readStoredProject().activeSiteId).toBeNull();
  });
});

describe('the Sites tab', () => {
  it('gives each area with its own range', async () => {
    await launchApp({
      transmitterName: 'Summit',
      sites: [createNamedSite('Mesa', MESA, { rangeM: 5 * MILE_M })],
    });
    await pressButton('Project');

    await pressButton('Compute every site’s area');

    const [mesaRow, summitRow] = screen.getAllByTestId('site-row');
    expect(mesaRow).toHaveTextContent(/mi² within 5(\.0+)? mi/);
    expect(summitRow).toHaveTextContent(/mi² within 15(\.0+)? mi/);
  });
});

describe('the summary chip', () => {
  it('leads with the name of the transmitter', async () => {
    await launchApp({ transmitterName: 'Summit' });

    expect(getButton(/^Edit parameters/)).toHaveTextContent(
      /^Summit.*450 MHz.*P\.1812$/s
    );
  });
});

describe('sites in search', () => {
  it('are filtered by the query', async () => {
    await launchApp({ sites });

    await openSearch('mes');

    expect(getButton('Open Mesa')).toBeOnTheScreen();
    expect(screen.queryByText('Valley')).toBeNull();
  });

  it('include the exact match among many', async () => {
    await launchApp({ sites: [...FULL_SITE_LIST].reverse() });

    await openSearch('Node 1');

    expect(getButton('Open Node 1')).toBeOnTheScreen();
  });

  it('are brought on screen when opened', async () => {
    const { map } = await launchApp({ sites });
    await openSearch('mes');

    await pressButton('Open Mesa');

    expect(map.showViewport.mock.lastCall[0].center).toEqual(MESA);
  });
});
