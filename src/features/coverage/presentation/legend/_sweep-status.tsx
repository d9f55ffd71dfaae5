import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { useIsServerAvailable } from '@/features/connection/presentation/connection-store';

import { useCoverageScene } from '../coverage-scene';
import { useCoverage } from '../coverage-store';
import type { SweepProgress } from '../sweep-batch';
import { WarningList } from './_legend-notes';
import { useLegendWarnings } from './_use-legend-warnings';

/** The progress of several sweeps, or what to do in a view that has no result. */
export function SweepStatus() {
  const styles = useStyles();
  const progress = useCoverage((state) => state.progress);
  const hasSweeps = useCoverageScene().sweeps.length > 0;
  if (progress && progress.totalCount > 1) return <ProgressBar {...progress} />;
  if (hasSweeps) return null;
  return (
    <View style={styles.status}>
      <EmptyMessage isComputing={progress !== null} />
    </View>
  );
}

function ProgressBar({ finishedCount, totalCount }: SweepProgress) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={finishedCount}
      style={styles.status}
    >
      <AppText variant="caption" color="textSecondary">
        {t('legendProgress', { number: finishedCount + 1, count: totalCount })}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * finishedCount) / totalCount}%` },
          ]}
        />
      </View>
    </View>
  );
}

function EmptyMessage({ isComputing }: { readonly isComputing: boolean }) {
  const { view, sites } = useCoverageScene();
  const warnings = useLegendWarnings(true);
  const isAvailable = useIsServerAvailable();

  function describeNextStep(): string {
    if (isComputing) return t('legendSweeping');
    if (sites.length === 0) return t('legendEmptyNoTransmitter');
    if (!isAvailable) return t('legendEmptyUnavailable');
    return view === 'site'
      ? t('legendEmptySite')
      : t('legendEmptySites', { count: sites.length });
  }

  return (
    <>
      <AppText variant="label" color="textSecondary">
        {describeNextStep()}
      </AppText>
      {isAvailable && <WarningList warnings={warnings} isExpanded />}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  status: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  track: {
    height: sizes.lossBarHeight,
    borderRadius: radii.full,
    backgroundColor: palette.control,
    overflow: 'hidden',
  },
  bar: { flex: 1, backgroundColor: palette.accent },
}));
