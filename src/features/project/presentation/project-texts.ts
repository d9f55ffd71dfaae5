import { t } from '@/core/i18n/translate';

import type { Project } from '../domain/project';

export function getProjectLabel(project: Project): string {
  return project.name ?? t('firstProjectName');
}

export function formatSiteCount(count: number): string {
  if (count === 0) return t('siteCountNone');
  return count === 1 ? t('siteCountOne') : t('siteCount', { count });
}
