import { fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { launchApp, pressAndroidBack, tapMap } from '../support/app-harness';
import { MESA, VALLEY } from '../support/project-fixtures';
import {
  applyParameters,
  getButton,
  pressButton,
  pressElement,
  pressRadioOption,
  selectPickerOption,
  typeText,
} from '../support/user-actions';

const getField = (label) => screen.getByLabelText(label);
const queryForm = () => screen.queryByTestId('parameters-form');

async function openSheet(options) {
  const app = await launchApp(options);
  await pressButton('Parameters');
  return app;
}

describe('Apply', () => {
  it('stores the values', async () => {
    const { readStoredProject } = await launchApp();

    await applyParameters({ 'Receiver: Sensitivity': '−95,5 dBm' });

    expect(readStoredProject().mobile.sensitivityDbm).toBe(-95.5);
  });

  it('returns to the map', async () => {
    await launchApp();

    await applyParameters({ 'Receiver: Sensitivity': '−95,5 dBm' });

    expect(queryForm()).toBeNull();
  });

  it('moves the transmitter to typed coordinates', async () => {
    const { map } = await launchApp({ isFreshInstall: true });

    await applyParameters({
      'Transmitter: Latitude': '37.4',
      'Transmitter: Longitude': '-105.1',
    });

    expect(map.getMarkerPosition('transmitter')).toEqual(MESA);
  });

  it('moves the camera to typed coordinates', async () => {
    const { map } = await launchApp({ isFreshInstall: true });

    await applyParameters({
      'Transmitter: Latitude': '37.4',
      'Transmitter: Longitude': '-105.1',
    });

    expect(map.showViewport.mock.lastCall[0].center).toEqual(MESA);
  });

  it('is blocked by an inline error', async () => {
    const { services } = await openSheet();
    await typeText('Transmitter: Sweep range', '250');

    await pressButton('Apply');

    expect(
      screen.getByText('Enter a range from 0.1 to 200 mi.')
    ).toBeOnTheScreen();
    expect(services.storage.setString).not.toHaveBeenCalled();
  });

  it('goes to the invalid field', async () => {
    await openSheet();
    await typeText('Receiver: Sensitivity', '5');
    const { focus } = TextInput.prototype;
    focus.mockClear();

    await pressButton('Apply');

    expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(
      ['Receiver: Sensitivity']
    );
  });

  it('needs a longitude once there is a latitude', async () => {
    await openSheet({ isFreshInstall: true });

    await typeText('Transmitter: Latitude', '37');

    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  });

  it('keeps the values for a transmitter that is not placed yet', async () => {
    const { readStoredTransmitter } = await launchApp({ isFreshInstall: true });
    await applyParameters({ 'Transmitter: Height': '100' });

    await tapMap(MESA);

    expect(readStoredTransmitter().station.heightM).toBe(30.48);
  });

  it('keeps no part of an invalid rain rate that another model hides', async () => {
    const { readStoredProject } = await openSheet({
      propagation: { model: 'p530', rainRateMmH: 22 },
    });
    await typeText('Propagation: Rain rate', '30');
    await typeText('Propagation: Rain rate', '300');
    await selectPickerOption('Model', 'Hata');

    await pressButton('Apply');

    expect(readStoredProject().propagation).toMatchObject({
      model: 'hata',
      rainRateMmH: 22,
    });
  });

  it('is not blocked by a frequency outside the model’s band', async () => {
    await openSheet({ propagation: { model: 'hata' } });

    await typeText('Transmitter: Frequency', '1800');

    expect(
      screen.getAllByText('Hata is made for 150 to 1,500 MHz.')
    ).not.toEqual([]);
    expect(getButton('Apply')).toBeEnabled();
  });
});

describe('leaving without Apply', () => {
  it('closes an unchanged sheet at once', async () => {
    await openSheet();

    await pressButton('Cancel');

    expect(queryForm()).toBeNull();
  });

  it('keeps typed text when the user keeps editing', async () => {
    await openSheet();
    await typeText('Transmitter: Height', '80');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(getField('Transmitter: Height')).toHaveDisplayValue('80');
  });

  it('stores nothing when the user discards', async () => {
    const { readStoredTransmitter } = await openSheet();
    await typeText('Transmitter: Height', '80');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(queryForm()).toBeNull();
    expect(readStoredTransmitter().station.heightM).toBe(15.24);
  });

  it('Android Back closes the sheet, and not the link panel under it', async () => {
    await launchApp();
    await tapMap(VALLEY);
    await pressButton('Parameters');

    await pressAndroidBack();

    expect(queryForm()).toBeNull();
    expect(screen.getByTestId('link-panel')).toBeOnTheScreen();
  });

  it('Android Back asks before it discards typed text', async () => {
    await openSheet();
    await typeText('Transmitter: Height', '80');

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('models', () => {
  const OPTION_LABELS = [
    'Polarization',
    'Ground type',
    'Clutter',
    'Area type',
    'Rain rate',
  ];

  it('are seven, each with a line on when to use it', async () => {
    await openSheet();

    await pressButton('Model');

    const options = within(screen.getByLabelText('Model')).getAllByRole(
      'radio'
    );
    expect(
      options.map((option) => within(option).getAllByText(/\w/).length)
    ).toEqual(Array(7).fill(2));
  });

  it.each([
    ['basic', ['Polarization', 'Ground type']],
    ['deygout', ['Polarization', 'Ground type']],
    ['itm', ['Polarization', 'Ground type']],
    ['p1812', ['Polarization', 'Clutter']],
    ['hata', ['Area type']],
    ['cost231', ['Area type']],
    ['p530', ['Polarization', 'Rain rate']],
  ])('%s shows only its own options', async (model, expectedLabels) => {
    await openSheet({ propagation: { model } });

    expect(OPTION_LABELS.filter((label) => screen.queryByText(label))).toEqual(
      expectedLabels
    );
  });

  it('offer one that fits the frequency, in one tap', async () => {
    await openSheet();
    await typeText('Transmitter: Frequency', '11 GHz');

    await pressElement(
      screen.getAllByRole('button', { name: 'Use ITU-R P.530' })[0]
    );

    expect(getButton('Model')).toHaveTextContent(/P\.530/);
  });

  it('set the rain rate from a rain region', async () => {
    await openSheet({ propagation: { model: 'p530' } });

    await selectPickerOption('Rain region', 'Equatorial');

    // Rain zone P of ITU-R P.837-1.
    expect(getField('Propagation: Rain rate')).toHaveDisplayValue('145');
  });

  it('send the chosen option and no other', async () => {
    const { server } = await openSheet();
    await selectPickerOption('Model', 'Hata');
    await selectPickerOption('Area type', 'Rural');
    await pressButton('Apply');

    await pressButton('Compute coverage');

    expect(server.listBodies('/coverage')[0].model).toEqual({
      model: 'hata',
      areaType: 'rural',
    });
  });
});

describe('fields', () => {
  it('that take negative numbers get the iOS keyboard with a minus key', async () => {
    await openSheet();

    for (const label of [
      'Transmitter: Latitude',
      'Transmitter: Longitude',
      'Transmitter: Antenna gain',
      'Receiver: Antenna gain',
      'Receiver: Sensitivity',
    ])
      expect(getField(label)).toHaveProp(
        'keyboardType',
        'numbers-and-punctuation'
      );
  });

  it('give the power a minus key in dBm but not in watts', async () => {
    await openSheet();
    expect(getField('Transmitter: Power')).toHaveProp(
      'keyboardType',
      'decimal-pad'
    );

    await pressRadioOption('dBm');

    expect(getField('Transmitter: Power')).toHaveProp(
      'keyboardType',
      'numbers-and-punctuation'
    );
  });

  it('convert a pasted unit on losing focus', async () => {
    await openSheet();
    await typeText('Transmitter: Frequency', '5.8 GHz');

    fireEvent(getField('Transmitter: Frequency'), 'blur');

    expect(getField('Transmitter: Frequency')).toHaveDisplayValue('5800');
  });

  it('convert their value to the unit that is chosen', async () => {
    await openSheet({ propagation: { freqMHz: 5800 } });

    await pressButton('Change the unit of Transmitter: Frequency, now MHz');
    await pressRadioOption('GHz');

    expect(getField('Transmitter: Frequency')).toHaveDisplayValue('5.8');
  });

  it('read typed text in the unit that is chosen', async () => {
    const { readStoredTransmitter } = await openSheet();
    await pressButton('Change the unit of Transmitter: Height, now ft');
    await pressRadioOption('m');
    await typeText('Transmitter: Height', '12');

    await pressButton('Apply');

    expect(readStoredTransmitter().station.heightM).toBe(12);
  });

  it('read text that was invalid again in the new unit', async () => {
    await openSheet();
    await typeText('Transmitter: Power', '-5');

    await pressRadioOption('dBm');

    expect(screen.getByText(/^−2\.0 dBm · /)).toBeOnTheScreen();
  });

  it('keep the exact power through any series of units', async () => {
    const { readStoredTransmitter } = await openSheet({
      transmitter: { powerDbm: 21.23456 },
    });
    for (const unit of ['mW', 'dBW', 'dBm', 'W']) await pressRadioOption(unit);

    await pressButton('Apply');

    expect(readStoredTransmitter().station).toMatchObject({
      powerDbm: 21.23456,
      powerUnit: null,
    });
  });

  it('keep saying how a grouping comma was read after losing focus', async () => {
    await openSheet();
    await typeText('Transmitter: Power', '2,500');

    fireEvent(getField('Transmitter: Power'), 'blur');

    expect(screen.getByText(/^Read as 2500 W/)).toBeOnTheScreen();
  });

  it('update the EIRP while typing', async () => {
    await openSheet();

    await typeText('Transmitter: Power', '10');
    await typeText('Transmitter: Antenna gain', '12');
    await typeText('Transmitter: Cable loss', '2');

    expect(screen.getByText('50.0 dBm · 100 W')).toBeOnTheScreen();
  });
});

describe('a preset', () => {
  it('fills the form', async () => {
    await openSheet();

    await selectPickerOption('Radio preset', '5.8 GHz point-to-point');

    expect(getField('Transmitter: Frequency')).toHaveDisplayValue('5800');
    expect(getButton('Radio preset')).toHaveTextContent(
      /5\.8 GHz point-to-point/
    );
  });

  it('replaces invalid text', async () => {
    await openSheet();
    await typeText('Transmitter: Frequency', 'x');

    await selectPickerOption('Radio preset', 'LoRa 915');

    expect(getField('Transmitter: Frequency')).toHaveDisplayValue('915');
  });

  it('becomes Custom after an edit', async () => {
    await openSheet();
    await selectPickerOption('Radio preset', 'GMRS');

    await typeText('Transmitter: Power', '2');

    expect(getButton('Radio preset')).toHaveTextContent(/Custom/);
  });
});
