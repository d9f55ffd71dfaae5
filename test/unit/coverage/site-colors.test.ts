import { assignColorIndices } from '@/features/coverage/domain/site-colors';

const assignAlongEquator = (lons, colorCount) => [
  ...assignColorIndices(
    lons.map((lon) => ({ id: String(lon), position: { lat: 0, lon } })),
    colorCount
  ).values(),
];

test('the first sites take the colours in order', () => {
  expect(assignAlongEquator([5, 1, 3], 8)).toEqual([0, 1, 2]);
});

test('a further site shares its colour with the farthest one', () => {
  expect(assignAlongEquator([0, 10, 5, 0.1], 3)).toEqual([0, 1, 2, 1]);
});
