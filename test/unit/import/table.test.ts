import * as fc from 'fast-check';
import Papa from 'papaparse';

import {
  createHeight,
  MESTAS,
  readRefusal,
  readResult,
  SEED,
} from './import-helpers';

const HEADER = 'name,lat,lon';
const ROW = 'Mestas,37.5842,-105.2217';

describe('a table as people save it', () => {
  it.each([
    ['semicolons and decimal commas', 'Name;Lat;Lon\nMestas;37,5842;-105,2217'],
    ['tabs', 'NAME\tLATITUDE\tLONGITUDE\nMestas\t37.5842\t-105.2217'],
    [
      'a Markdown table',
      '| Site | Lat | Lng |\n|---|---|---|\n| Mestas | 37.5842 | -105.2217 |',
    ],
    ['another column order', 'lon,notes,lat,site\n-105.2217,x,37.5842,Mestas'],
    [
      'a title and notes',
      `Site positions\nLocation,Colorado\n\n${HEADER}\n${ROW}`,
    ],
    ['empty rows', `${HEADER}\n\n  \n${ROW}\n,,\n`],
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['a code fence', `\`\`\`csv\n${HEADER}\n${ROW}\n\`\`\``],
    [
      'spaces before quotes',
      'note, name, lat, lon\nx, "Mestas", "37,5842", "-105,2217"',
    ],
    ['a row of units', `${HEADER}\n,deg,deg\n${ROW}`],
    ['a note past the last column', `${HEADER}\n${ROW},steep, but open`],
    ['NUL padding', `${HEADER}\nMestas\0,37.5842\0\0,-105.2217`],
    ['an accountant’s negative', `${HEADER}\nMestas,37.5842,(105.2217)`],
    ['a typographic minus', `${HEADER}\nMestas,37.5842,−105.2217`],
    ['minutes and seconds', `${HEADER}\nMestas,37°35'03.1"N,105°13'18.1"W`],
    [
      'a hemisphere in the title',
      'name,Lat (°N),Lon (°W)\nMestas,37.5842,105.2217',
    ],
    ['hemisphere columns', 'name,lat,N/S,lon,E/W\nMestas,37.5842,N,105.2217,W'],
    [
      'a column for each part of an angle',
      'name,lat_degrees,lat_minutes,lat_seconds,lat_direction,long_degrees,long_minutes,long_seconds,long_direction\nMestas,37,35,3.1,N,105,13,18.1,W',
    ],
    ['X and Y', 'X,Y,name\n-105.2217,37.5842,Mestas'],
    [
      'both coordinates in one column',
      'name,coordinates\nMestas,"37.5842, -105.2217"',
    ],
    ['one column, longitude first', 'name;lon/lat\nMestas;-105,2217 37,5842'],
    ['well-known text', 'WKT,name\n"POINT (-105.2217 37.5842)",Mestas'],
    [
      'a column of map links',
      'name\tlink\nMestas\thttps://maps.google.com/?q=37.5842,-105.2217',
    ],
    ['UTM columns', 'name,zone,easting,northing\nMestas,13N,480426,4159706'],
    ['an MGRS column', 'name,MGRS\nMestas,13S DB 80425 59705'],
    [
      'Meshtastic’s titles',
      'ID,Long Name,Short Name,Latitude,Longitude\n!a1,Mestas,MST,37.5842,-105.2217',
    ],
    [
      'the table that Meshtastic’s command line draws',
      '╒═══╤═══╕\n│ N │ User │ Latitude │ Longitude │\n╞═══╪═══╡\n│ 1 │ Mestas │ 37.5842° │ -105.2217° │\n╘═══╧═══╛',
    ],
    [
      'a list of summits',
      'RegionName,SummitName,AltM,Longitude,Latitude\nSangre,Mestas,3526,-105.2217,37.5842',
    ],
  ])('reads %s', async (_, text) => {
    expect(await readResult(text)).toEqual({
      sites: [{ ...MESTAS, height: null }],
      routes: [],
      skipped: [],
      questions: [],
    });
  });

  it('reads the same sites with any separator, column order and decimal separator', async () => {
    const site = fc.record({
      name: fc.stringMatching(/^[A-Zé東][a-z",;|' ]{0,8}[a-z]$/),
      lat: fc.integer({ min: 1, max: 9_000_000 }).map((value) => value / 1e5),
      lon: fc.integer({ min: -18e6, max: 18e6 }).map((value) => value / 1e5),
      height_m: fc.integer({ min: 0, max: 2999 }).map((value) => value / 10),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(site, { minLength: 1, maxLength: 8 }),
        fc.shuffledSubarray(['name', 'lat', 'lon', 'height_m'], {
          minLength: 4,
        }),
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('.', ','),
        async (rows, fields, delimiter, decimalSeparator) => {
          const data = rows.map((row) =>
            fields.map((field) =>
              String(row[field]).replace('.', decimalSeparator)
            )
          );
          const text = Papa.unparse({ fields, data }, { delimiter });
          expect((await readResult(text)).sites).toEqual(
            rows.map(({ name, lat, lon, height_m: heightM }) => ({
              name: name.replace(/ +/g, ' '),
              position: { lat, lon },
              height: createHeight(heightM),
            }))
          );
        }
      ),
      { ...SEED, numRuns: 300 }
    );
  });

  it('reads quoted rows across the chunks of a long table', async () => {
    const names = Array.from(
      { length: 1900 },
      (_, index) => `Site, "${index}"`
    );
    const data = names.map((name) => [name, 37.5, -105.2, 'a\nlong note']);
    const text = Papa.unparse({ fields: ['name', 'lat', 'lon', 'note'], data });
    expect((await readResult(text)).sites.map(({ name }) => name)).toEqual(
      names
    );
  });
});

describe('a file of several tables', () => {
  it('reads each by its own header', async () => {
    const { sites, skipped } = await readResult(
      `${HEADER}\n${ROW}\n\nid,lon,lat,name\n1,11.5,48.1,Barn`
    );
    expect(sites[1]).toMatchObject({
      name: 'Barn',
      position: { lat: 48.1, lon: 11.5 },
    });
    expect(skipped).toEqual([]);
  });

  it('keeps the heights below a repeated header', async () => {
    const header = `${HEADER},antenna`;
    const { sites } = await readResult(
      `${header}\n${ROW},9 m\n${header}\nBarn,48.1,11.5,3 m`
    );
    expect(sites[1].height).toEqual(createHeight(3));
  });

  it('takes no header from a row with placeholders', async () => {
    const { sites } = await readResult(`${HEADER}\nBarn,x,y\n${ROW}`);
    expect(sites).toMatchObject([MESTAS]);
  });
});

it('makes no site of a spreadsheet’s total', async () => {
  const { skipped } = await readResult(
    `${HEADER}\nA,1.5,36\nB,1.6,37\nTotal,3.1,73`
  );
  expect(skipped).toEqual(['Row 4, “Total”: It sums up other rows.']);
});

it('takes no named site for a total', async () => {
  const { sites } = await readResult(`signal,${HEADER}\nAverage,${ROW}`);
  expect(sites).toMatchObject([MESTAS]);
});

it('takes no list of sites for one of links', async () => {
  const { sites } = await readResult(
    `${HEADER},Link 1,Link 2\n${ROW},AP01,AP02`
  );
  expect(sites).toMatchObject([MESTAS]);
});

describe('a list of links', () => {
  it.each([
    'Site A,Lat A,Lon A,Height A (m),Site B,Lat B,Lon B,Height B (m)',
    'tx_name,tx_lat,tx_lon,tx_height_m,rx_name,rx_lat,rx_lon,rx_height_m',
    'Name1,Lat1,Lon1,Height1 m,Name2,Lat2,Lon2,Height2 m',
    'A site,A lat,A lon,A height m,Z site,Z lat,Z lon,Z height m',
    'From,From lat,From lon,From height m,To,To lat,To lon,To height m',
  ])('gives each end once under %s', async (titles) => {
    const { sites } = await readResult(
      `${titles}\n${ROW},9,Barn,37.5,-105,3\n${ROW},9,Mill,37.4,-105,4`
    );
    expect(sites).toMatchObject([
      { ...MESTAS, height: createHeight(9) },
      { name: 'Barn', position: { lat: 37.5 }, height: createHeight(3) },
      { name: 'Mill', position: { lat: 37.4 }, height: createHeight(4) },
    ]);
  });

  it('gives both ends a height whose title names neither', async () => {
    const { sites } = await readResult(
      `A,Lat A,Lon A,B,Lat B,Lon B,Antenna (m)\n${ROW},Barn,37.5,-105,9`
    );
    expect(sites.map(({ height }) => height)).toEqual([
      createHeight(9),
      createHeight(9),
    ]);
  });

  it('gives an end once for each of its heights', async () => {
    const rows = ['9', '12', '', '9'].map(
      (height) => `${ROW},${height},Barn,37.5,-105`
    );
    const { sites } = await readResult(
      ['A,Lat A,Lon A,Height A (m),B,Lat B,Lon B', ...rows].join('\n')
    );
    expect(sites).toMatchObject([
      { ...MESTAS, height: createHeight(9) },
      { name: 'Barn' },
      { ...MESTAS, height: createHeight(12) },
    ]);
  });

  it('gives the sender and the route of a Meshtastic range test', async () => {
    const rows = Array.from(
      { length: 50 },
      (_, index) => `${ROW},37.${100 + index},-105`
    );
    const titles = 'sender name,sender lat,sender long,rx lat,rx long';
    expect(await readResult([titles, ...rows].join('\n'))).toMatchObject({
      sites: [MESTAS],
      routes: [{ segments: [{ length: 50 }] }],
    });
  });
});

it('takes no position from the tones of a channel list', async () => {
  const text =
    'Location,Name,Frequency,Duplex,rToneFreq,cToneFreq\n0,W0ABC,145.145,-,88.5,88.5';
  expect(await readRefusal(text)).toContain('channels without positions');
});

describe('names', () => {
  it('come from a column of distinct words under an unknown title', async () => {
    const { sites } = await readResult(
      'Art,Kunde,lat,lon\nMast,Meier,48.1,11.5\nMast,Huber,48.2,11.6'
    );
    expect(sites.map(({ name }) => name)).toEqual(['Meier', 'Huber']);
  });

  it.each([
    ['a missing name', '', 'Site 1'],
    ['a formula guard', "'=1+1", '=1+1'],
    ['a decomposed accent', 'Can\u0303on', 'Cañon'],
    ['a line break', '"North\nridge"', 'North ridge'],
  ])('resolves %s', async (_, cell, expected) => {
    const { sites } = await readResult(`${HEADER}\n${cell},37.5,-105.2`);
    expect(sites[0].name).toBe(expected);
  });
});

describe('a skipped row', () => {
  it.each([
    ['375.2,-105.2', 'Latitude 375.2 is not between −90 and 90.'],
    ['-105.2,37.5', 'may be swapped'],
    ['37.5,205.2', 'Longitude 205.2 is not between −180 and 180.'],
    [',', 'It has no position.'],
    ['37.5,', '“37.5;” is not a position.'],
    ['about 37.5,-105.2', 'is not a position'],
    ['0,0', 'no fix'],
    ['48,13,11,57', 'more cells than the header'],
    [`37°65'N,105°W`, 'must be below 60'],
  ])('with %s has its number, name and cause', async (cells, cause) => {
    const { skipped } = await readResult(
      `\n${HEADER}\n${ROW}\n\nBarn,${cells}`
    );
    expect(skipped).toEqual([expect.stringMatching(/^Row 5, “Barn”: /)]);
    expect(skipped[0]).toContain(cause);
  });

  it('gives its cause to the refusal when no row is left', async () => {
    expect(await readRefusal('name,x,y\nBarn,480426,4159706')).toContain(
      'Row 2, “Barn”: Its position is not in degrees'
    );
  });
});

it('refuses a stray quotation mark, which would swallow rows', async () => {
  expect(await readRefusal(`${HEADER}\n${ROW}\n"Barn,1.5,2.5\n${ROW}`)).toBe(
    'A quotation mark in row 3 is out of place or not closed.'
  );
});

describe('routes in a table', () => {
  const LOG = [
    'time,lat,lon',
    ...Array.from(
      { length: 30 },
      (_, index) => `${index},37.${100 + index},-105.2`
    ),
  ].join('\n');

  it('presumes that a log without names is a route, and asks', async () => {
    expect(await readResult(LOG)).toMatchObject({
      sites: [],
      routes: [{ name: 'Route 1', segments: [{ length: 30 }] }],
      questions: [{ id: 'pointMeaning', answer: 'route' }],
    });
  });

  it('presumes that scattered rows without names are sites', async () => {
    const rows = Array.from(
      { length: 25 },
      (_, index) =>
        `37.${10 + ((index * 7) % 25)},-105.${10 + ((index * 11) % 25)}`
    );
    expect(await readResult(['lat,lon', ...rows].join('\n'))).toMatchObject({
      sites: { length: 25 },
      questions: [{ id: 'pointMeaning', answer: 'sites' }],
    });
  });

  it('reads a log as sites when the user says so', async () => {
    const { sites } = await readResult(LOG, { pointMeaning: 'sites' });
    expect(sites).toHaveLength(30);
  });

  it('reads a line in well-known text', async () => {
    const { routes } = await readResult(
      'WKT,name\n"LINESTRING (-105.2 37.5, -105.3 37.6)",Road'
    );
    expect(routes[0].segments).toEqual([
      [
        { lat: 37.5, lon: -105.2 },
        { lat: 37.6, lon: -105.3 },
      ],
    ]);
  });
});
