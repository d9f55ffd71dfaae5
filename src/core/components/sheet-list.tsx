import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, strokes } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';

/** In window heights. The default of 21 would mount every row of a large project. */
const WINDOW_SIZE = 5;

interface SheetListProps<Item> {
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  readonly renderRow: (item: Item) => ReactElement;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
}

/** The scrolling content of a sheet, as one card that mounts only the rows near the screen. */
export function SheetList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
}: SheetListProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getKey}
      windowSize={WINDOW_SIZE}
      renderItem={({ item, index }: ListRenderItemInfo<Item>) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <View style={styles.separator} />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.xl },
      ]}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  row: { backgroundColor: palette.card, overflow: 'hidden' },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  separator: {
    height: strokes.thin,
    marginLeft: spacing.lg,
    backgroundColor: palette.separator,
  },
}));
