import { screen } from '@testing-library/react-native';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { createFakeFiles, createUserFile } from '../support/fake-files';
import {
  openFile,
  openImportSheet,
  waitForReader,
} from '../support/import-actions';
import {
  createNamedSite,
  FOOT_M,
  MESA,
  VALLEY,
} from '../support/project-fixtures';
import {
  getButton,
  getToast,
  pressButton,
  pressRadioOption,
  pressToastAction,
  typeText,
} from '../support/user-actions';

const NODES_CSV = [
  'name,lat,lon,antenna',
  'Mestas,37.5831,-105.1478,30',
  'La Veta,37.505,-105.0078,20',
  'Barn,375.2,-105,30',
].join('\n');

const listNames = (items) => items.map(({ name }) => name);

async function previewNodes(options) {
  const app = await launchApp({ transmitterPosition: null, ...options });
  await openFile(app, 'nodes.csv', NODES_CSV);
  return app;
}

describe('the sources', () => {
  it('reads a file from the picker', async () => {
    const { services } = await launchApp();
    services.files.pickFile.mockResolvedValue(
      createUserFile('nodes.csv', NODES_CSV)
    );
    await openImportSheet();

    await pressButton('Choose a file');
    await waitForReader();

    expect(screen.getByText('2 sites found · 1 skipped')).toBeOnTheScreen();
  });

  it('reports a picker that fails', async () => {
    const { services } = await launchApp();
    services.files.pickFile.mockRejectedValue(new Error('No activity'));
    await openImportSheet();

    await pressButton('Choose a file');

    expect(screen.getByText(/picker could not be opened/)).toBeOnTheScreen();
  });

  it('keeps pasted text that cannot be read', async () => {
    await launchApp();
    await openImportSheet();
    await typeText('Text to import', 'the hill behind the barn');

    await pressButton('Read text');
    await waitForReader();

    expect(screen.getByText('Could not import pasted text')).toBeOnTheScreen();
    expect(screen.getByLabelText('Text to import')).toHaveDisplayValue(
      'the hill behind the barn'
    );
  });

  it('dismisses a failure when the text is edited', async () => {
    await launchApp();
    await openImportSheet();
    await typeText('Text to import', 'the hill');
    await pressButton('Read text');
    await waitForReader();

    await typeText('Text to import', 'the hill 37.5');

    expect(screen.queryByText('Could not import pasted text')).toBeNull();
  });

  it('previews the file that launched the app', async () => {
    const files = createFakeFiles(createUserFile('nodes.csv', NODES_CSV));

    await launchApp({ services: { files } });
    await waitForReader();

    expect(screen.getByText('Import nodes.csv')).toBeOnTheScreen();
  });

  it('returns from Settings for a file that another app opens', async () => {
    const app = await launchApp();
    await pressButton('Settings');

    await openFile(app, 'nodes.csv', NODES_CSV);

    expect(getButton('Add 2 sites')).toBeOnTheScreen();
  });

  it('refuses a file of more than 20 MB', async () => {
    const app = await launchApp();

    await openFile(app, 'huge.csv', new Uint8Array(20_000_001));

    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  });

  it('ignores a file that arrives after Cancel', async () => {
    const { services } = await launchApp();
    let finishReading;
    const readBytes = () => new Promise((resolve) => (finishReading = resolve));
    await runUntilIdle(() =>
      services.files.openFile({ name: 'slow.csv', readBytes })
    );

    await pressButton('Cancel');
    await runUntilIdle(() =>
      finishReading(new TextEncoder().encode(NODES_CSV))
    );

    expect(getButton('Choose a file')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('names a skipped row with its cause', async () => {
    await previewNodes();

    expect(screen.getByText('Row 4, “Barn”')).toBeOnTheScreen();
    expect(screen.getByText(/Latitude 375.2 is not between/)).toBeOnTheScreen();
  });

  it('adds only the sites that the project lacks', async () => {
    const sites = [createNamedSite('Mestas', { lat: 37.5831, lon: -105.1478 })];
    const app = await previewNodes({ sites });
    expect(screen.getByText('Already in this project')).toBeOnTheScreen();

    await pressButton('Add 1 site');

    expect(listNames(app.readStoredWorkspace().projects[0].sites)).toEqual([
      'Mestas',
      'La Veta',
    ]);
  });

  it('stays open, and changes nothing, on a tap on the map', async () => {
    const app = await previewNodes();

    await tapMap(VALLEY);

    expect(getButton('Add 2 sites')).toBeOnTheScreen();
    expect(app.readStoredProject().sites).toEqual([]);
  });
});

describe('adding', () => {
  const readHeightsM = (app) =>
    app.readStoredProject().sites.map(({ station }) => station.heightM);

  it("reads heights without a unit in the user's", async () => {
    const app = await previewNodes();

    await pressButton('Add 2 sites');

    expect(readHeightsM(app)).toEqual([30 * FOOT_M, 20 * FOOT_M]);
  });

  it('follows the answer to a question', async () => {
    const app = await previewNodes();
    await pressRadioOption('m');
    await waitForReader();

    await pressButton('Add 2 sites');

    expect(readHeightsM(app)).toEqual([30, 20]);
  });

  it('gives each site the chosen radio', async () => {
    const radio = {
      powerDbm: 27,
      gainDbi: 5.8,
      cableLossDb: 1,
      sensitivityDbm: -130,
    };
    const app = await previewNodes({
      radios: [{ name: 'Solar node', ...radio }],
    });
    await pressButton(/^Radio/);
    await pressRadioOption(/Solar node/);

    await pressButton('Add 2 sites');

    expect(app.readStoredProject().sites).toMatchObject([
      { station: radio },
      { station: radio },
    ]);
  });

  it('is one Undo', async () => {
    const app = await previewNodes({ sites: [createNamedSite('Mesa', MESA)] });
    const workspace = app.readStoredWorkspace();
    await pressButton('Add 2 sites');
    expect(getToast()).toHaveTextContent(/Imported 2 sites/);

    await pressToastAction('Undo');

    expect(app.readStoredWorkspace()).toEqual(workspace);
  });

  it('names a new project after the file', async () => {
    const app = await previewNodes({ sites: [createNamedSite('Mesa', MESA)] });

    await pressButton('New project');

    const { projects } = app.readStoredWorkspace();
    expect(listNames(projects)).toEqual([null, 'nodes']);
    expect(listNames(projects[1].sites)).toEqual(['Mestas', 'La Veta']);
  });

  it('offers only a new project when this one has no room', async () => {
    const sites = Array.from({ length: 199 }, (_, index) =>
      createNamedSite(`Site ${index}`, MESA)
    );

    await previewNodes({ sites });

    expect(screen.getByText(/room for 1 more of its 200/)).toBeOnTheScreen();
    expect(getButton('Add 2 sites')).toBeDisabled();
  });
});
