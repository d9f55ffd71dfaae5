import { ActivityIndicator } from 'react-native';

import { DetailRow } from '@/core/components/detail-row';
import type { IconName } from '@/core/components/icon';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/use-theme';

import { type Export, useExporter } from './use-exporter';

export interface ExportOption {
  readonly icon: IconName;
  readonly label: string;
  readonly detail: string;
  /** Null while there is nothing to export. `detail` then says why. */
  readonly createExport: (() => Export) | null;
}

interface ExportListProps {
  readonly options: readonly ExportOption[];
  readonly footer?: string;
}

export function ExportList({ options, footer }: ExportListProps) {
  const palette = usePalette();
  const { busyId, runExport } = useExporter();
  return (
    <Section footer={footer}>
      {options.map(({ icon, label, detail, createExport }) => (
        <DetailRow
          key={label}
          icon={icon}
          iconColor={createExport ? 'accent' : 'handle'}
          label={label}
          detail={busyId === label ? t('sharePreparing') : detail}
          onPress={
            createExport ? () => runExport(label, createExport) : undefined
          }
        >
          {busyId === label && (
            <ActivityIndicator color={palette.textSecondary} aria-hidden />
          )}
        </DetailRow>
      ))}
    </Section>
  );
}
