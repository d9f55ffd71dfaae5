import { createBundledGazetteer } from '@/features/places/data/bundled-gazetteer';

const { searchPlaces } = createBundledGazetteer();

async function searchLabels(query) {
  const places = await searchPlaces(query);
  return places.map(({ name, region }) => `${name}, ${region}`);
}

async function searchNames(query) {
  return (await searchPlaces(query)).map(({ name }) => name);
}

test('a place has its name, region and position', async () => {
  const [place] = await searchPlaces('Denver');
  expect(place).toMatchObject({
    name: 'Denver',
    region: 'Colorado, United States',
    position: {
      lat: expect.closeTo(39.739, 2),
      lon: expect.closeTo(-104.985, 2),
    },
  });
});

test('the small towns of the sample terrain are included', async () => {
  expect(await searchLabels('la veta')).toContain(
    'La Veta, Colorado, United States'
  );
});

test.each([
  ['  DENVER ', 'Denver'],
  ['sao paulo', 'São Paulo'],
  ['Sa\u0303o Paulo', 'São Paulo'],
  ['tromso', 'Tromsø'],
  ['Tromsø', 'Tromsø'],
  ['lodz', 'Łódź'],
  ['Gießen', 'Gießen'],
  ['giessen', 'Gießen'],
  ['diyarbakir', 'Diyarbakır'],
  ['İSTANBUL', 'Istanbul'],
  ['winston salem', 'Winston-Salem'],
  ['coeur d’alene', "Coeur d'Alene"],
  ['St. Louis', 'St. Louis'],
  ['Saint Louis', 'St. Louis'],
  ['st paul', 'Saint Paul'],
  ['ft collins', 'Fort Collins'],
])('"%s" finds %s', async (query, expected) => {
  expect(await searchNames(query)).toContain(expected);
});

test('a final "st" matches both Saint and a longer word', async () => {
  expect(await searchNames('st')).toEqual(
    expect.arrayContaining(['Saint Petersburg', 'Stockholm'])
  );
});

describe('ranking', () => {
  test.each([
    ['an exact match', 'a more populous prefix match', 'Bath', 'Bathinda'],
    ['a prefix match', 'a more populous word match', 'Orléans', 'New Orleans'],
  ])('%s precedes %s', async (_, __, better, worse) => {
    const names = await searchNames(better.slice(0, 6));
    expect(names.filter((name) => name === better || name === worse)).toEqual([
      better,
      worse,
    ]);
  });

  test('a word match precedes a more populous substring match', async () => {
    const names = await searchNames('laval');
    const isWordMatch = names.map((name) => /\blaval/i.test(name));
    expect(isWordMatch.lastIndexOf(true)).toBe(isWordMatch.indexOf(false) - 1);
  });

  test('a substring matches', async () => {
    expect(await searchNames('buquerq')).toContain('Albuquerque');
  });

  test('equal matches are ordered by population', async () => {
    const labels = await searchLabels('Portland');
    expect(labels.slice(0, 2)).toEqual([
      'Portland, Oregon, United States',
      'Portland, Maine, United States',
    ]);
  });

  test('there are at most eight results, each once', async () => {
    const places = await searchPlaces('san');
    expect(places.map(({ id }) => id)).toHaveLength(8);
    expect(new Set(places.map(({ id }) => id)).size).toBe(8);
  });
});

test.each([
  ['Denver, CO', 'Denver, Colorado'],
  ['Denver, Colorado, USA', 'Denver, Colorado'],
  ['Paris France', 'Paris, Île-de-France'],
  ['Paris TX', 'Paris, Texas'],
  ['portland, maine', 'Portland, Maine'],
  ['portland, mai', 'Portland, Maine'],
  ['Jackson, MI', 'Jackson, Michigan'],
  ['London, ON', 'London, Ontario'],
  ['Cambridge UK', 'Cambridge, England'],
  ['Washington, D.C.', 'Washington, District of Columbia'],
  ['New York, NY', 'New York City, New York'],
  ['St. Louis, MO', 'St. Louis, Missouri'],
  ['Frankfurt Germany', 'Frankfurt am Main, Hesse'],
])('"%s" puts %s first', async (query, expected) => {
  const [label] = await searchLabels(query);
  expect(label).toContain(expected);
});

test.each(['', '  ', '.*', 'qqqzzz', 'Denver, France', 'a '.repeat(5000)])(
  'query %# has no results',
  async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  }
);

test('the data loads on the first search', async () => {
  const dataPath = '@/features/places/data/gazetteer.generated.json';
  const loadData = jest.fn(() => jest.requireActual(dataPath));
  jest.resetModules();
  jest.doMock(dataPath, loadData);
  const gazetteer = jest
    .requireActual('@/features/places/data/bundled-gazetteer')
    .createBundledGazetteer();
  const loadCountBeforeSearch = loadData.mock.calls.length;

  await gazetteer.searchPlaces('Denver');

  expect([loadCountBeforeSearch, loadData.mock.calls.length]).toEqual([0, 1]);
});
