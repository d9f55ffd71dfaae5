import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import { compactFontScale, radii, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { formatSigned } from '@/core/units/format-number';
import { describeHeight, formatAntennaHeight } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import { roundRaisedHeightM } from '../../domain/antenna-heights';
import type { LinkResult } from '../../domain/link-result';
import { computeLeastClearanceM } from '../../domain/path-analysis';
import type { CursorStore } from './_cursor-store';

interface MastReadoutProps {
  readonly result: LinkResult;
  readonly cursor: CursorStore;
}

/** The height and the path's least clearance while a mast is dragged. */
export function MastReadout({ result, cursor }: MastReadoutProps) {
  const styles = useStyles();
  const system = useLengthSystem();
  const mastDrag = useStore(cursor, (state) => state.mastDrag);
  if (!mastDrag) return null;

  const { end, riseM } = mastDrag;
  const heightM = roundRaisedHeightM(result, end, riseM, system);
  const clearanceM = computeLeastClearanceM(result.analysis, end, riseM);
  return (
    <View style={styles.bar}>
      <View style={[styles.pill, clearanceM < 0 && styles.blocked]}>
        <AppText
          variant="captionStrong"
          color={clearanceM < 0 ? 'onFails' : 'onCloses'}
          maxFontSizeMultiplier={compactFontScale}
        >
          {t('mastReadout', {
            height: formatAntennaHeight(
              { ...result.plan[end], heightM },
              system
            ),
            clearance: formatQuantity(
              describeHeight(clearanceM, system, formatSigned)
            ),
          })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    position: 'absolute',
    top: spacing.xs + spacing.xxs,
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: palette.closes,
  },
  blocked: { backgroundColor: palette.fails },
}));
