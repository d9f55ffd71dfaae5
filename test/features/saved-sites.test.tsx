import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp } from '../support/app-harness';
import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import {
  getButton,
  openSearch,
  pressButton,
  pressToastAction,
  typeText,
} from '../support/user-actions';

describe('saved sites', () => {
  const MESA_SITE = createNamedSite('Mesa', MESA, {
    propagation: { freqMHz: 915 },
  });
  const VALLEY_SITE = createNamedSite('Valley', VALLEY);
  const sites = [MESA_SITE, VALLEY_SITE];

  async function openSites(options) {
    const app = await launchApp(options);
    await openSearch();
    return app;
  }

  async function submitName(name) {
    await typeText('Site name', name);
    await pressButton('Save');
  }

  it('keep the transmitter and its parameters', async () => {
    const transmitter = { heightM: 30 };
    const { readStoredProject } = await openSites({ transmitter });

    await pressButton('Save site');
    await submitName('Summit');

    expect(readStoredProject().sites).toMatchObject([
      { name: 'Summit', position: SUMMIT, station: transmitter },
    ]);
  });

  it('are listed after a relaunch, with markup in a name as text', async () => {
    await openSites();
    await pressButton('Save site');
    await submitName('<b>A & B</b>');

    await relaunchApp();
    await openSearch();

    expect(screen.getByText('<b>A & B</b>')).toBeOnTheScreen();
  });

  it('cannot be renamed to a name that is taken', async () => {
    await openSites({ sites });
    await pressButton('Actions for Valley');
    await pressButton('Rename');

    await typeText('Site name', 'mesa');

    expect(screen.getByText('Another site has this name.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('are filtered by the query', async () => {
    await launchApp({ sites });

    await openSearch('mes');

    expect(getButton('Load Mesa')).toBeOnTheScreen();
    expect(screen.queryByText('Valley')).toBeNull();
  });

  it('become the transmitter with a tap', async () => {
    const { readStoredTransmitter } = await openSites({ sites });

    await pressButton('Load Mesa');

    expect(readStoredTransmitter()).toEqual(MESA_SITE);
  });

  it('are renamed', async () => {
    const { readStoredProject } = await openSites({
      sites,
      transmitterPosition: null,
    });
    await pressButton('Actions for Mesa');

    await pressButton('Rename');
    await submitName('High mesa');

    expect(readStoredProject().sites).toEqual([
      { ...MESA_SITE, name: 'High mesa' },
      VALLEY_SITE,
    ]);
  });

  it('are deleted', async () => {
    const { readStoredProject } = await openSites({
      sites,
      transmitterPosition: null,
    });
    await pressButton('Actions for Mesa');

    await pressButton('Delete');

    expect(readStoredProject().sites).toEqual([VALLEY_SITE]);
  });

  it('lose the Undo of a deletion with the next edit', async () => {
    await openSites({ sites });
    await pressButton('Actions for Mesa');
    await pressButton('Delete');

    await pressButton('Load Valley');

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('return to their index when a deletion is undone', async () => {
    const { readStoredProject } = await openSites({
      sites,
      transmitterPosition: null,
    });
    await pressButton('Actions for Mesa');
    await pressButton('Delete');

    await pressToastAction('Undo');

    expect(readStoredProject().sites).toEqual(sites);
  });
});
