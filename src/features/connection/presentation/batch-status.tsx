import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { InlineMessage } from '@/core/components/inline-message';
import { StaleTag } from '@/core/components/stale-tag';
import { StatusRow } from '@/core/components/status-row';
import type { Failure } from '@/core/errors/failure';
import { t, translateMessage } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/use-theme';

import { UNAVAILABLE_TEXT_KEYS } from './connection-banner';
import { useConnection } from './connection-store';

/** The state of a request for many links. */
export type BatchRequest =
  | { readonly status: 'idle' | 'cancelled' }
  | { readonly status: 'computing'; readonly percent: number }
  | { readonly status: 'failed'; readonly failure: Failure };

interface BatchStatusProps {
  readonly request: BatchRequest;
  /** Says what the Compute button would compute. */
  readonly pendingText: string;
  /** Whether an earlier result is on screen. */
  readonly isStale: boolean;
  readonly onCompute: () => void;
  readonly onCancel: () => void;
}

/** Why a result of many links is not current, and what to do about it. */
export function BatchStatus({
  request,
  pendingText,
  isStale,
  onCompute,
  onCancel,
}: BatchStatusProps) {
  const palette = usePalette();
  const availability = useConnection((state) => state.availability);

  if (request.status === 'computing')
    return (
      <StatusRow
        button={
          <Button appearance="neutral" label={t('cancel')} onPress={onCancel} />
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
          text={t(UNAVAILABLE_TEXT_KEYS[availability])}
          style={styles.message}
        />
        {isStale && <StaleTag />}
      </StatusRow>
    );

  if (request.status === 'failed')
    return (
      <StatusRow button={<Button label={t('retry')} onPress={onCompute} />}>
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
          onPress={onCompute}
        />
      }
    >
      <AppText variant="detail">{pendingText}</AppText>
    </StatusRow>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
