import { reserveBuffer } from './reserve-buffer';

/**
 * Prefix sums over the profile, which is linear between its samples. They give the mean, the
 * least-squares line and the RMS deviation of any range in constant time.
 *
 * h is the height above `datumM` and x the distance from the first sample. Element i of each array
 * is an integral from the first sample to sample i.
 */
export class RunningIntegrals {
  /** The first sample's elevation. Measuring from it keeps the sums small, and 0 on level ground. */
  datumM = NaN;
  /** ∫ h dx */
  areasM2: Float64Array = new Float64Array();
  /** ∫ x·h dx */
  momentsM3: Float64Array = new Float64Array();
  /** ∫ h² dx */
  squaresM3: Float64Array = new Float64Array();

  load(distancesM: Float64Array, elevationsM: Float64Array): void {
    const sampleCount = elevationsM.length;
    const areasM2 = reserveBuffer(this.areasM2, sampleCount);
    const momentsM3 = reserveBuffer(this.momentsM3, sampleCount);
    const squaresM3 = reserveBuffer(this.squaresM3, sampleCount);
    const datumM = elevationsM[0]!;
    let areaM2 = 0;
    let momentM3 = 0;
    let squareM3 = 0;
    let x0 = 0;
    let h0 = 0;
    for (let index = 1; index < sampleCount; index++) {
      const x1 = distancesM[index]!;
      const h1 = elevationsM[index]! - datumM;
      const sixthWidthM = (x1 - x0) * (1 / 6);
      areaM2 += ((x1 - x0) * (h0 + h1)) / 2;
      momentM3 += sixthWidthM * (h1 * (2 * x1 + x0) + h0 * (x1 + 2 * x0));
      squareM3 += 2 * sixthWidthM * (h0 * h0 + h0 * h1 + h1 * h1);
      areasM2[index] = areaM2;
      momentsM3[index] = momentM3;
      squaresM3[index] = squareM3;
      x0 = x1;
      h0 = h1;
    }
    this.datumM = datumM;
    this.areasM2 = areasM2;
    this.momentsM3 = momentsM3;
    this.squaresM3 = squaresM3;
  }
}
