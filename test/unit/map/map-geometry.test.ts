import {
  computeMetersPerPoint,
  computeScaleBar,
  createViewport,
} from '@/features/map/domain/map-scale';
import { normalizePosition } from '@/features/project/domain/normalize-position';

const EQUATOR = { lat: 0, lon: 0 };

describe('normalizePosition', () => {
  it.each([
    [-246, 114],
    [181, -179],
    [725, 5],
    [-105.2217, -105.2217],
  ])('maps longitude %d to %d', (lon, expected) => {
    expect(normalizePosition({ lat: 10, lon })).toEqual({
      lat: 10,
      lon: expected,
    });
  });

  it('limits the latitude to the poles', () => {
    expect(normalizePosition({ lat: 90.2, lon: 0 }).lat).toBe(90);
  });
});

describe('map scale', () => {
  it('spreads the equator over 512 points at zoom 0', () => {
    expect(
      computeMetersPerPoint({ center: EQUATOR, zoom: 0 }) * 512
    ).toBeCloseTo(40_030_174, -1);
  });

  it('halves at 60° of latitude', () => {
    const ratio =
      computeMetersPerPoint({ center: { lat: -60, lon: 0 }, zoom: 8 }) /
      computeMetersPerPoint({ center: EQUATOR, zoom: 8 });

    expect(ratio).toBeCloseTo(0.5, 9);
  });

  it.each([
    [7000, 'metric', { figure: '5', unit: 'km', width: 71 }],
    [7000, 'imperial', { figure: '2', unit: 'mi', width: 46 }],
    [400, 'imperial', { figure: '1,000', unit: 'ft', width: 76 }],
  ])('fits a round %d m bar in %s units', (spanM, system, expected) => {
    expect(
      computeScaleBar(createViewport(EQUATOR, spanM, 100), 100, system)
    ).toEqual(expected);
  });
});
