import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { MapDot } from '@/core/components/map-dot';
import { t } from '@/core/i18n/translate';
import { spacing, strokes } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { createUndoToast } from '@/core/toasts/toast';
import { showToast } from '@/core/toasts/toast-host';
import { formatArea } from '@/core/units/length';
import { useLengthSystem } from '@/features/preferences/presentation/preferences-store';

import type { Comparison } from '../../domain/coverage-result';
import { useCoverage } from '../coverage-store';

export function ComparisonList() {
  const styles = useStyles();
  const system = useLengthSystem();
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
      <MapDot color={`comparison${comparison.slot}`} />
      <AppText variant="labelStrong" numberOfLines={1} style={styles.name}>
        {comparison.name}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {formatArea(comparison.coveredAreaM2, system)}
      </AppText>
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
  name: { flex: 1, paddingHorizontal: spacing.sm },
}));
