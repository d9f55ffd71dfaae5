import { type ScaledSize, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import {
  compactFontScale,
  linkMatrix,
  radii,
  sizes,
  spacing,
} from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { shortenName } from '@/features/project/domain/names';

import { abbreviateNames } from '../../domain/column-labels';
import type { Network } from '../network-store';
import { MarginCell } from './_margin-cell';

const HORIZONTAL_INSETS = 2 * spacing.lg + spacing.md + spacing.xs;

/** The width of the name column, or null when the matrix does not fit with cells that a thumb can hit. */
export function computeNameWidth(
  siteCount: number,
  { width, fontScale }: ScaledSize
): number | null {
  const freeWidth =
    Math.min(width, sizes.contentMaxWidth) -
    HORIZONTAL_INSETS -
    siteCount * sizes.touchTarget;
  return freeWidth >= linkMatrix.minNameWidth * fontScale
    ? Math.min(freeWidth, linkMatrix.maxNameWidth)
    : null;
}

interface LinkMatrixProps {
  readonly network: Network;
  readonly names: readonly string[];
  readonly nameWidth: number;
}

/** Each row transmits to each column. */
export function LinkMatrix({ network, names, nameWidth }: LinkMatrixProps) {
  const styles = useStyles();
  const abbreviations = abbreviateNames(names);
  // Without distinct abbreviations, numbers tie the columns to the rows.
  const numberWidth = abbreviations ? 0 : spacing.lg;
  const { fontScale } = useWindowDimensions();
  const characterWidth =
    linkMatrix.characterWidth * Math.min(fontScale, compactFontScale);
  const lineLength = Math.floor((nameWidth - numberWidth) / characterWidth);

  /** Two lines, or one if the first word would break across them. */
  function fitName(name: string): string {
    const isBroken = name.split(' ')[0]!.length > lineLength;
    const maxLength = isBroken
      ? lineLength
      : 2 * lineLength - linkMatrix.wrapAllowance;
    return shortenName(name, names, maxLength);
  }

  return (
    <View testID="link-matrix" style={styles.card}>
      <View aria-hidden style={styles.header}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={compactFontScale}
          style={{ width: nameWidth }}
        >
          {t('linkMatrixTitle')}
        </AppText>
        {network.nodes.map(({ siteId }, index) => (
          <AppText
            key={siteId}
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={compactFontScale}
            style={styles.column}
          >
            {abbreviations?.[index] ?? index + 1}
          </AppText>
        ))}
      </View>
      {network.nodes.map(({ siteId }, rowIndex) => (
        <View key={siteId} style={styles.row}>
          <View aria-hidden style={[styles.row, { width: nameWidth }]}>
            {!abbreviations && (
              <AppText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1}
                style={{ width: numberWidth, flexShrink: 0 }}
              >
                {rowIndex + 1}
              </AppText>
            )}
            <AppText
              variant="label"
              maxFontSizeMultiplier={compactFontScale}
              style={styles.name}
            >
              {fitName(names[rowIndex]!)}
            </AppText>
          </View>
          {network.nodes.map((receiver, columnIndex) => (
            <View key={receiver.siteId} style={styles.cell}>
              {columnIndex !== rowIndex && (
                <MarginCell
                  network={network}
                  names={names}
                  transmitterIndex={rowIndex}
                  receiverIndex={columnIndex}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
  header: { flexDirection: 'row', paddingBottom: spacing.xxs },
  column: { flex: 1, textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, minWidth: 0 },
  cell: { flex: 1, flexDirection: 'row' },
}));
