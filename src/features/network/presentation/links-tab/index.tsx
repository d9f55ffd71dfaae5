import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Callout } from '@/core/components/callout';
import { Section } from '@/core/components/section';
import { SheetScrollView } from '@/core/components/sheet-scroll-view';
import { t } from '@/core/i18n/translate';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';
import { AddSitesButton } from '@/features/sites/presentation/add-sites-button';

import { useStartedNetwork } from '../use-started-network';
import { Findings } from './_findings';
import { LinkList } from './_link-list';
import { computeNameWidth, LinkMatrix } from './_link-matrix';
import { NetworkNotes } from './_network-notes';
import { NetworkStatus } from './network-status';

interface LinksTabProps {
  /** A button under the sites that are cut off, for joining them. */
  readonly joinAction?: ReactNode;
}

export function LinksTab({ joinAction }: LinksTabProps) {
  const window = useWindowDimensions();
  const network = useStartedNetwork(true);
  const sites = useProject((state) => state.project.sites);
  if (!network) return null;

  const labelsById = new Map(
    sites.map((site) => [site.id, getSiteLabel(site)])
  );
  const names = network.nodes.map(({ siteId }) => labelsById.get(siteId) ?? '');
  if (names.length < 2)
    return (
      <SheetScrollView>
        <Section>
          <Callout
            icon="network"
            title={t('linksEmptyTitle')}
            text={t(sites.length < 2 ? 'linksEmptyText' : 'linksHiddenText')}
          />
        </Section>
        <AddSitesButton />
      </SheetScrollView>
    );

  const status = <NetworkStatus summary={network.summary} />;
  const findings = (
    <Findings network={network} names={names} joinAction={joinAction} />
  );
  const nameWidth = computeNameWidth(names.length, window);
  return nameWidth === null ? (
    <LinkList
      network={network}
      names={names}
      header={
        <>
          {status}
          {findings}
        </>
      }
      footer={<NetworkNotes network={network} legend={t('linkListLegend')} />}
    />
  ) : (
    <SheetScrollView>
      {status}
      <LinkMatrix network={network} names={names} nameWidth={nameWidth} />
      {findings}
      <NetworkNotes network={network} legend={t('linkMatrixLegend')} />
    </SheetScrollView>
  );
}
