import type { GeoPoint } from '@ridgelink/protocol';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { ResultRow } from '@/core/components/result-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { summarizeRadio } from '@/features/parameters/presentation/radio-summary';
import { getPropagation, type Site } from '@/features/project/domain/project';
import {
  activateSite,
  removeSite,
} from '@/features/project/domain/project-actions';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { SiteNameDialog } from './site-name-dialog';

interface SiteListProps {
  readonly sites: readonly Site[];
  readonly onLoad: () => void;
  /** The buttons that put a pin on a site without loading its parameters. */
  readonly renderActions: (position: GeoPoint) => ReactNode;
}

export function SiteList({ sites, onLoad, renderActions }: SiteListProps) {
  const settings = useSettings((state) => state.settings);
  const { project, editProject } = useProject((state) => state);
  const [expandedSite, setExpandedSite] = useState<Site | null>(null);
  const [renamedSite, setRenamedSite] = useState<Site | null>(null);

  return (
    <>
      <Section title={t('savedSites')}>
        {sites.map((site) => (
          <ResultRow
            key={site.id}
            icon="bookmark"
            title={getSiteLabel(site)}
            detail={summarizeRadio(
              site.station,
              getPropagation(project, site),
              settings
            ).join(' · ')}
            pressLabel={t('loadSiteLabel', { name: getSiteLabel(site) })}
            onPress={() => {
              editProject(activateSite(site.id));
              onLoad();
            }}
            isExpanded={site === expandedSite}
            onToggle={() =>
              setExpandedSite(site === expandedSite ? null : site)
            }
          >
            {renderActions(site.position)}
            <Button
              icon="rename"
              appearance="neutral"
              label={t('rename')}
              onPress={() => setRenamedSite(site)}
            />
            <Button
              icon="delete"
              appearance="destructive"
              label={t('delete')}
              onPress={() =>
                editProject(removeSite(site.id), {
                  message: {
                    key: 'siteDeleted',
                    values: { name: getSiteLabel(site) },
                  },
                })
              }
            />
          </ResultRow>
        ))}
      </Section>
      {renamedSite && (
        <SiteNameDialog
          site={renamedSite}
          onClose={() => setRenamedSite(null)}
        />
      )}
    </>
  );
}
