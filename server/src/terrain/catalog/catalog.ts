import { BOUNDS_TOLERANCE_DEG, padBounds } from '../bounds';
import { computeSourceBounds, type RasterSource } from '../formats/raster';
import { listTilesInBounds, type TileId } from '../tile';
import { planTile, type TilePlan } from './tile-plan';

/** Indexes the elevation files by the tiles that they overlap. */
export class TerrainCatalog {
  readonly #sourcesByTile = new Map<TileId, RasterSource[]>();
  readonly #planByTile = new Map<TileId, TilePlan>();

  /** The tiles that a file overlaps. */
  listTileIds(): TileId[] {
    return [...this.#sourcesByTile.keys()];
  }

  addSource(source: RasterSource): void {
    // Shrinking keeps a file out of the neighbours that only share its edge.
    const bounds = padBounds(
      computeSourceBounds(source),
      -BOUNDS_TOLERANCE_DEG
    );
    for (const id of listTilesInBounds(bounds)) {
      const sources = this.#sourcesByTile.get(id) ?? [];
      sources.push(source);
      this.#sourcesByTile.set(id, sources);
      this.#planByTile.delete(id);
    }
  }

  removeFile(path: string): void {
    for (const [id, sources] of this.#sourcesByTile) {
      const keptSources = sources.filter((source) => source.path !== path);
      if (keptSources.length === sources.length) continue;
      this.#sourcesByTile.set(id, keptSources);
      this.#planByTile.delete(id);
    }
  }

  /** Returns the same object until the tile's sources change, so it can serve as a cache key. */
  getPlan(id: TileId): TilePlan {
    let plan = this.#planByTile.get(id);
    if (!plan) {
      plan = planTile(id, this.#sourcesByTile.get(id) ?? []);
      this.#planByTile.set(id, plan);
    }
    return plan;
  }
}
