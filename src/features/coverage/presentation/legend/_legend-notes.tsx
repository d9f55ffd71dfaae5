import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { InlineMessage } from '@/core/components/inline-message';
import { t } from '@/core/i18n/translate';
import { iconSizes, spacing, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatDate } from '@/core/units/format-date';

import { isReceiverUnderground } from '../../domain/coverage-result';
import { useCoverageScene } from '../coverage-scene';
import { describeReliability } from './_legend-texts';
import { useLegendWarnings } from './_use-legend-warnings';

const MAX_COLLAPSED_LINE_COUNT = 3;

/** Everything that qualifies the heat map. A collapsed legend shortens it. */
export function LegendNotes({ isExpanded }: { readonly isExpanded: boolean }) {
  const { sweeps, areas, staleCount } = useCoverageScene();
  const warnings = useLegendWarnings(isExpanded);
  const reliability = useMemo(() => describeReliability(sweeps), [sweeps]);
  const isUnderground = useMemo(
    () => sweeps.every(({ result }) => isReceiverUnderground(result)),
    [sweeps]
  );

  const [oldestSavedAt] = sweeps
    .flatMap(({ result }) => result.savedAt ?? [])
    .sort();

  const captions = [
    oldestSavedAt !== undefined &&
      t('legendSavedOn', { date: formatDate(oldestSavedAt) }),
    areas.coveredM2 === 0 &&
      staleCount === 0 &&
      t(isUnderground ? 'legendUndergroundText' : 'legendNothingCoveredText'),
    (isExpanded || !reliability.isMedian) && reliability.text,
  ].filter((caption) => caption !== false);
  return (
    <>
      {sweeps.some(({ result }) => result.missingTerrain) && <HatchKey />}
      {captions.map((caption) => (
        <AppText key={caption} variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ))}
      <WarningList warnings={warnings} isExpanded={isExpanded} />
    </>
  );
}

interface WarningListProps {
  readonly warnings: readonly string[];
  readonly isExpanded: boolean;
}

export function WarningList({ warnings, isExpanded }: WarningListProps) {
  const shownWarnings = isExpanded ? warnings : warnings.slice(0, 1);
  const hiddenCount = warnings.length - shownWarnings.length;
  return shownWarnings.map((warning) => (
    <InlineMessage
      key={warning}
      tone="warning"
      text={
        hiddenCount > 0
          ? t('numberedWarning', { number: 1, count: warnings.length, warning })
          : warning
      }
      maxLineCount={isExpanded ? undefined : MAX_COLLAPSED_LINE_COUNT}
    />
  ));
}

function HatchKey() {
  return (
    <View style={styles.hatchKey}>
      <Svg width={iconSizes.small} height={iconSizes.small} viewBox="0 0 16 16">
        <Path
          d="M2 8 8 2M2 14 14 2M8 14l6-6"
          stroke={usePalette().textSecondary}
          strokeWidth={strokes.regular}
        />
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {t('legendNoTerrain')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hatchKey: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
});
