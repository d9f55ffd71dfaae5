import type { GeoPoint } from '@ridgelink/protocol';

import { type Message, t } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';
import {
  createNumberedName,
  createUniqueName,
} from '@/features/project/domain/names';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import {
  countFreeSiteSlots,
  createNewSiteSetup,
  createSite,
  listSiteNames,
  MAX_SITE_COUNT,
  type Project,
  type Site,
} from '@/features/project/domain/project';
import { addSite } from '@/features/project/domain/site-actions';
import { useProjectApi } from '@/features/project/presentation/project-store';

export const SITE_LIMIT_MESSAGE: Message = {
  key: 'siteLimitReached',
  values: { limit: MAX_SITE_COUNT },
};

export function suggestSiteName(project: Project, placeName?: string): string {
  const takenNames = listSiteNames(project);
  return placeName
    ? createUniqueName(placeName, takenNames)
    : createNumberedName(t('siteNamePrefix'), takenNames);
}

interface AddSiteOptions {
  /** The default name is "Site" and a number. */
  readonly placeName?: string;
  /** Shows no Undo toast, for a caller that reports the site itself. */
  readonly isSilent?: boolean;
}

/**
 * Returns the action that adds a site with the transmitter's values. In a full project, that action
 * shows the limit and returns null.
 */
export function useAddSite() {
  const { haptics } = useServices();
  const projectStore = useProjectApi();

  return (
    position: GeoPoint,
    { placeName, isSilent = false }: AddSiteOptions = {}
  ): Site | null => {
    const { project, editProject } = projectStore.getState();
    if (countFreeSiteSlots(project) <= 0) {
      showToast({ tone: 'error', message: SITE_LIMIT_MESSAGE });
      return null;
    }
    const name = suggestSiteName(project, placeName);
    const site = createSite(
      name,
      normalizePosition(position),
      createNewSiteSetup(project)
    );
    const message: Message = { key: 'siteAdded', values: { name } };
    editProject(addSite(site), isSilent ? undefined : { message });
    haptics.playImpact();
    return site;
  };
}
