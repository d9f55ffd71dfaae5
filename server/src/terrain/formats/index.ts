import { basename } from 'node:path';

import {
  readGeoTiffElevations,
  verifyGeoTiffBlocks,
} from './geotiff-elevations';
import { readGeoTiffHeader } from './geotiff-header';
import {
  readGzipHgtHeader,
  readHgtElevations,
  readHgtHeader,
  readZipHeader,
} from './hgt';
import {
  computeSourceBounds,
  type RasterElevations,
  type RasterSource,
  type RasterWindow,
} from './raster';

type HeaderReader = (path: string, fileName: string) => Promise<RasterSource[]>;

const HEADER_READER_BY_EXTENSION: Record<string, HeaderReader> = {
  '.hgt': readHgtHeader,
  '.hgt.gz': readGzipHgtHeader,
  '.zip': readZipHeader,
  '.tif': readGeoTiffHeader,
  '.tiff': readGeoTiffHeader,
};

export const RASTER_EXTENSIONS = Object.keys(HEADER_READER_BY_EXTENSION);

export function findRasterExtension(fileName: string): string | undefined {
  return RASTER_EXTENSIONS.find((extension) =>
    fileName.toLowerCase().endsWith(extension)
  );
}

/**
 * Lists the rasters in a file without decoding them.
 *
 * @param fileName Determines the format, for a file that is still under a temporary name.
 * @throws {Error} The file is unreadable or unsupported. The message is the cause.
 */
export async function readRasterHeaders(
  path: string,
  fileName = basename(path)
): Promise<RasterSource[]> {
  const readHeader =
    HEADER_READER_BY_EXTENSION[findRasterExtension(fileName) ?? ''];
  if (!readHeader) {
    throw new Error(`the extension is none of ${RASTER_EXTENSIONS.join(', ')}`);
  }
  const sources = await readHeader(path, fileName);
  sources.forEach(assertOnEarth);
  return sources;
}

export function readRasterElevations(
  source: RasterSource,
  window: RasterWindow
): Promise<RasterElevations> {
  return source.format === 'geotiff'
    ? readGeoTiffElevations(source, window)
    : readHgtElevations(source, window);
}

/** Decompresses all samples, which checks whatever checksums the format has. @throws {Error} The file is damaged. */
export async function verifyRaster(source: RasterSource): Promise<void> {
  if (source.format === 'geotiff') return verifyGeoTiffBlocks(source);
  const firstCell = {
    firstColumn: 0,
    firstRow: 0,
    columnCount: 1,
    rowCount: 1,
    stride: 1,
  };
  await readHgtElevations(source, firstCell);
}

function assertOnEarth(source: RasterSource): void {
  const { south, north, west, east } = computeSourceBounds(source);
  const hasArea = south < north && west < east;
  if (!hasArea || south < -91 || north > 91 || west < -361 || east > 361) {
    throw new Error(
      `the extent (south ${south}, north ${north}, west ${west}, east ${east}) is not an area in degrees`
    );
  }
}
