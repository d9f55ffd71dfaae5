import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  computeBearingDeg,
  computeDestination,
  computeEarthBulgeM,
  computeFresnelRadiusM,
  computeWavelengthM,
  LOSS_NAMES,
  MODEL_IDS,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { DEMONSTRATION_SITE } from '../../fixtures/requests';
import {
  computeElevationM,
  generateLogUniform,
  generateTerrain,
} from '../propagation/arbitraries';
import { assertAtLeast, assertClose } from '../propagation/assertions';
import { computeTestBudget, findRowDb } from './budgets';

const DISTANCE_M = 10_000;
const BEARING_DEG = 90;
const MAST_HEIGHT_M = 100;
const RUN = { seed: 1, numRuns: 300 };

/** An obstacle `alongM` from the transmitter and `acrossM` to the right of the path. */
function createObstacle({ alongM, acrossM = 0, radiusM = 0.1, heightM }) {
  const foot = computeDestination(DEMONSTRATION_SITE, BEARING_DEG, alongM);
  const behind = computeDestination(
    DEMONSTRATION_SITE,
    BEARING_DEG,
    -DISTANCE_M
  );
  const center = computeDestination(
    foot,
    computeBearingDeg(foot, behind) - 90,
    acrossM
  );
  return { ...center, radiusM, heightM };
}

function computeBudget(
  obstacles,
  { txHeightM = MAST_HEIGHT_M, rxHeightM = MAST_HEIGHT_M, ...overrides } = {}
) {
  return computeTestBudget({
    distanceM: DISTANCE_M,
    bearingDeg: BEARING_DEG,
    obstacles: obstacles.map(createObstacle),
    ...overrides,
    transmitter: { heightM: txHeightM, ...overrides.transmitter },
    receiver: { altitudeM: rxHeightM },
  });
}

function computeObstaclesDb(obstacles, options) {
  return findRowDb(computeBudget(obstacles, options), LOSS_NAMES.obstacles);
}

/** The obstacle whose top has the diffraction parameter `nu` at 450 MHz. */
function createEdge(alongM, nu) {
  const restM = DISTANCE_M - alongM;
  const fresnelRadiusM = computeFresnelRadiusM(
    computeWavelengthM(450),
    alongM,
    restM
  );
  const rayHeightM = MAST_HEIGHT_M - computeEarthBulgeM(alongM, restM);
  return { alongM, heightM: rayHeightM + (nu * fresnelRadiusM) / Math.SQRT2 };
}

describe('an obstacle 0.2 m wide between two samples', () => {
  // 20·log10 of the Fresnel integral's exact magnitude.
  for (const [nu, exactDb] of [
    [-1.2, 0],
    [0, 6.02],
    [1, 13.86],
    [2.4, 20.62],
  ]) {
    it(`costs the ${exactDb} dB of a knife edge at ν = ${nu}`, () => {
      assertClose(computeObstaclesDb([createEdge(3050, nu)]), exactDb, 0.12);
    });
  }

  for (const model of MODEL_IDS) {
    it(`lowers the level of ${model} by its row`, () => {
      const options = { model: { model } };
      const clearDbm = computeBudget([], options).rxDbm;
      assertClose(
        clearDbm - computeBudget([createEdge(3050, 1)], options).rxDbm,
        13.86,
        0.12
      );
    });
  }
});

describe('the Obstacles row', () => {
  it('is about the sum of two knife edges for trees at both ends', () => {
    const trees = [createEdge(50, 2.4), createEdge(DISTANCE_M - 50, 2.4)];
    assertClose(computeObstaclesDb(trees), 2 * 20.62, 6);
  });

  it('counts the same obstacle once', () => {
    const edge = createEdge(3050, 1);
    assert.equal(computeObstaclesDb([edge, edge]), computeObstaclesDb([edge]));
  });

  describe('behind a mountain', () => {
    const options = {
      rxHeightM: 2,
      getElevationM: (fraction) => (fraction === 0.5 ? 1000 : 500),
    };

    it('is 0 for an obstacle far below the horizon rays', () => {
      assert.equal(
        computeObstaclesDb([{ alongM: 3050, heightM: 150 }], options),
        0
      );
    });

    it('counts trees beside the receiver', () => {
      assertAtLeast(
        computeObstaclesDb([{ alongM: DISTANCE_M - 30, heightM: 20 }], options),
        20
      );
    });
  });
});

for (const [antenna, alongM] of [
  ['transmitter', 0],
  ['receiver', DISTANCE_M],
]) {
  describe(`a ${antenna} inside a footprint`, () => {
    it('is told when it is below the top', () => {
      const { warnings } = computeBudget([
        { alongM, radiusM: 10, heightM: 110 },
      ]);
      assert.deepEqual(warnings, [
        `The ${antenna} is inside an obstacle, below its top of 360.9 ft (110 m) above ground. Raise it or move it.`,
      ]);
    });

    it('loses more than a grazing edge below the top', () => {
      assertAtLeast(
        computeObstaclesDb([{ alongM, radiusM: 10, heightM: 110 }]),
        20
      );
    });

    it('has no warning and no loss 3 m above the top', () => {
      const budget = computeBudget([{ alongM, radiusM: 10, heightM: 97 }]);
      assert.deepEqual(
        [budget.warnings, findRowDb(budget, LOSS_NAMES.obstacles)],
        [[], 0]
      );
    });
  });
}

describe('any obstacles on any terrain', () => {
  const obstacleArbitrary = fc
    .record({
      alongM: fc.oneof(
        fc.integer({ min: 0, max: DISTANCE_M }),
        fc.constantFrom(0, 15, DISTANCE_M - 15, DISTANCE_M)
      ),
      radiusM: generateLogUniform({ min: 0.1, max: 2000 }),
      heightM: generateLogUniform({ min: 1, max: 1000 }),
      acrossPercent: fc.integer({ min: -95, max: 95 }),
    })
    .map((obstacle) => ({
      ...obstacle,
      acrossM: (obstacle.radiusM * obstacle.acrossPercent) / 100,
    }));
  const obstaclesArbitrary = fc.array(obstacleArbitrary, {
    minLength: 1,
    maxLength: 4,
  });
  const optionsArbitrary = fc
    .record({
      txHeightM: generateLogUniform({ min: 0.1, max: 300 }),
      rxHeightM: generateLogUniform({ min: 0.1, max: 300 }),
      freqMHz: generateLogUniform({ min: 30, max: 20_000 }),
      terrain: fc.oneof(generateTerrain(0.005), generateTerrain(0.3)),
    })
    .map(({ terrain, freqMHz, ...heights }) => ({
      ...heights,
      transmitter: { freqMHz },
      getElevationM: (fraction) =>
        computeElevationM(terrain, fraction * DISTANCE_M),
    }));

  function assertForAllCases(assertProperty) {
    fc.assert(
      fc.property(obstaclesArbitrary, optionsArbitrary, assertProperty),
      RUN
    );
  }

  it('cost the same in both directions', () => {
    assertForAllCases((obstacles, options) => {
      const rxPoint = computeDestination(
        DEMONSTRATION_SITE,
        BEARING_DEG,
        DISTANCE_M
      );
      const reverseDb = computeObstaclesDb(obstacles, {
        txHeightM: options.rxHeightM,
        rxHeightM: options.txHeightM,
        transmitter: { ...options.transmitter, ...rxPoint },
        bearingDeg: computeBearingDeg(rxPoint, DEMONSTRATION_SITE),
        getElevationM: (fraction) => options.getElevationM(1 - fraction),
      });
      assertClose(reverseDb, computeObstaclesDb(obstacles, options), 0.011);
    });
  });

  it('never give a gain', () => {
    assertForAllCases((obstacles, options) =>
      assertAtLeast(computeObstaclesDb(obstacles, options), 0)
    );
  });

  it('cost no less than the first of them alone', () => {
    assertForAllCases((obstacles, options) =>
      assertAtLeast(
        computeObstaclesDb(obstacles, options),
        computeObstaclesDb([obstacles[0]], options)
      )
    );
  });

  for (const [position, moveObstacle] of Object.entries({
    'beside the path': ({ radiusM }) => ({ acrossM: radiusM + 0.01 }),
    'behind the transmitter': ({ radiusM }) => ({ alongM: -radiusM - 0.01 }),
    'beyond the receiver': ({ radiusM }) => ({
      alongM: DISTANCE_M + radiusM + 0.01,
    }),
  })) {
    it(`change nothing ${position}`, () => {
      assertForAllCases((obstacles, options) => {
        const moved = obstacles.map((obstacle) => ({
          ...obstacle,
          ...moveObstacle(obstacle),
        }));
        assert.deepEqual(
          computeBudget(moved, options),
          computeBudget([], options)
        );
      });
    });
  }
});
