import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/core/theme/tokens';

/** A row calls this with its view when its input gains focus. */
export const FocusedRowContext = createContext<(row: View | null) => void>(
  () => {}
);

/**
 * The sheet shrinks its content above the keyboard but does not scroll it, so this brings the
 * focused row, with its error, to the top.
 */
export function FormScrollView({ children }: { readonly children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedRowRef = useRef<View>(null);

  const scrollToFocusedRow = useCallback(() => {
    if (!contentRef.current || !Keyboard.isVisible()) return;
    focusedRowRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, top - sizes.row),
        animated: true,
      })
    );
  }, []);

  const handleRowFocus = useCallback(
    (row: View | null) => {
      focusedRowRef.current = row;
      scrollToFocusedRow();
    },
    [scrollToFocusedRow]
  );

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedRow
    );
    return () => subscription.remove();
  }, [scrollToFocusedRow]);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      testID="parameters-form"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedRow}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <FocusedRowContext value={handleRowFocus}>{children}</FocusedRowContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
