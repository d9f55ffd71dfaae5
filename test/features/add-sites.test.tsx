import { ANTENNA_PARAMETERS } from '@/features/project/domain/antenna';
import { createDefaultValues } from '@/features/project/domain/parameter-declaration';

import {
  launchApp,
  relaunchApp,
  runUntilIdle,
  tapMap,
} from '../support/app-harness';
import { FOOT_M, MESA, VALLEY } from '../support/project-fixtures';
import {
  FULL_SITE_LIST,
  listPinNames,
  RIDGE,
  sites,
  submitName,
  tapTransmitterPin,
} from '../support/site-actions';
import {
  getButton,
  getToast,
  openSearch,
  pressButton,
} from '../support/user-actions';

function longPressMap(map, position) {
  return runUntilIdle(() => map.getProps().onLongPress(position));
}

async function startAddingSites(options) {
  const app = await launchApp(options);
  await pressButton('Project');
  await pressButton('Add sites');
  return app;
}

describe('adding a site', () => {
  it('takes one tap each, with a numbered name', async () => {
    const { readStoredProject } = await startAddingSites({
      transmitterPosition: null,
    });

    await tapMap(MESA);
    await tapMap(VALLEY);

    expect(readStoredProject().sites).toMatchObject([
      { name: 'Site 1', position: MESA },
      { name: 'Site 2', position: VALLEY },
    ]);
  });

  it('makes the first one the transmitter', async () => {
    const { readStoredTransmitter } = await startAddingSites({
      transmitterPosition: null,
    });

    await tapMap(MESA);
    await tapMap(VALLEY);

    expect(readStoredTransmitter().position).toEqual(MESA);
  });

  it('copies the station of the transmitter', async () => {
    const transmitter = { heightM: 9, powerDbm: 22 };
    const { readStoredProject } = await startAddingSites({ transmitter });

    await tapMap(MESA);

    expect(readStoredProject().sites[1].station).toMatchObject(transmitter);
  });

  it('does not copy a height above sea level', async () => {
    const transmitter = { heightM: 3500, heightRef: 'AMSL' };
    const { readStoredProject } = await startAddingSites({ transmitter });

    await tapMap(MESA);

    expect(readStoredProject().sites[1].station).toMatchObject({
      heightM: 50 * FOOT_M,
      heightRef: 'AGL',
    });
  });

  it('does not copy the azimuth of an antenna', async () => {
    const antenna = {
      ...createDefaultValues(ANTENNA_PARAMETERS),
      kind: 'dish',
      azimuthDeg: 70,
    };
    const { readStoredProject } = await startAddingSites({
      transmitter: { antenna },
    });

    await tapMap(MESA);

    expect(
      readStoredProject().sites.map(({ station }) => station.antenna)
    ).toEqual([antenna, { ...antenna, azimuthDeg: null }]);
  });

  it('adds one site for a double tap', async () => {
    const { map } = await startAddingSites({ transmitterPosition: null });

    await tapMap(MESA);
    await tapMap(MESA);

    expect(listPinNames(map)).toEqual(['Site 1']);
  });

  it('is undone from the sheet, back to the sites that existed', async () => {
    const { map } = await startAddingSites({
      sites,
      transmitterPosition: null,
    });
    await tapMap(RIDGE);

    await pressButton('Undo');

    expect(listPinNames(map)).toEqual(['Mesa', 'Valley']);
    expect(getButton('Undo')).toBeDisabled();
  });

  it('works by a long press on the ground', async () => {
    const { map } = await launchApp({ transmitterName: 'Summit' });

    await longPressMap(map, RIDGE);

    expect(listPinNames(map)).toEqual(['Summit', 'Site 2']);
    expect(getToast()).toHaveTextContent(/Added “Site 2”/);
  });

  it('works by naming the transmitter, across a relaunch', async () => {
    const { map } = await launchApp();
    await tapTransmitterPin();
    await pressButton('Name site');
    await submitName('<b>A & B</b>');

    await relaunchApp();

    expect(listPinNames(map)).toEqual(['<b>A & B</b>']);
  });

  it('takes the name of a search result', async () => {
    const { readStoredProject } = await launchApp();
    await openSearch('Pueblo');

    await pressButton('Add site');

    expect(readStoredProject().sites[1].name).toBe('Pueblo');
  });

  it('states the limit in a project of 200', async () => {
    const { map } = await launchApp({
      sites: FULL_SITE_LIST,
      transmitterPosition: null,
    });

    await longPressMap(map, RIDGE);

    expect(getToast()).toHaveTextContent(/A project holds up to 200 sites/);
    expect(listPinNames(map)).toHaveLength(200);
  });
});
