import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { durationsMs, sizes } from '../theme/tokens';

/** Below half a touch target, so that a quick tap on the next control still counts. */
const MAX_DISTANCE = sizes.touchTarget / 2 - 4;

interface Press {
  readonly x: number;
  readonly y: number;
  readonly timeMs: number;
}

/** Records a press, and returns false for the second tap of a double tap. */
export const AcceptPressContext = createContext<
  (event?: GestureResponderEvent) => boolean
>(() => true);

/**
 * Makes a double tap act once, also when the first tap replaces its control. Buttons compare the
 * two events. Anything else that the first tap reveals, such as the map or a text field, is
 * covered by an invisible view for the length of a double tap.
 */
export function DoubleTapGuard({ children }: { readonly children: ReactNode }) {
  const lastPressRef = useRef<Press>(null);
  const [coveredPress, setCoveredPress] = useState<Press | null>(null);

  const acceptPress = useCallback((event?: GestureResponderEvent) => {
    // An activation by a screen reader or a keyboard has no position.
    if (!event?.nativeEvent.pageX) return true;
    const { pageX: x, pageY: y } = event.nativeEvent;
    // The event's own time, since handling the first tap can delay the second.
    const press = { x, y, timeMs: event.timeStamp };
    if (lastPressRef.current && isDoubleTap(lastPressRef.current, press))
      return false;
    lastPressRef.current = press;
    setCoveredPress(press);
    return true;
  }, []);

  useEffect(() => {
    if (!coveredPress) return;
    const timeout = setTimeout(
      () => setCoveredPress(null),
      durationsMs.doubleTap
    );
    return () => clearTimeout(timeout);
  }, [coveredPress]);

  return (
    <AcceptPressContext value={acceptPress}>
      {children}
      {coveredPress && (
        <View
          collapsable={false}
          style={[styles.cover, { left: coveredPress.x, top: coveredPress.y }]}
        />
      )}
    </AcceptPressContext>
  );
}

function isDoubleTap(first: Press, second: Press): boolean {
  return (
    second.timeMs - first.timeMs < durationsMs.doubleTap &&
    Math.hypot(second.x - first.x, second.y - first.y) <= MAX_DISTANCE
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * MAX_DISTANCE,
    height: 2 * MAX_DISTANCE,
    marginLeft: -MAX_DISTANCE,
    marginTop: -MAX_DISTANCE,
    // Above toastify's 9,999,999.
    zIndex: 10_000_000,
  },
});
