import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import { usePanels } from '@/features/panels/presentation/panel-store';

import { useCreateKmlExport, useCurrentLink } from './use-export-sources';
import { useExporter } from './use-exporter';

/** Opens the link's report sheet. */
export function ShareReportButton() {
  const openPanel = usePanels((state) => state.openPanel);
  return (
    <Button
      icon="share"
      appearance="neutral"
      label={t('shareReportShort')}
      accessibilityLabel={t('shareReport')}
      isDisabled={useCurrentLink() === null}
      onPress={() => openPanel({ type: 'linkReport' })}
    />
  );
}

/** Opens the project's share sheet. */
export function ShareProjectButton() {
  const openPanel = usePanels((state) => state.openPanel);
  return (
    <IconButton
      icon="share"
      background="control"
      label={t('shareProject')}
      onPress={() => openPanel({ type: 'share' })}
    />
  );
}

export function ShareKmlButton() {
  const createKmlExport = useCreateKmlExport();
  const { busyId, runExport } = useExporter();
  return (
    <Button
      icon="share"
      appearance="neutral"
      label={t('shareKmlShort')}
      accessibilityLabel={t('shareKml')}
      isDisabled={busyId !== null}
      onPress={() => runExport('kml', createKmlExport)}
    />
  );
}
