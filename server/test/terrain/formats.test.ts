import assert from 'node:assert/strict';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { writeArrayBuffer } from 'geotiff';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt, SIDE_SAMPLE_COUNT_1_ARC_SECOND } from '../../fixtures/hgt';
import { scanDirectory } from '../../src/terrain/catalog/scan-directory';
import { readRasterElevations } from '../../src/terrain/formats/read-rows';
import {
  assertWithin,
  openTerrain,
  writeTerrainDirectory,
} from '../support/terrain';
import { encodeZip } from '../support/zip';

/** Rises 1 m for each 3 arc-seconds eastward and 2 m northward. */
const getSlopeElevationM = ({ lat, lon }) =>
  1200 * (lon + 106) + 2400 * (lat - 37);
const SLOPE_TILE = encodeHgt('N37W106', getSlopeElevationM);
const POINT = { lat: 37.25, lon: -105.75 };

function encodeRaster(overrides) {
  return encodeGeoTiff({
    columnCount: 11,
    rowCount: 11,
    originX: -105.8,
    originY: 37.3,
    cellWidth: 0.01,
    cellHeight: 0.01,
    rasterType: 'point',
    getValue: (column, row) => 100 * column + row,
    ...overrides,
  });
}

describe('.hgt files', () => {
  const bytesByPath = {
    'N37W106.hgt': SLOPE_TILE,
    'srtm/colorado/n37w106.HGT': SLOPE_TILE,
    'N37W106.hgt.GZ': gzipSync(SLOPE_TILE),
    'N37W106.SRTMGL3.hgt.zip': encodeZip({ 'N37W106.hgt': SLOPE_TILE }),
    'NASADEM_HGT_n37w106.zip': encodeZip({
      'n37w106.num': Buffer.alloc(10),
      'n37w106.hgt': SLOPE_TILE,
    }),
    'J13.zip': encodeZip({
      'J13/N38W106.hgt': Buffer.alloc(SLOPE_TILE.length),
      '__MACOSX/J13/._N37W106.hgt': Buffer.alloc(10),
      'J13/N37W106.hgt': SLOPE_TILE,
    }),
  };
  for (const [path, bytes] of Object.entries(bytesByPath)) {
    it(`reads ${path}`, async () => {
      const terrain = await openTerrain({ [path]: bytes });
      assertWithin(await terrain.getElevationM(POINT), 900, 1e-6);
    });
  }

  it('reads a 1 arc-second tile', async () => {
    const terrain = await openTerrain({
      'N37W106.hgt': encodeHgt(
        'N37W106',
        getSlopeElevationM,
        SIDE_SAMPLE_COUNT_1_ARC_SECOND
      ),
    });
    assertWithin(await terrain.getElevationM(POINT), 900, 1e-6);
  });

  it('reads a 1/2 arc-second tile', async () => {
    const terrain = await openTerrain({
      'N37W106.hgt': encodeHgt('N37W106', getSlopeElevationM, 7201),
    });
    assertWithin(await terrain.getElevationM(POINT), 900, 1e-6);
  });

  for (const [name, south, west] of [
    ['N46E008', 46, 8],
    ['S26E028', -26, 28],
    ['S17W069', -17, -69],
  ]) {
    it(`places ${name} by its south-west corner`, async () => {
      const terrain = await openTerrain({ [`${name}.hgt`]: SLOPE_TILE });
      const point = { lat: south + 0.25, lon: west + 0.25 };
      assertWithin(await terrain.getElevationM(point), 900, 1e-6);
    });
  }
});

describe('GeoTIFF files', () => {
  async function readElevationM(overrides, point = POINT) {
    const terrain = await openTerrain({ 'dem.tif': encodeRaster(overrides) });
    return terrain.getElevationM(point);
  }

  it('ties a PixelIsPoint file to the centre of its first cell', async () => {
    assertWithin(await readElevationM({}), 505, 0.01);
  });

  it('ties a PixelIsArea file to the corner of its first cell', async () => {
    assertWithin(await readElevationM({ rasterType: 'area' }), 454.5, 0.01);
  });

  it('reads non-square cells', async () => {
    assertWithin(await readElevationM({ cellWidth: 0.025 }), 205, 0.01);
  });

  it('reads longitudes from 0 to 360', async () => {
    assertWithin(await readElevationM({ originX: 254.2 }), 505, 0.01);
  });

  it('keeps fractions of a metre', async () => {
    assertWithin(
      await readElevationM({ getValue: () => 1234.56 }),
      1234.56,
      0.01
    );
  });

  it('converts elevations in feet', async () => {
    const overrides = { verticalUnitCode: 9002, getValue: () => 1000 };
    assertWithin(await readElevationM(overrides), 304.8, 0.01);
  });

  const sidecarCases = [
    ['a scale and an offset', '<Offset>100</Offset><Scale>0.1</Scale>', 150.5],
    ['a unit', '<UnitType>ft</UnitType>', 505 * 0.3048],
  ];
  for (const [name, bandXml, expectedM] of sidecarCases) {
    it(`applies ${name} from .aux.xml`, async () => {
      const terrain = await openTerrain({
        'dem.tif': encodeRaster({}),
        'dem.tif.aux.xml': `<PAMDataset><PAMRasterBand band="1">${bandXml}</PAMRasterBand></PAMDataset>`,
      });
      assertWithin(await terrain.getElevationM(POINT), expectedM, 0.05);
    });
  }

  it('refuses a file whose .aux.xml is cut off', async () => {
    const { failures } = await openTerrain({
      'dem.tif': encodeRaster({}),
      'dem.tif.aux.xml': '<PAMDataset><PAMRasterBand band="1"><Sca',
    });
    assert.match(failures[0].cause, /not valid XML/);
  });

  it('reads UTM', async () => {
    // The central meridian of zone 13 is 105° W, at easting 500,000 m.
    const overrides = {
      projectedEpsgCode: 26913,
      originX: 497_000,
      originY: 4_127_000,
      cellWidth: 1000,
      cellHeight: 1000,
      getValue: (column) => 100 * column,
    };
    assertWithin(
      await readElevationM(overrides, { lat: 37.25, lon: -105 }),
      300,
      0.05
    );
  });

  it('reads a big-endian file in strips', async () => {
    // geotiff.js writes this layout.
    const bytes = writeArrayBuffer(Float32Array.of(100, 200, 300, 400), {
      width: 2,
      height: 2,
      ModelPixelScale: [0.1, 0.1, 0],
      ModelTiepoint: [0, 0, 0, -105.85, 37.35, 0],
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
    });
    const terrain = await openTerrain({ 'dem.tif': Buffer.from(bytes) });
    assertWithin(await terrain.getElevationM(POINT), 250, 0.01);
  });

  it('decimates a window that spans several blocks', async () => {
    const bytes = encodeRaster({
      columnCount: 600,
      rowCount: 600,
      getValue: (column, row) => 1000 * column + row,
    });
    const directory = writeTerrainDirectory({ 'dem.tif': bytes });
    const [source] = (await scanDirectory(directory)).sources;
    const window = {
      firstColumn: 250,
      firstRow: 412,
      columnCount: 3,
      rowCount: 2,
      stride: 150,
    };
    assert.deepEqual(
      [...(await readRasterElevations(source, window))],
      [250_412, 400_412, 550_412, 250_562, 400_562, 550_562]
    );
  });

  for (const noData of [0, -32767, -9999, 1.70141e38, NaN]) {
    it(`masks the no-data value ${noData}`, async () => {
      assert.equal(
        await readElevationM({ noData, getValue: () => noData }),
        NaN
      );
    });
  }

  for (const noData of [-32768, -999, -500]) {
    it(`masks ${noData} although the file does not declare it`, async () => {
      assert.equal(await readElevationM({ getValue: () => noData }), NaN);
    });
  }

  it('has no terrain beyond its extent', async () => {
    assert.equal(await readElevationM({}, { lat: 37.25, lon: -105.5 }), NaN);
  });
});

describe('a directory', () => {
  const badFiles = [
    ['N37W105.hgt', SLOPE_TILE.subarray(0, 1000), /1000 bytes is not the size/],
    ['colorado.hgt', SLOPE_TILE, /no tile name/],
    ['N37W105.hgt.gz', SLOPE_TILE, /not in gzip format/],
    ['photos.zip', encodeZip({ 'a.jpg': Buffer.alloc(1) }), /no \.hgt file/],
    ['page.tif', Buffer.from('<html>Sign in</html>'), /byte order/],
    ['partial.tif', encodeRaster({}).subarray(0, -10), /truncated/],
    [
      'unknown.tif',
      encodeRaster({ projectedEpsgCode: 1234 }),
      /EPSG:1234.* is not supported/,
    ],
    [
      'ellipsoidal.tif',
      encodeRaster({ geoKeys: { 4096: 4979 } }),
      /above the ellipsoid/,
    ],
    [
      'plate-carree.tif',
      encodeRaster({ projectedEpsgCode: 4087 }),
      /EPSG:4087.* is not supported/,
    ],
    ['Copernicus_N37_00_W106_00_HEM.tif', encodeRaster({}), /quality mask/],
    ['N45W074T86.hgt', SLOPE_TILE, /part of a tile/],
    ['dem_slope.tif', encodeRaster({}), /ends in "slope"/],
    ['dem.img', Buffer.alloc(10), /extension is none of/],
  ];
  for (const [name, bytes, causePattern] of badFiles) {
    it(`reports ${name} with its cause`, async () => {
      const { failures } = await openTerrain({ [name]: bytes });
      assert.equal(failures.length, 1);
      assert.ok(failures[0].path.endsWith(name));
      assert.match(failures[0].cause, causePattern);
    });
  }

  it('loads the good files beside bad ones', async () => {
    const terrain = await openTerrain({
      ...Object.fromEntries(badFiles),
      'N37W106.hgt': SLOPE_TILE,
    });
    assertWithin(await terrain.getElevationM(POINT), 900, 1e-6);
  });

  it('is indexed without decoding samples', async () => {
    const damaged = gzipSync(SLOPE_TILE).fill(0xff, 100, 1000);
    const { failures } = await openTerrain({ 'N37W106.hgt.gz': damaged });
    assert.deepEqual(failures, []);
  });

  it('follows a symbolic link cycle once', async () => {
    const directory = writeTerrainDirectory({ 'N37W106.hgt': SLOPE_TILE });
    symlinkSync(directory, join(directory, 'cycle'), 'junction');
    assert.equal((await scanDirectory(directory)).sources.length, 1);
  });
});
