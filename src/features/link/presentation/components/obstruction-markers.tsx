import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { t } from '@/core/i18n/translate';
import { radii, sizes, strokes } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

export function WorstObstructionMarker({
  isObstacle,
}: {
  readonly isObstacle: boolean;
}) {
  const styles = useStyles();
  return (
    <View accessible aria-label={t('worstObstruction')} style={styles.worst}>
      <Icon
        name={isObstacle ? 'obstacle' : 'mountain'}
        color="onFails"
        size="small"
      />
    </View>
  );
}

export function FirstObstructionMarker() {
  const styles = useStyles();
  return (
    <View accessible aria-label={t('firstObstruction')} style={styles.first} />
  );
}

const useStyles = createThemedStyles((palette) => ({
  worst: {
    width: sizes.swatch,
    height: sizes.swatch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: strokes.thick,
    borderColor: palette.pinBorder,
    backgroundColor: palette.fails,
  },
  first: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.full,
    borderWidth: strokes.heavy,
    borderColor: palette.fails,
    backgroundColor: palette.pinBorder,
  },
}));
