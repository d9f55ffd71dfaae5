import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { VALLEY } from '../support/project-fixtures';
import { startServer } from '../support/test-host';
import {
  getButton,
  getToast,
  pressButton,
  pressRadioOption,
  typeText,
} from '../support/user-actions';

async function openSettings(options) {
  const app = await launchApp(options);
  await pressButton('Settings');
  return app;
}

describe('the server URL', () => {
  it('starts as the built-in one', async () => {
    const { server } = await openSettings();

    expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(server.url);
  });

  it('is rejected without http or https', async () => {
    const { readStoredSettings } = await openSettings();
    await typeText('Server URL', 'ftp://127.0.0.1');

    fireEvent(screen.getByLabelText('Server URL'), 'blur');

    expect(
      screen.getByText('Start the address with https:// or http://.')
    ).toBeOnTheScreen();
    expect(readStoredSettings().serverUrl).toBeNull();
  });

  it('is completed and tested in one tap when it lacks its scheme', async () => {
    const { url } = await startServer();
    const { readStoredSettings } = await openSettings();
    await typeText('Server URL', url.replace('http://', ''));
    await pressButton('Test connection');

    await pressButton(`Use ${url}`);

    expect(readStoredSettings().serverUrl).toBe(url);
    expect(screen.getByText(/^Connected/)).toBeOnTheScreen();
  });

  it('that does not answer is reported once, without a toast', async () => {
    const { transport } = await openSettings();
    transport.setReachable(false);

    await pressButton('Test connection');

    expect(screen.getAllByText(/^Server unreachable/)).toHaveLength(1);
  });

  it('is not dropped silently when it is invalid on leaving', async () => {
    await openSettings();
    await typeText('Server URL', 'myhost:8080');

    await pressButton('Back');

    expect(getToast()).toHaveTextContent(/The server address was not changed/);
  });

  it('is reset to the built-in one', async () => {
    const { url: serverUrl } = await startServer();
    const { server, readStoredSettings } = await openSettings({
      settings: { serverUrl },
    });

    await pressButton('Reset to default');

    expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(server.url);
    expect(readStoredSettings().serverUrl).toBeNull();
  });
});

describe('Test connection', () => {
  it.each([
    ['a 5xx', { error: { status: 500 } }, 'Server error, try again'],
    ['a web page', { rawBody: '<html></html>' }, /not a propagation server/],
  ])('reports %s', async (_, behavior, expectedText) => {
    const { server } = await openSettings();
    server.setBehavior(behavior);

    await pressButton('Test connection');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('times out after exactly 10 s', async () => {
    const timeoutText = 'The server did not answer within 10 seconds.';
    const { transport } = await openSettings();
    transport.holdResponses();
    await pressButton('Test connection');

    await runUntilIdle(() => jest.advanceTimersByTime(9999));
    expect(screen.queryByText(timeoutText)).toBeNull();
    await runUntilIdle(() => jest.advanceTimersByTime(1));

    expect(screen.getByText(timeoutText)).toBeOnTheScreen();
  });

  it('drops its outcome when the URL is edited meanwhile', async () => {
    const { transport } = await openSettings();
    transport.holdResponses();
    await pressButton('Test connection');

    await typeText('Server URL', 'http://');
    await runUntilIdle(transport.releaseResponses);

    expect(screen.queryByText(/^Connected/)).toBeNull();
  });
});

describe('colours', () => {
  it('update the ramp at once', async () => {
    await openSettings();
    await pressButton('Strong signal');

    await pressRadioOption('Yellow');

    expect(screen.getAllByTestId('heat-band').at(-1)).toHaveStyle({
      backgroundColor: '#FDE047',
    });
  });

  it('recolour the outline on the map', async () => {
    const { map } = await openSettings();
    await pressButton('Coverage outline');

    await pressRadioOption('Pink');

    expect(map.getLayer('outline-line').color).toBe('#E0339B');
  });

  it('are reset to the defaults', async () => {
    const { readStoredSettings } = await openSettings({
      settings: { heatLowColor: '#000000' },
    });

    await pressButton('Reset colours');

    expect(readStoredSettings().heatLowColor).toBe('#3DD6F5');
  });
});

describe('default units', () => {
  it('show lengths in metres and kilometres', async () => {
    await openSettings();
    await pressRadioOption('m · km');
    await pressButton('Back');

    await tapMap(VALLEY);

    expect(screen.getByText(/· 11\.1 km/)).toBeOnTheScreen();
  });

  it('leave stored lengths unchanged', async () => {
    const { readStoredTransmitter } = await openSettings();
    await pressRadioOption('m · km');
    await pressButton('Back');

    await pressButton('Parameters');
    await pressButton('Apply');

    expect(readStoredTransmitter()).toMatchObject({
      station: { heightM: 15.24 },
      rangeM: 24_140.16,
    });
  });

  it('show the power in the chosen unit', async () => {
    await openSettings();

    await pressRadioOption('dBm');
    await pressButton('Back');

    expect(
      getButton(/^Edit parameters: 450 MHz, 36\.99 dBm/)
    ).toBeOnTheScreen();
  });

  it('do not drift the power when switched back and forth', async () => {
    await openSettings();

    for (const unit of ['dBm', 'dBW', 'W']) await pressRadioOption(unit);

    await pressButton('Back');

    expect(getButton(/^Edit parameters: 450 MHz, 5 W/)).toBeOnTheScreen();
  });
});

describe('about', () => {
  it('notes that results are estimates', async () => {
    await openSettings();

    expect(
      screen.getByText(/planning estimates, not guarantees/)
    ).toBeOnTheScreen();
  });

  it('leads to privacy and credits', async () => {
    await openSettings();

    await pressButton('Privacy and data credits');

    expect(screen.getByText(/never asks for your location/)).toBeOnTheScreen();
    expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  });
});
