import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

/** Android crashes on a blank token, even in `setTelemetryEnabled`. */
const PLACEHOLDER_ACCESS_TOKEN = 'pk.placeholder';

/** Must resolve before a map is mounted. */
export async function initializeMapbox(
  accessToken: string | null
): Promise<void> {
  await setAccessToken(accessToken ?? PLACEHOLDER_ACCESS_TOKEN);
  setTelemetryEnabled(false);
}
