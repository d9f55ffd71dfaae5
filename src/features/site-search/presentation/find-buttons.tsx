import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useNetworkApi } from '@/features/network/presentation/network-store';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { findSite } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { listNextSiteTargets } from '../domain/next-site-targets';
import { EMPTY_QUERY } from '../domain/search-query';
import { useSiteSearch } from './site-search-store';

export function FindSiteButton() {
  const openPanel = usePanels((state) => state.openPanel);
  const resumeSiteSearch = useSiteSearch((state) => state.resumeSiteSearch);

  function openSearch() {
    resumeSiteSearch();
    openPanel({ type: 'siteSearch' });
  }

  return (
    <Button
      appearance="neutral"
      icon="crosshair"
      label={t('findTitle.site')}
      onPress={openSearch}
    />
  );
}

/** Searches for the position that joins the most groups of the network. */
export function FindNextSiteButton() {
  const openPanel = usePanels((state) => state.openPanel);
  const startSearch = useSiteSearch((state) => state.startSearch);
  const project = useProject((state) => state.project);
  const network = useNetworkApi();

  function openSearch() {
    const groups = (network.getState().network?.topology?.groups ?? []).map(
      (siteIds) => siteIds.flatMap((siteId) => findSite(project, siteId) ?? [])
    );
    const targets = listNextSiteTargets(groups);
    startSearch({ ...EMPTY_QUERY, purpose: 'nextSite', targets });
    openPanel({ type: 'siteSearch' });
  }

  return (
    <Button
      appearance="filled"
      icon="crosshair"
      label={t('findTitle.nextSite')}
      onPress={openSearch}
    />
  );
}
