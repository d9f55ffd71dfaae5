import { useEffect, useState } from 'react';

import { STREETS_TILESET_ID } from './base-map-style';

const STYLE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 15_000;

interface StyleFallback {
  /** True while the blank style must replace the relief style. */
  readonly isFallbackActive: boolean;
  /** How long the relief style may take to load. It doubles after each failure. */
  readonly styleTimeoutMs: number;
  readonly activateFallback: () => void;
}

/**
 * Tracks whether the relief style can be used. Retrying the style hides the markers until it
 * loads, so the fallback ends only once Mapbox has responded to a probe request.
 */
export function useStyleFallback(accessToken: string | null): StyleFallback {
  const [isFallbackActive, setIsFallbackActive] = useState(!accessToken);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFallbackActive || !accessToken) return;
    let controller = new AbortController();
    const interval = setInterval(async () => {
      controller.abort();
      controller = new AbortController();
      if (await isMapboxReachable(accessToken, controller.signal)) {
        setRetryCount((count) => count + 1);
        setIsFallbackActive(false);
      }
    }, PROBE_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      controller.abort();
    };
  }, [isFallbackActive, accessToken]);

  return {
    isFallbackActive,
    styleTimeoutMs: STYLE_TIMEOUT_MS * 2 ** retryCount,
    activateFallback: () => setIsFallbackActive(true),
  };
}

/** Requests the tileset metadata that the relief style waits for. */
function isMapboxReachable(
  accessToken: string,
  signal: AbortSignal
): Promise<boolean> {
  return fetch(
    `https://api.mapbox.com/v4/${STREETS_TILESET_ID}.json?access_token=${accessToken}`,
    { signal }
  ).then(
    (response) => response.ok,
    () => false
  );
}
