import type { TypedArray } from 'geotiff';

import { isGround, type RasterElevations, type ValueEncoding } from './raster';

/** Fills `elevationsM` from every `stride`-th of a file's `values`. */
export function convertRow(
  values: TypedArray,
  stride: number,
  { noData, scale, offset, unitM }: ValueEncoding,
  elevationsM: RasterElevations
): void {
  // Most files hold metres, with a no-data value that already reads as a void.
  if (
    stride === 1 &&
    scale === 1 &&
    offset === 0 &&
    unitM === 1 &&
    !isGround(noData)
  ) {
    elevationsM.set(values.subarray(0, elevationsM.length));
    return;
  }
  // The tag is decimal text, with fewer or more digits than the samples.
  const roundedNoData = Math.fround(noData);
  for (let column = 0; column < elevationsM.length; column++) {
    const value = values[column * stride]!;
    elevationsM[column] =
      Math.fround(value) === roundedNoData
        ? NaN
        : (value * scale + offset) * unitM;
  }
}
