import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import {
  AREA_TYPES,
  CLUTTER_TYPES,
  computeDestination,
  coverageResponseSchema,
  GROUND_TYPES,
  LIMITS,
  linkResponseSchema,
  MODEL_IDS,
  POLARIZATIONS,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { createLinkRequest, DEMONSTRATION_SITE } from '../../fixtures/requests';
import { startTestServer } from '../support/server';
import { assertWithin } from '../support/terrain';

/** `maxDistanceM` is as far as the site has terrain in every direction. */
const SITES = {
  sea: { point: { lat: -45, lon: -125 }, maxDistanceM: 999_999 },
  plain: { point: { lat: 37.6, lon: -104.35 }, maxDistanceM: 30_000 },
  mountain: { point: DEMONSTRATION_SITE, maxDistanceM: 46_000 },
};

/** The limits that requests in this file can exceed. */
const LIMIT_MESSAGE_PATTERN = /\d MHz|below the ground.* ft/;

const server = await startTestServer({ COVERAGE_GRID_SIZE: '8' });
after(server.close);

/** Uniform in steps of a thousandth, with both ends favoured. */
const fractions = fc.oneof(
  { weight: 4, arbitrary: fc.noBias(fc.nat(1000)).map((step) => step / 1000) },
  { weight: 1, arbitrary: fc.constantFrom(0, 1) }
);
const createLinear = ({ min, max }) =>
  fractions.map((fraction) => min + (max - min) * fraction);
const createLogarithmic = ({ min, max }) =>
  fractions.map((fraction) => Math.min(min * (max / min) ** fraction, max));
const heightsM = createLogarithmic({ min: 1, max: LIMITS.heightM.max + 1 }).map(
  (value) => value - 1
);
const references = fc.constantFrom('AGL', 'AGL', 'AGL', 'AMSL');

function createRequests(model, { point, maxDistanceM }) {
  return fc.record({
    transmitter: fc.record({
      lat: fc.constant(point.lat),
      lon: fc.constant(point.lon),
      heightM: heightsM,
      heightRef: references,
      freqMHz: createLogarithmic(LIMITS.freqMHz),
      powerDbm: createLinear({ min: -100, max: LIMITS.powerDbm.max }),
      txGainDbi: createLinear(LIMITS.gainDbi),
      rangeM: createLogarithmic({
        ...LIMITS.rangeM,
        max: Math.min(maxDistanceM, LIMITS.rangeM.max),
      }),
    }),
    receiver: fc.record({
      altitudeM: heightsM,
      altitudeRef: references,
      rxGainDbi: createLinear(LIMITS.gainDbi),
      sensitivityDbm: createLinear(LIMITS.sensitivityDbm),
    }),
    model: fc.record({
      model: fc.constant(model),
      polarization: fc.constantFrom(...POLARIZATIONS),
      groundType: fc.constantFrom(...GROUND_TYPES),
      clutter: fc.constantFrom(...CLUTTER_TYPES),
      areaType: fc.constantFrom(...AREA_TYPES),
      rainRateMmH: createLinear(LIMITS.rainRateMmH),
    }),
  });
}

/** Keeps the successes of `post`, and requires that there are some and that every other response names a limit. */
async function collectSuccesses(requests, post) {
  const successes = [];
  for (const request of requests) {
    const { status, body } = await post(request);
    const context = `${body.message} for ${JSON.stringify(request)}`;
    if (status === 200) successes.push({ request, body });
    else
      assert.ok(
        status === 422 && LIMIT_MESSAGE_PATTERN.test(body.message),
        context
      );
  }
  assert.ok(successes.length > 0, 'every request was refused');
  return successes;
}

for (const model of MODEL_IDS) {
  for (const [siteName, site] of Object.entries(SITES)) {
    describe(`${model} on ${siteName}`, () => {
      const linkRequests = fc
        .tuple(
          createRequests(model, site),
          fc.nat(359),
          createLogarithmic({ min: 1.001, max: site.maxDistanceM })
        )
        .map(([request, bearingDeg, distanceM]) =>
          createLinkRequest(
            computeDestination(site.point, bearingDeg, distanceM),
            request
          )
        );
      let links;
      const getLinks = () =>
        (links ??= collectSuccesses(
          fc.sample(linkRequests, { seed: 1, numRuns: 30 }),
          server.postLink
        ));

      it('gives finite numbers, or a 422 that names the limit', async () => {
        for (const { body } of await getLinks()) {
          linkResponseSchema.parse(body);
          assert.ok(Number.isFinite(body.marginDb));
        }
      });

      it('has rows that sum to rxDbm', async () => {
        for (const { request, body } of await getLinks()) {
          const { transmitter, receiver } = request;
          const lossDb = body.losses.reduce((sum, { db }) => sum + db, 0);
          const gainDb = transmitter.txGainDbi + receiver.rxGainDbi;
          assertWithin(
            body.rxDbm,
            transmitter.powerDbm + gainDb - lossDb,
            1e-6
          );
        }
      });

      it('classifies the profile as sent', async () => {
        for (const { body } of await getLinks()) {
          const obstruction = body.profile.find(
            ({ terrainM, losM }) => terrainM > losM
          );
          assert.equal(body.firstObstructionM, obstruction?.dM ?? null);
          assert.equal(body.pathClass === 'los', obstruction === undefined);
        }
      });

      it('sweeps, or answers with a 422 that names the limit', async () => {
        const requests = fc.sample(createRequests(model, site), {
          seed: 2,
          numRuns: 8,
        });
        const sweeps = await collectSuccesses(requests, server.postCoverage);
        for (const { body } of sweeps) {
          const { gridCells, missingTerrain } =
            coverageResponseSchema.parse(body);
          assert.ok(gridCells.length > 0);
          assert.equal(missingTerrain, undefined);
        }
      });
    });
  }
}
