import { screen } from '@testing-library/react-native';

import { runUntilIdle, tapMap } from '../support/app-harness';
import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import {
  getCandidates,
  markTwoPlaces,
  MAST_FIELD,
  openSiteSearch,
  searchTwoPlaces,
} from '../support/site-search-actions';
import { PUEBLO } from '../support/test-host';
import {
  getButton,
  pressButton,
  pressToastAction,
  readFigure,
  typeText,
} from '../support/user-actions';

describe('the result', () => {
  it('lists each candidate with its ground, worst margin and the place that sets it', async () => {
    await searchTwoPlaces();

    expect(getCandidates()).toHaveLength(5);
    // The stand-in's first candidate stands at 2,000 m.
    expect(getCandidates()[0]).toHaveTextContent(
      /6,562\sft.*\+12\.5 dBWeakest: Place 2$/
    );
  });

  it('names talk-back where that is the weaker direction', async () => {
    const { server } = await markTwoPlaces({ receiver: { powerDbm: 20 } });
    server.setBehavior({
      computeRxDbm: ({ transmitter }) =>
        transmitter.lat === VALLEY.lat ? -104 : -80,
    });

    await pressButton('Search');

    expect(getCandidates()[0]).toHaveTextContent(
      /\+6\.0 dBWeakest: Place 1, talk-back$/
    );
  });

  it('says that it knows nothing of access', async () => {
    await searchTwoPlaces();

    expect(screen.getByText(/access or ownership/)).toBeOnTheScreen();
  });

  it('shades the ground in place of the coverage', async () => {
    const { map } = await searchTwoPlaces();

    expect(map.getFeatures('search-ground')).not.toHaveLength(0);
    expect(map.getLayer('heat-fill').opacity).toBe(0);
  });

  it('does not point to shading that is too small to see', async () => {
    const { server } = await markTwoPlaces();
    // Only the raster's central cell reaches the default −110 dBm.
    server.setBehavior({ rxDbm: -109 });

    await pressButton('Search');

    expect(screen.getByText(/^Only a few spots reach/)).toBeOnTheScreen();
  });

  it('draws the hops of the candidate whose marker is tapped', async () => {
    const { map } = await searchTwoPlaces();
    const { lat, lon } = map.getMarkerPosition('candidate-3');

    await pressButton('Candidate 3');

    const starts = map
      .getFeatures('search-hops')
      .map(({ geometry }) => geometry.coordinates[0]);
    const expectedStart = [expect.closeTo(lon), expect.closeTo(lat)];
    expect(starts).toEqual([expectedStart, expectedStart]);
  });

  it('selects the candidate beside a tap, and adds no place', async () => {
    const { map } = await searchTwoPlaces();
    const { lat, lon } = map.getMarkerPosition('candidate-3');

    await tapMap({ lat: lat + 0.0001, lon });

    expect(map.getMarkerPosition('candidate-selected-3')).toEqual({ lat, lon });
    expect(map.getFeatures('search-places')).toHaveLength(2);
  });

  it('lists first the candidate that is chosen on the map', async () => {
    await searchTwoPlaces();

    await pressButton('Candidate 5');

    expect(getCandidates()[0]).toHaveTextContent(/^5/);
    expect(getCandidates()[0]).toBeExpanded();
  });

  it('follows the new name of a site', async () => {
    await openSiteSearch({ sites: [createNamedSite('Mesa', MESA)] });
    await tapMap(MESA);
    await pressButton('Search');
    await pressButton('Close');
    await pressButton('Open Mesa');
    await pressButton('Rename');
    await typeText('Site name', 'Water tower');
    await pressButton('Save');
    await pressButton('Close');

    await pressButton('Find a site');

    expect(getCandidates()[0]).toHaveTextContent(/Reaches Water tower/);
  });

  it('leaves the map when the sheet closes', async () => {
    const { map } = await searchTwoPlaces();

    await pressButton('Close');

    expect(map.getFeatures('search-ground')).toHaveLength(0);
    expect(map.getMarkerPosition('candidate-2')).toBeUndefined();
  });

  it('names who is left out of a partial answer', async () => {
    const { server } = await markTwoPlaces();
    server.setBehavior({
      computeRxDbm: ({ rxLat }) => (rxLat === VALLEY.lat ? -85 : -130),
    });

    await pressButton('Search');

    expect(screen.getByText(/^Nothing here reaches both/)).toBeOnTheScreen();
    expect(getCandidates()[0]).toHaveTextContent(
      /\+25\.0.*Leaves out Place 2$/
    );
  });

  it('uses the name of a place in a warning that numbers it', async () => {
    const { server } = await markTwoPlaces();
    await pressButton('Remove Place 1');
    server.setBehavior({ warnings: ['Place 1 cannot be reached.'] });

    await pressButton('Search');

    expect(screen.getByText('Place 2 cannot be reached.')).toBeOnTheScreen();
  });

  it('ranks by area without places', async () => {
    await openSiteSearch();

    await pressButton('Find the widest coverage');

    // The stand-in's best covers half of the disc of 15 mi: 353 mi².
    expect(getCandidates()[0]).toHaveTextContent(/353\smi².*within 15\smi$/);
  });

  it('says when there is no candidate', async () => {
    const { server } = await markTwoPlaces();
    server.setBehavior({ candidateCount: 0 });

    await pressButton('Search');

    expect(screen.getByText('No site found here')).toBeOnTheScreen();
  });

  it('is stale, and offers no candidate, after a place is added', async () => {
    await searchTwoPlaces();

    await tapMap(PUEBLO.position);

    expect(screen.getByText('Stale')).toBeOnTheScreen();
    expect(screen.queryByText('Use as transmitter')).toBeNull();
  });

  it('is current again once that place is removed', async () => {
    await searchTwoPlaces();
    await tapMap(PUEBLO.position);

    await pressButton('Remove Place 3');

    expect(screen.queryByText('Stale')).toBeNull();
  });
});

describe('choosing a candidate', () => {
  it('makes it the transmitter, and opens its weakest link', async () => {
    const { map, readStoredTransmitter } = await searchTwoPlaces();
    const position = map.getMarkerPosition('candidate-selected-1');

    await pressButton('Use as transmitter');

    expect(readStoredTransmitter().position).toEqual(position);
    expect(map.getMarkerPosition('receiver')).toEqual(MESA);
    expect(readFigure('Margin')).toBe(12.5);
  });

  it('puts the transmitter back on Undo', async () => {
    const { readStoredTransmitter } = await searchTwoPlaces();
    await pressButton('Use as transmitter');

    await pressToastAction('Undo');

    expect(readStoredTransmitter().position).toEqual(SUMMIT);
  });

  it('keeps an unnamed transmitter that is one of the places', async () => {
    const { readStoredProject } = await openSiteSearch();
    await tapMap(SUMMIT);
    await pressButton('Search');

    await pressButton('Use as transmitter');

    expect(readStoredProject().sites).toMatchObject([
      { name: null, position: SUMMIT },
      { name: 'Site 1' },
    ]);
  });

  it('adds it as a site with the mast that was searched for', async () => {
    const { readStoredProject } = await markTwoPlaces();
    await pressButton('Mast and area');
    await typeText(MAST_FIELD, '30 m');
    await pressButton('Done');
    await pressButton('Search');

    await pressButton('Add site');

    expect(readStoredProject().sites.at(-1).station.heightM).toBeCloseTo(30);
  });

  it('adds it only once', async () => {
    await searchTwoPlaces();

    await pressButton('Add site');

    expect(getButton('Added')).toBeDisabled();
  });
});

describe('a request', () => {
  it('can be cancelled, and its late answer is ignored', async () => {
    const { transport } = await markTwoPlaces();
    transport.holdResponses({ ignoresAbort: true });
    await pressButton('Search');

    await pressButton('Cancel');
    await runUntilIdle(transport.releaseResponses);

    expect(screen.queryByTestId('candidate')).toBeNull();
    expect(getButton('Search')).toBeEnabled();
  });

  it('shows progress without a percentage', async () => {
    const { transport } = await markTwoPlaces();
    transport.holdResponses();

    await pressButton('Search');

    expect(
      screen.getByRole('progressbar').props['aria-valuenow']
    ).toBeUndefined();
    expect(screen.getByText(/from both places/)).toBeOnTheScreen();
  });

  it('shows how long it has run', async () => {
    const { transport } = await markTwoPlaces();
    transport.holdResponses();
    await pressButton('Search');

    await runUntilIdle(() => jest.advanceTimersByTime(3000));

    expect(screen.getByText('3 s')).toBeOnTheScreen();
  });

  it('can be retried after a server error', async () => {
    const { server } = await markTwoPlaces();
    server.setBehavior({ error: { status: 500, message: 'Failed' } });
    await pressButton('Search');
    server.setBehavior({ error: undefined });

    await pressButton('Retry');

    expect(getCandidates()).toHaveLength(5);
  });

  it('is not offered offline', async () => {
    const { services } = await markTwoPlaces();

    await runUntilIdle(() => services.network.setOnline(false));

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Search' })).toBeNull();
  });

  it('is not offered by a server without the capability', async () => {
    const { server, services } = await markTwoPlaces();
    server.setBehavior({ omittedCapabilities: ['site-search'] });

    await runUntilIdle(() => services.network.setOnline(false));
    await runUntilIdle(() => services.network.setOnline(true));

    expect(
      screen.getByText('This server cannot search for sites')
    ).toBeOnTheScreen();
  });
});
