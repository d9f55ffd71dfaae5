import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { MapDot } from '@/core/components/map-dot';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { spacing, strokes } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { createUndoToast } from '@/core/toasts/toast';
import { showToast } from '@/core/toasts/toast-host';
import { formatArea } from '@/core/units/length';
import { summarizeRadio } from '@/features/parameters/presentation/radio-summary';
import { usePreferences } from '@/features/preferences/presentation/preferences-store';

import type { Comparison } from '../../domain/coverage-result';
import { useCoverage } from '../coverage-store';

interface ComparisonListProps {
  readonly onSelect: (comparison: Comparison) => void;
}

export function ComparisonList({ onSelect }: ComparisonListProps) {
  const styles = useStyles();
  const settings = usePreferences((state) => state.settings);
  const hasScale = useCoverage((state) => state.result !== null);
  const comparisons = useCoverage((state) => state.comparisons);
  const removeComparison = useCoverage((state) => state.removeComparison);
  const addComparison = useCoverage((state) => state.addComparison);

  function handleRemove(comparison: Comparison) {
    removeComparison(comparison.slot);
    showToast(
      createUndoToast(
        { key: 'comparisonRemoved', values: { name: comparison.name } },
        () => addComparison(comparison)
      )
    );
  }

  return comparisons.map((comparison, index) => (
    <View
      key={comparison.slot}
      testID="comparison-row"
      style={[styles.row, (hasScale || index > 0) && styles.separated]}
    >
      <Touchable
        accessibilityHint={t('comparisonHint')}
        onPress={() => onSelect(comparison)}
        style={styles.main}
      >
        <MapDot color={`comparison${comparison.slot}`} />
        <View style={styles.texts}>
          <View style={styles.title}>
            <AppText
              variant="labelStrong"
              numberOfLines={1}
              style={styles.texts}
            >
              {comparison.name}
            </AppText>
            <AppText variant="label">
              {formatArea(comparison.coveredAreaM2, settings.lengthSystem)}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {summarizeRadio(comparison.plan.radio, settings).join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('removeComparison', { name: comparison.name })}
        onPress={() => handleRemove(comparison)}
      />
    </View>
  ));
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.md },
  separated: {
    borderTopWidth: strokes.thin,
    borderTopColor: palette.separator,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', gap: spacing.sm },
}));
