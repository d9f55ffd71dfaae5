import {
  coverageResponseSchema,
  linkResponseSchema,
} from '@ridgelink/protocol';
import { waitFor } from '@testing-library/react-native';

import { STAND_IN_VERSION } from '../../dev/stand-in-server/canned-response';
import { startStandInServer } from '../../dev/stand-in-server/stand-in-server';

const COVERAGE_REQUEST = {
  transmitter: {
    lat: 37.5842,
    lon: -105.2217,
    heightM: 15.24,
    heightRef: 'AGL',
    freqMHz: 450,
    powerDbm: 37,
    txGainDbi: 3,
    rangeM: 24140,
  },
  receiver: {
    altitudeM: 1.83,
    altitudeRef: 'AGL',
    rxGainDbi: 2,
    sensitivityDbm: -110,
  },
  model: { model: 'itm' },
};
const LINK_REQUEST = { ...COVERAGE_REQUEST, rxLat: 37.4544, rxLon: -105.3672 };

let server;

beforeEach(async () => {
  server = await startStandInServer();
});
afterEach(() => server.close());

function postJson(path, body, signal?) {
  return nodeFetch(server.url + path, {
    method: 'POST',
    body: JSON.stringify(body),
    signal,
  });
}

async function fetchLink() {
  const response = await postJson('/link', LINK_REQUEST);
  return linkResponseSchema.parse(await response.json());
}

async function fetchCoverage(request = COVERAGE_REQUEST) {
  const response = await postJson('/coverage', request);
  return coverageResponseSchema.parse(await response.json());
}

describe('/version', () => {
  it('returns the version', async () => {
    const response = await nodeFetch(`${server.url}/version`);

    expect(await response.json()).toMatchObject({ version: STAND_IN_VERSION });
  });

  it('lists its capabilities without the omitted ones', async () => {
    server.setBehavior({ omittedCapabilities: ['reliability'] });

    const response = await nodeFetch(`${server.url}/version`);
    const { capabilities } = await response.json();

    expect(capabilities).toContain('surroundings');
    expect(capabilities).not.toContain('reliability');
  });
});

describe('/link', () => {
  it('returns the configured rxDbm, pathClass and warnings', async () => {
    const behavior = { rxDbm: -90, pathClass: 'terrain', warnings: ['Low'] };
    server.setBehavior(behavior);

    expect(await fetchLink()).toMatchObject(behavior);
  });

  it('ignores the fields of a capability that it omits', async () => {
    server.setBehavior({ omittedCapabilities: ['reliability'] });

    const response = await postJson('/link', {
      ...LINK_REQUEST,
      receiver: { ...LINK_REQUEST.receiver, surroundings: 'mixed' },
      reliabilityPercent: 90,
    });
    const names = (await response.json()).losses.map(({ name }) => name);

    expect(names).toContain('Surroundings');
    expect(names).not.toContain('Reliability allowance');
  });

  it('returns an availability for P.530 with a climate', async () => {
    const response = await postJson('/link', {
      ...LINK_REQUEST,
      model: { model: 'p530', climate: 'temperate' },
    });
    const { availability } = linkResponseSchema.parse(await response.json());

    expect(availability.percent).toBeCloseTo(99.95);
  });

  it('returns loss rows that sum to rxDbm', async () => {
    server.setBehavior({ rxDbm: -90 });

    const { losses } = await fetchLink();

    const totalLossDb = losses.reduce((sum, row) => sum + row.db, 0);
    expect(37 + 3 + 2 - totalLossDb).toBeCloseTo(-90);
  });

  it.each([
    ['los', false],
    ['horizon', true],
    ['terrain', true],
  ])('obstructs the profile of a %s path: %s', async (pathClass, expected) => {
    server.setBehavior({ pathClass });

    const { profile } = await fetchLink();

    expect(profile.some(({ terrainM, losM }) => terrainM > losM)).toBe(
      expected
    );
  });

  it('omits fresnelM on request', async () => {
    server.setBehavior({ omitFresnel: true });

    const { profile } = await fetchLink();

    expect(profile[1]).not.toHaveProperty('fresnelM');
  });

  it('names the field of a malformed request', async () => {
    const response = await postJson('/link', COVERAGE_REQUEST);

    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain('rxLat');
  });
});

describe('/coverage', () => {
  it('returns cells on both sides of the sensitivity', async () => {
    const powersDbm = (await fetchCoverage()).gridCells.map(
      (cell) => cell.rxDbm
    );

    expect(Math.max(...powersDbm)).toBeGreaterThan(-110);
    expect(Math.min(...powersDbm)).toBeLessThan(-110);
  });

  it('returns an empty outline when rxDbm is below the sensitivity', async () => {
    server.setBehavior({ rxDbm: -120 });

    expect((await fetchCoverage()).outline.coordinates).toEqual([]);
  });

  it('wraps cell longitudes across 180°', async () => {
    const { gridCells } = await fetchCoverage({
      ...COVERAGE_REQUEST,
      transmitter: { ...COVERAGE_REQUEST.transmitter, lon: 179.99 },
    });

    expect(gridCells.some((cell) => cell.lon < 0)).toBe(true);
  });
});

describe('setBehavior', () => {
  it('answers with an error status and message', async () => {
    server.setBehavior({ error: { status: 422, message: 'No terrain' } });

    const response = await postJson('/link', LINK_REQUEST);

    expect(response.status).toBe(422);
    expect(await response.json()).toEqual({ message: 'No terrain' });
  });

  it('answers with a raw body', async () => {
    server.setBehavior({ rawBody: '<html>' });

    const response = await postJson('/link', LINK_REQUEST);

    expect(await response.text()).toBe('<html>');
  });

  it('applies a behaviour to one route only', async () => {
    server.setBehavior(
      { error: { status: 500, message: 'Down' } },
      '/coverage'
    );

    const linkResponse = await postJson('/link', LINK_REQUEST);
    const coverageResponse = await postJson('/coverage', COVERAGE_REQUEST);

    expect([linkResponse.status, coverageResponse.status]).toEqual([200, 500]);
  });
});

describe('requests', () => {
  it('records the method, path and body', async () => {
    await fetchLink();

    expect(server.requests).toEqual([
      { method: 'POST', path: '/link', body: LINK_REQUEST, isAborted: false },
    ]);
  });

  it('records that the client aborted a delayed request', async () => {
    server.setBehavior({ delayMs: 60_000 });
    const controller = new AbortController();
    postJson('/link', LINK_REQUEST, controller.signal).catch(() => undefined);
    await waitFor(() => expect(server.requests).toHaveLength(1));

    controller.abort();

    await waitFor(() => expect(server.requests[0].isAborted).toBe(true));
  });
});

it('allows a cross-origin preflight', async () => {
  const response = await nodeFetch(`${server.url}/link`, { method: 'OPTIONS' });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});
