import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_HANDLE_HEIGHT } from '@/core/components/sheet';
import { sizes, spacing } from '@/core/theme/tokens';

const MAX_COLLAPSED_FRACTION = 0.56;

/** The space under the summary of the collapsed sheet. */
export function getSummaryGap(bottomInset: number): number {
  return Math.max(bottomInset, spacing.md);
}

/** The height of the collapsed link sheet, which offsets the map's controls and camera padding. */
export function useLinkSheetHeight() {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [summaryHeight, setSummaryHeight] = useState<number>(
    sizes.linkSummaryHeight
  );
  const collapsedHeight = Math.min(
    SHEET_HANDLE_HEIGHT + summaryHeight + getSummaryGap(insets.bottom),
    window.height * MAX_COLLAPSED_FRACTION
  );
  return { collapsedHeight, handleSummaryLayout: setSummaryHeight };
}
