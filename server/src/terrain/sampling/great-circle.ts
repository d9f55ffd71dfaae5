import {
  computeBearingDeg,
  computeDestination,
  type GeoPoint,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '@ridgelink/protocol';

/**
 * The samples `startIndex` to `endIndex − 1` of a path, over which latitude and longitude are linear in
 * the index: sample `i` is at `lat + (i − startIndex) · latStep`.
 */
export interface Span {
  readonly startIndex: number;
  readonly endIndex: number;
  readonly lat: number;
  readonly lon: number;
  readonly latStep: number;
  readonly lonStep: number;
}

// A path is cut into arcs, each interpolated by a parabola through three exact points, and each arc into
// straight spans. With these lengths, scaled down toward the poles, a sample is within 0.25 m of the
// great circle, and trigonometry is needed only a few times for each path.
const EQUATORIAL_ARC_LENGTH_M = 60_000;
const EQUATORIAL_SPAN_LENGTH_M = 3_200;

/**
 * Splits the great circle from `start` to `end` into spans that hold `intervalCount + 1` samples in all.
 * Longitudes are continuous with `start.lon`, so they may pass ±180.
 */
export function traceGreatCircle(
  start: GeoPoint,
  end: GeoPoint,
  distanceM: number,
  intervalCount: number
): Span[] {
  const intervalM = distanceM / intervalCount;
  const bearingDeg = computeBearingDeg(start, end);
  const latCosine = computeMinLatCosine(start, end, distanceM);
  const arcLengthM = EQUATORIAL_ARC_LENGTH_M * latCosine;
  const spanLengthM = EQUATORIAL_SPAN_LENGTH_M * Math.sqrt(latCosine);
  const maxArcIntervalCount = Math.max(Math.floor(arcLengthM / intervalM), 1);
  const maxSpanIntervalCount = Math.max(Math.floor(spanLengthM / intervalM), 1);
  const pathEnd = { lat: end.lat, lon: unwrapLongitude(end.lon, start.lon) };

  const spans: Span[] = [];
  let arcStart = { lat: start.lat, lon: start.lon };
  for (let first = 0; first < intervalCount; first += maxArcIntervalCount) {
    const last = Math.min(first + maxArcIntervalCount, intervalCount);
    const middleM = ((first + last) / 2) * intervalM;
    const middle = computeDestination(start, bearingDeg, middleM);
    const arcEnd =
      last === intervalCount
        ? pathEnd
        : computeDestination(start, bearingDeg, last * intervalM);

    // The parabola is `arcStart + n · (slope + n · curve)`, at n intervals into the arc.
    const count = last - first;
    const { lat, lon } = arcStart;
    const latSlope = (4 * middle.lat - 3 * lat - arcEnd.lat) / count;
    const lonSlope = (4 * middle.lon - 3 * lon - arcEnd.lon) / count;
    const latCurve =
      (2 * (lat + arcEnd.lat - 2 * middle.lat)) / (count * count);
    const lonCurve =
      (2 * (lon + arcEnd.lon - 2 * middle.lon)) / (count * count);
    for (let from = 0; from < count; from += maxSpanIntervalCount) {
      const to = Math.min(from + maxSpanIntervalCount, count);
      const isLastSpan = first + to === intervalCount;
      spans.push({
        startIndex: first + from,
        endIndex: isLastSpan ? intervalCount + 1 : first + to,
        lat: lat + from * (latSlope + from * latCurve),
        lon: lon + from * (lonSlope + from * lonCurve),
        latStep: latSlope + (from + to) * latCurve,
        lonStep: lonSlope + (from + to) * lonCurve,
      });
    }
    arcStart = arcEnd;
  }
  return spans;
}

/** The samples `startIndex` to `endIndex − 1` of `span`, with `lonShift` added to their longitudes. */
export function sliceSpan(
  span: Span,
  startIndex: number,
  endIndex: number,
  lonShift = 0
): Span {
  const skippedCount = startIndex - span.startIndex;
  return {
    startIndex,
    endIndex,
    lat: span.lat + skippedCount * span.latStep,
    lon: span.lon + skippedCount * span.lonStep + lonShift,
    latStep: span.latStep,
    lonStep: span.lonStep,
  };
}

/** How many of the values `start`, `start + step`, … pass before one leaves `min..max`. */
export function countStepsInRange(
  start: number,
  step: number,
  min: number,
  max: number
): number {
  if (!(start >= min && start <= max)) return 0;
  if (step === 0) return Infinity;
  return Math.floor(((step > 0 ? max : min) - start) / step) + 1;
}

/** A lower bound over the path. It is 0 if the path may reach a pole, and then every sample is exact. */
function computeMinLatCosine(
  start: GeoPoint,
  end: GeoPoint,
  distanceM: number
) {
  const highestLat =
    (Math.abs(start.lat) + Math.abs(end.lat) + distanceM / METERS_PER_DEGREE) /
    2;
  return Math.cos(Math.min(highestLat, 90) * RADIANS_PER_DEGREE);
}
