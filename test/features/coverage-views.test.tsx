import { screen, within } from '@testing-library/react-native';

import { lightPalette } from '@/core/theme/palettes';
import { durationsMs } from '@/core/theme/tokens';

import { launchApp, runUntilIdle } from '../support/app-harness';
import { launchWithCoverage, listBands } from '../support/coverage-actions';
import {
  createNamedSite,
  MESA,
  MILE_M,
  VALLEY,
} from '../support/project-fixtures';
import {
  applyParameters,
  pressButton,
  pressElement,
  pressRadioOption,
} from '../support/user-actions';

const SITES = [
  createNamedSite('Valley', VALLEY),
  createNamedSite('Mesa', MESA),
];

const getLegend = () => screen.getByTestId('legend');
const expandLegend = () => pressElement(screen.getByTestId('legend-scale'));
const listEntryNames = () =>
  screen
    .getAllByTestId('legend-entry')
    .map((entry) => within(entry).getAllByText(/./)[0].props.children);

describe('the views of the legend', () => {
  it('are not offered for one site', async () => {
    await launchWithCoverage();

    expect(screen.queryByRole('radio', { name: 'All sites' })).toBeNull();
  });

  it('show the progress of the sweeps', async () => {
    const { transport } = await launchApp({ sites: SITES });
    transport.holdResponses();

    await pressRadioOption('All sites');

    expect(screen.getByRole('progressbar')).toHaveTextContent(
      'Sweeping site 1 of 3…'
    );
  });

  it('combine sites without a transmitter', async () => {
    await launchApp({ sites: SITES, transmitterPosition: null });

    await pressRadioOption('All sites');

    expect(getLegend()).toHaveTextContent(/Best margin of 2 sites/);
  });

  it('name each site in Strongest', async () => {
    await launchApp({ sites: SITES, transmitterName: 'Summit' });

    await pressRadioOption('Strongest');

    expect(listEntryNames().sort()).toEqual(['Mesa', 'Summit', 'Valley']);
  });

  it('give the transmitter its marker’s colour in Strongest', async () => {
    const { map } = await launchApp({ sites: SITES });

    await pressRadioOption('Strongest');

    const pins = map
      .getFeatures('sites')
      .filter(({ properties }) => properties.color === lightPalette.pin);
    expect(pins).toMatchObject([{ properties: { id: 'transmitter' } }]);
  });

  it('draw one, two and three sites in Overlap', async () => {
    const { map } = await launchApp({ sites: SITES });

    await pressRadioOption('Overlap');

    expect(listBands(map)).toEqual([0, 1, 2]);
  });

  it('say how many sites have changed', async () => {
    await launchApp({ sites: SITES });
    await pressRadioOption('All sites');

    await applyParameters({ 'Transmitter: Height': '80' });

    expect(getLegend()).toHaveTextContent(/Stale.*1 site has changed/);
  });

  it('name the site that the server refused', async () => {
    const { server } = await launchWithCoverage({ sites: SITES.slice(0, 1) });
    server.setBehavior({ error: { status: 422, message: 'No terrain here.' } });

    await pressRadioOption('All sites');

    expect(getLegend()).toHaveTextContent(/Valley: No terrain here\./);
  });

  it('give the cause of several failures once', async () => {
    const { server } = await launchWithCoverage({ sites: SITES });
    server.setBehavior({ error: { status: 422, message: 'No terrain here.' } });

    await pressRadioOption('All sites');

    expect(
      within(getLegend()).getByText(
        '2 sites could not be swept. No terrain here.'
      )
    ).toBeOnTheScreen();
  });

  it('give areas that add up to the covered area', async () => {
    await launchWithCoverage({ sites: SITES });

    await pressRadioOption('Strongest');

    const [total, ...parts] = within(getLegend())
      .getAllByText(/mi²/)
      .map(({ props }) => parseFloat(props.children.replace(',', '')));
    expect(parts.reduce((sum, part) => sum + part)).toBe(total);
  });
});

describe('a site’s outline', () => {
  async function launchWithOutline() {
    const app = await launchApp({
      sites: [createNamedSite('Mesa', MESA, { rangeM: 5 * MILE_M })],
    });
    await pressButton('Project');
    await pressButton('Show the coverage outline of Mesa');
    return app;
  }

  it('is swept and drawn', async () => {
    const { map } = await launchWithOutline();

    expect(map.getFeatures('site-outlines')).toHaveLength(1);
  });

  it('is listed in the legend with its range', async () => {
    await launchWithOutline();

    await pressButton('Close');

    expect(screen.getByTestId('legend-entry')).toHaveTextContent(
      /^Mesa.* mi² within 5(\.0+)? mi$/
    );
  });

  it('gives its colour to the site’s pin', async () => {
    const { map } = await launchWithOutline();

    const pin = map
      .getFeatures('sites')
      .find(({ properties }) => properties.id === 'Mesa');
    expect(pin.properties.color).toBe(
      map.getFeatures('site-outlines')[0].properties.color
    );
  });

  it('is framed again when the sheet closes', async () => {
    const { map } = await launchWithOutline();
    await runUntilIdle(() =>
      jest.advanceTimersByTime(durationsMs.shapeDecoding)
    );

    await pressButton('Close');
    await runUntilIdle(() => jest.advanceTimersByTime(durationsMs.fade));

    expect(map.fitBounds).toHaveBeenCalledTimes(2);
  });

  it('is removed by a second press', async () => {
    const { map } = await launchWithOutline();

    await pressButton('Hide the coverage outline of Mesa');

    expect(map.getFeatures('site-outlines')).toEqual([]);
  });
});

describe('the direction', () => {
  // The sweep peaks at −88 dBm, a margin of 22 dB: band 4.
  const launchWithTalkBack = (changes) =>
    launchWithCoverage({
      transmitter: { powerDbm: 40, sensitivityDbm: -110, ...changes },
      receiver: { powerDbm: 30 },
      behavior: { rxDbm: -88 },
    });

  it('is not offered for a mobile station that only receives', async () => {
    await launchWithCoverage();

    await expandLegend();

    expect(screen.queryByRole('radio', { name: 'Talk-back' })).toBeNull();
  });

  it.each([
    ['Talk-out', -110, 4],
    ['Talk-back', -110, 2],
    ['Weaker', -110, 2],
    ['Talk-back', -130, 6],
    ['Weaker', -130, 4],
  ])(
    '%s with a site that hears %d dBm peaks in band %d',
    async (name, sensitivityDbm, expected) => {
      const { map } = await launchWithTalkBack({ sensitivityDbm });
      await expandLegend();

      await pressRadioOption(name);

      expect(listBands(map).at(-1)).toBe(expected);
    }
  );

  it('changes without a new sweep', async () => {
    const { server } = await launchWithTalkBack();
    await expandLegend();

    await pressRadioOption('Talk-back');

    expect(server.listBodies('/coverage')).toHaveLength(1);
  });
});

describe('the legend’s notes', () => {
  it('say that there are further warnings, and list them when expanded', async () => {
    await launchWithCoverage({ behavior: { warnings: ['First.', 'Second.'] } });
    expect(getLegend()).toHaveTextContent(/1 of 2: First\.$/);

    await expandLegend();

    expect(getLegend()).toHaveTextContent(/First\.Second\./);
  });

  it('give the reliability of the outline', async () => {
    await launchWithCoverage({ propagation: { reliabilityPercent: 90 } });

    expect(getLegend()).toHaveTextContent(/90 % reliability/);
  });

  it('explain the hatch over missing terrain', async () => {
    const { map } = await launchWithCoverage({
      behavior: { hasMissingTerrain: true },
    });

    expect(map.getFeatures('missing-terrain')).toHaveLength(1);
    expect(screen.getByText('No terrain data')).toBeOnTheScreen();
  });

  it('do not repeat the hatch’s key as a warning until expanded', async () => {
    await launchWithCoverage({ behavior: { hasMissingTerrain: true } });

    expect(getLegend()).toHaveTextContent(/No terrain data$/);
  });

  it('say that a sea-level receiver is below the ground', async () => {
    const raster = {
      south: 37,
      west: -106,
      cellSizeDeg: { lat: 1, lon: 1 },
      rowCount: 1,
      columnCount: 1,
      rxDbm: [null],
    };
    const outline = { type: 'MultiPolygon', coordinates: [] };

    await launchWithCoverage({
      receiver: { heightRef: 'AMSL' },
      behavior: {
        rawBody: JSON.stringify({
          id: 'sweep',
          rangeRingM: 24_140,
          outline,
          raster,
        }),
      },
    });

    expect(getLegend()).toHaveTextContent(/below the ground everywhere/);
  });
});

it('labels the absolute scale from below a sensitivity of −139 dBm', async () => {
  await launchWithCoverage({
    receiver: { sensitivityDbm: -139 },
    settings: { heatMode: 'absolute' },
  });

  expect(getLegend()).toHaveTextContent(/−140−120−100−80−60\+ dBm/);
});

it('labels the closing margin on a stretched scale', async () => {
  await launchWithCoverage({
    behavior: { rxDbm: 0 },
    receiver: { sensitivityDbm: -160 },
  });

  expect(getLegend()).toHaveTextContent(/010305080\+ dB/);
});
