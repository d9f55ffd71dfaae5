import { useEffect } from 'react';

import { InlineMessage } from '@/core/components/inline-message';
import { t } from '@/core/i18n/translate';
import { useOpenLink } from '@/features/link/presentation/use-open-link';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import { canTransmit } from '@/features/project/domain/parameters';

import { ExportList, type ExportOption } from './export-list';
import {
  createLinkReport,
  formatLinkTitle,
  type OpenLink,
} from './link-report';
import { buildLinkText } from './link-text';
import { buildLinkPdf } from './pdf/link-pdf';
import {
  useCreateKmlExport,
  useCurrentLink,
  useProjectExport,
} from './use-export-sources';

/** Offers the open link as a PDF, as text and as KML. */
export function LinkReportSheet({ onClose }: { readonly onClose: () => void }) {
  const link = useOpenLink();
  const openLink = useCurrentLink();
  const { project, settings } = useProjectExport();
  const createKmlExport = useCreateKmlExport();
  useEffect(() => {
    if (!link) onClose();
  }, [link, onClose]);
  if (!link) return null;

  const createReport = (current: OpenLink) =>
    createLinkReport(current, settings, new Date());
  const options: ExportOption[] = [
    {
      icon: 'report',
      label: t('sharePdf'),
      detail: t('shareLinkPdfDetail'),
      createExport:
        openLink &&
        (async (slicer) => ({
          type: 'pdf',
          name: formatLinkTitle(link),
          document: await buildLinkPdf(
            createReport(openLink),
            project.name,
            slicer
          ),
        })),
    },
    {
      icon: 'message',
      label: t('shareText'),
      detail: t('shareTextDetail'),
      createExport:
        openLink &&
        (() => ({ type: 'text', text: buildLinkText(createReport(openLink)) })),
    },
    {
      icon: 'globe',
      label: t('shareKmlFile'),
      detail: t('shareLinkKmlDetail'),
      createExport: openLink && createKmlExport,
    },
  ];
  const isTalkBackMissing =
    openLink?.talkBack === null && canTransmit(link.receiver.station);

  return (
    <FittedPanelSheet
      title={t('shareReportShort')}
      subtitle={formatLinkTitle(link)}
      onClose={onClose}
    >
      {!openLink && <InlineMessage tone="warning" text={t('shareLinkStale')} />}
      {isTalkBackMissing && (
        <InlineMessage tone="warning" text={t('shareTalkBackMissing')} />
      )}
      <ExportList options={options} />
    </FittedPanelSheet>
  );
}
