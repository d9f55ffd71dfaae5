import type { ReactNode } from 'react';

import { ButtonGroup } from '@/core/components/button-group';
import { Callout } from '@/core/components/callout';
import { Section } from '@/core/components/section';
import { SheetList } from '@/core/components/sheet-list';
import { t } from '@/core/i18n/translate';
import { AddObstacleButton } from '@/features/obstacles/presentation/place-obstacle-sheet';
import { useProject } from '@/features/project/presentation/project-store';

import { AddSitesButton } from './add-sites-button';
import { ComputeAreasButton } from './compute-areas-button';
import { SiteRow } from './site-row';

interface SitesTabProps {
  /** Further buttons beside Add sites. */
  readonly actions?: ReactNode;
}

export function SitesTab({ actions }: SitesTabProps) {
  const sites = useProject((state) => state.project.sites);
  return (
    <SheetList
      items={sites}
      getKey={(site) => site.id}
      renderRow={(site) => <SiteRow site={site} />}
      header={
        <>
          {sites.length === 0 && (
            <Section>
              <Callout
                icon="tower"
                title={t('sitesEmptyTitle')}
                text={t('sitesEmptyText')}
              />
            </Section>
          )}
          <ButtonGroup>
            <AddSitesButton />
            {actions}
          </ButtonGroup>
        </>
      }
      footer={
        sites.length > 0 && (
          <ButtonGroup>
            {sites.length > 1 && <ComputeAreasButton />}
            <AddObstacleButton />
          </ButtonGroup>
        )
      }
    />
  );
}
