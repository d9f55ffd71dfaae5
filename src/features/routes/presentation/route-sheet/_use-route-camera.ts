import { computeDistanceM } from '@ridgelink/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from '@/core/theme/tokens';
import { usePanels } from '@/features/panels/presentation/panel-store';

import type { VerdictRun } from '../../domain/route-analysis';
import { slicePath } from '../../domain/route-path';
import { getMiddleM } from '../../domain/route-samples';
import type { RouteView } from '../../domain/route-view';
import { useRouteApi } from '../route-store';

/** Keeps the route, or the gap that is selected, in the free part of the map. */
export function useRouteCamera({ path, request, analysis }: RouteView) {
  const routes = useRouteApi();
  const showSubject = usePanels((state) => state.showSubject);
  const isWindowShort = useWindowDimensions().height < sizes.shortWindowHeight;

  /** A site is left out when framing it would make the route too small to read. */
  function showRoute() {
    const points = path.segments.flatMap((segment) => segment.points);
    const sitePositions = (request?.sites ?? [])
      .map(({ site }) => site.position)
      .filter(
        (position) =>
          !isWindowShort &&
          computeDistanceM(position, points[0]!) < path.lengthM
      );
    showSubject({
      type: 'positions',
      positions: [...points, ...sitePositions],
    });
  }
  const showRouteOnMount = useEffectEvent(showRoute);
  useEffect(() => showRouteOnMount(), []);

  function moveCursor(distanceM: number) {
    const { selectedGap, setCursor } = routes.getState();
    if (selectedGap) showRoute();
    setCursor(distanceM);
  }

  function showGap(gap: VerdictRun) {
    const weakestSample = analysis?.samples[gap.weakestSampleIndex];
    routes.getState().setCursor(getMiddleM(weakestSample ?? gap), gap);
    showSubject({ type: 'positions', positions: slicePath(path, gap) });
  }

  return { moveCursor, showGap };
}
