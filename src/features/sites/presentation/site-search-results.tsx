import { useState } from 'react';

import { Button } from '@/core/components/button';
import { ResultRow } from '@/core/components/result-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { shortenName } from '@/features/project/domain/names';
import { canTransmit } from '@/features/project/domain/parameters';
import { listSiteNames, type Site } from '@/features/project/domain/project';
import {
  useActiveSite,
  useProject,
} from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { useSiteCommands } from './use-site-commands';
import { useSiteSummary } from './use-site-summary';

/** What the two lines of a result's title hold on a narrow phone. */
const MAX_TITLE_LENGTH = 36;

interface SiteSearchResultsProps {
  readonly sites: readonly Site[];
  /** Closes search. */
  readonly onChoose: () => void;
}

export function SiteSearchResults({ sites, onChoose }: SiteSearchResultsProps) {
  return (
    <Section title={t('projectTab.sites')}>
      {sites.map((site) => (
        <SiteResult key={site.id} site={site} onChoose={onChoose} />
      ))}
    </Section>
  );
}

interface SiteResultProps extends Pick<SiteSearchResultsProps, 'onChoose'> {
  readonly site: Site;
}

function SiteResult({ site, onChoose }: SiteResultProps) {
  const { openCallout, openLink, makeTransmitter } = useSiteCommands();
  const transmitter = useActiveSite();
  const project = useProject((state) => state.project);
  const [isExpanded, setIsExpanded] = useState(false);
  const name = getSiteLabel(site);

  const runAfterClosing = (command: () => void) => () => {
    onChoose();
    command();
  };

  return (
    <ResultRow
      icon="tower"
      title={shortenName(name, listSiteNames(project), MAX_TITLE_LENGTH)}
      detail={useSiteSummary(site)}
      pressLabel={t('openSiteLabel', { name })}
      onPress={runAfterClosing(() => openCallout(site.id))}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    >
      <Button
        icon="tower"
        label={t('makeTransmitter')}
        isDisabled={site === transmitter || !canTransmit(site.station)}
        onPress={runAfterClosing(() => makeTransmitter(site))}
      />
      {transmitter && site !== transmitter && (
        <Button
          icon="link"
          label={t('linkToSite')}
          onPress={runAfterClosing(() => openLink(transmitter.id, site.id))}
        />
      )}
    </ResultRow>
  );
}
