import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useKeyboardInset } from '../components/keyboard-scroll-view';
import { sizes, spacing } from '../theme/tokens';

/** The search bar or a page's header, with its margins. */
export const TOP_BAR_HEIGHT = sizes.searchBar + 2 * spacing.sm;

interface PlacementRequests {
  readonly top: number | null;
  readonly bottomRequestCount: number;
}

const useRequests = create<PlacementRequests>(() => ({
  top: null,
  bottomRequestCount: 0,
}));

/**
 * While the caller's route is focused, toasts appear `top` points from the window's top edge. Null
 * is the default. A short window ignores it.
 */
export function useToastTop(top: number | null): void {
  useFocusEffect(
    useCallback(() => {
      useRequests.setState({ top });
      return () => useRequests.setState({ top: null });
    }, [top])
  );
}

/** While `isEnabled` and the caller's route is focused, toasts appear at the bottom, above the keyboard. */
export function useBottomToasts(isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const addRequests = (count: number) =>
        useRequests.setState(({ bottomRequestCount }) => ({
          bottomRequestCount: bottomRequestCount + count,
        }));
      addRequests(1);
      return () => addRequests(-1);
    }, [isEnabled])
  );
}

export function useToastPlacement() {
  const { top, bottomRequestCount } = useRequests();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const isShortWindow = useWindowDimensions().height < sizes.shortWindowHeight;
  return {
    position: bottomRequestCount > 0 ? 'bottom' : 'top',
    // A short window has no free space, so the toast covers the top bar instead of a result.
    topOffset: isShortWindow
      ? insets.top + spacing.sm
      : (top ?? insets.top + TOP_BAR_HEIGHT),
    bottomOffset: Math.max(insets.bottom, keyboardInset) + spacing.sm,
  } as const;
}
