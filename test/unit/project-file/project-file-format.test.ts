import * as fc from 'fast-check';

import { createTimeSlicer } from '@/core/helpers/time-slicer';
import { translateMessage } from '@/core/i18n/translate';
import { createWorkspace } from '@/features/project/domain/project';
import {
  isProjectFileText,
  parseProjectFile,
  serializeProjectFile,
} from '@/features/project-file/data/project-file-format';
import { addProjectFile } from '@/features/project-file/domain/add-project-file';
import { createBackupFile } from '@/features/project-file/domain/project-file';

import { arbitraryProject } from '../../support/project-arbitraries';
import { editFixture, FIXTURE_TEXT, removeIds } from './project-file-helpers';

const SAVED_AT = '2027-01-10T12:00:00.000Z';

function readCause(text) {
  return translateMessage(parseProjectFile(text)._unsafeUnwrapErr());
}

/** Scales a route towards 0, 0 until it is within the length limit. */
function shortenRoute(route) {
  const scalePosition = ({ lat, lon }) => ({
    lat: lat / 1000 + 0,
    lon: lon / 1000 + 0,
  });
  const segments = route.segments.map((points) => points.map(scalePosition));
  return { ...route, segments };
}

const arbitraryProjects = fc
  .array(arbitraryProject, { minLength: 1, maxLength: 3 })
  .map((projects) =>
    projects.map((project, index) => ({
      ...project,
      name: `Project ${index}`,
      routes: project.routes.map(shortenRoute),
    }))
  );

describe('a round trip', () => {
  async function reopenProjects(projects) {
    const workspace = { projects, openProjectId: projects[0].id, radios: [] };
    const text = await serializeProjectFile(
      createBackupFile(workspace, SAVED_AT),
      createTimeSlicer()
    );
    const file = parseProjectFile(text)._unsafeUnwrap();
    return addProjectFile(file)(createWorkspace()).projects;
  }

  it('keeps every value of every project', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryProjects, async (projects) => {
        const reopened = await reopenProjects(projects);
        expect(reopened.map(removeIds)).toEqual(projects.map(removeIds));
      }),
      { seed: 16 }
    );
  });

  it('reuses no ID', async () => {
    const listIds = (projects) =>
      JSON.stringify(projects).match(/"id":"[^"]+"/g);
    await fc.assert(
      fc.asyncProperty(arbitraryProjects, async (projects) => {
        const newIds = listIds(await reopenProjects(projects));
        expect(listIds(projects).filter((id) => newIds.includes(id))).toEqual(
          []
        );
      }),
      { seed: 16, numRuns: 20 }
    );
  });
});

describe('version 1', () => {
  it('opens whole', () => {
    const { format, version, ...fields } = JSON.parse(FIXTURE_TEXT);

    expect(parseProjectFile(FIXTURE_TEXT)._unsafeUnwrap()).toEqual(fields);
  });

  it('opens with a byte-order mark and Windows line ends', () => {
    const text = `\ufeff${FIXTURE_TEXT.replaceAll('\n', '\r\n')}`;

    expect(parseProjectFile(text)).toEqual(parseProjectFile(FIXTURE_TEXT));
  });
});

describe('a file that cannot be opened', () => {
  it('asks for an update if it is newer', () => {
    const text = editFixture((file) => (file.version = 2));

    expect(readCause(text)).toMatch(/newer version of Ridgelink/);
  });

  it('is recognised as a project file wherever it is cut', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 40, max: FIXTURE_TEXT.length - 3 }),
        (length) => {
          const text = FIXTURE_TEXT.slice(0, length);
          expect(isProjectFileText(text)).toBe(true);
          expect(readCause(text)).toMatch(/cut short/);
        }
      ),
      { seed: 16 }
    );
  });

  it.each([
    ['version', (file) => delete file.version],
    ['savedAt', (file) => (file.savedAt = 'yesterday')],
    ['projects', (file) => (file.projects = [])],
    ['openProjectId', (file) => (file.openProjectId = 'gone')],
    ['serverUrl', (file) => (file.serverUrl = 'https://radio.example.org')],
    ['radios[0].gainDbi', (file) => (file.radios[0].gainDbi = '3')],
    [
      'results.sweeps[0].raster.rxDbm',
      (file) => file.results.sweeps[0].raster.rxDbm.pop(),
    ],
  ])('names the invalid field %s', (path, editFields) => {
    expect(readCause(editFixture(editFields))).toContain(`“${path}”`);
  });

  it.each([
    ['sites', (project) => delete project.sites],
    ['activeSiteId', (project) => (project.activeSiteId = 'gone')],
    ['propagation.model', (project) => (project.propagation.model = 'other')],
    [
      'sites[1].position.lat',
      (project) => (project.sites[1].position.lat = 91),
    ],
    ['sites[0].station.tilt', (project) => (project.sites[0].station.tilt = 1)],
  ])('names the invalid project field %s', (path, editProject) => {
    const text = editFixture((file) => editProject(file.projects[0]));

    expect(readCause(text)).toContain(`“projects[0].${path}”`);
  });

  it.each([
    ['same ID', ({ sites }) => (sites[1].id = sites[0].id)],
    ['no name', ({ sites }) => sites.forEach((site) => (site.name = null))],
    ['no power', ({ sites }) => (sites[0].station.powerDbm = null)],
    ['route is longer', ({ routes }) => (routes[0].segments[0][0].lat = 0)],
    ['none of its sites', ({ sites }) => sites.splice(1)],
    [
      'more than 200 sites',
      ({ sites }) => {
        for (let count = sites.length; count <= 200; count++)
          sites.push({ ...sites[0], id: `${count}`, name: `${count}` });
      },
    ],
  ])('names the inconsistency: %s', (cause, editProject) => {
    const text = editFixture((file) => editProject(file.projects[0]));

    expect(readCause(text)).toContain(cause);
  });
});
