import {
  computeDistanceM,
  type GeoPoint,
  wrapLongitude,
} from '@ridgelink/protocol';

import { computePointBounds, doBoundsContain } from '../bounds';
import {
  type ExcludedFile,
  findNearestCell,
  type TerrainSnapshot,
} from '../cache/layer';
import { getTileId, type TileId } from '../tile';
import { sliceSpan, traceGreatCircle } from './great-circle';
import { MAX_INTERVAL_COUNT } from './profile-sampler';
import { TerrainSampler } from './terrain-sampler';

/** A point that has no elevation although a file covers it. */
export interface TerrainGap {
  readonly tileId: TileId;
  readonly point: GeoPoint;
  /** Absent if the point is in a void. */
  readonly excludedFile: ExcludedFile | undefined;
}

/** Explains why `point` has no elevation. Undefined if no file covers it. */
export function findGapAtPoint(
  snapshot: TerrainSnapshot,
  { lat, lon }: GeoPoint
): TerrainGap | undefined {
  const point = { lat, lon: wrapLongitude(lon) };
  const tileId = getTileId(lat, lon);
  const tile = snapshot.tiles.find(({ id }) => id === tileId);
  const pointBounds = computePointBounds([point.lon], [lat]);
  const excludedFile = tile?.excludedFiles.find(({ bounds }) =>
    doBoundsContain(bounds, pointBounds)
  );
  const isInFile = tile?.layers.some(
    (layer) => !layer.isSeaMask && findNearestCell(layer, point) !== undefined
  );
  return excludedFile || isInFile ? { tileId, point, excludedFile } : undefined;
}

/** Explains the first point from `start` to `end` that has no elevation. */
export function findGapOnPath(
  snapshot: TerrainSnapshot,
  start: GeoPoint,
  end: GeoPoint
): TerrainGap | undefined {
  const spans = traceGreatCircle(
    start,
    end,
    computeDistanceM(start, end),
    MAX_INTERVAL_COUNT
  );
  const elevationsM = new Float64Array(MAX_INTERVAL_COUNT + 1);
  new TerrainSampler(snapshot).fillSpans(spans, elevationsM);
  const index = elevationsM.findIndex(Number.isNaN);
  const span = spans.find(
    ({ startIndex, endIndex }) => startIndex <= index && index < endIndex
  );
  return span && findGapAtPoint(snapshot, sliceSpan(span, index, index + 1));
}
