import { createProject } from '@/features/project/domain/project';
import {
  computeRouteLengthM,
  createRoute,
  findRouteProblem,
  listRouteNames,
} from '@/features/project/domain/route';
import {
  addRoutes,
  removeRoute,
  renameRoute,
} from '@/features/project/domain/route-actions';

/** One degree of a meridian on a sphere of radius 6,371 km. */
const DEGREE_M = 111_194.93;

const createSegment = (startLat: number, endLat: number) => [
  { lat: startLat, lon: 0 },
  { lat: endLat, lon: 0 },
];

describe('route rules', () => {
  it('excludes the distance between segments from the length', () => {
    expect(
      computeRouteLengthM([createSegment(0, 1), createSegment(40, 41)])
    ).toBeCloseTo(2 * DEGREE_M, 1);
  });

  it('accepts a route of 499.6 mi', () => {
    expect(findRouteProblem([createSegment(0, 7.23)], 'imperial')).toBeNull();
  });

  it.each([
    ['imperial', /^501\smi$/, /^500\smi$/],
    ['metric', /^806\skm$/, /^804\skm$/],
  ] as const)('refuses 500.2 mi in %s units', (system, length, limit) => {
    expect(findRouteProblem([createSegment(0, 7.24)], system)).toEqual({
      key: 'routeTooLong',
      values: {
        length: expect.stringMatching(length),
        limit: expect.stringMatching(limit),
      },
    });
  });

  it('refuses a route whose points coincide', () => {
    expect(findRouteProblem([createSegment(1, 1)], 'metric')).toEqual({
      key: 'routeWithoutLength',
    });
  });
});

describe('route actions', () => {
  const route = createRoute('Highway 12', [createSegment(0, 1)]);
  const project = addRoutes([route])(createProject(null));

  it('numbers an added route whose name is taken', () => {
    const duplicate = createRoute('highway 12', route.segments);
    expect(listRouteNames(addRoutes([duplicate])(project))).toEqual([
      'Highway 12',
      'highway 12 2',
    ]);
  });

  it('renames a route', () => {
    expect(listRouteNames(renameRoute(route.id, 'Pass')(project))).toEqual([
      'Pass',
    ]);
  });

  it('removes a route', () => {
    expect(removeRoute(route.id)(project).routes).toEqual([]);
  });

  it('returns the same project for an unknown route', () => {
    expect(removeRoute('unknown')(project)).toBe(project);
  });
});
