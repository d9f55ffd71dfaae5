import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { t } from '@/core/i18n/translate';
import { buildCircle } from '@/core/map/circle';
import { formatNumber } from '@/core/units/format-number';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';
import type { CoverageResult } from '@/features/coverage/domain/coverage-result';
import { createHeatColors } from '@/features/coverage/domain/heat-colors';
import { createHeatScale } from '@/features/coverage/domain/heat-scale';
import { buildHeatShapes } from '@/features/coverage/domain/heat-shapes';
import { findOutline } from '@/features/coverage/domain/outline';
import {
  type BandLevels,
  describeHeatScale,
  listBandLevels,
} from '@/features/coverage/presentation/heat-scale-texts';
import type { Project } from '@/features/project/domain/project';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import type { KmlFolder, KmlPlacemark } from '../domain/kml';

/** Current results, by site ID. */
export type SiteSweeps = ReadonlyMap<string, CoverageResult>;

function formatBandName({ levels, unit }: BandLevels, band: number): string {
  const level = formatNumber(levels[band]!, 0);
  const nextLevel = levels[band + 1];
  return nextLevel === undefined
    ? t('legendTopBand', { level, unit })
    : t('kmlBand', { from: level, to: formatNumber(nextLevel, 0), unit });
}

function createHeatFolder(
  coverage: CoverageResult,
  { heatMode, heatLowColor, heatHighColor }: AppSettings
): KmlFolder {
  const { sensitivityDbm } = coverage.plan.receiver;
  const bandLevels = listBandLevels(heatMode, sensitivityDbm);
  const colors = createHeatColors(heatLowColor, heatHighColor);
  return {
    name: describeHeatScale(heatMode, sensitivityDbm),
    placemarks: buildHeatShapes(
      coverage.grid,
      createHeatScale(heatMode, sensitivityDbm)
    ).features.map(({ geometry, properties: { band } }) => ({
      type: 'heatBand',
      name: formatBandName(bandLevels, band),
      geometry,
      color: colors[band]!,
    })),
  };
}

/** The area of each swept site, and the transmitter's range and heat map. */
export async function listCoverageFolders(
  { sites, activeSiteId }: Project,
  sweeps: SiteSweeps,
  settings: AppSettings,
  slicer: TimeSlicer
): Promise<KmlFolder[]> {
  const color = settings.outlineColor;
  const areas = await slicer.map(
    sites.filter(({ id }) => sweeps.has(id)),
    (site): KmlPlacemark => ({
      type: 'area',
      name: t('kmlCoverage', { name: getSiteLabel(site) }),
      geometry: findOutline(sweeps.get(site.id)!),
      color,
    })
  );
  const name = t('kmlCoverageFolder');
  const active = activeSiteId === null ? undefined : sweeps.get(activeSiteId);
  if (!active) return [{ name, placemarks: areas }];

  const ring: KmlPlacemark = {
    type: 'ring',
    name: t('kmlRangeRing'),
    geometry: buildCircle(active.plan.transmitterPosition, active.rangeRingM),
    color,
  };
  return [
    { name, placemarks: [...areas, ring] },
    createHeatFolder(active, settings),
  ];
}
