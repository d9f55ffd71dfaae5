import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { t, type TextKey } from '@/core/i18n/translate';
import { showToast } from '@/core/toasts/toast-host';
import { formatDate } from '@/core/units/format-date';
import { useConnection } from '@/features/connection/presentation/connection-store';
import { isSiteResultCurrent } from '@/features/coverage/domain/coverage-result';
import { useCoverage } from '@/features/coverage/presentation/coverage-store';
import { useNetwork } from '@/features/network/presentation/network-store';
import { useProject } from '@/features/project/presentation/project-store';
import { getProjectLabel } from '@/features/project/presentation/project-texts';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_FILE_SIZE_MB,
} from '@/features/sharing/domain/file-size';
import type { CreateExport } from '@/features/sharing/presentation/use-exporter';

import { serializeProjectFile } from '../data/project-file-format';
import {
  createBackupFile,
  createSingleProjectFile,
  type ProjectFile,
} from '../domain/project-file';
import {
  type SavedResults,
  saveLinks,
  saveSweeps,
} from '../domain/saved-results';

/** Null, after a toast, for a file that import would refuse for its size. */
async function createFileExport(
  name: string,
  file: ProjectFile,
  tooLargeKey: TextKey,
  slicer: TimeSlicer
) {
  const content = await serializeProjectFile(file, slicer);
  if (new TextEncoder().encode(content).length <= MAX_FILE_SIZE_BYTES)
    return { type: 'ridgelink.json', name, content } as const;
  const message = { key: tooLargeKey, values: { limit: MAX_FILE_SIZE_MB } };
  showToast({ tone: 'error', message });
  return null;
}

export function useProjectFileExports(includesResults: boolean) {
  const { workspace, project } = useProject((state) => state);
  const server = useConnection((state) => state.server);
  const results = useCoverage((state) => state.results);
  const network = useNetwork((state) => state.network);
  const linksSavedAt = useNetwork((state) => state.savedOrigin?.savedAt);

  const hasSweeps = project.sites.some((site) =>
    isSiteResultCurrent(results[site.id], project, site, server)
  );
  const summary = network?.summary;
  const hasLinks =
    !!summary && summary.linkCount > summary.missingCount + summary.staleCount;

  const hasResults = hasSweeps || hasLinks;

  async function saveResults(
    savedAt: string,
    slicer: TimeSlicer
  ): Promise<SavedResults> {
    return {
      sweeps: await saveSweeps(project, results, server, savedAt, slicer),
      links:
        network &&
        (await saveLinks(project, network, linksSavedAt ?? savedAt, slicer)),
    };
  }

  const createProjectExport: CreateExport = async (slicer) => {
    const savedAt = new Date().toISOString();
    const savedResults =
      hasResults && includesResults ? await saveResults(savedAt, slicer) : null;
    return createFileExport(
      getProjectLabel(project),
      createSingleProjectFile(project, savedResults, savedAt),
      'projectFileResultsTooLarge',
      slicer
    );
  };

  const createBackupExport: CreateExport = (slicer) => {
    const savedAt = new Date().toISOString();
    return createFileExport(
      t('projectFileBackupName', { date: formatDate(savedAt) }),
      createBackupFile(workspace, savedAt),
      'projectFileBackupTooLarge',
      slicer
    );
  };

  return { hasResults, createProjectExport, createBackupExport };
}
