import { screen, within } from '@testing-library/react-native';

import {
  launchApp,
  perform,
  relaunchApp,
  tapMap,
} from '../support/app-harness';
import {
  createRadio,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/preferences-fixtures';
import { startServer } from '../support/test-host';
import {
  applyParameters,
  chooseOption,
  dragTransmitter,
  getButton,
  getToast,
  pressButton,
  pressElement,
  pressToastAction,
  typeText,
} from '../support/user-actions';

const getLegend = () => screen.getByTestId('legend');

async function launchWithCoverage({ behaviour = {}, ...options } = {}) {
  const app = await launchApp(options);
  app.server.configure(behaviour);
  await pressButton('Compute coverage');
  return app;
}

describe('Compute', () => {
  it('is busy while the sweep runs', async () => {
    const { transport } = await launchApp();
    transport.holdResponses();

    await pressButton('Compute coverage');

    expect(getButton('Cancel computing')).toBeBusy();
  });

  it('cancels on a second press', async () => {
    const { transport, map } = await launchApp();
    transport.holdResponses({ ignoresAbort: true });
    await pressButton('Compute coverage');

    await pressButton('Cancel computing');
    await perform(transport.releaseResponses);

    expect(map.getFeatures('ring')).toEqual([]);
    expect(getButton('Compute coverage')).toBeEnabled();
  });

  it('fits the camera to the ring', async () => {
    const { map } = await launchWithCoverage();

    // 15 mi is 0.2171° of latitude.
    const [[bounds]] = map.fitBounds.mock.calls;
    expect(bounds.southWest.lat).toBeCloseTo(SUMMIT.lat - 0.2171, 3);
    expect(bounds.northEast.lat).toBeCloseTo(SUMMIT.lat + 0.2171, 3);
  });

  it('succeeds on the toast’s Retry after a server error', async () => {
    const { server, map } = await launchWithCoverage({
      behaviour: { error: { status: 500 } },
    });
    expect(getToast()).toHaveTextContent(/Server error, try again/);
    server.configure({});

    await pressToastAction('Retry');

    expect(map.getFeatures('ring')).toHaveLength(1);
  });

  it('leaves no result for the next launch', async () => {
    const { map } = await launchWithCoverage();

    await relaunchApp();

    expect(map.getFeatures('heat')).toEqual([]);
  });
});

describe('the legend', () => {
  it('gives the covered area', async () => {
    await launchWithCoverage();

    // The stand-in covers a disc of 11.25 mi, or 398 mi², in cells of 1.5 mi.
    const area = within(getLegend()).getByText(/mi² covered$/);
    expect(Math.abs(parseFloat(area.props.children) / 398 - 1)).toBeLessThan(
      0.05
    );
  });

  it('spans 0 to 40+ dB in margin mode', async () => {
    await launchWithCoverage();

    expect(getLegend()).toHaveTextContent(
      /Margin above −110 dBm.*010203040\+ dB/
    );
  });

  it('spans −130 to −50+ dBm in absolute mode', async () => {
    await launchWithCoverage();

    await pressButton('Heat-map mode: Margin');

    expect(getLegend()).toHaveTextContent(
      /Received power.*−130−110−90−70−50\+ dBm/
    );
  });

  it('says when nothing is covered, and the ring is drawn', async () => {
    const { map } = await launchWithCoverage({ behaviour: { rxDbm: -150 } });

    expect(getLegend()).toHaveTextContent(/Nothing covered/);
    expect(map.getFeatures('heat')).toEqual([]);
    expect(map.getFeatures('ring')).toHaveLength(1);
  });

  it('shows the server’s warnings', async () => {
    await launchWithCoverage({
      behaviour: { warnings: ['The mast is too low.'] },
    });

    expect(getLegend()).toHaveTextContent(/The mast is too low\./);
  });

  it('gives way to the link panel', async () => {
    await launchWithCoverage();

    await tapMap(VALLEY);

    expect(screen.queryByTestId('legend')).toBeNull();
  });
});

describe('the heat map', () => {
  it('shows power below the sensitivity only in absolute mode', async () => {
    const { map } = await launchWithCoverage({ behaviour: { rxDbm: -115 } });
    expect(map.getFeatures('heat')).toEqual([]);

    await pressButton('Heat-map mode: Margin');

    expect(
      map.getFeatures('heat').map(({ properties }) => properties.band)
    ).toEqual([0, 1]);
  });

  it('stays visible offline', async () => {
    const { map, services } = await launchWithCoverage();

    await perform(() => services.network.setOnline(false));

    expect(map.getFeatures('heat')).not.toEqual([]);
  });
});

describe('coverage', () => {
  it('stays current when only the power unit changes', async () => {
    await launchWithCoverage();

    await pressButton('Parameters');
    await chooseOption('dBW');
    await pressButton('Apply');

    expect(getLegend()).not.toHaveTextContent(/Stale/);
  });

  it('becomes stale on another server', async () => {
    await launchWithCoverage();
    const otherServer = await startServer();

    await pressButton('Settings');
    await typeText('Server URL', otherServer.url);
    await pressButton('Back');

    expect(getLegend()).toHaveTextContent(/Stale/);
  });

  it('becomes current again when the change is reverted', async () => {
    await launchWithCoverage();
    await applyParameters({ 'Transmitter: Height': '80' });

    await applyParameters({ 'Transmitter: Height': '50' });

    expect(getLegend()).not.toHaveTextContent(/Stale/);
  });

  it('becomes current again after a recompute', async () => {
    await launchWithCoverage();
    await applyParameters({ 'Transmitter: Height': '80' });

    await pressButton('Recompute');

    expect(getLegend()).not.toHaveTextContent(/Stale/);
  });

  it('arrives stale when a parameter changed during the sweep', async () => {
    const { transport } = await launchApp();
    transport.holdResponses();
    await pressButton('Compute coverage');
    await applyParameters({ 'Transmitter: Height': '80' });

    await perform(transport.releaseResponses);

    expect(getLegend()).toHaveTextContent(/Stale/);
  });
});

describe('comparisons', () => {
  const getRows = () => screen.queryAllByTestId('comparison-row');

  /** Computes and keeps `count` sweeps. */
  async function launchWithComparisons(count, options) {
    const app = await launchWithCoverage(options);
    await pressElement(screen.getByTestId('legend-scale'));
    await pressButton('Keep to compare');
    for (let keptCount = 1; keptCount < count; keptCount++) {
      await pressButton('Compute coverage');
      await pressButton('Keep to compare');
    }
    return app;
  }

  it('stay on the map, labelled, while the next site is computed', async () => {
    const { map } = await launchWithComparisons(1);
    const outline = map.getFeatures('outline');
    map.getPositionAt.mockResolvedValue(MESA);

    await dragTransmitter(30, 30);
    await pressButton('Compute coverage');

    expect(map.getFeatures('comparison-1')).toEqual(outline);
    expect(map.getMarkerPosition('comparison-1')).toEqual(SUMMIT);
  });

  it('are listed with the site’s name and covered area', async () => {
    await launchWithComparisons(1, {
      sites: [{ name: 'Summit', position: SUMMIT, radio: createRadio() }],
    });

    expect(getRows()[0]).toHaveTextContent(/^Summit\d{3} mi²$/);
  });

  it('take one sweep only once', async () => {
    await launchWithComparisons(1);

    expect(getButton('Keep to compare')).toBeDisabled();
  });

  it('are limited to three', async () => {
    await launchWithComparisons(4);

    expect(getRows()).toHaveLength(3);
    expect(getToast()).toHaveTextContent(/Up to three/);
  });

  it('leave the map when removed', async () => {
    const { map } = await launchWithComparisons(1);

    await pressButton('Remove Site 1');

    expect(map.getFeatures('comparison-1')).toEqual([]);
  });

  it('return in their own colour on Undo', async () => {
    const { map } = await launchWithComparisons(2);
    await pressButton('Remove Site 1');
    await pressButton('Remove Site 2');

    await pressToastAction('Undo');

    expect(map.getFeatures('comparison-2')).toHaveLength(1);
  });

  it('go with a second Clear', async () => {
    await launchWithComparisons(1);
    await pressButton('Clear');
    expect(getRows()).toHaveLength(1);

    await pressButton('Clear');

    expect(getRows()).toHaveLength(0);
  });
});
