import type { GeoPoint } from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import { lightPalette } from '@/core/theme/palettes';
import { formatNumber } from '@/core/units/format-number';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';
import type { CoverageResult } from '@/features/coverage/domain/coverage-result';
import { createHeatColors } from '@/features/coverage/domain/heat-colors';
import { createHeatScale } from '@/features/coverage/domain/heat-scale';
import { buildHeatShapes } from '@/features/coverage/domain/heat-shapes';
import { findOutline } from '@/features/coverage/domain/outline';
import { buildRangeRing } from '@/features/coverage/domain/range-ring';
import {
  type BandLevels,
  describeHeatScale,
  listBandLevels,
} from '@/features/coverage/presentation/heat-scale-texts';
import type { LinkResult } from '@/features/link/domain/link-result';
import { describeMargin } from '@/features/link/presentation/link-texts';

import type { KmlPlan } from '../domain/kml';

/** What is on the map. `link` and `coverage` are null when absent or stale. */
interface MapPlan {
  readonly siteName: string | undefined;
  readonly transmitterPosition: GeoPoint;
  readonly link: LinkResult | null;
  readonly coverage: CoverageResult | null;
  readonly settings: AppSettings;
}

function formatBandName({ levels, unit }: BandLevels, band: number): string {
  const level = formatNumber(levels[band]!, 0);
  const nextLevel = levels[band + 1];
  return nextLevel === undefined
    ? t('legendTopBand', { level, unit })
    : t('kmlBand', { from: level, to: formatNumber(nextLevel, 0), unit });
}

function describeCoverage(
  coverage: CoverageResult,
  settings: AppSettings
): Pick<KmlPlan, 'outlines' | 'heatBands' | 'heatFolderName'> {
  const { heatMode, outlineColor } = settings;
  const { sensitivityDbm } = coverage.plan.receiver;
  const bandLevels = listBandLevels(heatMode, sensitivityDbm);
  const colors = createHeatColors(
    settings.heatLowColor,
    settings.heatHighColor
  );
  const ring = buildRangeRing(
    coverage.plan.transmitterPosition,
    coverage.rangeRingM
  );
  return {
    outlines: [
      {
        name: t('kmlCoverage'),
        geometry: findOutline(coverage),
        color: outlineColor,
        isFilled: true,
      },
      {
        name: t('kmlRangeRing'),
        geometry: ring,
        color: outlineColor,
        isFilled: false,
      },
    ],
    heatFolderName: describeHeatScale(heatMode, sensitivityDbm),
    heatBands: buildHeatShapes(
      coverage.grid,
      createHeatScale(heatMode, sensitivityDbm)
    ).features.map(({ geometry, properties: { band } }) => ({
      name: formatBandName(bandLevels, band),
      geometry,
      color: colors[band]!,
    })),
  };
}

export function createKmlPlan({
  siteName,
  transmitterPosition,
  link,
  coverage,
  settings,
}: MapPlan): KmlPlan {
  const areas = coverage
    ? describeCoverage(coverage, settings)
    : { outlines: [], heatBands: [], heatFolderName: '' };
  return {
    ...areas,
    name: siteName ?? t('planName'),
    pins: [
      {
        name: siteName ?? t('transmitter'),
        position: transmitterPosition,
        color: lightPalette.pin,
      },
      ...(link
        ? [
            {
              name: t('receiver'),
              position: link.receiverPosition,
              color: lightPalette[link.verdict],
            },
          ]
        : []),
    ],
    link: link && {
      name: t('kmlLink', {
        verdict: t(`verdict.${link.verdict}`),
        margin: describeMargin(link).figure,
      }),
      start: link.plan.transmitterPosition,
      end: link.receiverPosition,
      color: lightPalette[link.verdict],
    },
  };
}
