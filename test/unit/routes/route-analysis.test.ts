import {
  buildMarginLine,
  createMarginScale,
} from '@/features/routes/domain/margin-chart';
import { analyzeRoute } from '@/features/routes/domain/route-analysis';
import { createSiteBudget } from '@/features/routes/domain/site-budget';

/** Each sample is 100 m long. A second segment starts at `breakIndex`. */
function analyzeMargins(marginsBySite, breakIndex = Infinity) {
  const samples = marginsBySite[0].map((_, index) => ({
    segmentIndex: index < breakIndex ? 0 : 1,
    startM: 100 * index,
    endM: 100 * (index + 1),
  }));
  return analyzeRoute(
    samples,
    marginsBySite.map((marginsDb) => ({
      rxDbm: Float64Array.from(marginsDb, (marginDb) => marginDb - 110),
      thresholdDbm: -110,
    }))
  );
}

const listGapRanges = ({ gaps }) =>
  gaps.map(({ startM, endM }) => [startM, endM]);

describe('analysing a route', () => {
  it('divides the length by the verdicts’ thresholds', () => {
    const { percents } = analyzeMargins([[10, 9.9, 0, -0.1, NaN]]);

    expect(percents).toEqual({
      closes: 20,
      marginal: 40,
      fails: 20,
      unknown: 20,
    });
  });

  it('never rounds a short gap to 0 %', () => {
    const { percents } = analyzeMargins([[-1, ...Array(999).fill(20)]]);

    expect(percents).toMatchObject({ closes: 99, fails: 1 });
  });

  it('finds the weakest sample of each gap', () => {
    const { gaps } = analyzeMargins([[5, -1, -8, -2, 5, -3]]);

    expect(gaps.map((gap) => gap.weakestSampleIndex)).toEqual([2, 5]);
  });

  it('ends a gap where its segment ends', () => {
    expect(listGapRanges(analyzeMargins([[5, -1, -1, -1]], 2))).toEqual([
      [100, 200],
      [200, 400],
    ]);
  });

  it('does not count an unknown sample as part of a gap', () => {
    expect(listGapRanges(analyzeMargins([[-1, NaN, -1]]))).toEqual([
      [0, 100],
      [200, 300],
    ]);
  });

  it('takes the best site at each sample', () => {
    const { marginsDb, bestSiteIndices } = analyzeMargins([
      [12, -5],
      [3, 4],
    ]);

    expect([...marginsDb]).toEqual([12, 4]);
    expect([...bestSiteIndices]).toEqual([0, 1]);
  });

  it.each([
    ['fails and the other is unknown', -5, NaN, NaN],
    ['closes and the other is unknown', 15, NaN, 15],
    ['fails and the other is too far', -5, -Infinity, -5],
    ['is too far and so is the other', -Infinity, -Infinity, NaN],
  ])('combines a site that %s', (_, firstDb, secondDb, expectedDb) => {
    expect(analyzeMargins([[firstDb], [secondDb]]).marginsDb[0]).toBe(
      expectedDb
    );
  });
});

describe('a site’s budget', () => {
  it('uses the adjacent sample where the route passes through the site', () => {
    const { rxDbm } = createSiteBudget('key', [
      { cause: 'too-close', message: 'Too close.' },
      { rxDbm: -20, losses: [] },
    ]);

    expect([...rxDbm]).toEqual([-20, -20]);
  });

  it('is null while a sample has no result', () => {
    expect(
      createSiteBudget('key', [{ rxDbm: -20, losses: [] }, undefined])
    ).toBeNull();
  });
});

describe('the margin chart', () => {
  function drawMargins(marginsDb, breakIndex) {
    const analysis = analyzeMargins([marginsDb], breakIndex);
    const frame = { left: 0, top: 0, width: 100, height: 100 };
    const scale = createMarginScale(marginsDb, 100 * marginsDb.length, frame);
    const line = buildMarginLine(analysis, scale);
    const ys = [...line.matchAll(/ ([\d.]+)/g)].map(([, y]) => Number(y));
    return { line, ys, scale };
  }

  it('keeps a dip that is narrower than one column', () => {
    const marginsDb = Array(4000).fill(20);
    marginsDb[1234] = -30;

    const { ys, scale } = drawMargins(marginsDb);

    expect(Math.max(...ys)).toBeCloseTo(scale.getY(-30), 0);
    expect(ys.length).toBeLessThan(210);
  });

  it('breaks the line at an unknown sample and between segments', () => {
    const { line } = drawMargins([5, NaN, 5, 5, 5], 4);

    expect(line.match(/M/g)).toHaveLength(3);
  });
});
