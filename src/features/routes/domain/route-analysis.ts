import {
  classifyMargin,
  computeMarginDb,
  type Verdict,
} from '@ridgelink/protocol';

import type { PathRange } from './route-path';
import type { RouteSample } from './route-samples';

export const ROUTE_VERDICTS = [
  'closes',
  'marginal',
  'fails',
  'unknown',
] as const;
export type RouteVerdict = Verdict | 'unknown';

interface SiteLevels {
  /** As in `SiteBudget`. */
  readonly rxDbm: Float64Array;
  /** The talk-out power at which the chosen direction has a margin of 0 dB. */
  readonly thresholdDbm: number;
}

/** Consecutive samples of one segment that have one verdict. */
export interface VerdictRun extends PathRange {
  readonly verdict: RouteVerdict;
  readonly weakestSampleIndex: number;
}

export interface RouteAnalysis {
  readonly samples: readonly RouteSample[];
  /** The best site's at each sample, or NaN where it is unknown. */
  readonly marginsDb: Float64Array;
  readonly bestSiteIndices: Uint8Array;
  readonly runs: readonly VerdictRun[];
  /** Whole numbers that add up to 100. A verdict that occurs has at least 1. */
  readonly percents: Readonly<Record<RouteVerdict, number>>;
  /** The runs that fail. */
  readonly gaps: readonly VerdictRun[];
}

export function classifyRouteMargin(marginDb: number): RouteVerdict {
  return Number.isNaN(marginDb) ? 'unknown' : classifyMargin(marginDb);
}

export function getRangeLengthM({ startM, endM }: PathRange): number {
  return endM - startM;
}

export function analyzeRoute(
  samples: readonly RouteSample[],
  sites: readonly SiteLevels[]
): RouteAnalysis {
  const { marginsDb, bestSiteIndices } = selectBestMargins(
    samples.length,
    sites
  );
  const runs = listRuns(samples, marginsDb);
  return {
    samples,
    marginsDb,
    bestSiteIndices,
    runs,
    percents: computePercents(runs),
    gaps: runs.filter(({ verdict }) => verdict === 'fails'),
  };
}

/** A sample fails only if no site is unknown there, since that site might reach it. */
function selectBestMargins(sampleCount: number, sites: readonly SiteLevels[]) {
  const marginsDb = new Float64Array(sampleCount);
  const bestSiteIndices = new Uint8Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    let bestDb = -Infinity;
    let hasUnknownSite = false;
    for (let siteIndex = 0; siteIndex < sites.length; siteIndex++) {
      const { rxDbm, thresholdDbm } = sites[siteIndex]!;
      const marginDb = computeMarginDb(rxDbm[index]!, thresholdDbm);
      hasUnknownSite ||= Number.isNaN(marginDb);
      if (marginDb > bestDb) {
        bestDb = marginDb;
        bestSiteIndices[index] = siteIndex;
      }
    }
    const isUnknown = bestDb === -Infinity || (hasUnknownSite && bestDb < 0);
    marginsDb[index] = isUnknown ? NaN : bestDb;
  }
  return { marginsDb, bestSiteIndices };
}

function listRuns(
  samples: readonly RouteSample[],
  marginsDb: Float64Array
): VerdictRun[] {
  const runs: { -readonly [Key in keyof VerdictRun]: VerdictRun[Key] }[] = [];
  samples.forEach(({ segmentIndex, startM, endM }, index) => {
    const marginDb = marginsDb[index]!;
    const verdict = classifyRouteMargin(marginDb);
    const run = runs[runs.length - 1];
    if (run?.verdict === verdict && run.segmentIndex === segmentIndex) {
      run.endM = endM;
      if (marginDb < marginsDb[run.weakestSampleIndex]!)
        run.weakestSampleIndex = index;
    } else {
      runs.push({
        verdict,
        segmentIndex,
        startM,
        endM,
        weakestSampleIndex: index,
      });
    }
  });
  return runs;
}

/** The largest share absorbs the rounding of the others, so that a short gap never reads as 0 %. */
function computePercents(
  runs: readonly VerdictRun[]
): Record<RouteVerdict, number> {
  const lengthsM = { closes: 0, marginal: 0, fails: 0, unknown: 0 };
  for (const run of runs) lengthsM[run.verdict] += getRangeLengthM(run);
  const totalM = runs[runs.length - 1]!.endM;
  const largest = ROUTE_VERDICTS.reduce((best, verdict) =>
    lengthsM[verdict] > lengthsM[best] ? verdict : best
  );

  const percents = { closes: 0, marginal: 0, fails: 0, unknown: 0 };
  percents[largest] = 100;
  for (const verdict of ROUTE_VERDICTS) {
    if (verdict === largest || lengthsM[verdict] === 0) continue;
    const percent = Math.max(1, Math.round((100 * lengthsM[verdict]) / totalM));
    percents[verdict] = percent;
    percents[largest] -= percent;
  }
  return percents;
}

/** The `count` longest of `runs`, in their order along the route. */
export function selectLongestRuns(
  runs: readonly VerdictRun[],
  count: number
): VerdictRun[] {
  return [...runs]
    .sort((run, other) => getRangeLengthM(other) - getRangeLengthM(run))
    .slice(0, count)
    .sort((run, other) => run.startM - other.startM);
}
