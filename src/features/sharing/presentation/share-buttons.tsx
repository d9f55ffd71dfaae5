import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';
import {
  useCoverage,
  useIsCoverageStale,
} from '@/features/coverage/presentation/coverage-store';
import {
  useIsLinkStale,
  useLink,
} from '@/features/link/presentation/link-store';
import { findSiteName } from '@/features/preferences/domain/plan';
import {
  selectPlan,
  useLengthSystem,
  usePreferences,
  usePreferencesApi,
} from '@/features/preferences/presentation/preferences-store';

import { createFileName } from '../domain/file-name';
import { buildKml } from '../domain/kml';
import { createKmlPlan } from './kml-plan';
import { buildLinkReport } from './link-report';

const KML_FILE_TYPE = {
  mimeType: 'application/vnd.google-earth.kml+xml',
  typeIdentifier: 'com.google.earth.kml',
};

function showShareFailure() {
  showToast({ tone: 'error', message: { key: 'shareFailed' } });
}

function useSiteName(): string | undefined {
  return usePreferences((state) => {
    const plan = selectPlan(state);
    return plan ? findSiteName(state.sites, plan) : undefined;
  });
}

export function ShareReportButton() {
  const { sharing } = useServices();
  const siteName = useSiteName();
  const system = useLengthSystem();
  const result = useLink((state) => state.result);
  const isStale = useIsLinkStale();
  if (!result) return null;

  const shareReport = () =>
    sharing
      .shareText(buildLinkReport(result, siteName, system))
      .catch(showShareFailure);
  return (
    <Button
      icon="share"
      appearance="neutral"
      label={t('shareReportShort')}
      accessibilityLabel={t('shareReport')}
      isDisabled={isStale}
      onPress={shareReport}
    />
  );
}

export function ShareKmlButton() {
  const { sharing } = useServices();
  const preferences = usePreferencesApi();
  const siteName = useSiteName();
  const linkResult = useLink((state) => state.result);
  const coverageResult = useCoverage((state) => state.result);
  const comparisons = useCoverage((state) => state.comparisons);
  const link = useIsLinkStale() ? null : linkResult;
  const coverage = useIsCoverageStale() ? null : coverageResult;

  function shareKml() {
    const { transmitterPosition, settings } = preferences.getState();
    if (!transmitterPosition) return;
    if (link !== linkResult || coverage !== coverageResult) {
      showToast({ tone: 'confirmation', message: { key: 'shareStale' } });
    }
    const plan = createKmlPlan({
      siteName,
      transmitterPosition,
      link,
      coverage,
      comparisons,
      settings,
    });
    sharing
      .shareFile({
        ...KML_FILE_TYPE,
        name: createFileName(plan.name, 'kml'),
        content: buildKml(plan),
      })
      .catch(showShareFailure);
  }

  return (
    <Button
      icon="share"
      appearance="neutral"
      label={t('shareKmlShort')}
      accessibilityLabel={t('shareKml')}
      isDisabled={!link && !coverage}
      onPress={shareKml}
    />
  );
}
