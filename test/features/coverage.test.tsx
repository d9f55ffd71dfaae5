import { fireEvent, screen, within } from '@testing-library/react-native';

import { durationsMs } from '@/core/theme/tokens';

import {
  launchApp,
  relaunchApp,
  runUntilIdle,
  tapMap,
} from '../support/app-harness';
import { SUMMIT, VALLEY } from '../support/project-fixtures';
import { startServer } from '../support/test-host';
import {
  applyParameters,
  getButton,
  getToast,
  pressButton,
  pressRadioOption,
  pressToastAction,
  typeText,
} from '../support/user-actions';

const advanceTime = (durationMs) =>
  runUntilIdle(() => jest.advanceTimersByTime(durationMs));
const getLegend = () => screen.getByTestId('legend');

async function launchWithCoverage({ behavior = {}, ...options } = {}) {
  const app = await launchApp(options);
  app.server.setBehavior(behavior);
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
    await runUntilIdle(transport.releaseResponses);

    expect(map.getFeatures('ring')).toEqual([]);
    expect(getButton('Compute coverage')).toBeEnabled();
  });

  it('fits the camera to the ring', async () => {
    const { map } = await launchWithCoverage();

    // 15 mi is 0.2171° of latitude.
    await advanceTime(durationsMs.shapeDecoding);
    const [[bounds]] = map.fitBounds.mock.calls;
    expect(bounds.southWest.lat).toBeCloseTo(SUMMIT.lat - 0.2171, 3);
    expect(bounds.northEast.lat).toBeCloseTo(SUMMIT.lat + 0.2171, 3);
  });

  it('keeps the fitted ring clear of the panels', async () => {
    const { map } = await launchApp();
    // A layout event bubbles to the panel that holds the element.
    const layOutPanel = (element, height) =>
      fireEvent(element, 'layout', {
        nativeEvent: { layout: { width: 390, height } },
      });
    layOutPanel(getButton('Map options'), 150);
    layOutPanel(getButton('Clear'), 80);

    await pressButton('Compute coverage');

    await advanceTime(durationsMs.shapeDecoding);
    const [[, padding]] = map.fitBounds.mock.calls;
    expect(padding.top).toBeGreaterThanOrEqual(150);
    expect(padding.bottom).toBeGreaterThanOrEqual(80);
  });

  it('succeeds on the toast’s Retry after a server error', async () => {
    const { server, map } = await launchWithCoverage({
      behavior: { error: { status: 500 } },
    });
    expect(getToast()).toHaveTextContent(/Server error, try again/);
    server.setBehavior({});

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
      /Margin above −110 dBm.*010 closes203040\+ dB/
    );
  });

  it('spans −130 to −50+ dBm in absolute mode', async () => {
    await launchWithCoverage();

    await pressButton('Heat-map mode: Margin');

    expect(getLegend()).toHaveTextContent(
      /Received power.*−130−110−90−70−50\+ dBm/
    );
  });

  it('says when nothing is covered', async () => {
    await launchWithCoverage({ behavior: { rxDbm: -150 } });

    expect(getLegend()).toHaveTextContent(/Nothing covered/);
  });

  it('accompanies only the ring when nothing is covered', async () => {
    const { map } = await launchWithCoverage({ behavior: { rxDbm: -150 } });

    expect(map.getFeatures('heat')).toEqual([]);
    expect(map.getFeatures('ring')).toHaveLength(1);
  });

  it('shows the server’s warnings', async () => {
    await launchWithCoverage({
      behavior: { warnings: ['The mast is too low.'] },
    });

    expect(getLegend()).toHaveTextContent(/The mast is too low\./);
  });

  it('shrinks to a slim scale while the link panel is open', async () => {
    await launchWithCoverage();

    await tapMap(VALLEY);

    expect(screen.queryByTestId('legend')).toBeNull();
    expect(screen.getByTestId('slim-legend')).toHaveTextContent('040+ dB');
  });
});

describe('the heat map', () => {
  it('shows power below the sensitivity only in absolute mode', async () => {
    const { map } = await launchWithCoverage({ behavior: { rxDbm: -115 } });
    expect(map.getFeatures('heat')).toEqual([]);

    await pressButton('Heat-map mode: Margin');

    expect(
      map.getFeatures('heat').map(({ properties }) => properties.band)
    ).toEqual([0, 1]);
  });

  it('stays visible offline', async () => {
    const { map, services } = await launchWithCoverage();

    await runUntilIdle(() => services.network.setOnline(false));

    expect(map.getFeatures('heat')).not.toEqual([]);
  });
});

describe('coverage', () => {
  it('stays current when only the power unit changes', async () => {
    await launchWithCoverage();

    await pressButton('Parameters');
    await pressRadioOption('dBW');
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

    await runUntilIdle(transport.releaseResponses);

    expect(getLegend()).toHaveTextContent(/Stale/);
  });
});
