import { type GeoPoint, unwrapLongitude } from '@ridgelink/protocol';
import { useMemo } from 'react';

import { createFeatureCollection } from '@/core/helpers/geojson';
import { type PinDefinition, usePinContent } from '@/core/map/use-pin-content';
import type { MapContent } from '@/core/services/map-content';
import { strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { getOpenProject } from '@/features/project/domain/project';

import { useImport } from './import-store';

const ROUTES_ID = 'import-routes';

interface PreviewItems {
  readonly sites: readonly {
    readonly name: string | null;
    readonly position: GeoPoint;
  }[];
  readonly routes: readonly {
    readonly segments: readonly (readonly GeoPoint[])[];
  }[];
}

const NO_ITEMS: PreviewItems = { sites: [], routes: [] };

/** The sites and routes that the import sheet offers. */
export function usePreviewItems(): PreviewItems {
  return useImport(({ step }) => {
    if (step.status === 'items') return step.result;
    return step.status === 'projectFile' ? getOpenProject(step.file) : NO_ITEMS;
  });
}

export function listPositions({ sites, routes }: PreviewItems): GeoPoint[] {
  return [
    ...sites.map(({ position }) => position),
    ...routes.flatMap(({ segments }) => segments.flat()),
  ];
}

export function useImportMapContent(): MapContent {
  const palette = usePalette();
  const { sites, routes } = usePreviewItems();
  const pins = useMemo(
    () =>
      sites.map(
        ({ name, position }, index): PinDefinition => ({
          id: String(index),
          position,
          name: name ?? undefined,
          icon: 'tower',
          color: palette.pin,
        })
      ),
    [sites, palette]
  );
  const shape = useMemo(() => {
    const coordinates = routes.flatMap(({ segments }) =>
      segments.map(toLineCoordinates)
    );
    return createFeatureCollection(
      coordinates.length > 0 ? { type: 'MultiLineString', coordinates } : null
    );
  }, [routes]);

  const pinContent = usePinContent('import-sites', pins, { isTappable: false });
  return {
    sources: [{ id: ROUTES_ID, shape }, ...pinContent.sources],
    layers: [
      {
        type: 'line',
        id: ROUTES_ID,
        sourceId: ROUTES_ID,
        opacity: 1,
        color: palette.pin,
        width: strokes.thick,
      },
      ...pinContent.layers,
    ],
    markers: [],
  };
}

/** The longitudes stay continuous across the antimeridian. */
function toLineCoordinates(points: readonly GeoPoint[]): number[][] {
  return points.map(({ lat, lon }) => [
    unwrapLongitude(lon, points[0]!.lon),
    lat,
  ]);
}
