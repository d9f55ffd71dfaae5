import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet, type SheetHandle } from '@/core/components/sheet';
import { useBackButton } from '@/core/components/use-back-button';
import { spacing } from '@/core/theme/tokens';

import { LinkFailure } from '../components/link-failure';
import { useLink } from '../link-store';
import { LinkDetails } from './_link-details';
import { LinkHeader } from './_link-header';
import { LinkProblem } from './_link-problem';
import { LinkSummary } from './_link-summary';
import { getSummaryGap } from './use-link-sheet-height';

const EXPANDED_HEIGHT = '92%';

interface LinkSheetProps {
  /** Further buttons for the details. */
  readonly actions: ReactNode;
  /** From `useLinkSheetHeight`. */
  readonly collapsedHeight: number;
  readonly onSummaryLayout: ViewProps['onLayout'];
}

export function LinkSheet({
  actions,
  collapsedHeight,
  onSummaryLayout,
}: LinkSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const insets = useSafeAreaInsets();
  const result = useLink((state) => state.result);
  const closeLink = useLink((state) => state.closeLink);
  const [isExpanded, setIsExpanded] = useState(false);

  const snapPoints = useMemo(
    () => [collapsedHeight, EXPANDED_HEIGHT],
    [collapsedHeight]
  );

  // `close` skips `onClose` when the summary changes height during its animation.
  const closeSheet = () => sheetRef.current?.forceClose();
  const toggleSheet = () => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1);
  useBackButton(isExpanded ? toggleSheet : closeSheet);

  return (
    <Sheet
      ref={sheetRef}
      snapPoints={snapPoints}
      onChange={(index) => setIsExpanded(index > 0)}
      onClose={closeLink}
    >
      <BottomSheetScrollView
        testID="link-panel"
        contentContainerStyle={[
          styles.content,
          {
            gap: getSummaryGap(insets.bottom),
            paddingBottom: insets.bottom + spacing.xl,
          },
        ]}
      >
        <View onLayout={onSummaryLayout} style={styles.summary}>
          <LinkHeader
            isExpanded={isExpanded}
            onToggle={toggleSheet}
            onClose={closeSheet}
          />
          <LinkProblem />
          <LinkFailure />
          <LinkSummary />
        </View>
        {result && <LinkDetails result={result} actions={actions} />}
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  summary: { gap: spacing.xs },
});
