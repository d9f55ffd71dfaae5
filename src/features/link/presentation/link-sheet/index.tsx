import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet, type SheetHandle } from '@/core/components/sheet';
import { useBackButton } from '@/core/components/use-back-button';
import { useLayoutSize } from '@/core/components/use-layout-size';
import { spacing } from '@/core/theme/tokens';

import { LinkFailure } from '../components/link-failure';
import { useLink } from '../link-store';
import { LinkDetails } from './_link-details';
import { LinkHeader } from './_link-header';
import { LinkProblem } from './_link-problem';
import { LinkSummary } from './_link-summary';
import { getSummaryGap } from './use-link-sheet-height';

interface LinkSheetProps {
  /** Further buttons for the details. */
  readonly actions: ReactNode;
  /** From `useLinkSheetHeight`. */
  readonly collapsedHeight: number;
  /** Takes the height of the header and the summary. */
  readonly onSummaryLayout: (height: number) => void;
}

export function LinkSheet({
  actions,
  collapsedHeight,
  onSummaryLayout,
}: LinkSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const insets = useSafeAreaInsets();
  const result = useLink((state) => state.result);
  const closeLink = useLink((state) => state.closeLink);
  const [isExpanded, setIsExpanded] = useState(false);

  const snapPoints = useMemo(
    () => [collapsedHeight, '100%'],
    [collapsedHeight]
  );

  const [header, handleHeaderLayout] = useLayoutSize();
  const [summary, handleSummaryLayout] = useLayoutSize();
  useEffect(() => {
    if (header.width > 0 && summary.width > 0)
      onSummaryLayout(header.height + summary.height);
  }, [header, summary, onSummaryLayout]);

  // The details stay below the window's edge until the sheet rises.
  const sheetIndex = useSharedValue(0);
  const hiddenOffset = getSummaryGap(insets.bottom) - spacing.sm;
  const detailsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - sheetIndex.get()) * hiddenOffset }],
  }));

  function handleChange(index: number) {
    setIsExpanded(index > 0);
    if (index === 0) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  // `close` skips `onClose` when the summary changes height during its animation.
  const closeSheet = () => sheetRef.current?.forceClose();
  const toggleSheet = () => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1);
  useBackButton(isExpanded ? toggleSheet : closeSheet);

  return (
    <Sheet
      ref={sheetRef}
      snapPoints={snapPoints}
      animatedIndex={sheetIndex}
      onChange={handleChange}
      onClose={closeLink}
    >
      <View testID="link-panel" style={styles.panel}>
        <View onLayout={handleHeaderLayout} style={styles.header}>
          <LinkHeader
            isExpanded={isExpanded}
            onToggle={toggleSheet}
            onClose={closeSheet}
          />
        </View>
        <BottomSheetScrollView
          ref={scrollViewRef}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <View onLayout={handleSummaryLayout} style={styles.summary}>
            <LinkProblem />
            <LinkFailure />
            <LinkSummary />
          </View>
          {result && (
            <Animated.View style={detailsStyle}>
              <LinkDetails result={result} actions={actions} />
            </Animated.View>
          )}
        </BottomSheetScrollView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  summary: { gap: spacing.xs },
});
