import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt } from '../../fixtures/hgt';
import { assertWithin, openTerrain } from '../support/terrain';

/** The ground here is at about 2,200 m. */
const COLORADO = { lat: 37.52, lon: -105.06 };
/** The ground here is at about 30 m. */
const FLORIDA = { lat: 28.5, lon: -81.5 };
/** The ground here is at about 290 m. */
const OHIO = { lat: 40.5, lon: -83.3 };
/** GeoNames gives 46 m for this town. */
const CLERMONT = { lat: 28.549, lon: -81.773 };
/** GeoNames gives 41 m for this town, whose streets are at about 5 m. */
const TAMPA = { lat: 27.948, lon: -82.458 };
/** The ground here is at about 400 m, far from any town, and beside the sea. */
const ATACAMA_COAST = { lat: -28.7, lon: -71.1 };

/** 101 × 101 cells, centered on `point`. */
function encodeCrop({ lat, lon }, getValue, cellSize = 0.001) {
  return encodeGeoTiff({
    columnCount: 101,
    rowCount: 101,
    originX: lon - 50 * cellSize,
    originY: lat + 50 * cellSize,
    cellWidth: cellSize,
    cellHeight: cellSize,
    rasterType: 'point',
    getValue,
  });
}

async function readElevationM(files, point) {
  return (await openTerrain(files)).getElevationM(point);
}

describe('zeros in a GeoTIFF', () => {
  const encodeBordered = (point, elevationM) =>
    encodeCrop(
      point,
      (column, row) => (column + row < 130 ? 0 : elevationM),
      0.0005
    );

  it('yield to the data beneath them if they are a border', async () => {
    const files = {
      'warped.tif': encodeBordered(COLORADO, 2200),
      'dem.tif': encodeCrop(COLORADO, () => 2195),
    };
    assert.equal(await readElevationM(files, COLORADO), 2195);
  });

  it('yield to the data beneath them if they are a hole in a mosaic', async () => {
    const files = {
      'mosaic.tif': encodeCrop(
        COLORADO,
        (column, row) => (Math.hypot(column - 50, row - 50) < 20 ? 0 : 2200),
        0.0005
      ),
      'dem.tif': encodeCrop(COLORADO, () => 2195),
    };
    assert.equal(await readElevationM(files, COLORADO), 2195);
  });

  it('are missing terrain if they are a border over nothing', async () => {
    assert.equal(
      await readElevationM(
        { 'warped.tif': encodeBordered(FLORIDA, 30) },
        FLORIDA
      ),
      NaN
    );
  });

  it('are missing terrain if they fill an inland file', async () => {
    assert.equal(
      await readElevationM(
        { 'dem.tif': encodeCrop(COLORADO, () => 0) },
        COLORADO
      ),
      NaN
    );
  });

  it('are ground where a steep slope passes through sea level', async () => {
    const deadSeaEscarpment = { lat: 31.6, lon: 35.37 };
    // One zero in each row, on a slope that is steeper above it than below.
    const bytes = encodeCrop(deadSeaEscarpment, (column, row) => {
      const offset = column - row;
      return offset > 0 ? offset * 40 : Math.max(offset * 15, -400);
    });
    const terrain = await openTerrain({ 'dem.tif': bytes });
    for (let row = 46; row < 54; row++) {
      const offsetDeg = (row - 50) * 0.001;
      const point = {
        lat: deadSeaEscarpment.lat - offsetDeg,
        lon: deadSeaEscarpment.lon + offsetDeg,
      };
      assertWithin(await terrain.getElevationM(point), 0, 0.1);
    }
  });

  it('are ground if the land rises gently from them', async () => {
    const bytes = encodeCrop(FLORIDA, (column) => Math.max(column - 70, 0));
    assert.equal(await readElevationM({ 'dem.tif': bytes }, FLORIDA), 0);
  });
});

describe('files that overlap', () => {
  const getHillsM = (column, row) => 2200 + 3 * (column - 50) + (row - 50);
  const dem = encodeCrop(COLORADO, getHillsM);
  const wrongValues = {
    'an aspect raster': (column, row) => (37 * column + 101 * row) % 360,
    'a class raster': (column) => 40 + (column % 3),
    'undeclared feet': (column, row) => getHillsM(column, row) / 0.3048,
  };
  for (const [name, getValue] of Object.entries(wrongValues)) {
    it(`give the elevations beneath ${name}`, async () => {
      const files = {
        'a.tif': encodeCrop(COLORADO, getValue, 0.0005),
        'dem.tif': dem,
      };
      assertWithin(await readElevationM(files, COLORADO), 2200, 0.1);
    });
  }

  it('give a surface model that lies a forest above the bare earth', async () => {
    const files = {
      'a.tif': encodeCrop(
        COLORADO,
        (column, row) => getHillsM(column, row) + 30
      ),
      'dem.tif': dem,
    };
    assertWithin(await readElevationM(files, COLORADO), 2230, 0.1);
  });

  it('give an .hgt file over a GeoTIFF that differs', async () => {
    const files = {
      'a.tif': encodeCrop(COLORADO, () => 2400, 0.0005),
      'N37W106.hgt': encodeHgt('N37W106', () => 2200),
    };
    assert.equal(await readElevationM(files, COLORADO), 2200);
  });

  it('give nothing if either could be the elevations', async () => {
    const files = { 'a.tif': encodeCrop(COLORADO, () => 2400), 'dem.tif': dem };
    assert.equal(await readElevationM(files, COLORADO), NaN);
  });
});

describe('a file that declares no unit', () => {
  const getRipple = (column, row) => Math.sin(column) * Math.cos(2 * row);
  const getAspect = (column, row) => (37 * column + 101 * row) % 360;
  const getSlope = (column, row) => 3 + 2 * getRipple(column, row);
  const wrongFiles = {
    'slopes in the mountains': [COLORADO, getSlope],
    'classes in the mountains': [COLORADO, (column) => 40 + (column % 3)],
    'aspects in the lowlands': [FLORIDA, getAspect],
    'feet in the mountains': [COLORADO, (column) => 7200 + column],
    'feet over wide hills': [OHIO, (column) => 900 + column, 0.003],
    'slopes around a lowland town': [CLERMONT, getSlope],
    'feet around a lowland town': [
      CLERMONT,
      (column) => 150 + 30 * Math.sin((column - 50) / 10),
    ],
    'slopes near a steep coast': [ATACAMA_COAST, getSlope],
    'slopes that were computed without a scale': [
      FLORIDA,
      (column, row) => 89.9 + getRipple(column, row) / 10,
    ],
    'classes in the lowlands': [
      FLORIDA,
      (column, row) => [11, 21, 42, 71, 82][((column >> 2) + (row >> 3)) % 5],
    ],
    'classes of three digits': [
      OHIO,
      (column, row) => [112, 211, 311, 512][((column >> 2) + (row >> 3)) % 4],
    ],
  };
  for (const [name, [point, ...crop]] of Object.entries(wrongFiles)) {
    it(`is not ground if it holds ${name}`, async () => {
      const files = { 'out.tif': encodeCrop(point, ...crop) };
      assert.equal(await readElevationM(files, point), NaN);
    });
  }

  const extremePoints = {
    'the summit of Teide': [{ lat: 28.2724, lon: -16.6425 }, 3700],
    'the summit of Taranaki': [{ lat: -39.2963, lon: 174.0634 }, 2500],
    'the floor of Hells Canyon': [{ lat: 45.74, lon: -116.55 }, 300],
  };
  for (const [name, [point, elevationM]] of Object.entries(extremePoints)) {
    it(`is ground if it holds only ${name}`, async () => {
      const files = {
        'dem.tif': encodeCrop(
          point,
          (column) => elevationM + Math.sin(column - 50),
          0.0001
        ),
      };
      assertWithin(await readElevationM(files, point), elevationM, 0.2);
    });
  }

  it('is ground if it is as rough as slopes, and matches a town', async () => {
    const files = {
      'dem.tif': encodeCrop(CLERMONT, (...cell) => 46 + getRipple(...cell)),
    };
    assertWithin(await readElevationM(files, CLERMONT), 46, 1);
  });

  it('is ground if it is bare earth beneath the towers that SRTM measured', async () => {
    const files = {
      'dem.tif': encodeCrop(
        TAMPA,
        (...cell) => 5 + 2 * getRipple(...cell),
        0.0002
      ),
    };
    assertWithin(await readElevationM(files, TAMPA), 5, 2);
  });

  it('is ground if it is a surface model with a roof at the position of a town', async () => {
    const getSurfaceM = (column, row) =>
      Math.hypot(column - 50, row - 50) < 3
        ? 90
        : 46 + 12 * getRipple(column, row);
    const files = { 'dsm.tif': encodeCrop(CLERMONT, getSurfaceM, 0.0001) };
    assertWithin(await readElevationM(files, CLERMONT), 90, 0.1);
  });

  it('is ground if it holds an open pit that reaches below sea level', async () => {
    const belchatowMine = { lat: 51.235, lon: 19.23 };
    const getPitM = (column, row) =>
      4 * Math.hypot(column - 50, row - 50) - 110;
    const files = { 'dem.tif': encodeCrop(belchatowMine, getPitM, 0.0002) };
    assertWithin(await readElevationM(files, belchatowMine), -110, 0.1);
  });

  const valleyFloors = {
    'Death Valley': [{ lat: 36.24, lon: -116.81 }, -80],
    'Hells Canyon': [{ lat: 45.74, lon: -116.55 }, 300],
  };
  for (const [name, [point, elevationM]] of Object.entries(valleyFloors)) {
    it(`is ground if it holds a wide, rough floor of ${name}`, async () => {
      const files = {
        'dem.tif': encodeCrop(
          point,
          (...cell) => elevationM + 3 * getRipple(...cell)
        ),
      };
      assertWithin(await readElevationM(files, point), elevationM, 3);
    });
  }

  it('is ground once its band declares metres', async () => {
    const files = {
      'out.tif': encodeCrop(COLORADO, getSlope),
      'out.tif.aux.xml':
        '<PAMDataset><PAMRasterBand band="1"><UnitType>m</UnitType></PAMRasterBand></PAMDataset>',
    };
    assertWithin(await readElevationM(files, COLORADO), getSlope(50, 50), 0.2);
  });

  const lowlandValues = {
    slopes: getSlope,
    classes: (column, row) => (getRipple(column, row) > 0 ? 71 : 82),
  };
  for (const [name, getValue] of Object.entries(lowlandValues)) {
    it(`yields to low ground beneath it if it holds ${name}`, async () => {
      const files = {
        'a.tif': encodeCrop(FLORIDA, getValue, 0.0005),
        'dem.tif': encodeCrop(
          FLORIDA,
          (column, row) => 25 + (column + row) / 10,
          0.0005
        ),
      };
      assertWithin(await readElevationM(files, FLORIDA), 35, 0.1);
    });
  }

  it('yields to hills that the relief lacks if it holds slopes', async () => {
    const files = {
      'a.tif': encodeCrop(FLORIDA, getSlope, 0.0005),
      'dem.tif': encodeCrop(FLORIDA, (column) => 150 + column, 0.0005),
    };
    assertWithin(await readElevationM(files, FLORIDA), 200, 0.1);
  });
});
