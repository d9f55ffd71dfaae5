import {
  type FC,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import {
  Sheet,
  SHEET_HANDLE_HEIGHT,
  type SheetHandle,
} from '@/core/components/sheet';
import type { SheetFooterProps } from '@/core/components/sheet-footer';
import { useBackButton } from '@/core/components/use-back-button';
import { useLayoutSize } from '@/core/components/use-layout-size';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';

import { usePanels } from './panel-store';

/** Leaves a third of the window to the map until the user pulls the sheet up. */
const MAX_HEIGHT_FRACTION = 0.64;

export interface PanelSheetHandle {
  /** Returns a sheet that was pulled up to its first height, so that the map shows. */
  readonly collapse: () => void;
}

interface PanelSheetProps {
  readonly ref?: Ref<PanelSheetHandle>;
  /** A string is shown as the heading. It wraps, since it may be a long name. */
  readonly title: ReactNode;
  readonly subtitle?: string;
  /** Buttons before the close button. */
  readonly headerActions?: ReactNode;
  /** The height that the content needs, if that is less than the limit. */
  readonly preferredHeight?: number;
  /** Like `preferredHeight`, but without the header's. */
  readonly contentHeight?: number;
  /** A `BottomSheetScrollView` or `BottomSheetFlatList`, with any fixed rows above it. */
  readonly children: ReactNode;
  /** Renders a `SheetFooter`. */
  readonly footerComponent?: FC<SheetFooterProps>;
  readonly onClose: () => void;
}

/** A sheet beside which the map stays usable. The map screen hides its controls for it. */
export function PanelSheet({
  ref,
  title,
  subtitle,
  headerActions,
  preferredHeight = Infinity,
  contentHeight = Infinity,
  children,
  footerComponent,
  onClose,
}: PanelSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const setSheetHeight = usePanels((state) => state.setSheetHeight);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const height = Math.min(
    preferredHeight,
    SHEET_HANDLE_HEIGHT + (headerSize.height || sizes.row) + contentHeight,
    useWindowDimensions().height * MAX_HEIGHT_FRACTION
  );
  const snapPoints = useMemo(() => [height, '100%'], [height]);

  useEffect(() => {
    setSheetHeight(height);
    return () => setSheetHeight(null);
  }, [height, setSheetHeight]);

  useImperativeHandle(ref, () => ({
    collapse: () => sheetRef.current?.collapse(),
  }));

  // `close` skips `onClose` when the snap points change during its animation.
  const closeSheet = () => sheetRef.current?.forceClose();
  useBackButton(closeSheet);

  return (
    <Sheet
      ref={sheetRef}
      snapPoints={snapPoints}
      footerComponent={footerComponent}
      onClose={onClose}
    >
      <View onLayout={handleHeaderLayout} style={styles.header}>
        <View style={styles.titles}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={compactFontScale}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
          {subtitle && (
            <AppText
              variant="label"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={compactFontScale}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {headerActions}
        <IconButton
          icon="close"
          background="control"
          label={t('close')}
          onPress={closeSheet}
        />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
