import { readFile } from 'node:fs/promises';

import { createBundledGazetteer } from '@/features/places/data/bundled-gazetteer';

import { GAZETTEER_PATH } from '../../../dev/project-paths';

const readData = () => readFile(GAZETTEER_PATH, 'utf8');
const { searchPlaces } = createBundledGazetteer(readData);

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
  ['12 Main St, La Veta, CO 81055', 'La Veta'],
  ['Crawley RH10 1AA', 'Crawley'],
  ['80331 München', 'Munich'],
  ['Roma, Italia', 'Rome'],
])('"%s" finds %s', async (query, expected) => {
  expect(await searchNames(query)).toContain(expected);
});

test.each(['Home 37.5842, 105.2217 W', 'Tower 101'])(
  'the numbers of "%s" are no postcode',
  async (query) => {
    expect(await searchNames(query)).toEqual([]);
  }
);

test('a final "st" matches both Saint and a longer word', async () => {
  expect(await searchNames('st')).toEqual(
    expect.arrayContaining(['Saint Petersburg', 'Stockholm'])
  );
});

test.each([
  ['Ouray', 'Ouray, Colorado'],
  ['Zermatt', 'Zermatt, Valais'],
  ['Coober Pedy', 'Coober Pedy, South Australia'],
])('the small town %s is found', async (query, expected) => {
  expect((await searchLabels(query))[0]).toContain(expected);
});

test.each([
  ['München', 'Munich, Bavaria'],
  ['Muenchen', 'Munich, Bavaria'],
  ['Wien', 'Vienna, '],
  ['Roma', 'Rome, Lazio'],
  ['Praha', 'Prague, '],
  ['Cologne', 'Köln, '],
  ['Москва', 'Moscow, Moscow'],
  ['моск', 'Moscow, Moscow'],
  ['東京', 'Tokyo, '],
  ['서울', 'Seoul, '],
  ['ΑΘΗΝΑ', 'Athens, Attica'],
  ['Суздаль', 'Suzdal'],
  ['Wien, Austria', 'Vienna, '],
])('the other name %s puts %s first', async (query, expected) => {
  expect((await searchLabels(query))[0]).toContain(expected);
});

describe('ranking', () => {
  test.each([
    ['an exact match', 'a more populous prefix match', 'Bath', 'Bathinda'],
    ['an exact match', 'a more populous word match', 'Orléans', 'New Orleans'],
  ])('%s precedes %s', async (_, __, better, worse) => {
    const names = await searchNames(better);
    expect(names.find((name) => name === better || name === worse)).toBe(
      better
    );
  });

  test('a word match precedes a more populous substring match', async () => {
    const names = await searchNames('ouray');
    const isWordMatch = names.map((name) => /\bouray/i.test(name));
    expect(isWordMatch.lastIndexOf(true)).toBe(isWordMatch.indexOf(false) - 1);
  });

  test.each(['Monaco', 'Victoria', 'Salem'])(
    'a city named %s precedes a larger one that is also known by that name',
    async (name) => {
      expect((await searchNames(name))[0]).toBe(name);
    }
  );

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

describe('loading', () => {
  test('the data is not read before the first search', () => {
    const read = jest.fn(readData);
    createBundledGazetteer(read);
    expect(read).not.toHaveBeenCalled();
  });

  test('overlapping searches read the data once', async () => {
    const read = jest.fn(readData);
    const gazetteer = createBundledGazetteer(read);
    await Promise.all(['D', 'De'].map(gazetteer.searchPlaces));
    expect(read).toHaveBeenCalledTimes(1);
  });

  test('a search after a failed read reads again', async () => {
    const read = jest.fn(readData).mockRejectedValueOnce(new Error('ENOSPC'));
    const gazetteer = createBundledGazetteer(read);
    await expect(gazetteer.searchPlaces('Denver')).rejects.toThrow('ENOSPC');
    expect((await gazetteer.searchPlaces('Denver'))[0].name).toBe('Denver');
  });
});
