import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  wrapLongitude,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';
import proj4 from 'proj4';

import { encodeHgt } from '../../fixtures/hgt';
import {
  sliceSpan,
  traceGreatCircle,
} from '../../src/terrain/sampling/great-circle';
import {
  assertLevel,
  encodeCrop,
  PLATEAU_TILE,
  WEST_POINT,
} from '../support/profiles';
import { assertWithin, openTerrain } from '../support/terrain';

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
