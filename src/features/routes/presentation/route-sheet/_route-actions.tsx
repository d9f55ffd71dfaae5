import { ActionTile, ActionTileRow } from '@/core/components/action-tile';
import { NameDialog } from '@/core/components/name-dialog';
import { t } from '@/core/i18n/translate';
import { validateName } from '@/features/project/domain/names';
import type { Route } from '@/features/project/domain/project';
import { listRouteNames } from '@/features/project/domain/route';
import {
  removeRoute,
  renameRoute,
} from '@/features/project/domain/route-actions';
import { useProject } from '@/features/project/presentation/project-store';

interface RouteActionsProps {
  readonly route: Route;
  readonly onRename: () => void;
}

export function RouteActions({ route, onRename }: RouteActionsProps) {
  const editProject = useProject((state) => state.editProject);
  return (
    <ActionTileRow>
      <ActionTile icon="rename" label={t('rename')} onPress={onRename} />
      <ActionTile
        isDestructive
        icon="delete"
        label={t('delete')}
        onPress={() =>
          editProject(removeRoute(route.id), {
            message: { key: 'routeDeleted', values: { name: route.name } },
          })
        }
      />
    </ActionTileRow>
  );
}

interface RouteNameDialogProps {
  readonly route: Route;
  readonly onClose: () => void;
}

export function RouteNameDialog({ route, onClose }: RouteNameDialogProps) {
  const { project, editProject } = useProject((state) => state);
  const takenNames = listRouteNames(project).filter(
    (name) => name !== route.name
  );
  return (
    <NameDialog
      title={t('renameRoute')}
      fieldLabel={t('routeName')}
      initialName={route.name}
      validateName={(text) => validateName(text, takenNames, 'routeNameTaken')}
      onSubmit={(name) =>
        editProject(renameRoute(route.id, name), {
          message: { key: 'routeRenamed', values: { name } },
        })
      }
      onClose={onClose}
    />
  );
}
