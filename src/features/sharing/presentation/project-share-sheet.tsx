import type { ReactNode } from 'react';

import { SheetScrollView } from '@/core/components/sheet-scroll-view';
import { t } from '@/core/i18n/translate';
import { formatDate } from '@/core/units/format-date';
import { NetworkStatus } from '@/features/network/presentation/links-tab/network-status';
import { formatLinkCount } from '@/features/network/presentation/network-texts';
import { useStartedNetwork } from '@/features/network/presentation/use-started-network';
import { PanelSheet } from '@/features/panels/presentation/panel-sheet';
import {
  formatSiteCount,
  getProjectLabel,
} from '@/features/project/presentation/project-texts';

import { ExportList, type ExportOption } from './export-list';
import { buildProjectPdf } from './pdf/project-pdf';
import { countPendingLinks } from './project-export';
import { buildLinksCsv, buildSitesCsv, buildSitesGpx } from './project-tables';
import { useCreateKmlExport, useProjectExport } from './use-export-sources';
import type { CreateExport } from './use-exporter';

interface ProjectShareSheetProps {
  /** Further sections, below the exports. */
  readonly children: ReactNode;
  readonly onClose: () => void;
}

export function ProjectShareSheet({
  children,
  onClose,
}: ProjectShareSheetProps) {
  const source = useProjectExport();
  const createKmlExport = useCreateKmlExport();
  const { sites, routes } = source.project;
  const network = useStartedNetwork(sites.length > 1);
  const name = getProjectLabel(source.project);
  const pendingCount = countPendingLinks(network);
  const linkCount = (network?.summary.linkCount ?? 0) - pendingCount;

  const requireSites = (detail: string, createExport: CreateExport) =>
    sites.length > 0
      ? { detail, createExport }
      : { detail: t('shareNeedsSite'), createExport: null };
  const options: ExportOption[] = [
    {
      icon: 'report',
      label: t('sharePdf'),
      ...requireSites(t('shareProjectPdfDetail'), async (slicer) => ({
        type: 'pdf',
        name,
        document: await buildProjectPdf(
          source,
          formatDate(new Date().toISOString()),
          slicer
        ),
      })),
    },
    {
      icon: 'globe',
      label: t('shareKmlFile'),
      ...(routes.length > 0
        ? { detail: t('shareProjectKmlDetail'), createExport: createKmlExport }
        : requireSites(t('shareProjectKmlDetail'), createKmlExport)),
    },
    {
      icon: 'table',
      label: t('shareSitesCsv'),
      ...requireSites(
        t('shareCsvDetail', { rows: formatSiteCount(sites.length) }),
        () => ({
          type: 'csv',
          name: t('shareSitesName', { name }),
          content: buildSitesCsv(source),
        })
      ),
    },
    {
      icon: 'network',
      label: t('shareLinksCsv'),
      detail:
        linkCount > 0
          ? t('shareCsvDetail', { rows: formatLinkCount(linkCount) })
          : t(pendingCount > 0 ? 'shareNeedsBudgets' : 'shareNeedsLink'),
      createExport:
        linkCount > 0
          ? async (slicer) => ({
              type: 'csv',
              name: t('shareLinksName', { name }),
              content: await buildLinksCsv(source, slicer),
            })
          : null,
    },
    {
      icon: 'place',
      label: t('shareSitesGpx'),
      ...requireSites(t('shareGpxDetail'), () => ({
        type: 'gpx',
        name: t('shareSitesName', { name }),
        content: buildSitesGpx(source),
      })),
    },
  ];

  return (
    <PanelSheet title={t('shareTitle')} subtitle={name} onClose={onClose}>
      <SheetScrollView>
        {network && <NetworkStatus summary={network.summary} />}
        <ExportList
          options={options}
          footer={
            pendingCount > 0
              ? t('reportLinksLeftOut', {
                  links: formatLinkCount(pendingCount),
                })
              : undefined
          }
        />
        {children}
      </SheetScrollView>
    </PanelSheet>
  );
}
