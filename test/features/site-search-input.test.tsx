import { screen } from '@testing-library/react-native';

import { runUntilIdle, tapMap } from '../support/app-harness';
import {
  createNamedSite,
  FOOT_M,
  MESA,
  MILE_M,
  VALLEY,
} from '../support/project-fixtures';
import {
  getLastRequest,
  markTwoPlaces,
  MAST_FIELD,
  openSiteSearch,
  searchTwoPlaces,
} from '../support/site-search-actions';
import { PUEBLO } from '../support/test-host';
import {
  getButton,
  getToast,
  pressButton,
  pressElement,
  pressRadioOption,
  typeText,
} from '../support/user-actions';

describe('places to reach', () => {
  it('takes them from taps', async () => {
    const app = await searchTwoPlaces();

    expect(getLastRequest(app).targets).toMatchObject([VALLEY, MESA]);
  });

  it('marks one place for a double tap', async () => {
    const { map } = await openSiteSearch();

    await tapMap(VALLEY);
    await tapMap({ ...VALLEY, lon: VALLEY.lon + 0.0001 });

    expect(map.getFeatures('search-places')).toHaveLength(1);
  });

  it('takes a tapped site with its own station', async () => {
    const station = { heightM: 7, sensitivityDbm: -120 };
    const app = await openSiteSearch({
      sites: [createNamedSite('Mesa', MESA, { station })],
    });

    await tapMap(MESA);
    await pressButton('Search');

    expect(getLastRequest(app).targets).toMatchObject([
      { receiver: { altitudeM: 7, sensitivityDbm: -120 } },
    ]);
  });

  it('takes a search result with its name', async () => {
    await openSiteSearch();

    await pressButton('Add a town or site');
    await typeText('Search a place or coordinates', PUEBLO.name);
    await pressButton('Add this place');

    expect(getButton('Remove Pueblo')).toBeOnTheScreen();
  });

  it('takes a site from the list', async () => {
    await openSiteSearch({ sites: [createNamedSite('Mesa', MESA)] });

    await pressButton('Add a town or site');
    await pressElement(screen.getByRole('checkbox', { name: 'Mesa' }));
    await pressButton('Done');

    expect(getButton('Remove Mesa')).toBeOnTheScreen();
  });

  it('refuses the 51st', async () => {
    const { map } = await openSiteSearch();

    await runUntilIdle(() => {
      for (let index = 0; index < 51; index++)
        map.getProps().onPress({ lat: 38 + index / 100, lon: -105 });
    });

    expect(map.getFeatures('search-places')).toHaveLength(50);
    expect(getToast()).toHaveTextContent(/up to 50 places/);
  });

  it('names a site that is on another frequency', async () => {
    const propagation = { freqMHz: 915 };
    await openSiteSearch({
      sites: [createNamedSite('Mesa', MESA, { propagation })],
    });

    await tapMap(MESA);

    expect(
      screen.getByText('Left out, on another frequency: Mesa')
    ).toBeOnTheScreen();
  });

  it('keeps them when the sheet is closed and opened again', async () => {
    await markTwoPlaces();

    await pressButton('Close');
    await pressButton('Find a site');

    expect(getButton('Remove Place 2')).toBeOnTheScreen();
  });
});

describe('the mast and the area', () => {
  it('searches with the typed mast', async () => {
    const app = await markTwoPlaces();

    await pressButton('Mast and area');
    await typeText(MAST_FIELD, '120');
    await pressButton('Done');
    await pressButton('Search');

    expect(getLastRequest(app).transmitter.heightM).toBeCloseTo(120 * FOOT_M);
  });

  it('keeps the earlier mast when the sheet closes on an invalid one', async () => {
    await markTwoPlaces();

    await pressButton('Mast and area');
    await typeText(MAST_FIELD, '9');
    await typeText(MAST_FIELD, '9999999');
    await pressButton('Close');

    expect(screen.getByText(/^50\sft mast$/)).toBeOnTheScreen();
  });

  it('limits the search to the tapped circle', async () => {
    const app = await markTwoPlaces();

    await pressButton('Mast and area');
    await tapMap(MESA);
    await pressRadioOption(/^10\smi$/);
    await pressButton('Done');
    await pressButton('Search');

    expect(getLastRequest(app).transmitter).toMatchObject({
      ...MESA,
      rangeM: 10 * MILE_M,
    });
  });

  it('lifts the limit with Auto', async () => {
    await markTwoPlaces();
    await pressButton('Mast and area');
    await pressRadioOption(/^1\smi$/);

    await pressRadioOption('Auto');
    await pressButton('Done');

    // 1.5 times half of the 14.9 mi between the places.
    expect(screen.getByText(/^Within 11\.\d\smi$/)).toBeOnTheScreen();
  });

  it('cannot search without a place, a transmitter or an area', async () => {
    await openSiteSearch({ transmitterPosition: null });

    expect(getButton('Find the widest coverage')).toBeDisabled();
  });
});
