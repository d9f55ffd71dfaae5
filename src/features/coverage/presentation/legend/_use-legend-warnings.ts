import { useMemo } from 'react';

import { t, translateMessage } from '@/core/i18n/translate';
import { useConnection } from '@/features/connection/presentation/connection-store';
import { createSitePlan } from '@/features/project/domain/plan';
import { isSamePlan } from '@/features/project/domain/plan-request';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { useCoverageScene } from '../coverage-scene';
import { useCoverage, useIsComputing } from '../coverage-store';

/** What is missing from the heat map or limits it, the most important first. */
export function useLegendWarnings(): string[] {
  const { view, sites, sweeps, staleCount, detailState } = useCoverageScene();
  const project = useProject((state) => state.project);
  const server = useConnection((state) => state.server);
  const failures = useCoverage((state) => state.failures);
  const results = useCoverage((state) => state.results);
  const isComputing = useIsComputing();
  const resultWarnings = useMemo(
    () => new Set(sweeps.flatMap(({ result }) => listResultWarnings(result))),
    [sweeps]
  );

  const warnings: string[] = [];
  if (view !== 'site' && !isComputing) {
    let missingCount = 0;
    for (const site of sites) {
      const failed = failures[site.id];
      if (
        failed &&
        isSamePlan(failed.plan, createSitePlan(project, site, server))
      ) {
        const message = translateMessage(failed.failure.message);
        warnings.push(
          t('legendSiteFailed', { name: getSiteLabel(site), message })
        );
      } else if (!results[site.id]) {
        missingCount++;
      }
    }
    if (missingCount > 0 && sweeps.length > 0)
      warnings.push(
        t(missingCount === 1 ? 'legendOneMissing' : 'legendMissing', {
          count: missingCount,
        })
      );
    if (staleCount > 0)
      warnings.push(
        t(staleCount === 1 ? 'legendOneStale' : 'legendStale', {
          count: staleCount,
        })
      );
  }
  if (detailState.failure) {
    const message = translateMessage(detailState.failure.message);
    warnings.push(t('legendDetailFailed', { message }));
  }
  return [...warnings, ...resultWarnings];
}
