import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { showToast } from '@/core/toasts/toast-host';
import { findSiteName } from '@/features/preferences/domain/plan';
import { usePreferences } from '@/features/preferences/presentation/preferences-store';

import {
  type CoverageResult,
  findFreeSlot,
} from '../../domain/coverage-result';
import { COMPARISON_LIMIT_TOAST, useCoverage } from '../coverage-store';

export function KeepButton({ result }: { readonly result: CoverageResult }) {
  const sites = usePreferences((state) => state.sites);
  const comparisons = useCoverage((state) => state.comparisons);
  const addComparison = useCoverage((state) => state.addComparison);
  const { plan, outline, coveredAreaM2 } = result;

  function keepCoverage() {
    const slot = findFreeSlot(comparisons);
    if (!slot) return showToast(COMPARISON_LIMIT_TOAST);

    const siteName = findSiteName(sites, plan);
    const isNameFree =
      siteName && comparisons.every(({ name }) => name !== siteName);
    const name = isNameFree ? siteName : t('comparisonName', { number: slot });
    addComparison({ slot, name, plan, outline, coveredAreaM2 });
  }

  const isKept = comparisons.some((comparison) => comparison.plan === plan);
  return (
    <Button
      icon="compare"
      label={t('keepForComparison')}
      isDisabled={isKept}
      onPress={keepCoverage}
    />
  );
}
