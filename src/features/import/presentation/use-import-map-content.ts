import type { GeoPoint } from '@ridgelink/protocol';
import { useMemo } from 'react';

import { createFeatureCollection } from '@/core/helpers/geojson';
import {
  MAX_FULL_SIZE_PIN_COUNT,
  type PinDefinition,
  usePinContent,
} from '@/core/map/use-pin-content';
import type { MapContent } from '@/core/services/map-content';
import { routeLines } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { shortenName } from '@/features/project/domain/names';
import { getOpenProject } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';
import { buildRoutePath } from '@/features/routes/domain/route-path';
import { buildPathLines } from '@/features/routes/domain/route-shapes';

import { isKnownSite } from '../domain/plan-import';
import { useImport } from './import-store';

const ROUTES_ID = 'import-routes';
const MAX_LABEL_LENGTH = 24;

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
  const project = useProject((state) => state.project);
  const pins = useMemo(
    () =>
      sites
        .filter((site) => !isKnownSite(site, project))
        .map(({ name, position }, index): PinDefinition => ({
          id: String(index),
          position,
          name:
            name === null ? undefined : shortenName(name, [], MAX_LABEL_LENGTH),
          icon: 'tower',
          color: palette.pin,
          isSmall: sites.length > MAX_FULL_SIZE_PIN_COUNT,
        })),
    [sites, project, palette]
  );
  const shape = useMemo(() => {
    const coordinates = routes.flatMap(
      ({ segments }) => buildPathLines(buildRoutePath(segments)).coordinates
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
        color: palette.accent,
        width: routeLines.width,
      },
      ...pinContent.layers,
    ],
    markers: [],
  };
}
