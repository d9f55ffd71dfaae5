import { isGround, type RasterElevations } from '../formats/raster';
import { APRON_CELL_COUNT, VOID_SAMPLE } from './layer';

const MAX_SAMPLE = 32767;

interface Scale {
  readonly scaleM: number;
  readonly offsetM: number;
}

/**
 * Stores `elevationsM` and an apron in `samples`, at half the memory of float32. The scale is a power
 * of two and the offset an integer, so whole metres stay exact; other values move by at most 0.125 m.
 *
 * @param seaLevelM A level that the scale must be able to hold as well.
 */
export function quantizeElevations(
  elevationsM: RasterElevations,
  columnCount: number,
  samples: Int16Array,
  seaLevelM: number | undefined
): Scale & { readonly hasVoids: boolean } {
  const scale = chooseScale(elevationsM, seaLevelM);
  const storedColumnCount = columnCount + 2 * APRON_CELL_COUNT;
  let hasVoids = false;
  for (let row = 0; row < elevationsM.length / columnCount; row++) {
    const isComplete = quantizeRow(
      elevationsM.subarray(row * columnCount, (row + 1) * columnCount),
      scale,
      samples.subarray(
        (row + APRON_CELL_COUNT) * storedColumnCount + APRON_CELL_COUNT
      )
    );
    hasVoids ||= !isComplete;
  }
  fillApron(samples, storedColumnCount);
  return { ...scale, hasVoids };
}

/** Returns whether the row has no void. */
function quantizeRow(
  elevationsM: RasterElevations,
  { scaleM, offsetM }: Scale,
  samples: Int16Array
): boolean {
  const samplesPerMetre = 1 / scaleM;
  const columnCount = elevationsM.length;
  let isComplete = true;
  for (let column = 0; column < columnCount; column++) {
    const elevationM = elevationsM[column]!;
    if (isGround(elevationM)) {
      samples[column] = Math.floor(
        (elevationM - offsetM) * samplesPerMetre + 0.5
      );
    } else {
      samples[column] = VOID_SAMPLE;
      isComplete = false;
    }
  }
  return isComplete;
}

function chooseScale(
  elevationsM: RasterElevations,
  seaLevelM: number | undefined
): Scale {
  if (elevationsM instanceof Int16Array) return { scaleM: 1, offsetM: 0 };
  const { lowestM, highestM } = findElevationRange(elevationsM, seaLevelM);
  const halfRangeM = (highestM - lowestM) / 2 + 1;
  return {
    scaleM: 2 ** Math.ceil(Math.log2(halfRangeM / MAX_SAMPLE)),
    offsetM: Math.round((lowestM + highestM) / 2),
  };
}

function findElevationRange(
  elevationsM: Float32Array,
  seaLevelM: number | undefined
) {
  let lowestM = seaLevelM ?? Infinity;
  let highestM = seaLevelM ?? -Infinity;
  for (let index = 0; index < elevationsM.length; index++) {
    const elevationM = elevationsM[index]!;
    if (elevationM < lowestM && isGround(elevationM)) lowestM = elevationM;
    if (elevationM > highestM && isGround(elevationM)) highestM = elevationM;
  }
  return lowestM <= highestM
    ? { lowestM, highestM }
    : { lowestM: 0, highestM: 0 };
}

function fillApron(samples: Int16Array, columnCount: number): void {
  for (let rowStart = 0; rowStart < samples.length; rowStart += columnCount) {
    const first = rowStart + APRON_CELL_COUNT;
    const last = rowStart + columnCount - APRON_CELL_COUNT - 1;
    samples.fill(samples[first]!, rowStart, first);
    samples.fill(samples[last]!, last, rowStart + columnCount);
  }
  const firstRowStart = APRON_CELL_COUNT * columnCount;
  const lastRowStart = samples.length - firstRowStart - columnCount;
  for (let distance = 1; distance <= APRON_CELL_COUNT; distance++) {
    samples.copyWithin(
      firstRowStart - distance * columnCount,
      firstRowStart,
      firstRowStart + columnCount
    );
    samples.copyWithin(
      lastRowStart + distance * columnCount,
      lastRowStart,
      lastRowStart + columnCount
    );
  }
}
