import {
  createId,
  createWorkspace,
  getOpenProject,
  type Project,
  type Workspace,
} from './project';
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

/** Adds `project` and opens it. The caller makes its name unique. */
export function addProject(project: Project): WorkspaceAction {
  return (workspace) => ({
    ...workspace,
    projects: [...workspace.projects, project],
    openProjectId: project.id,
  });
}

export function openProject(projectId: string): WorkspaceAction {
  return (workspace) =>
    projectId !== workspace.openProjectId &&
    workspace.projects.some(({ id }) => id === projectId)
      ? { ...workspace, openProjectId: projectId }
      : workspace;
}

export function renameOpenProject(name: string): WorkspaceAction {
  return editOpenProject((project) => ({ ...project, name }));
}

/** The copy and all of its parts get new IDs, because results are stored by ID. */
export function copyProject(project: Project): Project {
  const sites = project.sites.map((site) => ({ ...site, id: createId() }));
  const activeIndex = project.sites.findIndex(
    ({ id }) => id === project.activeSiteId
  );
  return {
    ...project,
    id: createId(),
    sites,
    routes: project.routes.map((route) => ({ ...route, id: createId() })),
    obstacles: project.obstacles.map((obstacle) => ({
      ...obstacle,
      id: createId(),
    })),
    activeSiteId: sites[activeIndex]?.id ?? null,
  };
}

/** Adds a copy and opens it. */
export function duplicateOpenProject(name: string): WorkspaceAction {
  return (workspace) =>
    addProject({ ...copyProject(getOpenProject(workspace)), name })(workspace);
}

/** Opens the newest remaining project, or an empty one if none remains. */
export function removeOpenProject(): WorkspaceAction {
  return (workspace) => {
    const removedProject = getOpenProject(workspace);
    const projects = workspace.projects.filter(
      (project) => project !== removedProject
    );
    const nextProject = projects.at(-1);
    return nextProject
      ? { ...workspace, projects, openProjectId: nextProject.id }
      : { ...createWorkspace(), radios: workspace.radios };
  };
}
