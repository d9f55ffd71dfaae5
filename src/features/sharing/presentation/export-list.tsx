import { ActivityIndicator } from 'react-native';

import { DetailRow } from '@/core/components/detail-row';
import type { IconName } from '@/core/components/icon';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/use-theme';

import { type CreateExport, type Exporter, useExporter } from './use-exporter';

export interface ExportOption {
  readonly icon: IconName;
  readonly label: string;
  readonly detail: string;
  /** Null while there is nothing to export. `detail` then says why. */
  readonly createExport: CreateExport | null;
}

interface ExportListProps {
  readonly options: readonly ExportOption[];
  readonly footer?: string;
}

export function ExportList({ options, footer }: ExportListProps) {
  const exporter = useExporter();
  return (
    <Section footer={footer}>
      {options.map((option) => (
        <ExportRow key={option.label} exporter={exporter} {...option} />
      ))}
    </Section>
  );
}

export function ExportRow({
  icon,
  label,
  detail,
  createExport,
  exporter: { busyId, runExport },
}: ExportOption & { readonly exporter: Exporter }) {
  const palette = usePalette();
  const isBusy = busyId === label;
  return (
    <DetailRow
      icon={icon}
      isDisabled={!createExport}
      label={label}
      detail={isBusy ? t('sharePreparing') : detail}
      onPress={createExport ? () => runExport(label, createExport) : undefined}
    >
      {isBusy && (
        <ActivityIndicator color={palette.textSecondary} aria-hidden />
      )}
    </DetailRow>
  );
}
