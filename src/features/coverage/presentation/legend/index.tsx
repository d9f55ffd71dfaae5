import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ButtonGroup } from '@/core/components/button-group';
import { FloatingPanel } from '@/core/components/floating-panel';
import { InlineMessage } from '@/core/components/inline-message';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import { useActiveCoverage } from '../coverage-store';
import { LegendScale } from './_legend-scale';

const MAX_HEIGHT_FRACTION = 0.4;

interface LegendProps {
  /** Further buttons, shown when the legend is expanded. */
  readonly actions: ReactNode;
}

export function Legend({ actions }: LegendProps) {
  const result = useActiveCoverage();
  const [isExpanded, setIsExpanded] = useState(false);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  return (
    <FloatingPanel testID="legend" style={styles.panel}>
      {/* Otherwise it takes the first tap in a dialog that one of its buttons opens. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={{ maxHeight }}
      >
        {result && (
          <Touchable
            testID="legend-scale"
            accessibilityHint={t('legendOptions')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.scale}
          >
            <LegendScale result={result} isExpanded={isExpanded} />
            {listResultWarnings(result).map((warning) => (
              <InlineMessage
                key={warning}
                tone="warning"
                text={warning}
                maxLineCount={isExpanded ? undefined : 1}
              />
            ))}
          </Touchable>
        )}
        {result && isExpanded && (
          <ButtonGroup style={styles.actions}>{actions}</ButtonGroup>
        )}
      </ScrollView>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  scale: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  actions: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
