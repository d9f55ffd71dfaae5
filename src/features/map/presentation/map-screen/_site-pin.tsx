import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MapPin } from '@/core/components/map-pin';
import { t } from '@/core/i18n/translate';
import { opacities, sizes } from '@/core/theme/tokens';

import type { PinDrag } from './_use-pin-drag';

const DRAGGED_SCALE = 1.3;

interface PinProps {
  readonly drag: PinDrag;
  readonly isTransmitter: boolean;
}

export function getPinTargetStyle(drag: PinDrag) {
  return [styles.target, drag.isDragging && styles.origin];
}

export function TowerPin({ isTransmitter }: Pick<PinProps, 'isTransmitter'>) {
  const fill = isTransmitter ? 'pin' : 'cursorPin';
  return <MapPin icon="tower" size="medium" fill={fill} onFill="pinBorder" />;
}

export function SitePin({
  drag,
  isTransmitter,
  onPress,
}: PinProps & { readonly onPress: () => void }) {
  const tap = Gesture.Tap()
    .withTestId(isTransmitter ? 'transmitter-tap' : 'selected-site-tap')
    .runOnJS(true)
    .onStart(onPress);
  return (
    <GestureDetector gesture={Gesture.Race(drag.gesture, tap)}>
      <View
        accessible
        aria-label={t(isTransmitter ? 'transmitterPin' : 'selectedSitePin')}
        accessibilityHint={t('transmitterPinHint')}
        style={getPinTargetStyle(drag)}
      >
        <TowerPin isTransmitter={isTransmitter} />
      </View>
    </GestureDetector>
  );
}

/** Follows the finger above the map, since a marker cannot draw outside its own bounds. */
export function DraggedPin({
  drag: { center },
  children,
}: {
  readonly drag: PinDrag;
  readonly children: ReactNode;
}) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: center.get().x },
      { translateY: center.get().y },
      { scale: DRAGGED_SCALE },
    ],
  }));
  return (
    <Animated.View style={[styles.target, styles.dragged, positionStyle]}>
      {children}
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
