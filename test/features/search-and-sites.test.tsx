import { screen } from '@testing-library/react-native';

import {
  launchApp,
  pressAndroidBack,
  relaunchApp,
  runUntilIdle,
} from '../support/app-harness';
import {
  createRadio,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/preferences-fixtures';
import { PUEBLO } from '../support/test-host';
import {
  getButton,
  openSearch,
  pressButton,
  pressToastAction,
  typeText,
} from '../support/user-actions';

describe('place search', () => {
  it('moves the camera to a result, and no pin', async () => {
    const { map } = await launchApp();
    await openSearch('pueb');

    await pressButton('Show on the map: Pueblo, Colorado, United States');

    expect(map.showViewport.mock.lastCall[0].center).toEqual(PUEBLO.position);
    expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  });

  it('places the receiver on a result and budgets the link', async () => {
    const { map } = await launchApp();
    await openSearch('Pueblo');

    await pressButton('Place receiver');

    expect(map.getMarkerPosition('receiver')).toEqual(PUEBLO.position);
    expect(screen.getByText('LINK CLOSES')).toBeOnTheScreen();
  });

  it('offers no receiver before there is a transmitter', async () => {
    await launchApp({ isFreshInstall: true });

    await openSearch('Pueblo');

    expect(getButton('Place receiver')).toBeDisabled();
  });

  it('has a no-results state', async () => {
    await launchApp();

    await openSearch('Atlantis');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  it('says when the gazetteer fails', async () => {
    const searchPlaces = () => Promise.reject(new Error('Out of memory'));
    await launchApp({ services: { gazetteer: { searchPlaces } } });

    await openSearch('Pueblo');

    expect(screen.getByText('The place list did not load')).toBeOnTheScreen();
  });

  it('ignores a late response to an earlier query', async () => {
    const resolveByQuery = {};
    const searchPlaces = (query) =>
      new Promise((resolve) => (resolveByQuery[query] = resolve));
    await launchApp({ services: { gazetteer: { searchPlaces } } });
    await openSearch('Pue');
    await openSearch('Atlantis');

    await runUntilIdle(() => resolveByQuery.Atlantis([]));
    await runUntilIdle(() => resolveByQuery.Pue([PUEBLO]));

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  it('does not consult the gazetteer before the first query', async () => {
    const searchPlaces = jest.fn();
    await launchApp({ services: { gazetteer: { searchPlaces } } });

    await openSearch();

    expect(searchPlaces).not.toHaveBeenCalled();
  });

  it('closes on Android Back', async () => {
    await launchApp();
    await openSearch('Pueblo');

    await pressAndroidBack();

    expect(getButton('Compute coverage')).toBeOnTheScreen();
  });
});

describe('pasted coordinates', () => {
  it.each([
    ['37.5842, -105.2217', 37.5842, -105.2217],
    ['37, -105', 37, -105],
    ['37,5842 −105,2217', 37.5842, -105.2217],
    ['37°35\'03"N 105°13\'18"W', 37.58417, -105.22167],
    ['N51 58,123 E7 35,456', 51.96872, 7.59093],
    ['105.2217W 37.5842N', 37.5842, -105.2217],
    ['geo:37.5842,-105.2217', 37.5842, -105.2217],
    ['DM77', 37.5, -105],
    ['dm77jo', 37.60417, -105.20833],
  ])('%s place the transmitter', async (text, lat, lon) => {
    const { map } = await launchApp({ isFreshInstall: true });
    await openSearch(text);

    await pressButton('Place transmitter');

    expect(map.getMarkerPosition('transmitter')).toEqual({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    });
  });

  it('say why they are out of range, and offer no pin', async () => {
    await launchApp();

    await openSearch('-105.2217, 37.5842');

    expect(screen.getByText(/^Latitude comes first/)).toBeOnTheScreen();
    expect(screen.queryByText('Place transmitter')).toBeNull();
  });
});

describe('saved sites', () => {
  const MESA_SITE = {
    name: 'Mesa',
    position: MESA,
    radio: createRadio({ transmitter: { freqMHz: 915 } }),
  };
  const VALLEY_SITE = {
    name: 'Valley',
    position: VALLEY,
    radio: createRadio(),
  };
  const sites = [MESA_SITE, VALLEY_SITE];

  async function openSites(options) {
    const app = await launchApp(options);
    await openSearch();
    return app;
  }

  async function submitName(name) {
    await typeText('Site name', name);
    await pressButton('Save');
  }

  it('keep the transmitter and its parameters', async () => {
    const transmitter = { freqMHz: 146.52 };
    const { readStored } = await openSites({ transmitter });

    await pressButton('Save site');
    await submitName('Summit');

    expect(readStored().sites).toEqual([
      { name: 'Summit', position: SUMMIT, radio: createRadio({ transmitter }) },
    ]);
  });

  it('are listed after a relaunch, with markup in a name as text', async () => {
    await openSites();
    await pressButton('Save site');
    await submitName('<b>A & B</b>');

    await relaunchApp();
    await openSearch();

    expect(screen.getByText('<b>A & B</b>')).toBeOnTheScreen();
  });

  it('refuse a name that is taken', async () => {
    await openSites({ sites });
    await pressButton('Save site');

    await typeText('Site name', 'mesa');

    expect(screen.getByText('Another site has this name.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('are filtered by the query', async () => {
    await launchApp({ sites });

    await openSearch('mes');

    expect(getButton('Load Mesa')).toBeOnTheScreen();
    expect(screen.queryByText('Valley')).toBeNull();
  });

  it('load their position and parameters', async () => {
    const { readStored } = await openSites({ sites });

    await pressButton('Load Mesa');

    expect(readStored()).toMatchObject({
      transmitterPosition: MESA,
      radio: MESA_SITE.radio,
    });
  });

  it('restore the previous plan when a load is undone', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Load Mesa');

    await pressToastAction('Undo');

    expect(readStored()).toMatchObject({
      transmitterPosition: SUMMIT,
      radio: createRadio(),
    });
  });

  it('are renamed', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Actions for Mesa');

    await pressButton('Rename');
    await submitName('High mesa');

    expect(readStored().sites).toEqual([
      { ...MESA_SITE, name: 'High mesa' },
      VALLEY_SITE,
    ]);
  });

  it('are deleted', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Actions for Mesa');

    await pressButton('Delete');

    expect(readStored().sites).toEqual([VALLEY_SITE]);
  });

  it('return to their index when a deletion is undone', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Actions for Mesa');
    await pressButton('Delete');

    await pressToastAction('Undo');

    expect(readStored().sites).toEqual(sites);
  });
});
