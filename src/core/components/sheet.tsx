import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import { type Ref, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { slideEasing } from '../theme/easing';
import { shadows } from '../theme/palettes';
import { durationsMs, radii, sizes, spacing, strokes } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { TOP_BAR_HEIGHT, useBottomToasts } from '../toasts/toast-placement';
import { FieldContainerContext } from './field-container';

export type SheetHandle = BottomSheet;

export const SHEET_HANDLE_HEIGHT = spacing.lg;

const ANIMATION_CONFIG = { duration: durationsMs.slide, easing: slideEasing };

const PAN_OFFSET_RANGE: [number, number] = [-spacing.sm, spacing.sm];

interface SheetProps extends BottomSheetProps {
  readonly ref: Ref<SheetHandle>;
}

/** A bottom sheet that opens when it mounts. Unmount it in `onClose`. */
export function Sheet({ onChange, ...props }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [top, setTop] = useState(Infinity);
  // A toast at the top would cover the header of a tall sheet.
  useBottomToasts(top < insets.top + 2 * TOP_BAR_HEIGHT);
  return (
    <FieldContainerContext value="sheet">
      <BottomSheet
        // An accessible sheet hides its children from VoiceOver.
        accessible={false}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={false}
        enablePanDownToClose
        // Leaves horizontal drags to a slider in the sheet.
        activeOffsetY={PAN_OFFSET_RANGE}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        // adjustResize turns keyboard avoidance off under edge-to-edge.
        android_keyboardInputMode="adjustPan"
        topInset={insets.top + spacing.sm}
        style={{
          marginHorizontal: Math.max(0, (width - sizes.contentMaxWidth) / 2),
        }}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.indicator}
        onChange={(index, position, type) => {
          setTop(position);
          onChange?.(index, position, type);
        }}
        {...props}
      />
    </FieldContainerContext>
  );
}

const useStyles = createThemedStyles((palette) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: strokes.thin,
    borderBottomWidth: 0,
    borderColor: palette.panelBorder,
    backgroundColor: palette.page,
    boxShadow: shadows.panel,
  },
  handle: {
    height: SHEET_HANDLE_HEIGHT,
    padding: 0,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
  indicator: { width: sizes.sheetHandleWidth, backgroundColor: palette.handle },
}));
