import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp, runUntilIdle } from '../support/app-harness';
import { createNamedSite, MESA } from '../support/project-fixtures';
import {
  getButton,
  pressButton,
  pressElement,
  pressToastAction,
  selectPickerOption,
  typeText,
} from '../support/user-actions';

async function openSheet(options) {
  const app = await launchApp(options);
  await pressButton('Parameters');
  return app;
}

describe('surroundings and reliability', () => {
  it('are sent as chosen', async () => {
    const { server } = await openSheet();
    await selectPickerOption(/^Transmitter: Surroundings/, 'Open');
    await selectPickerOption(/^Receiver: Surroundings/, 'Dense');
    await selectPickerOption('Reliability', '90 %');
    await pressButton('Apply');

    await pressButton('Compute coverage');

    expect(server.listBodies('/coverage')[0]).toMatchObject({
      transmitter: { surroundings: 'open' },
      receiver: { surroundings: 'dense' },
      reliabilityPercent: 90,
    });
  });

  it('are not offered by a server that lacks them', async () => {
    const { server } = await launchApp();
    server.setBehavior({ capabilities: [] });
    await relaunchApp();

    await pressButton('Parameters');

    expect(screen.queryByText(/^(Surroundings|Reliability)$/)).toBeNull();
  });

  it('can be edited offline', async () => {
    const { services } = await launchApp();
    await runUntilIdle(() => services.network.setOnline(false));
    await relaunchApp();

    await pressButton('Parameters');

    expect(getButton('Reliability')).toBeOnTheScreen();
  });
});

describe('the radio of one end', () => {
  const MY_RADIO = {
    name: 'Scanner',
    powerDbm: null,
    gainDbi: 1,
    cableLossDb: 0,
    sensitivityDbm: -118,
  };

  it('is filled from a preset, and leaves the other end alone', async () => {
    const { readStoredProject, readStoredTransmitter } = await openSheet();
    await selectPickerOption(/^Receiver: Radio/, 'Meshtastic LongFast');

    await pressButton('Apply');

    expect(readStoredProject().mobile).toMatchObject({
      powerDbm: 22,
      sensitivityDbm: -131,
    });
    expect(readStoredTransmitter().station.sensitivityDbm).toBe(-110);
  });

  it('is offered under its name after a save and a relaunch', async () => {
    await openSheet();
    await typeText('Transmitter: Power', '8');
    await pressButton(/^Transmitter: Radio/);
    await pressButton('Save as my radio');
    await typeText('Radio name', 'Go box');
    await pressButton('Save');
    await relaunchApp();
    await pressButton('Parameters');

    await selectPickerOption(/^Receiver: Radio/, 'Go box');

    expect(
      screen.getByLabelText('Receiver: Talk-back power')
    ).toHaveDisplayValue('8');
  });

  it('is not offered to the transmitter if it only receives', async () => {
    await openSheet({ radios: [MY_RADIO] });

    await pressButton(/^Transmitter: Radio/);

    expect(screen.queryByText('Scanner')).toBeNull();
  });

  it('returns when its deletion is undone', async () => {
    const { readStoredWorkspace } = await openSheet({ radios: [MY_RADIO] });
    await pressButton(/^Receiver: Radio/);
    await pressButton('Delete Scanner');
    expect(readStoredWorkspace().radios).toEqual([]);

    await pressToastAction('Undo');

    expect(readStoredWorkspace().radios).toEqual([MY_RADIO]);
  });
});

describe('the frequency in a project with several sites', () => {
  const sites = [createNamedSite('Mesa', MESA)];
  const selectScope = (name) =>
    pressElement(screen.getAllByRole('radio', { name })[0]);

  it('changes for this site alone when the user says so', async () => {
    const { readStoredProject, readStoredTransmitter } = await openSheet({
      sites,
    });
    await selectScope('This site');
    await typeText('Transmitter: Frequency', '146');

    await pressButton('Apply');

    expect(readStoredProject().propagation.freqMHz).toBe(450);
    expect(readStoredTransmitter().propagation.freqMHz).toBe(146);
  });

  it('returns to the project’s when the override is dropped', async () => {
    await openSheet({ sites });
    await selectScope('This site');
    await typeText('Transmitter: Frequency', '146');

    await selectScope('All sites');

    expect(screen.getByLabelText('Transmitter: Frequency')).toHaveDisplayValue(
      '450'
    );
  });
});
