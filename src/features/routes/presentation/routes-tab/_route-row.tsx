import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { IconBadge } from '@/core/components/icon-badge';
import { StaleTag } from '@/core/components/stale-tag';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { opacities, radii, sizes, spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { usePanels } from '@/features/panels/presentation/panel-store';
import type { Route } from '@/features/project/domain/project';
import { computeRouteLengthM } from '@/features/project/domain/route';

import {
  ROUTE_VERDICTS,
  type RouteAnalysis,
} from '../../domain/route-analysis';
import { isViewCurrent } from '../../domain/route-view';
import { useRoutes } from '../route-store';
import { ROUTE_VERDICT_STYLES } from '../route-verdict-style';

function describeShares({ percents }: RouteAnalysis): string {
  if (percents.fails > 0)
    return t('routeShareFails', { percent: percents.fails });
  return percents.unknown > 0
    ? t('routeShareUnknown', { percent: percents.unknown })
    : t('routeNoGaps');
}

/** The name is never truncated, so that long names stay distinct. */
export function RouteRow({ route }: { readonly route: Route }) {
  const palette = usePalette();
  const system = useLengthSystem();
  const openPanel = usePanels((state) => state.openPanel);
  const view = useRoutes((state) => state.views[route.id]);
  const lengthM = useMemo(
    () => computeRouteLengthM(route.segments),
    [route.segments]
  );
  const analysis = view?.analysis;
  const isStale = Boolean(view?.analysis && !isViewCurrent(view));
  const summary = [
    formatDistance(lengthM, system),
    analysis && describeShares(analysis),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={t('openRouteLabel', { name: route.name })}
      accessibilityHint={isStale ? `${summary}. ${t('stale')}` : summary}
      onPress={() => openPanel({ type: 'route', routeId: route.id })}
      style={styles.row}
    >
      <IconBadge
        icon="route"
        size="medium"
        color="textSecondary"
        background="field"
      />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{route.name}</AppText>
        <View style={styles.summary}>
          <AppText variant="label" color="textSecondary">
            {summary}
          </AppText>
          {isStale && <StaleTag />}
        </View>
        {analysis && (
          <View style={[styles.bar, isStale && { opacity: opacities.stale }]}>
            {ROUTE_VERDICTS.map((verdict) => (
              <View
                key={verdict}
                style={{
                  flexGrow: analysis.percents[verdict],
                  backgroundColor: palette[ROUTE_VERDICT_STYLES[verdict].fill],
                }}
              />
            ))}
          </View>
        )}
      </View>
      <Icon name="chevronRight" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  texts: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  bar: {
    height: sizes.lossBarHeight,
    flexDirection: 'row',
    marginTop: spacing.xs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
