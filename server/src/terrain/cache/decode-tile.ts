import { RADIANS_PER_DEGREE } from '@ridgelink/protocol';

import { doBoundsContain, METRES_PER_DEGREE } from '../bounds';
import { createFileFailure, type FileFailure } from '../catalog/scan-directory';
import {
  getStoredGeometry,
  type LayerPlan,
  type TilePlan,
} from '../catalog/tile-plan';
import { readRasterElevations } from '../formats';
import { createProjectionLattice } from '../formats/projection';
import { getResolutionM } from '../formats/raster';
import { getTileBounds } from '../tile';
import { fillSmallVoids } from './fill-voids';
import {
  getLayerSamples,
  type TerrainLayer,
  type TerrainTile,
  VOID_SAMPLE,
} from './layer';
import { quantizeElevations } from './quantize';

export interface DecodeTask {
  readonly plan: TilePlan;
  /** The task writes `plan.byteCount` bytes of this buffer, from `byteOffset`. */
  readonly buffer: SharedArrayBuffer;
  readonly byteOffset: number;
}

export interface DecodeResult {
  readonly tile: TerrainTile;
  readonly failures: readonly FileFailure[];
}

export async function decodeTile(task: DecodeTask): Promise<DecodeResult> {
  const { plan, buffer } = task;
  const layers: TerrainLayer[] = [];
  const failures: FileFailure[] = [];
  let { byteOffset } = task;

  for (const layerPlan of plan.layers) {
    try {
      const layer = await decodeLayer(layerPlan, buffer, byteOffset);
      layers.push(layer);
      byteOffset += getLayerSamples(buffer, layer).byteLength;
      if (hidesLaterLayers(layer, plan)) break;
    } catch (error) {
      failures.push(createFileFailure(layerPlan.source.path, error));
    }
  }

  fillVoidsWithoutFallback(layers, buffer);

  // An unreadable file may hold an island that the land mask lacks.
  const isSea = !plan.hasLand && failures.length === 0;
  return { tile: { id: plan.id, layers, isSea }, failures };
}

async function decodeLayer(
  plan: LayerPlan,
  buffer: SharedArrayBuffer,
  byteOffset: number
): Promise<TerrainLayer> {
  const { source, window, bounds } = plan;
  const geometry = getStoredGeometry(plan);
  const quantization = quantizeElevations(
    await readRasterElevations(source, window),
    window.columnCount,
    getLayerSamples(buffer, { geometry, byteOffset })
  );
  return {
    geometry,
    bounds,
    lattice: source.projection
      ? createProjectionLattice(source.projection, bounds)
      : undefined,
    resolutionM: getResolutionM(source),
    byteOffset,
    ...quantization,
  };
}

function hidesLaterLayers(layer: TerrainLayer, plan: TilePlan): boolean {
  // The bounds of a projected layer include corners that it has no cells for.
  return (
    !layer.lattice &&
    doBoundsContain(layer.bounds, getTileBounds(plan.id)) &&
    !layer.hasVoids
  );
}

/** Interpolates a layer's small voids, unless a later layer has an elevation for every point of it. */
function fillVoidsWithoutFallback(
  layers: readonly TerrainLayer[],
  buffer: SharedArrayBuffer
): void {
  const voidFreeLayers: TerrainLayer[] = [];
  for (const layer of layers.toReversed()) {
    const samples = getLayerSamples(buffer, layer);
    const hasFallback = voidFreeLayers.some(({ bounds }) =>
      doBoundsContain(bounds, layer.bounds)
    );
    if (layer.hasVoids && !hasFallback) fillLayerVoids(layer, samples);
    const hasRemainingVoids = layer.hasVoids && samples.includes(VOID_SAMPLE);
    if (!hasRemainingVoids) voidFreeLayers.push(layer);
  }
}

function fillLayerVoids(layer: TerrainLayer, samples: Int16Array): void {
  const { columnCount, stepX, stepY } = layer.geometry;
  const centreLat = (layer.bounds.south + layer.bounds.north) / 2;
  const [metresPerUnitX, metresPerUnitY] = layer.lattice
    ? [1, 1]
    : [
        METRES_PER_DEGREE * Math.cos(centreLat * RADIANS_PER_DEGREE),
        METRES_PER_DEGREE,
      ];
  fillSmallVoids(samples, {
    columnCount,
    cellWidthM: Math.abs(stepX) * metresPerUnitX,
    cellHeightM: Math.abs(stepY) * metresPerUnitY,
  });
}
