import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { StaleTag } from '@/core/components/stale-tag';
import { t } from '@/core/i18n/translate';
import { opacities, spacing } from '@/core/theme/tokens';
import { formatArea } from '@/core/units/length';
import {
  useLengthSystem,
  useSettings,
} from '@/features/app-settings/presentation/settings-store';

import type { CoverageResult } from '../../domain/coverage-result';
import { useIsCoverageStale } from '../coverage-store';
import { HeatRamp } from '../heat-ramp';
import { describeHeatScale, listBandLevels } from '../heat-scale-texts';
import { useHeatColors } from '../use-heat-colors';
import { BandLabels } from './_band-labels';

interface LegendScaleProps {
  readonly result: CoverageResult;
  readonly isExpanded: boolean;
}

export function LegendScale({ result, isExpanded }: LegendScaleProps) {
  const system = useLengthSystem();
  const heatMode = useSettings((state) => state.settings.heatMode);
  const heatColors = useHeatColors();
  const isStale = useIsCoverageStale();
  const { sensitivityDbm } = result.plan.receiver;
  const isCovered = result.coveredAreaM2 > 0;

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="captionStrong">
            {describeHeatScale(heatMode, sensitivityDbm)}
          </AppText>
          {isStale ? (
            <StaleTag />
          ) : (
            <AppText
              variant="caption"
              color={isCovered ? 'textSecondary' : 'failsText'}
            >
              {isCovered
                ? t('legendCovered', {
                    area: formatArea(result.coveredAreaM2, system),
                  })
                : t('legendNothingCovered')}
            </AppText>
          )}
        </View>
        <Icon
          name={isExpanded ? 'chevronDown' : 'chevronUp'}
          color="textSecondary"
          size="small"
        />
      </View>
      <View style={isStale && styles.stale}>
        <HeatRamp colors={heatColors} />
      </View>
      <BandLabels {...listBandLevels(heatMode, sensitivityDbm)} />
      {!isCovered && !isStale && (
        <AppText variant="caption" color="textSecondary">
          {t('legendNothingCoveredText')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stale: { opacity: opacities.stale },
});
