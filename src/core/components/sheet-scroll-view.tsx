import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

export interface SheetScrollViewHandle {
  readonly scrollToField: (field: HostInstance) => void;
}

interface SheetScrollViewProps {
  readonly ref?: Ref<SheetScrollViewHandle>;
  readonly children: ReactNode;
  readonly testID?: string;
}

/**
 * The scrolling content of a sheet. The sheet shrinks its content above the keyboard but does not
 * scroll it, so this brings the focused field, with room for its error, to the top.
 */
export function SheetScrollView({
  ref,
  children,
  testID,
}: SheetScrollViewProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((field: HostInstance) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - sizes.row) })
    );
  }, []);
  useImperativeHandle(ref, () => ({ scrollToField }), [scrollToField]);

  const scrollToFocusedField = useCallback(() => {
    const field =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (field) scrollToField(field);
  }, [scrollToField]);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedField
    );
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      testID={testID}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        // On Android the sheet rises by the keyboard's height without the navigation bar's.
        style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
