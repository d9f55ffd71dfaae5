import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { computeDestination } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import {
  createLinkRequest,
  DEMONSTRATION_SITE,
  SAMPLE_TERRAIN_DIRECTORY,
} from '../../fixtures/requests';
import { findRowDb } from '../link/budgets';
import { startTestServer } from '../support/server';
import { assertWithin } from '../support/terrain';

const server = await startTestServer();
after(server.close);

async function getLink(rxPoint, overrides) {
  const { status, body } = await server.postLink(
    createLinkRequest(rxPoint, overrides)
  );
  assert.equal(status, 200, body.message);
  return body;
}

const tileBytes = gunzipSync(
  readFileSync(join(SAMPLE_TERRAIN_DIRECTORY, 'N37W106.hgt.gz'))
);

/** Bilinear interpolation of the tile, independent of the server's samplers. */
function readSurfaceM({ lat, lon }) {
  const [y, x] = [(38 - lat) * 1200, (lon + 106) * 1200];
  const [row, column] = [Math.floor(y), Math.floor(x)];
  const interpolateRow = (rowIndex) => {
    const offset = 2 * (rowIndex * 1201 + column);
    const westM = tileBytes.readInt16BE(offset);
    return westM + (tileBytes.readInt16BE(offset + 2) - westM) * (x - column);
  };
  const northM = interpolateRow(row);
  return northM + (interpolateRow(row + 1) - northM) * (y - row);
}

describe('a profile over mountains', () => {
  const origin = { lat: 37.5, lon: -105.4 };

  function checkEveryProfile(assertProfile) {
    return fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(359)),
        fc.noBias(fc.integer({ min: 500, max: 30_000 })),
        async (bearingDeg, distanceM) => {
          const locate = (dM) => computeDestination(origin, bearingDeg, dM);
          const { profile } = await getLink(locate(distanceM), {
            transmitter: origin,
          });
          assertProfile(profile, (dM) => readSurfaceM(locate(dM)));
        }
      ),
      { seed: 90, numRuns: 30 }
    );
  }

  it('misses no crest by more than 0.6 m', () =>
    checkEveryProfile((profile, getSurfaceM) => {
      for (const [index, end] of profile.slice(1).entries()) {
        const start = profile[index];
        const slope = (end.terrainM - start.terrainM) / (end.dM - start.dM);
        for (let dM = start.dM; dM < end.dM; dM += 2.7) {
          const drawnM = start.terrainM + slope * (dM - start.dM);
          assert.ok(getSurfaceM(dM) - drawnM <= 0.6, `crest at ${dM} m`);
        }
      }
    }));

  it('has only samples that lie on the surface', () =>
    checkEveryProfile((profile, getSurfaceM) => {
      for (const { dM, terrainM } of profile) {
        assertWithin(terrainM, getSurfaceM(dM), 0.3);
      }
    }));
});

describe('the path class', () => {
  it('is terrain where only a crest between two 90 m samples blocks the ray', async () => {
    const { pathClass } = await getLink(
      { lat: 37.4544, lon: -105.3672 },
      { transmitter: { ...DEMONSTRATION_SITE, heightM: 934 * 0.3048 } }
    );
    assert.equal(pathClass, 'terrain');
  });

  it('is terrain behind a ridge 210 m above the ray, where the bulge is 8 m', async () => {
    const { pathClass } = await getLink(
      { lat: 37.41, lon: -104.67 },
      { transmitter: { lat: 37.6242, lon: -104.7803 } }
    );
    assert.equal(pathClass, 'terrain');
  });

  it('is horizon across the plain of the San Luis Valley', async () => {
    const { pathClass } = await getLink(
      { lat: 37.85, lon: -105.9 },
      { transmitter: { lat: 37.5, lon: -105.85, heightM: 2 } }
    );
    assert.equal(pathClass, 'horizon');
  });
});

describe("P.1812's clutter", () => {
  const rxPoint = { lat: 37.505, lon: -105.0078 };
  const forest = { model: 'p1812', clutter: 'forest' };

  it('has a row of exactly what it costs, in rows that sum to the total', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(359),
        fc.integer({ min: 300, max: 40_000 }),
        fc.constantFrom('suburban', 'urban', 'forest', 'dense-urban'),
        fc.constantFrom('open', 'dense'),
        async (bearingDeg, distanceM, clutter, surroundings) => {
          const point = computeDestination(
            DEMONSTRATION_SITE,
            bearingDeg,
            distanceM
          );
          const bare = await getLink(point, { model: { model: 'p1812' } });
          const link = await getLink(point, {
            model: { model: 'p1812', clutter },
            receiver: { surroundings },
          });
          const totalDb = link.losses.reduce((sum, { db }) => sum + db, 0);
          assertWithin(
            findRowDb(link, 'Clutter'),
            bare.rxDbm - link.rxDbm,
            1e-6
          );
          assertWithin(40 - totalDb, link.rxDbm, 1e-6);
        }
      ),
      { seed: 1812, numRuns: 25 }
    ));

  it('stands on all land beyond one 90 m interval from each antenna', async () => {
    const { profile, distanceM } = await getLink(rxPoint, { model: forest });
    const spacingM = distanceM / Math.ceil(distanceM / 90);
    for (const { dM, clutterM } of profile) {
      const isBeyond = Math.min(dM, distanceM - dM) > spacingM - 0.1;
      assert.equal(clutterM, isBeyond ? 15 : undefined);
    }
  });

  it('does not stand on the sea', async () => {
    const { profile } = await getLink(
      { lat: 0.1, lon: -125 },
      { transmitter: { lat: 0, lon: -125 }, model: forest }
    );
    assert.ok(profile.every(({ clutterM }) => clutterM === undefined));
  });

  it('leaves the path class alone', async () => {
    const { pathClass } = await getLink(rxPoint, { model: forest });
    assert.equal(pathClass, 'los');
  });
});

describe('a path that gains an interval', () => {
  for (const model of ['deygout', 'hata']) {
    it(`keeps its level in ${model}`, () =>
      fc.assert(
        fc.asyncProperty(
          fc.noBias(fc.nat(359)),
          fc.noBias(fc.integer({ min: 16, max: 250 })),
          async (bearingDeg, intervalCount) => {
            const getLevelDbm = async (offsetM) => {
              const point = computeDestination(
                DEMONSTRATION_SITE,
                bearingDeg,
                90 * intervalCount + offsetM
              );
              return (await getLink(point, { model: { model } })).rxDbm;
            };
            assertWithin(
              await getLevelDbm(0.01),
              await getLevelDbm(-0.01),
              0.05
            );
          }
        ),
        { seed: 526, numRuns: 25 }
      ));
  }
});
