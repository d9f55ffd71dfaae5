import { createUndoToast } from '@/core/toasts/toast';
import { showToast } from '@/core/toasts/toast-host';
import {
  useCoverage,
  useCoverageApi,
} from '@/features/coverage/presentation/coverage-store';
import { useLinkApi } from '@/features/link/presentation/link-store';
import {
  useHasTransmitter,
  usePreferencesApi,
} from '@/features/preferences/presentation/preferences-store';

/**
 * Returns the Clear action, or null when the map is empty. It removes the pins and their results.
 * Kept comparisons stay for the next site, and a second Clear removes them.
 */
export function useClearMap(): (() => void) | null {
  const preferences = usePreferencesApi();
  const coverage = useCoverageApi();
  const link = useLinkApi();
  const hasTransmitter = useHasTransmitter();
  const hasComparisons = useCoverage((state) => state.comparisons.length > 0);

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

  function clearComparisons() {
    const { comparisons, addComparison, removeComparison } =
      coverage.getState();
    showToast(
      createUndoToast({ key: 'mapCleared' }, () =>
        comparisons.forEach(addComparison)
      )
    );
    comparisons.forEach(({ slot }) => removeComparison(slot));
  }

  if (hasTransmitter) return clearPins;
  return hasComparisons ? clearComparisons : null;
}
