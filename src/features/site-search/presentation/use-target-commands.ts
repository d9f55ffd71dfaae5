import {
  type GeoPoint,
  MAX_SITE_SEARCH_TARGET_COUNT,
} from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';
import {
  createNumberedName,
  createUniqueName,
} from '@/features/project/domain/names';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { isSamePosition } from '@/features/project/domain/plan';
import { createId, findSite } from '@/features/project/domain/project';
import { useProjectApi } from '@/features/project/presentation/project-store';

import type { Target } from '../domain/search-query';
import { useSiteSearchApi } from './site-search-store';

/** Adds and removes the places to reach. */
export function useTargetCommands() {
  const { haptics } = useServices();
  const search = useSiteSearchApi();
  const projectStore = useProjectApi();
  const { updateQuery } = search.getState();

  /** Without the sites that were deleted since they were added. */
  function listTargets(): Target[] {
    const { project } = projectStore.getState();
    return search
      .getState()
      .query.targets.filter(
        ({ type, id }) => type === 'point' || findSite(project, id)
      );
  }

  function addTarget(target: Target) {
    const targets = listTargets();
    if (targets.length >= MAX_SITE_SEARCH_TARGET_COUNT) {
      const values = { limit: MAX_SITE_SEARCH_TARGET_COUNT };
      const message = { key: 'findTargetLimit', values } as const;
      return showToast({ tone: 'error', message });
    }
    updateQuery({ targets: [...targets, target] });
    haptics.playImpact();
  }

  return {
    addSiteTarget: (siteId: string) => {
      if (!listTargets().some(({ id }) => id === siteId))
        addTarget({ type: 'site', id: siteId });
    },

    /** The default name is "Place" and a number. */
    addPointTarget: (mapPosition: GeoPoint, placeName?: string) => {
      const position = normalizePosition(mapPosition);
      const points = listTargets().filter((target) => target.type === 'point');
      if (points.some((point) => isSamePosition(point.position, position)))
        return;
      const takenNames = points.map(({ name }) => name);
      const name = placeName
        ? createUniqueName(placeName, takenNames)
        : createNumberedName(t('findPlacePrefix'), takenNames);
      addTarget({ type: 'point', id: createId(), name, position });
    },

    removeTargets: (ids: readonly string[]) =>
      updateQuery({
        targets: listTargets().filter(({ id }) => !ids.includes(id)),
      }),
  };
}
