import { fireEvent, screen, within } from '@testing-library/react-native';

import { launchApp, pressAndroidBack, tapMap } from '../support/app-harness';
import { MESA, VALLEY } from '../support/project-fixtures';
import {
  applyParameters,
  getButton,
  pressButton,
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
    await openSheet();

    await typeText('Transmitter: Sweep range', '250');

    expect(
      screen.getByText('Enter a range from 0.1 to 200 mi.')
    ).toBeOnTheScreen();
    expect(getButton('Apply')).toBeDisabled();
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

  it('use the decimal separator of the device', async () => {
    await openSheet({
      propagation: { freqMHz: 146.52 },
      services: {
        numberFormat: { decimalSeparator: ',', groupSeparator: '.' },
      },
    });

    expect(getField('Transmitter: Frequency')).toHaveDisplayValue('146,52');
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

  it('becomes Custom after an edit', async () => {
    await openSheet();
    await selectPickerOption('Radio preset', 'GMRS');

    await typeText('Transmitter: Power', '2');

    expect(getButton('Radio preset')).toHaveTextContent(/Custom/);
  });
});
