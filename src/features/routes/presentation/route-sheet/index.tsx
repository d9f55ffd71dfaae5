import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/core/components/button';
import { SheetList } from '@/core/components/sheet-list';
import { t } from '@/core/i18n/translate';
import { formatDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { useCoverage } from '@/features/coverage/presentation/coverage-store';
import {
  PanelSheet,
  type PanelSheetHandle,
} from '@/features/panels/presentation/panel-sheet';
import type { Route } from '@/features/project/domain/project';
import { findRoute } from '@/features/project/domain/route';
import { useProject } from '@/features/project/presentation/project-store';

import {
  selectLongestRuns,
  type VerdictRun,
} from '../../domain/route-analysis';
import type { RouteView } from '../../domain/route-view';
import { useRouteApi, useRoutes } from '../route-store';
import { describeResultSource } from '../route-texts';
import { GapRow, GapsHeading } from './_gap-row';
import { RouteActions, RouteNameDialog } from './_route-actions';
import { RouteNotes, UnknownNote } from './_route-notes';
import { RouteStatus } from './_route-status';
import { RouteSummary } from './_route-summary';
import { SourceSection } from './_source-section';
import { useRouteCamera } from './_use-route-camera';

/** A road through mountains has hundreds of gaps, so the list starts with the longest. */
const INITIAL_GAP_COUNT = 5;
/** Lower than other sheets, since the route is read on the map and the chart together. */
const HEIGHT_FRACTION = 0.58;

interface RouteSheetProps {
  readonly routeId: string;
  readonly onClose: () => void;
}

/** Analyses the route while it is open, and closes when the route is deleted. */
export function RouteSheet({ routeId, onClose }: RouteSheetProps) {
  const routes = useRouteApi();
  const route = useProject(({ project }) => findRoute(project, routeId));
  const view = useRoutes((state) => state.views[routeId]);

  const openRoute = useEffectEvent(() => {
    if (route) routes.getState().openRoute(route);
  });
  useEffect(() => {
    openRoute();
    return routes.getState().closeRoute;
  }, [routes, routeId]);
  useEffect(() => {
    if (!route) onClose();
  }, [route, onClose]);

  return route && view ? (
    <RoutePanel key={routeId} route={route} view={view} onClose={onClose} />
  ) : null;
}

interface RoutePanelProps {
  readonly route: Route;
  readonly view: RouteView;
  readonly onClose: () => void;
}

function RoutePanel({ route, view, onClose }: RoutePanelProps) {
  const sheetRef = useRef<PanelSheetHandle>(null);
  const window = useWindowDimensions();
  const system = useLengthSystem();
  const project = useProject((state) => state.project);
  const direction = useCoverage((state) => state.direction);
  const { moveCursor, showGap } = useRouteCamera(view);
  const [areAllGapsShown, setAreAllGapsShown] = useState(false);
  const [isNaming, setIsNaming] = useState(false);
  const allGaps = view.analysis?.gaps ?? [];
  const gaps = areAllGapsShown
    ? allGaps
    : selectLongestRuns(allGaps, INITIAL_GAP_COUNT);
  const subtitle = [
    formatDistance(view.path.lengthM, system),
    view.result && describeResultSource(view.result, project, direction),
  ]
    .filter(Boolean)
    .join(' · ');

  function selectGap(gap: VerdictRun) {
    showGap(gap);
    sheetRef.current?.collapse();
  }

  return (
    <>
      <PanelSheet
        ref={sheetRef}
        title={route.name}
        subtitle={subtitle}
        preferredHeight={HEIGHT_FRACTION * window.height}
        onClose={onClose}
      >
        <SheetList
          items={gaps}
          getKey={(gap) => String(gap.startM)}
          renderRow={(gap) => (
            <GapRow view={view} gap={gap} onPress={() => selectGap(gap)} />
          )}
          header={
            <>
              <RouteStatus route={route} view={view} />
              <RouteSummary
                view={view}
                onMoveCursor={moveCursor}
                onSelectGap={selectGap}
              />
              <UnknownNote view={view} />
              <SourceSection view={view} />
              <GapsHeading view={view} shownCount={gaps.length} />
            </>
          }
          footer={
            <>
              {allGaps.length > INITIAL_GAP_COUNT && (
                <Button
                  appearance="neutral"
                  label={
                    areAllGapsShown
                      ? t('routeShowLongestGaps')
                      : t('routeShowAllGaps', { count: allGaps.length })
                  }
                  onPress={() => setAreAllGapsShown(!areAllGapsShown)}
                />
              )}
              <RouteActions route={route} onRename={() => setIsNaming(true)} />
              <RouteNotes view={view} />
            </>
          }
        />
      </PanelSheet>
      {isNaming && (
        <RouteNameDialog route={route} onClose={() => setIsNaming(false)} />
      )}
    </>
  );
}
