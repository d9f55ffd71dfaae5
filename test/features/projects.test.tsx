import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp, tapMap } from '../support/app-harness';
import {
  createNamedSite,
  createTestProject,
  MESA,
  VALLEY,
} from '../support/project-fixtures';
import {
  getButton,
  pressButton,
  pressToastAction,
  typeText,
} from '../support/user-actions';

const ALPS = createTestProject({
  id: 'alps',
  name: 'Alps',
  transmitterPosition: null,
  sites: [
    createNamedSite('North', { lat: 47, lon: 8 }),
    createNamedSite('South', { lat: 46, lon: 8 }),
  ],
});

async function openMenu(options) {
  const app = await launchApp(options);
  await pressButton('Project');
  await pressButton(/^Project menu/);
  return app;
}

describe('projects', () => {
  it('start empty under their name, and stay open after a relaunch', async () => {
    await openMenu();
    await pressButton('New project');
    await typeText('Project name', 'Huerfano mesh');
    await pressButton('Save');

    await relaunchApp();
    await pressButton('Project');

    expect(getButton('Project menu: Huerfano mesh')).toBeOnTheScreen();
    expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  });

  it('are renamed', async () => {
    const { readStoredProject } = await openMenu();

    await pressButton('Rename');
    await typeText('Project name', 'Huerfano mesh');
    await pressButton('Save');

    expect(readStoredProject().name).toBe('Huerfano mesh');
  });

  it('cannot share a name', async () => {
    await openMenu({ otherProjects: [ALPS] });
    await pressButton('Rename');

    await typeText('Project name', 'alps');

    expect(getButton('Save')).toBeDisabled();
  });

  it('are duplicated with new site IDs', async () => {
    const { readStoredProject, readStoredTransmitter } = await openMenu({
      transmitterName: 'Summit',
      sites: [createNamedSite('Mesa', MESA)],
    });

    await pressButton('Duplicate');
    await pressButton('Save');

    const { name, sites } = readStoredProject();
    expect(name).toBe('My project copy');
    expect(sites.map((site) => site.name)).toEqual(['Mesa', 'Summit']);
    expect(sites[0].id).not.toBe('Mesa');
    expect(readStoredTransmitter().name).toBe('Summit');
  });

  it('give way to another when deleted', async () => {
    const { readStoredProject } = await openMenu({ otherProjects: [ALPS] });

    await pressButton('Delete');

    expect(readStoredProject().name).toBe('Alps');
  });

  it('return whole when the deletion of the last one is undone', async () => {
    const { readStoredProject } = await openMenu({ transmitterName: 'Summit' });
    const project = readStoredProject();
    await pressButton('Delete');

    await pressToastAction('Undo');

    expect(readStoredProject()).toEqual(project);
  });

  it('bring their sites on screen on a switch', async () => {
    const { map } = await openMenu({ otherProjects: [ALPS] });

    await pressButton('Open Alps');

    const { center } = map.showViewport.mock.lastCall[0];
    expect(center.lat).toBeCloseTo(46.5, 1);
    expect(center.lon).toBeCloseTo(8);
  });

  it('show their sites at launch', async () => {
    const { map } = await launchApp({
      sites: ALPS.sites,
      transmitterPosition: null,
    });

    expect(map.getProps().initialViewport.center.lat).toBeCloseTo(46.5, 1);
  });

  it('close the open link on a switch', async () => {
    const other = createTestProject({ id: 'other', name: 'Other' });
    const { map } = await launchApp({ otherProjects: [other] });
    await tapMap(VALLEY);
    await pressButton('Project');
    await pressButton(/^Project menu/);

    await pressButton('Open Other');

    expect(map.getFeatures('link')).toEqual([]);
  });
});
