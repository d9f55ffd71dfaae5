import { useMemo } from 'react';

import { DetailRow } from '@/core/components/detail-row';
import { InlineMessage } from '@/core/components/inline-message';
import { SheetFooterSpace } from '@/core/components/sheet-footer';
import { SheetList } from '@/core/components/sheet-list';
import { type Message, t, translateMessage } from '@/core/i18n/translate';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { PanelSheet } from '@/features/panels/presentation/panel-sheet';
import {
  MAX_SITE_COUNT,
  type Project,
} from '@/features/project/domain/project';
import { MAX_ROUTE_COUNT } from '@/features/project/domain/route';
import { useProject } from '@/features/project/presentation/project-store';

import type { ImportResult } from '../../domain/import-result';
import {
  countNeededProjects,
  findRoomProblem,
  removeKnownSites,
} from '../../domain/plan-import';
import type { ItemsStep } from '../import-store';
import { formatItemCounts } from '../import-texts';
import { ImportOptions } from './_import-options';
import { listItemRows } from './_item-rows';
import { ItemsFooter } from './_items-footer';
import { usePreviewFraming } from './_use-preview-framing';

interface ItemsPreviewProps {
  readonly step: ItemsStep;
  readonly onClose: () => void;
}

export function ItemsPreview({ step, onClose }: ItemsPreviewProps) {
  const { origin, result, isRereading } = step;
  const project = useProject((state) => state.project);
  const system = useLengthSystem();
  const rows = useMemo(
    () => listItemRows(result, project, system),
    [result, project, system]
  );
  const limitMessage = findLimitMessage(result, project);
  usePreviewFraming();

  return (
    <PanelSheet
      title={t('importTitle', { name: origin.label })}
      subtitle={isRereading ? t('importReading') : summarizeResult(result)}
      footerComponent={ItemsFooter}
      onClose={onClose}
    >
      <SheetList
        items={rows}
        getKey={({ id }) => id}
        renderRow={({ id, ...row }) => <DetailRow {...row} />}
        header={
          <>
            {limitMessage && (
              <InlineMessage
                tone="warning"
                text={translateMessage(limitMessage)}
              />
            )}
            <ImportOptions step={step} />
          </>
        }
        footer={<SheetFooterSpace />}
      />
    </PanelSheet>
  );
}

function summarizeResult(result: ImportResult): string {
  const found =
    countNeededProjects(result) > 0
      ? t('importFound', { items: formatItemCounts(result) })
      : t('importNothingToAdd');
  const count = result.skipped.length;
  return count > 0 ? `${found} · ${t('importSkippedCount', { count })}` : found;
}

function findLimitMessage(
  result: ImportResult,
  project: Project
): Message | null {
  const count = countNeededProjects(result);
  if (count <= 1)
    return findRoomProblem(removeKnownSites(result, project), project);
  return {
    key: 'importSplit',
    values: { count, siteLimit: MAX_SITE_COUNT, routeLimit: MAX_ROUTE_COUNT },
  };
}
