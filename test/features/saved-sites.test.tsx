import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp } from '../support/app-harness';
import {
  createRadio,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/preferences-fixtures';
import {
  getButton,
  openSearch,
  pressButton,
  pressToastAction,
  typeText,
} from '../support/user-actions';

describe('saved sites', () => {
  const MESA_SITE = {
    name: 'Mesa',
    position: MESA,
    radio: createRadio({ transmitter: { freqMHz: 915 } }),
  };
  const VALLEY_SITE = {
    name: 'Valley',
    position: VALLEY,
    radio: createRadio(),
  };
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
    const transmitter = { freqMHz: 146.52 };
    const { readStored } = await openSites({ transmitter });

    await pressButton('Save site');
    await submitName('Summit');

    expect(readStored().sites).toEqual([
      { name: 'Summit', position: SUMMIT, radio: createRadio({ transmitter }) },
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

  it('are replaced by a save under the same name', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Save site');
    await typeText('Site name', 'mesa');

    await pressButton('Replace');

    expect(readStored().sites).toEqual([
      { name: 'Mesa', position: SUMMIT, radio: createRadio() },
      VALLEY_SITE,
    ]);
  });

  it('return when a replacement is undone', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Save site');
    await typeText('Site name', 'Mesa');
    await pressButton('Replace');

    await pressToastAction('Undo');

    expect(readStored().sites).toEqual(sites);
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

  it('load their position and parameters', async () => {
    const { readStored } = await openSites({ sites });

    await pressButton('Load Mesa');

    expect(readStored()).toMatchObject({
      transmitterPosition: MESA,
      radio: MESA_SITE.radio,
    });
  });

  it('restore the previous plan when a load is undone', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Load Mesa');

    await pressToastAction('Undo');

    expect(readStored()).toMatchObject({
      transmitterPosition: SUMMIT,
      radio: createRadio(),
    });
  });

  it('are renamed', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Actions for Mesa');

    await pressButton('Rename');
    await submitName('High mesa');

    expect(readStored().sites).toEqual([
      { ...MESA_SITE, name: 'High mesa' },
      VALLEY_SITE,
    ]);
  });

  it('are deleted', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Actions for Mesa');

    await pressButton('Delete');

    expect(readStored().sites).toEqual([VALLEY_SITE]);
  });

  it('return to their index when a deletion is undone', async () => {
    const { readStored } = await openSites({ sites });
    await pressButton('Actions for Mesa');
    await pressButton('Delete');

    await pressToastAction('Undo');

    expect(readStored().sites).toEqual(sites);
  });
});
