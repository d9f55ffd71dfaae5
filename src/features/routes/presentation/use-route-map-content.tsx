import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { View } from 'react-native';

import { MapPin } from '@/core/components/map-pin';
import {
  collectFeatures,
  createFeature,
  createFeatureCollection,
} from '@/core/helpers/geojson';
import { t } from '@/core/i18n/translate';
import type { MapContent } from '@/core/services/map-content';
import type { MapMarker } from '@/core/services/map-view';
import { mapOverlays, routeLines, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { useProject } from '@/features/project/presentation/project-store';

import type { RouteVerdict } from '../domain/route-analysis';
import { buildRoutePath } from '../domain/route-path';
import {
  buildPathLines,
  buildRangeLines,
  buildVerdictLines,
} from '../domain/route-shapes';
import { isViewCurrent, type RouteView } from '../domain/route-view';
import { selectOpenView, useRoutes } from './route-store';
import { ROUTE_VERDICT_STYLES } from './route-verdict-style';
import { useCursorReading } from './use-cursor-reading';

/** Lies under every route, and takes its taps. */
export const ROUTE_LAYER_ID = 'route-casing';

/** Later verdicts draw on top, so that a short gap shows at any zoom. */
const KNOWN_VERDICTS = ['closes', 'marginal', 'fails'] as const;

function listVerdictFeatures(
  view: RouteView | undefined,
  verdicts: readonly RouteVerdict[]
): Feature[] {
  if (!view?.analysis) return [];
  const { path, analysis } = view;
  const opacity = isViewCurrent(view) ? 1 : mapOverlays.staleOpacity;
  return verdicts.flatMap((verdict) => {
    const lines = buildVerdictLines(path, analysis, verdict);
    return lines ? createFeature(lines, { verdict, opacity }) : [];
  });
}

function useRouteShapes() {
  const routes = useProject((state) => state.project.routes);
  const views = useRoutes((state) => state.views);
  const all = useMemo(
    () =>
      collectFeatures(
        routes.map(({ id, segments }) =>
          createFeature(buildPathLines(buildRoutePath(segments)), { id })
        )
      ),
    [routes]
  );
  return useMemo(() => {
    const collectVerdicts = (verdicts: readonly RouteVerdict[]) =>
      collectFeatures(
        routes.flatMap(({ id }) => listVerdictFeatures(views[id], verdicts))
      );
    return {
      all,
      plain: collectFeatures(
        all.features.filter((_, index) => !views[routes[index]!.id]?.analysis)
      ),
      known: collectVerdicts(KNOWN_VERDICTS),
      unknown: collectVerdicts(['unknown']),
    };
  }, [all, routes, views]);
}

/** The open route's start, and its selected gap. */
function useOpenRouteShapes() {
  const path = useRoutes((state) => selectOpenView(state)?.path);
  const gap = useRoutes((state) => state.selectedGap);
  return useMemo(() => {
    const start = path?.segments[0]?.points[0];
    return {
      gap: createFeatureCollection(path && gap && buildRangeLines(path, [gap])),
      start: createFeatureCollection(
        start && { type: 'Point', coordinates: [start.lon, start.lat] }
      ),
    };
  }, [path, gap]);
}

function useCursorMarkers(): MapMarker[] {
  const reading = useCursorReading();
  if (!reading) return [];
  const { fill, onFill } = ROUTE_VERDICT_STYLES[reading.verdict];
  const element = (
    <View accessible aria-label={t('routeCursorPin')}>
      <MapPin icon="antenna" size="small" fill={fill} onFill={onFill} />
    </View>
  );
  return [{ id: 'route-cursor', position: reading.sample.position, element }];
}

/** Every route of the project: coloured by verdict once it has a result, and dashed where that is unknown. */
export function useRouteMapContent(): MapContent {
  const palette = usePalette();
  const shapes = useRouteShapes();
  const openShapes = useOpenRouteShapes();
  const line = { type: 'line', width: routeLines.width, opacity: 1 } as const;

  return {
    sources: [
      { id: 'route-gap', shape: openShapes.gap },
      { id: 'routes', shape: shapes.all },
      { id: 'route-plain', shape: shapes.plain },
      { id: 'route-unknown', shape: shapes.unknown },
      { id: 'route-verdicts', shape: shapes.known },
      { id: 'route-start', shape: openShapes.start },
    ],
    layers: [
      {
        ...line,
        id: 'route-gap',
        sourceId: 'route-gap',
        color: palette.fails,
        width: routeLines.haloWidth,
        opacity: routeLines.haloOpacity,
      },
      {
        ...line,
        id: ROUTE_LAYER_ID,
        sourceId: 'routes',
        color: palette.card,
        width: routeLines.casingWidth,
        isTappable: true,
      },
      {
        ...line,
        id: 'route-plain',
        sourceId: 'route-plain',
        color: palette.accent,
      },
      {
        ...line,
        id: 'route-unknown',
        sourceId: 'route-unknown',
        color: palette.textSecondary,
        opacity: ['get', 'opacity'],
        dashPattern: routeLines.dashPattern,
      },
      {
        ...line,
        id: 'route-verdicts',
        sourceId: 'route-verdicts',
        color: [
          'match',
          ['get', 'verdict'],
          ...KNOWN_VERDICTS.flatMap((verdict) => [verdict, palette[verdict]]),
          palette.textSecondary,
        ],
        opacity: ['get', 'opacity'],
      },
      {
        type: 'circle',
        id: 'route-start',
        sourceId: 'route-start',
        color: palette.card,
        strokeColor: palette.text,
        strokeWidth: strokes.thick,
        radius: routeLines.vertexRadius,
        opacity: 1,
      },
    ],
    markers: useCursorMarkers(),
  };
}
