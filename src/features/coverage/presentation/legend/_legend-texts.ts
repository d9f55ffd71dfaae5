import { t } from '@/core/i18n/translate';
import { formatNumber, formatTrimmed } from '@/core/units/format-number';
import { DEFAULT_PROPAGATION } from '@/features/project/domain/parameters';
import { buildCoverageRequest } from '@/features/project/domain/plan-request';
import { formatSiteCount } from '@/features/project/presentation/project-texts';

import { MAX_OVERLAP_COUNT } from '../../domain/coverage-areas';
import type { Direction } from '../../domain/direction';
import { type HeatScale, listBandEdges } from '../../domain/heat-scale';
import type { SiteSweep } from '../../domain/site-sweeps';
import type { CoverageScene } from '../coverage-scene';
import { appendDirection } from '../direction-texts';

const MEDIAN_RELIABILITY_PERCENT = DEFAULT_PROPAGATION.reliabilityPercent;

/** `direction` is null where there is only talk-out. The scene has at least one sweep. */
export function describeScene(
  scene: CoverageScene,
  direction: Direction | null
): string {
  return appendDirection(describeKey(scene), direction);
}

function describeKey({ view, sweeps, heatKey }: CoverageScene): string {
  const isAbsolute = heatKey.type === 'absolute';
  const sites = formatSiteCount(sweeps.length);
  switch (view) {
    case 'site':
      return isAbsolute
        ? t('legendAbsolute')
        : t('legendMargin', {
            sensitivity: formatTrimmed(sweeps[0]!.sensitivityDbm, 2),
          });
    case 'best':
      return t(isAbsolute ? 'legendBestPower' : 'legendBestMargin', { sites });
    case 'strongest':
      return t('legendStrongest', { sites });
    case 'overlap':
      return t('legendOverlap', { sites });
  }
}

/** The lower edge of each band. The last also has the unit. */
export function listEdgeLabels(
  type: 'margin' | 'absolute',
  scale: HeatScale
): string[] {
  const unit = type === 'margin' ? 'dB' : 'dBm';
  return listBandEdges(scale)
    .map((level) => formatNumber(level, 0))
    .map((level, band) =>
      band === scale.bandCount - 1 ? t('legendTopBand', { level, unit }) : level
    );
}

export function listOverlapLabels(): string[] {
  return Array.from({ length: MAX_OVERLAP_COUNT }, (_, index) => index + 1).map(
    (count) =>
      count === MAX_OVERLAP_COUNT
        ? t('legendOverlapTop', { count })
        : formatSiteCount(count)
  );
}

/** The reliability that the server applied, which is the median if it lacks the capability. */
export function describeReliability(sweeps: readonly SiteSweep[]) {
  const percents = sweeps.map(
    ({ result }) =>
      buildCoverageRequest(result.plan).reliabilityPercent ??
      MEDIAN_RELIABILITY_PERCENT
  );
  const min = Math.min(...percents);
  const max = Math.max(...percents);
  return {
    isMedian: max === MEDIAN_RELIABILITY_PERCENT,
    text:
      min === max
        ? t('legendReliability', { percent: min })
        : t('legendMixedReliability', { min, max }),
  };
}
