import { useMemo } from 'react';

import { t, translateMessage } from '@/core/i18n/translate';
import { useConnection } from '@/features/connection/presentation/connection-store';
import { createSitePlan } from '@/features/project/domain/plan';
import { isSamePlan } from '@/features/project/domain/plan-request';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import type { CoverageResult } from '../../domain/coverage-result';
import { useCoverageScene } from '../coverage-scene';
import { useCoverage, useIsComputing } from '../coverage-store';

/** What is missing from the heat map or limits it, the most important first. */
export function useLegendWarnings(isExpanded: boolean): string[] {
  const { view, sweeps, detailState } = useCoverageScene();
  const isComputing = useIsComputing();
  const siteWarnings = useSiteWarnings();
  const resultWarnings = useMemo(
    () =>
      new Set(
        sweeps.flatMap(({ result }) =>
          listResultWarnings(isExpanded ? result : omitTerrainWarning(result))
        )
      ),
    [sweeps, isExpanded]
  );
  const { failure } = detailState;
  return [
    ...(view === 'site' || isComputing ? [] : siteWarnings),
    ...(failure
      ? [
          t('legendDetailFailed', {
            message: translateMessage(failure.message),
          }),
        ]
      : []),
    ...resultWarnings,
  ];
}

/** Missing terrain always comes with a warning, so a lone warning only repeats the hatch's key. */
function omitTerrainWarning(result: CoverageResult): CoverageResult {
  return result.missingTerrain && result.warnings.length === 1
    ? { ...result, warnings: [] }
    : result;
}

/** The sites of the view that have failed, have no result or are stale. */
function useSiteWarnings(): string[] {
  const { sites, sweeps, staleCount } = useCoverageScene();
  const project = useProject((state) => state.project);
  const server = useConnection((state) => state.server);
  const failures = useCoverage((state) => state.failures);
  const results = useCoverage((state) => state.results);

  const namesByCause = new Map<string, string[]>();
  let missingCount = 0;
  for (const site of sites) {
    const failed = failures[site.id];
    if (
      failed &&
      isSamePlan(failed.plan, createSitePlan(project, site, server))
    ) {
      const cause = translateMessage(failed.failure.message);
      const names = namesByCause.get(cause) ?? [];
      namesByCause.set(cause, [...names, getSiteLabel(site)]);
    } else if (!results[site.id] && sweeps.length > 0) {
      missingCount++;
    }
  }
  return [
    ...[...namesByCause].map(([message, names]) =>
      names.length === 1
        ? t('legendSiteFailed', { name: names[0]!, message })
        : t('legendFailed', { count: names.length, message })
    ),
    missingCount > 0 &&
      t(missingCount === 1 ? 'legendOneMissing' : 'legendMissing', {
        count: missingCount,
      }),
    staleCount > 0 &&
      t(staleCount === 1 ? 'legendOneStale' : 'legendStale', {
        count: staleCount,
      }),
  ].filter((warning) => warning !== false);
}
