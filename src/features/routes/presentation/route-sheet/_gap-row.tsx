import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Callout } from '@/core/components/callout';
import { Icon } from '@/core/components/icon';
import { Section } from '@/core/components/section';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { opacities, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { formatMargin } from '@/features/project/presentation/plan-texts';

import type { VerdictRun } from '../../domain/route-analysis';
import { isViewCurrent, type RouteView } from '../../domain/route-view';
import { useRoutes } from '../route-store';
import { describeRangeLength, formatRouteRange } from '../route-texts';

interface GapsHeadingProps {
  readonly view: RouteView;
  readonly shownCount: number;
}

/** Counts the gaps, or says that there are none if the whole route is known. */
export function GapsHeading({ view, shownCount }: GapsHeadingProps) {
  const styles = useStyles();
  if (!view.analysis) return null;
  const { gaps, percents } = view.analysis;

  if (gaps.length > 0)
    return (
      <AppText
        role="heading"
        variant="labelStrong"
        color="textSecondary"
        style={styles.heading}
      >
        {shownCount < gaps.length
          ? t('routeLongestGaps', { count: shownCount, total: gaps.length })
          : t(gaps.length === 1 ? 'routeGapCountOne' : 'routeGapCount', {
              count: gaps.length,
            })}
      </AppText>
    );

  if (percents.unknown > 0 || !isViewCurrent(view)) return null;
  return (
    <Section>
      <Callout
        icon="checkCircle"
        color="closesText"
        background="closesTint"
        title={t('routeNoGaps')}
        text={t(
          percents.marginal > 0 ? 'routeNoGapsMarginal' : 'routeNoGapsCloses'
        )}
      />
    </Section>
  );
}

interface GapRowProps {
  readonly view: RouteView;
  readonly gap: VerdictRun;
  readonly onPress: () => void;
}

export function GapRow({ view, gap, onPress }: GapRowProps) {
  const styles = useStyles();
  const system = useLengthSystem();
  const isSelected = useRoutes((state) => state.selectedGap === gap);
  const title = formatRouteRange(gap, system);
  const detail = t('routeGapDetail', {
    length: formatQuantity(describeRangeLength(gap, system)),
    margin: formatMargin(view.analysis!.marginsDb[gap.weakestSampleIndex]!),
  });

  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      aria-selected={isSelected}
      accessibilityHint={t('routeGapHint')}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && styles.selected,
        !isViewCurrent(view) && styles.stale,
      ]}
    >
      <Icon name="failCircle" color="failsText" />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <Icon name="chevronRight" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: palette.failsTint },
  stale: { opacity: opacities.stale },
  texts: { flex: 1 },
}));
