import { useMemo } from 'react';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useNetwork } from '@/features/network/presentation/network-store';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { useProject } from '@/features/project/presentation/project-store';

import { createNextSiteQuery } from '../domain/next-site-query';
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

/** Searches for the position that joins the most groups of the network. Nothing when no site could join two. */
export function FindNextSiteButton() {
  const openPanel = usePanels((state) => state.openPanel);
  const startSearch = useSiteSearch((state) => state.startSearch);
  const project = useProject((state) => state.project);
  const groups = useNetwork((state) => state.network?.topology?.groups);
  const query = useMemo(
    () => groups && createNextSiteQuery(project, groups),
    [project, groups]
  );
  if (!query) return null;

  return (
    <Button
      appearance="filled"
      icon="crosshair"
      label={t('findTitle.nextSite')}
      onPress={() => {
        startSearch(query);
        openPanel({ type: 'siteSearch' });
      }}
    />
  );
}
