import {
  computeBearingDeg,
  computeDestination,
  type GeoPoint,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '@ridgelink/protocol';

import { METRES_PER_DEGREE } from './bounds';
import { getTileId, type TileId } from './tile';

const MIN_INTERVAL_COUNT = 16;
const MAX_INTERVAL_COUNT = 4000;
export const MAX_SAMPLE_COUNT = MAX_INTERVAL_COUNT + 1;

/** A parabola over a segment this long, times the cosine of latitude, is within 2 cm of the great circle. */
const EQUATORIAL_SEGMENT_LENGTH_M = 40_000;

/** The positions of a profile's samples. One instance serves many paths without allocating. */
export class GreatCirclePath {
  readonly lats = new Float64Array(MAX_SAMPLE_COUNT);
  /** Continuous with the start's longitude, so they may pass ±180. */
  readonly lons = new Float64Array(MAX_SAMPLE_COUNT);
  sampleCount = 0;

  /** Places samples at equal intervals of at most `spacingM`, within the limits on their count. */
  trace(start: GeoPoint, end: GeoPoint, distanceM: number, spacingM: number) {
    const intervalCount = Math.min(
      Math.max(Math.ceil(distanceM / spacingM), MIN_INTERVAL_COUNT),
      MAX_INTERVAL_COUNT
    );
    const intervalM = distanceM / intervalCount;
    const bearingDeg = computeBearingDeg(start, end);
    const intervalsPerSegment = Math.max(
      1,
      Math.floor(computeSegmentLengthM(start, end, distanceM) / intervalM)
    );
    const pathEnd = { lat: end.lat, lon: unwrapLongitude(end.lon, start.lon) };

    let segmentStart = { lat: start.lat, lon: start.lon };
    for (let first = 0; first < intervalCount; first += intervalsPerSegment) {
      const last = Math.min(first + intervalsPerSegment, intervalCount);
      const middle = computeDestination(
        start,
        bearingDeg,
        ((first + last) / 2) * intervalM
      );
      const segmentEnd =
        last === intervalCount
          ? pathEnd
          : computeDestination(start, bearingDeg, last * intervalM);
      this.#fillSegment(first, last, segmentStart, middle, segmentEnd);
      segmentStart = segmentEnd;
    }
    this.lats[intervalCount] = pathEnd.lat;
    this.lons[intervalCount] = pathEnd.lon;
    this.sampleCount = intervalCount + 1;
  }

  /** The tile of a sample. One on a tile's edge belongs to the side that the path lies on. */
  getSampleTileId(index: number): TileId {
    const { lats, lons } = this;
    const neighbour = index + 1 < this.sampleCount ? index + 1 : index - 1;
    const nudge = 1e-6;
    return getTileId(
      lats[index]! + (lats[neighbour]! - lats[index]!) * nudge,
      lons[index]! + (lons[neighbour]! - lons[index]!) * nudge
    );
  }

  /** Fills the samples `first` to `last − 1` from the parabola through three points of the great circle. */
  #fillSegment(
    first: number,
    last: number,
    start: GeoPoint,
    middle: GeoPoint,
    end: GeoPoint
  ): void {
    const { lats, lons } = this;
    const { lat, lon } = start;
    const count = last - first;
    const latSlope = (4 * middle.lat - 3 * lat - end.lat) / count;
    const lonSlope = (4 * middle.lon - 3 * lon - end.lon) / count;
    const latCurve = (2 * (lat + end.lat - 2 * middle.lat)) / (count * count);
    const lonCurve = (2 * (lon + end.lon - 2 * middle.lon)) / (count * count);
    for (let step = 0; step < count; step++) {
      lats[first + step] = lat + step * (latSlope + step * latCurve);
      lons[first + step] = lon + step * (lonSlope + step * lonCurve);
    }
  }
}

/** Falls to 0 if the path may reach a pole, where every sample is computed exactly. */
function computeSegmentLengthM(
  start: GeoPoint,
  end: GeoPoint,
  distanceM: number
): number {
  const highestLat =
    (Math.abs(start.lat) + Math.abs(end.lat) + distanceM / METRES_PER_DEGREE) /
    2;
  return (
    EQUATORIAL_SEGMENT_LENGTH_M *
    Math.cos(Math.min(highestLat, 90) * RADIANS_PER_DEGREE)
  );
}
