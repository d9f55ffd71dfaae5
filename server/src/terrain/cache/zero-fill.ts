import { computeMedian } from '../statistics';
import { type CoastZones, INLAND, SEA } from './coast-zones';
import type { FileLayer } from './file-layer';
import { type CellRun, floodFill } from './flood-fill';
import { convertToSample, VOID_SAMPLE } from './layer';

/** Real ground at 0 m meets its surroundings in a lower step than this. */
const MIN_FILL_STEP_M = 10;

/** Holes are looked for in only one row of this many, since a coastal tile has millions of zeros. */
const MIN_HOLE_ROW_COUNT = 8;

/**
 * Voids the zeros that a warp, a clip or a mosaic leaves when it has no no-data value. They are not sea, end
 * in a cliff, and reach the edge of the layer or are a hole inland.
 */
export function voidZeroFill(file: FileLayer, coast: CoastZones): void {
  const { layer, samples } = file;
  const { columnCount, rowCount } = layer.geometry;
  const zeroSample = convertToSample(layer, 0);
  if (zeroSample === VOID_SAMPLE || !samples.includes(zeroSample)) return;

  const locateCell = coast.createLocator(file);
  const getZone = (index: number) => coast.zones[locateCell(index)];
  const isZeroOnLand = (index: number) =>
    samples[index] === zeroSample && getZone(index) !== SEA;
  const voidRegion = (index: number) =>
    floodFill(samples, columnCount, index, VOID_SAMPLE, isZeroOnLand);

  const borders = listEdgeIndices(file).flatMap((index) =>
    isZeroOnLand(index) ? [voidRegion(index)] : []
  );
  const holes: CellRun[][] = [];
  for (let row = 0; row < rowCount; row += MIN_HOLE_ROW_COUNT) {
    const endIndex = (row + 1) * columnCount;
    for (let index = row * columnCount; index < endIndex; index++) {
      if (samples[index] === zeroSample && getZone(index) === INLAND)
        holes.push(voidRegion(index));
    }
  }

  function endsInCliff(region: readonly CellRun[]): boolean {
    const groundIndices = listAdjacentGround(file, region, zeroSample);
    // A cliff at the shore is real.
    const stepsM = groundIndices
      .filter((index) => getZone(index) === INLAND)
      .map((index) => Math.abs(samples[index]! - zeroSample) * layer.scaleM);
    return (
      groundIndices.length === 0 || computeMedian(stepsM) >= MIN_FILL_STEP_M
    );
  }
  // A hole that reaches the shore is a fjord too narrow for the mask.
  const isInland = (region: readonly CellRun[]) =>
    region.every(
      ({ startIndex, endIndex }) =>
        getZone(startIndex) === INLAND && getZone(endIndex - 1) === INLAND
    );

  // A few zeros are where a steep slope passes through sea level, as above the Dead Sea.
  const isLarge = (region: readonly CellRun[]) =>
    region.length >= MIN_HOLE_ROW_COUNT;

  const fills = new Set(
    [...borders, ...holes.filter(isLarge).filter(isInland)].filter(endsInCliff)
  );
  if (fills.size > 0) file.hasVoids = true;
  for (const region of [...borders, ...holes]) {
    if (fills.has(region)) continue;
    for (const { startIndex, endIndex } of region)
      samples.fill(zeroSample, startIndex, endIndex);
  }
}

function listEdgeIndices({ layer }: FileLayer): number[] {
  const { columnCount, rowCount } = layer.geometry;
  const indices: number[] = [];
  for (let column = 0; column < columnCount; column++) {
    indices.push(column, (rowCount - 1) * columnCount + column);
  }
  for (let row = 0; row < rowCount; row++) {
    indices.push(row * columnCount, (row + 1) * columnCount - 1);
  }
  return indices;
}

/** The cells beside `region` that are neither void nor zero. */
function listAdjacentGround(
  { layer, samples }: FileLayer,
  region: readonly CellRun[],
  zeroSample: number
): number[] {
  const { columnCount } = layer.geometry;
  const indices: number[] = [];
  function addIfGround(index: number) {
    const sample = samples[index] ?? VOID_SAMPLE;
    if (sample !== VOID_SAMPLE && sample !== zeroSample) indices.push(index);
  }
  for (const { startIndex, endIndex } of region) {
    if (startIndex % columnCount !== 0) addIfGround(startIndex - 1);
    if (endIndex % columnCount !== 0) addIfGround(endIndex);
    for (let index = startIndex; index < endIndex; index++) {
      addIfGround(index - columnCount);
      addIfGround(index + columnCount);
    }
  }
  return indices;
}
