import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconBadge } from '@/core/components/icon-badge';
import { IconButton } from '@/core/components/icon-button';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { canTransmit } from '@/features/project/domain/parameters';
import type { Site } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { useSiteCommands } from './use-site-commands';
import { useSiteSummary } from './use-site-summary';

/** The name is never truncated, so that long names stay distinct. */
export const SiteRow = memo(function SiteRow({
  site,
}: {
  readonly site: Site;
}) {
  const { openCallout, toggleVisibility } = useSiteCommands();
  const isActive = useProject(({ project }) => project.activeSiteId === site.id);
  const summary = useSiteSummary(site);
  const name = getSiteLabel(site);

  return (
    <View testID="site-row" style={styles.row}>
      <Touchable
        aria-label={t('openSiteLabel', { name })}
        aria-selected={isActive}
        accessibilityHint={summary}
        onPress={() => openCallout(site.id)}
        style={styles.main}
      >
        <IconBadge
          icon={canTransmit(site.station) ? 'tower' : 'antenna'}
          size="medium"
          color={isActive ? 'onAccent' : 'textSecondary'}
          background={isActive ? 'accent' : 'field'}
        />
        <View style={styles.texts}>
          <AppText
            variant="bodyMedium"
            color={site.isVisible ? 'text' : 'textSecondary'}
          >
            {name}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {summary}
          </AppText>
        </View>
      </Touchable>
      {site.name !== null && (
        <IconButton
          icon={site.isVisible ? 'visible' : 'hidden'}
          color="textSecondary"
          label={t(site.isVisible ? 'hideSiteLabel' : 'showSiteLabel', { name })}
          onPress={() => toggleVisibility(site.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  texts: { flex: 1 },
});
