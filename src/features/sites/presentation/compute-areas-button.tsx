import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useIsServerAvailable } from '@/features/connection/presentation/connection-store';
import { useCoverage } from '@/features/coverage/presentation/coverage-store';
import { useProject } from '@/features/project/presentation/project-store';

/** Sweeps each visible site that has no current coverage. */
export function ComputeAreasButton() {
  const sites = useProject((state) => state.project.sites);
  const isAvailable = useIsServerAvailable();
  const isComputing = useCoverage((state) => state.progress !== null);
  const computeSites = useCoverage((state) => state.computeSites);
  const cancelCoverage = useCoverage((state) => state.cancelCoverage);
  const siteIds = sites.filter((site) => site.isVisible).map(({ id }) => id);

  return isComputing ? (
    <Button
      appearance="neutral"
      label={t('cancelAreas')}
      onPress={cancelCoverage}
    />
  ) : (
    <Button
      appearance="neutral"
      icon="radar"
      label={t('computeAreas')}
      isDisabled={!isAvailable || siteIds.length === 0}
      onPress={() => void computeSites(siteIds)}
    />
  );
}
