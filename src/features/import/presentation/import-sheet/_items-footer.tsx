import { Button } from '@/core/components/button';
import {
  SheetFooter,
  type SheetFooterProps,
} from '@/core/components/sheet-footer';
import { t } from '@/core/i18n/translate';
import { useProject } from '@/features/project/presentation/project-store';

import type { ImportResult } from '../../domain/import-result';
import { countNeededProjects, findRoomProblem } from '../../domain/plan-import';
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
  const hasRoom = findRoomProblem(result, project) === null;
  return (
    <SheetFooter {...footerProps}>
      <Button
        appearance={hasRoom ? 'neutral' : 'filled'}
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
        label={getAddLabel(result)}
        isDisabled={isDisabled || !hasRoom}
        onPress={() => addToOpenProject(step)}
      />
    </SheetFooter>
  );
}

/** Short enough to share a line with the other button. */
function getAddLabel(result: ImportResult): string {
  const hasOneKind = result.sites.length > 0 !== result.routes.length > 0;
  return hasOneKind
    ? t('importAdd', { items: formatItemCounts(result) })
    : t('importAddAll');
}
