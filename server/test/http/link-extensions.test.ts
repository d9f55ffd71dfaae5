import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { computeDestination, MODEL_IDS } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { createLinkRequest, DEMONSTRATION_SITE } from '../../fixtures/requests';
import { FIELD_COEFFICIENTS } from '../../src/propagation/field/coefficients';
import { findRowDb } from '../link/budgets';
import { startTestServer } from '../support/server';
import { assertWithin } from '../support/terrain';

const OPEN_SEA = { lat: 0, lon: -125 };

const server = await startTestServer();
after(server.close);

async function getLink(rxPoint, overrides) {
  const { status, body } = await server.postLink({
    ...overrides,
    ...createLinkRequest(rxPoint, overrides),
  });
  assert.equal(status, 200, body.message);
  return body;
}

describe('successProbability', () => {
  function getMixedLink({ distanceM = 10_000, ...overrides } = {}) {
    return getLink(computeDestination(OPEN_SEA, 90, distanceM), {
      ...overrides,
      transmitter: { ...OPEN_SEA, ...overrides.transmitter },
      receiver: { surroundings: 'mixed', ...overrides.receiver },
    });
  }

  for (const [deviate, probability] of [
    [-1, 0.1587],
    [0, 0.5],
    [2, 0.9772],
  ]) {
    it(`is ${probability} at a margin of ${deviate} standard deviations`, async () => {
      const { rxDbm } = await getMixedLink();
      const sensitivityDbm = rxDbm - deviate * FIELD_COEFFICIENTS.itm.scatterDb;
      const link = await getMixedLink({ receiver: { sensitivityDbm } });
      assertWithin(link.successProbability, probability, 0.0002);
    });
  }

  it('does not depend on the reliability', async () => {
    assert.equal(
      (await getMixedLink({ reliabilityPercent: 99 })).successProbability,
      (await getMixedLink()).successProbability
    );
  });

  for (const [description, overrides] of [
    ['without surroundings', { receiver: { surroundings: null } }],
    ['for a model that was not measured', { model: { model: 'deygout' } }],
    ['with clutter', { model: { model: 'p1812', clutter: 'urban' } }],
    ['below the measured band', { transmitter: { freqMHz: 27 } }],
    ['above the measured band', { transmitter: { freqMHz: 10_000 } }],
    ['under 1 km', { distanceM: 900 }],
    ['over 125 km', { distanceM: 130_000 }],
  ]) {
    it(`is absent ${description}`, async () => {
      const link = await getMixedLink(overrides);
      assert.equal(link.successProbability, undefined);
    });
  }
});

describe('an antenna pattern over the sample terrain', () => {
  const stations = fc.record({
    heightM: fc.integer({ min: 1, max: 300 }),
    gainDbi: fc.integer({ min: 0, max: 20 }),
    antenna: fc.record({
      kind: fc.constantFrom('omni', 'sector', 'dish', 'table'),
      azimuthDeg: fc.nat(359),
      downtiltDeg: fc.integer({ min: -10, max: 10 }),
      horizontalBeamwidthDeg: fc.integer({ min: 30, max: 180 }),
      verticalBeamwidthDeg: fc.integer({ min: 4, max: 60 }),
      beamwidthDeg: fc.integer({ min: 1, max: 30 }),
      frontToBackDb: fc.integer({ min: 10, max: 40 }),
      horizontalDb: fc.constant(createCosineTable(20)),
      verticalDb: fc.constant(createCosineTable(30)),
    }),
  });
  const farPoints = fc
    .tuple(fc.nat(359), fc.integer({ min: 200, max: 40_000 }))
    .map((offset) => computeDestination(DEMONSTRATION_SITE, ...offset));

  function createCosineTable(rearDb) {
    return Array.from(
      { length: 360 },
      (_, deg) => Math.round(rearDb * 50 * (1 - Math.cos(deg / 57.3))) / 100
    );
  }

  async function getPatternDb(model, txPoint, tx, rxPoint, rx) {
    const link = await getLink(rxPoint, {
      model: { model },
      transmitter: { ...txPoint, ...tx, txGainDbi: tx.gainDbi },
      receiver: { ...rx, altitudeM: rx.heightM, rxGainDbi: rx.gainDbi },
    });
    return findRowDb(link, 'Antenna pattern');
  }

  it('is a loss, and the same in both directions', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...MODEL_IDS),
        farPoints,
        stations,
        stations,
        async (model, farPoint, near, far) => {
          const site = DEMONSTRATION_SITE;
          const outDb = await getPatternDb(model, site, near, farPoint, far);
          const backDb = await getPatternDb(model, farPoint, far, site, near);
          assert.ok(outDb >= 0);
          assertWithin(backDb, outDb, 0.05);
        }
      ),
      { seed: 17, numRuns: 80 }
    ));
});
