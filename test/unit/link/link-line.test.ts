import { buildLinkLine } from '@/features/link/domain/link-line';

describe('buildLinkLine', () => {
  it('stays continuous across 180°', () => {
    const { coordinates } = buildLinkLine(
      { lat: -17, lon: 179.9 },
      { lat: -17, lon: -179.9 }
    );

    expect(coordinates.at(-1)[0]).toBeCloseTo(180.1, 6);
  });
});
