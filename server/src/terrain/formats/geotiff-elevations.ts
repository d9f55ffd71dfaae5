import type { TypedArray } from 'geotiff';

import { createBlockReader, withImage } from './geotiff-blocks';
import {
  isGround,
  type RasterSource,
  type RasterWindow,
  type ValueEncoding,
} from './raster';

/** Reads `window` one block at a time, so that a large file is never in memory whole. */
export function readGeoTiffElevations(
  { path, encoding }: RasterSource,
  window: RasterWindow
): Promise<Float32Array> {
  return withImage(path, async (image) => {
    const readBlock = await createBlockReader(image, path);
    const { firstColumn, firstRow, columnCount, rowCount, stride } = window;
    const blockWidth = image.getTileWidth();
    const blockHeight = image.getTileHeight();
    const needsConversion = stride > 1 || !isStoredAsElevations(encoding);
    const elevationsM = new Float32Array(columnCount * rowCount);

    for (const rows of splitByBlock(firstRow, rowCount, stride, blockHeight)) {
      for (const columns of splitByBlock(
        firstColumn,
        columnCount,
        stride,
        blockWidth
      )) {
        const block = await readBlock(columns.blockIndex, rows.blockIndex);
        for (let row = 0; row < rows.count; row++) {
          const input =
            (rows.offsetInBlock + row * stride) * blockWidth +
            columns.offsetInBlock;
          const start = (rows.start + row) * columnCount + columns.start;
          const output = elevationsM.subarray(start, start + columns.count);
          if (!block) output.fill(NaN);
          else if (needsConversion)
            convertRow(block.subarray(input), stride, encoding, output);
          else output.set(block.subarray(input, input + columns.count));
        }
      }
    }
    return elevationsM;
  });
}

/** @throws {Error} A block cannot be decoded. */
export function verifyGeoTiffBlocks({ path }: RasterSource): Promise<void> {
  return withImage(path, async (image) => {
    const readBlock = await createBlockReader(image, path);
    for (let row = 0; row < image.getHeight() / image.getTileHeight(); row++) {
      for (
        let column = 0;
        column < image.getWidth() / image.getTileWidth();
        column++
      ) {
        await readBlock(column, row);
      }
    }
  });
}

/** Whether the values are metres, with a no-data value that already reads as a void. */
function isStoredAsElevations({ noData, scale, offset, unitM }: ValueEncoding) {
  return scale === 1 && offset === 0 && unitM === 1 && !isGround(noData);
}

/** Groups one axis of a window by the block that holds each cell. `start` is an index into the window. */
function* splitByBlock(
  firstCell: number,
  cellCount: number,
  stride: number,
  blockSize: number
) {
  for (let start = 0; start < cellCount;) {
    const cell = firstCell + start * stride;
    const offsetInBlock = cell % blockSize;
    const count = Math.min(
      Math.ceil((blockSize - offsetInBlock) / stride),
      cellCount - start
    );
    yield {
      blockIndex: Math.floor(cell / blockSize),
      offsetInBlock,
      start,
      count,
    };
    start += count;
  }
}

function convertRow(
  values: TypedArray,
  stride: number,
  { noData, scale, offset, unitM }: ValueEncoding,
  elevationsM: Float32Array
): void {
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
