import { Button } from '@/core/components/button';
import { DetailRow } from '@/core/components/detail-row';
import { Section } from '@/core/components/section';
import {
  SheetFooter,
  type SheetFooterProps,
  SheetFooterSpace,
} from '@/core/components/sheet-footer';
import { t } from '@/core/i18n/translate';
import { formatDate } from '@/core/units/format-date';
import { describeFrequency } from '@/core/units/frequency';
import { formatQuantity } from '@/core/units/quantity';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import type { Project } from '@/features/project/domain/project';
import {
  formatSiteCount,
  getProjectLabel,
} from '@/features/project/presentation/project-texts';
import type { ProjectFile } from '@/features/project-file/domain/project-file';
import type { SavedResults } from '@/features/project-file/domain/saved-results';
import { useOpenProjectFile } from '@/features/project-file/presentation/use-open-project-file';

import { useImport } from '../import-store';
import { formatItemCounts } from '../import-texts';
import { usePreviewFraming } from './_use-preview-framing';

interface ProjectFilePreviewProps {
  readonly file: ProjectFile;
  readonly onClose: () => void;
}

export function ProjectFilePreview({ file, onClose }: ProjectFilePreviewProps) {
  const { projects, radios, results, savedAt } = file;
  usePreviewFraming();
  return (
    <FittedPanelSheet
      title={t(projects.length > 1 ? 'importBackupTitle' : 'projectFile')}
      subtitle={t('resultsSavedOn', { date: formatDate(savedAt) })}
      footerComponent={ProjectFileFooter}
      onClose={onClose}
    >
      <Section footer={t(results ? 'importResultsNote' : 'importSettingsNote')}>
        {projects.map((project) => (
          <DetailRow
            key={project.id}
            icon="project"
            label={getProjectLabel(project)}
            detail={describeProject(project)}
          />
        ))}
        {radios.length > 0 && (
          <DetailRow
            icon="bookmark"
            label={t('importRadios')}
            detail={radios.map(({ name }) => name).join(' · ')}
          />
        )}
        {results && (
          <DetailRow
            icon="radar"
            label={t('importResults')}
            detail={describeResults(results)}
          />
        )}
      </Section>
      <SheetFooterSpace />
    </FittedPanelSheet>
  );
}

function ProjectFileFooter(footerProps: SheetFooterProps) {
  const step = useImport((state) => state.step);
  const openProjectFile = useOpenProjectFile();
  if (step.status !== 'projectFile') return null;

  const count = step.file.projects.length;
  return (
    <SheetFooter {...footerProps}>
      <Button
        appearance="filled"
        label={t(count > 1 ? 'importOpenProjects' : 'importOpenProject', {
          count,
        })}
        onPress={() => openProjectFile(step.file)}
      />
    </SheetFooter>
  );
}

function describeProject(project: Project): string {
  const frequency = describeFrequency(project.propagation.freqMHz);
  return `${formatItemCounts(project)} · ${formatQuantity(frequency)}`;
}

function describeResults({ sweeps, links }: SavedResults): string {
  const sites = formatSiteCount(sweeps.length);
  return [
    ...(sweeps.length > 0 ? [t('importSweeps', { sites })] : []),
    ...(links ? [t('importLinks')] : []),
  ].join(' · ');
}
