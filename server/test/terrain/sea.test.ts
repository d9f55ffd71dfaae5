import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt } from '../../fixtures/hgt';
import { formatTileName, getTileId } from '../../src/terrain/tile';
import { openTerrain } from '../support/terrain';

const VOID = -32768;

/** A level file that reaches 0.05° around `point`. */
function encodeLevelCrop({ lat, lon }, value) {
  return encodeGeoTiff({
    columnCount: 101,
    rowCount: 101,
    originX: lon - 0.05,
    originY: lat + 0.05,
    cellWidth: 0.001,
    cellHeight: 0.001,
    rasterType: 'point',
    getValue: () => value,
  });
}

async function readLevelCropM(point, value) {
  const terrain = await openTerrain({
    'dem.tif': encodeLevelCrop(point, value),
  });
  return terrain.getElevationM(point);
}

describe('the sea', () => {
  const seaPoints = {
    'Monterey Canyon': { lat: 36.78, lon: -121.95 },
    'Puget Sound': { lat: 47.7, lon: -122.45 },
    'the Strait of Dover': { lat: 51, lon: 1.5 },
    'the Oslofjord': { lat: 59.35, lon: 10.56 },
    'the Black Sea': { lat: 44.3, lon: 34.2 },
    'Tokyo Bay': { lat: 35.5, lon: 139.9 },
    'Cook Strait': { lat: -41.3, lon: 174.5 },
    'the Koro Sea, at 180°': { lat: -17.2, lon: 179.99 },
  };
  const storedValues = {
    'a shallow floor': -5,
    'a deep floor': -3000,
    'no-data': NaN,
  };
  for (const [name, point] of Object.entries(seaPoints)) {
    for (const [kind, value] of Object.entries(storedValues)) {
      it(`is at 0 m in ${name} over ${kind}`, async () => {
        assert.equal(await readLevelCropM(point, value), 0);
      });
    }

    it(`is at 0 m in ${name} without any file`, async () => {
      assert.equal(await (await openTerrain({})).getElevationM(point), 0);
    });
  }

  it('is at −28 m in the Caspian', async () => {
    assert.equal(await readLevelCropM({ lat: 42.5, lon: 50.5 }, -600), -28);
  });

  it('extends up a deep estuary that the mask has as land', async () => {
    const terrain = await openTerrain({
      'S34E151.hgt': encodeHgt('S34E151', ({ lat }) =>
        Math.abs(lat + 33.85) < 0.005 ? -25 : 30
      ),
    });
    assert.equal(await terrain.getElevationM({ lat: -33.85, lon: 151.2 }), 0);
  });

  it('yields to an island that only the file has', async () => {
    assert.equal(await readLevelCropM(seaPoints['Tokyo Bay'], 40), 40);
  });

  it('yields to an island that only a coarser file has', async () => {
    const point = seaPoints['Tokyo Bay'];
    const terrain = await openTerrain({
      'fine.tif': encodeGeoTiff({
        columnCount: 50,
        rowCount: 50,
        originX: point.lon - 0.005,
        originY: point.lat + 0.005,
        cellWidth: 0.0002,
        cellHeight: 0.0002,
        rasterType: 'point',
        getValue: () => NaN,
      }),
      'coarse.tif': encodeLevelCrop(point, 40),
    });
    assert.equal(await terrain.getElevationM(point), 40);
  });
});

describe('land', () => {
  const depressions = {
    'the Dead Sea': [31.5, 35.48, -415],
    'Death Valley': [36.25, -116.82, -85],
    'the Salton Sea': [33.3, -115.8, -70],
    'the Qattara Depression': [29.6, 27.1, -120],
    'the Caspian Depression': [46.35, 48.04, -22],
    Flevoland: [52.45, 5.5, -4],
    'the Wieringermeer polder': [52.85, 5.02, -5],
    'Walcheren, 4 km from the sea': [51.53, 3.56, -1],
    'New Orleans': [30, -90.08, -2],
  };
  for (const [name, [lat, lon, elevationM]] of Object.entries(depressions)) {
    it(`keeps its sign in ${name}, even in a tile that is level with the sea floor`, async () => {
      const tileName = formatTileName(getTileId(lat, lon));
      const terrain = await openTerrain({
        [`${tileName}.hgt`]: encodeHgt(tileName, () => elevationM),
      });
      assert.equal(await terrain.getElevationM({ lat, lon }), elevationM);
    });
  }

  it('keeps its sign at Lake Assal, which a ridge separates from the sea', async () => {
    const terrain = await openTerrain({
      'N11E042.hgt': encodeHgt('N11E042', ({ lat, lon }) => {
        const distanceDeg = Math.hypot(lat - 11.66, lon - 42.41);
        return distanceDeg > 0.06 && distanceDeg < 0.07 ? 50 : -155;
      }),
    });
    assert.equal(await terrain.getElevationM({ lat: 11.66, lon: 42.41 }), -155);
  });

  const aboveNice = { lat: 43.75, lon: 7.25 };

  it('is missing in a coastal tile without any file', async () => {
    assert.equal(await (await openTerrain({})).getElevationM(aboveNice), NaN);
  });

  it('is missing in a void that connects to the sea', async () => {
    const terrain = await openTerrain({
      'N43E007.hgt': encodeHgt('N43E007', () => VOID),
    });
    assert.equal(await terrain.getElevationM(aboveNice), NaN);
  });
});
