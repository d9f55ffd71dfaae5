import * as fc from 'fast-check';

import { readContent } from '@/features/import/data/read-content';

import { createHeight, MESTAS, readResult, SEED } from './import-helpers';

it.each([
  'Mestas, 37.5842, -105.2217',
  'Mestas,37.5842,-105.2217',
  'Mestas\t37,5842\t-105,2217',
  'Mestas: 37.5842 −105.2217',
  '- Mestas (37.5842, -105.2217)',
  '37.5842, -105.2217, Mestas',
  '"Mestas","37.5842","-105.2217"',
  'Mestas 37.5842 N 105.2217 W',
  `Mestas 37°35'03.1"N 105°13'18.1"W`,
  `Mestas, N 37° 35.052' W 105° 13.302'`,
  'Mestas; 13S DB 80425 59705',
  'Mestas 13S 480426 4159706',
  'Mestas https://www.google.com/maps/@37.5842,-105.2217,15z',
])('reads the line %s', async (line) => {
  expect((await readResult(line)).sites).toEqual([{ ...MESTAS, height: null }]);
});

it.each(['Node 5', 'W0ABC 146.52', 'DM77 camp'])(
  'keeps the numbers in the name %s out of the position',
  async (name) => {
    const { sites } = await readResult(`${name} 37.5842 -105.2217`);
    expect(sites).toMatchObject([{ ...MESTAS, name }]);
  }
);

it('lists a line without a position', async () => {
  const { skipped } = await readResult('Our nodes\nMestas 37.5842 -105.2217');
  expect(skipped).toEqual(['Row 1: It has no position.']);
});

it('says why a short link is skipped', async () => {
  const { skipped } = await readResult(
    'Mestas 37.5842 -105.2217\nBarn https://maps.app.goo.gl/AbC12'
  );
  expect(skipped[0]).toMatch(/^Row 2, “Barn”: A short link/);
});

it('asks what a length after the position is', async () => {
  expect(await readResult('Mestas, 37.5842, -105.2217, 30 ft')).toMatchObject({
    sites: [{ height: createHeight(9.144) }],
    questions: [{ id: 'heightMeaning', answer: 'antenna' }],
  });
});

it('presumes longitude first, and asks, where latitude cannot be', async () => {
  expect(await readResult('-105.2217,37.5842,"Mestas"')).toMatchObject({
    sites: [MESTAS],
    questions: [{ id: 'firstAxis', answer: 'lon' }],
  });
});

it('presumes longitude first, and asks, where latitude is in Antarctica', async () => {
  expect(await readResult('-75.16,39.95,"Roof"')).toMatchObject({
    sites: [{ position: { lat: 39.95, lon: -75.16 } }],
    questions: [{ id: 'firstAxis', answer: 'lon' }],
  });
});

it.each([
  ['11.575,48.137,"Roof"', [{ id: 'firstAxis', answer: 'lat' }]],
  ['Roof, 48.137, 11.575', []],
])(
  'asks for the order of %s only if Garmin could have written it',
  async (line, expected) => {
    expect((await readResult(line)).questions).toMatchObject(expected);
  }
);

it('keeps the decimal comma of a height in a line without other commas', async () => {
  const { sites } = await readResult(`Mestas 37°35'03"N 105°13'18"W 12,5 m`);
  expect(sites[0].height).toEqual(createHeight(12.5));
});

it('asks for the order of the axes under titles that it does not know', async () => {
  const text = 'Название;Долгота;Широта\nМосква;37,61;55,75';
  expect(await readResult(text, { firstAxis: 'lon' })).toMatchObject({
    sites: [{ position: { lat: 55.75, lon: 37.61 } }],
    questions: [{ id: 'firstAxis' }],
  });
});

it('never throws, and gives no position out of range', async () => {
  const unit = fc.constantFrom(
    ...'019 .,;-°\'"\n\tNW',
    '37.5',
    'lat',
    'lon',
    'height'
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 40 }), async (text) => {
      const { result } = (await readContent(text)).unwrapOr({});
      return (result?.sites ?? []).every(
        ({ position: { lat, lon } }) =>
          Math.abs(lat) <= 90 && Math.abs(lon) <= 180
      );
    }),
    { ...SEED, numRuns: 1000 }
  );
});
