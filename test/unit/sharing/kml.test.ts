import { kml, kmlWithFolders } from '@tmcw/togeojson';

import { createTimeSlicer } from '@/core/helpers/time-slicer';
import { MAX_FILE_SIZE_BYTES } from '@/features/sharing/domain/file-size';
import { buildKml } from '@/features/sharing/domain/kml';

import { parseXml } from './export-fixtures';

const SUMMIT = { lat: 37.5842, lon: -105.2217 };
const VALLEY = { lat: 37.4544, lon: -105.3672 };

function createRectangle(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function createPlan(placemark) {
  return [{ name: 'Margin', placemarks: [placemark] }];
}

function createAntenna(position, heightRef = 'AGL') {
  return { position, height: { heightM: 10, heightRef } };
}

function createPinPlan(name, position = SUMMIT) {
  const antenna = createAntenna(position);
  return createPlan({ type: 'site', name, antenna, color: '#1565F0' });
}

function createLinkPlan(endReference) {
  const ends = [createAntenna(SUMMIT), createAntenna(VALLEY, endReference)];
  return createPlan({ type: 'link', name: 'Link', ends, color: '#F5A200' });
}

function createOutlinePlan(coordinates, type = 'area') {
  const geometry = { type: 'Polygon', coordinates };
  return createPlan({ type, name: 'Covered', geometry, color: '#2447C5' });
}

async function parseDocument(plan) {
  return parseXml(await buildKml('Plan', plan, createTimeSlicer()));
}

async function parseFeature(plan) {
  return kml(await parseDocument(plan)).features[0];
}

test('a pin keeps its name, position and colour', async () => {
  expect(await parseFeature(createPinPlan('Summit'))).toMatchObject({
    geometry: { type: 'Point', coordinates: [-105.2217, 37.5842, 10] },
    properties: { name: 'Summit', 'label-color': '#1565f0' },
  });
});

test('a link has its ground track, its ray and its colour', async () => {
  expect(await parseFeature(createLinkPlan('AGL'))).toMatchObject({
    geometry: {
      geometries: [
        {
          coordinates: [
            [-105.2217, 37.5842],
            [-105.3672, 37.4544],
          ],
        },
        {
          coordinates: [
            [-105.2217, 37.5842, 10],
            [-105.3672, 37.4544, 10],
          ],
        },
      ],
    },
    properties: { stroke: '#f5a200' },
  });
});

test('a link between heights of different references has no ray', async () => {
  expect((await parseFeature(createLinkPlan('AMSL'))).geometry.type).toBe(
    'LineString'
  );
});

describe('a plan that is too large to import', () => {
  const [{ placemarks }] = createLinkPlan('AGL');
  // Each character takes three bytes, so six links fit in 20 MB.
  const link = { ...placemarks[0], details: ['東'.repeat(1_000_000)] };
  const plan = [{ name: 'Links', placemarks: Array(8).fill(link) }];
  let text;
  beforeAll(async () => {
    text = await buildKml('Plan', plan, createTimeSlicer());
  });

  test('is cut to the size that import accepts', () => {
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_FILE_SIZE_BYTES);
  });

  test('says in the name of the folder how much it holds', () => {
    expect(/<Folder><name>([^<]*)/.exec(text)[1]).toBe('Links (6 of 8)');
  });
});

describe('an outline', () => {
  const rings = [
    createRectangle(0, 0, 3, 3),
    createRectangle(1, 1, 2, 2).reverse(),
  ];

  test('keeps its holes', async () => {
    expect(
      (await parseFeature(createOutlinePlan(rings))).geometry.coordinates
    ).toEqual(rings);
  });

  test('has no fill as a ring', async () => {
    const { properties } = await parseFeature(createOutlinePlan(rings, 'ring'));
    expect(properties).toMatchObject({ stroke: '#2447c5', 'fill-opacity': 0 });
  });

  test('has no polygon when nothing is covered', async () => {
    expect((await parseFeature(createOutlinePlan([]))).geometry).toBeNull();
  });
});

describe('a heat band', () => {
  const polygons = [
    [createRectangle(0, 0, 1, 1)],
    [createRectangle(2, 2, 3, 3)],
  ];
  const geometry = { type: 'MultiPolygon', coordinates: polygons };
  const plan = createPlan({
    type: 'heatBand',
    name: '0 to 5 dB',
    geometry,
    color: '#3DD6F5',
  });

  test('keeps its polygons', async () => {
    const { geometries } = (await parseFeature(plan)).geometry;
    expect(geometries.map(({ coordinates }) => coordinates)).toEqual(polygons);
  });

  test('is translucent and has no stroke', async () => {
    expect((await parseFeature(plan)).properties).toMatchObject({
      fill: '#3dd6f5',
      'fill-opacity': 0.6,
      'stroke-opacity': 0,
    });
  });

  test('is inside the heat folder', async () => {
    expect(kmlWithFolders(await parseDocument(plan)).children).toMatchObject([
      {
        meta: { name: 'Margin' },
        children: [{ properties: { name: '0 to 5 dB' } }],
      },
    ]);
  });
});

describe('across 180°', () => {
  const listLongitudeSpans = ({ geometries }) =>
    geometries.map(({ coordinates }) =>
      coordinates.map((ring) => {
        const lons = ring.map(([lon]) => lon);
        return [Math.min(...lons), Math.max(...lons)];
      })
    );

  test('a pin is wrapped', async () => {
    const { geometry } = await parseFeature(
      createPinPlan('Pin', { lat: 5, lon: -246 })
    );
    expect(geometry.coordinates).toEqual([114, 5, 10]);
  });

  test('a polygon past +180 is cut, and its hole goes with the part that holds it', async () => {
    const rings = [
      createRectangle(179, 0, 183, 3),
      createRectangle(181, 1, 182, 2),
    ];
    const { geometry } = await parseFeature(createOutlinePlan(rings));
    expect(listLongitudeSpans(geometry)).toEqual([
      [[179, 180]],
      [
        [-180, -177],
        [-179, -178],
      ],
    ]);
  });

  test('a polygon past −180 is cut', async () => {
    const { geometry } = await parseFeature(
      createOutlinePlan([createRectangle(-182, 0, -179, 1)])
    );
    expect(listLongitudeSpans(geometry)).toEqual([
      [[-180, -179]],
      [[178, 180]],
    ]);
  });

  test('a polygon wholly past 180 is shifted', async () => {
    const { geometry } = await parseFeature(
      createOutlinePlan([createRectangle(181, 0, 182, 1)])
    );
    expect(geometry.coordinates).toEqual([createRectangle(-179, 0, -178, 1)]);
  });
});

describe('names', () => {
  test.each([
    '<b>A & B</b>',
    ']]>',
    '../x',
    '&amp;',
    '"Ø" 📡',
    '</name><name>',
  ])('%s stays text', async (name) => {
    expect((await parseFeature(createPinPlan(name))).properties.name).toBe(
      name
    );
  });

  test('the CDATA terminator, which XML forbids in text, is escaped', async () => {
    const text = await buildKml(
      'Plan',
      createPinPlan('a]]>b'),
      createTimeSlicer()
    );
    expect(text).not.toContain(']]>');
  });

  test('characters that XML forbids are removed', async () => {
    const { properties } = await parseFeature(
      createPinPlan('A\u0000B\uffff\ud800C')
    );
    expect(properties.name).toBe('A BC');
  });
});
