import {
  analyzePath,
  computeCurvatureLiftM,
  getPathPoint,
} from '@/features/link/domain/path-analysis';

it('gives the 36.79 m bulge at the middle of a 50 km path', () => {
  const profile = [
    { dM: 0, terrainM: 0, losM: 100 },
    { dM: 25_000, terrainM: 0, losM: 150 - 36.79 },
    { dM: 50_000, terrainM: 0, losM: 200 },
  ];
  const analysis = analyzePath(profile, 450);

  expect(
    computeCurvatureLiftM(analysis, getPathPoint(analysis, 1))
  ).toBeCloseTo(36.79);
});

it('is never negative on a nearly vertical ray whose distances are rounded', () => {
  const profile = [
    { dM: 0, terrainM: 0, losM: 10 },
    { dM: 33.333, terrainM: 0, losM: 1010 },
    { dM: 100, terrainM: 0, losM: 3010 },
  ];
  const analysis = analyzePath(profile, 450);

  expect(computeCurvatureLiftM(analysis, getPathPoint(analysis, 1))).toBe(0);
});
