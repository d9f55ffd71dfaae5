import { t, type TextKey } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';
import { formatDate } from '@/core/units/format-date';
import { useConnection } from '@/features/connection/presentation/connection-store';
import { isSiteResultCurrent } from '@/features/coverage/domain/coverage-result';
import { useCoverage } from '@/features/coverage/presentation/coverage-store';
import { useNetwork } from '@/features/network/presentation/network-store';
import { useProject } from '@/features/project/presentation/project-store';
import { getProjectLabel } from '@/features/project/presentation/project-texts';
import { createFileName } from '@/features/sharing/domain/file-name';

import { serializeProjectFile } from '../data/project-file-format';
import {
  createBackupFile,
  createSingleProjectFile,
  MAX_FILE_SIZE_BYTES,
  MAX_FILE_SIZE_MB,
  type ProjectFile,
} from '../domain/project-file';
import {
  type SavedResults,
  saveLinks,
  saveSweeps,
} from '../domain/saved-results';

/** Every mail and chat app accepts a name that ends in ".json". */
const FILE_EXTENSION = 'ridgelink.json';

export function useShareProjectFile() {
  const { sharing } = useServices();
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

  function saveResults(savedAt: string): SavedResults {
    return {
      sweeps: saveSweeps(project, results, server, savedAt),
      links: network && saveLinks(project, network, linksSavedAt ?? savedAt),
    };
  }

  /** A file that import would refuse for its size is not written. */
  function shareFile(name: string, file: ProjectFile, tooLargeKey: TextKey) {
    const content = serializeProjectFile(file);
    if (new TextEncoder().encode(content).length > MAX_FILE_SIZE_BYTES) {
      const message = { key: tooLargeKey, values: { limit: MAX_FILE_SIZE_MB } };
      return showToast({ tone: 'error', message });
    }
    sharing
      .shareFile({
        name: createFileName(name, FILE_EXTENSION),
        mimeType: 'application/json',
        typeIdentifier: 'public.json',
        content,
      })
      .catch(() =>
        showToast({ tone: 'error', message: { key: 'projectFileShareFailed' } })
      );
  }

  return {
    hasResults: hasSweeps || hasLinks,
    shareProject(includesResults: boolean) {
      const savedAt = new Date().toISOString();
      const savedResults = includesResults ? saveResults(savedAt) : null;
      shareFile(
        getProjectLabel(project),
        createSingleProjectFile(project, savedResults, savedAt),
        'projectFileResultsTooLarge'
      );
    },
    shareBackup() {
      const savedAt = new Date().toISOString();
      shareFile(
        t('projectFileBackupName', { date: formatDate(savedAt) }),
        createBackupFile(workspace, savedAt),
        'projectFileBackupTooLarge'
      );
    },
  };
}
