import { screen } from '@testing-library/react-native';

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
  dragProfileCursor,
  getButton,
  openProfile,
  pressButton,
  pressElement,
  pressRadioOption,
  readFigure,
  selectPickerOption,
  typeText,
} from '../support/user-actions';

const GREEN = '#14803C';
const AMBER = '#F5A200';
const RECEIVER = { sensitivityDbm: -95 };

test('1. the first tap places the transmitter and enables Compute', async () => {
  const { map } = await launchApp({ isFreshInstall: true });
  expect(getButton('Compute coverage')).toBeDisabled();

  await tapMap(SUMMIT);

  expect(screen.getByLabelText('Transmitter pin')).toBeOnTheScreen();
  expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  expect(getButton('Compute coverage')).toBeEnabled();
});

test('2. 10 W reads 40 after a switch to dBm', async () => {
  await launchApp();
  await pressButton('Parameters');
  await typeText('Transmitter: Power', '10');

  await pressRadioOption('dBm');

  expect(screen.getByLabelText('Transmitter: Power')).toHaveDisplayValue('40');
});

test('3. a sweep draws the outline, heat map and ring in the chosen colours', async () => {
  const { map } = await launchApp({
    settings: {
      outlineColor: '#112233',
      heatLowColor: '#FFEE00',
      heatHighColor: '#CC0066',
    },
  });

  await pressButton('Compute coverage');

  expect(map.getFeatures('outline')).toHaveLength(1);
  expect(map.getFeatures('heat')).toHaveLength(9);
  expect(map.getFeatures('ring')).toHaveLength(1);
  expect(map.getLayer('outline-line').color).toBe('#112233');
  expect(map.getLayer('ring-line').color).toBe('#112233');
  const [, , ...bandColorPairs] = map.getLayer('heat-fill').color;
  expect(bandColorPairs.slice(0, 2)).toEqual([0, '#FFEE00']);
  expect(bandColorPairs.slice(16, 18)).toEqual([8, '#CC0066']);
});

test('4. −80 dBm against −95 dBm closes with 15 dB and a green line', async () => {
  const { server, map } = await launchApp({ receiver: RECEIVER });
  server.setBehavior({ rxDbm: -80 });

  await tapMap(VALLEY);

  expect(screen.getByText('LINK CLOSES')).toBeOnTheScreen();
  expect(screen.getByLabelText('Margin: +15.0 dB')).toBeOnTheScreen();
  expect(map.getFeatures('link')).toHaveLength(1);
  expect(map.getLayer('link-line').color).toBe(GREEN);
});

test('5. −90 dBm against −95 dBm is marginal with an amber line', async () => {
  const { server, map } = await launchApp({ receiver: RECEIVER });
  server.setBehavior({ rxDbm: -90 });

  await tapMap(VALLEY);

  expect(screen.getByText('MARGINAL LINK')).toBeOnTheScreen();
  expect(map.getLayer('link-line').color).toBe(AMBER);
});

test('6. −100 dBm fails despite a clear line of sight', async () => {
  const { server } = await launchApp({ receiver: RECEIVER });
  server.setBehavior({ rxDbm: -100, pathClass: 'los' });

  await tapMap(VALLEY);

  expect(screen.getByText('LINK FAILS')).toBeOnTheScreen();
  expect(screen.getByText('Clear line of sight')).toBeOnTheScreen();
});

test('7. the readout at mid-path has a Fresnel radius within 1 % of the formula', async () => {
  await launchApp();
  await tapMap(VALLEY);
  await openProfile();

  await dragProfileCursor(0.2, 0.5);

  // At mid-path the stand-in's ray is 20 m above, and its valley 150 m below,
  // 2,000 m less a bulge of 1.82 m.
  expect(screen.getByLabelText('Distance: 3.5 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Terrain: 6,064 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Line of sight: 6,621 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Clearance: +558 ft')).toBeOnTheScreen();
  const halfPathM = 11_119.5 / 2;
  const expectedFt = Math.sqrt(((299.792458 / 450) * halfPathM) / 2) / 0.3048;
  const relativeError = readFigure('Fresnel radius') / expectedFt - 1;
  expect(Math.abs(relativeError)).toBeLessThan(0.01);
});

test('8. Hata shows the area type and no rain option', async () => {
  await launchApp({ propagation: { model: 'basic' } });
  await pressButton('Parameters');
  expect(screen.queryByText('Area type')).toBeNull();

  await selectPickerOption('Model', 'Hata');

  expect(getButton('Area type')).toBeOnTheScreen();
  expect(screen.queryByText('Rain rate')).toBeNull();
});

test('9. airplane mode disables Compute and shows the banner', async () => {
  const { services } = await launchApp();

  await runUntilIdle(() => services.network.setOnline(false));

  expect(getButton('Compute coverage')).toBeDisabled();
  expect(screen.getByTestId('connection-banner')).toHaveTextContent(/offline/);
});

test('10. a relaunch restores every field and the transmitter', async () => {
  const textsByLabel = {
    'Transmitter: Height': '9000',
    'Transmitter: Frequency': '5800',
    'Transmitter: Power': '27',
    'Transmitter: Antenna gain': '23',
    'Transmitter: Cable loss': '1.5',
    'Transmitter: Sweep range': '30',
    'Receiver: Altitude': '8500',
    'Receiver: Antenna gain': '19',
    'Receiver: Cable loss': '0.5',
    'Receiver: Sensitivity': '−82',
    'Propagation: Rain rate': '42',
  };
  const { map } = await launchApp({ isFreshInstall: true });
  await tapMap(SUMMIT);
  await pressButton('Parameters');
  await selectPickerOption('Model', 'ITU-R P.530');
  await pressRadioOption('dBm');
  await pressRadioOption('Horizontal');
  for (const option of screen.getAllByRole('radio', { name: 'Sea level' }))
    await pressElement(option);
  for (const [label, text] of Object.entries(textsByLabel))
    await typeText(label, text);
  await pressButton('Apply');

  await relaunchApp();

  expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  await pressButton('Parameters');
  for (const [label, text] of Object.entries(textsByLabel))
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(getButton('Model')).toHaveTextContent(/ITU-R P\.530/);
  expect(screen.getByRole('radio', { name: 'dBm' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Horizontal' })).toBeChecked();
  expect(
    screen.getAllByRole('radio', { name: 'Sea level', checked: true })
  ).toHaveLength(2);
});

test('11. a custom server passes the test and receives the requests', async () => {
  const { server: builtInServer } = await launchApp();
  const customServer = await startServer();
  await pressButton('Settings');
  await typeText('Server URL', customServer.url);

  await pressButton('Test connection');
  expect(screen.getByText('Connected · 1.0.0-stand-in')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Compute coverage');

  expect(customServer.listBodies('/coverage')).toHaveLength(1);
  expect(builtInServer.listBodies('/coverage')).toHaveLength(0);
});

test('12. a new frequency dims the coverage and marks it stale', async () => {
  const { map } = await launchApp();
  await pressButton('Compute coverage');
  const currentOpacity = map.getLayer('heat-fill').opacity;
  expect(screen.queryByText('Stale')).toBeNull();

  await applyParameters({ 'Transmitter: Frequency': '900' });

  expect(screen.getByText('Stale')).toBeOnTheScreen();
  expect(map.getFeatures('heat')).not.toHaveLength(0);
  expect(map.getLayer('heat-fill').opacity).toBeLessThan(currentOpacity);
});
