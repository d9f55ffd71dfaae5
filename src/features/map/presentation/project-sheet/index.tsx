import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { ImportButton } from '@/features/import/presentation/import-button';
import { LinksTab } from '@/features/network/presentation/links-tab';
import { useNetwork } from '@/features/network/presentation/network-store';
import { describeWorkingLinks } from '@/features/network/presentation/network-texts';
import { PanelSheet } from '@/features/panels/presentation/panel-sheet';
import {
  PROJECT_TABS,
  type ProjectTab,
  usePanels,
} from '@/features/panels/presentation/panel-store';
import { useProject } from '@/features/project/presentation/project-store';
import { formatSiteCount } from '@/features/project/presentation/project-texts';
import { RoutesTab } from '@/features/routes/presentation/routes-tab';
import { ShareProjectButton } from '@/features/sharing/presentation/share-buttons';
import {
  FindNextSiteButton,
  FindSiteButton,
} from '@/features/site-search/presentation/find-buttons';
import { SitesTab } from '@/features/sites/presentation/sites-tab';

import { ProjectTitle } from './_project-title';

const TAB_CONTENTS: Record<ProjectTab, ReactElement> = {
  sites: (
    <SitesTab
      actions={
        <>
          <FindSiteButton />
          <SitesImportButton />
        </>
      }
    />
  ),
  links: <LinksTab joinAction={<FindNextSiteButton />} />,
  routes: <RoutesTab actions={<ImportButton />} />,
};

/** On a narrow window it needs a line of its own, which the list of sites has more use for. The project menu has it too. */
function SitesImportButton() {
  const isNarrow = useWindowDimensions().width < sizes.narrowWindowWidth;
  const hasSites = useProject((state) => state.project.sites.length > 0);
  return isNarrow && hasSites ? null : <ImportButton />;
}

export function ProjectSheet({ onClose }: { readonly onClose: () => void }) {
  const { projectTab, setProjectTab, showSubject } = usePanels(
    (state) => state
  );
  const siteCount = useProject((state) => state.project.sites.length);
  const linksText = useNetwork(
    ({ network }) => network && describeWorkingLinks(network.summary)
  );
  const subtitle = [formatSiteCount(siteCount), linksText]
    .filter(Boolean)
    .join(' · ');

  useEffect(() => showSubject({ type: 'project' }), [showSubject]);

  return (
    <PanelSheet
      title={<ProjectTitle subtitle={subtitle} />}
      headerActions={<ShareProjectButton />}
      onClose={onClose}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          isStretched
          label={t('projectTabsLabel')}
          options={PROJECT_TABS}
          value={projectTab}
          getOptionLabel={(tab) => t(`projectTab.${tab}`)}
          onChange={setProjectTab}
        />
      </View>
      {TAB_CONTENTS[projectTab]}
    </PanelSheet>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.lg } });
