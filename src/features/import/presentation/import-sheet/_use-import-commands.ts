import { t } from '@/core/i18n/translate';
import { usePanelApi } from '@/features/panels/presentation/panel-store';
import { useRadioOptions } from '@/features/parameters/presentation/use-radio-options';
import { addNewProjects } from '@/features/project/domain/add-new-projects';
import {
  editOpenProject,
  type WorkspaceAction,
} from '@/features/project/domain/workspace-actions';
import { useProject } from '@/features/project/presentation/project-store';

import {
  addImportedItems,
  createImportedProjects,
  type ImportedItems,
} from '../../domain/plan-import';
import { type ItemsStep, useImport } from '../import-store';
import { formatItemCounts } from '../import-texts';

function suggestProjectName(fileName: string | null): string {
  const stem = fileName?.replace(/\.[^.]*$/, '').trim();
  return stem || t('importDefaultProjectName');
}

/** Each command is one edit, so one Undo reverses the whole import. */
export function useImportCommands() {
  const panels = usePanelApi();
  const { project, editWorkspace } = useProject((state) => state);
  const { radioName, setPastedText } = useImport((state) => state);
  const radio =
    useRadioOptions().find(({ name }) => name === radioName)?.radio ?? null;

  function commitImport(
    { source }: ItemsStep,
    items: ImportedItems,
    action: WorkspaceAction
  ) {
    const { closeAllPanels, showSubject } = panels.getState();
    const values = { items: formatItemCounts(items) };
    closeAllPanels();
    editWorkspace(action, { message: { key: 'importAdded', values } });
    // Routes alone stay as the preview framed them.
    if (items.sites.length > 0) showSubject({ type: 'project' });
    if (typeof source === 'string') setPastedText('');
  }

  return {
    addToOpenProject: (step: ItemsStep, items: ImportedItems) =>
      commitImport(
        step,
        items,
        editOpenProject(addImportedItems(items, project, radio))
      ),
    addToNewProjects: (step: ItemsStep) => {
      const name = suggestProjectName(step.origin.fileName);
      const projects = createImportedProjects(
        name,
        step.result,
        project,
        radio
      );
      commitImport(step, step.result, addNewProjects(projects));
    },
  };
}
