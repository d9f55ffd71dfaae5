import { act, screen } from '@testing-library/react-native';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import {
  applyParameters,
  getButton,
  getToast,
  pressButton,
  pressElement,
} from '../support/user-actions';

async function launchWithResults(siteName, changes) {
  const { services } = await launchApp({
    transmitterName: siteName,
    ...changes,
  });
  await pressButton('Compute coverage');
  await tapMap(VALLEY);
  return services;
}

async function shareReport(format) {
  await pressButton('Share report');
  await pressButton(format);
}

async function shareKml({ sharing }) {
  await shareReport('KML for Google Earth');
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

    await shareReport('Text');

    expect(sharing.shareText.mock.calls).toEqual([
      [
        expect.stringMatching(
          /^Ridgelink link report: Summit to Receiver\n.+\n\nLINK CLOSES\n/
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

    await shareReport('Text');

    expect(getToast()).toHaveTextContent(
      'This could not be shared. Try again.'
    );
  });
});

describe('the link’s PDF', () => {
  it('is named after both ends', async () => {
    const { printer } = await launchWithResults('Summit');

    await shareReport('PDF report');

    expect(printer.sharePdf).toHaveBeenCalledWith(
      'Summit to Receiver.pdf',
      expect.objectContaining({ html: expect.stringContaining('LINK CLOSES') })
    );
  });

  it('starts no second export while it is being prepared', async () => {
    const { printer } = await launchWithResults();
    printer.sharePdf.mockReturnValue(new Promise(() => {}));
    await shareReport('PDF report');

    await pressButton('PDF report');

    expect(printer.sharePdf).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Preparing…')).toBeOnTheScreen();
  });

  it('is abandoned when its sheet closes', async () => {
    const { printer } = await launchWithResults();
    await pressButton('Share report');
    // Each reading of the clock ends a slice of the work.
    let nowMs = Date.now();
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => (nowMs += 100));
    await pressButton('PDF report');
    clock.mockRestore();

    await pressButton('Close');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(printer.sharePdf).not.toHaveBeenCalled();
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('says when printing fails', async () => {
    const { printer } = await launchWithResults();
    printer.sharePdf.mockRejectedValue(new Error('No WebView'));

    await shareReport('PDF report');

    expect(getToast()).toHaveTextContent(/The PDF could not be made/);
  });

  it('can be tried again after a failure', async () => {
    const { printer } = await launchWithResults();
    printer.sharePdf.mockRejectedValueOnce(new Error('No WebView'));
    await shareReport('PDF report');

    await pressButton('PDF report');

    expect(printer.sharePdf).toHaveBeenCalledTimes(2);
  });
});

describe('the project’s share sheet', () => {
  const MESH = { name: 'Mesh', sites: [createNamedSite('Mesa', MESA)] };

  async function openShareSheet() {
    await pressButton('Project');
    await pressButton('Share project');
  }

  it.each([
    ['KML for Google Earth', 'Mesh.kml'],
    ['Sites as CSV', 'Mesh sites.csv'],
    ['Links as CSV', 'Mesh links.csv'],
    ['Sites as GPX', 'Mesh sites.gpx'],
  ])('shares %s as %s', async (label, name) => {
    const { services } = await launchApp(MESH);
    await openShareSheet();

    await pressButton(label);

    expect(services.sharing.shareFile.mock.calls).toMatchObject([
      [{ name, content: expect.stringContaining('Mesa') }],
    ]);
  });

  it('computes the links for the PDF', async () => {
    const { services } = await launchApp(MESH);
    await openShareSheet();

    await pressButton('PDF report');

    expect(services.printer.sharePdf.mock.lastCall[1].html).toContain(
      '1 of 1 link works'
    );
  });

  it('offers no export of an empty project', async () => {
    await launchApp({ transmitterPosition: null });

    await openShareSheet();

    expect(
      screen.queryByRole('button', { name: /PDF|KML|CSV|GPX/ })
    ).toBeNull();
  });

  it('says which links it leaves out while offline', async () => {
    const { services } = await launchApp(MESH);
    await runUntilIdle(() => services.network.setOnline(false));
    await applyParameters({ 'Transmitter: Height': '80' });

    await openShareSheet();

    expect(
      screen.getByText('Left out: 1 link without a current budget.')
    ).toBeOnTheScreen();
  });
});

describe('the KML', () => {
  it('is shared from the legend', async () => {
    const { services } = await launchApp();
    await pressButton('Compute coverage');
    await pressElement(screen.getByTestId('legend-scale'));

    await pressButton('Share KML');

    expect(services.sharing.shareFile.mock.lastCall[0].content).toContain(
      'Covered by Transmitter'
    );
  });

  it('has the pins, link, outline and heat bands', async () => {
    const { names } = await shareKml(await launchWithResults());

    expect(names).toEqual(
      expect.arrayContaining([
        'Transmitter',
        'Receiver',
        'Transmitter to Receiver: LINK CLOSES',
        'Covered by Transmitter',
        '0 to 5 dB',
        '40+ dB',
      ])
    );
  });

  it('omits stale coverage', async () => {
    const services = await launchWithResults();
    await applyParameters({ 'Transmitter: Height': '80' });

    const { names } = await shareKml(services);

    expect(names).not.toContain('Covered by Transmitter');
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
    'has a plain file name for the project %s',
    async (name) => {
      const { file } = await shareKml(await launchWithResults(null, { name }));

      expect(file.name).toMatch(/^\w[\w &]*\.kml$/);
    }
  );
});
