import type { GeoPoint } from '@ridgelink/protocol';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { ResultRow } from '@/core/components/result-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { summarizeRadio } from '@/features/parameters/presentation/radio-summary';
import type { SavedSite } from '@/features/preferences/domain/preferences';
import { usePreferences } from '@/features/preferences/presentation/preferences-store';

import { SiteNameDialog } from './site-name-dialog';
import { useSiteActions } from './use-site-actions';

interface SiteListProps {
  readonly sites: readonly SavedSite[];
  readonly onLoad: () => void;
  /** The buttons that put a pin on a site without loading its parameters. */
  readonly renderActions: (position: GeoPoint) => ReactNode;
}

export function SiteList({ sites, onLoad, renderActions }: SiteListProps) {
  const settings = usePreferences((state) => state.settings);
  const { loadSite, deleteSite } = useSiteActions();
  const [expandedSite, setExpandedSite] = useState<SavedSite | null>(null);
  const [renamedSite, setRenamedSite] = useState<SavedSite | null>(null);

  return (
    <>
      <Section title={t('savedSites')}>
        {sites.map((site) => (
          <ResultRow
            key={site.name}
            icon="bookmark"
            title={site.name}
            detail={summarizeRadio(site.radio, settings).join(' · ')}
            pressLabel={t('loadSiteLabel', { name: site.name })}
            onPress={() => {
              loadSite(site);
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
              onPress={() => deleteSite(site)}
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
