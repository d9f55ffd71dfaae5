import { Button } from '@/core/components/button';
import {
  SheetFooter,
  type SheetFooterProps,
} from '@/core/components/sheet-footer';
import { t } from '@/core/i18n/translate';
import { useProject } from '@/features/project/presentation/project-store';

import {
  countNeededProjects,
  findRoomProblem,
  type ImportedItems,
  removeKnownSites,
} from '../../domain/plan-import';
import { useImport } from '../import-store';
import { formatItemCounts } from '../import-texts';
import { useImportCommands } from './_use-import-commands';

export function ItemsFooter(footerProps: SheetFooterProps) {
  const step = useImport((state) => state.step);
  const project = useProject((state) => state.project);
  const { addToOpenProject, addToNewProjects } = useImportCommands();
  if (step.status !== 'items') return null;

  const { result, isRereading } = step;
  const projectCount = countNeededProjects(result);
  const isDisabled = isRereading || projectCount === 0;
  const newItems = removeKnownSites(result, project);
  const canAdd =
    countNeededProjects(newItems) > 0 &&
    findRoomProblem(newItems, project) === null;
  return (
    <SheetFooter {...footerProps}>
      <Button
        appearance={canAdd ? 'neutral' : 'filled'}
        label={
          projectCount > 1
            ? t('importNewProjects', { count: projectCount })
            : t('projectCommand.create')
        }
        isDisabled={isDisabled}
        onPress={() => addToNewProjects(step)}
      />
      <Button
        appearance="filled"
        label={getAddLabel(newItems)}
        isDisabled={isDisabled || !canAdd}
        onPress={() => addToOpenProject(step, newItems)}
      />
    </SheetFooter>
  );
}

/** Short enough to share a line with the other button. */
function getAddLabel(items: ImportedItems): string {
  const hasOneKind = items.sites.length > 0 !== items.routes.length > 0;
  return hasOneKind
    ? t('importAdd', { items: formatItemCounts(items) })
    : t('importAddAll');
}
