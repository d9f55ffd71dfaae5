import { useState } from 'react';
import { Switch } from 'react-native';

import { DetailRow } from '@/core/components/detail-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/use-theme';

import { useShareProjectFile } from './use-share-project-file';

/** Shares the open project, or all projects, as a file that this app opens again. */
export function ProjectFileSection() {
  const palette = usePalette();
  const { hasResults, shareProject, shareBackup } = useShareProjectFile();
  const [isSwitchOn, setIsSwitchOn] = useState(true);
  const includesResults = hasResults && isSwitchOn;
  return (
    <Section>
      <DetailRow
        icon="file"
        label={t('projectFile')}
        detail={t('projectFileDetail')}
        onPress={() => shareProject(includesResults)}
      />
      {hasResults && (
        <DetailRow
          label={t('projectFileIncludeResults')}
          detail={t('projectFileIncludeResultsDetail')}
        >
          <Switch
            aria-label={t('projectFileIncludeResults')}
            value={isSwitchOn}
            trackColor={{ false: palette.handle, true: palette.accent }}
            thumbColor={palette.pinBorder}
            onValueChange={setIsSwitchOn}
          />
        </DetailRow>
      )}
      <DetailRow
        icon="archive"
        label={t('projectFileBackup')}
        detail={t('projectFileBackupDetail')}
        onPress={shareBackup}
      />
    </Section>
  );
}
