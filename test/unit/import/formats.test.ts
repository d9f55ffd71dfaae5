import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import {
  createHeight,
  MESTAS,
  readRefusal,
  readResult,
  SEED,
} from './import-helpers';

const SEGMENTS = [
  [
    { lat: 37.1, lon: -105.1 },
    { lat: 37.2, lon: -105.2 },
  ],
  [
    { lat: 37.3, lon: -105.3 },
    { lat: 37.4, lon: -105.4 },
  ],
];
const POINT =
  '<Point><coordinates>-105.2217,37.5842,3526</coordinates></Point>';
const PLACEMARK = `<Placemark><name>Mestas</name>${POINT}</Placemark>`;

const wrapKml = (content) =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Plan</name>${content}</Document></kml>`;
const wrapGpx = (content) => `<gpx version="1.1">${content}</gpx>`;

describe('GPX', () => {
  it('takes a waypoint’s elevation for the ground', async () => {
    const { sites } = await readResult(
      wrapGpx(
        '<wpt lat="37.5842" lon="-105.2217"><ele>30</ele><name>Mestas</name><link><name>x</name></link></wpt>'
      )
    );
    expect(sites).toEqual([{ ...MESTAS, height: null }]);
  });

  it('keeps the segments of a track apart', async () => {
    const segments = SEGMENTS.map(
      (points) =>
        `<trkseg>${points.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"><name>p</name></trkpt>`).join('')}</trkseg>`
    );
    const { routes } = await readResult(
      wrapGpx(`<trk><name>Road</name>${segments.join('')}</trk>`)
    );
    expect(routes).toEqual([{ name: 'Road', segments: SEGMENTS }]);
  });

  it('counts the points of a route that have no position', async () => {
    const { skipped } = await readResult(
      wrapGpx(
        '<rte><name>Road</name><rtept lat="1" lon="2"/><rtept lat="" lon=""/><rtept lat="1" lon="3"/></rte>'
      )
    );
    expect(skipped).toEqual([
      '“Road”: Points left out for having no valid position: 1.',
    ]);
  });

  it('is refused when cut short', async () => {
    expect(await readRefusal('<gpx><wpt lat="1" lon="2"/><wpt la')).toContain(
      'cut short'
    );
  });
});

describe('KML', () => {
  it.each([
    [
      'nested folders',
      wrapKml(`<Folder><name>A</name><Folder>${PLACEMARK}</Folder></Folder>`),
    ],
    [
      'a namespace prefix',
      wrapKml(PLACEMARK).replace(/<(\/?)(?=[A-Za-z])/g, '<$1k:'),
    ],
    [
      'a name in CDATA',
      wrapKml(PLACEMARK.replace('Mestas', '<![CDATA[Mestas]]>')),
    ],
    ['spaces in a tuple', wrapKml(PLACEMARK.replace(/,/g, ', '))],
    [
      'an absolute altitude',
      wrapKml(
        PLACEMARK.replace('<Point>', '$&<altitudeMode>absolute</altitudeMode>')
      ),
    ],
    [
      'HTML in a description',
      wrapKml(
        PLACEMARK.replace('<Point>', '<description>R&D<br></description>$&')
      ),
    ],
    [
      'a 3-D model',
      wrapKml(
        '<Placemark><name>Mestas</name><Model><Location><longitude>-105.2217</longitude><latitude>37.5842</latitude></Location><Link><href>tower.dae</href></Link></Model></Placemark>'
      ),
    ],
  ])('reads a placemark with %s', async (_, text) => {
    expect((await readResult(text)).sites).toEqual([
      { ...MESTAS, height: null },
    ]);
  });

  describe('whose track is repeated as placemarks', () => {
    const tuples = Array.from(
      { length: 20 },
      (_, index) => `-105,37.${100 + index}`
    );
    const points = tuples.map(
      (tuple) =>
        `<Placemark><Point><coordinates>${tuple}</coordinates></Point></Placemark>`
    );
    const text = wrapKml(
      `<Folder><name>Track Points</name>${points.join('')}</Folder>${PLACEMARK}<Placemark><LineString><coordinates>${tuples.join(' ')}</coordinates></LineString></Placemark>`
    );

    it('makes no sites of them, and asks', async () => {
      expect(await readResult(text)).toMatchObject({
        sites: [MESTAS],
        routes: { length: 1 },
        questions: [{ id: 'pointMeaning', answer: 'route' }],
      });
    });

    it('makes sites of them when the user says so', async () => {
      const { sites } = await readResult(text, { pointMeaning: 'sites' });
      expect(sites).toHaveLength(21);
    });
  });

  it.each(['relativeToGround', 'relativeToSeaFloor'])(
    'takes an altitude %s for the antenna',
    async (mode) => {
      const { sites } = await readResult(
        wrapKml(
          `<Placemark><Point><altitudeMode>${mode}</altitudeMode><coordinates>1,2,9.144</coordinates></Point></Placemark>`
        )
      );
      expect(sites[0].height).toEqual(createHeight(9.144));
    }
  );

  it('reads a height from extended data', async () => {
    const data =
      '<ExtendedData><Data name="antenna_height_amsl_m"><value>3535.125</value></Data></ExtendedData>';
    const { sites } = await readResult(
      wrapKml(`<Placemark>${data}${POINT}</Placemark>`)
    );
    expect(sites[0].height).toEqual(createHeight(3535.125, 'AMSL'));
  });

  it.each([
    [
      'line strings',
      '<MultiGeometry><LineString><coordinates>\n-105.1,37.1,0\n\t-105.2,37.2,0 </coordinates></LineString><LineString><coordinates>-105.3,37.3 -105.4,37.4</coordinates></LineString></MultiGeometry>',
    ],
    [
      'tracks',
      '<gx:MultiTrack><gx:Track><gx:coord>-105.1 37.1 0</gx:coord><gx:coord/><gx:coord>-105.2 37.2 0</gx:coord></gx:Track><gx:Track><gx:coord>-105.3 37.3 0</gx:coord><gx:coord>-105.4 37.4 0</gx:coord></gx:Track></gx:MultiTrack>',
    ],
  ])('reads %s as the segments of one route', async (_, geometry) => {
    const { routes } = await readResult(
      wrapKml(`<Placemark>${geometry}</Placemark>`)
    );
    expect(routes[0].segments).toEqual(SEGMENTS);
  });

  it.each([
    ['<Placemark><name>X</name><Polygon/></Placemark>', 'An area'],
    [
      '<NetworkLink><name>X</name><Link><href>https://example.org/a.kml</href></Link></NetworkLink>',
      'It links to a web address',
    ],
  ])('skips %s with its cause', async (feature, cause) => {
    const { skipped } = await readResult(wrapKml(PLACEMARK + feature));
    expect(skipped).toEqual([expect.stringContaining(`“X”: ${cause}`)]);
  });

  it('leaves out a placemark that shows a result', async () => {
    const data =
      '<ExtendedData><Data name="ridgelink_derived"><value>link</value></Data></ExtendedData>';
    expect(
      await readResult(
        wrapKml(`${PLACEMARK}<Placemark>${data}<Polygon/></Placemark>`)
      )
    ).toMatchObject({ sites: [MESTAS], skipped: [] });
  });

  it('expands no custom entity', async () => {
    const doctype = '<!DOCTYPE kml [<!ENTITY x "expanded">]>';
    const { sites } = await readResult(
      `${doctype}<kml>${PLACEMARK.replace('Mestas', '&x;')}</kml>`
    );
    expect(sites[0].name).toBe('&x;');
  });
});

describe('KMZ', () => {
  const KML_BYTES = strToU8(wrapKml(PLACEMARK));

  it('reads the layers that its main document links to', async () => {
    const link =
      '<NetworkLink><Link><href>layers/a.kml</href></Link></NetworkLink>';
    const archive = zipSync({
      'doc.kml': strToU8(wrapKml(link)),
      'files/icon.png': Uint8Array.of(0x89, 0x50),
      'layers/a.kml': KML_BYTES,
      '__MACOSX/._doc.kml': Uint8Array.of(0, 5, 0xff),
    });
    expect(await readResult(archive)).toMatchObject({
      sites: [MESTAS],
      skipped: [],
    });
  });

  it('is refused when cut short', async () => {
    const archive = zipSync({ 'doc.kml': KML_BYTES });
    expect(await readRefusal(archive.subarray(0, 100))).toContain('damaged');
  });

  it('is refused when it holds more than it declares', async () => {
    const archive = zipSync({ 'doc.kml': KML_BYTES });
    const view = new DataView(archive.buffer);
    const directoryOffset = view.getUint32(archive.length - 6, true);
    // APPNOTE 4.3.12: the uncompressed size is at offset 24 of a directory entry.
    view.setUint32(directoryOffset + 24, 10, true);
    expect(await readRefusal(archive)).toContain('damaged');
  });
});

describe('GeoJSON', () => {
  it('reads a feature on each line', async () => {
    const line = '{"type":"Point","coordinates":[-105.2217,37.5842]}';
    expect((await readResult(`${line}\r\n${line}\r\n`)).sites).toHaveLength(2);
  });

  const GEOMETRY = { type: 'Point', coordinates: [-105.2217, 37.5842, 30] };
  const FEATURE = {
    type: 'Feature',
    properties: { Title: 'Mestas' },
    geometry: GEOMETRY,
  };

  it.each([
    ['a collection', { type: 'FeatureCollection', features: [FEATURE] }],
    ['a feature', FEATURE],
    ['an array', [FEATURE]],
    [
      'a geometry collection',
      {
        ...FEATURE,
        geometry: { type: 'GeometryCollection', geometries: [GEOMETRY] },
      },
    ],
  ])(
    'reads the point of %s, whose third coordinate is the ground',
    async (_, document) => {
      const { sites } = await readResult(JSON.stringify(document));
      expect(sites).toEqual([{ ...MESTAS, height: null }]);
    }
  );

  it('reads a MultiLineString as the segments of one route', async () => {
    const coordinates = SEGMENTS.map((points) =>
      points.map(({ lat, lon }) => [lon, lat])
    );
    const { routes } = await readResult(
      JSON.stringify({ type: 'MultiLineString', coordinates })
    );
    expect(routes[0].segments).toEqual(SEGMENTS);
  });

  it('skips a feature without a geometry', async () => {
    const features = [FEATURE, { type: 'Feature', geometry: null }];
    const { skipped } = await readResult(
      JSON.stringify({ type: 'FeatureCollection', features })
    );
    expect(skipped).toEqual(['Item 2: It has no position.']);
  });

  it('is refused in a projected coordinate system', async () => {
    const crs = { type: 'name', properties: { name: 'EPSG:3857' } };
    expect(await readRefusal(JSON.stringify({ ...FEATURE, crs }))).toContain(
      'EPSG:3857'
    );
  });
});

it('reads the same sites from GPX, KML, KMZ and GeoJSON', async () => {
  const escapeXml = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  const site = fc.record({
    name: fc.stringMatching(/^[A-Za-zé東=<>&"']{1,12}$/),
    lat: fc.integer({ min: 1, max: 9e7 }).map((value) => value / 1e6),
    lon: fc.integer({ min: -18e7, max: 18e7 }).map((value) => value / 1e6),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(site, { minLength: 1 }), async (sites) => {
      const join = (format) =>
        sites
          .map((item) => format({ ...item, name: escapeXml(item.name) }))
          .join('\n');
      const kml = wrapKml(
        join(
          ({ name, lat, lon }) =>
            `<Placemark><name>${name}</name><Point><coordinates>${lon},${lat}</coordinates></Point></Placemark>`
        )
      );
      const gpx = wrapGpx(
        join(
          ({ name, lat, lon }) =>
            `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`
        )
      );
      const features = sites.map(({ name, lat, lon }) => ({
        type: 'Feature',
        properties: { name },
        geometry: { type: 'Point', coordinates: [lon, lat] },
      }));
      const files = [kml, gpx, JSON.stringify(features)].map((text) =>
        strToU8(text)
      );
      for (const file of [...files, zipSync({ 'doc.kml': files[0] })]) {
        expect((await readResult(file)).sites).toEqual(
          sites.map(({ name, ...position }) => ({
            name,
            position,
            height: null,
          }))
        );
      }
    }),
    SEED
  );
});
