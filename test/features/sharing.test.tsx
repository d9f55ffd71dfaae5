import { screen } from '@testing-library/react-native';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { SUMMIT, VALLEY } from '../support/project-fixtures';
import {
  applyParameters,
  getButton,
  getToast,
  pressButton,
} from '../support/user-actions';

async function launchWithResults(siteName) {
  const { services } = await launchApp({ transmitterName: siteName });
  await pressButton('Compute coverage');
  await tapMap(VALLEY);
  return services;
}

async function shareKml({ sharing }) {
  await pressButton('Share KML');
  const [file] = sharing.shareFile.mock.lastCall;
  const { features } = kml(
    new DOMParser().parseFromString(file.content, 'text/xml')
  );
  return {
    file,
    features,
    names: features.map(({ properties }) => properties.name),
  };
}

it('shares nothing until asked', async () => {
  const { sharing } = await launchWithResults();

  expect(sharing.shareText).not.toHaveBeenCalled();
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

describe('the report', () => {
  it('is the open link under its site’s name', async () => {
    const { sharing } = await launchWithResults('Summit');

    await pressButton('Share report');

    expect(sharing.shareText.mock.calls).toEqual([
      [
        expect.stringMatching(
          /^Ridgelink link report: Summit\n\nLINK CLOSES\n/
        ),
      ],
    ]);
  });

  it('is unavailable while the link is stale', async () => {
    const { network } = await launchWithResults();
    await runUntilIdle(() => network.setOnline(false));

    await applyParameters({ 'Transmitter: Height': '80' });

    expect(getButton('Share report')).toBeDisabled();
  });

  it('says when the share sheet fails', async () => {
    const { sharing } = await launchWithResults();
    sharing.shareText.mockRejectedValue(new Error('No activity'));

    await pressButton('Share report');

    expect(getToast()).toHaveTextContent(
      'The share sheet could not be opened.'
    );
  });
});

describe('the KML', () => {
  it('has the pins, link, outline and heat bands', async () => {
    const { names } = await shareKml(await launchWithResults());

    expect(names).toEqual(
      expect.arrayContaining([
        'Transmitter',
        'Receiver',
        'LINK CLOSES, margin +30.0 dB',
        'Covered area',
        '0 to 5 dB',
        '40+ dB',
      ])
    );
  });

  it('omits stale coverage', async () => {
    const services = await launchWithResults();
    await applyParameters({ 'Transmitter: Height': '80' });

    const { names } = await shareKml(services);

    expect(names).not.toContain('Covered area');
  });

  it('shows a toast when it omits stale coverage', async () => {
    const services = await launchWithResults();
    await applyParameters({ 'Transmitter: Height': '80' });

    await shareKml(services);

    expect(
      screen.getByText('Stale results are left out of the file.')
    ).toBeOnTheScreen();
  });

  it.each(['<b>A & B</b>', '../x', ']]><Placemark>'])(
    'keeps the site name %s as text',
    async (siteName) => {
      const { features } = await shareKml(await launchWithResults(siteName));

      const pin = features.find(
        ({ properties }) => properties.name === siteName
      );
      expect(pin.geometry.coordinates.slice(0, 2)).toEqual([
        SUMMIT.lon,
        SUMMIT.lat,
      ]);
    }
  );

  it.each(['<b>A & B</b>', '../x'])(
    'has a plain file name for the site %s',
    async (siteName) => {
      const { file } = await shareKml(await launchWithResults(siteName));

      expect(file.name).toMatch(/^\w[\w &]*\.kml$/);
    }
  );
});
