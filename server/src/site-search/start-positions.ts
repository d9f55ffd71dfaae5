import {
  type GeoPoint,
  getCellCenter,
  type RasterGrid,
} from '@ridgelink/protocol';

import { findNode, formatPosition, type Lattice } from './lattice';
import { listExplorationOrders, type Score, scoreMargins } from './score';

/** In all exploration orders together. */
const BEST_NODE_COUNT = 600;
const BEST_BLOCK_COUNT = 140;

const CELLS_PER_BLOCK_SIDE = 8;

export interface StartTask {
  readonly grid: RasterGrid;
  readonly lattice: Lattice;
  readonly marginsDbByGroup: readonly Float32Array[];
}

interface ScoredCell extends Score {
  readonly cellIndex: number;
}

/** The nodes at the best cells overall, and at the best cell of each of the best blocks, which are spread wider. */
export function listStartPositions({
  grid,
  lattice,
  marginsDbByGroup,
}: StartTask): GeoPoint[] {
  const cells: ScoredCell[] = [];
  for (
    let cellIndex = 0;
    cellIndex < grid.rowCount * grid.columnCount;
    cellIndex++
  ) {
    const score = scoreMargins(
      marginsDbByGroup.map((marginsDb) => marginsDb[cellIndex]!)
    );
    cells.push({ cellIndex, ...score });
  }

  function findCellNode({ cellIndex }: ScoredCell): GeoPoint {
    return findNode(lattice, getCellCenter(grid, cellIndex));
  }

  const orders = listExplorationOrders(cells);
  return orders
    .flatMap((order) => [
      ...takeDistinct(order, BEST_NODE_COUNT / orders.length, (cell) =>
        formatPosition(findCellNode(cell))
      ),
      ...takeDistinct(order, BEST_BLOCK_COUNT / orders.length, (cell) =>
        getBlockIndex(grid, cell)
      ),
    ])
    .map(findCellNode);
}

function getBlockIndex(
  { columnCount }: RasterGrid,
  { cellIndex }: ScoredCell
): number {
  const blockRow = Math.floor(cellIndex / columnCount / CELLS_PER_BLOCK_SIDE);
  const blockColumn = Math.floor(
    (cellIndex % columnCount) / CELLS_PER_BLOCK_SIDE
  );
  return blockRow * columnCount + blockColumn;
}

/** The first item with each key, until there are `maxCount`. */
function takeDistinct<Item>(
  items: readonly Item[],
  maxCount: number,
  getKey: (item: Item) => string | number
): Item[] {
  const itemByKey = new Map<string | number, Item>();
  for (const item of items) {
    if (itemByKey.size >= maxCount) break;
    const key = getKey(item);
    if (!itemByKey.has(key)) itemByKey.set(key, item);
  }
  return [...itemByKey.values()];
}
