import { differenceEuclidean, formatHex, interpolate } from 'culori';
import * as fc from 'fast-check';

import { createHeatColors } from '@/features/coverage/domain/heat-colors';

const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('returns nine colours', () => {
  expect(createHeatColors('#3DD6F5', '#7C1FE0')).toHaveLength(9);
});

test('starts and ends with the chosen colours', () => {
  fc.assert(
    fc.property(hexColor, hexColor, (low, high) => {
      const colors = createHeatColors(low, high);
      expect([colors[0], colors[8]]).toEqual([
        low.toUpperCase(),
        high.toUpperCase(),
      ]);
    }),
    { seed: 1 }
  );
});

test("matches culori's Oklab interpolation within rounding", () => {
  fc.assert(
    fc.property(hexColor, hexColor, (low, high) => {
      const reference = interpolate([low, high], 'oklab');
      createHeatColors(low, high).forEach((color, band) => {
        const expected = formatHex(reference(band / 8));
        expect(differenceEuclidean('rgb')(color, expected)).toBeLessThan(
          1.01 / 255
        );
      });
    }),
    { seed: 1 }
  );
});
