import { fireEvent, screen } from '@testing-library/react-native';

import { durationsMs } from '@/core/theme/tokens';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { openFile } from '../support/import-actions';
import {
  createNamedSite,
  createTestProject,
  MESA,
} from '../support/project-fixtures';
import {
  applyParameters,
  getToast,
  pressButton,
  pressRadioOption,
  pressToastAction,
  readFigure,
} from '../support/user-actions';
import {
  editFixture,
  FIXTURE_TEXT,
} from '../unit/project-file/project-file-helpers';

/** In the fixture's cell of −117.6 dBm, against a sensitivity of −130 dBm. */
const NORTH_CELL = { lat: 37.615, lon: -105.14 };

async function openFixture(options) {
  const app = await launchApp(options);
  await openFile(app, 'mesh.ridgelink.json', FIXTURE_TEXT);
  await pressButton('Open as a new project');
  return app;
}

function openFixtureWithoutServer() {
  return openFixture({ services: { builtInServerUrl: null } });
}

async function showFileRows() {
  await pressButton('Project');
  await pressButton('Share project');
}

async function shareFile({ services }, buttonName) {
  await pressButton(buttonName);
  return services.sharing.shareFile.mock.lastCall[0].content;
}

describe('sharing', () => {
  async function launchWithCoverage() {
    const app = await launchApp();
    await pressButton('Compute coverage');
    return app;
  }

  it('includes the current coverage, without the address of its server', async () => {
    const app = await launchWithCoverage();
    await showFileRows();

    const text = await shareFile(app, 'Project file');

    expect(JSON.parse(text).results.sweeps).toHaveLength(1);
    expect(text).not.toContain(app.server.url);
  });

  it('leaves the results out on request', async () => {
    const app = await launchWithCoverage();
    await showFileRows();
    fireEvent(screen.getByLabelText('Include results'), 'valueChange', false);

    expect(JSON.parse(await shareFile(app, 'Project file')).results).toBeNull();
  });

  it('leaves stale results out', async () => {
    const app = await launchWithCoverage();
    await applyParameters({ 'Transmitter: Frequency': '146' });
    await showFileRows();

    expect(JSON.parse(await shareFile(app, 'Project file')).results).toBeNull();
  });

  it('passes results from a file on unchanged', async () => {
    const app = await openFixtureWithoutServer();
    await showFileRows();

    const { results } = JSON.parse(await shareFile(app, 'Project file'));

    expect(results).toEqual(JSON.parse(FIXTURE_TEXT).results);
  });

  it('backs up every project and the saved radios', async () => {
    const app = await launchApp({
      otherProjects: [createTestProject({ id: 'other', name: 'Other' })],
      radios: JSON.parse(FIXTURE_TEXT).radios,
    });
    await showFileRows();

    const backup = JSON.parse(await shareFile(app, 'Back up all projects'));

    const { version, ...workspace } = app.readStoredWorkspace();
    expect(backup).toMatchObject(workspace);
  });

  it('shares one file for a double tap', async () => {
    const { services } = await launchApp();
    services.sharing.shareFile.mockReturnValue(new Promise(() => {}));
    await showFileRows();

    await pressButton('Project file');
    await pressButton('Project file');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a share sheet that fails', async () => {
    const app = await launchApp();
    app.services.sharing.shareFile.mockRejectedValue(new Error('Disk full'));
    await showFileRows();

    await pressButton('Project file');

    expect(getToast()).toHaveTextContent(/could not be shared/);
  });
});

describe('opening', () => {
  it('is one Undo', async () => {
    const sites = [createNamedSite('Mesa', MESA)];
    const app = await openFixture({ sites });

    await pressToastAction('Undo');

    expect(app.readStoredWorkspace()).toMatchObject({
      projects: [createTestProject({ sites })],
      radios: [],
    });
  });

  it('stores no result', async () => {
    const app = await openFixture();

    expect(JSON.stringify(app.readStoredWorkspace())).not.toMatch(
      /rxDbm|marginDb/
    );
  });

  it('names the cause of a damaged file, and changes nothing', async () => {
    const app = await launchApp();
    const workspace = app.readStoredWorkspace();
    const text = editFixture((file) => (file.projects[0].sites[0].rangeM = -1));

    await openFile(app, 'mesh.ridgelink.json', text);

    expect(screen.getByText(/sites\[0\]\.rangeM/)).toBeOnTheScreen();
    expect(app.readStoredWorkspace()).toEqual(workspace);
  });

  it('sends no request, even when the map rests on part of a sweep', async () => {
    const fetch = jest.fn(async () => Response.json({ version: '1' }));
    const { map } = await openFixture({ services: { fetch } });
    fetch.mockClear();
    const bounds = {
      southWest: { lat: 37.58, lon: -105.15 },
      northEast: { lat: 37.59, lon: -105.14 },
    };

    await runUntilIdle(() => map.getProps().onIdle(bounds));
    await runUntilIdle(() => jest.advanceTimersByTime(durationsMs.cameraRest));

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('the results of a file', () => {
  it.each([
    ['another server', openFixture],
    ['no server', openFixtureWithoutServer],
  ])('are dated and not stale with %s', async (_, openApp) => {
    await openApp();

    expect(screen.getByText(/saved (9|10) Jan 2027/)).toBeOnTheScreen();
    expect(screen.queryByText('Stale')).toBeNull();
  });

  it('become stale when a value changes', async () => {
    await openFixtureWithoutServer();

    await applyParameters({ 'Transmitter: Frequency': '146' });

    expect(screen.getByTestId('legend')).toHaveTextContent(/Stale/);
  });

  it('lose their date to a new sweep', async () => {
    await openFixture();

    await pressButton('Compute coverage');

    expect(screen.queryByText(/From the project file/)).toBeNull();
  });

  it('include the links', async () => {
    await openFixtureWithoutServer();

    await pressButton('Project');

    expect(screen.getByText(/1 of 1 link/)).toBeOnTheScreen();
  });

  it("have their links replaced by the user's server on Recompute", async () => {
    const { server } = await openFixture();
    await pressButton('Project');
    await pressRadioOption('Links');

    await pressButton('Recompute');

    expect(server.listBodies('/links')).toHaveLength(1);
    expect(screen.queryByText('From the project file')).toBeNull();
  });
});

describe('a tap on the heat map', () => {
  it('reads the cell while offline', async () => {
    const { services } = await openFixture();
    await runUntilIdle(() => services.network.setOnline(false));

    await tapMap(NORTH_CELL);

    expect(screen.getByText('Read from the map')).toBeOnTheScreen();
    expect(readFigure('Received')).toBe(-117.6);
    expect(readFigure('Margin')).toBe(12.4);
  });

  it('budgets the link while the server is available', async () => {
    const { server } = await openFixture();

    await tapMap(NORTH_CELL);

    expect(server.listBodies('/link')).not.toHaveLength(0);
    expect(screen.queryByText('Read from the map')).toBeNull();
  });
});
