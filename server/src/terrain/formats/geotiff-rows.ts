import { convertRow } from './convert-row';
import { createBlockReader, withImage } from './geotiff-blocks';
import type { RasterSource, RasterWindow, RowConsumer } from './raster';

/** Reads `window` one block at a time, so that a large file is never in memory whole. */
export function readGeoTiffRows(
  { path, encoding }: RasterSource,
  { firstColumn, firstRow, columnCount, rowCount, stride }: RasterWindow,
  consumeRow: RowConsumer
): Promise<void> {
  return withImage(path, async (image) => {
    const readBlock = await createBlockReader(image, path);
    const blockWidth = image.getTileWidth();
    const blockHeight = image.getTileHeight();

    for (const rows of splitByBlock(firstRow, rowCount, stride, blockHeight)) {
      for (const columns of splitByBlock(
        firstColumn,
        columnCount,
        stride,
        blockWidth
      )) {
        const block = await readBlock(columns.blockIndex, rows.blockIndex);
        const elevationsM = new Float32Array(columns.count).fill(NaN);
        for (let row = 0; row < rows.count; row++) {
          const start =
            (rows.offsetInBlock + row * stride) * blockWidth +
            columns.offsetInBlock;
          if (block)
            convertRow(block.subarray(start), stride, encoding, elevationsM);
          consumeRow(elevationsM, rows.start + row, columns.start);
        }
      }
    }
  });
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
