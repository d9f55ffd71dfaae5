import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { linksResponseSchema, MODEL_IDS } from '@ridgelink/protocol';

import { encodeHgt } from '../../fixtures/hgt';
import {
  createCoverageRequest,
  createLinkRequest,
  DEMONSTRATION_SITE,
} from '../../fixtures/requests';
import { scatterPoints } from '../../fixtures/scattered-points';
import { assertError, postJson, startTestServer } from '../support/server';
import { assertWithin, writeTerrainDirectory } from '../support/terrain';

const { transmitter, receiver, model } = createCoverageRequest();
const [NEAR_POINT, OTHER_POINT] = scatterPoints(
  DEMONSTRATION_SITE,
  20_000,
  2,
  1
);
const REQUEST = {
  transmitters: [{ transmitter, model }],
  receivers: [NEAR_POINT],
  receiver,
};

const server = await startTestServer({ WORKER_COUNT: '2' });
after(server.close);

const postLinks = (fields, target = server) =>
  postJson(`${target.url}/links`, { ...REQUEST, ...fields });

async function getResults(fields, target = server) {
  const { status, body } = await postLinks(fields, target);
  assert.equal(status, 200, body.message);
  return linksResponseSchema.parse(body).results;
}

async function getLinkBudget(request) {
  const { rxDbm, losses, warnings, successProbability } = (
    await server.postLink(request)
  ).body;
  return JSON.parse(
    JSON.stringify({ rxDbm, losses, warnings, successProbability })
  );
}

describe('a budget', () => {
  for (const modelId of MODEL_IDS) {
    it(`equals that of /link with ${modelId}, with every extension`, async () => {
      const antenna = {
        kind: 'dish',
        azimuthDeg: 40,
        downtiltDeg: 0,
        beamwidthDeg: 20,
      };
      const sender = {
        transmitter: { ...transmitter, surroundings: 'mixed' },
        model: { model: modelId },
        reliabilityPercent: 90,
      };
      const obstacles = [{ ...DEMONSTRATION_SITE, radiusM: 200, heightM: 30 }];
      const receivers = scatterPoints(DEMONSTRATION_SITE, 30_000, 4, 2).map(
        (point, index) => ({
          ...point,
          receiver: { ...receiver, altitudeM: 2 + 10 * index, antenna },
        })
      );
      const results = await getResults({
        transmitters: [sender],
        receivers,
        obstacles,
      });
      for (const [index, { lat, lon, receiver }] of receivers.entries()) {
        const link = { ...sender, receiver, obstacles, rxLat: lat, rxLon: lon };
        assert.deepEqual(results[index], await getLinkBudget(link));
      }
    });
  }

  it("is lower by its receiver's cable loss", async () => {
    const [plain, lossy] = await getResults({
      receivers: [NEAR_POINT, { ...NEAR_POINT, cableLossDb: 2.5 }],
    });
    assertWithin(plain.rxDbm - lossy.rxDbm, 2.5, 1e-6);
  });

  it('ignores an option that its model does not support', async () => {
    const transmitters = [
      { transmitter, model: { model: 'itm', clutter: 'moon' } },
    ];
    assert.deepEqual(await getResults({ transmitters }), await getResults({}));
  });
});

describe('the results', () => {
  const transmitters = [0, 10, 20].map((powerDbm) => ({
    transmitter: { ...transmitter, powerDbm },
    model,
  }));
  const receivers = scatterPoints(DEMONSTRATION_SITE, 20_000, 150, 3);

  it('go through all receivers of each transmitter in turn', async () => {
    const results = await getResults({ transmitters, receivers });
    const link = createLinkRequest(receivers[140], {
      transmitter: { powerDbm: 20 },
    });
    assert.equal(results.length, 450);
    assert.deepEqual(results[440], await getLinkBudget(link));
  });

  it('follow pairs where it is given', async () => {
    const allResults = await getResults({ transmitters, receivers });
    const results = await getResults({
      transmitters,
      receivers,
      pairs: [
        [2, 7],
        [0, 1],
      ],
    });
    assert.deepEqual(results, [allResults[307], allResults[1]]);
  });

  it('are empty for no pairs', async () => {
    assert.deepEqual(await getResults({ pairs: [] }), []);
  });
});

describe('a pair without a result', () => {
  const cases = [
    ['too-close', {}, DEMONSTRATION_SITE],
    ['too-far', {}, { lat: -37, lon: 75 }],
    ['missing-terrain', {}, { lat: 38.5, lon: -105.2 }],
    ['below-ground', { receiver: { altitudeRef: 'AMSL' } }, OTHER_POINT],
    ['below-ground', { transmitter: { heightRef: 'AMSL' } }, OTHER_POINT],
    ['other', { transmitter: { freqMHz: 30_000 } }, OTHER_POINT],
  ];
  for (const [cause, overrides, point] of cases) {
    it(`has the cause ${cause} and the message of /link for ${JSON.stringify(overrides)}, and fails no other`, async () => {
      const link = createLinkRequest(point, overrides);
      const [failure, budget] = await getResults({
        transmitters: [link, { transmitter, model }],
        receivers: [{ ...point, receiver: link.receiver }, NEAR_POINT],
        pairs: [
          [0, 0],
          [1, 1],
        ],
      });
      const { message } = (await server.postLink(link)).body;
      assert.deepEqual(failure, { cause, message });
      assert.ok(Number.isFinite(budget.rxDbm));
    });
  }
});

it('with a cache of two tiles, only the pair that crosses three fails', async (context) => {
  const tile = encodeHgt('N40W101', () => 800);
  const smallServer = await startTestServer({
    TERRAIN_CACHE_MB: '6',
    TERRAIN_DIRECTORY: writeTerrainDirectory({
      'N40W103.hgt': tile,
      'N40W102.hgt': tile,
      'N40W101.hgt': tile,
    }),
  });
  context.after(smallServer.close);
  const points = [-102.5, -101.5, -100.5].map((lon) => ({ lat: 40.5, lon }));
  const results = await getResults(
    {
      transmitters: points.map((point) => ({
        transmitter: { ...transmitter, ...point },
        model,
      })),
      receivers: points,
      pairs: [
        [0, 1],
        [1, 2],
        [0, 2],
      ],
    },
    smallServer
  );
  assert.deepEqual(
    results.map(({ cause }) => cause),
    [undefined, undefined, 'too-far']
  );
});

describe('a malformed request answers 400', () => {
  const cases = [
    [
      { receivers: Array(10_001).fill(null) },
      'The length of receivers must be at most 10,000.',
    ],
    [
      { transmitters: Array(201).fill(null) },
      'The length of transmitters must be at most 200.',
    ],
    [
      { pairs: Array(10_001).fill(null) },
      'The length of pairs must be at most 10,000.',
    ],
    [
      {
        transmitters: Array(2).fill({ transmitter, model }),
        receivers: Array(5001).fill(NEAR_POINT),
      },
      'receivers times transmitters must be at most 10000 pairs.',
    ],
    [
      { pairs: [[0, 1]] },
      'pairs.0 must hold an index into transmitters and an index into receivers.',
    ],
    [{ receivers: [null] }, 'receivers.0 must be a JSON object.'],
    [
      { receivers: [NEAR_POINT, { lat: 91 }, null] },
      'receivers.1.lat must be at most 90. receivers.1.lon is missing.',
    ],
    [
      { receiver: null },
      'receiver is needed unless each of receivers has its own.',
    ],
  ];
  for (const [fields, message] of cases) {
    it(message, async () => {
      const { status, body } = await postLinks(fields);
      assert.deepEqual([status, body], [400, { message }]);
    });
  }
});

it('a body over 4 MB answers 413', async () => {
  assertError(
    await postLinks({ padding: 'x'.repeat(4 * 1024 * 1024) }),
    413,
    /4,096 kB/
  );
});
