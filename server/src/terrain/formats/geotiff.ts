import { stat } from 'node:fs/promises';

import { METRES_PER_FOOT } from '@ridgelink/protocol';
import { fromFile, type GeoTIFFImage } from 'geotiff';

import { findUtmProjection } from '../projection';
import type { RasterGeometry, RasterSource, RasterWindow } from '../raster';

// Values of GeoTIFF 1.1 keys.
const MODEL_TYPE_GEOGRAPHIC = 2;
const RASTER_TYPE_PIXEL_IS_POINT = 2;
const FOOT_UNIT_CODES = [9002, 9003];

/** Quality and error masks that Copernicus, ASTER and ALOS ship on the same grid as the elevations. */
const AUXILIARY_FILE_PATTERN = /_(HEM|EDM|FLM|WBM|NUM|MSK|STK)\.tiff?$/i;

const MIN_BAND_ROW_COUNT = 256;

export function readGeoTiffHeader(
  path: string,
  fileName: string
): Promise<RasterSource[]> {
  return withImage(path, async (image) => {
    if (AUXILIARY_FILE_PATTERN.test(fileName)) {
      throw new Error('the name is that of a quality mask, not of elevations');
    }
    if (image.getSamplesPerPixel() !== 1 || image.getBitsPerSample() < 16) {
      throw new Error('expected one band of at least 16 bits, found an image');
    }
    await assertComplete(image, path);
    const projection = readProjection(image);
    const geometry = readGeometry(image);
    return [{ path, format: 'geotiff', geometry, projection }];
  });
}

/** Reads `window` one band of rows at a time, so that a large file is never in memory whole. A void is NaN. */
export function readGeoTiffElevations(
  source: RasterSource,
  { firstColumn, firstRow, columnCount, rowCount, stride }: RasterWindow
): Promise<Float32Array> {
  return withImage(source.path, async (image) => {
    const { scaleM, offsetM } = await readVerticalUnit(image);
    // The tag is decimal text, which may have fewer or more digits than a float32.
    const noData = Math.fround(image.getGDALNoData() ?? NaN);
    const endColumn = firstColumn + (columnCount - 1) * stride + 1;
    const endRow = firstRow + (rowCount - 1) * stride + 1;
    const blockRowCount = image.getTileHeight();
    const bandRowCount =
      blockRowCount * Math.ceil(MIN_BAND_ROW_COUNT / blockRowCount);
    const elevationsM = new Float32Array(columnCount * rowCount);

    for (let row = 0; row < rowCount;) {
      const bandStart = firstRow + row * stride;
      const bandEnd = Math.min(
        bandStart - (bandStart % bandRowCount) + bandRowCount,
        endRow
      );
      const band = await image.readRasters({
        window: [firstColumn, bandStart, endColumn, bandEnd],
        interleave: true,
      });
      for (let bandRow = 0; bandRow < band.height; bandRow += stride, row++) {
        const rowStart = bandRow * band.width;
        for (let column = 0; column < columnCount; column++) {
          const value = band[rowStart + column * stride]!;
          elevationsM[row * columnCount + column] =
            Math.fround(value) === noData ? NaN : value * scaleM + offsetM;
        }
      }
    }
    return elevationsM;
  });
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

/** geotiff.js reads zeros past the end of a file, which would pass for sea level. */
async function assertComplete(image: GeoTIFFImage, path: string) {
  const directory = image.getFileDirectory();
  const offsets = await directory.loadValue(
    image.isTiled ? 'TileOffsets' : 'StripOffsets'
  );
  const byteCounts = await directory.loadValue(
    image.isTiled ? 'TileByteCounts' : 'StripByteCounts'
  );
  if (!offsets || !byteCounts) throw new Error('the file holds no samples');
  const { size } = await stat(path);
  for (let index = 0; index < offsets.length; index++) {
    if (Number(offsets[index]) + Number(byteCounts[index]) > size) {
      throw new Error(`the file is truncated at ${size} bytes`);
    }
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
async function readVerticalUnit(image: GeoTIFFImage) {
  const band = await image.getGDALMetadata(0);
  const isFeet =
    FOOT_UNIT_CODES.includes(image.getGeoKeys()?.VerticalUnitsGeoKey) ||
    /ft|foot|feet/i.test(String(band?.UNITTYPE));
  const metresPerUnit = isFeet ? METRES_PER_FOOT : 1;
  return {
    scaleM: Number(band?.SCALE ?? 1) * metresPerUnit,
    offsetM: Number(band?.OFFSET ?? 0) * metresPerUnit,
  };
}
