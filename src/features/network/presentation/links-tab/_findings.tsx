import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconBadge } from '@/core/components/icon-badge';
import { Section } from '@/core/components/section';
import { opacities, spacing } from '@/core/theme/tokens';

import type { Network } from '../network-store';
import { listFindings } from './_list-findings';

const BADGES = {
  refused: {
    icon: 'warning',
    color: 'marginalText',
    background: 'marginalTint',
  },
  frequency: { icon: 'unlink', color: 'textSecondary', background: 'field' },
  split: { icon: 'unlink', color: 'marginalText', background: 'marginalTint' },
  critical: { icon: 'network', color: 'accent', background: 'accentTint' },
  sound: { icon: 'check', color: 'closesText', background: 'closesTint' },
} as const;

interface FindingsProps {
  readonly network: Network;
  readonly names: readonly string[];
  readonly joinAction: ReactNode;
}

export function Findings({ network, names, joinAction }: FindingsProps) {
  const findings = listFindings(network, names);
  if (findings.length === 0) return null;
  const isStale = network.summary.staleCount > 0;
  const lastSplit = findings.filter(({ kind }) => kind === 'split').at(-1);

  return (
    <View style={isStale && styles.stale}>
      <Section>
        {findings.map((finding) => (
          <View key={finding.title} style={styles.finding}>
            <View style={styles.row}>
              <IconBadge {...BADGES[finding.kind]} size="medium" />
              <View style={styles.texts}>
                <AppText variant="detailStrong">{finding.title}</AppText>
                <AppText variant="label" color="textSecondary">
                  {finding.text}
                </AppText>
              </View>
            </View>
            {finding === lastSplit && !isStale && joinAction}
          </View>
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: opacities.stale },
  finding: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
