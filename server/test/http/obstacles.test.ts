import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import {
  computeBearingDeg,
  computeDestination,
  getCellCenter,
  linkResponseSchema,
  MAX_OBSTACLE_COUNT,
} from '@ridgelink/protocol';

import {
  createCoverageRequest,
  createLinkRequest,
} from '../../fixtures/requests';
import { assertError, postJson, startTestServer } from '../support/server';
import { assertWithin } from '../support/terrain';

const OPEN_SEA = { lat: 0, lon: -125 };
const RX_POINT = computeDestination(OPEN_SEA, 90, 5000);
const OVERRIDES = {
  transmitter: { ...OPEN_SEA, rangeM: 5000 },
  receiver: { altitudeM: 15 },
};

/** 2 m wide, where the samples are 90 m apart. */
const TOWER = {
  ...computeDestination(OPEN_SEA, 90, 1030),
  radiusM: 1,
  heightM: 40,
};

const server = await startTestServer();
after(server.close);

function postLink(obstacles) {
  return server.postLink({
    ...createLinkRequest(RX_POINT, OVERRIDES),
    obstacles,
  });
}

describe('a link through a narrow obstacle', async () => {
  const { body: link } = await postLink([TOWER]);

  it('has obstacleM at both edges of the footprint, and nowhere else', () => {
    const samples = link.profile.filter(({ obstacleM }) => obstacleM);
    assert.deepEqual(
      samples.map(({ dM, obstacleM }) => [Math.round(dM), obstacleM]),
      [
        [1029, 40],
        [1031, 40],
      ]
    );
  });

  it('has a profile that a client accepts', () => {
    assert.ok(linkResponseSchema.safeParse(link).success);
  });

  it('is blocked', () => {
    assert.equal(link.pathClass, 'terrain');
  });

  it('is first obstructed at the near wall', () => {
    assertWithin(link.firstObstructionM, 1029, 0.002);
  });

  it('has the same budget through /links', async () => {
    const { transmitter, receiver, model } = createCoverageRequest(OVERRIDES);
    const { body } = await postJson(`${server.url}/links`, {
      transmitters: [{ transmitter, model }],
      receivers: [RX_POINT],
      receiver,
      obstacles: [TOWER],
    });
    assert.deepEqual(body.results[0].losses, link.losses);
  });
});

describe('a link', () => {
  it('is the same without an obstacle that is off its path', async () => {
    const beside = { ...TOWER, ...computeDestination(TOWER, 0, 1.1) };
    assert.deepEqual(
      (await postLink([beside])).body,
      (await postLink(undefined)).body
    );
  });

  it('takes the most obstacles that the protocol allows', async () => {
    const { status } = await postLink(Array(MAX_OBSTACLE_COUNT).fill(TOWER));
    assert.equal(status, 200);
  });

  it('refuses one more, and names the limit', async () => {
    assertError(
      await postLink(Array(MAX_OBSTACLE_COUNT + 1).fill(TOWER)),
      400,
      /obstacles .*at most 500/
    );
  });

  it('refuses a negative height, and names the obstacle', async () => {
    assertError(
      await postLink([TOWER, { ...TOWER, heightM: -1 }]),
      400,
      /obstacles\.1\.heightM must be at least 0/
    );
  });
});

describe('a sweep with a building 20 m wide, 30 m east of the transmitter', async () => {
  async function getSweep(obstacles) {
    const { body } = await server.postCoverage({
      ...createCoverageRequest(OVERRIDES),
      format: 'raster',
      gridSize: 32,
      obstacles,
    });
    return body;
  }
  const plain = await getSweep(undefined);
  const shadowed = await getSweep([
    { ...computeDestination(OPEN_SEA, 90, 30), radiusM: 10, heightM: 40 },
  ]);

  /** The extra loss of each cell whose bearing is from `minAngleDeg` to `maxAngleDeg` off east. */
  function listExtraLossesDb(minAngleDeg, maxAngleDeg) {
    return plain.raster.rxDbm.flatMap((plainDbm, cellIndex) => {
      const angleDeg = Math.abs(
        computeBearingDeg(OPEN_SEA, getCellCenter(plain.raster, cellIndex)) - 90
      );
      const isSelected =
        plainDbm !== null && angleDeg >= minAngleDeg && angleDeg <= maxAngleDeg;
      return isSelected ? [plainDbm - shadowed.raster.rxDbm[cellIndex]] : [];
    });
  }

  // The footprint spans asin(10/30), or 19.5°, on either side of east.
  it('loses at least 20 dB in every cell behind it', () => {
    const lossesDb = listExtraLossesDb(0, 17);
    assert.deepEqual(new Set(lossesDb.map((db) => db >= 20)), new Set([true]));
  });

  it('is unchanged in every other cell', () => {
    assert.deepEqual(new Set(listExtraLossesDb(22, 360)), new Set([0]));
  });
});
