import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconBadge } from '@/core/components/icon-badge';
import { IconButton } from '@/core/components/icon-button';
import { StaleTag } from '@/core/components/stale-tag';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import {
  type SiteCoverage,
  useSiteCoverage,
} from '@/features/coverage/presentation/use-site-coverage';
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
  const isActive = useProject(
    ({ project }) => project.activeSiteId === site.id
  );
  const summary = useSiteSummary(site);
  const coverage = useSiteCoverage(site);
  const isOutlined = coverage.outlineColor !== null;
  const name = getSiteLabel(site);

  return (
    <View testID="site-row" style={styles.row}>
      <Touchable
        aria-label={t('openSiteLabel', { name })}
        aria-selected={isActive}
        accessibilityHint={[summary, coverage.caption]
          .filter(Boolean)
          .join('. ')}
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
          {site.isVisible && <CoverageCaption {...coverage} />}
        </View>
      </Touchable>
      {!site.isVisible && (
        <IconButton
          icon="hidden"
          color="textSecondary"
          label={t('showSiteLabel', { name })}
          onPress={() => toggleVisibility(site.id)}
        />
      )}
      {site.isVisible && coverage.status !== 'receive-only' && (
        <IconButton
          icon="radar"
          color={isOutlined ? 'accent' : 'textSecondary'}
          background={isOutlined ? 'accentTint' : undefined}
          label={t(isOutlined ? 'hideOutlineLabel' : 'showOutlineLabel', {
            name,
          })}
          onPress={coverage.toggleOutline}
        />
      )}
    </View>
  );
});

function CoverageCaption({ status, caption, outlineColor }: SiteCoverage) {
  if (caption === null) return null;
  return (
    <View style={styles.coverage}>
      {outlineColor && (
        <View style={[styles.swatch, { backgroundColor: outlineColor }]} />
      )}
      <AppText
        variant="label"
        color={status === 'failed' ? 'failsText' : 'text'}
      >
        {caption}
      </AppText>
      {status === 'stale' && <StaleTag />}
    </View>
  );
}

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
  coverage: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs + spacing.xxs,
  },
  swatch: { width: sizes.ramp, height: sizes.ramp, borderRadius: radii.full },
});
