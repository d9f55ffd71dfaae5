import { computeDistanceM } from '@ridgelink/protocol';
import { strToU8, zipSync } from 'fflate';

import { createTimeSlicer } from '@/core/helpers/time-slicer';
import { simplifyRoute } from '@/features/import/domain/simplify-route';

import { readRefusal, readResult } from './import-helpers';

const OVERSIZED_BYTES = new Uint8Array(21_000_000);

afterEach(() => jest.restoreAllMocks());

it.each([
  ['a file over 20 MB', () => OVERSIZED_BYTES, 'larger than 20 MB.'],
  [
    'an archive that unzips to more',
    () => zipSync({ 'doc.kml': OVERSIZED_BYTES }, { level: 1 }),
    'when unzipped',
  ],
  ['an empty file', () => new Uint8Array(), 'empty'],
  ['UTF-16', () => Buffer.from('\uFEFFname,lat,lon', 'utf16le'), 'UTF-8'],
  [
    'Windows-1252',
    () => Buffer.from('name,lat,lon\nCañon,1,2', 'latin1'),
    'UTF-8',
  ],
  [
    'a workbook',
    () => zipSync({ 'xl/workbook.xml': strToU8('<a/>') }),
    'spreadsheet',
  ],
  ['a web page', () => '<!DOCTYPE html><html></html>', 'not a CSV'],
  ['other JSON', () => '{"version":3}', 'not a CSV'],
  ['damaged JSON', () => '{"type":"Feature"', 'not valid JSON'],
  [
    'JSON after a comment',
    () => '// 1.5, 2.5\n{"type":"FeatureCollection"}',
    'not valid JSON',
  ],
  ['endless nesting', () => `<kml>${'<a>'.repeat(100_000)}`, 'damaged'],
  ['prose', () => 'Hello there', 'No sites or routes'],
])('refuses %s with its cause', async (_, createContent, cause) => {
  expect(await readRefusal(createContent())).toContain(cause);
});

it('decodes a character that spans two chunks of a file', async () => {
  const name = '東'.repeat(50_000);
  const { sites } = await readResult(
    strToU8(`name,lat,lon\nA,1,2\n${name},1,2`)
  );
  expect(sites[1].name).toBe(name);
});

it('says how many sites lie beyond the limit', async () => {
  const rows = Array.from({ length: 2005 }, (_, index) => `S${index},1.5,2.5`);
  const { skipped } = await readResult(['name,lat,lon', ...rows].join('\n'));
  expect(skipped).toEqual([
    '5 more: One import reads up to 2,000 sites and routes.',
  ]);
});

describe('a long track', () => {
  const createTrack = (pointCount, getPoint) =>
    Array.from({ length: pointCount }, (_, index) => getPoint(index));
  const simplify = (segments) => simplifyRoute(segments, createTimeSlicer());
  /** 100 km to the north, swinging 90 m to each side every 1.3 km. */
  const WINDING = createTrack(100_000, (index) => ({
    lat: 37 + index * 9e-6,
    lon: -105 + 0.001 * Math.sin(index / 200),
  }));

  it('is simplified to 1,000 points', async () => {
    const points = WINDING.map(
      ({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`
    );
    const { routes } = await readResult(
      `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`
    );
    expect(routes[0].segments[0].length).toBeLessThanOrEqual(1000);
  });

  it('keeps its length within 1 %', async () => {
    const measureLengthM = (points) =>
      points
        .slice(1)
        .reduce(
          (sum, point, index) => sum + computeDistanceM(points[index], point),
          0
        );
    const [simplified] = await simplify([WINDING]);
    expect(
      measureLengthM(simplified) / measureLengthM(WINDING)
    ).toBeGreaterThan(0.99);
  });

  it('keeps the ends of every segment', async () => {
    const segments = [WINDING.slice(0, 5000), WINDING.slice(6000, 9001)];
    const listEnds = (points) => [points[0], points.at(-1)];
    expect((await simplify(segments)).map(listEnds)).toEqual(
      segments.map(listEnds)
    );
  });

  it('treats the antimeridian as no bend', async () => {
    const track = createTrack(2000, (index) => ({
      lat: 10,
      lon: ((179.9 + index * 1e-4 + 180) % 360) - 180,
    }));
    const [simplified] = await simplify([track.slice(100, 1350)]);
    // Only the ends of the five windows remain.
    expect(simplified).toHaveLength(6);
  });

  it('lets timers run between slices of work', async () => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 20));
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await simplify([WINDING.slice(0, 2000)]);
    expect(onTimer).toHaveBeenCalled();
  });
});
