import type { TimeSlicer } from '@/core/helpers/time-slicer';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';
import type { Network } from '@/features/network/presentation/network-store';
import type { Project } from '@/features/project/domain/project';

import { listSiteLinks, type SiteLink } from '../domain/site-links';

/** What every export of a project is built from. */
export interface ProjectExport {
  readonly project: Project;
  /** Null while no link between sites has been asked for. */
  readonly network: Network | null;
  readonly settings: AppSettings;
}

export async function listExportedLinks(
  { project, network }: ProjectExport,
  slicer: TimeSlicer
): Promise<SiteLink[]> {
  return network
    ? listSiteLinks(project.sites, network.nodes, network.budgets, slicer)
    : [];
}

/** The links that an export leaves out, since they have no current budget. */
export function countPendingLinks(network: Network | null): number {
  return network
    ? network.summary.missingCount + network.summary.staleCount
    : 0;
}
