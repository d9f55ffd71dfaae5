import { classifyMargin } from '@ridgelink/protocol';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import {
  compactFontScale,
  opacities,
  radii,
  sizes,
  spacing,
} from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { useSiteCommands } from '@/features/sites/presentation/use-site-commands';

import { canLink, type NetworkNode } from '../../domain/network-node';
import { findBudget, isBudgetCurrent } from '../../domain/pair-budgets';
import type { Network } from '../network-store';
import { formatWholeMargin } from '../network-texts';

const APPEARANCES = {
  closes: { variant: 'labelStrong', color: 'closesText', fill: 'closesTint' },
  marginal: {
    variant: 'labelStrong',
    color: 'marginalText',
    fill: 'marginalTint',
  },
  fails: { variant: 'label', color: 'textSecondary', fill: 'field' },
  none: { variant: 'label', color: 'textSecondary', fill: 'card' },
} as const;

interface CellContent {
  readonly appearance: keyof typeof APPEARANCES;
  readonly text: string;
  /** Read by screen readers. */
  readonly description: string;
}

function describeDirection(
  { budgets }: Network,
  transmitter: NetworkNode,
  receiver: NetworkNode
): CellContent {
  if (transmitter.freqMHz !== receiver.freqMHz)
    return {
      appearance: 'none',
      text: '≠',
      description: t('cellOtherFrequency'),
    };
  if (!canLink(transmitter, receiver))
    return {
      appearance: 'none',
      text: '–',
      description: t('cellNoTransmitter'),
    };

  const budget = findBudget(budgets, transmitter, receiver);
  if (!budget)
    return { appearance: 'fails', text: '', description: t('cellMissing') };
  if (budget.marginDb === null)
    return { appearance: 'fails', text: '?', description: t('cellRefused') };
  const verdict = classifyMargin(budget.marginDb);
  const text = formatWholeMargin(budget.marginDb);
  return {
    appearance: verdict,
    text,
    description: t(`cellMargin.${verdict}`, { margin: text }),
  };
}

interface MarginCellProps {
  readonly network: Network;
  readonly names: readonly string[];
  readonly transmitterIndex: number;
  readonly receiverIndex: number;
}

/** One direction's margin, which opens that link. */
export function MarginCell({
  network,
  names,
  transmitterIndex,
  receiverIndex,
}: MarginCellProps) {
  const palette = usePalette();
  const { openLink } = useSiteCommands();
  const transmitter = network.nodes[transmitterIndex]!;
  const receiver = network.nodes[receiverIndex]!;
  const { appearance, text, description } = describeDirection(
    network,
    transmitter,
    receiver
  );
  const { variant, color, fill } = APPEARANCES[appearance];
  const budget = findBudget(network.budgets, transmitter, receiver);
  const isStale = !!budget && !isBudgetCurrent(budget, transmitter, receiver);

  return (
    <Touchable
      aria-label={t(isStale ? 'staleCellLabel' : 'cellLabel', {
        from: names[transmitterIndex]!,
        to: names[receiverIndex]!,
        description,
      })}
      disabled={appearance === 'none'}
      onPress={() => openLink(transmitter.siteId, receiver.siteId)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: palette[fill] },
          isStale && styles.stale,
        ]}
      >
        <AppText
          variant={variant}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={compactFontScale}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xxs },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
  },
  stale: { opacity: opacities.stale },
});
