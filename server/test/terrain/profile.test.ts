import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  wrapLongitude,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';
import proj4 from 'proj4';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt } from '../../fixtures/hgt';
import {
  sliceSpan,
  traceGreatCircle,
} from '../../src/terrain/sampling/great-circle';
import { formatTileName } from '../../src/terrain/tile';
import { assertWithin, openTerrain } from '../support/terrain';

const VOID = -32768;
const WEST_POINT = { lat: 37.5, lon: -105.9 };
const EAST_POINT = { lat: 37.5, lon: -105.1 };
const PLATEAU_TILE = encodeHgt('N37W106', () => 2000);

/** A 1 arc-second crop around 37.5, −105.5, unless overridden. */
function encodeCrop(getValue, overrides = {}) {
  return encodeGeoTiff({
    columnCount: 101,
    rowCount: 101,
    originX: -105.5 - 50 / 3600,
    originY: 37.5 + 50 / 3600,
    cellWidth: 1 / 3600,
    cellHeight: 1 / 3600,
    rasterType: 'point',
    getValue,
    ...overrides,
  });
}

function assertLevel(profile, elevationM) {
  assert.deepEqual(new Set(profile.elevationsM), new Set([elevationM]));
}

function assertMissing(profile, tileNames) {
  assert.equal(profile.kind, 'missing-terrain');
  assert.deepEqual(
    [...new Set(profile.tileIds)].map(formatTileName),
    tileNames
  );
}

describe('profile geometry', async () => {
  const terrain = await openTerrain({
    'N37W106.hgt': PLATEAU_TILE,
    'crop.tif': encodeCrop(() => 2000),
  });

  it('stays within 0.25 m of the great circle anywhere on earth', () => {
    const createIntegers = (min, max) => fc.integer({ min, max });
    fc.assert(
      fc.property(
        createIntegers(-900, 900),
        createIntegers(-180, 180),
        createIntegers(0, 359),
        createIntegers(1, 1_000_000),
        (latTenths, lon, bearingDeg, distanceM) => {
          const start = { lat: latTenths / 10, lon };
          const end = computeDestination(start, bearingDeg, distanceM);
          end.lon = wrapLongitude(end.lon);
          const intervalCount = Math.min(
            4000,
            Math.max(16, Math.ceil(distanceM / 90))
          );
          for (const span of traceGreatCircle(
            start,
            end,
            distanceM,
            intervalCount
          )) {
            const index = (span.startIndex + span.endIndex) >> 1;
            const expected = computeDestination(
              start,
              computeBearingDeg(start, end),
              (distanceM * index) / intervalCount
            );
            assertWithin(
              computeDistanceM(sliceSpan(span, index, index), expected),
              0,
              0.25
            );
          }
        }
      ),
      { seed: 1, numRuns: 300 }
    );
  });

  const intervalCases = [
    ['90 m on 3 arc-second data', WEST_POINT, 9010, 101],
    [
      '30 m from a transmitter on 1 arc-second data',
      { lat: 37.5, lon: -105.5 },
      9010,
      301,
    ],
    ['at least 16 intervals', WEST_POINT, 100, 16],
    ['at most 4,000 intervals', { lat: 0, lon: -125 }, 900_000, 4000],
  ];
  for (const [name, start, distanceM, intervalCount] of intervalCases) {
    it(`samples ${name}`, async () => {
      const profile = await terrain.sampleProfile(
        start,
        computeDestination(start, 90, distanceM)
      );
      assert.equal(profile.elevationsM.length, intervalCount + 1);
    });
  }

  it('has the same samples in both directions, whichever end has the finer data', async () => {
    const offsetsDeg = fc
      .integer({ min: -40, max: 40 })
      .map((step) => step / 1000);
    const points = fc
      .tuple(offsetsDeg, offsetsDeg)
      .map(([north, east]) => ({ lat: 37.5 + north, lon: -105.5 + east }));
    const mixed = await openTerrain({
      'N37W106.hgt': encodeHgt('N37W106', ({ lon }) => 1200 * (lon + 106)),
      'crop.tif': encodeCrop((column, row) => 600 + column + row),
    });
    await fc.assert(
      fc.asyncProperty(points, points, async (start, end) => {
        fc.pre(computeDistanceM(start, end) > 1);
        const forward = await mixed.sampleProfile(start, end);
        const backward = await mixed.sampleProfile(end, start);
        assert.equal(forward.elevationsM.length, backward.elevationsM.length);
        backward.elevationsM
          .reverse()
          .forEach((elevationM, index) =>
            assertWithin(elevationM, forward.elevationsM[index], 0.05)
          );
      }),
      { seed: 1 }
    );
  });

  it('needs no neighbouring tile for a path from edge to edge', async () => {
    assertLevel(
      await terrain.sampleProfile(
        { lat: 38, lon: -105 },
        { lat: 37, lon: -106 }
      ),
      2000
    );
  });

  it('needs no neighbouring tile for a path that ends on the north-east corner', async () => {
    assertLevel(
      await terrain.sampleProfile(WEST_POINT, { lat: 38, lon: -105 }),
      2000
    );
  });

  it('is continuous across the 180° meridian', async () => {
    const fiji = await openTerrain({
      'S17E179.hgt': encodeHgt('S17E179', ({ lon }) => 1200 * (lon - 179)),
      'S17W180.hgt': encodeHgt('S17W180', ({ lon }) => 1200 * (lon + 181)),
    });
    const { elevationsM } = await fiji.sampleProfile(
      { lat: -16.5, lon: -179.9 },
      { lat: -16.5, lon: 179.9 }
    );
    elevationsM.forEach((elevationM, index) =>
      assertWithin(
        elevationM,
        1320 - (240 * index) / (elevationsM.length - 1),
        0.01
      )
    );
  });

  it('follows a path through a UTM file across a tile edge', async () => {
    // The elevation is a hundredth of the easting beyond 470 km.
    const utm = await openTerrain({
      'utm.tif': encodeCrop((column) => 10 * column, {
        projectedEpsgCode: 32613,
        originX: 470_000,
        originY: 4_200_000,
        cellWidth: 1000,
        cellHeight: 1000,
      }),
    });
    const [start, end] = [
      { lat: 37.3, lon: -105.2 },
      { lat: 37.7, lon: -104.5 },
    ];
    const { elevationsM, distanceM } = await utm.sampleProfile(start, end);
    const converter = proj4('+proj=utm +zone=13 +datum=WGS84');
    elevationsM.forEach((elevationM, index) => {
      const { lat, lon } = computeDestination(
        start,
        computeBearingDeg(start, end),
        (distanceM * index) / (elevationsM.length - 1)
      );
      const [eastingM] = converter.forward([lon, lat]);
      assertWithin(elevationM, (eastingM - 470_000) / 100, 0.01);
    });
  });

  it('crosses the North Pole', async () => {
    assertLevel(
      await terrain.sampleProfile({ lat: 89, lon: 10 }, { lat: 89, lon: -170 }),
      0
    );
  });
});

describe('overlapping files', () => {
  it('take the finest data, whatever the order of their names', async () => {
    const terrain = await openTerrain({
      'N37W106.hgt': PLATEAU_TILE,
      'z.tif': encodeCrop(() => 2010),
    });
    const { elevationsM } = await terrain.sampleProfile(WEST_POINT, EAST_POINT);
    assert.deepEqual(
      [
        elevationsM[0],
        elevationsM[elevationsM.length >> 1],
        elevationsM.at(-1),
      ],
      [2000, 2010, 2000]
    );
  });

  it('fill a void of the finer file from the coarser one', async () => {
    const terrain = await openTerrain({
      'N37W106.hgt': PLATEAU_TILE,
      'crop.tif': encodeCrop((column) =>
        Math.abs(column - 50) < 5 ? NaN : 2010
      ),
    });
    assert.equal(await terrain.getElevationM({ lat: 37.5, lon: -105.5 }), 2000);
  });

  it('interpolate a small void of the finer file over a large void of the coarser one', async () => {
    const terrain = await openTerrain({
      'N37W106.hgt': encodeHgt('N37W106', ({ lat }) =>
        lat > 37.4 ? VOID : 2000
      ),
      'crop.tif': encodeCrop((column) =>
        Math.abs(column - 50) < 5 ? NaN : 2010
      ),
    });
    assert.equal(await terrain.getElevationM({ lat: 37.5, lon: -105.5 }), 2010);
  });

  it('leave no gap between adjacent files', async () => {
    const terrain = await openTerrain({
      'west.tif': encodeCrop(() => 2010),
      'east.tif': encodeCrop(() => 2010, { originX: -105.5 + 51 / 3600 }),
    });
    assertLevel(
      await terrain.sampleProfile(
        { lat: 37.5, lon: -105.487 },
        { lat: 37.5, lon: -105.485 }
      ),
      2010
    );
  });
});

describe('voids, sea and missing land', () => {
  const createVoidTile = (halfWidthDeg) =>
    encodeHgt('N37W106', ({ lon }) =>
      Math.abs(lon + 105.5) < halfWidthDeg ? VOID : 1200 * (lon + 106)
    );

  it('interpolates a small void', async () => {
    const terrain = await openTerrain({ 'N37W106.hgt': createVoidTile(0.005) });
    assertWithin(
      await terrain.getElevationM({ lat: 37.5, lon: -105.5 }),
      600,
      0.01
    );
  });

  it('reports a large void as missing', async () => {
    const terrain = await openTerrain({ 'N37W106.hgt': createVoidTile(0.1) });
    assertMissing(await terrain.sampleProfile(WEST_POINT, EAST_POINT), [
      'N37W106',
    ]);
  });

  it('reports an absent land tile as missing', async () => {
    const terrain = await openTerrain({ 'N37W106.hgt': PLATEAU_TILE });
    assertMissing(
      await terrain.sampleProfile(WEST_POINT, { lat: 37.5, lon: -104.5 }),
      ['N37W105']
    );
  });

  it('takes an absent tile without land as sea', async () => {
    const terrain = await openTerrain({});
    assertLevel(
      await terrain.sampleProfile(
        { lat: 30.5, lon: -40.5 },
        { lat: 32, lon: -42 }
      ),
      0
    );
  });

  it('does not take a damaged file in a sea tile as sea', async () => {
    const terrain = await openTerrain({
      'N30W041.hgt.gz': gzipSync(PLATEAU_TILE).fill(0xff, 100, 1000),
    });
    assert.equal(await terrain.getElevationM({ lat: 30.5, lon: -40.5 }), NaN);
  });

  it('keeps the sign of land below sea level', async () => {
    const terrain = await openTerrain({
      'N31E035.hgt': encodeHgt('N31E035', () => -415),
    });
    assert.equal(await terrain.getElevationM({ lat: 31.5, lon: 35.5 }), -415);
  });
});
