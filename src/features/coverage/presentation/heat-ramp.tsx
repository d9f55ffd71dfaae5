import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { darkPalette, lightPalette } from '@/core/theme/palettes';
import { radii, sizes } from '@/core/theme/tokens';
import { useSettings } from '@/features/app-settings/presentation/settings-store';

import { useIsMapDark } from './use-is-map-dark';

interface HeatRampProps {
  readonly colors: readonly string[];
  /** The default is the opacity of a current heat map. */
  readonly opacity?: number;
  /** The relative width of each band. They are equal by default. */
  readonly weights?: readonly number[];
  readonly style?: StyleProp<ViewStyle>;
}

/** Bands as they look on the map: translucent, over the map's ground colour. */
export function HeatRamp({ colors, opacity, weights, style }: HeatRampProps) {
  const heatOpacity = useSettings((state) => state.settings.heatOpacity);
  const { mapBackground } = useIsMapDark() ? darkPalette : lightPalette;
  return (
    <View style={[styles.ramp, { backgroundColor: mapBackground }, style]}>
      {colors.map((color, band) => (
        <View
          key={band}
          testID="heat-band"
          style={{
            flex: weights?.[band] ?? 1,
            backgroundColor: color,
            opacity: opacity ?? heatOpacity,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ramp: {
    height: sizes.ramp,
    flexDirection: 'row',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
