import type { ReactNode } from 'react';
import { View } from 'react-native';

import { compactFontScale, radii, sizes, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ActionTileProps {
  readonly icon: IconName;
  readonly label: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

/** A command as an icon over a one-word label. */
export function ActionTile({
  icon,
  label,
  isDestructive = false,
  onPress,
}: ActionTileProps) {
  const styles = useStyles();
  const color = isDestructive ? 'failsText' : 'text';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} color={color} />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={compactFontScale}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** One card of {@link ActionTile}s. */
export function ActionTileRow({ children }: { readonly children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
  tile: {
    flexGrow: 1,
    minWidth: sizes.toolbarButton,
    minHeight: sizes.toolbarButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
