import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import {
  computeDistanceM,
  coverageResponseSchema,
  METERS_PER_MILE,
  MODEL_IDS,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import {
  createCoverageRequest,
  DEMONSTRATION_SITE,
} from '../../fixtures/requests';
import { isInPolygon } from '../support/polygons';
import { assertError, startTestServer } from '../support/server';
import { assertWithin } from '../support/terrain';

const GRID_SIZE = 64;

const server = await startTestServer({
  COVERAGE_GRID_SIZE: `${GRID_SIZE}`,
  WORKER_COUNT: '2',
});
after(server.close);

const postCoverage = (overrides) =>
  server.postCoverage(createCoverageRequest(overrides));

async function getCoverage(overrides) {
  const { status, body } = await postCoverage(overrides);
  assert.equal(status, 200, body.message);
  return body;
}

describe('the demonstration sweep', async () => {
  const { body: coverage, headers } = await postCoverage();
  const { gridCells, cellSizeDeg } = coverage;

  it('is a response that the app accepts', () => {
    assert.ok(coverageResponseSchema.safeParse(coverage).success);
  });

  it('covers about 48 % of the disc', () => {
    const coveredCells = gridCells.filter(({ rxDbm }) => rxDbm >= -110);
    assertWithin(coveredCells.length / gridCells.length, 0.48, 0.015);
  });

  it('fills the range circle', () => {
    assertWithin(gridCells.length / GRID_SIZE ** 2, Math.PI / 4, 0.01);
  });

  it('has the requested range as its range ring', () => {
    assert.equal(coverage.rangeRingM, 24_140);
  });

  it('has no cell outside the range ring', () => {
    assert.ok(
      gridCells.every(
        (cell) => computeDistanceM(DEMONSTRATION_SITE, cell) <= 24_140
      )
    );
  });

  it('has its cells on a regular grid of cellSizeDeg', () => {
    for (const cell of gridCells) {
      for (const axis of ['lat', 'lon']) {
        const index = (cell[axis] - gridCells[0][axis]) / cellSizeDeg[axis];
        assertWithin(index, Math.round(index), 1e-6);
      }
    }
  });

  it('has a UUID', () => {
    assert.match(coverage.id, /^[0-9a-f-]{36}$/);
  });

  it('has an ISO 8601 timestamp', () => {
    assert.equal(
      new Date(coverage.computedAt).toISOString(),
      coverage.computedAt
    );
  });

  it('is compressed', () => {
    assert.equal(headers.get('content-encoding'), 'gzip');
  });

  it('has the same requestHash with explicit defaults', async () => {
    const { requestHash } = await getCoverage({ model: { polarization: 'V' } });
    assert.equal(requestHash, coverage.requestHash);
  });

  it('has another requestHash at another frequency', async () => {
    const { requestHash } = await getCoverage({
      transmitter: { freqMHz: 451 },
    });
    assert.notEqual(requestHash, coverage.requestHash);
  });
});

describe('a sweep', () => {
  it('has an empty outline when nothing is covered', async () => {
    const { outline } = await getCoverage({ transmitter: { powerDbm: -100 } });
    assert.deepEqual(outline, { type: 'MultiPolygon', coordinates: [] });
  });

  it('omits cells whose ground is above a sea-level receiver altitude', async () => {
    const { gridCells } = await getCoverage({
      receiver: { altitudeM: 2600, altitudeRef: 'AMSL' },
    });
    const fraction = gridCells.length / ((Math.PI / 4) * GRID_SIZE ** 2);
    assert.ok(fraction > 0.1 && fraction < 0.9, `fraction ${fraction}`);
  });

  it('does not warn of a low antenna where the ground rises to an aircraft', async () => {
    const { warnings } = await getCoverage({
      receiver: { altitudeM: 2600, altitudeRef: 'AMSL' },
    });
    assert.deepEqual(warnings, []);
  });

  it('reports each warning once', async () => {
    const { warnings } = await getCoverage({
      transmitter: { freqMHz: 5000 },
      model: { model: 'hata' },
    });
    assert.equal(
      warnings.filter((warning) => warning.includes('MHz')).length,
      1
    );
  });

  it('has no warning about its short paths', async () => {
    const { warnings } = await getCoverage({ transmitter: { rangeM: 500 } });
    assert.deepEqual(warnings, []);
  });

  describe('across the 180° meridian', async () => {
    const { gridCells, outline } = await getCoverage({
      transmitter: { lat: 40.5, lon: 179.95, heightM: 1000 },
    });

    it('wraps the longitudes of its cells', () => {
      assert.ok(gridCells.every(({ lon }) => Math.abs(lon) <= 180));
      assert.ok(gridCells.some(({ lon }) => lon < 0));
    });

    it('keeps the longitudes of its outline continuous', () => {
      const lons = outline.coordinates.flat(2).map(([lon]) => lon);
      assertWithin(Math.min(...lons), 179.664, 0.01);
      assertWithin(Math.max(...lons), 180.236, 0.01);
    });
  });
});

describe('a sweep beyond the terrain', async () => {
  // The terrain ends at 38° N, 46.23 km from the site.
  const { gridCells, cellSizeDeg, missingTerrain, warnings } =
    await getCoverage({
      transmitter: { rangeM: 35 * METERS_PER_MILE },
    });
  const isMissing = (point) =>
    missingTerrain.coordinates.some((polygon) => isInPolygon(point, polygon));

  it('has cells up to the edge of the terrain', () => {
    const northLat = Math.max(...gridCells.map(({ lat }) => lat));
    assertWithin(northLat, 38, cellSizeDeg.lat);
  });

  it('names the missing tiles in a warning', () => {
    assert.match(warnings.at(-1), /no terrain data.*tiles N38W106, N38W105\.$/);
  });

  it('reports the rest of its range as missing terrain', () => {
    assert.ok(isMissing({ lat: 38.04, lon: -105.2 }));
  });

  it('reports no cell that has a value as missing terrain', () => {
    assert.ok(!gridCells.some(isMissing));
  });

  it('reports nothing at a range that just fits', async () => {
    const fitting = await getCoverage({ transmitter: { rangeM: 46_230 } });
    assert.deepEqual(
      [fitting.missingTerrain, fitting.warnings],
      [undefined, []]
    );
  });
});

describe('a sea-level receiver', () => {
  it('is said to be below the ground wherever it is below every cell', async () => {
    // The lowest ground of the sample terrain is 1,359 m.
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 0, max: 1358 }),
        fc.integer({ min: 200, max: 60_000 }),
        fc.constantFrom(...MODEL_IDS),
        async (altitudeM, rangeM, model) => {
          const response = await server.postCoverage({
            ...createCoverageRequest({
              transmitter: { rangeM },
              receiver: { altitudeM, altitudeRef: 'AMSL' },
              model: { model },
            }),
            gridSize: 8,
          });
          assertError(response, 422, /receiver is below the ground everywhere/);
        }
      ),
      { seed: 1, numRuns: 20 }
    );
  });

  it('is only warned of in a window, since the rest of the range may be lower', async () => {
    const { body } = await server.postCoverage({
      ...createCoverageRequest({
        receiver: { altitudeM: 2300, altitudeRef: 'AMSL' },
      }),
      bounds: { south: 37.58, north: 37.59, west: -105.23, east: -105.22 },
    });
    assert.match(body.warnings[0], /receiver is below the ground everywhere/);
  });
});

describe('a sweep that cannot be computed answers 422', () => {
  const cases = [
    [
      'with no terrain at the transmitter',
      { lat: 46.5, lon: 8.5 },
      /Move the transmitter.*N46E008/,
    ],
    ['around a pole', { lat: 89.9, lon: 0 }, /pole.*6\.9 mi \(11\.1 km\)/],
    [
      'for a transmitter below ground',
      { heightRef: 'AMSL' },
      /transmitter is below the ground/,
    ],
    ["outside ITM's band", { freqMHz: 30_000 }, /20,000 MHz/],
  ];
  for (const [name, transmitter, messagePattern] of cases) {
    it(name, async () =>
      assertError(await postCoverage({ transmitter }), 422, messagePattern)
    );
  }
});
