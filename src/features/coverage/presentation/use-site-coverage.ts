import { useMemo } from 'react';

import { t, translateMessage } from '@/core/i18n/translate';
import { siteColors } from '@/core/theme/palettes';
import { formatArea, formatDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { useConnection } from '@/features/connection/presentation/connection-store';
import { canTransmit } from '@/features/project/domain/parameters';
import { createSitePlan } from '@/features/project/domain/plan';
import { isSamePlan } from '@/features/project/domain/plan-request';
import type { Site } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { computeCoveredAreaM2 } from '../domain/coverage-grid';
import { isSiteResultCurrent } from '../domain/coverage-result';
import {
  canTalkBack,
  computeThresholdDbm,
  createReception,
} from '../domain/direction';
import { useCoverage } from './coverage-store';
import { appendDirection } from './direction-texts';
import { useSiteColorIndices } from './use-site-colors';

export interface SiteCoverage {
  readonly status:
    'receive-only' | 'missing' | 'computing' | 'failed' | 'stale' | 'current';
  /** The area with its range, the progress or the failure. Null when there is nothing to say. */
  readonly caption: string | null;
  /** Null unless the site is shown as an outline. */
  readonly outlineColor: string | null;
  /** Also sweeps the site if it has no current result. */
  readonly toggleOutline: () => void;
}

/** One site's coverage, for a row of a list. */
export function useSiteCoverage(site: Site): SiteCoverage {
  const isOutlined = useCoverage((state) =>
    state.outlinedSiteIds.includes(site.id)
  );
  const toggleOutline = useCoverage((state) => state.toggleOutline);
  const colorIndex = useSiteColorIndices(isOutlined).get(site.id);
  return {
    ...useSweepStatus(site),
    outlineColor: colorIndex === undefined ? null : siteColors[colorIndex]!,
    toggleOutline: () => toggleOutline(site.id),
  };
}

function useSweepStatus(site: Site): Pick<SiteCoverage, 'status' | 'caption'> {
  const system = useLengthSystem();
  const project = useProject((state) => state.project);
  const server = useConnection((state) => state.server);
  const result = useCoverage((state) => state.results[site.id]);
  const failed = useCoverage((state) => state.failures[site.id]);
  const direction = useCoverage((state) => state.direction);
  const isComputing = useCoverage(
    (state) => state.progress?.siteIds.includes(site.id) ?? false
  );
  const thresholdDbm = result
    ? computeThresholdDbm(createReception(result, project, site, direction))
    : Infinity;
  const areaM2 = useMemo(
    () => (result ? computeCoveredAreaM2(result.grid, thresholdDbm) : 0),
    [result, thresholdDbm]
  );

  if (!canTransmit(site.station))
    return { status: 'receive-only', caption: null };
  if (isComputing) return { status: 'computing', caption: t('siteComputing') };

  const plan = createSitePlan(project, site, server);
  const isCurrent = isSiteResultCurrent(result, project, site, server);
  if (!isCurrent && failed && isSamePlan(failed.plan, plan))
    return {
      status: 'failed',
      caption: translateMessage(failed.failure.message),
    };
  if (!result) return { status: 'missing', caption: null };
  const areaText = t('siteCoveredArea', {
    area: formatArea(areaM2, system),
    range: formatDistance(result.rangeRingM, system),
  });
  const isTalkOut = direction === 'talk-out' || !canTalkBack(project, site);
  return {
    status: isCurrent ? 'current' : 'stale',
    caption: appendDirection(areaText, isTalkOut ? null : direction),
  };
}
