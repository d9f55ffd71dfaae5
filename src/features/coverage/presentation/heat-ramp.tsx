import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/core/theme/tokens';

export function HeatRamp({ colors }: { readonly colors: readonly string[] }) {
  return (
    <View style={styles.ramp}>
      {colors.map((color, band) => (
        <View
          key={band}
          testID="heat-band"
          style={[styles.band, { backgroundColor: color }]}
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
  band: { flex: 1 },
});
