import { useState } from 'react';
import { Switch } from 'react-native';

import { DetailRow } from '@/core/components/detail-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/use-theme';
import { ExportRow } from '@/features/sharing/presentation/export-list';
import { useExporter } from '@/features/sharing/presentation/use-exporter';

import { useProjectFileExports } from './use-project-file-exports';

/** Shares the open project, or all projects, as a file that this app opens again. */
export function ProjectFileSection() {
  const palette = usePalette();
  const exporter = useExporter();
  const [includesResults, setIncludesResults] = useState(true);
  const { hasResults, createProjectExport, createBackupExport } =
    useProjectFileExports(includesResults);
  return (
    <Section>
      <ExportRow
        icon="file"
        label={t('projectFile')}
        detail={t('projectFileDetail')}
        createExport={createProjectExport}
        exporter={exporter}
      />
      {hasResults && (
        <DetailRow
          icon="radar"
          iconColor="textSecondary"
          label={t('projectFileIncludeResults')}
          detail={t('projectFileIncludeResultsDetail')}
        >
          <Switch
            aria-label={t('projectFileIncludeResults')}
            value={includesResults}
            trackColor={{ false: palette.handle, true: palette.accent }}
            thumbColor={palette.pinBorder}
            onValueChange={setIncludesResults}
          />
        </DetailRow>
      )}
      <ExportRow
        icon="archive"
        label={t('projectFileBackup')}
        detail={t('projectFileBackupDetail')}
        createExport={createBackupExport}
        exporter={exporter}
      />
    </Section>
  );
}
