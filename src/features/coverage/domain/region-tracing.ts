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

/** A set of edge-connected cells with one label. */
export interface Region {
  readonly label: number;
  /** The counterclockwise exterior, then the clockwise holes, with vertices only at corners. */
  readonly rings: Position[][];
}

interface TracingState extends LabelBlock {
  /** For each cell whose west edge is traced, the 1-based index of its region. */
  readonly westEdgeRegions: Uint16Array;
  /** The same for east edges. */
  readonly eastEdgeRegions: Uint16Array;
}

/**
 * Traces every region of `block` in one scan, by border following (Suzuki and Abe, 1985). In scan
 * order, an exterior is first met at the west end of a run of equal labels, and a hole at the east
 * end of a run of the region around it.
 */
export function traceRegions(block: LabelBlock): Region[] {
  const { labels } = block;
  const cellCount = labels.length;
  const northStep = block.westLons.length;
  const westEdgeRegions = new Uint16Array(cellCount);
  const eastEdgeRegions = new Uint16Array(cellCount);
  const state = { ...block, westEdgeRegions, eastEdgeRegions };
  const regions: Region[] = [];

  for (let index = 0; index < cellCount; index++) {
    const label = labels[index]!;
    if (label === 0) continue;
    let regionId = westEdgeRegions[index]!;
    if (regionId === 0) {
      regionId = regions.length + 1;
      const exterior = traceRing(state, regionId, index, -northStep, -1);
      regions.push({ label, rings: [exterior] });
    }
    while (labels[index + 1] === label) index++;
    if (eastEdgeRegions[index] === 0) {
      const hole = traceRing(state, regionId, index, northStep, 1);
      regions[regionId - 1]!.rings.push(hole);
    }
  }
  return regions;
}

/**
 * Follows a border with the region on the left, and marks the west and east edges that it passes.
 * The current edge is the side of cell `index` that faces `index + outward`; `forward` is the index
 * step along it.
 */
function traceRing(
  state: TracingState,
  regionId: number,
  startIndex: number,
  startForward: number,
  startOutward: number
): Position[] {
  const { labels, westLons, southLats, westEdgeRegions, eastEdgeRegions } =
    state;
  const columnCount = westLons.length;
  const label = labels[startIndex];
  const ring: Position[] = [];
  let index = startIndex;
  let forward = startForward;
  let outward = startOutward;
  do {
    if (outward === -1) westEdgeRegions[index] = regionId;
    else if (outward === 1) eastEdgeRegions[index] = regionId;

    const ahead = index + forward;
    const turnsLeft = labels[ahead] !== label;
    if (!turnsLeft && labels[ahead + outward] !== label) {
      index = ahead;
      continue;
    }

    // The edge ends at the south-west corner of this cell.
    const corner =
      index + (forward > 0 ? forward : 0) + (outward > 0 ? outward : 0);
    const column = corner % columnCount;
    ring.push([westLons[column]!, southLats[(corner - column) / columnCount]!]);

    const previousForward = forward;
    if (turnsLeft) {
      forward = -outward;
      outward = previousForward;
    } else {
      index = ahead + outward;
      forward = outward;
      outward = -previousForward;
    }
  } while (index !== startIndex || outward !== startOutward);
  ring.push(ring[0]!);
  return ring;
}
