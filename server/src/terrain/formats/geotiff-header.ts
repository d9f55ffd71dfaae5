import type { GeoTIFFImage } from 'geotiff';

import { type AffineTransform, readAuxXml } from './aux-xml';
import {
  type Crs,
  getHorizontalUnitM,
  parseGeoKeys,
  parseWkt,
  resolveProjection,
} from './crs';
import { createBlockReader, withImage } from './geotiff-blocks';
import {
  computeCenter,
  measureCellSize,
  type RasterGeometry,
  type RasterSource,
} from './raster';
import { resolveVerticalUnitM } from './vertical-unit';

const RASTER_TYPE_PIXEL_IS_POINT = 2;
const EXTRA_SAMPLE_ALPHA = 2;

/** Quality and error masks that Copernicus, ASTER and ALOS ship on the same grid as the elevations. */
const AUXILIARY_FILE_PATTERN = /_(HEM|EDM|FLM|WBM|NUM|MSK|STK)\.tiff?$/i;

/** The usual names of what GIS tools derive from elevations. Others are caught by their values. */
const DERIVED_FILE_PATTERN =
  /(?:^|[^a-z])(slope|aspect|hillshade|roughness|curvature|tri|tpi|land[ _-]?(?:cover|use))\.tiff?$/i;

const SAMPLE_BIT_COUNTS = [16, 32, 64];

export function readGeoTiffHeader(
  path: string,
  fileName: string
): Promise<RasterSource[]> {
  return withImage(path, async (image) => {
    await assertElevationRaster(image, fileName);
    await createBlockReader(image, path);

    // As in GDAL, the sidecar prevails over the file's own tags.
    const sidecar = await readAuxXml(path);
    const crs = sidecar.wkt ? parseWkt(sidecar.wkt) : readCrs(image);
    const geometry = createGeometry(
      image,
      sidecar.transform ?? readCornerTransform(image),
      crs
    );
    const projection = resolveProjection(crs, computeCenter(geometry));
    const band = await readBandTags(image, crs);
    const bandUnitName = sidecar.unitName ?? band.unitName;
    const source: RasterSource = {
      path,
      format: 'geotiff',
      geometry,
      projection,
      crsName: crs.name,
      ...measureCellSize(geometry, projection),
      encoding: {
        noData: sidecar.noData ?? image.getGDALNoData() ?? NaN,
        scale: sidecar.scale ?? band.scale,
        offset: sidecar.offset ?? band.offset,
        unitM: 1,
        hasBandUnit: bandUnitName !== '',
      },
    };
    const unitM = await resolveVerticalUnitM(source, {
      bandUnitName,
      verticalCrsUnitM: crs.verticalUnitM,
      horizontalUnitM: getHorizontalUnitM(crs),
    });
    return [{ ...source, encoding: { ...source.encoding, unitM } }];
  });
}

async function assertElevationRaster(
  image: GeoTIFFImage,
  fileName: string
): Promise<void> {
  if (AUXILIARY_FILE_PATTERN.test(fileName)) {
    throw new Error('the name is that of a quality mask, not of elevations');
  }
  const derivedKind = DERIVED_FILE_PATTERN.exec(fileName)?.[1];
  if (derivedKind) {
    throw new Error(
      `the name ends in "${derivedKind}"; rename the file if it holds elevations`
    );
  }
  const extraSamples = await image.getFileDirectory().loadValue('ExtraSamples');
  const alphaBandCount = extraSamples?.[0] === EXTRA_SAMPLE_ALPHA ? 1 : 0;
  if (
    image.getSamplesPerPixel() - alphaBandCount !== 1 ||
    !SAMPLE_BIT_COUNTS.includes(image.getBitsPerSample())
  ) {
    throw new Error('the file is not one band of 16, 32 or 64 bits');
  }
  if (image.getFileDirectory().hasTag('ColorMap')) {
    throw new Error(
      'the file has a colour table, so it holds classes, not elevations'
    );
  }
}

function readCrs(image: GeoTIFFImage): Crs {
  const keys = image.getGeoKeys();
  if (!keys) throw new Error('the TIFF file has no georeferencing');
  return parseGeoKeys(keys);
}

function createGeometry(
  image: GeoTIFFImage,
  [x, stepX, rowSkew, y, columnSkew, stepY]: AffineTransform,
  { coordinateScale }: Crs
): RasterGeometry {
  if (rowSkew !== 0 || columnSkew !== 0)
    throw new Error('rotated rasters are not supported');
  return {
    columnCount: image.getWidth(),
    rowCount: image.getHeight(),
    originX: (x + stepX / 2) * coordinateScale,
    originY: (y + stepY / 2) * coordinateScale,
    stepX: stepX * coordinateScale,
    stepY: stepY * coordinateScale,
  };
}

function readCornerTransform(image: GeoTIFFImage): AffineTransform {
  const [x, stepX, rowSkew, y, columnSkew, stepY] = readTransformTags(image);
  // Raster position (0, 0) is the first cell's center for PixelIsPoint, and its corner for PixelIsArea.
  const shift =
    image.getGeoKeys()?.GTRasterTypeGeoKey === RASTER_TYPE_PIXEL_IS_POINT
      ? 0.5
      : 0;
  return [
    x - shift * stepX,
    stepX,
    rowSkew,
    y - shift * stepY,
    columnSkew,
    stepY,
  ];
}

function readTransformTags(image: GeoTIFFImage): AffineTransform {
  const directory = image.getFileDirectory();
  const matrix = directory.getValue('ModelTransformation');
  if (matrix)
    return [
      matrix[3]!,
      matrix[0]!,
      matrix[1]!,
      matrix[7]!,
      matrix[4]!,
      matrix[5]!,
    ];
  const tiePoint = directory.getValue('ModelTiepoint');
  const scale = directory.getValue('ModelPixelScale');
  if (!tiePoint || !scale) throw new Error('the file has no affine transform');
  const [stepX, stepY] = [scale[0]!, -scale[1]!];
  return [
    tiePoint[3]! - tiePoint[0]! * stepX,
    stepX,
    0,
    tiePoint[4]! - tiePoint[1]! * stepY,
    0,
    stepY,
  ];
}

/** GDAL keeps a band's scale and offset in its own tag or, if the CRS has a vertical part, in the transform. */
async function readBandTags(image: GeoTIFFImage, crs: Crs) {
  const band = await image.getGDALMetadata(0);
  const directory = image.getFileDirectory();
  const scaleZ = directory.getValue('ModelPixelScale')?.[2];
  const tiePoint = directory.getValue('ModelTiepoint');
  const [scale, offset] =
    crs.verticalUnitM !== undefined && scaleZ && tiePoint
      ? [scaleZ, tiePoint[5]! - tiePoint[2]! * scaleZ]
      : [1, 0];
  return {
    scale: Number(band?.SCALE ?? scale),
    offset: Number(band?.OFFSET ?? offset),
    unitName: String(band?.UNITTYPE ?? ''),
  };
}
