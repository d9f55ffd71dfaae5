import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { compactFontScale, spacing } from '@/core/theme/tokens';
import { formatAntennaHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { ResolvedEnd } from '../../domain/link-selection';
import { LINK_ENDS } from '../../domain/path-analysis';
import { getEndLabel } from '../link-texts';
import { useOpenLink } from '../use-open-link';

/** Names each side of the chart, with its antenna's height. */
export function ChartEnds() {
  const link = useOpenLink();
  if (!link) return null;
  return (
    <View style={styles.ends}>
      {LINK_ENDS.map((end) => (
        <EndLabel key={end} end={link[end]} />
      ))}
    </View>
  );
}

function EndLabel({ end }: { readonly end: ResolvedEnd }) {
  const system = useLengthSystem();
  return (
    <View accessible testID="chart-end" style={styles.end}>
      <AppText
        variant="captionStrong"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={compactFontScale}
      >
        {getEndLabel(end)}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={compactFontScale}
        style={styles.height}
      >
        {formatAntennaHeight(end.station, system)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  end: { maxWidth: '48%', flexDirection: 'row', gap: spacing.xs },
  height: { flexShrink: 0 },
});
