import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { StaleTag } from '@/core/components/stale-tag';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { describeFrequency } from '@/core/units/frequency';
import { describeDistance } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { LinkResult } from '../../domain/link-result';
import { VerdictBadge } from '../components/verdict-badge';
import { useLink } from '../link-store';
import { useIsLinkStale } from '../use-open-link';

export function ProfileHeader({ result }: { readonly result: LinkResult }) {
  const system = useLengthSystem();
  const palette = usePalette();
  const isStale = useIsLinkStale();
  const isLoading = useLink((state) => state.request.status === 'loading');
  const quantities = [
    describeDistance(result.analysis.distanceM, system),
    describeFrequency(result.plan.propagation.freqMHz),
  ];
  return (
    <View style={styles.header}>
      <VerdictBadge verdict={result.verdict} isStale={isStale} />
      {isStale ? (
        <View style={styles.status}>
          {isLoading && (
            <ActivityIndicator
              aria-label={t('linkLoading')}
              color={palette.textSecondary}
            />
          )}
          <StaleTag />
        </View>
      ) : (
        <AppText variant="detail" color="textSecondary">
          {quantities.map(formatQuantity).join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
