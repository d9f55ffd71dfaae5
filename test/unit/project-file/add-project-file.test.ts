import {
  createWorkspace,
  getOpenProject,
} from '@/features/project/domain/project';
import { parseProjectFile } from '@/features/project-file/data/project-file-format';
import { addProjectFile } from '@/features/project-file/domain/add-project-file';

import { createTestProject } from '../../support/project-fixtures';
import { FIXTURE_TEXT } from './project-file-helpers';

const FILE = parseProjectFile(FIXTURE_TEXT)._unsafeUnwrap();
const [RADIO] = FILE.radios;

function createWorkspaceWith(project, radios = []) {
  return { projects: [project], openProjectId: project.id, radios };
}

const listNames = (items) => items.map(({ name }) => name);

it('takes the place of an untouched first project', () => {
  const { projects } = addProjectFile(FILE)(createWorkspace());

  expect(listNames(projects)).toEqual(['Huerfano mesh']);
});

it('keeps a first project that has only changed values', () => {
  const project = createTestProject({
    transmitterPosition: null,
    propagation: { freqMHz: 146 },
  });

  const { projects } = addProjectFile(FILE)(createWorkspaceWith(project));

  expect(projects[0]).toBe(project);
});

it('numbers a project whose name is taken', () => {
  const workspace = addProjectFile(FILE)(
    addProjectFile(FILE)(createWorkspace())
  );

  expect(getOpenProject(workspace).name).toBe('Huerfano mesh 2');
});

it('does not repeat a radio that is already saved', () => {
  const workspace = createWorkspaceWith(createTestProject(), [RADIO]);

  expect(addProjectFile(FILE)(workspace).radios).toEqual([RADIO]);
});

it('keeps both of two different radios with one name', () => {
  const ownRadio = { ...RADIO, gainDbi: 12 };
  const workspace = createWorkspaceWith(createTestProject(), [ownRadio]);

  expect(addProjectFile(FILE)(workspace).radios).toEqual([
    ownRadio,
    { ...RADIO, name: `${RADIO.name} 2` },
  ]);
});
