import type { StyleProp, ViewStyle } from 'react-native';

import { HeatRamp } from '../heat-ramp';
import { useBandStyle } from '../use-heat-colors';
import { useKeyEntries } from './_use-key-entries';

/** The scene's bands. Categories are as wide as their share of the area. */
export function SceneRamp({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}) {
  const { colors, opacity } = useBandStyle();
  const entries = useKeyEntries();
  return entries.length > 0 ? (
    <HeatRamp
      colors={entries.map(({ color }) => color)}
      weights={entries.map(({ areaM2 }) => areaM2)}
      opacity={opacity}
      style={style}
    />
  ) : (
    <HeatRamp colors={colors} opacity={opacity} style={style} />
  );
}
