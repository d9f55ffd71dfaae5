import { type GeoPoint, unwrapLongitude } from '@ridgelink/protocol';

import type { Bounds } from '../bounds';
import { createUnprojector } from '../formats/projection';
import { getTileBounds, type TileId } from '../tile';
import { getTileSurface, readSeaMask, SEA_MASK_SIZE } from '../world/sea-mask';
import type { FileLayer } from './file-layer';

/** `SHORE` is land by the mask, but so near the sea that the mask may be wrong about it. */
export const [INLAND, SEA, SHORE] = [0, 1, 2];

/** Covers the mask's cell size and the simplification of its coastline. */
const SHORE_CELL_COUNT = 2;

/** A layer's cells are located by interpolation between this many intervals along each side. */
const NODE_INTERVAL_COUNT = 32;

/** The sea mask of one tile. */
export class CoastZones {
  /** `INLAND`, `SEA` or `SHORE` for each cell of the mask. */
  readonly zones: Uint8Array;
  readonly #bounds: Bounds;

  constructor(id: TileId) {
    this.#bounds = getTileBounds(id);
    this.zones = readSeaMask(id);
    if (getTileSurface(id) === 'coast') markShore(this.zones);
  }

  getZoneAt(point: GeoPoint): number {
    return this.zones[findMaskIndex(...this.#convertToMask(point))]!;
  }

  getCellCenter(maskIndex: number): GeoPoint {
    const { north, west } = this.#bounds;
    return {
      lat:
        north - (Math.floor(maskIndex / SEA_MASK_SIZE) + 0.5) / SEA_MASK_SIZE,
      lon: west + ((maskIndex % SEA_MASK_SIZE) + 0.5) / SEA_MASK_SIZE,
    };
  }

  /** Returns the function that maps the index of a layer's cell to that of the nearest cell of the mask. */
  createLocator({ plan, layer }: FileLayer): (index: number) => number {
    const { columnCount, rowCount, originX, originY, stepX, stepY } =
      layer.geometry;
    const unproject = createUnprojector(plan.source.projection);
    const nodeCount = NODE_INTERVAL_COUNT + 1;
    const xs = new Float64Array(nodeCount ** 2);
    const ys = new Float64Array(nodeCount ** 2);
    for (let node = 0; node < xs.length; node++) {
      const column = ((node % nodeCount) * columnCount) / NODE_INTERVAL_COUNT;
      const row =
        (Math.floor(node / nodeCount) * rowCount) / NODE_INTERVAL_COUNT;
      [xs[node], ys[node]] = this.#convertToMask(
        unproject(originX + column * stepX, originY + row * stepY)
      );
    }
    return (index) => {
      const row = (index / columnCount) | 0;
      const u =
        ((index - row * columnCount) * NODE_INTERVAL_COUNT) / columnCount;
      const v = (row * NODE_INTERVAL_COUNT) / rowCount;
      const node = (v | 0) * nodeCount + (u | 0);
      const across = u - (u | 0);
      const down = v - (v | 0);
      return findMaskIndex(
        xs[node]! +
          (xs[node + 1]! - xs[node]!) * across +
          (xs[node + nodeCount]! - xs[node]!) * down,
        ys[node]! +
          (ys[node + 1]! - ys[node]!) * across +
          (ys[node + nodeCount]! - ys[node]!) * down
      );
    };
  }

  #convertToMask({ lat, lon }: GeoPoint): [x: number, y: number] {
    const { north, west } = this.#bounds;
    return [
      (unwrapLongitude(lon, west) - west) * SEA_MASK_SIZE,
      (north - lat) * SEA_MASK_SIZE,
    ];
  }
}

function findMaskIndex(x: number, y: number): number {
  const column = Math.max(0, Math.min(x | 0, SEA_MASK_SIZE - 1));
  const row = Math.max(0, Math.min(y | 0, SEA_MASK_SIZE - 1));
  return row * SEA_MASK_SIZE + column;
}

function markShore(zones: Uint8Array): void {
  for (let index = 0; index < zones.length; index++) {
    if (!isSeaBesideLand(zones, index)) continue;
    const x = index % SEA_MASK_SIZE;
    const y = (index / SEA_MASK_SIZE) | 0;
    for (let down = -SHORE_CELL_COUNT; down <= SHORE_CELL_COUNT; down++) {
      for (
        let across = -SHORE_CELL_COUNT;
        across <= SHORE_CELL_COUNT;
        across++
      ) {
        const neighborIndex = findMaskIndex(x + across, y + down);
        if (zones[neighborIndex] === INLAND) zones[neighborIndex] = SHORE;
      }
    }
  }
}

function isSeaBesideLand(zones: Uint8Array, index: number): boolean {
  return (
    zones[index] === SEA &&
    (zones[index - 1] !== SEA ||
      zones[index + 1] !== SEA ||
      zones[index - SEA_MASK_SIZE] !== SEA ||
      zones[index + SEA_MASK_SIZE] !== SEA)
  );
}
