import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/core/theme/tokens';

export const overlayStyles = StyleSheet.create({
  /** Centres controls over the map, and passes touches between them through to it. */
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
