import { readHgtRows } from './hgt';
import type {
  RasterElevations,
  RasterSource,
  RasterWindow,
  RowConsumer,
} from './raster';

/** Passes every cell of `window` to `consumeRow` once, in the order in which the file stores them. */
export async function readRasterRows(
  source: RasterSource,
  window: RasterWindow,
  consumeRow: RowConsumer
): Promise<void> {
  if (source.format !== 'geotiff')
    return readHgtRows(source, window, consumeRow);
  // Imported on first use, as in `index.ts`.
  const { readGeoTiffRows } = await import('./geotiff-rows');
  return readGeoTiffRows(source, window, consumeRow);
}

/** The whole of `window`, in row-major order. */
export async function readRasterElevations(
  source: RasterSource,
  window: RasterWindow
): Promise<RasterElevations> {
  const { columnCount, rowCount } = window;
  const elevationsM = new Float32Array(columnCount * rowCount);
  await readRasterRows(source, window, (values, row, column) =>
    elevationsM.set(values, row * columnCount + column)
  );
  return elevationsM;
}

/** Decodes all samples, which checks whatever checksums the format has. @throws {Error} The file is damaged. */
export function verifyRaster(source: RasterSource): Promise<void> {
  const { columnCount, rowCount } = source.geometry;
  return readRasterRows(
    source,
    { firstColumn: 0, firstRow: 0, columnCount, rowCount, stride: 1 },
    () => {}
  );
}
