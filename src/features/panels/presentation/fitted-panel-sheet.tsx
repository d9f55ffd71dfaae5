import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '@/core/components/use-layout-size';
import { sizes, spacing } from '@/core/theme/tokens';

import { PanelSheet } from './panel-sheet';

/** Stands in for the content's height until its first layout. */
const ESTIMATED_CONTENT_HEIGHT = 3 * sizes.row;

type FittedPanelSheetProps = Omit<
  ComponentProps<typeof PanelSheet>,
  'preferredHeight' | 'contentHeight'
>;

/** A `PanelSheet` that is only as tall as its few rows of `children`. */
export function FittedPanelSheet({
  children,
  ...sheetProps
}: FittedPanelSheetProps) {
  const insets = useSafeAreaInsets();
  const [{ height }, handleLayout] = useLayoutSize();
  return (
    <PanelSheet
      {...sheetProps}
      contentHeight={height || ESTIMATED_CONTENT_HEIGHT}
    >
      <BottomSheetScrollView>
        <View
          onLayout={handleLayout}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
