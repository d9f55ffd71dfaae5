import { useSyncExternalStore } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** On Android, the height leaves out the navigation bar. */
function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** The distance from the window's bottom edge to the top of the keyboard, or 0 while it is hidden. */
export function useKeyboardInset(): number {
  const insets = useSafeAreaInsets();
  const height = useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
  return height > 0 && Platform.OS === 'android'
    ? height + insets.bottom
    : height;
}

/**
 * A scroll view that reaches the window's bottom edge, and keeps its content and the focused field
 * above the keyboard. Edge-to-edge Android does not resize the window, so there it shrinks itself.
 */
export function KeyboardScrollView({ style, ...props }: ScrollViewProps) {
  const keyboardInset = useKeyboardInset();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={[
        style,
        Platform.OS === 'android' && { marginBottom: keyboardInset },
      ]}
      {...props}
    />
  );
}
