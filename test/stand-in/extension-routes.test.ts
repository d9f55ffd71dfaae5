import {
  coverageResponseSchema,
  highPointResponseSchema,
  linkResponseSchema,
  linksResponseSchema,
  rasterResponseSchema,
  siteSearchResponseSchema,
} from '@ridgelink/protocol';

import { startStandInServer } from '../../dev/stand-in-server/stand-in-server';

const transmitter = {
  lat: 37.5,
  lon: -105.2,
  heightM: 15,
  heightRef: 'AGL',
  freqMHz: 450,
  powerDbm: 37,
  txGainDbi: 3,
  rangeM: 20_000,
};
const receiver = {
  altitudeM: 2,
  altitudeRef: 'AGL',
  rxGainDbi: 0,
  sensitivityDbm: -110,
};
const model = { model: 'itm' };
const REQUEST = { transmitter, receiver, model };
const NORTH = { lat: 37.6, lon: -105.2 };
const SOUTH = { lat: 37.4, lon: -105.2 };

let server;

beforeEach(async () => {
  server = await startStandInServer();
});
afterEach(() => server.close());

function postJson(path, body) {
  const options = { method: 'POST', body: JSON.stringify(body) };
  return nodeFetch(server.url + path, options);
}

async function fetchParsed(path, body, schema) {
  return schema.parse(await (await postJson(path, body)).json());
}

it('fills the requested bounds with a raster', async () => {
  const bounds = { south: 37.4, north: 37.5, west: -105.3, east: -105.1 };
  const body = { ...REQUEST, format: 'raster', gridSize: 10, bounds };

  const { raster } = await fetchParsed('/coverage', body, rasterResponseSchema);

  expect(raster).toMatchObject({ south: 37.4, west: -105.3, rowCount: 10 });
  expect(raster.cellSizeDeg.lon).toBeCloseTo(0.02);
});

it('ignores the format without the raster capability', async () => {
  server.setBehavior({ omittedCapabilities: ['raster'] });
  const body = { ...REQUEST, format: 'raster' };

  const response = await fetchParsed('/coverage', body, coverageResponseSchema);

  expect(response.gridCells).not.toHaveLength(0);
});

it('leaves out the cells that it reports as missing terrain', async () => {
  server.setBehavior({ hasMissingTerrain: true });

  const { gridCells, missingTerrain } = await fetchParsed(
    '/coverage',
    REQUEST,
    coverageResponseSchema
  );

  const missingLons = missingTerrain.coordinates[0][0].map(([lon]) => lon);
  expect(Math.max(...gridCells.map(({ lon }) => lon))).toBeLessThanOrEqual(
    Math.min(...missingLons)
  );
});

it('gives each pair a budget or a cause', async () => {
  server.setBehavior({
    computeRxDbm: ({ rxLat }) => (rxLat === NORTH.lat ? -95 : null),
  });
  const body = {
    transmitters: [{ transmitter, model }],
    receivers: [NORTH, SOUTH],
    receiver,
  };

  const { results } = await fetchParsed('/links', body, linksResponseSchema);

  expect(results).toMatchObject([{ rxDbm: -95 }, { cause: 'missing-terrain' }]);
});

it('finds five candidates with the margin of its link', async () => {
  server.setBehavior({ rxDbm: -95 });

  const { candidates } = await fetchParsed(
    '/site-search',
    { ...REQUEST, targets: [NORTH, SOUTH] },
    siteSearchResponseSchema
  );

  expect(candidates).toHaveLength(5);
  expect(candidates[0]).toMatchObject({ marginDb: 15, marginsDb: [15, 15] });
});

it('finds a high point with the configured gain', async () => {
  server.setBehavior({ heightGainM: 12 });

  const { groundElevationM, startElevationM } = await fetchParsed(
    '/high-point',
    { ...NORTH, radiusM: 500 },
    highPointResponseSchema
  );

  expect(groundElevationM - startElevationM).toBe(12);
});

it.each(['/links', '/site-search', '/high-point'])(
  'has no %s without its capability',
  async (path) => {
    server.setBehavior({ capabilities: [] });

    expect((await postJson(path, {})).status).toBe(404);
  }
);

describe('a link through a tall obstacle', () => {
  const body = {
    ...REQUEST,
    rxLat: NORTH.lat,
    rxLon: NORTH.lon,
    obstacles: [{ lat: 37.55, lon: -105.2, radiusM: 5, heightM: 500 }],
  };

  it('holds the obstacle in its profile, and is blocked', async () => {
    const link = await fetchParsed('/link', body, linkResponseSchema);

    expect(link.profile.map(({ obstacleM }) => obstacleM)).toContain(500);
    expect(link.pathClass).toBe('terrain');
  });

  it('is clear without the obstacles capability', async () => {
    server.setBehavior({ omittedCapabilities: ['obstacles'] });

    const link = await fetchParsed('/link', body, linkResponseSchema);

    expect(link.pathClass).toBe('los');
  });
});
