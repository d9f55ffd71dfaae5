import { basename } from 'node:path';

import { readGzipHgtHeader, readHgtHeader, readZipHeader } from './hgt';
import { computeSourceBounds, type RasterSource } from './raster';

type HeaderReader = (path: string, fileName: string) => Promise<RasterSource[]>;

/** Imported on first use: the GeoTIFF libraries and the CRS definitions take 25 MB in each thread. */
const readGeoTiffHeader: HeaderReader = async (path, fileName) =>
  (await import('./geotiff-header')).readGeoTiffHeader(path, fileName);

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

function assertOnEarth(source: RasterSource): void {
  const { south, north, west, east } = computeSourceBounds(source);
  const hasArea = south < north && west < east;
  if (!hasArea || south < -91 || north > 91 || west < -361 || east > 361) {
    throw new Error(
      `the extent (south ${south}, north ${north}, west ${west}, east ${east}) is not an area in degrees`
    );
  }
}
