import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MapPin } from '@/core/components/map-pin';
import { t } from '@/core/i18n/translate';
import { opacities, sizes } from '@/core/theme/tokens';

import type { PinDrag } from './_use-pin-drag';

const DRAGGED_SCALE = 1.3;

const pin = <MapPin icon="tower" size="medium" fill="pin" onFill="pinBorder" />;

export function TransmitterPin({ drag }: { readonly drag: PinDrag }) {
  return (
    <GestureDetector gesture={drag.gesture}>
      <View
        accessible
        aria-label={t('transmitterPin')}
        accessibilityHint={t('transmitterPinHint')}
        style={[styles.target, drag.isDragging && styles.origin]}
      >
        {pin}
      </View>
    </GestureDetector>
  );
}

/** Follows the finger above the map, since a marker cannot draw outside its own bounds. */
export function DraggedPin({ drag: { center } }: { readonly drag: PinDrag }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: center.get().x },
      { translateY: center.get().y },
      { scale: DRAGGED_SCALE },
    ],
  }));
  return (
    <Animated.View style={[styles.target, styles.dragged, positionStyle]}>
      {pin}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  origin: { opacity: opacities.disabled },
  dragged: {
    position: 'absolute',
    top: -sizes.touchTarget / 2,
    left: -sizes.touchTarget / 2,
    pointerEvents: 'none',
  },
});
