import type { Message } from '@/core/i18n/translate';
import { useCoverageApi } from '@/features/coverage/presentation/coverage-store';
import { useNetworkApi } from '@/features/network/presentation/network-store';
import { usePanelApi } from '@/features/panels/presentation/panel-store';
import {
  getOpenProject,
  type Project,
} from '@/features/project/domain/project';
import { useProjectApi } from '@/features/project/presentation/project-store';
import { getProjectLabel } from '@/features/project/presentation/project-texts';

import { addProjectFile } from '../domain/add-project-file';
import type { ProjectFile } from '../domain/project-file';
import { restoreLinks, restoreSweeps } from '../domain/saved-results';

function describeOpening(file: ProjectFile, project: Project): Message {
  const count = file.projects.length;
  const name = getProjectLabel(project);
  return count > 1
    ? { key: 'projectFileProjectsAdded', values: { count } }
    : { key: 'projectFileOpened', values: { name } };
}

/** Returns the action that adds a file's projects, as one Undo, and shows its results. */
export function useOpenProjectFile(): (file: ProjectFile) => void {
  const projectStore = useProjectApi();
  const coverage = useCoverageApi();
  const network = useNetworkApi();
  const panels = usePanelApi();

  return (file) => {
    const { workspace, editWorkspace } = projectStore.getState();
    const newWorkspace = addProjectFile(file)(workspace);
    const project = getOpenProject(newWorkspace);
    panels.getState().closeAllPanels();
    editWorkspace(() => newWorkspace, {
      message: describeOpening(file, project),
    });
    if (!file.results) return;

    const { sweeps, links } = file.results;
    if (sweeps.length > 0)
      coverage.getState().showSavedResults(restoreSweeps(project, sweeps));
    if (links) {
      const { origin, budgets } = restoreLinks(project, links);
      network.getState().showSavedBudgets(origin, budgets);
    }
  };
}
