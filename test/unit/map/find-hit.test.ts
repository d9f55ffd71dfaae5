import { findHit } from '@/core/map/find-hit';

const ZOOM = 10;
/** On the equator, the 512 × 2¹⁰ points around the world span 360°. */
const DEGREES_PER_POINT = 360 / (512 * 2 ** ZOOM);

const createPosition = (x, y) => [x * DEGREES_PER_POINT, y * DEGREES_PER_POINT];
const createPoint = (x, y) => ({
  type: 'Point',
  coordinates: createPosition(x, y),
});
const createSquare = (radius) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => createPosition(x * radius, y * radius));
const createLine = (y) => ({
  type: 'LineString',
  coordinates: [createPosition(-100, y), createPosition(100, y)],
});

/** Taps 0° N at `lon`, and returns the key of the geometry that is hit. */
function findHitId(geometriesById, { lon = 0, isTappable = true } = {}) {
  const features = Object.entries(geometriesById).map(([id, geometry]) => ({
    geometry,
    properties: { id },
  }));
  const content = {
    sources: [{ id: 'source', shape: { features } }],
    layers: [{ id: 'layer', sourceId: 'source', isTappable }],
  };
  return findHit(content, { lat: 0, lon }, ZOOM)?.featureId;
}

it.each([
  [21, 'site'],
  [23, undefined],
])('a point %d pt away gives %p', (distance, expectedId) => {
  expect(findHitId({ site: createPoint(0, distance) })).toBe(expectedId);
});

it.each([
  [10, 'link'],
  [12, undefined],
])('a line %d pt away gives %p', (distance, expectedId) => {
  expect(findHitId({ link: createLine(distance) })).toBe(expectedId);
});

it('prefers the nearer of two points', () => {
  expect(findHitId({ near: createPoint(5, 0), far: createPoint(-9, 0) })).toBe(
    'near'
  );
});

it('prefers a point to a nearer line', () => {
  expect(findHitId({ site: createPoint(20, 0), link: createLine(0) })).toBe(
    'site'
  );
});

it('misses the gap between the segments of a track', () => {
  const coordinates = [-1, 1].map((side) => [
    createPosition(side * 30, 0),
    createPosition(side * 90, 0),
  ]);

  expect(
    findHitId({ track: { type: 'MultiLineString', coordinates } })
  ).toBeUndefined();
});

it('hits the inside of a polygon', () => {
  expect(
    findHitId({ barn: { type: 'Polygon', coordinates: [createSquare(50)] } })
  ).toBe('barn');
});

it('misses a hole in a polygon', () => {
  const coordinates = [createSquare(50), createSquare(20)];

  expect(findHitId({ wood: { type: 'Polygon', coordinates } })).toBeUndefined();
});

it('hits a point in another copy of the world', () => {
  expect(findHitId({ site: createPoint(0, 0) }, { lon: -360 })).toBe('site');
});

it('ignores a layer that is not tappable', () => {
  expect(
    findHitId({ site: createPoint(0, 0) }, { isTappable: false })
  ).toBeUndefined();
});
