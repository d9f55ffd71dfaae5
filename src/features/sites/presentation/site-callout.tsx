import { useEffect, useEffectEvent, useState } from 'react';

import { ActionTile, ActionTileRow } from '@/core/components/action-tile';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ButtonGroup } from '@/core/components/button-group';
import { t } from '@/core/i18n/translate';
import { formatPosition } from '@/core/units/format-number';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { shortenName } from '@/features/project/domain/names';
import { canTransmit } from '@/features/project/domain/parameters';
import {
  findActiveSite,
  listSiteNames,
  type Site,
} from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { SiteNameDialog } from './site-name-dialog';
import { useSelectedSite } from './use-selected-site';
import { useSiteCommands } from './use-site-commands';
import { useSiteSummary } from './use-site-summary';

const MAX_BUTTON_NAME_LENGTH = 20;

interface SiteCalloutProps {
  readonly onClose: () => void;
}

/** The sheet of one site. It closes when that site is deleted. */
export function SiteCallout({ onClose }: SiteCalloutProps) {
  const site = useSelectedSite();
  useEffect(() => {
    if (!site) onClose();
  }, [site, onClose]);
  return site ? <SiteSheet site={site} onClose={onClose} /> : null;
}

function SiteSheet({
  site,
  onClose,
}: SiteCalloutProps & { readonly site: Site }) {
  const { openPanel, showSubject } = usePanels((state) => state);
  const { toggleVisibility, deleteSite } = useSiteCommands();
  const [isNaming, setIsNaming] = useState(false);
  const isNamed = site.name !== null;

  const showSite = useEffectEvent(() =>
    showSubject({ type: 'point', position: site.position })
  );
  useEffect(() => showSite(), [site.id]);

  return (
    <>
      <FittedPanelSheet
        title={getSiteLabel(site)}
        subtitle={useSiteSummary(site)}
        onClose={onClose}
      >
        <TransmitterButtons site={site} />
        <ActionTileRow>
          <ActionTile
            icon="sliders"
            label={t('editSite')}
            onPress={() =>
              openPanel({
                type: 'parameters',
                end: { siteId: site.id, isMobile: false },
              })
            }
          />
          <ActionTile
            icon="mountain"
            label={t('highPointTile')}
            onPress={() => openPanel({ type: 'highPoint', siteId: site.id })}
          />
          <ActionTile
            icon={isNamed ? 'rename' : 'bookmarkAdd'}
            label={t(isNamed ? 'rename' : 'nameSite')}
            onPress={() => setIsNaming(true)}
          />
          {isNamed && (
            <ActionTile
              icon={site.isVisible ? 'hidden' : 'visible'}
              label={t(site.isVisible ? 'hideSite' : 'showSite')}
              onPress={() => toggleVisibility(site.id)}
            />
          )}
          <ActionTile
            isDestructive
            icon="delete"
            label={t('delete')}
            onPress={() => deleteSite(site)}
          />
        </ActionTileRow>
        <AppText variant="caption" color="textSecondary">
          {t('siteDragHint', { position: formatPosition(site.position) })}
        </AppText>
      </FittedPanelSheet>
      {isNaming && (
        <SiteNameDialog site={site} onClose={() => setIsNaming(false)} />
      )}
    </>
  );
}

function TransmitterButtons({ site }: { readonly site: Site }) {
  const project = useProject((state) => state.project);
  const { openLink, makeTransmitter } = useSiteCommands();
  const transmitter = findActiveSite(project);
  if (site === transmitter) return null;

  return (
    <ButtonGroup>
      {transmitter && (
        <Button
          appearance="filled"
          icon="link"
          label={t('linkFromSite', {
            name: shortenName(
              getSiteLabel(transmitter),
              listSiteNames(project),
              MAX_BUTTON_NAME_LENGTH
            ),
          })}
          onPress={() => openLink(transmitter.id, site.id)}
        />
      )}
      {canTransmit(site.station) && (
        <Button
          appearance={transmitter ? 'neutral' : 'filled'}
          icon="tower"
          label={t('makeTransmitter')}
          onPress={() => makeTransmitter(site)}
        />
      )}
    </ButtonGroup>
  );
}
