import { t } from '@/core/i18n/translate';

import type { Site } from '../domain/project';

export function getSiteLabel(site: Site): string {
  return site.name ?? t('transmitter');
}
