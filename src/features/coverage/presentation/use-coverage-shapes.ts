import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { createFeatureCollection } from '@/core/helpers/geojson';
import { buildCircle } from '@/core/map/circle';
import { siteColors } from '@/core/theme/palettes';
import { mapOverlays } from '@/core/theme/tokens';

import {
  buildCoverageShapes,
  buildDetailedOutline,
} from '../domain/coverage-shapes';
import { computeThresholdDbm } from '../domain/direction';
import { findOutline } from '../domain/outline';
import { useCoverageScene } from './coverage-scene';

/** The scene as GeoJSON. Only a view of one site has an area, an outline and a ring. */
export function useCoverageShapes() {
  const { view, sweeps, overview, heatKey, outlines, detailState } =
    useCoverageScene();
  const { detail, isSwept } = detailState;
  const sweep = view === 'site' ? sweeps[0] : undefined;
  const result = sweep?.result;
  const sweptDetail = sweep && isSwept ? detail : null;

  const heat = useMemo(
    () => buildCoverageShapes(sweeps, overview, detail, heatKey),
    [sweeps, overview, detail, heatKey]
  );
  const area = useMemo(
    () =>
      createFeatureCollection(
        sweep && findOutline(sweep.result, computeThresholdDbm(sweep))
      ),
    [sweep]
  );
  const outline = useMemo(
    () =>
      sweptDetail
        ? createFeatureCollection(buildDetailedOutline(overview, sweptDetail))
        : area,
    [area, overview, sweptDetail]
  );
  const ring = useMemo(
    () =>
      createFeatureCollection(
        result &&
          buildCircle(result.plan.transmitterPosition, result.rangeRingM)
      ),
    [result]
  );
  const missingTerrain = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: sweeps.flatMap(
        (each) => createFeatureCollection(each.result.missingTerrain).features
      ),
    }),
    [sweeps]
  );
  const siteOutlines = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: outlines.map((each) => ({
        type: 'Feature',
        geometry: findOutline(each.result, computeThresholdDbm(each)),
        properties: {
          color: siteColors[each.colorIndex],
          opacity: each.isStale ? mapOverlays.staleOpacity : 1,
        },
      })),
    }),
    [outlines]
  );
  return { heat, area, outline, ring, missingTerrain, siteOutlines };
}
