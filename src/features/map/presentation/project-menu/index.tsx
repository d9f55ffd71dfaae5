import { useState } from 'react';

import { ActionRow } from '@/core/components/action-row';
import { ActionTile, ActionTileRow } from '@/core/components/action-tile';
import { Section } from '@/core/components/section';
import { SheetScrollView } from '@/core/components/sheet-scroll-view';
import { t } from '@/core/i18n/translate';
import { PanelSheet } from '@/features/panels/presentation/panel-sheet';
import { usePanels } from '@/features/panels/presentation/panel-store';
import {
  openProject,
  removeOpenProject,
} from '@/features/project/domain/workspace-actions';
import { useProject } from '@/features/project/presentation/project-store';
import { getProjectLabel } from '@/features/project/presentation/project-texts';

import { type NamingCommand, ProjectNameDialog } from './_project-name-dialog';
import { ProjectRow } from './_project-row';

/** The open project's commands, and the list of all projects. */
export function ProjectMenu({ onClose }: { readonly onClose: () => void }) {
  const { workspace, project, editWorkspace } = useProject((state) => state);
  const [command, setCommand] = useState<NamingCommand | null>(null);
  const openPanel = usePanels((state) => state.openPanel);
  const name = getProjectLabel(project);

  function deleteProject() {
    editWorkspace(removeOpenProject(), {
      message: { key: 'projectDeleted', values: { name } },
    });
    onClose();
  }

  return (
    <>
      <PanelSheet title={name} onClose={onClose}>
        <SheetScrollView>
          <ActionTileRow>
            <ActionTile
              icon="rename"
              label={t('rename')}
              onPress={() => setCommand('rename')}
            />
            <ActionTile
              icon="duplicate"
              label={t('duplicateProject')}
              onPress={() => setCommand('duplicate')}
            />
            <ActionTile
              icon="import"
              label={t('import')}
              onPress={() => openPanel({ type: 'import' })}
            />
            <ActionTile
              isDestructive
              icon="delete"
              label={t('delete')}
              onPress={deleteProject}
            />
          </ActionTileRow>
          <Section title={t('projectListTitle')}>
            <ActionRow
              icon="add"
              label={t('projectCommand.create')}
              onPress={() => setCommand('create')}
            />
            {workspace.projects.map((listedProject) => (
              <ProjectRow
                key={listedProject.id}
                project={listedProject}
                isOpen={listedProject === project}
                onPress={() => {
                  editWorkspace(openProject(listedProject.id));
                  onClose();
                }}
              />
            ))}
          </Section>
        </SheetScrollView>
      </PanelSheet>
      {command && (
        <ProjectNameDialog
          command={command}
          onDone={onClose}
          onClose={() => setCommand(null)}
        />
      )}
    </>
  );
}
