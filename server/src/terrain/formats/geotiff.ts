import { stat } from 'node:fs/promises';

import { METRES_PER_FOOT } from '@ridgelink/protocol';
import { fromFile, type GeoTIFFImage, type TypedArray } from 'geotiff';

import { createBlockReader } from './geotiff-blocks';
import { findUtmProjection } from './projection';
import type { RasterGeometry, RasterSource, RasterWindow } from './raster';

// Values of GeoTIFF 1.1 keys.
const MODEL_TYPE_GEOGRAPHIC = 2;
const RASTER_TYPE_PIXEL_IS_POINT = 2;
const FOOT_UNIT_CODES = [9002, 9003];

/** Quality and error masks that Copernicus, ASTER and ALOS ship on the same grid as the elevations. */
const AUXILIARY_FILE_PATTERN = /_(HEM|EDM|FLM|WBM|NUM|MSK|STK)\.tiff?$/i;

const SAMPLE_BIT_COUNTS = [16, 32, 64];

interface ValueEncoding {
  /** Rounded to float32, since the tag is decimal text with fewer or more digits than the samples. */
  readonly noData: number;
  readonly scaleM: number;
  readonly offsetM: number;
}

export function readGeoTiffHeader(
  path: string,
  fileName: string
): Promise<RasterSource[]> {
  return withImage(path, async (image) => {
    if (AUXILIARY_FILE_PATTERN.test(fileName)) {
      throw new Error('the name is that of a quality mask, not of elevations');
    }
    if (
      image.getSamplesPerPixel() !== 1 ||
      !SAMPLE_BIT_COUNTS.includes(image.getBitsPerSample())
    ) {
      throw new Error('the file is not one band of 16, 32 or 64 bits');
    }
    await createBlockReader(image, (await stat(path)).size);
    const projection = readProjection(image);
    const geometry = readGeometry(image);
    return [{ path, format: 'geotiff', geometry, projection }];
  });
}

/** Reads `window` one block at a time, so that a large file is never in memory whole. A void is NaN. */
export function readGeoTiffElevations(
  { path }: RasterSource,
  window: RasterWindow
): Promise<Float32Array> {
  return withImage(path, async (image) => {
    const readBlock = await createBlockReader(image, (await stat(path)).size);
    const encoding = await readValueEncoding(image);
    const { firstColumn, firstRow, columnCount, rowCount, stride } = window;
    const blockWidth = image.getTileWidth();
    const blockHeight = image.getTileHeight();
    const elevationsM = new Float32Array(columnCount * rowCount).fill(NaN);

    for (const rows of splitByBlock(firstRow, rowCount, stride, blockHeight)) {
      for (const columns of splitByBlock(
        firstColumn,
        columnCount,
        stride,
        blockWidth
      )) {
        const block = await readBlock(columns.blockIndex, rows.blockIndex);
        if (!block) continue;
        for (let row = 0; row < rows.count; row++) {
          const input =
            (rows.offsetInBlock + row * stride) * blockWidth +
            columns.offsetInBlock;
          const output = (rows.start + row) * columnCount + columns.start;
          convertRow(
            block.subarray(input),
            stride,
            encoding,
            elevationsM.subarray(output, output + columns.count)
          );
        }
      }
    }
    return elevationsM;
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

function convertRow(
  values: TypedArray,
  stride: number,
  { noData, scaleM, offsetM }: ValueEncoding,
  elevationsM: Float32Array
): void {
  for (let column = 0; column < elevationsM.length; column++) {
    const value = values[column * stride]!;
    if (Math.fround(value) !== noData)
      elevationsM[column] = value * scaleM + offsetM;
  }
}

async function withImage<Result>(
  path: string,
  read: (image: GeoTIFFImage) => Promise<Result>
): Promise<Result> {
  const tiff = await fromFile(path);
  try {
    return await read(await tiff.getImage());
  } finally {
    await tiff.close();
  }
}

function readProjection(image: GeoTIFFImage): string | undefined {
  const keys = image.getGeoKeys();
  if (!keys) throw new Error('the TIFF file has no georeferencing');
  if (keys.GTModelTypeGeoKey === MODEL_TYPE_GEOGRAPHIC) return undefined;
  const projection = findUtmProjection(keys.ProjectedCSTypeGeoKey);
  if (!projection) {
    throw new Error(
      `EPSG:${keys.ProjectedCSTypeGeoKey} is not supported; reproject to EPSG:4326 or UTM`
    );
  }
  return projection;
}

function readGeometry(image: GeoTIFFImage): RasterGeometry {
  const { x, y, stepX, stepY } = readAffineTransform(image);
  // Raster position (0, 0) is the first cell's centre for PixelIsPoint, and its corner for PixelIsArea.
  const centreOffset =
    image.getGeoKeys()?.GTRasterTypeGeoKey === RASTER_TYPE_PIXEL_IS_POINT
      ? 0
      : 0.5;
  return {
    columnCount: image.getWidth(),
    rowCount: image.getHeight(),
    originX: x + centreOffset * stepX,
    originY: y + centreOffset * stepY,
    stepX,
    stepY,
  };
}

/** The coordinates of raster position (0, 0), and the signed cell size. */
function readAffineTransform(image: GeoTIFFImage) {
  const directory = image.getFileDirectory();
  const matrix = directory.getValue('ModelTransformation');
  if (matrix) {
    if (matrix[1] !== 0 || matrix[4] !== 0) {
      throw new Error('rotated rasters are not supported');
    }
    return {
      x: matrix[3]!,
      y: matrix[7]!,
      stepX: matrix[0]!,
      stepY: matrix[5]!,
    };
  }
  const tiePoint = directory.getValue('ModelTiepoint');
  const scale = directory.getValue('ModelPixelScale');
  if (!tiePoint || !scale) throw new Error('the file has no affine transform');
  const [stepX, stepY] = [scale[0]!, -scale[1]!];
  return {
    x: tiePoint[3]! - tiePoint[0]! * stepX,
    y: tiePoint[4]! - tiePoint[1]! * stepY,
    stepX,
    stepY,
  };
}

/** Converts stored values to metres, from GDAL's band scale and offset and the vertical unit. */
async function readValueEncoding(image: GeoTIFFImage): Promise<ValueEncoding> {
  const band = await image.getGDALMetadata(0);
  const isFeet =
    FOOT_UNIT_CODES.includes(image.getGeoKeys()?.VerticalUnitsGeoKey) ||
    /ft|foot|feet/i.test(String(band?.UNITTYPE));
  const metresPerUnit = isFeet ? METRES_PER_FOOT : 1;
  return {
    noData: Math.fround(image.getGDALNoData() ?? NaN),
    scaleM: Number(band?.SCALE ?? 1) * metresPerUnit,
    offsetM: Number(band?.OFFSET ?? 0) * metresPerUnit,
  };
}
