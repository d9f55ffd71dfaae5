import type { Position } from 'geojson';

/** The four neighbours of a cell, counterclockwise. */
const DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
] as const;
const EAST = 0;
const WEST = 2;

export interface Mask {
  readonly columnCount: number;
  /** In row order: 1 for a cell inside the shape, and 0 for the others, which include all those at the edge. */
  readonly isInside: Uint8Array;
  /** Where the boundary passes between two neighbours, from 0 at the inside one to 1 at the outside one. */
  getCrossingFraction(insideIndex: number, outsideIndex: number): number;
}

/**
 * The polygons around the inside cells of `mask`, by marching squares. A cell's centre is at
 * `[column, row]`, exterior rings are counterclockwise, and cells that share only a corner are apart.
 *
 * The scan along each row tells which polygon a hole is in, so the time is linear in the number of cells.
 */
export function tracePolygons(mask: Mask): Position[][][] {
  const { isInside } = mask;
  const polygons: Position[][][] = [];
  /** For the edge between each cell and the one before it: the polygon whose ring crosses it, or −1. */
  const polygonIndexByEdge = new Int32Array(isInside.length).fill(-1);
  let polygonIndex = -1;
  for (let index = 1; index < isInside.length; index++) {
    if (isInside[index] === isInside[index - 1]) continue;
    if (polygonIndexByEdge[index]! >= 0) {
      polygonIndex = polygonIndexByEdge[index]!;
      continue;
    }
    // The scan enters the shape at a new exterior ring, and leaves it at a new hole.
    if (isInside[index]) polygonIndex = polygons.push([]) - 1;
    const ring = traceRing(mask, index, (edgeIndex) => {
      polygonIndexByEdge[edgeIndex] = polygonIndex;
    });
    polygons[polygonIndex]!.push(ring);
  }
  return polygons;
}

/** Follows the boundary from the edge before `startEdgeIndex`, with the inside on the left. */
function traceRing(
  mask: Mask,
  startEdgeIndex: number,
  visitEdge: (edgeIndex: number) => void
): Position[] {
  const { columnCount, isInside } = mask;
  const steps = DIRECTIONS.map(({ x, y }) => x + y * columnCount);
  const startSide = isInside[startEdgeIndex] ? WEST : EAST;
  const startIndex = startSide === WEST ? startEdgeIndex : startEdgeIndex - 1;
  const ring: Position[] = [];
  // An inside cell, and the direction of its neighbour across the boundary.
  let index = startIndex;
  let side = startSide;
  do {
    const outsideIndex = index + steps[side]!;
    const fraction = mask.getCrossingFraction(index, outsideIndex);
    ring.push([
      (index % columnCount) + fraction * DIRECTIONS[side]!.x,
      Math.floor(index / columnCount) + fraction * DIRECTIONS[side]!.y,
    ]);
    if (side === WEST || side === EAST)
      visitEdge(Math.max(index, outsideIndex));

    const forwardStep = steps[(side + 1) % 4]!;
    if (!isInside[index + forwardStep]) {
      side = (side + 1) % 4;
    } else if (isInside[outsideIndex + forwardStep]) {
      index = outsideIndex + forwardStep;
      side = (side + 3) % 4;
    } else {
      index += forwardStep;
    }
  } while (index !== startIndex || side !== startSide);
  ring.push(ring[0]!);
  return ring;
}
