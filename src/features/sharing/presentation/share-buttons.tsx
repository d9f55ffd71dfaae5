import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';
import {
  useLengthSystem,
  useSettings,
} from '@/features/app-settings/presentation/settings-store';
import {
  useActiveCoverage,
  useIsCoverageStale,
} from '@/features/coverage/presentation/coverage-store';
import { useLink } from '@/features/link/presentation/link-store';
import { useIsLinkStale } from '@/features/link/presentation/use-open-link';
import { useActiveSite } from '@/features/project/presentation/project-store';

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

export function ShareReportButton() {
  const { sharing } = useServices();
  const siteName = useActiveSite()?.name ?? undefined;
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
  const settings = useSettings((state) => state.settings);
  const site = useActiveSite();
  const linkResult = useLink((state) => state.result);
  const coverageResult = useActiveCoverage();
  const link = useIsLinkStale() ? null : linkResult;
  const coverage = useIsCoverageStale() ? null : coverageResult;

  function shareKml() {
    if (!site) return;
    if (link !== linkResult || coverage !== coverageResult) {
      showToast({ tone: 'confirmation', message: { key: 'shareStale' } });
    }
    const plan = createKmlPlan({
      siteName: site.name ?? undefined,
      transmitterPosition: site.position,
      link,
      coverage,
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
