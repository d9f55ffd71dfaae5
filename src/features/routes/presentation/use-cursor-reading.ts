import { classifyRouteMargin } from '../domain/route-analysis';
import { findSampleIndex } from '../domain/route-samples';
import { selectOpenView, useRoutes } from './route-store';

/** The open route's sample under the cursor, or null. The caller renders on each step of a drag. */
export function useCursorReading() {
  const analysis = useRoutes((state) => selectOpenView(state)?.analysis);
  const cursorM = useRoutes((state) => state.cursorM);
  if (!analysis || cursorM === null) return null;

  const index = findSampleIndex(analysis.samples, cursorM);
  const marginDb = analysis.marginsDb[index]!;
  return {
    sample: analysis.samples[index]!,
    marginDb,
    verdict: classifyRouteMargin(marginDb),
    siteIndex: analysis.bestSiteIndices[index]!,
  };
}
