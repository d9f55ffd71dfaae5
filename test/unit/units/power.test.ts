import * as fc from 'fast-check';

import { convertPower, formatPowerDbm } from '@/core/units/power';

const SEED = { seed: 450 };

describe('convertPower', () => {
  it.each([
    [10, 'W', 'dBm', 40],
    [0.001, 'W', 'dBm', 0],
    [5, 'W', 'dBm', 36.9897],
    [40, 'dBm', 'dBW', 10],
    [-30, 'dBW', 'dBm', 0],
    [20, 'dBW', 'W', 100],
    [27, 'dBm', 'W', 0.5012],
  ])('converts %d %s to %s', (value, fromUnit, toUnit, expected) => {
    expect(convertPower(value, fromUnit, toUnit)).toBeCloseTo(expected, 4);
  });

  it('returns typed watts exactly after a round trip through dBm and dBW', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000_000 }), (milliwatts) => {
        const powerW = milliwatts / 1000;
        const powerDbw = convertPower(
          convertPower(powerW, 'W', 'dBm'),
          'dBm',
          'dBW'
        );
        expect(convertPower(powerDbw, 'dBW', 'W')).toBe(powerW);
      }),
      SEED
    );
  });

  it('returns typed dBm exactly after a round trip through any unit', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -15_000, max: 10_000 }),
        fc.constantFrom('W', 'dBW'),
        (hundredths, unit) => {
          const powerDbm = hundredths / 100;
          const converted = convertPower(powerDbm, 'dBm', unit);
          expect(convertPower(converted, unit, 'dBm')).toBe(powerDbm);
        }
      ),
      SEED
    );
  });
});

describe('formatPowerDbm', () => {
  it.each([
    [27, '500 mW'],
    [21, '126 mW'],
    [30, '1 W'],
    [37, '5 W'],
    [45.15, '32.7 W'],
    [-6, '0.25 mW'],
    [convertPower(101, 'W', 'dBm'), '101 W'],
  ])('gives %d dBm as %s', (powerDbm, expected) => {
    expect(formatPowerDbm(powerDbm, 'W').replace('\u00A0', ' ')).toBe(expected);
  });
});
