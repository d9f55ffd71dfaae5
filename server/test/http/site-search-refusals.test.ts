import { after, describe, it } from 'node:test';

import { assertError, postJson, startTestServer } from '../support/server';
import { createSearch, LA_VETA, OFF_TERRAIN } from '../support/site-search';

const server = await startTestServer();
after(server.close);

const postSearch = (request) => postJson(`${server.url}/site-search`, request);

describe('a search is refused', () => {
  const cases = [
    [
      'with 51 targets',
      createSearch(Array(51).fill(LA_VETA)),
      400,
      /length of targets must be at most 50/,
    ],
    [
      'where no target has terrain',
      createSearch([OFF_TERRAIN]),
      422,
      /Place 1 .*no terrain/,
    ],
    [
      'where every target is too far',
      createSearch([{ lat: -37, lon: 75 }]),
      422,
      /Place 1 .*too far/,
    ],
    [
      'where the disc has no terrain',
      createSearch([LA_VETA], OFF_TERRAIN),
      422,
      /Search somewhere else.*N38W106/,
    ],
    ['around a pole', createSearch([LA_VETA], { lat: 89.99 }), 422, /pole/],
    [
      "outside the model's band",
      createSearch([LA_VETA], { freqMHz: 10_000 }),
      422,
      /6,000 MHz/,
    ],
    [
      'with a talk-back power that is too low to compute',
      createSearch([
        { ...LA_VETA, talkBack: { powerDbm: -1e9, sensitivityDbm: -110 } },
      ]),
      422,
      /at least -10,000 dBm/,
    ],
    [
      'for a mast below all ground',
      createSearch([LA_VETA], { heightRef: 'AMSL' }),
      422,
      /below the ground/,
    ],
    [
      'by area, for a mast below all ground',
      createSearch([], { heightRef: 'AMSL' }),
      422,
      /below the ground/,
    ],
  ];
  for (const [name, request, status, messagePattern] of cases) {
    it(name, async () =>
      assertError(await postSearch(request), status, messagePattern)
    );
  }
});
