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

/** An IP address, a name without a dot, or a name in a domain for private networks. */
const LOCAL_HOST_PATTERN =
  /^(?:[\d.]+|[^.]+|.+\.(?:local|lan|internal|home\.arpa))$/i;

/**
 * The URL that `text` means when it lacks only its scheme, or null. The scheme is https, except
 * for a local host or a port other than 443 or 8443, where a certificate is unlikely.
 */
export function completeServerUrl(text: string): string | null {
  const address = text.trim();
  if (/^\/|:\/|^https?\b(?![.-])/i.test(address)) return null;
  const [, host = '', port] = /^(.*?)(?::(\d+))?(?:\/|$)/.exec(address) ?? [];
  const isSecure = port ? port.endsWith('443') : !LOCAL_HOST_PATTERN.test(host);
  return normalizeServerUrl(
    `${isSecure ? 'https' : 'http'}://${address}`
  ).unwrapOr(null);
}
