import { screen } from '@testing-library/react-native';

import { ANTENNA_PARAMETERS } from '@/features/project/domain/antenna';
import { createDefaultValues } from '@/features/project/domain/parameter-declaration';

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
  pressToastAction,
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

  it('frames the link again when it closes', async () => {
    const { map } = await openLink(-130);
    await pressButton('Find a relay');

    await pressButton('Close');

    const [{ center }] = map.showViewport.mock.lastCall;
    expect(center.lat).toBeCloseTo((SUMMIT.lat + MESA.lat) / 2, 3);
  });

  describe('between antennas with a fixed azimuth', () => {
    async function searchRelay(kind) {
      const antenna = {
        ...createDefaultValues(ANTENNA_PARAMETERS),
        kind,
        azimuthDeg: 140,
      };
      const app = await launchApp({
        transmitter: { antenna },
        receiver: { antenna },
      });
      app.server.setBehavior({ computeRxDbm: () => -105 });
      await tapMap(MESA);
      await pressButton('Find a relay');
      return app;
    }

    function listSearchedAzimuths(app) {
      const { targets, receiver } = getLastRequest(app);
      return [targets[0].receiver, receiver].map(
        ({ antenna }) => antenna.azimuthDeg
      );
    }

    function listStoredAzimuths({ readStoredProject }) {
      const { sites, mobile } = readStoredProject();
      return [sites[0].station, mobile].map(
        ({ antenna }) => antenna.azimuthDeg
      );
    }

    it('aims dishes at each candidate', async () => {
      const app = await searchRelay('dish');

      expect(listSearchedAzimuths(app)).toEqual([undefined, undefined]);
    });

    it('leaves sectors as they are', async () => {
      const app = await searchRelay('sector');

      expect(listSearchedAzimuths(app)).toEqual([140, 140]);
    });

    it('aims the dishes at the relay that is added', async () => {
      const app = await searchRelay('dish');

      await pressButton('Add site');

      expect(listStoredAzimuths(app)).toEqual([null, null]);
    });

    it('turns them back on Undo', async () => {
      const app = await searchRelay('dish');
      await pressButton('Add site');

      await pressToastAction('Undo');

      expect(listStoredAzimuths(app)).toEqual([140, 140]);
    });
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
