import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { StaleTag } from '@/core/components/stale-tag';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { describeFrequency } from '@/core/units/frequency';
import { describeDistance } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { LinkResult } from '../../domain/link-result';
import { VerdictBadge } from '../components/verdict-badge';
import { useLink } from '../link-store';
import { describeMargin } from '../link-texts';
import { useIsLinkStale } from '../use-open-link';
import { VERDICT_STYLES } from '../verdict-style';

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
        <View style={styles.figures}>
          <AppText
            variant="detailStrong"
            maxFontSizeMultiplier={compactFontScale}
            color={VERDICT_STYLES[result.verdict].text}
          >
            {t('marginValue', {
              margin: formatQuantity(describeMargin(result)),
            })}
          </AppText>
          <AppText
            maxFontSizeMultiplier={compactFontScale}
            variant="caption"
            color="textSecondary"
          >
            {quantities.map(formatQuantity).join(' · ')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { alignItems: 'flex-end' },
  header: {
    // The chart stays still while the status replaces the figures.
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
