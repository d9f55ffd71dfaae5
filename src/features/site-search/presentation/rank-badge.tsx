import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/core/components/app-text';
import type { ColorName } from '@/core/theme/palettes';
import { radii } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';

interface RankBadgeProps {
  /** 1 for the best candidate. */
  readonly rank: number;
  readonly size: number;
  readonly fill: ColorName;
  readonly onFill: ColorName;
  readonly style?: StyleProp<ViewStyle>;
}

/** A candidate's number on a disc, in the list and on the map. */
export function RankBadge({ rank, size, fill, onFill, style }: RankBadgeProps) {
  const backgroundColor = usePalette()[fill];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor },
        style,
      ]}
    >
      <AppText variant="detailStrong" color={onFill} maxFontSizeMultiplier={1}>
        {rank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
