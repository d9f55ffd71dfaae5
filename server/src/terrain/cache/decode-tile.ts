import { doBoundsContain, doBoundsOverlap } from '../bounds';
import { createFileFailure, type FileFailure } from '../catalog/file-failure';
import {
  getStoredGeometry,
  isMargin,
  type LayerPlan,
  type TilePlan,
} from '../catalog/tile-plan';
import { createProjectionLattice } from '../formats/projection';
import { readRasterRows } from '../formats/read-rows';
import { getTileBounds } from '../tile';
import { getSeaLevelM } from '../world/sea-mask';
import { CoastZones } from './coast-zones';
import { findConflictingFiles } from './conflicts';
import type { FileLayer } from './file-layer';
import { fillSmallVoids } from './fill-voids';
import { findImplausibleFiles } from './implausible-files';
import {
  type ExcludedFile,
  getLayerSamples,
  type TerrainTile,
  VOID_SAMPLE,
} from './layer';
import { Quantizer } from './quantize';
import { levelSea, writeSeaLayer } from './sea';
import { voidZeroFill } from './zero-fill';

export interface DecodeTask {
  readonly plan: TilePlan;
  /** The task writes `plan.byteCount` bytes of this buffer, from `byteOffset`. */
  readonly buffer: SharedArrayBuffer;
  readonly byteOffset: number;
}

export interface DecodeResult {
  readonly tile: TerrainTile;
  /** The files that could not be read. */
  readonly failures: readonly FileFailure[];
}

/** Settles everything about a tile's ground, so that sampling is nothing but interpolation. */
export async function decodeTile(task: DecodeTask): Promise<DecodeResult> {
  const { plan, buffer } = task;
  const coast = new CoastZones(plan.id);
  const { files, failures, endByteOffset } = await readFiles(task, coast);
  const implausible = findImplausibleFiles(files, coast);
  const plausibleFiles = files.filter((file) => !implausible.has(file));
  const conflicts = findConflictingFiles(plausibleFiles, coast);
  const usableFiles = plausibleFiles.filter((file) => !conflicts.has(file));
  resolveSeaAndVoids(usableFiles, plan, coast);

  const completeIndex = usableFiles.findIndex((file) => coversTile(file, plan));
  const layers = usableFiles
    .slice(0, completeIndex < 0 ? undefined : completeIndex + 1)
    .map(({ layer, hasVoids }) => ({ ...layer, hasVoids }));
  // An unreadable file may hold an island that the mask lacks.
  const usesMask = failures.length === 0;
  if (usesMask && plan.hasSeaLayer && completeIndex < 0) {
    layers.push(writeSeaLayer(plan.id, coast, buffer, endByteOffset));
  }
  return {
    tile: {
      id: plan.id,
      layers,
      isSea: usesMask && plan.surface === 'sea',
      excludedFiles: [
        ...failures,
        ...implausible.values(),
        ...conflicts.values(),
      ],
    },
    failures,
  };
}

async function readFiles(task: DecodeTask, coast: CoastZones) {
  const { plan } = task;
  const files: FileLayer[] = [];
  const failures: ExcludedFile[] = [];
  let { byteOffset } = task;
  for (const layerPlan of plan.layers) {
    const { source, bounds } = layerPlan;
    if (isMargin(layerPlan) && files.some((file) => coversTile(file, plan)))
      continue;
    try {
      const file = await readFile(layerPlan, { ...task, byteOffset });
      if (source.format === 'geotiff') voidZeroFill(file, coast);
      files.push(file);
      byteOffset += file.samples.byteLength;
    } catch (error) {
      failures.push({
        ...createFileFailure(source.path, error),
        kind: 'unreadable',
        bounds,
      });
    }
  }
  return { files, failures, endByteOffset: byteOffset };
}

async function readFile(
  plan: LayerPlan,
  { plan: tilePlan, buffer, byteOffset }: DecodeTask
): Promise<FileLayer> {
  const { source, window, bounds } = plan;
  const geometry = getStoredGeometry(plan);
  const samples = getLayerSamples(buffer, { geometry, byteOffset });
  const quantizer = new Quantizer(
    samples,
    geometry.columnCount,
    tilePlan.surface === 'land' ? undefined : getSeaLevelM(tilePlan.id)
  );
  await readRasterRows(source, window, (...args) =>
    quantizer.writeRow(...args)
  );
  const layer = {
    isSeaMask: false,
    geometry,
    bounds,
    lattice: source.projection
      ? createProjectionLattice(source.projection, bounds)
      : undefined,
    resolutionM: source.cellHeightM,
    byteOffset,
    ...quantizer.finish(),
  };
  return { plan, layer, samples, hasVoids: layer.hasVoids };
}

function coversTile({ layer, hasVoids }: FileLayer, plan: TilePlan): boolean {
  // The bounds of a projected layer include corners that it has no cells for.
  return (
    !layer.lattice &&
    !hasVoids &&
    doBoundsContain(layer.bounds, getTileBounds(plan.id))
  );
}

/** Works from the last file to the first, since a void is best filled from a later file. */
function resolveSeaAndVoids(
  files: readonly FileLayer[],
  plan: TilePlan,
  coast: CoastZones
): void {
  for (let index = files.length - 1; index >= 0; index--) {
    const file = files[index]!;
    const { bounds } = file.layer;
    const laterFiles = files
      .slice(index + 1)
      .filter(({ layer }) => doBoundsOverlap(layer.bounds, bounds));
    if (plan.surface !== 'land')
      levelSea(file, laterFiles, coast, getSeaLevelM(plan.id));

    const hasFallback = laterFiles.some(
      ({ layer, hasVoids }) =>
        !hasVoids && doBoundsContain(layer.bounds, bounds)
    );
    if (file.hasVoids && !hasFallback) {
      const { source, window } = file.plan;
      fillSmallVoids(file.samples, {
        columnCount: file.layer.geometry.columnCount,
        cellWidthM: source.cellWidthM * window.stride,
        cellHeightM: source.cellHeightM * window.stride,
      });
    }
    file.hasVoids &&= file.samples.includes(VOID_SAMPLE);
  }
}
