import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { InlineMessage } from '@/core/components/inline-message';
import { Section } from '@/core/components/section';
import { StaleTag } from '@/core/components/stale-tag';
import { t, translateMessage } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { useConnection } from '@/features/connection/presentation/connection-store';

import type { NetworkSummary } from '../../domain/network-summary';
import { useNetwork } from '../network-store';
import { formatLinkCount } from '../network-texts';

const UNAVAILABLE_KEYS = {
  offline: 'bannerOffline',
  unreachable: 'bannerUnreachable',
  unconfigured: 'bannerUnconfigured',
} as const;

/** Why some links are not current, and what to do about it. Nothing while all are. */
export function NetworkStatus({
  summary,
}: {
  readonly summary: NetworkSummary;
}) {
  const palette = usePalette();
  const { request, computeLinks, cancelLinks } = useNetwork((state) => state);
  const availability = useConnection((state) => state.availability);
  const pendingCount = summary.missingCount + summary.staleCount;
  if (pendingCount === 0) return null;

  if (request.status === 'computing')
    return (
      <StatusRow
        button={
          <Button
            appearance="neutral"
            label={t('cancel')}
            onPress={cancelLinks}
          />
        }
      >
        <ActivityIndicator color={palette.textSecondary} aria-hidden />
        <AppText variant="detail">
          {t('linksComputing', { percent: request.percent })}
        </AppText>
      </StatusRow>
    );

  if (availability !== 'available')
    return (
      <StatusRow>
        <InlineMessage
          tone="warning"
          text={t(UNAVAILABLE_KEYS[availability])}
          style={styles.message}
        />
        {summary.staleCount > 0 && <StaleTag />}
      </StatusRow>
    );

  if (request.status === 'failed')
    return (
      <StatusRow button={<Button label={t('retry')} onPress={computeLinks} />}>
        <InlineMessage
          tone="error"
          text={translateMessage(request.failure.message)}
          style={styles.message}
        />
      </StatusRow>
    );

  return (
    <StatusRow
      button={
        <Button
          appearance="filled"
          label={t('linksCompute')}
          onPress={computeLinks}
        />
      }
    >
      <AppText variant="detail">
        {t(summary.missingCount > 0 ? 'linksMissing' : 'linksStale', {
          links: formatLinkCount(pendingCount),
        })}
      </AppText>
    </StatusRow>
  );
}

interface StatusRowProps {
  readonly children: ReactNode;
  readonly button?: ReactNode;
}

function StatusRow({ children, button }: StatusRowProps) {
  return (
    <Section>
      <View testID="network-status" style={styles.row}>
        <View style={styles.content}>{children}</View>
        {button}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
