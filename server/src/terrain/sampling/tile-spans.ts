import { BOUNDS_TOLERANCE_DEG } from '../bounds';
import { getTileId, type TileId } from '../tile';
import { countStepsInRange, sliceSpan, type Span } from './great-circle';

/** The fraction of a step by which a sample on a tile's edge is moved to the side that the path continues on. */
const EDGE_OFFSET_STEPS = 1e-6;

/** Cuts `spans` at tile edges. Each piece has the longitudes of its tile, within ±180. */
export function forEachTileSpan(
  spans: readonly Span[],
  visitSpan: (id: TileId, span: Span) => void
): void {
  for (const span of spans) {
    const { latStep, lonStep } = span;
    if (isInsideOneTile(span)) {
      visitSpan(getTileId(Math.floor(span.lat), Math.floor(span.lon)), span);
      continue;
    }
    for (let index = span.startIndex; index < span.endIndex;) {
      const lat = span.lat + (index - span.startIndex) * latStep;
      const lon = span.lon + (index - span.startIndex) * lonStep;
      const south = Math.floor(lat + EDGE_OFFSET_STEPS * latStep);
      const west = Math.floor(lon + EDGE_OFFSET_STEPS * lonStep);
      const count = Math.min(
        span.endIndex - index,
        countStepsInDegree(lat, latStep, south),
        countStepsInDegree(lon, lonStep, west)
      );
      const endIndex = (index + Math.max(count, 1)) | 0;
      const lonShift = -360 * Math.floor((west + 180) / 360);
      visitSpan(
        getTileId(south, west),
        sliceSpan(span, index, endIndex, lonShift)
      );
      index = endIndex;
    }
  }
}

/** A sample on the far edge still counts, so that a path can end there without needing the next tile. */
function countStepsInDegree(startDeg: number, stepDeg: number, minDeg: number) {
  return countStepsInRange(
    startDeg,
    stepDeg,
    minDeg - BOUNDS_TOLERANCE_DEG,
    minDeg + 1 + BOUNDS_TOLERANCE_DEG
  );
}

/** True for most spans, which then need no cutting. It counts the step after the last sample too. */
function isInsideOneTile({
  startIndex,
  endIndex,
  lat,
  lon,
  latStep,
  lonStep,
}: Span): boolean {
  const stepCount = endIndex - startIndex;
  return (
    Math.floor(lat) === Math.floor(lat + stepCount * latStep) &&
    Math.floor(lon) === Math.floor(lon + stepCount * lonStep) &&
    lon >= -180 &&
    lon < 180
  );
}
