import { fitLine } from './line-fit';
import { selectOrderStatistic } from './order-statistic';

/** The share of the previous range by which each decile may move inward without a second pass. */
const DECILE_MARGIN = 0.06;

/**
 * Measures the interdecile range of resampled, detrended terrain. Neighbouring paths have similar
 * deciles, so it selects only among the values beyond the previous ones. That affects the speed and never the result.
 */
export class InterdecileRangeMeter {
  readonly #samplesM: Float64Array;
  readonly #lowValuesM: Float64Array;
  readonly #highValuesM: Float64Array;
  #lowerDecileM = 0;
  #upperDecileM = 0;

  constructor(maxSampleCount: number) {
    this.#samplesM = new Float64Array(maxSampleCount);
    this.#lowValuesM = new Float64Array(maxSampleCount);
    this.#highValuesM = new Float64Array(maxSampleCount);
  }

  /**
   * Interpolates `count` values at the fractional indices `startPosition + i · step`, all below the last index.
   * Returns the range between the `decileSize`-th lowest and highest of their heights above the fitted line.
   */
  measureRangeM(
    elevationsM: Float64Array,
    startPosition: number,
    step: number,
    count: number,
    decileSize: number
  ): number {
    const samplesM = this.#samplesM;
    const lowValuesM = this.#lowValuesM;
    const highValuesM = this.#highValuesM;
    const { interceptM, slopeMPerSample } = this.#resample(
      elevationsM,
      startPosition,
      step,
      count
    );

    let marginM = DECILE_MARGIN * (this.#upperDecileM - this.#lowerDecileM);
    for (let passIndex = 0; ; passIndex++) {
      const lowLimitM = this.#lowerDecileM + marginM;
      const highLimitM = this.#upperDecileM - marginM;
      let lowCount = 0;
      let highCount = 0;
      let lineM = interceptM;
      for (let index = 0; index < count; index++) {
        const heightM = samplesM[index]! - lineM;
        lineM += slopeMPerSample;
        if (heightM <= lowLimitM) lowValuesM[lowCount++] = heightM;
        if (heightM >= highLimitM) highValuesM[highCount++] = heightM;
      }
      if (lowCount >= decileSize && highCount >= decileSize) {
        this.#lowerDecileM = selectOrderStatistic(
          lowValuesM,
          lowCount,
          decileSize - 1
        );
        this.#upperDecileM = selectOrderStatistic(
          highValuesM,
          highCount,
          highCount - decileSize
        );
        return this.#upperDecileM - this.#lowerDecileM;
      }
      marginM = passIndex === 0 ? 4 * marginM : Infinity;
    }
  }

  #resample(
    elevationsM: Float64Array,
    startPosition: number,
    step: number,
    count: number
  ) {
    const samplesM = this.#samplesM;
    const datumM = elevationsM[0]!;
    let position = startPosition;
    let sumM = 0;
    let sumOfSumsM = 0;
    for (let sampleIndex = 0; sampleIndex < count; sampleIndex++) {
      const index = position | 0;
      const beforeM = elevationsM[index]!;
      const sampleM =
        beforeM -
        datumM +
        (elevationsM[index + 1]! - beforeM) * (position - index);
      samplesM[sampleIndex] = sampleM;
      sumM += sampleM;
      sumOfSumsM += sumM;
      position += step;
    }
    // Σ i·h(i), by summation by parts.
    const momentM = count * sumM - sumOfSumsM;
    const lastIndex = count - 1;
    const halfLastM = samplesM[lastIndex]! / 2;
    return fitLine(
      0,
      lastIndex,
      sumM - samplesM[0]! / 2 - halfLastM,
      momentM - halfLastM * lastIndex
    );
  }
}
