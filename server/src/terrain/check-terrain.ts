import { relative } from 'node:path';

import { decodeTile } from './cache/decode-tile';
import { TerrainCatalog } from './catalog/catalog';
import type { FileFailure } from './catalog/file-failure';
import { scanDirectory } from './catalog/scan-directory';
import { computeSourceBounds, type RasterSource } from './formats/raster';
import { isFoot } from './formats/vertical-unit';
import { formatTileName } from './tile';

export interface TerrainReport {
  readonly lines: readonly string[];
  readonly skippedFileCount: number;
}

/** Decodes every tile as the server would, and describes each file or the reason why it is skipped. */
export async function checkTerrain(directory: string): Promise<TerrainReport> {
  const { sources, failures } = await scanDirectory(directory);
  const problems = [...failures, ...(await listDecodeProblems(sources))];
  const paths = [
    ...new Set([...sources, ...problems].map(({ path }) => path)),
  ].sort();
  const lines = paths.flatMap((path) => [
    relative(directory, path),
    ...sources.filter((source) => source.path === path).flatMap(describeSource),
    ...problems
      .filter((problem) => problem.path === path)
      .map(({ cause }) => `  SKIPPED     ${cause}`),
  ]);
  const skippedFileCount = new Set(problems.map(({ path }) => path)).size;
  lines.push(
    `Files usable: ${paths.length - skippedFileCount}. Skipped: ${skippedFileCount}.`
  );
  return { lines, skippedFileCount };
}

async function listDecodeProblems(
  sources: readonly RasterSource[]
): Promise<FileFailure[]> {
  const catalog = new TerrainCatalog();
  for (const source of sources) catalog.addSource(source);
  const plans = catalog.listTileIds().map((id) => catalog.getPlan(id));
  const buffer = new SharedArrayBuffer(
    plans.reduce((max, plan) => Math.max(max, plan.byteCount), 0)
  );
  const problems: FileFailure[] = [];
  for (const plan of plans) {
    const { tile } = await decodeTile({ plan, buffer, byteOffset: 0 });
    for (const { path, cause } of tile.excludedFiles) {
      problems.push({
        path,
        cause: `in tile ${formatTileName(plan.id)}: ${cause}`,
      });
    }
  }
  return problems;
}

function describeSource(source: RasterSource): string[] {
  const { entryName, crsName, encoding, geometry, cellWidthM, cellHeightM } =
    source;
  const { south, north, west, east } = computeSourceBounds(source);
  const [width, height] = [cellWidthM, cellHeightM].map((sizeM) =>
    sizeM.toFixed(1)
  );
  return [
    ...(entryName ? [`  Member      ${entryName}`] : []),
    `  CRS         ${crsName}`,
    `  Units       ${describeUnits(encoding)}`,
    `  Resolution  ${width} × ${height} m, ${geometry.columnCount} × ${geometry.rowCount} cells`,
    `  Extent      latitude ${south.toFixed(4)} to ${north.toFixed(4)}, longitude ${west.toFixed(4)} to ${east.toFixed(4)}`,
  ];
}

function describeUnits({
  unitM,
  scale,
  offset,
}: RasterSource['encoding']): string {
  let name = `${unitM} m`;
  if (unitM === 1) name = 'metres';
  if (isFoot(unitM)) name = 'feet';
  return scale === 1 && offset === 0
    ? name
    : `${name}, with scale ${scale} and offset ${offset}`;
}
