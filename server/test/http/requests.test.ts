import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import * as fc from 'fast-check';

import {
  createCoverageRequest,
  createLinkRequest,
} from '../../fixtures/requests';
import { assertError, postJson, startTestServer } from '../support/server';

const RX_POINT = { lat: 37.4544, lon: -105.3672 };

const server = await startTestServer();
after(server.close);

describe('the server', () => {
  it('reports its version', async () => {
    const { version } = await (await fetch(`${server.url}/version`)).json();
    assert.match(version, /^\d+\.\d+\.\d+$/);
  });

  it("answers a browser's preflight request", async () => {
    const { headers } = await fetch(`${server.url}/link`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8081',
        'access-control-request-method': 'POST',
      },
    });
    assert.equal(headers.get('access-control-allow-origin'), '*');
  });

  it('ignores unknown fields', async () => {
    const request = {
      ...createLinkRequest(RX_POINT, { transmitter: { tilt: 2 } }),
      client: 'x',
    };
    assert.equal((await server.postLink(request)).status, 200);
  });

  it('answers an unknown route with a message', async () => {
    assertError(
      await postJson(`${server.url}/v2/link`, {}),
      404,
      /server address/
    );
  });

  it('answers a body over 128 kB with 413', async () => {
    const request = {
      ...createCoverageRequest(),
      padding: 'x'.repeat(131_072),
    };
    assertError(await server.postCoverage(request), 413, /128 kB/);
  });

  it('logs no coordinates or tile names', async () => {
    await server.postCoverage(createCoverageRequest());
    await server.postLink(createLinkRequest({ lat: 39.4544, lon: -105.3672 }));
    await server.postLink('{"rxLat": 37.4544,');
    await fetch(`${server.url}/link?lat=37.4544`);
    assert.match(server.logLines.join(''), /"route":"\/coverage"/);
    assert.doesNotMatch(
      server.logLines.join(''),
      /3[79]\.\d|105\.\d|N3\dW10\d/
    );
  });
});

describe('a malformed request answers 400', () => {
  const cases = [
    [
      { transmitter: { freqMHz: undefined } },
      'transmitter.freqMHz is missing.',
    ],
    [
      { transmitter: { lat: '37.5' } },
      'transmitter.lat must be a JSON number.',
    ],
    [
      { transmitter: { powerDbm: 101 } },
      'transmitter.powerDbm must be at most 100.',
    ],
    [
      { transmitter: { rangeM: 400_000 } },
      'transmitter.rangeM must be at most 200 mi (321.87 km).',
    ],
    [
      { receiver: { altitudeM: 40_000 } },
      'receiver.altitudeM must be at most 100,000 ft (30,480 m).',
    ],
    [
      { receiver: { rxGainDbi: -21 } },
      'receiver.rxGainDbi must be at least -20.',
    ],
    [
      { model: { polarization: 'X' } },
      'model.polarization must be one of V, H.',
    ],
    [
      { transmitter: { antenna: { kind: 'yagi' } } },
      'transmitter.antenna.kind must be one of omni, sector, dish, table.',
    ],
    [
      { model: { model: 'p530', climate: 'arctic' } },
      'model.climate must be one of mountain, temperate, warm-coast, humid-coast, desert-coast.',
    ],
    [
      { model: { model: 'p530', climate: { geoclimaticFactor: 1e-5 } } },
      'model.climate.refractivityIncreaseN is missing.',
    ],
  ];
  for (const [overrides, message] of cases) {
    it(message, async () => {
      const { status, body } = await server.postCoverage(
        createCoverageRequest(overrides)
      );
      assert.deepEqual([status, body], [400, { message }]);
    });
  }

  it('for a link without a receiver position', async () => {
    assertError(
      await server.postLink(createCoverageRequest()),
      400,
      /rxLat is missing/
    );
  });

  it('for invalid JSON', async () => {
    assertError(await server.postLink('{'), 400, /valid JSON/);
  });

  for (const contentType of [
    'application/x-www-form-urlencoded',
    'text/plain',
  ]) {
    it(`for valid JSON sent as ${contentType}`, async () => {
      const headers = { 'content-type': contentType };
      assertError(
        await server.postLink(createLinkRequest(RX_POINT), { headers }),
        400,
        /application\/json/
      );
    });
  }

  it('for an invalid percent-encoding in the URL', async () => {
    assertError(
      await postJson(`${server.url}/%zz/link`, {}),
      400,
      /URL is not valid/
    );
  });

  it('for any JSON value as transmitter, receiver or model', async () => {
    const parts = fc.constantFrom('transmitter', 'receiver', 'model');
    await fc.assert(
      fc.asyncProperty(
        parts,
        fc.jsonValue({ maxDepth: 2 }),
        async (part, value) => {
          const request = { ...createCoverageRequest(), [part]: value };
          assertError(
            await server.postCoverage(request),
            400,
            new RegExp(part)
          );
        }
      ),
      { seed: 1, numRuns: 50 }
    );
  });
});
