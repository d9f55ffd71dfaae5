import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import {
  computeDestination,
  computeDistanceM,
  getCellCenter,
  siteSearchResponseSchema,
} from '@ridgelink/protocol';

import {
  listTerrainSamples,
  rankPositions,
} from '../../fixtures/exhaustive-search';
import {
  createCoverageRequest,
  createLinkRequest,
  DEMONSTRATION_SITE,
} from '../../fixtures/requests';
import { scatterPoints } from '../../fixtures/scattered-points';
import { postJson, startTestServer } from '../support/server';
import {
  CENTER,
  createSearch,
  FORT_GARLAND,
  LA_VETA,
  OFF_TERRAIN,
} from '../support/site-search';
import { assertWithin } from '../support/terrain';

const server = await startTestServer({
  WORKER_COUNT: '2',
  COVERAGE_GRID_SIZE: '64',
});
after(server.close);

const postSearch = (request) => postJson(`${server.url}/site-search`, request);
const getBody = async (route, request) =>
  (await postJson(server.url + route, request)).body;

async function getResult(request) {
  const { status, body } = await postSearch(request);
  assert.equal(status, 200, body.message);
  return siteSearchResponseSchema.parse(body);
}

function getLink(from, to, { transmitter, receiver } = {}) {
  const overrides = {
    transmitter: { ...transmitter, lat: from.lat, lon: from.lon },
    receiver,
    model: { model: 'p1812' },
  };
  return getBody('/link', createLinkRequest(to, overrides));
}

function listPairs(items) {
  return items.flatMap((item, index) =>
    items.slice(0, index).map((earlier) => [earlier, item])
  );
}

describe('a search between two towns', async () => {
  const targets = [LA_VETA, FORT_GARLAND];
  const request = createSearch(targets);
  const { candidates, raster } = await getResult(request);

  it('has at least five candidates, all in the disc', () => {
    assert.ok(candidates.length >= 5);
    assert.ok(
      candidates.every(
        (candidate) => computeDistanceM(CENTER, candidate) <= 12_000
      )
    );
  });

  it('gives each the margins and the ground of its links', async () => {
    for (const candidate of candidates) {
      const links = await Promise.all(
        targets.map((target) => getLink(candidate, target))
      );
      assert.deepEqual(
        candidate.marginsDb,
        links.map(({ marginDb }) => marginDb)
      );
      assertWithin(
        candidate.groundElevationM,
        links[0].profile[0].terrainM,
        0.006
      );
    }
  });

  it('ranks them by their worst margin', () => {
    const worstDb = candidates.map(({ marginsDb }) => Math.min(...marginsDb));
    assert.deepEqual(
      candidates.map(({ marginDb }) => marginDb),
      worstDb.toSorted((a, b) => b - a)
    );
  });

  it('puts them on distinct hills', async () => {
    for (const [a, b] of listPairs(candidates)) {
      const { distanceM, profile } = await getLink(a, b);
      const saddleM = Math.min(...profile.map(({ terrainM }) => terrainM));
      const depthM = Math.min(a.groundElevationM, b.groundElevationM) - saddleM;
      assert.ok(distanceM >= 1000 && (depthM >= 10 || distanceM > 5000));
    }
  });

  it('maps the worst margin from each cell, within 3 dB in the median', async () => {
    const cells = raster.rxDbm
      .map((rxDbm, index) => ({ ...getCellCenter(raster, index), rxDbm }))
      .filter(({ rxDbm }, index) => rxDbm !== null && index % 199 === 0);
    const errorsDb = (await rankPositions(getBody, request, cells))
      .map(({ rxDbm, marginsDb }) =>
        Math.abs(rxDbm + 110 - Math.min(...marginsDb))
      )
      .sort((a, b) => a - b);
    assert.ok(errorsDb[errorsDb.length >> 1] < 3, errorsDb.join());
  });
});

describe('the first candidate is within 1 dB of an exhaustive search', () => {
  const centers = scatterPoints(DEMONSTRATION_SITE, 20_000, 4, 7);
  // The search scores every sample of the smaller disc, and climbs in the larger.
  const cases = [
    ['p1812', 2600],
    ['itm', 2600],
    ['deygout', 2600],
    ['hata', 1400],
  ];
  for (const [index, [model, rangeM]] of cases.entries()) {
    it(`with ${model}, within ${rangeM} m`, async () => {
      const center = centers[index];
      const targets = scatterPoints(center, 12_000, 2 + (index % 2), index);
      const request = createSearch(targets, { ...center, rangeM }, model);
      const [first] = (await getResult(request)).candidates;
      const [best] = await rankPositions(
        getBody,
        request,
        listTerrainSamples(center, rangeM)
      );
      assert.equal(
        targets.length - first.unreachedTargetIndices.length,
        best.reachedCount
      );
      assert.ok(
        first.marginDb >= best.marginDb - 1,
        `${first.marginDb} against ${best.marginDb}`
      );
    });
  }
});

describe('a target', () => {
  it('has its own receiver and cable loss', async () => {
    const receiver = {
      ...createCoverageRequest().receiver,
      altitudeM: 30,
      rxGainDbi: 6,
    };
    const [first] = (
      await getResult(createSearch([{ ...LA_VETA, receiver, cableLossDb: 2 }]))
    ).candidates;
    const link = await getLink(first, LA_VETA, {
      receiver,
      transmitter: { powerDbm: 35 },
    });
    assert.equal(first.marginDb, link.marginDb);
  });

  it('sets the margin by its talk-back where that is weaker', async () => {
    const talkBack = { powerDbm: 25, sensitivityDbm: -115 };
    const [first] = (
      await getResult(createSearch([LA_VETA, { ...FORT_GARLAND, talkBack }]))
    ).candidates;
    const link = await getLink(FORT_GARLAND, first, {
      transmitter: { heightM: 1.83, powerDbm: 25, txGainDbi: 0 },
      receiver: { altitudeM: 15.24, rxGainDbi: 3, sensitivityDbm: -115 },
    });
    assert.deepEqual(first.talkBackMarginsDb, [null, link.marginDb]);
    assert.deepEqual(
      [first.marginDb, first.limit],
      [link.marginDb, { targetIndex: 1, direction: 'talk-back' }]
    );
  });

  const deafTarget = { ...FORT_GARLAND, cableLossDb: 150 };

  it('that nothing reaches is left out of a partial answer', async () => {
    const [first] = (await getResult(createSearch([deafTarget, LA_VETA])))
      .candidates;
    assert.deepEqual(first.unreachedTargetIndices, [0]);
    assert.equal(first.marginDb, first.marginsDb[1]);
  });

  it('is not needed if another of its group is reached', async () => {
    const targets = [deafTarget, LA_VETA].map((target) => ({
      ...target,
      group: 'mesh',
    }));
    const { candidates, outline } = await getResult(createSearch(targets));
    assert.deepEqual(candidates[0].unreachedTargetIndices, []);
    assert.ok(outline.coordinates.length > 0);
  });

  it('without terrain is left out, with a warning', async () => {
    const { candidates, warnings } = await getResult(
      createSearch([LA_VETA, OFF_TERRAIN])
    );
    assert.equal(candidates[0].marginsDb[1], null);
    assert.match(warnings.join(), /Place 2 cannot be reached.*no terrain/);
  });
});

it('a search at sea has five candidates, although it has no hills', async () => {
  const sea = { lat: -45, lon: 179.99 };
  const { candidates } = await getResult(
    createSearch([{ lat: -45, lon: -179.9 }], { ...sea, rangeM: 3000 }, 'basic')
  );
  assert.ok(candidates.length >= 5);
  assert.ok(
    listPairs(candidates).every(([a, b]) => computeDistanceM(a, b) >= 1000)
  );
});

it('a spike is dropped: here, the line through a narrow gap between two towers', async () => {
  const target = { lat: -45, lon: -125 };
  const gap = computeDestination(target, 0, 3000);
  const center = computeDestination(target, 0, 4000);
  const obstacles = [90, 270].map((bearingDeg) => ({
    ...computeDestination(gap, bearingDeg, 402),
    radiusM: 400,
    heightM: 100,
  }));
  const request = {
    ...createSearch([target], {
      ...center,
      rangeM: 300,
      freqMHz: 5800,
      heightM: 30,
    }),
    obstacles,
  };
  const { candidates } = await getResult(request);
  const throughGap = await getBody('/link', {
    ...request,
    rxLat: target.lat,
    rxLon: target.lon,
  });
  assert.ok(throughGap.marginDb > candidates[0].marginDb + 10);
  assert.ok(candidates.every(({ lon }) => lon !== target.lon));
});

describe('a search without targets', async () => {
  const transmitter = { rangeM: 6000, powerDbm: 10 };
  const { candidates } = await getResult({
    ...createSearch([], transmitter),
    coverageRangeM: 10_000,
  });

  async function measureAreaM2({ lat, lon }) {
    const { gridCells } = await getBody(
      '/coverage',
      createSearch([], { ...transmitter, lat, lon, rangeM: 10_000 })
    );
    const coveredCount = gridCells.filter(({ rxDbm }) => rxDbm >= -110).length;
    return (Math.PI * 10_000 ** 2 * coveredCount) / gridCells.length;
  }

  it('ranks at least five candidates by area', () => {
    const areasM2 = candidates.map(({ coveredAreaM2 }) => coveredAreaM2);
    assert.ok(areasM2.length >= 5);
    assert.deepEqual(
      areasM2,
      areasM2.toSorted((a, b) => b - a)
    );
  });

  it('gives the area of a sweep from the candidate, within 3 %', async () => {
    assertWithin(
      candidates[0].coveredAreaM2 / (await measureAreaM2(candidates[0])),
      1,
      0.03
    );
  });

  it('covers more than 20 guesses', async () => {
    for (const guess of scatterPoints(CENTER, 6000, 20, 1)) {
      assert.ok(candidates[0].coveredAreaM2 > (await measureAreaM2(guess)));
    }
  });
});
