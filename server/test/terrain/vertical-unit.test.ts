import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { assertWithin, openTerrain } from '../support/terrain';

const VERTICAL_CRS_KEY = 4096;
const VERTICAL_UNIT_KEY = 4099;

// The coordinates in each CRS are from GDAL.
const POINT = { lat: 37.52, lon: -105.06 };
const GEOGRAPHIC = {
  originX: -105.07,
  originY: 37.53,
  cellWidth: 0.002,
  cellHeight: 0.002,
};
const COLORADO_SOUTH_FEET = {
  projectedEpsgCode: 2233,
  originX: 3_125_000,
  originY: 1_313_000,
  cellWidth: 500,
  cellHeight: 500,
};
const FLORIDA_EAST_FEET = {
  projectedEpsgCode: 2236,
  originX: 495_000,
  originY: 1_515_000,
  cellWidth: 500,
  cellHeight: 500,
};

function openRaster(description, value, otherFiles = {}) {
  return openTerrain({
    'dem.tif': encodeGeoTiff({
      columnCount: 11,
      rowCount: 11,
      rasterType: 'point',
      getValue: () => value,
      ...description,
    }),
    ...otherFiles,
  });
}

const declareBandUnit = (name) => ({
  'dem.tif.aux.xml': `<PAMDataset><PAMRasterBand band="1"><UnitType>${name}</UnitType></PAMRasterBand></PAMDataset>`,
});

describe('the vertical unit', () => {
  const cases = [
    [
      'US survey feet from EPSG:6360',
      { ...GEOGRAPHIC, geoKeys: { [VERTICAL_CRS_KEY]: 6360 } },
      7195,
    ],
    [
      'feet from EPSG:8228',
      { ...GEOGRAPHIC, geoKeys: { [VERTICAL_CRS_KEY]: 8228 } },
      7195,
    ],
    [
      'feet from the unit key beside EPSG:5703',
      {
        ...GEOGRAPHIC,
        geoKeys: { [VERTICAL_CRS_KEY]: 5703, [VERTICAL_UNIT_KEY]: 9003 },
      },
      7195,
    ],
    [
      'metres from EPSG:5703 on a grid in feet',
      { ...COLORADO_SOUTH_FEET, geoKeys: { [VERTICAL_CRS_KEY]: 5703 } },
      2193,
    ],
    ['undeclared feet on a grid in feet', COLORADO_SOUTH_FEET, 7195],
    ['undeclared metres on a grid in feet', COLORADO_SOUTH_FEET, 2193],
    ['centimetres from the band', GEOGRAPHIC, 219_300, declareBandUnit('cm')],
    [
      'metres that gdalwarp has left labelled as feet',
      GEOGRAPHIC,
      2193,
      declareBandUnit('US survey foot'),
    ],
    [
      'feet under the same label',
      GEOGRAPHIC,
      7195,
      declareBandUnit('US survey foot'),
    ],
  ];
  for (const [name, description, value, otherFiles] of cases) {
    it(`is ${name}`, async () => {
      const terrain = await openRaster(description, value, otherFiles);
      assertWithin(await terrain.getElevationM(POINT), 2193, 0.1);
    });
  }

  it('is not guessed where feet and metres are both plausible', async () => {
    const { failures } = await openRaster(FLORIDA_EAST_FEET, 50);
    assert.match(failures[0].cause, /could be feet or metres/);
  });

  // GeoNames gives 46 m for Clermont, Florida.
  for (const [name, value] of Object.entries({ feet: 151, metres: 46 })) {
    it(`is ${name} in the lowlands if a town shows it`, async () => {
      const terrain = await openRaster(
        { ...FLORIDA_EAST_FEET, originX: 405_500, originY: 1_535_500 },
        value
      );
      assertWithin(
        await terrain.getElevationM({ lat: 28.549, lon: -81.773 }),
        46,
        0.1
      );
    });
  }

  // GeoNames gives 57 m for Lower Manhattan, whose streets are at about 11 m, or 35 ft.
  it('is not taken as metres because SRTM measured the towers of a town', async () => {
    const { failures } = await openRaster(
      {
        projectedEpsgCode: 2263,
        originX: 982_000,
        originY: 200_000,
        cellWidth: 100,
        cellHeight: 100,
      },
      35
    );
    assert.match(failures[0].cause, /could be feet or metres/);
  });

  it('must be a length', async () => {
    const { failures } = await openRaster(
      GEOGRAPHIC,
      30,
      declareBandUnit('degree')
    );
    assert.match(failures[0].cause, /not a unit of length/);
  });
});
