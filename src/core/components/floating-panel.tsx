import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { shadows } from '../theme/palettes';
import { blurIntensity, radii } from '../theme/tokens';
import { useColorSchemeName, usePalette } from '../theme/use-theme';

interface FloatingPanelProps extends ViewProps {
  readonly radius?: keyof typeof radii;
}

/** A translucent surface over the map. It is opaque on Android, which cannot blur the map's view. */
export function FloatingPanel({
  radius = 'card',
  style,
  children,
  ...viewProps
}: FloatingPanelProps) {
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const isOpaque = Platform.OS === 'android';
  const borderRadius = radii[radius];

  return (
    <View
      style={[{ borderRadius, boxShadow: shadows.panel }, style]}
      {...viewProps}
    >
      {!isOpaque && (
        <BlurView
          intensity={blurIntensity}
          tint={colorScheme}
          style={[styles.layer, { borderRadius }]}
        />
      )}
      <View
        style={[
          styles.layer,
          {
            borderRadius,
            borderWidth: StyleSheet.hairlineWidth,
            borderColor: palette.panelBorder,
            backgroundColor: isOpaque ? palette.card : palette.panel,
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
