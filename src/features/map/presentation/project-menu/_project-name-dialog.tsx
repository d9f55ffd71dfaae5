import { NameDialog } from '@/core/components/name-dialog';
import { t } from '@/core/i18n/translate';
import {
  createNumberedName,
  createUniqueName,
  validateName,
} from '@/features/project/domain/names';
import { createProject } from '@/features/project/domain/project';
import {
  addProject,
  duplicateOpenProject,
  renameOpenProject,
} from '@/features/project/domain/workspace-actions';
import { useProject } from '@/features/project/presentation/project-store';
import { getProjectLabel } from '@/features/project/presentation/project-texts';

const ACTIONS = {
  create: (name: string) => addProject(createProject(name)),
  rename: renameOpenProject,
  duplicate: duplicateOpenProject,
};

export type NamingCommand = keyof typeof ACTIONS;

interface ProjectNameDialogProps {
  readonly command: NamingCommand;
  readonly onDone: () => void;
  readonly onClose: () => void;
}

export function ProjectNameDialog({
  command,
  onDone,
  onClose,
}: ProjectNameDialogProps) {
  const { workspace, project, editWorkspace } = useProject((state) => state);
  const name = getProjectLabel(project);
  const takenNames = workspace.projects
    .filter((other) => command !== 'rename' || other !== project)
    .map(getProjectLabel);
  const initialNames = {
    create: createNumberedName(t('projectNamePrefix'), takenNames),
    rename: name,
    duplicate: createUniqueName(t('projectCopyName', { name }), takenNames),
  };

  return (
    <NameDialog
      title={t(`projectCommand.${command}`)}
      fieldLabel={t('projectName')}
      initialName={initialNames[command]}
      validateName={(text) =>
        validateName(text, takenNames, 'projectNameTaken')
      }
      onSubmit={(newName) => {
        editWorkspace(ACTIONS[command](newName));
        onDone();
      }}
      onClose={onClose}
    />
  );
}
