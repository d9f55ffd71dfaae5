import { use } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '../theme/tokens';
import { AcceptPressContext } from './double-tap-guard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly onPress?: (() => void) | null;
  /** Acts on every tap, however quick, as a stepper must. */
  readonly isRepeatable?: boolean;
}

/** A button that fades while it is pressed. A double tap acts once. */
export function Touchable({
  style,
  onPress,
  isRepeatable = false,
  ...pressableProps
}: TouchableProps) {
  const acceptPress = use(AcceptPressContext);

  function handlePress(event: GestureResponderEvent) {
    if (isRepeatable || acceptPress(event)) onPress?.();
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
      ]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
