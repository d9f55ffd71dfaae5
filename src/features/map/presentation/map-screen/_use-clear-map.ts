import { createUndoToast } from '@/core/toasts/toast';
import { showToast } from '@/core/toasts/toast-host';
import { useCoverageApi } from '@/features/coverage/presentation/coverage-store';
import { useLinkApi } from '@/features/link/presentation/link-store';
import {
  useHasTransmitter,
  usePreferencesApi,
} from '@/features/preferences/presentation/preferences-store';

/**
 * Returns the Clear action, or null without a transmitter. It removes the pins and their results.
 * Kept comparisons stay for the next site; the legend removes them.
 */
export function useClearMap(): (() => void) | null {
  const preferences = usePreferencesApi();
  const coverage = useCoverageApi();
  const link = useLinkApi();
  const hasTransmitter = useHasTransmitter();

  function clearPins() {
    const { transmitterPosition, updatePreferences } = preferences.getState();
    const { result, setResult } = coverage.getState();
    const linkSnapshot = link.getState();
    showToast(
      createUndoToast({ key: 'mapCleared' }, () => {
        updatePreferences({ transmitterPosition });
        setResult(result);
        linkSnapshot.restoreLink(linkSnapshot);
      })
    );
    setResult(null);
    updatePreferences({ transmitterPosition: null });
  }

  return hasTransmitter ? clearPins : null;
}
