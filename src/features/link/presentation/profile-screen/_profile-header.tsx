import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { StaleTag } from '@/core/components/stale-tag';
import { spacing } from '@/core/theme/tokens';
import { describeFrequency } from '@/core/units/frequency';
import { describeDistance } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { LinkResult } from '../../domain/link-result';
import { VerdictBadge } from '../components/verdict-badge';
import { useIsLinkStale } from '../use-open-link';

export function ProfileHeader({ result }: { readonly result: LinkResult }) {
  const system = useLengthSystem();
  const isStale = useIsLinkStale();
  const facts = [
    describeDistance(result.analysis.distanceM, system),
    describeFrequency(result.plan.propagation.freqMHz),
  ];
  return (
    <View style={styles.header}>
      <VerdictBadge verdict={result.verdict} isStale={isStale} />
      {isStale ? (
        <StaleTag />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {facts.map(formatQuantity).join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
