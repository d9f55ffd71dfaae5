import { useEffect, useEffectEvent, useState } from 'react';

import { type Message, translateMessage } from '@/core/i18n/translate';
import { showToast, withdrawToast } from '@/core/toasts/toast-host';
import {
  completeServerUrl,
  normalizeServerUrl,
} from '@/features/app-settings/domain/server-url';
import {
  selectServerUrl,
  useSettings,
} from '@/features/app-settings/presentation/settings-store';
import { useConnectionApi } from '@/features/connection/presentation/connection-store';

type ServerCheck =
  | { readonly status: 'untested' | 'testing' }
  | { readonly status: 'connected'; readonly version: string }
  | { readonly status: 'invalid' | 'failed'; readonly message: Message };

const UNTESTED: ServerCheck = { status: 'untested' };

/** The server URL is saved when its field loses focus, on Test connection, and on leaving the screen. */
export function useServerForm() {
  const connection = useConnectionApi();
  const serverUrl = useSettings(selectServerUrl);
  const builtInServerUrl = useSettings((state) => state.builtInServerUrl);
  const updateSettings = useSettings((state) => state.updateSettings);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [check, setCheck] = useState<ServerCheck>(UNTESTED);

  /** Returns the reason when the typed text is rejected. */
  function saveUrl(text = typedText): Message | null {
    if (text === null) return null;
    const url = normalizeServerUrl(text);
    if (url.isErr()) {
      setCheck({ status: 'invalid', message: url.error });
      return url.error;
    }
    updateSettings({
      serverUrl: url.value === builtInServerUrl ? null : url.value,
    });
    setTypedText(null);
    return null;
  }

  async function testConnection(text = typedText) {
    if (saveUrl(text)) return;
    if (text === null && serverUrl === null)
      return setCheck({
        status: 'invalid',
        message: { key: 'serverUrlRequired' },
      });

    const testing: ServerCheck = { status: 'testing' };
    setCheck(testing);
    const outcome = (
      await connection.getState().probeServer()
    ).match<ServerCheck>(
      ({ version }) => ({ status: 'connected', version }),
      ({ code, message }) =>
        code === 'cancelled' ? UNTESTED : { status: 'failed', message }
    );
    // The row reports the failure, so the toast would say it twice.
    if (outcome.status === 'failed') withdrawToast('outage');
    // An edit made during the test discards its outcome.
    setCheck((current) => (current === testing ? outcome : current));
  }

  function changeText(text: string | null) {
    setTypedText(text);
    setCheck(UNTESTED);
  }

  function resetUrl() {
    changeText(null);
    updateSettings({ serverUrl: null });
  }

  const saveUrlOnUnmount = useEffectEvent(() => {
    const reason = saveUrl();
    if (reason)
      showToast({
        tone: 'error',
        message: {
          key: 'serverUrlNotSaved',
          values: { reason: translateMessage(reason) },
        },
      });
  });
  useEffect(() => () => saveUrlOnUnmount(), []);

  return {
    text: typedText ?? serverUrl ?? '',
    check,
    isBuiltIn: typedText === null && serverUrl === builtInServerUrl,
    /** Offered in place of a rejected address that lacks only its scheme. */
    completedUrl:
      check.status === 'invalid' ? completeServerUrl(typedText ?? '') : null,
    changeText,
    saveUrl: () => saveUrl(),
    testConnection: () => testConnection(),
    saveAndTestUrl: testConnection,
    resetUrl,
  };
}
