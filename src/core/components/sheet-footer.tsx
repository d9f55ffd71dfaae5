import {
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, strokes } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { ButtonGroup } from './button-group';

export type SheetFooterProps = BottomSheetFooterProps;

/** Buttons that stay at the bottom of a sheet while its content scrolls. Render it from the sheet's `footerComponent`. */
export function SheetFooter({
  animatedFooterPosition,
  children,
}: SheetFooterProps & { readonly children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xs;
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <ButtonGroup style={[styles.footer, { paddingBottom }]}>
        {children}
      </ButtonGroup>
    </BottomSheetFooter>
  );
}

/** Ends the scrolling content, so that its last row can clear the footer. */
export function SheetFooterSpace() {
  return <View style={useStyles().space} />;
}

const useStyles = createThemedStyles((palette) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    borderTopWidth: strokes.thin,
    borderColor: palette.separator,
    backgroundColor: palette.page,
  },
  // With large text the buttons take two lines.
  space: { height: 2 * sizes.touchTarget },
}));
