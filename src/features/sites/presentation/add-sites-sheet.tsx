import { useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ButtonGroup } from '@/core/components/button-group';
import { t } from '@/core/i18n/translate';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import { removeSite } from '@/features/project/domain/project-actions';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { SiteNameDialog } from './site-name-dialog';

/** While it is open, each tap on the map adds a site. */
export function AddSitesSheet({ onClose }: { readonly onClose: () => void }) {
  const { project, editProject } = useProject((state) => state);
  const [initialSiteCount] = useState(project.sites.length);
  const [isNaming, setIsNaming] = useState(false);
  const addedSite = project.sites.slice(initialSiteCount).at(-1);

  return (
    <>
      <FittedPanelSheet
        title={t('addSitesTitle')}
        subtitle={t('addSitesText')}
        onClose={onClose}
      >
        <AppText variant="detail" numberOfLines={1} aria-live="polite">
          {addedSite
            ? t('siteAdded', { name: getSiteLabel(addedSite) })
            : t('addSitesNone')}
        </AppText>
        <ButtonGroup>
          <Button
            appearance="neutral"
            label={t('undo')}
            isDisabled={!addedSite}
            onPress={() => addedSite && editProject(removeSite(addedSite.id))}
          />
          <Button
            appearance="neutral"
            label={t('rename')}
            isDisabled={!addedSite}
            onPress={() => setIsNaming(true)}
          />
          <Button
            appearance="filled"
            label={t('addSitesDone')}
            onPress={onClose}
          />
        </ButtonGroup>
      </FittedPanelSheet>
      {isNaming && addedSite && (
        <SiteNameDialog site={addedSite} onClose={() => setIsNaming(false)} />
      )}
    </>
  );
}
