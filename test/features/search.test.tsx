import { screen } from '@testing-library/react-native';

import {
  launchApp,
  pressAndroidBack,
  runUntilIdle,
} from '../support/app-harness';
import { SUMMIT } from '../support/project-fixtures';
import { PUEBLO } from '../support/test-host';
import { getButton, openSearch, pressButton } from '../support/user-actions';

describe('place search', () => {
  it('moves the camera to a result, and no pin', async () => {
    const { map } = await launchApp();
    await openSearch('pueb');

    await pressButton('Show on the map: Pueblo, Colorado, United States');

    expect(map.showViewport.mock.lastCall[0].center).toEqual(PUEBLO.position);
    expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  });

  it('places the receiver on a result', async () => {
    const { map } = await launchApp();
    await openSearch('Pueblo');

    await pressButton('Place receiver');

    expect(map.getMarkerPosition('receiver')).toEqual(PUEBLO.position);
  });

  it('budgets the link to a result', async () => {
    await launchApp();
    await openSearch('Pueblo');

    await pressButton('Place receiver');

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

  it('say why they are out of range', async () => {
    await launchApp();

    await openSearch('-105.2217, 37.5842');

    expect(screen.getByText(/^Latitude comes first/)).toBeOnTheScreen();
  });

  it('offer no pin when out of range', async () => {
    await launchApp();

    await openSearch('-105.2217, 37.5842');

    expect(screen.queryByText('Place transmitter')).toBeNull();
  });
});
