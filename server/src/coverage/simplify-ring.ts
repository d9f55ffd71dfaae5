import type { Position } from 'geojson';

/** Drops the vertices of a closed ring that lie within `tolerance` of what remains (Douglas-Peucker). */
export function simplifyRing(
  ring: readonly Position[],
  tolerance: number
): Position[] {
  const isKept = new Uint8Array(ring.length);
  isKept[0] = 1;
  isKept[ring.length - 1] = 1;

  const spans: [first: number, last: number][] = [[0, ring.length - 1]];
  for (let span = spans.pop(); span; span = spans.pop()) {
    const [first, last] = span;
    let farthestIndex = -1;
    let farthestSquare = tolerance * tolerance;
    for (let index = first + 1; index < last; index++) {
      const square = computeSquaredDistance(
        ring[index]!,
        ring[first]!,
        ring[last]!
      );
      if (square > farthestSquare) {
        farthestIndex = index;
        farthestSquare = square;
      }
    }
    if (farthestIndex >= 0) {
      isKept[farthestIndex] = 1;
      spans.push([first, farthestIndex], [farthestIndex, last]);
    }
  }
  return ring.filter((_, index) => isKept[index]);
}

/** From `point` to the segment between `start` and `end`. */
function computeSquaredDistance(
  point: Position,
  start: Position,
  end: Position
): number {
  const segmentX = end[0]! - start[0]!;
  const segmentY = end[1]! - start[1]!;
  const pointX = point[0]! - start[0]!;
  const pointY = point[1]! - start[1]!;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const projection =
    squaredLength === 0
      ? 0
      : (pointX * segmentX + pointY * segmentY) / squaredLength;
  const fraction = Math.max(0, Math.min(projection, 1));
  const offsetX = pointX - segmentX * fraction;
  const offsetY = pointY - segmentY * fraction;
  return offsetX * offsetX + offsetY * offsetY;
}
