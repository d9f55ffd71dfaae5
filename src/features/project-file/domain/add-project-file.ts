import { addNewProjects } from '@/features/project/domain/add-new-projects';
import { createUniqueName, isSameName } from '@/features/project/domain/names';
import { getOpenProject } from '@/features/project/domain/project';
import { isSameRadio, type SavedRadio } from '@/features/project/domain/radio';
import {
  copyProject,
  type WorkspaceAction,
} from '@/features/project/domain/workspace-actions';

import type { ProjectFile } from './project-file';

/** A radio that is already saved is not added again, and another radio of the same name is numbered. */
function mergeRadios(
  ownRadios: readonly SavedRadio[],
  fileRadios: readonly SavedRadio[]
): readonly SavedRadio[] {
  return fileRadios.reduce((radios, radio) => {
    const isSaved = radios.some(
      (other) => isSameName(other.name, radio.name) && isSameRadio(other, radio)
    );
    if (isSaved) return radios;
    const takenNames = radios.map(({ name }) => name);
    return [
      ...radios,
      { ...radio, name: createUniqueName(radio.name, takenNames) },
    ];
  }, ownRadios);
}

/** Adds the file's projects under new IDs, with its radios, and opens the project that was open in it. */
export function addProjectFile(file: ProjectFile): WorkspaceAction {
  return (workspace) => {
    const openIndex = file.projects.indexOf(getOpenProject(file));
    const projects = file.projects.map(copyProject);
    return {
      ...addNewProjects(projects, openIndex)(workspace),
      radios: mergeRadios(workspace.radios, file.radios),
    };
  };
}
