import { type ReactNode, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { ButtonGroup } from '@/core/components/button-group';
import { FloatingPanel } from '@/core/components/floating-panel';
import { SegmentedControl } from '@/core/components/segmented-control';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';

import { COVERAGE_VIEWS } from '../../domain/coverage-view';
import { useCoverageScene } from '../coverage-scene';
import { useCoverage } from '../coverage-store';
import { DirectionControl } from '../direction-control';
import { BandLabels } from './_band-labels';
import { CategoryList, OutlineList } from './_key-list';
import { LegendHeader } from './_legend-header';
import { LegendNotes } from './_legend-notes';
import { SceneRamp } from './_scene-ramp';
import { SweepStatus } from './_sweep-status';
import { useDirection } from './_use-direction';

const MAX_HEIGHT_FRACTION = 0.4;

interface LegendProps {
  /** Further buttons for the transmitter's coverage, shown when the legend is expanded. */
  readonly actions: ReactNode;
}

export function Legend({ actions }: LegendProps) {
  const { view, canCombine, sweeps } = useCoverageScene();
  const setView = useCoverage((state) => state.setView);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  return (
    <FloatingPanel testID="legend" style={styles.panel}>
      {/* Otherwise it takes the first tap in a dialog that one of its buttons opens. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={{ maxHeight }}
      >
        {canCombine && (
          <View style={styles.views}>
            <SegmentedControl
              isStretched
              label={t('legendViews')}
              options={COVERAGE_VIEWS}
              value={view}
              getOptionLabel={(option) => t(`legendView.${option}`)}
              onChange={setView}
            />
          </View>
        )}
        {sweeps.length > 0 && <HeatMapKey actions={actions} />}
        <SweepStatus />
        <OutlineList />
      </ScrollView>
    </FloatingPanel>
  );
}

function HeatMapKey({ actions }: LegendProps) {
  const { view, canCombine, heatKey, areas } = useCoverageScene();
  const [isExpanded, setIsExpanded] = useState(false);
  const direction = useDirection();
  // The absolute scale also colours cells below the sensitivity.
  const hasColors = areas.coveredM2 > 0 || heatKey.type === 'absolute';

  return (
    <>
      <Touchable
        testID="legend-scale"
        accessibilityHint={t('legendOptions')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.scale, canCombine && styles.scaleUnderViews]}
      >
        <LegendHeader isExpanded={isExpanded} />
        {hasColors && <SceneRamp />}
        {hasColors &&
          (heatKey.type === 'margin' || heatKey.type === 'absolute') && (
            <BandLabels type={heatKey.type} scale={heatKey.scale} />
          )}
        <LegendNotes isExpanded={isExpanded} />
      </Touchable>
      {hasColors && <CategoryList />}
      {isExpanded && direction && (
        <View style={styles.options}>
          <DirectionControl />
        </View>
      )}
      {isExpanded && view === 'site' && (
        <ButtonGroup style={styles.options}>{actions}</ButtonGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  views: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  scale: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  scaleUnderViews: { paddingTop: spacing.xs },
  options: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs + spacing.xxs,
  },
});
