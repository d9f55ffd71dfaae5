import { View } from 'react-native';

import { radii, sizes, spacing, strokes } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

interface SwatchProps {
  readonly color: string;
  readonly isSelected: boolean;
}

export function Swatch({ color, isSelected }: SwatchProps) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.disc, { backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.full,
    borderWidth: strokes.thick,
    borderColor: palette.separator,
  },
  selectedRing: { borderColor: palette.accent },
  disc: { width: sizes.swatch, height: sizes.swatch, borderRadius: radii.full },
}));
