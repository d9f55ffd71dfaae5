import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import {
  CLIMATES,
  computeDestination,
  LIMITS,
  linkResponseSchema,
  RAIN_RATES_MM_H,
  SECONDS_PER_YEAR,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { createLinkRequest } from '../../fixtures/requests';
import { convertToAnnualPercent } from '../../src/propagation/p530/multipath';
import { findRowDb } from '../link/budgets';
import { assertError, startTestServer } from '../support/server';
import { assertWithin } from '../support/terrain';

const OPEN_SEA = { lat: 0, lon: -125 };

const server = await startTestServer();
after(server.close);

/** A 20 km backhaul at 13 GHz between two 100 m masts. */
function postBackhaul({
  distanceM = 20_000,
  heightM = 100,
  freqMHz = 13_000,
  powerDbm = 25,
  reliabilityPercent = undefined,
  ...model
} = {}) {
  return server.postLink({
    ...createLinkRequest(computeDestination(OPEN_SEA, 90, distanceM), {
      transmitter: { ...OPEN_SEA, heightM, freqMHz, powerDbm, txGainDbi: 38 },
      receiver: { altitudeM: heightM, rxGainDbi: 38, sensitivityDbm: -70 },
      model: { model: 'p530', climate: 'temperate', rainRateMmH: 42, ...model },
    }),
    reliabilityPercent,
  });
}

async function getBackhaul(overrides) {
  const { status, body } = await postBackhaul(overrides);
  assert.equal(status, 200, body.message);
  return body;
}

describe('availability', () => {
  it('is absent without a climate, which changes nothing else', async () => {
    const { availability, fadeMargin, ...rest } = await getBackhaul();
    assert.ok(availability && fadeMargin);
    assert.deepEqual(await getBackhaul({ climate: null }), rest);
  });

  it('is absent for another model', async () => {
    const { availability } = await getBackhaul({ model: 'itm' });
    assert.equal(availability, undefined);
  });

  it('is the year without both outages', async () => {
    const { percent, multipathOutageS, rainOutageS } = (await getBackhaul())
      .availability;
    assertWithin(
      ((100 - percent) / 100) * SECONDS_PER_YEAR,
      multipathOutageS + rainOutageS,
      0.1
    );
  });

  it('counts the margin in clear weather', async () => {
    const link = await getBackhaul();
    assertWithin(
      link.fadeMargin.availableDb,
      link.marginDb + findRowDb(link, 'Rain'),
      1e-6
    );
  });

  it('has 0.01 % of rain outage when the Rain row takes the whole margin', async () => {
    const { marginDb } = await getBackhaul();
    const { availability } = await getBackhaul({ powerDbm: 25 - marginDb });
    assertWithin(availability.rainOutageS, 1e-4 * SECONDS_PER_YEAR, 20);
  });

  it('does not depend on the reliability', async () => {
    assert.deepEqual(
      (await getBackhaul({ reliabilityPercent: 90 })).availability,
      (await getBackhaul()).availability
    );
  });

  it('reaches each target with the margin that it states', async () => {
    const { availableDb, required } = (await getBackhaul()).fadeMargin;
    for (const { percent, marginDb } of required) {
      const getPercent = async (extraDb) =>
        (await getBackhaul({ powerDbm: 25 - availableDb + marginDb + extraDb }))
          .availability.percent;
      assert.ok((await getPercent(0)) >= percent);
      assert.ok((await getPercent(-0.11)) < percent);
    }
  });

  it('falls from each climate to the next', async () => {
    const links = await Promise.all(
      CLIMATES.map((climate) => getBackhaul({ climate }))
    );
    const percents = links.map(({ availability }) => availability.percent);
    assert.deepEqual(
      percents,
      percents.toSorted((first, second) => second - first)
    );
  });

  it('takes typed figures, and agrees with a case worked by hand', async () => {
    // hc = 96.08 m and hL = 100 m, so p0 = 1e-4 · 20^3.51 · 182^0.447 · 10^0.1182 = 49.55 %.
    // 40 dB is exceeded for 0.004955 % of the worst month. Q = 7.366.
    const climate = { geoclimaticFactor: 1e-4, refractivityIncreaseN: 0 };
    const { availableDb } = (await getBackhaul()).fadeMargin;
    const link = await getBackhaul({ climate, powerDbm: 65 - availableDb });
    assertWithin(link.availability.multipathOutageS, 212.3, 0.5);
  });

  it('rejects an unknown climate', async () => {
    assertError(await postBackhaul({ climate: 'arctic' }), 400, /climate/);
  });

  it('states the limit of a typed figure that exceeds it', async () => {
    const climate = { geoclimaticFactor: 5, refractivityIncreaseN: 10 };
    assertError(await postBackhaul({ climate }), 400, /at most 0\.01\./);
  });

  it('is a valid figure or a cause, for any link', () => {
    const inRange = (range) => fc.double({ ...range, noNaN: true });
    return fc.assert(
      fc.asyncProperty(
        fc.record({
          distanceM: fc.constantFrom(2, 300, 4000, 20_000, 55_000, 250_000),
          heightM: fc.constantFrom(0, 10, 100, 3000),
          freqMHz: fc.constantFrom(500, 2400, 5800, 24_000, 100_000),
          powerDbm: fc.integer({ min: -60, max: 100 }),
          rainRateMmH: fc.nat(250),
          climate: fc.record({
            geoclimaticFactor: inRange(LIMITS.geoclimaticFactor),
            refractivityIncreaseN: inRange(LIMITS.refractivityIncreaseN),
          }),
        }),
        async (overrides) => {
          const link = linkResponseSchema.parse(await getBackhaul(overrides));
          assert.notEqual(!link.availability, !link.availabilityCause);
        }
      ),
      { seed: 530, numRuns: 150 }
    );
  });
});

describe('a rain rate of 0', () => {
  it('gives the availability of temperate rain above 10 GHz', async () => {
    const rainRateMmH = RAIN_RATES_MM_H.temperate;
    assert.deepEqual(
      (await getBackhaul({ rainRateMmH: 0 })).availability,
      (await getBackhaul({ rainRateMmH })).availability
    );
  });

  it('says so', async () => {
    const { warnings } = await getBackhaul({ rainRateMmH: 0 });
    assert.match(warnings.join(), /assumes temperate rain of 42 mm\/h/);
  });

  it('gives no rain outage below 10 GHz', async () => {
    const link = await getBackhaul({ rainRateMmH: 0, freqMHz: 5800 });
    assert.equal(link.availability.rainOutageS, 0);
  });
});

describe('a cause replaces the availability', () => {
  const dry = { freqMHz: 2400, rainRateMmH: 0 };
  for (const [description, overrides, causePattern] of [
    ['of a blocked path', { heightM: 2 }, /line of sight/],
    ['without a margin', { powerDbm: -30 }, /no margin/],
    ['under 99 % for rain', { powerDbm: -4 }, /more than 1 %/],
    ['below the band', { freqMHz: 700 }, /from 75\d MHz up/],
    ['above 45 GHz', { freqMHz: 60_000 }, /3\.1 mi \(5 km\)/],
    ['of over 60 km in rain', { distanceM: 61_000 }, /\(60 km\)/],
    ['of over 300 km', { ...dry, distanceM: 310_000, heightM: 3000 }, /300 km/],
    [
      'under extreme fading',
      { ...dry, distanceM: 75_000, climate: 'desert-coast' },
      /fades more than/,
    ],
  ]) {
    it(description, async () => {
      const link = await getBackhaul(overrides);
      assert.equal(link.availability, undefined);
      assert.match(link.availabilityCause, causePattern);
    });
  }
});

describe("ITU-R P.841's conversion to a year", () => {
  for (const [annualPercent, ratio] of [
    [1e-6, 12],
    [1, 2.85],
    [10, 2.4707],
  ]) {
    it(`divides by ${ratio} at ${annualPercent} %`, () => {
      assertWithin(
        convertToAnnualPercent(annualPercent * ratio),
        annualPercent,
        annualPercent * 1e-4
      );
    });
  }
});
