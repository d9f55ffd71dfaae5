import type { Position } from 'geojson';

/** A rectangle of labelled cells, row-major from the south-west. */
export interface LabelBlock {
  /** 0 is the background, which must fill the first and last row and column. */
  readonly labels: Uint8Array;
  /** The longitude of each column's west edge. */
  readonly westLons: readonly number[];
  /** The latitude of each row's south edge. */
  readonly southLats: readonly number[];
}

/** A counterclockwise exterior, then its clockwise holes, with vertices only at corners. */
export type PolygonRings = Position[][];

// No array literal here is nested in another: an interpreter builds those several times more slowly.

/**
 * Appends to `polygonsByLabel` a polygon for each set of edge-connected cells with one label, by
 * border following (Suzuki and Abe, 1985). The scan first meets each border at the east end of a run
 * of equal labels. That border is a hole if the run's west end is already traced, and otherwise the
 * exterior of a new polygon.
 */
export function traceRegions(
  block: LabelBlock,
  polygonsByLabel: readonly PolygonRings[][]
): void {
  const { labels, westLons, southLats } = block;
  const cellCount = labels.length;
  const columnCount = westLons.length;
  // For each traced west or east edge of a cell, the 1-based index of its polygon among those of its label.
  const westEdgeOwners = new Int32Array(cellCount);
  const eastEdgeOwners = new Int32Array(cellCount);

  const endIndex = cellCount - columnCount;
  for (let index = columnCount; index < endIndex; index++) {
    const label = labels[index]!;
    if (!label) continue;
    const runStartIndex = index;
    while (labels[index + 1] === label) index++;
    if (eastEdgeOwners[index]) continue;

    const polygons = polygonsByLabel[label]!;
    const owner = westEdgeOwners[runStartIndex]!;
    if (owner) {
      polygons[owner - 1]!.push(
        traceRing(block, index, owner, westEdgeOwners, eastEdgeOwners)
      );
    } else if (
      index === runStartIndex &&
      labels[index + columnCount] !== label
    ) {
      // Most regions of a sweep over rough terrain are a single cell.
      const column = index % columnCount;
      const row = (index / columnCount) | 0;
      polygons.push([
        buildRectangle(
          westLons[column]!,
          southLats[row]!,
          westLons[column + 1]!,
          southLats[row + 1]!
        ),
      ]);
    } else {
      polygons.push([
        traceRing(
          block,
          index,
          polygons.length + 1,
          westEdgeOwners,
          eastEdgeOwners
        ),
      ]);
    }
  }
}

function buildRectangle(
  westLon: number,
  southLat: number,
  eastLon: number,
  northLat: number
): Position[] {
  const southEast = [eastLon, southLat];
  const northEast = [eastLon, northLat];
  const northWest = [westLon, northLat];
  const southWest = [westLon, southLat];
  return [southEast, northEast, northWest, southWest, southEast];
}

/**
 * Follows a border with the region on its left, north from the south-east corner of the cell at
 * `startIndex`, and records `owner` for the west and east edges that it passes.
 */
function traceRing(
  { labels, westLons, southLats }: LabelBlock,
  startIndex: number,
  owner: number,
  westEdgeOwners: Int32Array,
  eastEdgeOwners: Int32Array
): Position[] {
  const columnCount = westLons.length;
  const label = labels[startIndex];
  // `index` is the region's cell beside the current edge; `column` and `row` are the current vertex.
  let index = startIndex;
  let column = (startIndex % columnCount) + 1;
  let row = (startIndex / columnCount) | 0;
  let lon = westLons[column]!;
  let northward = 1;
  const start = [lon, southLats[row]!];
  const ring = [start];

  do {
    // Heading north, the outside is to the east; heading south, to the west.
    const edgeOwners = northward > 0 ? eastEdgeOwners : westEdgeOwners;
    const rowStep = northward * columnCount;
    let eastward = -northward;
    for (;;) {
      edgeOwners[index] = owner;
      row += northward;
      const ahead = index + rowStep;
      if (labels[ahead] !== label) break;
      index = ahead;
      if (labels[index + northward] === label) {
        index += northward;
        eastward = northward;
        break;
      }
    }
    const lat = southLats[row]!;
    const corner = [lon, lat];

    // Heading east, the outside is to the south; heading west, to the north.
    const outwardStep = -eastward * columnCount;
    northward = eastward;
    for (;;) {
      column += eastward;
      const ahead = index + eastward;
      if (labels[ahead] !== label) break;
      index = ahead;
      if (labels[index + outwardStep] === label) {
        index += outwardStep;
        northward = -eastward;
        break;
      }
    }
    lon = westLons[column]!;
    ring.push(corner, [lon, lat]);
  } while (index !== startIndex || northward < 0);
  return ring;
}
