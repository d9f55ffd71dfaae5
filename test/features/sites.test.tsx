import { screen } from '@testing-library/react-native';

import { launchApp, tapMap } from '../support/app-harness';
import {
  createNamedSite,
  FOOT_M,
  MESA,
  MILE_M,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import {
  FULL_SITE_LIST,
  listPinNames,
  MESA_SITE,
  RIDGE,
  sites,
  submitName,
  tapTransmitterPin,
  VALLEY_SITE,
} from '../support/site-actions';
import {
  dragPin,
  getButton,
  openSearch,
  pressButton,
  pressToastAction,
  typeText,
} from '../support/user-actions';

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
