import { t } from '@/core/i18n/translate';

import { createUniqueName } from './names';
import { createProject, type Project } from './project';
import type { WorkspaceAction } from './workspace-actions';

/** Whether the project is as the first launch created it. */
function isUntouched(project: Project): boolean {
  const untouchedProject = { ...createProject(null), id: project.id };
  return JSON.stringify(project) === JSON.stringify(untouchedProject);
}

function getName(project: Project): string {
  return project.name ?? t('firstProjectName');
}

/**
 * Adds `newProjects` and opens the one at `openIndex`. A name that is taken is numbered. They take
 * the place of an untouched first project.
 */
export function addNewProjects(
  newProjects: readonly Project[],
  openIndex = 0
): WorkspaceAction {
  return (workspace) => {
    const projects = workspace.projects.filter(
      (project) => !isUntouched(project)
    );
    for (const project of newProjects) {
      const name = createUniqueName(getName(project), projects.map(getName));
      projects.push(name === getName(project) ? project : { ...project, name });
    }
    return {
      ...workspace,
      projects,
      openProjectId: newProjects[openIndex]!.id,
    };
  };
}
