import { err, fromThrowable, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';

const MAX_URL_LENGTH = 2000;

const parseUrl = fromThrowable(
  (text: string) => new URL(text),
  (): Message => ({ key: 'serverUrlInvalid' })
);

/** Returns the URL that routes are appended to: origin and base path, without a trailing slash. */
export function normalizeServerUrl(text: string): Result<string, Message> {
  const trimmedText = text.trim();
  if (!/^https?:\/\//i.test(trimmedText))
    return err({ key: 'serverUrlScheme' });
  if (/\s/.test(trimmedText) || trimmedText.length > MAX_URL_LENGTH)
    return err({ key: 'serverUrlInvalid' });
  return parseUrl(trimmedText).andThen((url) =>
    url.search || url.hash || url.username || url.password
      ? err<string, Message>({ key: 'serverUrlExtraParts' })
      : ok(url.origin + url.pathname.replace(/\/+$/, ''))
  );
}
