import {
  floorToTenth,
  formatNumber,
  formatPosition,
  formatSigned,
  formatTrimmed,
} from '@/core/units/format-number';
import { describeFrequency } from '@/core/units/frequency';
import {
  describeDistance,
  describeHeight,
  formatAntennaHeight,
  formatArea,
  formatAreaParts,
} from '@/core/units/length';

describe('numbers', () => {
  it('groups thousands and uses a true minus sign', () => {
    expect(formatNumber(-1234567.5, 2)).toBe('−1,234,567.50');
  });

  it('gives no sign to a value that rounds to zero', () => {
    expect([-0.04, 0.04].map((value) => formatSigned(value, 1))).toEqual([
      '0.0',
      '0.0',
    ]);
  });

  it('trims the zeros of the fraction only', () => {
    expect(formatTrimmed(1000, 2)).toBe('1,000');
  });

  it('writes a position in decimal degrees', () => {
    expect(formatPosition({ lat: 37.5842, lon: -105.2217 })).toBe(
      '37.5842, −105.2217'
    );
  });

  it.each([
    [9.96, 9.9],
    [9.999999999, 9.9],
    [-0.04, -0.1],
    [-0.000000001, -0.1],
    [-110 + 125.3, 15.3],
  ])('rounds the margin %d down to %d', (marginDb, expected) => {
    expect(floorToTenth(marginDb)).toBe(expected);
  });
});

describe('quantities', () => {
  it.each([
    [304.8, 'imperial', '1,000', 'ft'],
    [16_093.44, 'imperial', '10.0', 'mi'],
    [999, 'metric', '999', 'm'],
    [16_093.44, 'metric', '16.1', 'km'],
  ])(
    'describes a distance of %d m in %s units',
    (distanceM, system, figure, unit) => {
      expect(describeDistance(distanceM, system)).toEqual({ figure, unit });
    }
  );

  it.each([
    [3048, '10,000'],
    [4, '13.1'],
    [0.5, '1.64'],
  ])('describes a height of %d m as %s ft', (heightM, figure) => {
    expect(describeHeight(heightM, 'imperial')).toEqual({ figure, unit: 'ft' });
  });

  it('marks an antenna height above sea level', () => {
    const height = { heightM: 3048, heightRef: 'AMSL' };
    expect(formatAntennaHeight(height, 'metric')).toBe('3,048\u00A0m ASL');
  });

  it('converts an area to square miles', () => {
    expect(formatArea(258_998_811, 'imperial')).toMatch(/^100(\.0)?\smi²$/);
  });

  it.each([
    ['add up to the total', [60.4e6, 60.4e6], ['60', '61']],
    ['are not zero when small', [120e6, 0.3e6], ['120', '<1']],
    ['are zero when empty', [120e6, 0], ['120', '0']],
  ])('gives parts of an area that %s', (_, areasM2, figures) => {
    expect(formatAreaParts(areasM2, 'metric')).toEqual(
      figures.map((figure) => `${figure}\u00A0km²`)
    );
  });

  it.each([
    [462.675, '462.675', 'MHz'],
    [5800, '5.8', 'GHz'],
  ])('describes %d MHz', (freqMHz, figure, unit) => {
    expect(describeFrequency(freqMHz)).toEqual({ figure, unit });
  });
});
