import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Callout } from '@/core/components/callout';
import { InlineMessage } from '@/core/components/inline-message';
import { Section } from '@/core/components/section';
import { StatusRow } from '@/core/components/status-row';
import { isRetryable } from '@/core/errors/failure';
import { t, translateMessage } from '@/core/i18n/translate';
import { ConnectionBanner } from '@/features/connection/presentation/connection-banner';
import { useConnection } from '@/features/connection/presentation/connection-store';
import { hasCapability } from '@/features/project/domain/plan';

import type { RequestState } from './search-requester';

interface RequestStatusProps {
  readonly request: RequestState;
  /** Shown while the request is pending. */
  readonly progress: ReactNode;
  readonly unsupportedTitle: string;
  readonly onRetry: () => void;
  /** Shown while a request can be sent and none is pending or has failed. */
  readonly children: ReactNode;
}

/** Why no request can be sent, or the pending or failed one. */
export function RequestStatus({
  request,
  progress,
  unsupportedTitle,
  onRetry,
  children,
}: RequestStatusProps) {
  const availability = useConnection((state) => state.availability);
  const isUnsupported = useConnection(
    (state) =>
      state.areCapabilitiesKnown && !hasCapability(state.server, 'site-search')
  );

  if (request.status === 'loading') return progress;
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

const styles = StyleSheet.create({ message: { flex: 1 } });
