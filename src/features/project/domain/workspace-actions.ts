import { getOpenProject, type Workspace } from './project';
import type { ProjectAction } from './project-actions';

/** A named change to the document. It returns the same object when it does not apply. */
export type WorkspaceAction = (workspace: Workspace) => Workspace;

export function editOpenProject(action: ProjectAction): WorkspaceAction {
  return (workspace) => {
    const project = getOpenProject(workspace);
    const editedProject = action(project);
    if (editedProject === project) return workspace;
    return {
      ...workspace,
      projects: workspace.projects.map((candidate) =>
        candidate === project ? editedProject : candidate
      ),
    };
  };
}
