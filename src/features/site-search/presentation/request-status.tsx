import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Callout } from '@/core/components/callout';
import { InlineMessage } from '@/core/components/inline-message';
import { Section } from '@/core/components/section';
import { StatusRow } from '@/core/components/status-row';
import { isRetryable } from '@/core/errors/failure';
import { t, translateMessage } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/use-theme';
import { ConnectionBanner } from '@/features/connection/presentation/connection-banner';
import { useConnection } from '@/features/connection/presentation/connection-store';
import { hasCapability } from '@/features/project/domain/plan';

import type { RequestState } from './search-requester';

const SECOND_MS = 1000;

interface RequestStatusProps {
  readonly request: RequestState;
  readonly loadingText: string;
  readonly unsupportedTitle: string;
  readonly onRetry: () => void;
  readonly onCancel: () => void;
  /** Shown while a request can be sent and none is pending or has failed. */
  readonly children: ReactNode;
}

/** Why no request can be sent, or the pending or failed one. */
export function RequestStatus({
  request,
  loadingText,
  unsupportedTitle,
  onRetry,
  onCancel,
  children,
}: RequestStatusProps) {
  const palette = usePalette();
  const availability = useConnection((state) => state.availability);
  const isUnsupported = useConnection(
    (state) =>
      state.areCapabilitiesKnown && !hasCapability(state.server, 'site-search')
  );

  if (request.status === 'loading')
    return (
      <StatusRow
        button={
          <Button appearance="neutral" label={t('cancel')} onPress={onCancel} />
        }
      >
        <ActivityIndicator color={palette.textSecondary} aria-hidden />
        <AppText variant="detail" aria-live="polite">
          {loadingText}
        </AppText>
        <ElapsedTime />
      </StatusRow>
    );
  if (availability !== 'available') return <ConnectionBanner />;
  if (isUnsupported)
    return (
      <Section>
        <Callout
          icon="serverOff"
          color="marginalText"
          background="marginalTint"
          title={unsupportedTitle}
          text={t('findUnsupportedText')}
        />
      </Section>
    );
  if (request.status === 'failed')
    return (
      <StatusRow
        button={
          isRetryable(request.failure) && (
            <Button label={t('retry')} onPress={onRetry} />
          )
        }
      >
        <InlineMessage
          tone="error"
          text={translateMessage(request.failure.message)}
          style={styles.message}
        />
      </StatusRow>
    );
  return children;
}

/** The protocol reports no progress, so the time shows that the request is still running. */
function ElapsedTime() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((n) => n + 1), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <AppText variant="detail" color="textSecondary" style={styles.time}>
      {seconds > 0 && t('findElapsed', { seconds })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  time: { flexGrow: 1, flexShrink: 0, fontVariant: ['tabular-nums'] },
});
