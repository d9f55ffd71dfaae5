import {
  isGround,
  MAX_ELEVATION_M,
  MIN_ELEVATION_M,
  type RasterElevations,
} from '../formats/raster';
import { APRON_CELL_COUNT, VOID_SAMPLE } from './layer';

const MAX_SAMPLE = 32767;

/** For 256 m of relief, for 4,096 m, and for any ground. Powers of two keep whole metres exact. */
const SCALES_M = [1 / 256, 1 / 16, 1 / 4];

/** Centering the middle scale here lets a tile that starts in the lowlands reach 3,500 m. */
const LOWLAND_OFFSET_M = 1500;

/**
 * Stores elevations and an apron as int16, at half the memory of float32. It takes them in one pass, and moves
 * to a coarser scale when they exceed the range of the present one. A value moves by less than 0.16 m.
 */
export class Quantizer {
  readonly #samples: Int16Array;
  readonly #columnCount: number;
  #scaleIndex = 0;
  /** Undefined until the first ground is written. */
  #offsetM: number | undefined;
  #endIndex = 0;
  #hasVoids = false;

  /**
   * @param columnCount Includes the apron.
   * @param seaLevelM A level that the scale must be able to hold as well.
   */
  constructor(
    samples: Int16Array,
    columnCount: number,
    seaLevelM: number | undefined
  ) {
    this.#samples = samples;
    this.#columnCount = columnCount;
    this.#offsetM = seaLevelM;
  }

  /** Writes consecutive cells of one row. `row` and `column` exclude the apron. */
  writeRow(elevationsM: RasterElevations, row: number, column: number): void {
    const startIndex =
      (row + APRON_CELL_COUNT) * this.#columnCount + column + APRON_CELL_COUNT;
    const samples = this.#samples.subarray(
      startIndex,
      startIndex + elevationsM.length
    );
    this.#endIndex = Math.max(this.#endIndex, startIndex + samples.length);

    const firstGroundM = this.#offsetM ?? elevationsM.find(isGround);
    if (firstGroundM !== undefined) this.#offsetM = Math.round(firstGroundM);
    const voidCount = quantizeRow(
      elevationsM,
      this.#scaleM,
      this.#offsetM ?? 0,
      samples
    );
    if (voidCount > 0) this.#hasVoids = true;
    if (voidCount < 0) {
      this.#coarsenScale();
      this.writeRow(elevationsM, row, column);
    }
  }

  /** Fills the apron. A cell's elevation is then `offsetM + scaleM · sample`. */
  finish() {
    fillApron(this.#samples, this.#columnCount);
    return {
      scaleM: this.#scaleM,
      offsetM: this.#offsetM ?? 0,
      hasVoids: this.#hasVoids,
    };
  }

  get #scaleM(): number {
    return SCALES_M[this.#scaleIndex]!;
  }

  #coarsenScale(): void {
    const [previousScaleM, previousOffsetM] = [this.#scaleM, this.#offsetM!];
    this.#scaleIndex++;
    const offsetM =
      this.#scaleIndex === SCALES_M.length - 1
        ? (MIN_ELEVATION_M + MAX_ELEVATION_M) / 2
        : Math.max(
            previousOffsetM,
            Math.min(previousOffsetM, 0) + LOWLAND_OFFSET_M
          );
    this.#offsetM = offsetM;
    rescaleSamples(
      this.#samples.subarray(0, this.#endIndex),
      previousScaleM / this.#scaleM,
      (previousOffsetM - offsetM) / this.#scaleM
    );
  }
}

/** Returns the number of voids, or −1 if some ground is outside the range of the scale. */
function quantizeRow(
  elevationsM: RasterElevations,
  scaleM: number,
  offsetM: number,
  samples: Int16Array
): number {
  const lowestM = Math.max(offsetM - MAX_SAMPLE * scaleM, MIN_ELEVATION_M);
  const highestM = Math.min(offsetM + MAX_SAMPLE * scaleM, MAX_ELEVATION_M);
  const samplesPerMeter = 1 / scaleM;
  // Makes every sum positive, so that `| 0` rounds to the nearest sample.
  const bias = MAX_SAMPLE + 0.5 - offsetM * samplesPerMeter;
  const columnCount = elevationsM.length | 0;
  let voidCount = 0;
  for (let column = 0; column < columnCount; column++) {
    const elevationM = elevationsM[column]!;
    if (elevationM >= lowestM && elevationM <= highestM) {
      samples[column] =
        ((elevationM * samplesPerMeter + bias) | 0) - MAX_SAMPLE;
    } else if (isGround(elevationM)) {
      return -1;
    } else {
      samples[column] = VOID_SAMPLE;
      voidCount++;
    }
  }
  return voidCount;
}

function rescaleSamples(
  samples: Int16Array,
  factor: number,
  shift: number
): void {
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index]!;
    if (sample !== VOID_SAMPLE)
      samples[index] = Math.floor(sample * factor + shift + 0.5);
  }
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
