import { screen, within } from '@testing-library/react-native';

import { ANTENNA_PARAMETERS } from '@/features/project/domain/antenna';
import { createDefaultValues } from '@/features/project/domain/parameter-declaration';

import {
  hideAndroidKeyboard,
  showAndroidKeyboard,
} from '../device/support/component-harness';
import {
  launchApp,
  relaunchApp,
  runUntilIdle,
  tapMap,
} from '../support/app-harness';
import { createUserFile } from '../support/fake-files';
import { createMsiText } from '../support/pattern-files';
import { createNamedSite, SUMMIT, VALLEY } from '../support/project-fixtures';
import {
  dragPin,
  pressButton,
  pressRadioOption,
  selectPickerOption,
  typeText,
} from '../support/user-actions';

const SECTOR = {
  ...createDefaultValues(ANTENNA_PARAMETERS),
  kind: 'sector',
  azimuthDeg: 90,
};

async function openEditor(kind, options) {
  const app = await launchApp(options);
  await pressButton('Parameters');
  await pressButton(/^Transmitter: Antenna pattern/);
  await pressRadioOption(kind);
  return app;
}

/** Applies the editor and the form under it, and returns the transmitter of the next sweep. */
async function applyAndSweep({ server }) {
  await pressButton('Apply');
  await pressButton('Apply');
  await pressButton('Compute coverage');
  return server.listBodies('/coverage')[0].transmitter;
}

describe('the antenna editor', () => {
  afterEach(hideAndroidKeyboard);

  it('sends a sector as typed', async () => {
    const app = await openEditor('Sector');
    await typeText('Antenna: Gain', '16');
    await typeText('Antenna: Azimuth, true', '135');
    await typeText('Antenna: Downtilt', '4');

    expect(await applyAndSweep(app)).toMatchObject({
      txGainDbi: 16,
      antenna: {
        kind: 'sector',
        azimuthDeg: 135,
        downtiltDeg: 4,
        horizontalBeamwidthDeg: 90,
      },
    });
  });

  it('redraws the plot while the user types', async () => {
    await openEditor('Sector');
    const getPlot = () => screen.getAllByTestId('pattern-plot')[0].props.d;
    const initialPlot = getPlot();

    await typeText('Antenna: Horizontal beamwidth', '30');

    expect(getPlot()).not.toBe(initialPlot);
  });

  it('keeps the plots out of the scrolling fields while the keyboard is open', async () => {
    await openEditor('Sector');

    await showAndroidKeyboard(300);

    const fields = within(screen.getByTestId('antenna-form'));
    expect(screen.getAllByTestId('pattern-plot')).toHaveLength(2);
    expect(fields.queryByTestId('pattern-plot')).toBeNull();
  });

  it('does not point a dish north after a look at Sector', async () => {
    const app = await openEditor('Sector');

    await pressRadioOption('Dish');

    expect((await applyAndSweep(app)).antenna.azimuthDeg).toBeUndefined();
  });

  it('keeps a typed azimuth for another kind', async () => {
    const app = await openEditor('Sector');
    await typeText('Antenna: Azimuth, true', '135');

    await pressRadioOption('Dish');

    expect((await applyAndSweep(app)).antenna.azimuthDeg).toBe(135);
  });

  it('derives the beamwidth of an omni from its gain', async () => {
    await openEditor('Omni');

    await typeText('Antenna: Gain', '10');

    // ITU-R F.1336: 107.6° · 10^(−0.1 · 10).
    expect(screen.getByText('10.8°')).toBeOnTheScreen();
  });

  it('aims a dish at another site in both planes', async () => {
    const app = await openEditor('Dish', {
      sites: [createNamedSite('Valley', VALLEY)],
    });

    await selectPickerOption('Aim at', 'Valley');

    // The stand-in's far antenna is 20 m lower at 11.1 km, which with the bulge is 0.14° down.
    expect((await applyAndSweep(app)).antenna).toMatchObject({
      azimuthDeg: 0,
      downtiltDeg: 0.14,
    });
  });

  it('says when it could not set the tilt', async () => {
    const { server } = await openEditor('Dish', {
      sites: [createNamedSite('Valley', VALLEY)],
    });
    server.setBehavior({ error: { status: 500 } });

    await selectPickerOption('Aim at', 'Valley');

    expect(screen.getByText(/The tilt is not/)).toBeOnTheScreen();
  });

  it('takes the pattern and the gain in dBi from a file', async () => {
    const app = await openEditor('File');
    app.services.files.pickFile.mockResolvedValue(
      createUserFile('panel.msi', createMsiText())
    );

    await pressButton('Choose a file');

    expect(await applyAndSweep(app)).toMatchObject({
      txGainDbi: 17.15,
      antenna: { kind: 'table' },
    });
  });

  it('names the cause for a file that is no pattern', async () => {
    const { services } = await openEditor('File');
    services.files.pickFile.mockResolvedValue(
      createUserFile('notes.txt', 'Call the landowner')
    );

    await pressButton('Choose a file');

    expect(
      screen.getByText(/not an MSI Planet or Radio Mobile/)
    ).toBeOnTheScreen();
  });
});

it('turns the azimuth to where its handle is dropped on the map', async () => {
  const { map, readStoredTransmitter } = await launchApp({
    transmitter: { antenna: SECTOR },
  });
  await runUntilIdle(() =>
    map.getProps().onViewportChange({ center: SUMMIT, zoom: 10 })
  );
  map.getPositionAt.mockResolvedValue({ ...SUMMIT, lat: 37.4 });

  await dragPin('azimuth-drag', 0, 50);

  expect(readStoredTransmitter().station.antenna.azimuthDeg).toBe(180);
});

it('says that a server without antennas left the pattern out', async () => {
  const { server } = await launchApp({ transmitter: { antenna: SECTOR } });
  server.setBehavior({ omittedCapabilities: ['antenna'] });
  await relaunchApp();

  await tapMap(VALLEY);

  expect(server.listBodies('/link')[0].transmitter.antenna).toBeUndefined();
  expect(screen.getByText(/leaves out antenna patterns/)).toBeOnTheScreen();
});
