import type { GeoPoint } from '@ridgelink/protocol';
import type { MultiPoint } from 'geojson';
import { useMemo } from 'react';

import { createFeatureCollection } from '@/core/helpers/geojson';
import type { MapContent } from '@/core/services/map-content';
import { routeLines, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { useVisiblePanel } from '@/features/panels/presentation/panel-store';

import { buildRoutePath } from '../domain/route-path';
import { buildPathLines } from '../domain/route-shapes';
import { useRoutes } from './route-store';

export const DRAFT_END_LAYER_ID = 'route-draft-end';

function createDraftShapes(points: readonly GeoPoint[]) {
  const coordinates = points.map(({ lat, lon }) => [lon, lat]);
  const end = coordinates.at(-1);
  const vertices: MultiPoint = { type: 'MultiPoint', coordinates };
  return {
    line: createFeatureCollection(
      points.length > 1 ? buildPathLines(buildRoutePath([points])) : null
    ),
    vertices: createFeatureCollection(end && vertices),
    end: createFeatureCollection(end && { type: 'Point', coordinates: end }),
  };
}

/** The route that is being drawn. */
export function useRouteDraftContent(): MapContent {
  const palette = usePalette();
  const isDrawing = useVisiblePanel()?.type === 'drawRoute';
  const draftPoints = useRoutes((state) => state.draftPoints);
  const shapes = useMemo(
    () => createDraftShapes(isDrawing ? draftPoints : []),
    [isDrawing, draftPoints]
  );
  const line = { type: 'line', sourceId: 'route-draft', opacity: 1 } as const;
  const circle = {
    type: 'circle',
    opacity: 1,
    strokeWidth: strokes.thick,
  } as const;

  return {
    sources: [
      { id: 'route-draft', shape: shapes.line },
      { id: 'route-draft-vertices', shape: shapes.vertices },
      { id: 'route-draft-end', shape: shapes.end },
    ],
    layers: [
      {
        ...line,
        id: 'route-draft-casing',
        color: palette.card,
        width: routeLines.casingWidth,
      },
      {
        ...line,
        id: 'route-draft-line',
        color: palette.accent,
        width: routeLines.width,
      },
      {
        ...circle,
        id: 'route-draft-vertices',
        sourceId: 'route-draft-vertices',
        color: palette.card,
        strokeColor: palette.accent,
        radius: routeLines.vertexRadius,
      },
      {
        ...circle,
        id: DRAFT_END_LAYER_ID,
        sourceId: 'route-draft-end',
        color: palette.accent,
        strokeColor: palette.pinBorder,
        radius: routeLines.endRadius,
        isTappable: true,
      },
    ],
    markers: [],
  };
}
