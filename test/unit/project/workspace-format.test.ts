import * as fc from 'fast-check';

import { openDocument } from '@/core/storage/stored-document';
import { WORKSPACE_FORMAT } from '@/features/project/data/workspace-format';

import { createFakeStorage } from '../../support/fake-storage';
import { arbitraryProject } from '../../support/project-arbitraries';
import {
  createNamedSite,
  createTestProject,
  MESA,
} from '../../support/project-fixtures';

function reopenProjects(projects) {
  const storage = createFakeStorage();
  openDocument(storage, WORKSPACE_FORMAT).saveValue({
    projects,
    openProjectId: projects[0].id,
  });
  return openDocument(storage, WORKSPACE_FORMAT).initialValue.projects;
}

it('reopens any projects with every value intact', () => {
  fc.assert(
    fc.property(
      fc.array(arbitraryProject, { minLength: 1, maxLength: 2 }),
      (projects) => {
        expect(reopenProjects(projects)).toEqual(projects);
      }
    ),
    { seed: 450 }
  );
});

it('resets only a damaged parameter', () => {
  const propagation = { freqMHz: 915 };

  expect(
    reopenProjects([
      createTestProject({ propagation: { ...propagation, model: 'okumura' } }),
    ])
  ).toEqual([createTestProject({ propagation })]);
});

it('drops only a site whose position is damaged', () => {
  const mesa = createNamedSite('Mesa', MESA);

  const [project] = reopenProjects([
    createTestProject({
      transmitterPosition: { lat: 91, lon: 0 },
      sites: [mesa],
    }),
  ]);

  expect(project).toMatchObject({ sites: [mesa], activeSiteId: null });
});
