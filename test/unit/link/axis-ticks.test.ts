import * as fc from 'fast-check';

import { listAxisTicks } from '@/features/link/domain/axis-ticks';

describe('listAxisTicks', () => {
  it('chooses round values', () => {
    expect(listAxisTicks(5910, 7020, 6)).toEqual([
      6000, 6200, 6400, 6600, 6800, 7000,
    ]);
  });

  it('gives between 2 and 7 ticks for 6 intervals of any span', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1000, max: 30_000 }),
        fc.integer({ min: 1, max: 100_000 }),
        (min, span) => {
          const tickCount = listAxisTicks(min, min + span, 6).length;
          return tickCount >= 2 && tickCount <= 7;
        }
      ),
      { seed: 450 }
    );
  });
});
