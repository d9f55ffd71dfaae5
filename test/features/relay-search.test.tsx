import { screen } from '@testing-library/react-native';

import { launchApp, tapMap } from '../support/app-harness';
import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import {
  openProfile,
  pressButton,
  pressRadioOption,
} from '../support/user-actions';

const getLastRequest = ({ server }) => server.listBodies('/site-search').at(-1);

describe('Find a relay', () => {
  /** The direct link has `directDbm`, and every other one +20 dB. */
  async function openLink(directDbm, behavior) {
    const app = await launchApp();
    app.server.setBehavior({
      computeRxDbm: ({ transmitter, rxLat }) =>
        transmitter.lat === SUMMIT.lat && rxLat === MESA.lat ? directDbm : -90,
      ...behavior,
    });
    await tapMap(MESA);
    return app;
  }

  it('is not offered for a link that closes', async () => {
    await openLink(-100);

    expect(screen.queryByText('Find a relay')).toBeNull();
  });

  it.each([
    ['marginal', -105],
    ['failed', -130],
  ])('searches between the ends of a %s link', async (_, directDbm) => {
    const app = await openLink(directDbm);

    await pressButton('Find a relay');

    expect(getLastRequest(app).targets).toMatchObject([SUMMIT, MESA]);
  });

  it('draws both hops', async () => {
    const { map } = await openLink(-130);

    await pressButton('Find a relay');

    expect(map.getFeatures('search-hops-closes')).toHaveLength(2);
  });

  it('adds the relay beside the transmitter', async () => {
    const { readStoredProject } = await openLink(-130);
    await pressButton('Find a relay');

    await pressButton('Add site');

    expect(readStoredProject()).toMatchObject({
      activeSiteId: 'transmitter',
      sites: [{ position: SUMMIT }, { name: 'Relay' }],
    });
  });

  it('keeps the hop to the transmitter on the map once the relay is added', async () => {
    const { map } = await openLink(-130);
    await pressButton('Find a relay');

    await pressButton('Add site');
    await pressButton('Close');

    expect(map.getFeatures('network-closes')).toHaveLength(1);
  });

  it('leads the profile when no ordinary mast clears the ridge', async () => {
    const app = await openLink(-130, { pathClass: 'terrain' });
    await openProfile();

    await pressButton('Find a relay');

    expect(getLastRequest(app).targets).toHaveLength(2);
    expect(screen.getAllByTestId('candidate')[0]).toBeVisible();
  });

  it('is not advised on the profile of a clear path', async () => {
    await openLink(-130, { pathClass: 'los' });

    await openProfile();

    expect(screen.queryByText('A relay is the likelier fix')).toBeNull();
  });
});

describe('Find the next site', () => {
  it('sends each group of the network as one group of targets', async () => {
    const app = await launchApp({
      sites: [createNamedSite('Valley', VALLEY), createNamedSite('Mesa', MESA)],
    });
    app.server.setBehavior({
      computeRxDbm: ({ transmitter, rxLat }) =>
        [transmitter.lat, rxLat].includes(MESA.lat) ? -130 : -90,
    });
    await pressButton('Project');
    await pressRadioOption('Links');

    await pressButton('Find the next site');

    const getGroup = ({ lat }) =>
      getLastRequest(app).targets.find((target) => target.lat === lat).group;
    expect(getGroup(VALLEY)).toBe(getGroup(SUMMIT));
    expect(getGroup(MESA)).not.toBe(getGroup(SUMMIT));
  });
});
